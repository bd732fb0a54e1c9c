import type { CalendarDate } from '@legal-rights/content/dates';
import { createState } from '../../runtime/createState';
import { DeviceStore } from '../../runtime/Store';
import { createNotifications } from './createNotifications';

export interface Reminder {
  title: string;
  dueDate: CalendarDate;
  /** Reopens the calculator. Absent for a date that a document states. */
  calculation?: { deadlineId: string; startDate: CalendarDate };
}

export function getReminderKey({ dueDate, title }: Reminder): string {
  return `${dueDate} ${title}`;
}

export class ReminderStore extends DeviceStore {
  /** Sorted by `dueDate`. */
  readonly reminders = this.context.storage.openValue<Reminder[]>({ name: 'reminders', defaultValue: [] });
  /** Why the saved reminders have no notifications. */
  readonly notificationFailure = createState<'denied' | 'failed' | null>(null);
  private lastUpdate = Promise.resolve();

  hasReminder(reminder: Reminder): boolean {
    return this.reminders.get().map(getReminderKey).includes(getReminderKey(reminder));
  }

  async addReminder(reminder: Reminder): Promise<void> {
    // Queued first, so that the update that the new reminder triggers waits for the user's answer.
    void this.enqueueUpdate(() => this.context.services.notifications.requestPermission());
    await this.reminders.set(
      [...this.omitReminder(reminder), reminder].sort((first, second) =>
        first.dueDate.localeCompare(second.dueDate),
      ),
    );
  }

  async removeReminder(reminder: Reminder): Promise<void> {
    await this.reminders.set(this.omitReminder(reminder));
  }

  /** Makes the system's schedule match the saved reminders. */
  synchronizeNotifications(): Promise<void> {
    const { notifications, getCurrentTime } = this.context.services;
    return this.enqueueUpdate(async () => {
      const hasPermission = await notifications.hasPermission();
      const dueDates = hasPermission ? this.reminders.get().map(({ dueDate }) => dueDate) : [];
      await notifications.replaceNotifications(createNotifications(dueDates, getCurrentTime()));
      this.notificationFailure.set(hasPermission ? null : 'denied');
    });
  }

  private omitReminder(reminder: Reminder): Reminder[] {
    return this.reminders
      .get()
      .filter((savedReminder) => getReminderKey(savedReminder) !== getReminderKey(reminder));
  }

  /** Overlapping updates would cancel or repeat each other's notifications. */
  private enqueueUpdate(runUpdate: () => Promise<unknown>): Promise<void> {
    this.lastUpdate = this.lastUpdate.then(async () => {
      try {
        await runUpdate();
      } catch (error) {
        this.context.services.monitoring.reportError(error);
        this.notificationFailure.set('failed');
      }
    });
    return this.lastUpdate;
  }
}
