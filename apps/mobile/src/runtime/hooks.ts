import { t } from '@lingui/core/macro';
import { reaction } from 'mobx';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import type { AppRuntime } from './AppRuntime';
import type { AppServices } from './services';
import type { StoreClass } from './Store';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called below RuntimeContext');
  return runtime;
}

export function useServices(): AppServices {
  return useRuntime().services;
}

/** A component that reads the store's state must be an `observer`. */
export function useStore<Instance>(storeClass: StoreClass<Instance>): Instance {
  return useRuntime().getStore(storeClass);
}

/** Subscribes without `observer`, which the navigator's `if` hooks cannot use. */
function useObservedValue<Value>(state: { get(): Value }): Value {
  const subscribe = useCallback((onChange: () => void) => reaction(() => state.get(), onChange), [state]);
  return useSyncExternalStore(subscribe, () => state.get());
}

export function useIsSignedIn(): boolean {
  return Boolean(useObservedValue(useRuntime().session)?.tokens);
}

export function useIsSignedOut(): boolean {
  return !useIsSignedIn();
}

export function useIsOnline(): boolean {
  return useObservedValue(useRuntime().api.isOnline);
}

/** Returns a function that shows text in the snackbar. */
export function useShowNotice(): (text: string) => void {
  return useRuntime().notice.set;
}

/** Returns a function that opens a URL in another app and tells the user when none handles it. */
export function useOpenUrl(): (url: string, failureMessage?: string) => void {
  const { services, notice } = useRuntime();
  return (url, failureMessage = t`Не вдалося відкрити посилання. Перевірте, чи є на телефоні браузер.`) => {
    services.openUrl(url).catch(() => notice.set(failureMessage));
  };
}
