import { degreesToRadians, radiansToDegrees } from '@turf/helpers';
import type { LatLon } from '../geometry/geometry-types';

/** GRS80, the ellipsoid of ETRS89. */
const SEMI_MAJOR_AXIS_M = 6_378_137;
export const ECCENTRICITY_SQUARED = 0.0066943800229;

/** Metres east and north of an origin, on the plane that touches the ellipsoid there. */
export interface Offset {
  eastM: number;
  northM: number;
}

interface CurvatureRadii {
  primeVerticalM: number;
  meridianM: number;
}

export function computeCurvatureRadii(latDeg: number): CurvatureRadii {
  const factor = 1 - ECCENTRICITY_SQUARED * Math.sin(degreesToRadians(latDeg)) ** 2;
  const primeVerticalM = SEMI_MAJOR_AXIS_M / Math.sqrt(factor);
  return { primeVerticalM, meridianM: (primeVerticalM * (1 - ECCENTRICITY_SQUARED)) / factor };
}

export interface LocalPlane {
  projectPoint(point: LatLon): Offset;
  unprojectOffset(offset: Offset): LatLon;
}

/**
 * A linear projection, cheap enough to construct for every fix. Its error is about 2 mm at 100 m
 * from `origin` and grows quadratically; use `createLocalConverter` for whole outlines.
 */
export function createLocalPlane(origin: LatLon): LocalPlane {
  const { primeVerticalM, meridianM } = computeCurvatureRadii(origin.lat);
  const parallelM = primeVerticalM * Math.cos(degreesToRadians(origin.lat));
  return {
    projectPoint: ({ lat, lon }) => ({
      eastM: degreesToRadians(lon - origin.lon) * parallelM,
      northM: degreesToRadians(lat - origin.lat) * meridianM,
    }),
    unprojectOffset: ({ eastM, northM }) => ({
      lat: origin.lat + radiansToDegrees(northM / meridianM),
      lon: origin.lon + radiansToDegrees(eastM / parallelM),
    }),
  };
}

export function computeOffset(from: LatLon, to: LatLon): Offset {
  return createLocalPlane(from).projectPoint(to);
}

export function movePoint(point: LatLon, offset: Offset): LatLon {
  return createLocalPlane(point).unprojectOffset(offset);
}

export function measureOffsetM({ eastM, northM }: Offset): number {
  return Math.hypot(eastM, northM);
}

export function subtractOffsets(minuend: Offset, subtrahend: Offset): Offset {
  return { eastM: minuend.eastM - subtrahend.eastM, northM: minuend.northM - subtrahend.northM };
}

/** Returns `base + factor * addend`. */
export function addOffsets(base: Offset, addend: Offset, factor = 1): Offset {
  return {
    eastM: base.eastM + factor * addend.eastM,
    northM: base.northM + factor * addend.northM,
  };
}
