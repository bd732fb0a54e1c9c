import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import type { LocationProvider, Position } from './location';

function convertPosition({ coords, timestamp }: LocationObject): Position {
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy, timestampMs: timestamp };
}

export const expoLocation: LocationProvider = {
  async getStatus() {
    // Checked first, because iOS reports the permission as denied while location is switched off.
    if (!(await hasServicesEnabledAsync())) return 'switched_off';
    const { granted, canAskAgain, ios, android } = await getForegroundPermissionsAsync();
    if (!granted) return canAskAgain ? 'requestable' : 'denied';
    return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'imprecise' : 'granted';
  },
  requestPermission: () => requestForegroundPermissionsAsync(),
  async getCurrentPosition() {
    // By default Android asks to turn on improved accuracy, in a dialog that would cover the countdown.
    return convertPosition(
      await getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }),
    );
  },
  async getLastKnownPosition() {
    const location = await getLastKnownPositionAsync();
    return location && convertPosition(location);
  },
};
