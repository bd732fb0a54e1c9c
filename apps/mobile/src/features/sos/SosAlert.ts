import { runInAction } from 'mobx';
import { AppState, type AppStateStatus } from 'react-native';
import type { Position } from '../../device/location';
import { createState } from '../../runtime/createState';
import type { StoreContext } from '../../runtime/Store';
import { formatSosMessage } from './formatSosMessage';
import { LocationRequest } from './LocationRequest';
import { SosEventStore, type SosResult } from './SosEventStore';
import { SosSettingsStore } from './SosSettingsStore';

export const COUNTDOWN_SECONDS = 5;

export interface SosMessage {
  text: string;
  position: Position | null;
  /** Null while the composer is open. */
  result: SosResult | null;
}

/** One press of SOS. It owns its timers, so it continues when a screen unmounts or crashes. */
export class SosAlert {
  readonly remainingSeconds = createState(COUNTDOWN_SECONDS);
  readonly location: LocationRequest;
  /** Null until the composer has been opened. */
  readonly message = createState<SosMessage | null>(null);
  private readonly context: StoreContext;
  private readonly timers: ReturnType<typeof setTimeout>[];
  private readonly appStateSubscription = AppState.addEventListener('change', (appState) =>
    this.handleAppState(appState),
  );
  private isCancelled = false;
  private isInBackground = false;

  constructor(context: StoreContext) {
    this.context = context;
    this.location = new LocationRequest(context.services.location);
    // One timer per second, all measured from the start: an interval would accumulate rendering delays.
    this.timers = Array.from({ length: COUNTDOWN_SECONDS }, (_timer, remainingSeconds) =>
      setTimeout(() => this.handleTick(remainingSeconds), (COUNTDOWN_SECONDS - remainingSeconds) * 1000),
    );
    this.handleTick(COUNTDOWN_SECONDS);
  }

  get isPending(): boolean {
    return !this.isCancelled && this.message.get() === null;
  }

  /** Opens the composer with the best position found so far, unless it is already open. */
  async openComposer(): Promise<void> {
    if (this.isCancelled || this.message.get()?.result === null) return;
    this.stopCountdown();
    const { services, getStore } = this.context;
    const { contacts, template } = getStore(SosSettingsStore);
    const events = getStore(SosEventStore);
    const position = this.location.position.get();
    const text = formatSosMessage(template, position, services.getCurrentTime());
    const phones = contacts.map((contact) => contact.phone);

    // Logged first: the result arrives only when the user returns to the app, which may never happen.
    const eventId = events.logEvent({ position, contactCount: phones.length, result: 'unknown' });
    this.message.set({ text, position, result: null });
    // A failure is not reported to monitoring, which must not learn that SOS was used.
    const result = await services.smsComposer.composeMessage(phones, text).catch(() => 'failed' as const);
    runInAction(() => {
      events.setResult(eventId, result);
      this.message.set({ text, position, result });
    });
  }

  cancelCountdown(): void {
    if (!this.isPending) return;
    this.isCancelled = true;
    this.stopCountdown();
    const contactCount = this.context.getStore(SosSettingsStore).contacts.length;
    this.context.getStore(SosEventStore).logEvent({ position: null, contactCount, result: 'cancelled' });
  }

  private handleTick(remainingSeconds: number): void {
    this.remainingSeconds.set(remainingSeconds);
    // A phone without a vibration motor rejects, and the countdown must go on.
    this.context.services.vibrate().catch(() => undefined);
    if (remainingSeconds > 0) return;
    // In the background, Android blocks the composer without an error.
    void this.location.completion.then(() =>
      this.isPending && !this.isInBackground ? this.openComposer() : undefined,
    );
  }

  /** A locked phone suspends the timers, so the return to the app ends the countdown. */
  private handleAppState(appState: AppStateStatus): void {
    if (appState === 'background') this.isInBackground = true;
    else if (appState === 'active' && this.isInBackground) void this.openComposer();
  }

  private stopCountdown(): void {
    this.appStateSubscription.remove();
    for (const timer of this.timers) clearTimeout(timer);
  }
}
