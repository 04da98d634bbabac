import { Platform } from 'react-native';
import type { LatLon } from '@/domain/geometry/geometry-types';

export function createNavigationUrl({ lat, lon }: LatLon): string {
  const destination = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `geo:${destination}?q=${destination}`;
}
