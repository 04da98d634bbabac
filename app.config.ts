// Lets this file import other TypeScript modules.
import 'tsx/cjs';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';
import { withReleaseConfigurationCheck } from './scripts/build/release-configuration';
import { BRAND_COLORS } from './src/domain/tokens';

const APPLICATION_ID = 'app.merestone';
/** Android's default is 6 MB. */
const ASYNC_STORAGE_SIZE_MB = '256';
const LOCALE_DIRECTORY = path.join(__dirname, 'src/i18n/locales');

function readPermissionTexts(language: string): Record<string, string> {
  return JSON.parse(readFileSync(path.join(LOCALE_DIRECTORY, `${language}.json`), 'utf8'))
    .permissions;
}

/** Android translates its own permission prompts; iOS shows these texts in them. */
function createNativeLocale(language: string): Record<string, Record<string, string>> {
  const { location, camera, photos, motion, microphone } = readPermissionTexts(language);
  return {
    ios: {
      NSLocationWhenInUseUsageDescription: location,
      NSCameraUsageDescription: camera,
      NSPhotoLibraryUsageDescription: photos,
      NSMotionUsageDescription: motion,
      NSMicrophoneUsageDescription: microphone,
    },
  };
}

const languages = readdirSync(LOCALE_DIRECTORY).map((fileName) => path.parse(fileName).name);
const permissions = readPermissionTexts('en');

const withAsyncStorageSize: ConfigPlugin = (expoConfig) =>
  withGradleProperties(expoConfig, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const otherItems = gradleConfig.modResults.filter(
      (item) => item.type !== 'property' || item.key !== key,
    );
    return {
      ...gradleConfig,
      modResults: [...otherItems, { type: 'property', key, value: ASYNC_STORAGE_SIZE_MB }],
    };
  });

/**
 * Sentry's plugin adds only the upload of source maps. Xcode and Gradle do not read `.env`, so its
 * values decide here, at prebuild.
 */
function listSentryPlugins(): NonNullable<ExpoConfig['plugins']> {
  const organization = process.env.SENTRY_ORG;
  const project = process.env.SENTRY_PROJECT;
  const isUploadEnabled =
    organization && project && process.env.SENTRY_DISABLE_AUTO_UPLOAD !== 'true';
  return isUploadEnabled ? [['@sentry/react-native/expo', { organization, project }]] : [];
}

const config: ExpoConfig = {
  name: 'Merestone',
  slug: 'merestone',
  scheme: 'merestone',
  version: '1.2.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  locales: Object.fromEntries(
    languages.map((language) => [language, createNativeLocale(language)]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // Files are backed up, so a restored phone needs the records that refer to them.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    // Auto Backup stops at 25 MB, so it would restore an outdated store. Sync restores projects.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/mark.png',
      backgroundColor: BRAND_COLORS.background,
    },
    // Without this permission Android 12+ samples the accelerometer at about 5 Hz.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-font',
    // An app built with Xcode 27 crashes at launch without the UIScene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ...listSentryPlugins(),
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissions.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: permissions.motion,
      },
    ],
    ['expo-sensors', { motionPermission: permissions.motion }],
    // App Store Connect requires a microphone text because the module links the recording API.
    [
      'expo-audio',
      {
        microphonePermission: permissions.microphone,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissions.camera,
        photosPermission: permissions.photos,
        microphonePermission: permissions.microphone,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/mark.png',
        imageWidth: 240,
        backgroundColor: BRAND_COLORS.background,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_GOOGLE_MAPS_API_KEY }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default withReleaseConfigurationCheck(withAsyncStorageSize(config));
