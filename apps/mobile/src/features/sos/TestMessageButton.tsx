import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useServices, useStore } from '../../runtime/hooks';
import { Banner, Button, Column } from '../../ui';
import { formatSosMessage, markAsTest } from './formatSosMessage';
import { LocationRequest } from './LocationRequest';
import { SosSettingsStore } from './SosSettingsStore';

export function TestMessageButton(): ReactElement {
  const navigation = useNavigation();
  const { location, smsComposer, getCurrentTime } = useServices();
  const settings = useStore(SosSettingsStore);
  const [state, setState] = useState<'idle' | 'pending' | 'failed'>('idle');

  async function composeTestMessage(): Promise<void> {
    const request = new LocationRequest(location);
    await request.completion;
    // A real SOS may have started meanwhile, and «all is well» must not open over it.
    if (!navigation.isFocused()) return;
    const message = formatSosMessage(settings.template, request.position.get(), getCurrentTime());
    await smsComposer.composeMessage(
      settings.contacts.map((contact) => contact.phone),
      markAsTest(message),
    );
  }

  function handlePress(): void {
    setState('pending');
    composeTestMessage().then(
      () => setState('idle'),
      () => setState('failed'),
    );
  }

  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        icon="message-check-outline"
        label={t`Надіслати тестове SMS`}
        isLoading={state === 'pending'}
        onPress={handlePress}
      />
      {state === 'failed' && (
        <Banner
          tone="danger"
          message={t`Телефон не зміг надіслати SMS. Перевірте SIM-картку. Під час SOS запропонуємо месенджер і дзвінок.`}
        />
      )}
    </Column>
  );
}
