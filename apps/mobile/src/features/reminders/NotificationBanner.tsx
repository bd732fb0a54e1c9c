import { t } from '@lingui/core/macro';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useServices, useStore } from '../../runtime/hooks';
import { Banner } from '../../ui';
import { ReminderStore } from './ReminderStore';

export const NotificationBanner = observer(function NotificationBanner(): ReactElement | null {
  const { openSettings } = useServices();
  const store = useStore(ReminderStore);
  const failure = store.notificationFailure.get();
  if (!failure) return null;
  return (
    <Banner
      tone="caution"
      icon="bell-off-outline"
      title={failure === 'denied' ? t`Сповіщення вимкнено` : t`Не вдалося запланувати сповіщення`}
      message={t`Дату збережено, але ви побачите її лише в застосунку.`}
      action={
        failure === 'denied'
          ? { label: t`Відкрити налаштування`, onPress: openSettings }
          : { label: t`Спробувати ще раз`, onPress: () => store.synchronizeNotifications() }
      }
    />
  );
});
