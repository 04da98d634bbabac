import { PixelRatio, Platform } from 'react-native';
import type { MapAdapters } from '@/application/map/map-services';
import { NativeMapView } from './native-map-view';
import { createNavigationUrl } from './navigation-url';

export function createMapAdapters(): MapAdapters {
  return {
    MapView: NativeMapView,
    // MapKit draws a tile pixel for pixel. Google Maps scales every tile to 256 points.
    streetTileScale: Platform.OS === 'ios' && PixelRatio.get() >= 3 ? 3 : 2,
    createNavigationUrl,
  };
}
