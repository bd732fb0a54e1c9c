import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsOnline } from './hooks';

/** Calls `refresh`, a stable function, on mount, on reconnection and when the app returns to the foreground. */
export function useRefresh(refresh: (() => unknown) | undefined): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!refresh || !isOnline) return undefined;
    refresh();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refresh();
    });
    return () => subscription.remove();
  }, [refresh, isOnline]);
}

/** Like `useRefresh`, but only while the screen is focused, and again each time it gains focus. */
export function useScreenRefresh(refresh: (() => unknown) | undefined): void {
  useRefresh(useIsFocused() ? refresh : undefined);
}
