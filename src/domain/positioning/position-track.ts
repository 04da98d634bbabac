import { computeTurnDeg, createOffset } from './angles';
import { FixWindow, type FixProgress } from './fix-window';
import {
  addOffsets,
  createLocalPlane,
  measureOffsetM,
  subtractOffsets,
  type LocalPlane,
  type Offset,
} from './local-plane';
import type { Motion } from './motion-detector';
import type { Fix } from './sensor-samples';
import { classifySignal, type PositionEstimate } from './signal-quality';
import { computeSmoothingGain } from './smoothing-gain';

/** A receiver's first fixes can be tens of metres out, so they stay out of the average. */
const WARM_UP_MS = 10_000;
const FOLLOW_TIME_CONSTANT_MS = 800;
const MAX_PREDICTION_MS = 5000;
const MIN_PREDICTION_SPEED_MPS = 0.3;
/** Over the fix window this is 0.15 m/s. */
const MIN_PROGRESS_M = 0.6;
const MAX_FACING_ERROR_DEG = 25;
/** GNSS error is slow drift, so the position at a stop outweighs this duration of later fixes. */
const STOP_WEIGHT_MS = 120_000;
/** A fix farther than this many accuracy radii from the estimate is not drift. */
const MAX_DRIFT_RADII = 2;
const MAX_UNREPORTED_SPEED_MPS = 3;

/** What the motion sensors say at one moment. */
export interface Activity {
  motion: Motion;
  /** The direction in which the user would walk on. Null when unknown. */
  facingDeg: number | null;
}

/** Fixes also move by drift, so their progress counts only when another sensor agrees. */
function isUserMoving(progress: FixProgress, { motion, facingDeg }: Activity): boolean {
  if (progress.distanceM < MIN_PROGRESS_M) {
    return false;
  }
  if (motion === 'walking' || motion === 'slight') {
    return true;
  }
  const isForward =
    facingDeg === null ||
    Math.abs(computeTurnDeg(facingDeg, progress.directionDeg)) <= MAX_FACING_ERROR_DEG;
  return progress.isStraight && (motion === 'unknown' || isForward);
}

/** True when `fix` has a velocity that the accelerometer does not contradict. */
export function hasWalkingVelocity(
  fix: Fix,
  motion: Motion,
): fix is Fix & { speedMps: number; courseDeg: number } {
  return (
    (motion === 'walking' || motion === 'unknown') &&
    fix.courseDeg !== null &&
    (fix.speedMps ?? 0) >= MIN_PREDICTION_SPEED_MPS
  );
}

/** The estimate for one continuous run of fixes: it follows them in motion and averages at rest. */
export class PositionTrack {
  lastFix: Fix;
  private readonly plane: LocalPlane;
  private readonly window = new FixWindow();
  private readonly warmUpEndMs: number;
  private position: Offset = { eastM: 0, northM: 0 };
  private predictedUntilMs: number;
  /** The sum of duration divided by squared accuracy over the averaged fixes. */
  private averageWeight: number;

  constructor(firstFix: Fix) {
    this.lastFix = firstFix;
    this.plane = createLocalPlane(firstFix);
    this.warmUpEndMs = firstFix.timestampMs + WARM_UP_MS;
    this.predictedUntilMs = firstFix.timestampMs;
    this.averageWeight = 0;
    this.window.addFix(firstFix.timestampMs, this.position);
  }

  /** Advances at the reported speed, for up to 5 s after the last fix. */
  predict(timestampMs: number, { motion, facingDeg }: Activity): void {
    const { lastFix } = this;
    const untilMs = Math.min(timestampMs, lastFix.timestampMs + MAX_PREDICTION_MS);
    const elapsedMs = untilMs - this.predictedUntilMs;
    if (elapsedMs <= 0) {
      return;
    }
    this.predictedUntilMs = untilMs;
    if (facingDeg !== null && hasWalkingVelocity(lastFix, motion)) {
      const step = createOffset(facingDeg, (lastFix.speedMps * elapsedMs) / 1000);
      this.position = addOffsets(this.position, step);
    }
  }

  /** True when neither drift nor travel since the last fix explains `fix`. */
  isOutlier(fix: Fix): boolean {
    const driftM = MAX_DRIFT_RADII * Math.min(fix.accuracyM, this.lastFix.accuracyM);
    const speedMps = MAX_UNREPORTED_SPEED_MPS + (this.lastFix.speedMps ?? 0);
    const travelM = (speedMps * (fix.timestampMs - this.lastFix.timestampMs)) / 1000;
    return measureOffsetM(this.computeResidual(fix)) > driftM + travelM;
  }

  /** `fix` must be newer than `lastFix`. */
  correct(fix: Fix, activity: Activity): void {
    const elapsedMs = fix.timestampMs - this.lastFix.timestampMs;
    const residual = this.computeResidual(fix);
    const progress = this.window.addFix(fix.timestampMs, this.plane.projectPoint(fix));
    const isFrozen = fix.lat === this.lastFix.lat && fix.lon === this.lastFix.lon;
    const shouldFollow =
      fix.timestampMs < this.warmUpEndMs ||
      measureOffsetM(residual) > MAX_DRIFT_RADII * fix.accuracyM ||
      hasWalkingVelocity(fix, activity.motion) ||
      isUserMoving(progress, activity);

    if (shouldFollow) {
      const gain = computeSmoothingGain(elapsedMs, FOLLOW_TIME_CONSTANT_MS);
      this.position = addOffsets(this.position, residual, gain);
      this.averageWeight = STOP_WEIGHT_MS / fix.accuracyM ** 2;
    } else if (!isFrozen) {
      const fixWeight = elapsedMs / fix.accuracyM ** 2;
      this.averageWeight += fixWeight;
      this.position = addOffsets(this.position, residual, fixWeight / this.averageWeight);
    }
    this.lastFix = fix;
  }

  getEstimate(timestampMs: number): PositionEstimate {
    const { accuracyM, timestampMs: fixTimestampMs } = this.lastFix;
    return {
      ...this.plane.unprojectOffset(this.position),
      accuracyM,
      signal: classifySignal(accuracyM, timestampMs - fixTimestampMs),
    };
  }

  private computeResidual(fix: Fix): Offset {
    return subtractOffsets(this.plane.projectPoint(fix), this.position);
  }
}
