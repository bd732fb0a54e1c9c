import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createExpoNotificationScheduler } from './expoNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('creates a channel before the prompt on Android only, and reports a refusal', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(() => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
  });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  const scheduler = createExpoNotificationScheduler();
  await scheduler.requestPermission();

  expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
  expect(await scheduler.hasPermission()).toBe(false);
});

it('replaces the schedule with date triggers that carry no data', async () => {
  let requests = ['previous'];
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(() => (requests = []));
  Notifications.scheduleNotificationAsync.mockImplementation((request) => requests.push(request));
  const time = new Date('2027-01-15T07:00:00Z');
  await createExpoNotificationScheduler().replaceNotifications([{ title: 'Назва', body: 'Текст', time }]);

  expect(requests).toEqual([
    {
      content: { title: 'Назва', body: 'Текст', sound: true },
      trigger: { type: 'date', date: time, channelId: 'reminders' },
    },
  ]);
});

it('reports and consumes the tap that launched the app and later taps', () => {
  const [onTap, remove] = [jest.fn(), jest.fn()];
  Notifications.getLastNotificationResponse.mockReturnValue({});
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  const unsubscribe = createExpoNotificationScheduler().subscribeToTaps(onTap);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({});
  unsubscribe();

  expect(onTap).toHaveBeenCalledTimes(2);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  expect(remove).toHaveBeenCalled();
});
