import { addPeriod } from '@legal-rights/content/dates';
import { renderHook, waitFor } from '@testing-library/react-native';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { AppRuntime } from '../../runtime/AppRuntime';
import { RuntimeContext } from '../../runtime/hooks';
import { createNotifications } from './createNotifications';
import { ReminderStore } from './ReminderStore';
import { useReminderNotifications } from './useReminderNotifications';

const REMINDER = { title: 'Оскаржити штраф ТЦК', dueDate: '2027-01-15' };

let runtime;
let services;
let store;

const getSchedule = () => services.notifications.replaceNotifications.mock.lastCall[0];

beforeEach(async () => {
  ({ runtime, services } = await createTestRuntime());
  store = runtime.getStore(ReminderStore);
  await renderHook(useReminderNotifications, {
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
});

it('schedules future mornings with text that says nothing about the case', async () => {
  await store.addReminder(REMINDER);

  await waitFor(() => expect(getSchedule()).toHaveLength(3));
  expect(getSchedule()).toEqual(
    [12, 14, 15].map((day) => ({
      title: 'Нагадування',
      body: 'Наближається збережена дата. Подробиці — у застосунку.',
      time: new Date(`2027-01-${day}T07:00:00Z`),
    })),
  );
});

it('keeps one copy of each reminder, nearest first, after a restart', async () => {
  const earlierReminder = { ...REMINDER, dueDate: '2027-01-10' };
  await Promise.all([REMINDER, REMINDER, earlierReminder].map((reminder) => store.addReminder(reminder)));

  expect((await AppRuntime.create(services)).getStore(ReminderStore).reminders.get()).toEqual([
    earlierReminder,
    REMINDER,
  ]);
});

it.each([
  ['the reminder', () => store.removeReminder(REMINDER)],
  ['the account', () => runtime.clearDeviceScope()],
])('cancels notifications when %s is deleted', async (_title, deleteData) => {
  await store.addReminder(REMINDER);
  await waitFor(() => expect(getSchedule()).toHaveLength(3));
  await deleteData();
  await waitFor(() => expect(getSchedule()).toEqual([]));
});

it.each([
  ['denied', () => Promise.resolve(false)],
  ['failed', () => Promise.reject(new Error('Service unavailable'))],
])('keeps the reminder when notifications are %s, and recovers', async (expectedFailure, hasPermission) => {
  services.notifications.hasPermission.mockImplementation(hasPermission);
  await store.addReminder(REMINDER);
  await waitFor(() => expect(store.notificationFailure.get()).toBe(expectedFailure));

  services.notifications.hasPermission.mockResolvedValue(true);
  await store.synchronizeNotifications();
  expect(store.notificationFailure.get()).toBeNull();
  expect(getSchedule()).toHaveLength(3);
});

it('opens the list when a notification is tapped', () => {
  services.notifications.subscribeToTaps.mock.lastCall[0]();
  expect(services.openUrl).toHaveBeenCalledWith('moiprava://reminders');
});

it('schedules one notification a day for at most the 64 nearest days', () => {
  const dueDates = Array.from({ length: 100 }, (_, index) =>
    addPeriod('2027-01-08', { count: 100 - index, unit: 'day' }),
  );
  const notifications = createNotifications(dueDates, services.getCurrentTime());
  expect(notifications.map(({ time }) => time.toISOString().slice(0, 10))).toEqual(
    dueDates.reverse().slice(0, 64),
  );
});
