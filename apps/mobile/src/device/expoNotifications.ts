import { t } from '@lingui/core/macro';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationScheduler } from './notifications';

const CHANNEL_ID = 'reminders';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t`Нагадування`,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createExpoNotificationScheduler(): NotificationScheduler {
  // Without a handler, a notification that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    async requestPermission() {
      // Android shows the prompt only once a channel exists.
      await createChannel();
      await Notifications.requestPermissionsAsync();
    },
    async replaceNotifications(notifications) {
      await createChannel();
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const { title, body, time } of notifications) {
        await Notifications.scheduleNotificationAsync({
          content: { title, body, sound: true },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: time,
            channelId: CHANNEL_ID,
          },
        });
      }
    },
    subscribeToTaps(onTap) {
      const handleTap = (): void => {
        Notifications.clearLastNotificationResponse();
        onTap();
      };
      if (Notifications.getLastNotificationResponse()) handleTap();
      const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
      return () => subscription.remove();
    },
  };
}
