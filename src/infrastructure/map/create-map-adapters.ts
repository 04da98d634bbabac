import type { MapAdapters } from '@/application/map/map-services';
import { NativeMapView } from './native-map-view';
import { createNavigationUrl } from './navigation-url';

export function createMapAdapters(): MapAdapters {
  return { MapView: NativeMapView, createNavigationUrl };
}
