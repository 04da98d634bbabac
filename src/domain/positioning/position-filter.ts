import { hasWalkingVelocity, type Activity } from './activity';
import { MotionDetector } from './motion-detector';
import { PositionTrack } from './position-track';
import type { AccelerationSample, Fix, HeadingSample } from './sensor-samples';
import { classifySignal, type PositionEstimate } from './signal-quality';

/** One more consecutive rejection means that the position or the clock really did jump. */
const MAX_REJECTED_FIX_COUNT = 2;

/**
 * Steadies GNSS fixes with the accelerometer and the compass, either of which may be missing.
 * It is causal and reads no clock: pass samples in the order of their arrival.
 */
export class PositionFilter {
  private readonly motionDetector = new MotionDetector();
  private track: PositionTrack | null = null;
  private headingDeg: number | null = null;
  private facingDeg: number | null = null;
  private rejectedFixCount = 0;
  /** Includes rejected fixes, which are often the first sign of a weak signal. */
  private newestAccuracyM = 0;

  addAcceleration(sample: AccelerationSample): void {
    this.motionDetector.addSample(sample);
  }

  /** A phone seldom points along the course, so only changes of heading turn a known course. */
  addHeading({ headingDeg }: HeadingSample): void {
    const turnDeg = headingDeg - (this.headingDeg ?? headingDeg);
    this.facingDeg = this.facingDeg === null ? headingDeg : this.facingDeg + turnDeg;
    this.headingDeg = headingDeg;
  }

  addFix(fix: Fix): void {
    const { track } = this;
    this.newestAccuracyM = fix.accuracyM;
    // The fixes of different receivers are in different frames, so they are never averaged.
    if (track?.lastFix.receiver !== fix.receiver || track.hasOnlyCachedFix(fix.timestampMs)) {
      this.startTrack(fix);
      return;
    }
    if (fix.timestampMs === track.lastFix.timestampMs) {
      return;
    }

    const activity = this.getActivity(fix.timestampMs);
    track.predict(fix.timestampMs, activity);
    if (fix.timestampMs < track.lastFix.timestampMs || track.isOutlier(fix)) {
      this.rejectFix(fix);
      return;
    }
    track.correct(fix, activity);
    this.recordAcceptedFix(fix);
  }

  /** Advances the estimate to `timestampMs`. Returns null before the first fix. */
  estimatePosition(timestampMs: number): PositionEstimate | null {
    const { track } = this;
    if (!track) {
      return null;
    }
    track.predict(timestampMs, this.getActivity(timestampMs));
    const accuracyM = Math.max(track.lastFix.accuracyM, this.newestAccuracyM);
    const signal = classifySignal(accuracyM, timestampMs - track.lastFix.timestampMs);
    return { ...track.getPoint(), accuracyM, signal };
  }

  private getActivity(timestampMs: number): Activity {
    return { motion: this.motionDetector.getMotion(timestampMs), facingDeg: this.facingDeg };
  }

  private rejectFix(fix: Fix): void {
    this.rejectedFixCount += 1;
    if (this.rejectedFixCount > MAX_REJECTED_FIX_COUNT) {
      this.startTrack(fix);
    }
  }

  private startTrack(fix: Fix): void {
    this.track = new PositionTrack(fix);
    this.recordAcceptedFix(fix);
  }

  private recordAcceptedFix(fix: Fix): void {
    this.rejectedFixCount = 0;
    if (hasWalkingVelocity(fix, this.motionDetector.getMotion(fix.timestampMs))) {
      this.facingDeg = fix.courseDeg;
    }
  }
}
