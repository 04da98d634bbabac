import { degreesToRadians, radiansToDegrees } from '@turf/helpers';
import type { Offset } from './local-plane';

/** The equivalent angle from 0 up to, but not including, 360. */
export function normalizeAngleDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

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
