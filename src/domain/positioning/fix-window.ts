import { computeDirectionDeg } from './angles';
import { addOffsets, measureOffsetM, subtractOffsets, type Offset } from './local-plane';

/** Seven fixes at 1 Hz. */
const WINDOW_MS = 6500;
/** A trend is straight when it covers the distance of its own scatter within this time. */
const MAX_SCATTER_DURATION_S = 1.5;
const ZERO_OFFSET: Offset = { eastM: 0, northM: 0 };

/** The straight, steady movement that fits the recent fixes best. */
export interface FixTrend {
  speedMps: number;
  directionDeg: number;
  /** The RMS distance of the fixes from that movement. */
  scatterM: number;
  /** The movement stands out from the scatter. */
  isStraight: boolean;
}

/** The movement from one fix to the next. */
export interface FixStep {
  offset: Offset;
  speedMps: number;
}

interface Entry {
  timestampMs: number;
  position: Offset;
}

/** A least-squares line through `entries`. */
function fitTrend(entries: readonly Entry[]): FixTrend {
  const weight = 1 / entries.length;
  const meanTimeMs = entries.reduce((sum, entry) => sum + weight * entry.timestampMs, 0);
  const centroid = entries.reduce(
    (sum, entry) => addOffsets(sum, entry.position, weight),
    ZERO_OFFSET,
  );
  const samples = entries.map((entry) => ({
    timeS: (entry.timestampMs - meanTimeMs) / 1000,
    offset: subtractOffsets(entry.position, centroid),
  }));

  const squaredTimeSum = samples.reduce((sum, { timeS }) => sum + timeS ** 2, 0);
  const velocity = samples.reduce(
    (sum, { timeS, offset }) => addOffsets(sum, offset, timeS / squaredTimeSum),
    ZERO_OFFSET,
  );
  const varianceM2 = samples.reduce(
    (sum, { timeS, offset }) =>
      sum + weight * measureOffsetM(addOffsets(offset, velocity, -timeS)) ** 2,
    0,
  );
  const speedMps = measureOffsetM(velocity);
  const scatterM = Math.sqrt(varianceM2);
  return {
    speedMps,
    directionDeg: computeDirectionDeg(velocity),
    scatterM,
    isStraight: scatterM <= speedMps * MAX_SCATTER_DURATION_S,
  };
}

/** The fixes of the last six seconds. */
export class FixWindow {
  private entries: Entry[] = [];

  /** Adds a fix, which must be newer than the previous one, and returns the trend up to it. */
  addFix(timestampMs: number, position: Offset): FixTrend {
    const recentEntries = this.entries.filter(
      (entry) => timestampMs - entry.timestampMs <= WINDOW_MS,
    );
    this.entries = [...recentEntries, { timestampMs, position }];
    return recentEntries.length > 0
      ? fitTrend(this.entries)
      : { speedMps: 0, directionDeg: 0, scatterM: 0, isStraight: false };
  }

  /** Keeps a movement that the estimate has already followed from counting as a trend too. */
  dropEarlierFixes(): void {
    this.entries = this.entries.slice(-1);
  }

  /** Oldest first. */
  listSteps(): FixStep[] {
    return this.entries.slice(1).map(({ timestampMs, position }, index) => {
      const previous = this.entries[index];
      const offset = subtractOffsets(position, previous.position);
      return {
        offset,
        speedMps: (1000 * measureOffsetM(offset)) / (timestampMs - previous.timestampMs),
      };
    });
  }
}
