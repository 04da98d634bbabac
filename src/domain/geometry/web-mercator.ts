import { clamp } from '../clamp';
import type { LatLon } from './geometry-types';

/** Web Mercator scaled to the unit square: both coordinates run from 0 to 1, from the north-west. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** The width of the world in EPSG:3857 metres. */
export const EQUATOR_LENGTH_M = 2 * Math.PI * 6_378_137;
export const MAX_MERCATOR_LAT = 85.051128;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectToWorld({ lat, lon }: LatLon): WorldPoint {
  const latRad = clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: WorldPoint): LatLon {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}
