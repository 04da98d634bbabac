import geographicLib from 'geographiclib-geodesic';
import type { LatLon, Ring } from './geometry-types';
import { normalizeAngleDeg } from './planar';

const { WGS84 } = geographicLib.Geodesic;

/** The shortest line on the ellipsoid. `bearingDeg` is clockwise from true north, in [0, 360). */
export function measureGeodesic(from: LatLon, to: LatLon): { lengthM: number; bearingDeg: number } {
  const { s12 = 0, azi1 = 0 } = WGS84.Inverse(from.lat, from.lon, to.lat, to.lon);
  return { lengthM: s12, bearingDeg: normalizeAngleDeg(azi1) };
}

/** `ring` is in degrees. `signedAreaM2` is positive when it is counter-clockwise. */
export function measureGeodesicRing(ring: Ring): { signedAreaM2: number; perimeterM: number } {
  const polygon = WGS84.Polygon(false);
  ring.forEach(([lon, lat]) => polygon.AddPoint(lat, lon));
  const { area = 0, perimeter } = polygon.Compute(false, true);
  return { signedAreaM2: area, perimeterM: perimeter };
}
