import type { ComponentType } from 'react';
import type { DatePickerProps } from '../device/datePicker';
import type { Billing } from '../device/billing';
import type { Camera } from '../device/camera';
import type { KeyValueStorage } from '../device/encryptedStorage';
import type { Microphone } from '../device/microphone';
import type { FileSharer } from '../device/fileSharer';
import type { LocationProvider } from '../device/location';
import type { Monitoring } from '../device/monitoring';
import type { NetworkMonitor } from '../device/network';
import type { NotificationScheduler } from '../device/notifications';
import type { SmsComposer } from '../device/smsComposer';
import type { PageImages } from '../device/pageImages';
import type { TemporaryFiles } from '../device/temporaryFiles';

/** Every external dependency of the app. An entry point passes them to `<App services>`. */
export interface AppServices {
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  getCurrentTime: () => Date;
  createUuid: () => string;
  copyText: (text: string) => Promise<unknown>;
  /** False for a scheme that the app's manifests do not declare. */
  canOpenUrl: (url: string) => Promise<boolean>;
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<unknown>;
  openStorage: () => Promise<KeyValueStorage>;
  network: NetworkMonitor;
  monitoring: Monitoring;
  location: LocationProvider;
  smsComposer: SmsComposer;
  vibrate: () => Promise<void>;
  /** Opens the system share sheet. */
  shareText: (text: string) => Promise<unknown>;
  notifications: NotificationScheduler;
  fileSharer: FileSharer;
  DatePicker: ComponentType<DatePickerProps>;
  billing: Billing;
  microphone: Microphone;
  camera: Camera;
  /** Resolves to the URIs of temporary copies of the photos that the user picked. */
  pickImages: (maxCount: number) => Promise<string[]>;
  pageImages: PageImages;
  temporaryFiles: TemporaryFiles;
  /** Opens the app's permissions in the system settings. */
  openSettings: () => Promise<unknown>;
}
