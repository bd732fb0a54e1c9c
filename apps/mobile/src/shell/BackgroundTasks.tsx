import type { ReactElement } from 'react';
import { OutboxStore } from '../features/chat/OutboxStore';
import { HistoryStore } from '../features/conversations/HistoryStore';
import { useDocumentTasks } from '../features/documents/useDocumentTasks';
import { LawyerStore } from '../features/lawyers/LawyerStore';
import { useGuideChanges } from '../features/guides/useGuideChanges';
import { usePurchaseRecovery } from '../features/paywall/usePurchaseRecovery';
import { ProfileStore } from '../features/profile/ProfileStore';
import { useMonitoredUser } from '../features/profile/useMonitoredUser';
import { useReminderNotifications } from '../features/reminders/useReminderNotifications';
import { useIsOnline, useIsSignedIn, useRuntime, useStore } from '../runtime/hooks';
import { useInterval } from '../runtime/useInterval';
import { useRefresh } from '../runtime/useRefresh';

const CONNECTION_CHECK_INTERVAL_MS = 5000;

function AccountTasks(): null {
  useMonitoredUser();
  usePurchaseRecovery();
  useDocumentTasks();
  useRefresh(useStore(ProfileStore).refresh);
  useRefresh(useStore(OutboxStore).resumeQuestions);
  useRefresh(useStore(HistoryStore).synchronizeHistory);
  useRefresh(useStore(LawyerStore).prefetchLawyers);
  return null;
}

/** Work that runs while the app is open, whichever screen is shown. */
export function BackgroundTasks(): ReactElement | null {
  const { api } = useRuntime();
  useGuideChanges();
  useInterval(() => api.checkConnection(), CONNECTION_CHECK_INTERVAL_MS, !useIsOnline());
  useReminderNotifications();
  return useIsSignedIn() ? <AccountTasks /> : null;
}
