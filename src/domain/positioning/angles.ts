import { degreesToRadians, radiansToDegrees } from '@turf/helpers';
import { normalizeAngleDeg } from '../geometry/planar';
import type { Offset } from './local-plane';

/** The shortest turn from `fromDeg` to `toDeg`: -180 to 180, positive to the right. */
export function computeTurnDeg(fromDeg: number, toDeg: number): number {
  return normalizeAngleDeg(toDeg - fromDeg + 180) - 180;
}

export function computeDirectionDeg({ eastM, northM }: Offset): number {
  return normalizeAngleDeg(radiansToDegrees(Math.atan2(eastM, northM)));
}

export function createOffset(directionDeg: number, lengthM: number): Offset {
  const directionRad = degreesToRadians(directionDeg);
  return { eastM: lengthM * Math.sin(directionRad), northM: lengthM * Math.cos(directionRad) };
}
