import type { ReactElement } from 'react';
import { useIsOnline } from '../runtime/hooks';
import { ErrorState, LoadingState } from '../ui';
import type { ApiFailure } from './apiResult';
import { getFailureMessage } from './errorMessages';

interface Props {
  failure: ApiFailure | undefined;
  onRetry: () => unknown;
}

/** Fills a screen that has no data yet with its loading, offline or error state. */
export function RequestFallback({ failure, onRetry }: Props): ReactElement {
  const isOnline = useIsOnline();
  const shownFailure: ApiFailure | undefined = isOnline ? failure : { kind: 'offline' };
  if (!shownFailure) return <LoadingState />;
  return <ErrorState message={getFailureMessage(shownFailure)} isOffline={!isOnline} onRetry={onRetry} />;
}
