import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'ua.moiprava.app';
const PETROL = '#0B4F55';
const MICROPHONE_PERMISSION =
  'Мікрофон потрібен, щоб ви могли продиктувати запитання. Запис не зберігається.';

const config: ExpoConfig = {
  name: 'Мої права',
  slug: 'moi-prava',
  scheme: 'moiprava',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'uk',
      NSPhotoLibraryUsageDescription:
        'Доступ до фото потрібен, щоб ви могли вибрати знімки документа для аналізу.',
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PETROL,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-audio', { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false }],
    [
      'expo-camera',
      {
        cameraPermission: 'Камера потрібна, щоб сфотографувати документ для аналізу.',
        // Both plugins write the same Info.plist key, and false would delete it.
        microphonePermission: MICROPHONE_PERMISSION,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Місцеперебування потрібне, щоб додати його до SOS-повідомлення вашим довіреним людям. На наш сервер воно не передається.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: PETROL, enableRemoteNotifications: false },
    ],
    // The backup rules also cover Android's device-to-device transfer, which ignores allowBackup.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: PETROL,
        dark: { backgroundColor: '#0E1717' },
      },
    ],
    ['./plugins/withLawyerLinks', { apiUrl: process.env.EXPO_PUBLIC_API_URL }],
    'expo-iap',
    '@react-native-community/datetimepicker',
  ],
};

// AsyncStorage is limited to 6 MB on Android by default, which a long history exceeds.
export default withGradleProperties(config, (gradleConfig) => {
  gradleConfig.modResults.push({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' });
  return gradleConfig;
});
