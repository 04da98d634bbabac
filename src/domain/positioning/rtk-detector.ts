/** Phones report 0.7 m at best; an RTK receiver with a solution reports centimetres. */
const RTK_ACCURACY_M = 0.3;
/** An RTK receiver stays below this while it has corrections but no fixed solution. */
const RTK_FLOAT_ACCURACY_M = 1;
const RTK_TIMEOUT_MS = 120_000;

/**
 * Returns a function that tells whether each fix in turn is an RTK receiver's. Once one is, so are
 * the following ones, until none has been better than 1 m for two minutes.
 */
export function createRtkDetector(): (accuracyM: number, timestampMs: number) => boolean {
  let lastRtkFixAtMs = -Infinity;
  return (accuracyM, timestampMs) => {
    const isActive = timestampMs - lastRtkFixAtMs <= RTK_TIMEOUT_MS;
    const hasRtkAccuracy = accuracyM < (isActive ? RTK_FLOAT_ACCURACY_M : RTK_ACCURACY_M);
    if (hasRtkAccuracy) {
      lastRtkFixAtMs = Math.max(lastRtkFixAtMs, timestampMs);
    }
    return isActive || hasRtkAccuracy;
  };
}
