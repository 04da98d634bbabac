/** The fraction of a step that a first-order low-pass filter has followed after `elapsedMs`. */
export function computeSmoothingGain(elapsedMs: number, timeConstantMs: number): number {
  return 1 - Math.exp(-Math.max(elapsedMs, 0) / timeConstantMs);
}
