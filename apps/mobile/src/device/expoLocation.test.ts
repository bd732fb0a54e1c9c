import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { expoLocation } from './expoLocation';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const LOCATION = { coords: { latitude: 49.8397, longitude: 24.0297, accuracy: 8 }, timestamp: 1000 };
const POSITION = { lat: 49.8397, lon: 24.0297, accuracyM: 8, timestampMs: 1000 };
const PRECISE = Platform.select({
  ios: { ios: { accuracy: 'full' } },
  android: { android: { accuracy: 'fine' } },
});
const IMPRECISE = Platform.select({
  ios: { ios: { accuracy: 'reduced' } },
  android: { android: { accuracy: 'coarse' } },
});

it.each([
  ['granted', true, { granted: true, ...PRECISE }],
  ['imprecise', true, { granted: true, ...IMPRECISE }],
  ['requestable', true, { granted: false, canAskAgain: true }],
  ['denied', true, { granted: false, canAskAgain: false }],
  ['switched_off', false, { granted: Platform.OS === 'android', canAskAgain: false }],
])('reports the status %s without a prompt', async (status, isEnabled, permission) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await expoLocation.getStatus()).toBe(status);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('requests a precise position without the settings dialog of Android', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(LOCATION);

  expect(await expoLocation.getCurrentPosition()).toEqual(POSITION);
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: 4,
    mayShowUserSettingsDialog: false,
  });
});

it('returns the last known position with its time, or null', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce(LOCATION).mockResolvedValueOnce(null);

  expect(await expoLocation.getLastKnownPosition()).toEqual(POSITION);
  expect(await expoLocation.getLastKnownPosition()).toBeNull();
});
