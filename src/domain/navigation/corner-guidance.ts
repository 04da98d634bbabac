import { bearing } from '@turf/bearing';
import { distance } from '@turf/distance';
import type { LatLon } from '../geometry/geometry-types';
import { normalizeAngleDeg } from '../geometry/planar';
import { toLonLatPosition } from '../geometry/positions';
import { computeOffset, type Offset } from '../positioning/local-plane';
import type { PositionEstimate } from '../positioning/signal-quality';

export const ARRIVAL_RADIUS_M = 1;
export const CLOSE_RANGE_M = 5;

export interface CornerGuidance {
  distanceM: number;
  /** Clockwise from true north. */
  bearingDeg: number;
  /** From the position to the target. */
  offset: Offset;
  isCloseRange: boolean;
  /** Never true for a weak or stale signal. */
  hasArrived: boolean;
}

export function computeHaversineDistanceM(from: LatLon, to: LatLon): number {
  return distance(toLonLatPosition(from), toLonLatPosition(to), { units: 'meters' });
}

export function computeCornerGuidance(position: PositionEstimate, target: LatLon): CornerGuidance {
  const distanceM = computeHaversineDistanceM(position, target);
  return {
    distanceM,
    bearingDeg: normalizeAngleDeg(bearing(toLonLatPosition(position), toLonLatPosition(target))),
    offset: computeOffset(position, target),
    isCloseRange: distanceM < CLOSE_RANGE_M,
    hasArrived: distanceM <= ARRIVAL_RADIUS_M && position.signal === 'good',
  };
}
