import { reaction } from 'mobx';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices, useStore } from '../../runtime/hooks';
import { ReminderStore } from './ReminderStore';

/** Schedules notifications at launch and after each change, account deletion included. A tap opens the list. */
export function useReminderNotifications(): void {
  const { notifications, openUrl } = useServices();
  const store = useStore(ReminderStore);
  useEffect(() => {
    const synchronizeNotifications = (): void => void store.synchronizeNotifications();
    const stopReaction = reaction(() => store.reminders.get(), synchronizeNotifications, {
      fireImmediately: true,
    });
    // The user may have changed the permission in the system settings.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') synchronizeNotifications();
    });
    return () => {
      stopReaction();
      subscription.remove();
    };
  }, [store]);
  useEffect(
    () => notifications.subscribeToTaps(() => void openUrl('moiprava://reminders')),
    [notifications, openUrl],
  );
}
