import type { LocalNotification, NotificationScheduler } from '@legal-rights/mobile/src/device/notifications';

declare global {
  interface Window {
    /** Read by browser tests. */
    scheduledNotifications?: readonly LocalNotification[];
  }
}

/** A browser cannot schedule a notification, so this records the schedule. */
export const browserNotifications: NotificationScheduler = {
  hasPermission: () => Promise.resolve(localStorage.getItem('dev/notifications') !== 'denied'),
  requestPermission: () => Promise.resolve(),
  replaceNotifications(notifications) {
    window.scheduledNotifications = notifications;
    return Promise.resolve();
  },
  subscribeToTaps: () => () => undefined,
};
