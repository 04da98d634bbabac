import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { CoreAdapters } from '@/application/core/core-services';
import type { LastCamera, MapAdapters } from '@/application/map/map-services';
import { LAST_CAMERA_KEY } from '@/database/map/last-camera-store';
import { createNavigationUrl } from '@/infrastructure/map/navigation-url';
import { DEMO_FARM_CENTER } from '../demo/demo-locations';
import { SvgMapView } from './svg-map-view';

const DEMO_CAMERA: LastCamera = { center: DEMO_FARM_CENTER, zoom: 17 };

/** A new installation starts on the demo farm. */
async function seedLastCamera({ keyValueStore }: CoreAdapters): Promise<void> {
  if ((await keyValueStore.getItem(LAST_CAMERA_KEY)) === null) {
    await keyValueStore.setItem(LAST_CAMERA_KEY, JSON.stringify(DEMO_CAMERA));
  }
}

function canUseNativeMap(): boolean {
  const hasAndroidMapKey = Constants.expoConfig?.extra?.hasAndroidMapKey === true;
  return Platform.OS === 'ios' || (Platform.OS === 'android' && hasAndroidMapKey);
}

export async function createDevMapAdapters(core: CoreAdapters): Promise<MapAdapters> {
  await seedLastCamera(core);
  if (!canUseNativeMap()) {
    return { MapView: SvgMapView, streetTileScale: 2, createNavigationUrl };
  }
  // react-native-maps fails on import in a browser.
  const { createMapAdapters } = await import('@/infrastructure/map/create-map-adapters');
  return createMapAdapters();
}
