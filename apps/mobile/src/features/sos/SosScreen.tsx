import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { useShowNotice, useStore } from '../../runtime/hooks';
import { EmptyState, Screen } from '../../ui';
import { SosAlertStore } from './SosAlertStore';
import { SosCountdown } from './SosCountdown';
import { SosOutcome } from './SosOutcome';
import { useStartSos } from './useStartSos';

export const SosScreen = observer(function SosScreen(): ReactElement {
  const navigation = useNavigation();
  const alerts = useStore(SosAlertStore);
  const showNotice = useShowNotice();
  const startSos = useStartSos();
  // Leaving the screen cancels the countdown. An unmount does not, because a crash also causes one.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (alerts.alert.get()?.isPending) showNotice(t`SOS скасовано.`);
        alerts.closeAlert();
      }),
    [navigation, alerts, showNotice],
  );

  const alert = alerts.alert.get();
  const message = alert?.message.get();
  if (alert && message) return <SosOutcome alert={alert} message={message} />;
  if (alert) {
    return (
      <SosCountdown
        alert={alert}
        onCancel={() => (navigation.canGoBack() ? navigation.goBack() : alerts.closeAlert())}
      />
    );
  }
  // A link opens this screen, but only a tap starts a countdown.
  return (
    <Screen>
      <EmptyState
        icon="map-marker-radius-outline"
        title={t`Повідомте близьким, де ви`}
        message={t`Відкриємо SMS із вашим місцем для довірених людей. Це не виклик екстреної служби.`}
        action={{ variant: 'danger', label: t`Почати відлік`, onPress: startSos }}
      />
    </Screen>
  );
});
