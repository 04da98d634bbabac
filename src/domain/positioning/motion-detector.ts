import type { AccelerationSample } from './sensor-samples';
import { computeSmoothingGain } from './smoothing-gain';

/** Passes footsteps, at about 2 Hz, and attenuates the phone's own vibration pulses. */
const VIBRATION_TIME_CONSTANT_MS = 40;
const GRAVITY_TIME_CONSTANT_MS = 1000;
const CURRENT_TIME_CONSTANT_MS = 400;
const RECENT_TIME_CONSTANT_MS = 1500;
/** A standing person shows about 0.02 g, and a walking one 0.13 g or more. */
const WALKING_DEVIATION_G = 0.07;
const SLIGHT_DEVIATION_G = 0.03;
const SAMPLE_TIMEOUT_MS = 2000;

/** `slight`: slow steps, or steps that ended in the last few seconds. `unknown`: no samples. */
export type Motion = 'walking' | 'slight' | 'still' | 'unknown';

/** Classifies motion by the variance of the acceleration magnitude, at any sample rate. */
export class MotionDetector {
  private timestampMs = -Infinity;
  private magnitudeG = 1;
  private gravityG = 1;
  private currentVariance = 0;
  private recentVariance = 0;

  addSample({ timestampMs, magnitudeG }: AccelerationSample): void {
    const elapsedMs = timestampMs - this.timestampMs;
    const smooth = (value: number, input: number, timeConstantMs: number): number =>
      value + computeSmoothingGain(elapsedMs, timeConstantMs) * (input - value);

    this.timestampMs = timestampMs;
    this.magnitudeG = smooth(this.magnitudeG, magnitudeG, VIBRATION_TIME_CONSTANT_MS);
    this.gravityG = smooth(this.gravityG, magnitudeG, GRAVITY_TIME_CONSTANT_MS);
    const squaredDeviation = (this.magnitudeG - this.gravityG) ** 2;
    this.currentVariance = smooth(this.currentVariance, squaredDeviation, CURRENT_TIME_CONSTANT_MS);
    this.recentVariance = smooth(this.recentVariance, squaredDeviation, RECENT_TIME_CONSTANT_MS);
  }

  getMotion(timestampMs: number): Motion {
    if (timestampMs - this.timestampMs > SAMPLE_TIMEOUT_MS) {
      return 'unknown';
    }
    if (this.currentVariance > WALKING_DEVIATION_G ** 2) {
      return 'walking';
    }
    return this.recentVariance > SLIGHT_DEVIATION_G ** 2 ? 'slight' : 'still';
  }
}
