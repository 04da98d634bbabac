import path from 'node:path';
import { getConfig, type ExpoConfig } from 'expo/config';

const { exp: productionConfig } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

const config: ExpoConfig = {
  name: productionConfig.name,
  slug: productionConfig.slug,
  scheme: productionConfig.scheme,
  version: productionConfig.version,
  orientation: productionConfig.orientation,
  userInterfaceStyle: productionConfig.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
  experiments: { reactCompiler: true },
  extra: { hasAndroidMapKey: Boolean(process.env.ANDROID_GOOGLE_MAPS_API_KEY) },
};

export default config;
