import type { Position } from '../../device/location';
import type { SmsResult } from '../../device/smsComposer';
import { DeviceStore } from '../../runtime/Store';

const MAX_EVENT_COUNT = 100;

export type SosResult = SmsResult | 'failed';

export interface SosEvent {
  id: string;
  createdAt: string;
  /** Null when the message had no coordinates, and when the countdown was cancelled. */
  position: Position | null;
  contactCount: number;
  result: SosResult;
}

export class SosEventStore extends DeviceStore {
  private readonly storedEvents = this.context.storage.openValue<SosEvent[]>({
    name: 'sosEvents',
    defaultValue: [],
  });

  /** Newest first. */
  get events(): readonly SosEvent[] {
    return this.storedEvents.get();
  }

  /** Returns the event's id at once, without waiting for the storage. */
  logEvent(fields: Omit<SosEvent, 'id' | 'createdAt'>): string {
    const { createUuid, getCurrentTime } = this.context.services;
    const event = { ...fields, id: createUuid(), createdAt: getCurrentTime().toISOString() };
    void this.storedEvents.set([event, ...this.events].slice(0, MAX_EVENT_COUNT));
    return event.id;
  }

  setResult(eventId: string, result: SosResult): void {
    void this.storedEvents.set(
      this.events.map((event) => (event.id === eventId ? { ...event, result } : event)),
    );
  }

  clearEvents(): void {
    void this.storedEvents.set([]);
  }
}
