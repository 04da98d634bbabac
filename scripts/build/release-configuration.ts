import { withDangerousMod, type ConfigPlugin, type ModPlatform } from 'expo/config-plugins';
import { readConfiguration } from '../../src/infrastructure/configuration';

const PLATFORMS: ModPlatform[] = ['android', 'ios'];

/** Throws for each value whose absence would crash a release on `platform` at run time. */
export function assertReleaseConfiguration(platform: ModPlatform): void {
  readConfiguration();
  if (platform === 'android' && !process.env.ANDROID_GOOGLE_MAPS_API_KEY) {
    throw new Error('ANDROID_GOOGLE_MAPS_API_KEY must be set for an Android release');
  }
}

/** `expo run:*` prebuilds a development client, which loads the dev entry and needs no `.env`. */
function isDevelopmentBuild(): boolean {
  return process.env.NODE_ENV !== 'production' && /^run\b/.test(process.argv[2]);
}

/** Only prebuild runs a dangerous mod, so bundling and type generation need no configuration. */
export const withReleaseConfigurationCheck: ConfigPlugin = (expoConfig) =>
  PLATFORMS.reduce(
    (config, platform) =>
      withDangerousMod(config, [
        platform,
        (modConfig) => {
          if (!isDevelopmentBuild()) {
            assertReleaseConfiguration(platform);
          }
          return modConfig;
        },
      ]),
    expoConfig,
  );
