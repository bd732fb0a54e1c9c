import { HOTLINES } from '@legal-rights/content/hotlines';
import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { getPhoneUrl } from '../features/hotlines/useCallPhone';
import { composeUnaddressedSos } from '../features/sos/composeUnaddressedSos';
import { SosButton } from '../features/sos/SosButton';
import type { AppServices } from '../runtime/services';
import { Banner, ErrorState, Icon, Screen, Sheet, SheetRow, useColors } from '../ui';
import { Header } from './Header';

interface Props {
  services: AppServices;
  onRetry: () => void;
}

/** Rendered without a runtime and a navigator, so it calls `services` directly. */
export function LaunchFailure({ services, onRetry }: Props): ReactElement {
  const [sosState, setSosState] = useState<'idle' | 'pending' | 'failed'>('idle');

  function startSos(): void {
    setSosState('pending');
    composeUnaddressedSos(services).then(
      () => setSosState('idle'),
      () => setSosState('failed'),
    );
  }

  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={{ flex: 1, backgroundColor: useColors().background }}
    >
      <Header
        isRoot
        title={t`Мої права`}
        action={<SosButton isLoading={sosState === 'pending'} onPress={startSos} />}
      />
      <Screen>
        {sosState === 'failed' && <Banner tone="danger" message={t`Не вдалося відкрити SMS. Подзвоніть.`} />}
        <ErrorState
          message={t`Телефон не дав доступу до збережених даних. Розблокуйте або перезапустіть його. SOS працює, але одержувача треба вибрати вручну.`}
          onRetry={onRetry}
        />
        <Sheet>
          {[HOTLINES.emergency, HOTLINES.legal_aid].map(({ title, phone }) => (
            <SheetRow
              key={phone}
              title={title}
              detail={phone}
              trailing={<Icon name="phone-outline" />}
              // Without a dialer, the row still shows the number.
              onPress={() => services.openUrl(getPhoneUrl(phone)).catch(() => undefined)}
            />
          ))}
        </Sheet>
      </Screen>
    </SafeAreaView>
  );
}
