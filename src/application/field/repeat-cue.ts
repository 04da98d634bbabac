/** A shorter interval takes effect within this time, without waiting for the longer one to end. */
const MAX_CHECK_DELAY_MS = 100;

/**
 * Calls `playCue` every `getIntervalMs()` milliseconds, and not at all while that is null.
 * Returns the function that stops it.
 */
export function repeatCue(getIntervalMs: () => number | null, playCue: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function checkCue(elapsedMs: number): void {
    const intervalMs = getIntervalMs();
    const isDue = intervalMs !== null && elapsedMs >= intervalMs;
    if (isDue) {
      playCue();
    }
    const sinceCueMs = isDue ? 0 : elapsedMs;
    const remainingMs = intervalMs === null ? Infinity : Math.ceil(intervalMs - sinceCueMs);
    const delayMs = Math.min(remainingMs, MAX_CHECK_DELAY_MS);
    timer = setTimeout(() => checkCue(sinceCueMs + delayMs), delayMs);
  }

  checkCue(Infinity);
  return () => clearTimeout(timer);
}
