export interface LocalNotification {
  title: string;
  body: string;
  time: Date;
}

export interface NotificationScheduler {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt unless the user has already answered it. */
  requestPermission(): Promise<unknown>;
  /** Cancels every scheduled notification of the app and schedules `notifications`. */
  replaceNotifications(notifications: readonly LocalNotification[]): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(onTap: () => void): () => void;
}
