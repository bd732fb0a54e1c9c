import type { Clock } from '../../apps/server/src/context.ts';

/** Runs at the speed of the system clock, from a settable time. */
export class FakeClock implements Clock {
  #offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.#offsetMs);
  }

  setTime(time: Date | string): void {
    this.#offsetMs = new Date(time).getTime() - Date.now();
  }

  advanceTime(durationMs: number): void {
    this.#offsetMs += durationMs;
  }

  reset(): void {
    this.#offsetMs = 0;
  }
}
