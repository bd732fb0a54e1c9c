export interface Position {
  lat: number;
  lon: number;
  /** Null when the platform does not report it. */
  accuracyM: number | null;
  timestampMs: number;
}

/**
 * `imprecise`: granted for an approximate location only. `requestable`: the system prompt can still be shown.
 * `denied`: only the system settings can grant it. `switched_off`: location is off for the whole phone.
 */
export type LocationStatus = 'granted' | 'imprecise' | 'requestable' | 'denied' | 'switched_off';

export interface LocationProvider {
  getStatus(): Promise<LocationStatus>;
  /** The only method that can show a system prompt. */
  requestPermission(): Promise<unknown>;
  /** Has no timeout. Rejects without permission and while location is switched off. */
  getCurrentPosition(): Promise<Position>;
  getLastKnownPosition(): Promise<Position | null>;
}
