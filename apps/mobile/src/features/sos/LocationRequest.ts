import type { LocationProvider, LocationStatus, Position } from '../../device/location';
import { createState } from '../../runtime/createState';

const DEFAULT_TIMEOUT_MS = 10_000;

/** Starts at construction and holds the best position found so far. It never shows a permission prompt. */
export class LocationRequest {
  readonly status = createState<LocationStatus | null>(null);
  readonly position = createState<Position | null>(null);
  readonly isFinished = createState(false);
  /** Resolves at the first of a current fix, a failure and the timeout. */
  readonly completion: Promise<void>;

  constructor(provider: LocationProvider, timeoutMs = DEFAULT_TIMEOUT_MS) {
    this.completion = new Promise((resolve) => {
      const finishRequest = (): void => {
        clearTimeout(timer);
        this.isFinished.set(true);
        resolve();
      };
      const timer = setTimeout(finishRequest, timeoutMs);
      this.findPosition(provider).then(finishRequest, finishRequest);
    });
  }

  private async findPosition(provider: LocationProvider): Promise<void> {
    const status = await provider.getStatus();
    this.status.set(status);
    if (status === 'requestable' || status === 'denied') return;
    const fallback = provider
      .getLastKnownPosition()
      .catch(() => null)
      .then((position) => this.position.set(this.position.get() ?? position));
    await provider.getCurrentPosition().then(this.position.set, () => fallback);
  }
}
