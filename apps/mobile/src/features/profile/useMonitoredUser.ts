import { autorun } from 'mobx';
import { useEffect } from 'react';
import { useServices, useStore } from '../../runtime/hooks';
import { ProfileStore } from './ProfileStore';

/** Tags crash reports with the user's id while the calling component is mounted. */
export function useMonitoredUser(): void {
  const { monitoring } = useServices();
  const profileStore = useStore(ProfileStore);
  useEffect(() => {
    const stopObserving = autorun(() => monitoring.setUserId(profileStore.profile?.id ?? null));
    return () => {
      stopObserving();
      monitoring.setUserId(null);
    };
  }, [monitoring, profileStore]);
}
