import { degreesToRadians } from '@turf/helpers';
import { isInEurope } from '../country/country-bounds';
import type { LatLon } from '../geometry/geometry-types';
import {
  computeCurvatureRadii,
  ECCENTRICITY_SQUARED,
  movePoint,
  type Offset,
} from '../positioning/local-plane';

const MS_PER_YEAR = 365.25 * 24 * 60 * 60 * 1000;
const RADIANS_PER_MAS = Math.PI / 648_000_000;
/** In Europe, only the Canary Islands lie south of this latitude. */
const CANARY_ISLANDS_MAX_LAT = 30;

function countYearsSince(year: number, timestampMs: number): number {
  return (timestampMs - Date.UTC(year, 0)) / MS_PER_YEAR;
}

/** EPSG:10586, ITRF2020 to ETRF2000, in the position vector convention. */
function computeEurasianShift({ lat, lon }: LatLon, timestampMs: number): Offset {
  const years = countYearsSince(2015, timestampMs);
  const translationX = (53.8 + 0.1 * years) / 1000;
  const translationY = 51.8 / 1000;
  const translationZ = (-82.2 - 1.7 * years) / 1000;
  const scale = (2.25 + 0.11 * years) * 1e-9;
  const rotationX = (2.106 + 0.081 * years) * RADIANS_PER_MAS;
  const rotationY = (12.74 + 0.49 * years) * RADIANS_PER_MAS;
  const rotationZ = (-20.592 - 0.792 * years) * RADIANS_PER_MAS;

  const [sinLat, cosLat] = [Math.sin(degreesToRadians(lat)), Math.cos(degreesToRadians(lat))];
  const [sinLon, cosLon] = [Math.sin(degreesToRadians(lon)), Math.cos(degreesToRadians(lon))];
  const { primeVerticalM } = computeCurvatureRadii(lat);
  const x = primeVerticalM * cosLat * cosLon;
  const y = primeVerticalM * cosLat * sinLon;
  const z = primeVerticalM * (1 - ECCENTRICITY_SQUARED) * sinLat;

  const deltaX = translationX + scale * x + rotationY * z - rotationZ * y;
  const deltaY = translationY + scale * y + rotationZ * x - rotationX * z;
  const deltaZ = translationZ + scale * z + rotationX * y - rotationY * x;
  return {
    eastM: -sinLon * deltaX + cosLon * deltaY,
    northM: -sinLat * cosLon * deltaX - sinLat * sinLon * deltaY + cosLat * deltaZ,
  };
}

/** REGCAN95 is fixed to the Nubian plate. The values come from a plate motion model. */
function computeCanaryShift(timestampMs: number): Offset {
  const years = countYearsSince(2027, timestampMs);
  return { eastM: -0.527 - 0.0164 * years, northM: -0.543 - 0.0172 * years };
}

/**
 * Converts an uncorrected GNSS position, which is in ITRF2020 at `timestampMs`, to ETRS89. A point
 * outside Europe, as in overseas France, is on another plate and is returned unchanged.
 */
export function applyEpochShift(point: LatLon, timestampMs: number): LatLon {
  if (!isInEurope(point)) {
    return point;
  }
  const shift =
    point.lat < CANARY_ISLANDS_MAX_LAT
      ? computeCanaryShift(timestampMs)
      : computeEurasianShift(point, timestampMs);
  return movePoint(point, shift);
}
