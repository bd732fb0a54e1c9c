import { useEffect, useEffectEvent } from 'react';

/** Calls `onTick` every `intervalMs` while `isActive`. */
export function useInterval(onTick: () => unknown, intervalMs: number, isActive: boolean): void {
  const handleTick = useEffectEvent(onTick);
  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setInterval(() => handleTick(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isActive]);
}
