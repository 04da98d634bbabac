import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { CoreAdapters } from '@/application/core/core-services';
import type { MapAdapters } from '@/application/map/map-services';
import { createNavigationUrl } from '@/infrastructure/map/navigation-url';
import { SvgMapView } from './svg-map-view';

function canUseNativeMap(): boolean {
  const hasAndroidMapKey = Constants.expoConfig?.extra?.hasAndroidMapKey === true;
  return Platform.OS === 'ios' || (Platform.OS === 'android' && hasAndroidMapKey);
}

export async function createDevMapAdapters(core: CoreAdapters): Promise<MapAdapters> {
  if (!canUseNativeMap()) {
    return { MapView: SvgMapView, createNavigationUrl };
  }
  // react-native-maps fails on import in a browser.
  const { createMapAdapters } = await import('@/infrastructure/map/create-map-adapters');
  return createMapAdapters();
}
