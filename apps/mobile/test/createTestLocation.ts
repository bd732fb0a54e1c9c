import type { LocationProvider } from '../src/device/location';

export const TEST_POSITION = {
  lat: 49.8397,
  lon: 24.0297,
  accuracyM: 11.2,
  timestampMs: Date.parse('2027-01-08T10:00:00Z'),
};

export function createTestLocation(): LocationProvider {
  return {
    getStatus: jest.fn(async () => 'granted' as const),
    requestPermission: jest.fn(async () => {}),
    getCurrentPosition: jest.fn(async () => TEST_POSITION),
    getLastKnownPosition: jest.fn(async () => null),
  };
}
