import { normalizeAngleDeg } from '../geometry/planar';
import { computeTurnDeg } from './angles';
import type { HeadingSample } from './sensor-samples';
import { computeSmoothingGain } from './smoothing-gain';

const TIME_CONSTANT_MS = 200;

/** Low-pass filters headings along the shorter arc, so that 359 and 1 average to 0. */
export class HeadingSmoother {
  private state: { sample: HeadingSample; smoothedDeg: number } | null = null;

  addSample(sample: HeadingSample): void {
    const smoothedDeg = this.getHeadingDeg(sample.timestampMs) ?? sample.headingDeg;
    this.state = { sample, smoothedDeg };
  }

  /** Converges on the newest sample, because a compass that is held still reports nothing. */
  getHeadingDeg(timestampMs: number): number | null {
    if (!this.state) {
      return null;
    }
    const { sample, smoothedDeg } = this.state;
    const gain = computeSmoothingGain(timestampMs - sample.timestampMs, TIME_CONSTANT_MS);
    return normalizeAngleDeg(smoothedDeg + gain * computeTurnDeg(smoothedDeg, sample.headingDeg));
  }
}
