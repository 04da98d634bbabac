import { computeDirectionDeg, computeTurnDeg } from './angles';
import type { FixStep, FixTrend } from './fix-window';
import { addOffsets, measureOffsetM, type Offset } from './local-plane';
import type { Motion } from './motion-detector';
import type { Fix } from './sensor-samples';

const MIN_WALKING_SPEED_MPS = 0.3;
const MIN_TREND_SPEED_MPS = 0.13;
const MIN_RESIDUAL_M = 0.2;
const MAX_DIRECTION_ERROR_DEG = 30;

/** What the motion sensors say at one moment. */
export interface Activity {
  motion: Motion;
  /** The direction in which the user would walk on. Null when unknown. */
  facingDeg: number | null;
}

/**
 * Tells a user's movement from GNSS drift, which can be as fast. `residual` leads from the estimate
 * to the newest fix. Steps too gentle for the accelerometer count only when the fixes advance in a
 * line, away from the estimate and in the direction that the user faces.
 */
export function isUserMoving(
  trend: FixTrend,
  residual: Offset,
  { motion, facingDeg }: Activity,
): boolean {
  if (trend.speedMps < MIN_TREND_SPEED_MPS || measureOffsetM(residual) < MIN_RESIDUAL_M) {
    return false;
  }
  if (motion === 'walking' || motion === 'slight') {
    return true;
  }
  if (motion === 'unknown') {
    return trend.isStraight;
  }
  const isAlongTrend = (directionDeg: number): boolean =>
    Math.abs(computeTurnDeg(trend.directionDeg, directionDeg)) <= MAX_DIRECTION_ERROR_DEG;
  return (
    trend.isStraight &&
    isAlongTrend(computeDirectionDeg(residual)) &&
    (facingDeg === null || isAlongTrend(facingDeg))
  );
}

/**
 * The length of a short move that ended one fix ago, or 0. The fixes were at rest, advanced at
 * walking speed and are at rest again, whereas drift starts and ends gradually.
 */
export function measureShortMoveM(steps: FixStep[]): number {
  const isAtRest = ({ speedMps }: FixStep): boolean => speedMps < MIN_TREND_SPEED_MPS;
  const startIndex = steps.findIndex((step) => !isAtRest(step));
  const moveSteps = steps.slice(startIndex, -1);
  const isShortMove =
    startIndex > 0 &&
    startIndex >= moveSteps.length &&
    isAtRest(steps[steps.length - 1]) &&
    moveSteps.every(({ speedMps }) => speedMps >= MIN_WALKING_SPEED_MPS);
  return isShortMove
    ? measureOffsetM(
        moveSteps.map(({ offset }) => offset).reduce((sum, offset) => addOffsets(sum, offset)),
      )
    : 0;
}

/** True when `fix` has a velocity that the accelerometer does not contradict. */
export function hasWalkingVelocity(
  fix: Fix,
  motion: Motion,
): fix is Fix & { speedMps: number; courseDeg: number } {
  return (
    (motion === 'walking' || motion === 'unknown') &&
    fix.courseDeg !== null &&
    (fix.speedMps ?? 0) >= MIN_WALKING_SPEED_MPS
  );
}
