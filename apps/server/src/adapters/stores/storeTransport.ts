import type { Clock } from '../../context.ts';

export const STORE_TIMEOUT_MS = 10_000;

/** Everything through which a store adapter reaches the outside. */
export interface StoreTransport {
  fetch: typeof fetch;
  clock: Clock;
  /** Apple's library sends its OCSP requests itself, not through `fetch`. */
  enableOnlineChecks: boolean;
}
