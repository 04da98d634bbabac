import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const BRAND_COLOR = '#15174C';
const APPLICATION_ID = 'app.merestone';
/** Android's default is 6 MB. */
const ASYNC_STORAGE_SIZE_MB = '256';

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

const config: ExpoConfig = {
  name: 'Merestone',
  slug: 'merestone',
  scheme: 'merestone',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Files are backed up, so a restored phone needs the records that refer to them.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/brand/mark.png', backgroundColor: BRAND_COLOR },
    // Without this permission Android 12+ samples the accelerometer at about 5 Hz.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.ACTIVITY_RECOGNITION',
    ],
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      { image: './assets/brand/mark.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_GOOGLE_MAPS_API_KEY }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default withAsyncStorageSize(config);
