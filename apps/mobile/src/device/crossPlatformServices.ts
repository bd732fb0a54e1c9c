import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Linking } from 'react-native';
import type { AppServices } from '../runtime/services';
import { expoLocation } from './expoLocation';
import { expoCamera } from './expoCamera';
import { expoMicrophone } from './expoMicrophone';
import { expoNetworkMonitor } from './network';
import { pickImages } from './pickImages';

/** Adapters that work on iOS, on Android and in a browser, so every entry point passes the same ones. */
export const crossPlatformServices = {
  fetch: (request) => fetch(request),
  getCurrentTime: () => new Date(),
  createUuid: randomUUID,
  copyText: (text) => setStringAsync(text),
  canOpenUrl: (url) => Linking.canOpenURL(url),
  openUrl: (url) => Linking.openURL(url),
  network: expoNetworkMonitor,
  location: expoLocation,
  vibrate: () => impactAsync(ImpactFeedbackStyle.Heavy),
  microphone: expoMicrophone,
  camera: expoCamera,
  pickImages,
} satisfies Partial<AppServices>;
