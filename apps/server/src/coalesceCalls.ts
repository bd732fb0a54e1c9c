import { memoizeByObject } from './memoizeByObject.ts';

/**
 * Lets concurrent calls with equal JSON arguments share one result. Nothing is kept after it settles, so a
 * result is at most one query old. Use it for reads that are the same for every caller.
 */
export function coalesceCalls<Context extends object, Parameters extends unknown[], Result>(
  loadResult: (context: Context, ...parameters: Parameters) => Promise<Result>,
): typeof loadResult {
  const getActiveCalls = memoizeByObject(() => new Map<string, Promise<Result>>());
  return (context, ...parameters) => {
    const activeCalls = getActiveCalls(context);
    const key = JSON.stringify(parameters);
    const call =
      activeCalls.get(key) ?? loadResult(context, ...parameters).finally(() => activeCalls.delete(key));
    activeCalls.set(key, call);
    return call;
  };
}
