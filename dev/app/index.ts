import '@expo/metro-runtime';
import { App } from '@legal-rights/mobile/src/App';
import { crossPlatformServices } from '@legal-rights/mobile/src/device/crossPlatformServices';
import { openEncryptedStorage } from '@legal-rights/mobile/src/device/encryptedStorage';
import type { AppServices } from '@legal-rights/mobile/src/runtime/services';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import './browser.css';
import { createBrowserBilling } from './browserBilling';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileSharer } from './browserFileSharer';
import { browserNotifications } from './browserNotifications';
import { createBrowserPageImages } from './browserPageImages';
import { browserSecretStore } from './browserSecretStore';
import { browserSmsComposer } from './browserSmsComposer';
import { browserTemporaryFiles } from './browserTemporaryFiles';
import { consoleMonitoring } from './consoleMonitoring';
import { showSystemDialog } from './showSystemDialog';

declare global {
  interface Window {
    /** Set by browser tests, whose servers listen on ports chosen after the app was exported. */
    API_URL?: string;
  }
}

const services: AppServices = {
  ...crossPlatformServices,
  apiUrl: window.API_URL ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
  monitoring: consoleMonitoring,
  openStorage: () => openEncryptedStorage(browserSecretStore),
  smsComposer: browserSmsComposer,
  shareText: (text) => showSystemDialog('Поділитися', text, { closed: 'Закрити' }),
  notifications: browserNotifications,
  fileSharer: browserFileSharer,
  DatePicker: BrowserDatePicker,
  billing: createBrowserBilling(),
  pageImages: createBrowserPageImages(),
  temporaryFiles: browserTemporaryFiles,
  openSettings: () => Promise.resolve(alert('Дозволи сайту можна змінити біля адресного рядка браузера.')),
};

registerRootComponent(() => createElement(App, { services }));
