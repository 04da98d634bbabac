import { execFileSync } from 'node:child_process';
import { beforeAll, expect, test } from 'vitest';

let nativeConfig;

beforeAll(() => {
  const output = execFileSync(
    'node_modules/.bin/expo',
    ['config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ANDROID_GOOGLE_MAPS_API_KEY: 'test-key',
      },
      stdio: 'pipe',
    },
  );
  nativeConfig = JSON.parse(output)._internal.modResults;
});

test('requests only the Android permissions that the app uses', () => {
  const permissionNames = nativeConfig.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissionNames.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    // The image picker needs the two storage permissions up to Android 12.
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('has a purpose text only for the iOS APIs that the app links', () => {
  const purposeKeys = Object.keys(nativeConfig.ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  expect(purposeKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    // expo-dev-client removes this key from a release build.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('adopts the UIScene life cycle', () => {
  expect(nativeConfig.ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
});

test('declares no iOS background mode', () => {
  expect(nativeConfig.ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('includes the records in iOS backups', () => {
  expect(nativeConfig.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('raises the AsyncStorage size limit on Android', () => {
  expect(nativeConfig.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });
});

test('writes the map key to the Android manifest', () => {
  expect(nativeConfig.android.manifest.manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'test-key' },
  });
});
