import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Linking, Share } from 'react-native';
import { App } from './src/App';
import { crossPlatformServices } from './src/device/crossPlatformServices';
import { openEncryptedStorage } from './src/device/encryptedStorage';
import { expoBilling } from './src/device/expoBilling';
import { createExpoFileSharer } from './src/device/expoFileSharer';
import { createExpoNotificationScheduler } from './src/device/expoNotifications';
import { expoPageImages } from './src/device/expoPageImages';
import { expoSecretStore } from './src/device/expoSecretStore';
import { expoSmsComposer } from './src/device/expoSmsComposer';
import { expoTemporaryFiles } from './src/device/expoTemporaryFiles';
import { NativeDatePicker } from './src/device/NativeDatePicker';
import { createSentryMonitoring } from './src/device/sentryMonitoring';
import type { AppServices } from './src/runtime/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const services: AppServices = {
  ...crossPlatformServices,
  apiUrl,
  monitoring: createSentryMonitoring(process.env.EXPO_PUBLIC_SENTRY_DSN),
  openStorage: () => openEncryptedStorage(expoSecretStore),
  smsComposer: expoSmsComposer,
  shareText: (message) => Share.share({ message }),
  notifications: createExpoNotificationScheduler(),
  fileSharer: createExpoFileSharer(),
  DatePicker: NativeDatePicker,
  billing: expoBilling,
  pageImages: expoPageImages,
  temporaryFiles: expoTemporaryFiles,
  openSettings: () => Linking.openSettings(),
};

registerRootComponent(() => createElement(App, { services }));
