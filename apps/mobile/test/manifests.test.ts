import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

let modResults;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: join(__dirname, '..'),
      encoding: 'utf8',
      env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    },
  );
  modResults = JSON.parse(output.trim().split('\n').at(-1))._internal.modResults;
});

it('requests only the Android permissions that features use', () => {
  const permissions = modResults.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BILLING',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});

it('explains each iOS permission in Ukrainian and has no background mode or push entitlement', () => {
  const { infoPlist, entitlements } = modResults.ios;
  const ukrainianText = expect.stringMatching(/^[А-ЯІЇЄҐ]/);
  expect(
    Object.fromEntries(Object.entries(infoPlist).filter(([key]) => key.includes('UsageDescription'))),
  ).toEqual({
    NSCameraUsageDescription: ukrainianText,
    NSLocationWhenInUseUsageDescription: ukrainianText,
    NSMicrophoneUsageDescription: ukrainianText,
    NSPhotoLibraryUsageDescription: ukrainianText,
  });
  expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
  expect(entitlements?.['aps-environment']).toBeUndefined();
});

it('excludes stored data from backups on both platforms', () => {
  expect(modResults.android.manifest.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
  expect(modResults.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

it('claims share links and declares the messenger schemes on both platforms', () => {
  const { application, queries } = modResults.android.manifest.manifest;
  expect(application[0].activity[0]['intent-filter']).toContainEqual(
    expect.objectContaining({
      $: expect.objectContaining({ 'android:autoVerify': 'true' }),
      data: [
        {
          $: {
            'android:scheme': 'https',
            'android:host': 'api.example.com',
            'android:pathPrefix': '/lawyer/',
          },
        },
      ],
    }),
  );
  expect(JSON.stringify(queries)).toMatch(/"android:scheme":"tg".*"android:scheme":"whatsapp"/);
  expect(modResults.ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:api.example.com',
  ]);
  expect(modResults.ios.infoPlist.LSApplicationQueriesSchemes).toEqual(['tg', 'whatsapp']);
});

it('registers the moiprava scheme on both platforms', () => {
  expect(JSON.stringify(modResults.android.manifest)).toContain('"android:scheme":"moiprava"');
  expect(modResults.ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('moiprava');
});
