import type { LatLng, Region } from 'react-native-maps';
import type { BoundingBox, LatLon, Position } from '@/domain/geometry/geometry-types';

export function convertToLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}

export function convertToLatLngs(positions: readonly Position[]): LatLng[] {
  return positions.map(([longitude, latitude]) => ({ latitude, longitude }));
}

export function convertToRegion([west, south, east, north]: BoundingBox): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function convertFromRegion(region: Region): BoundingBox {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  return [
    longitude - longitudeDelta / 2,
    latitude - latitudeDelta / 2,
    longitude + longitudeDelta / 2,
    latitude + latitudeDelta / 2,
  ];
}
