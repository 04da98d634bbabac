import type { MapAdapters } from '@/application/map/map-services';
import { NativeMapView } from './native-map-view';

export function createMapAdapters(): MapAdapters {
  return { MapView: NativeMapView };
}
