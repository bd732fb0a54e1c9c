import { AppState } from 'react-native';
import { TEST_POSITION } from '../../../test/createTestLocation';
import { createTestServices } from '../../../test/createTestServices';
import { AppRuntime } from '../../runtime/AppRuntime';
import { SosAlertStore } from './SosAlertStore';
import { SosEventStore } from './SosEventStore';
import { SosSettingsStore } from './SosSettingsStore';

const OLD_POSITION = {
  lat: -1.5,
  lon: 30,
  accuracyM: null,
  timestampMs: TEST_POSITION.timestampMs - 12 * 60_000,
};
const createPendingPromise = () => new Promise(() => {});

let services;
let runtime;
let alerts;
let composeMessage;

const getEvents = () => runtime.getStore(SosEventStore).events;
const getTexts = () => composeMessage.mock.calls.map(([, text]) => text);

const setAppState = (appState) => AppState.addEventListener.mock.lastCall[1](appState);

async function expectComposerAfter(delayMs) {
  alerts.startAlert();
  await jest.advanceTimersByTimeAsync(delayMs - 1);
  expect(composeMessage).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(composeMessage).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(composeMessage).toHaveBeenCalledTimes(1);
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createTestServices();
  composeMessage = services.smsComposer.composeMessage;
  runtime = await AppRuntime.create(services);
  alerts = runtime.getStore(SosAlertStore);
  const settings = runtime.getStore(SosSettingsStore);
  settings.addContact({ name: 'Олена', phone: '+380990000011' });
  settings.addContact({ name: 'Марко', phone: '+48512345678' });
  settings.setPrimaryContact(settings.contacts[1].id);
  settings.setTemplate('Допоможи');
});

afterEach(() => jest.useRealTimers());

it('opens the composer at the end of the countdown, addressed to the primary contact first', async () => {
  await expectComposerAfter(5000);

  expect(composeMessage).toHaveBeenCalledWith(
    ['+48512345678', '+380990000011'],
    'Допоможи\nЯ тут: 49.83970, 24.02970 (±12 м)\nhttps://maps.google.com/?q=49.83970,24.02970',
  );
  expect(services.vibrate).toHaveBeenCalledTimes(6);
  expect(getEvents()).toMatchObject([{ position: TEST_POSITION, contactCount: 2, result: 'sent' }]);
});

it('opens the composer when a fix arrives between the countdown and the timeout', async () => {
  services.location.getCurrentPosition.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 7000, TEST_POSITION)),
  );
  await expectComposerAfter(7000);

  expect(getTexts()[0]).toContain('Я тут: 49.83970');
});

it('uses the last known position with its age 10 s after the press', async () => {
  services.location.getCurrentPosition.mockImplementation(createPendingPromise);
  services.location.getLastKnownPosition.mockResolvedValue(OLD_POSITION);
  await expectComposerAfter(10_000);

  expect(getTexts()).toEqual([
    'Допоможи\nПриблизно, 12 хв тому: -1.50000, 30.00000\nhttps://maps.google.com/?q=-1.50000,30.00000',
  ]);
});

it('does not wait for the timeout while location is switched off', async () => {
  services.location.getStatus.mockResolvedValue('switched_off');
  services.location.getCurrentPosition.mockRejectedValue(new Error('Location services are disabled'));
  services.location.getLastKnownPosition.mockResolvedValue(OLD_POSITION);
  await expectComposerAfter(5000);

  expect(getTexts()[0]).toContain('12 хв тому');
});

it('keeps a current fix when the last known position arrives after it', async () => {
  services.location.getLastKnownPosition.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 1000, OLD_POSITION)),
  );
  await expectComposerAfter(5000);

  expect(getTexts()[0]).toContain('Я тут: 49.83970');
});

it.each(['denied', 'requestable'])(
  'omits coordinates and shows no prompt when the status is %s',
  async (status) => {
    services.location.getStatus.mockResolvedValue(status);
    await expectComposerAfter(5000);

    expect(getTexts()).toEqual(['Допоможи\nМоє місце визначити не вдалося.']);
    expect(services.location.requestPermission).not.toHaveBeenCalled();
    expect(services.location.getCurrentPosition).not.toHaveBeenCalled();
  },
);

it('opens the composer when location never responds and vibration fails', async () => {
  services.location.getStatus.mockImplementation(createPendingPromise);
  services.vibrate.mockRejectedValue(new Error('No vibrator'));
  await expectComposerAfter(10_000);
});

it('opens the composer when storage never responds', async () => {
  await jest.runAllTimersAsync();
  const storage = { ...(await services.openStorage()), writeItem: createPendingPromise };
  alerts = (await AppRuntime.create({ ...services, openStorage: async () => storage })).getStore(
    SosAlertStore,
  );
  await expectComposerAfter(5000);
});

it.each([1000, 60_000])(
  'opens the composer at once when the phone is unlocked after %i ms',
  async (delayMs) => {
    services.location.getCurrentPosition.mockImplementation(createPendingPromise);
    services.location.getLastKnownPosition.mockResolvedValue(OLD_POSITION);
    alerts.startAlert();
    setAppState('background');
    await jest.advanceTimersByTimeAsync(delayMs);
    expect(composeMessage).not.toHaveBeenCalled();

    setAppState('active');
    expect(getTexts()).toEqual([expect.stringContaining('12 хв тому')]);
    await jest.runAllTimersAsync();
    expect(composeMessage).toHaveBeenCalledTimes(1);
    expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
  },
);

it('keeps counting down through a system overlay', async () => {
  alerts.startAlert();
  setAppState('inactive');
  setAppState('active');
  await expectComposerAfter(5000);
});

it('starts one countdown for two presses', async () => {
  alerts.startAlert();
  await jest.advanceTimersByTimeAsync(200);
  await expectComposerAfter(4800);

  expect(getEvents()).toHaveLength(1);
});

it('opens one composer at once for two presses of «send now», without waiting for a fix', async () => {
  services.location.getCurrentPosition.mockImplementation(createPendingPromise);
  services.location.getLastKnownPosition.mockResolvedValue(OLD_POSITION);
  alerts.startAlert();
  await jest.advanceTimersByTimeAsync(6000);
  void alerts.alert.get().openComposer();
  void alerts.alert.get().openComposer();

  expect(getTexts()).toEqual([expect.stringContaining('12 хв тому')]);
  await jest.runAllTimersAsync();
  expect(composeMessage).toHaveBeenCalledTimes(1);
});

it.each([4999, 9999])('opens no composer after a cancellation at %i ms', async (delayMs) => {
  services.location.getCurrentPosition.mockImplementation(createPendingPromise);
  alerts.startAlert();
  await jest.advanceTimersByTimeAsync(delayMs);
  alerts.closeAlert();
  await jest.runAllTimersAsync();

  expect(composeMessage).not.toHaveBeenCalled();
  expect(getEvents()).toMatchObject([{ result: 'cancelled', position: null }]);
});

it('keeps the event when the app is closed while the composer is open', async () => {
  composeMessage.mockImplementation(createPendingPromise);
  await expectComposerAfter(5000);
  runtime = await AppRuntime.create(services);

  expect(getEvents()).toMatchObject([{ result: 'unknown', position: TEST_POSITION }]);
});

it('logs a failure on the device and not in monitoring', async () => {
  composeMessage.mockRejectedValue(new Error('No activity for smsto:+48512345678'));
  await expectComposerAfter(5000);

  expect(getEvents()).toMatchObject([{ result: 'failed' }]);
  expect(Object.values(services.monitoring).flatMap((method) => method.mock.calls)).toEqual([]);
});
