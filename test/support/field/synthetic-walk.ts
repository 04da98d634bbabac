import { createOffset } from '@/domain/positioning/angles';
import {
  addOffsets,
  computeOffset,
  measureOffsetM,
  movePoint,
  subtractOffsets,
} from '@/domain/positioning/local-plane';
import { PositionFilter } from '@/domain/positioning/position-filter';

export const ORIGIN = { lat: 51.5, lon: -0.12 };
const SAMPLE_PERIOD_MS = 20;
const STEP_PERIOD_MS = 560;

export function createTestFix({ eastM = 0, northM = 0, ...fields } = {}) {
  return {
    ...movePoint(ORIGIN, { eastM, northM }),
    timestampMs: 0,
    accuracyM: 4,
    speedMps: null,
    courseDeg: null,
    receiver: 'phone',
    ...fields,
  };
}

/** Feeds a filter with synthetic 1 Hz fixes and 50 Hz acceleration, one leg after another. */
export function startSyntheticWalk() {
  const filter = new PositionFilter();
  let timestampMs = 0;
  let truth = { eastM: 0, northM: 0 };

  /**
   * `stepAmplitudeG: null` omits the accelerometer. `changeFix` receives the true offset and the
   * second of the leg, and returns the fields of the fix, or null to omit it.
   */
  function advanceTime({
    durationS,
    speedMps = 0,
    courseDeg = 90,
    stepAmplitudeG = speedMps > 0 ? 0.25 : 0.01,
    changeFix = (offset) => offset,
  }) {
    for (
      let elapsedMs = SAMPLE_PERIOD_MS;
      elapsedMs <= durationS * 1000;
      elapsedMs += SAMPLE_PERIOD_MS
    ) {
      timestampMs += SAMPLE_PERIOD_MS;
      truth = addOffsets(truth, createOffset(courseDeg, (speedMps * SAMPLE_PERIOD_MS) / 1000));
      if (stepAmplitudeG !== null) {
        const stepG = stepAmplitudeG * Math.sin((2 * Math.PI * timestampMs) / STEP_PERIOD_MS);
        filter.addAcceleration({ timestampMs, magnitudeG: 1 + stepG });
      }
      const fields = timestampMs % 1000 === 0 && changeFix(truth, Math.round(elapsedMs / 1000));
      if (fields) {
        filter.addFix(createTestFix({ timestampMs, speedMps, courseDeg, ...fields }));
      }
      filter.estimatePosition(timestampMs);
    }
  }

  const getEstimate = () => filter.estimatePosition(timestampMs);
  const getOffset = () => computeOffset(ORIGIN, getEstimate());
  return {
    advanceTime,
    getEstimate,
    getOffset,
    getErrorM: () => measureOffsetM(subtractOffsets(getOffset(), truth)),
    setHeading: (headingDeg) => filter.addHeading({ timestampMs, headingDeg }),
  };
}
