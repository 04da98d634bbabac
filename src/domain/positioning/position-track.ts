import type { LatLon } from '../geometry/geometry-types';
import { hasWalkingVelocity, isUserMoving, measureShortMoveM, type Activity } from './activity';
import { createOffset } from './angles';
import { FixWindow, type FixTrend } from './fix-window';
import {
  addOffsets,
  createLocalPlane,
  measureOffsetM,
  subtractOffsets,
  type LocalPlane,
  type Offset,
} from './local-plane';
import type { Fix } from './sensor-samples';
import { computeSmoothingGain } from './smoothing-gain';

/** A receiver's first fixes can be tens of metres out, so they stay out of the average. */
const WARM_UP_MS = 10_000;
const FOLLOW_TIME_CONSTANT_MS = 800;
const MAX_PREDICTION_MS = 5000;
/** GNSS error is slow drift, so the position at a stop outweighs this duration of later fixes. */
const STOP_WEIGHT_MS = 120_000;
/** Scatter above this is noise, which a short average removes better than a held position. */
const MIN_NOISE_M = 0.5;
const NOISE_WEIGHT_MS = 10_000;
/** A fix farther than this many accuracy radii from the estimate is not drift. */
const MAX_DRIFT_RADII = 2;
const MAX_UNREPORTED_SPEED_MPS = 3;

/** Cubed rather than squared, so that a position held since a poor fix yields to better ones. */
function computeWeight({ accuracyM }: Fix, durationMs: number): number {
  return durationMs / accuracyM ** 3;
}

/** The estimate for one continuous run of fixes: it follows them in motion and averages at rest. */
export class PositionTrack {
  lastFix: Fix;
  private readonly plane: LocalPlane;
  private readonly window = new FixWindow();
  private readonly firstFix: Fix;
  private position: Offset = { eastM: 0, northM: 0 };
  private predictedUntilMs = -Infinity;
  private averageWeight = 0;

  constructor(firstFix: Fix) {
    this.firstFix = firstFix;
    this.lastFix = firstFix;
    this.plane = createLocalPlane(firstFix);
    this.window.addFix(firstFix.timestampMs, this.position);
  }

  /** Advances at the reported speed, for up to 5 s after the last fix. */
  predict(timestampMs: number, { motion, facingDeg }: Activity): void {
    const { lastFix } = this;
    const untilMs = Math.min(timestampMs, lastFix.timestampMs + MAX_PREDICTION_MS);
    const elapsedMs = untilMs - Math.max(this.predictedUntilMs, lastFix.timestampMs);
    if (elapsedMs <= 0) {
      return;
    }
    this.predictedUntilMs = untilMs;
    if (facingDeg !== null && hasWalkingVelocity(lastFix, motion)) {
      const step = createOffset(facingDeg, (lastFix.speedMps * elapsedMs) / 1000);
      this.position = addOffsets(this.position, step);
    }
  }

  /** True when the only fix so far was a cached one, from before the receiver started. */
  hasOnlyCachedFix(timestampMs: number): boolean {
    return this.lastFix === this.firstFix && !this.isWarmingUp(timestampMs);
  }

  /** True when neither drift nor travel since the last fix explains `fix`. */
  isOutlier(fix: Fix): boolean {
    const driftM = MAX_DRIFT_RADII * this.lastFix.accuracyM;
    const speedMps = MAX_UNREPORTED_SPEED_MPS + (this.lastFix.speedMps ?? 0);
    const travelM = (speedMps * (fix.timestampMs - this.lastFix.timestampMs)) / 1000;
    return measureOffsetM(this.computeResidual(fix)) > driftM + travelM;
  }

  /** `fix` must be newer than `lastFix`. */
  correct(fix: Fix, activity: Activity): void {
    const residual = this.computeResidual(fix);
    const trend = this.window.addFix(fix.timestampMs, this.plane.projectPoint(fix));
    const isFixTrusted =
      this.isWarmingUp(fix.timestampMs) ||
      measureOffsetM(residual) > MAX_DRIFT_RADII * fix.accuracyM ||
      hasWalkingVelocity(fix, activity.motion);
    const shortMoveM = measureShortMoveM(this.window.listSteps());
    const isRepeatedPosition = fix.lat === this.lastFix.lat && fix.lon === this.lastFix.lon;

    if (isFixTrusted) {
      this.followFix(fix, Infinity);
    } else if (shortMoveM > 0) {
      this.moveTowardsFix(fix, 1, shortMoveM);
      this.window.dropEarlierFixes();
    } else if (isUserMoving(trend, residual, activity)) {
      this.followFix(fix, this.computeMaxStepM(fix, trend));
    } else if (!isRepeatedPosition) {
      this.averageFix(fix, trend);
    }
    this.lastFix = fix;
  }

  getPoint(): LatLon {
    return this.plane.unprojectOffset(this.position);
  }

  private isWarmingUp(timestampMs: number): boolean {
    return timestampMs < this.firstFix.timestampMs + WARM_UP_MS;
  }

  /**
   * Most of a residual is drift from the preceding stop. The estimate therefore advances only as far
   * as the fix did, and makes up for the late detection of the movement at the movement's own speed.
   */
  private computeMaxStepM(fix: Fix, trend: FixTrend): number {
    const fixStep = subtractOffsets(
      this.plane.projectPoint(fix),
      this.plane.projectPoint(this.lastFix),
    );
    return (
      measureOffsetM(fixStep) +
      (trend.speedMps * (fix.timestampMs - this.lastFix.timestampMs)) / 1000
    );
  }

  private followFix(fix: Fix, maxStepM: number): void {
    const elapsedMs = fix.timestampMs - this.lastFix.timestampMs;
    const varianceRatio = (fix.accuracyM / this.lastFix.accuracyM) ** 2;
    const gain = computeSmoothingGain(elapsedMs, FOLLOW_TIME_CONSTANT_MS * varianceRatio);
    this.moveTowardsFix(fix, gain, maxStepM);
  }

  private moveTowardsFix(fix: Fix, gain: number, maxStepM: number): void {
    const residual = this.computeResidual(fix);
    const residualM = measureOffsetM(residual);
    const limitedGain = gain * residualM > maxStepM ? maxStepM / residualM : gain;
    this.position = addOffsets(this.position, residual, limitedGain);
    this.averageWeight = computeWeight(fix, STOP_WEIGHT_MS);
  }

  private averageFix(fix: Fix, { scatterM, isStraight }: FixTrend): void {
    if (scatterM > MIN_NOISE_M && !isStraight) {
      this.averageWeight = Math.min(this.averageWeight, computeWeight(fix, NOISE_WEIGHT_MS));
    }
    const fixWeight = computeWeight(fix, fix.timestampMs - this.lastFix.timestampMs);
    this.averageWeight += fixWeight;
    this.position = addOffsets(
      this.position,
      this.computeResidual(fix),
      fixWeight / this.averageWeight,
    );
  }

  private computeResidual(fix: Fix): Offset {
    return subtractOffsets(this.plane.projectPoint(fix), this.position);
  }
}
