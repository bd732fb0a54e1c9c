import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { LocationStatus } from '../../device/location';
import { useServices } from '../../runtime/hooks';

export interface LocationStatusState {
  status: LocationStatus | undefined;
  refreshStatus: () => Promise<void>;
  requestPermission: () => Promise<void>;
}

export function useLocationStatus(): LocationStatusState {
  const { location } = useServices();
  const [status, setStatus] = useState<LocationStatus>();
  const [hasRequested, setHasRequested] = useState(false);
  const refreshStatus = useCallback(() => location.getStatus().then(setStatus), [location]);

  // `useRefresh` pauses offline, and this must not.
  useEffect(() => {
    void refreshStatus();
    const subscription = AppState.addEventListener('change', () => void refreshStatus());
    return () => subscription.remove();
  }, [refreshStatus]);

  async function requestPermission(): Promise<void> {
    await location.requestPermission();
    await refreshStatus();
    setHasRequested(true);
  }

  // Android can ask again after a first refusal, but the user should see that it was one.
  return {
    status: hasRequested && status === 'requestable' ? 'denied' : status,
    refreshStatus,
    requestPermission,
  };
}
