import { getKyivDate, type CalendarDate } from '@legal-rights/content/dates';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../runtime/hooks';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the date in Kyiv, and renders again when it changes. */
export function useToday(): CalendarDate {
  const { getCurrentTime } = useServices();
  return useSyncExternalStore(subscribeToClock, () => getKyivDate(getCurrentTime()));
}
