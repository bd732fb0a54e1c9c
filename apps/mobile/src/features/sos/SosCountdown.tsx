import { t } from '@lingui/core/macro';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from '../../runtime/hooks';
import { Banner, Button, Column, Screen, Text } from '../../ui';
import { CountdownDial } from './CountdownDial';
import { PositionBanner } from './PositionBanner';
import type { SosAlert } from './SosAlert';
import { SosSettingsStore } from './SosSettingsStore';

interface Props {
  alert: SosAlert;
  onCancel: () => void;
}

export const SosCountdown = observer(function SosCountdown({ alert, onCancel }: Props): ReactElement {
  const names = useStore(SosSettingsStore)
    .contacts.map((contact) => contact.name)
    .join(', ');
  const remainingSeconds = alert.remainingSeconds.get();
  const { isFinished, position, status } = alert.location;
  return (
    <Screen
      footer={
        <>
          <Button variant="secondary" label={t`Скасувати`} onPress={onCancel} />
          <Button
            variant="danger"
            icon="send-outline"
            label={t`Надіслати зараз`}
            onPress={() => alert.openComposer()}
          />
        </>
      }
    >
      <Column gap="lg" style={styles.countdown}>
        <CountdownDial remainingSeconds={remainingSeconds} />
        <Column gap="xs">
          <Text variant="heading" style={styles.centered}>
            {remainingSeconds > 0
              ? t`Відкриється SMS. Натисніть у ньому «Надіслати»`
              : t`Ще кілька секунд, і відкриється SMS`}
          </Text>
          <Text color="secondaryText" style={styles.centered}>{t`Кому: ${names}`}</Text>
        </Column>
      </Column>
      {isFinished.get() ? (
        <PositionBanner position={position.get()} status={status.get()} />
      ) : (
        <Banner icon="crosshairs-gps" message={t`Визначаємо, де ви…`} />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  countdown: { flexGrow: 1, justifyContent: 'center' },
  centered: { textAlign: 'center' },
});
