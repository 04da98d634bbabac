import pLimit from 'p-limit';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

interface BackgroundTaskOptions {
  /** Must publish its own failure: the rejection of a scheduled run only triggers a retry. */
  runOnce(): Promise<void>;
  /** A scheduled run is skipped while this returns false. */
  canRun(): boolean;
  signal: AbortSignal;
}

export interface BackgroundTask {
  /** Settles with a run that starts after this call. Calls made before that start share the run. */
  runNow(): Promise<void>;
  /** Replaces any run that is scheduled and has not started. */
  scheduleRun(delayMs?: number): void;
}

/** Runs `runOnce` one call at a time, and retries a failed run with exponential backoff. */
export function createBackgroundTask({
  runOnce,
  canRun,
  signal,
}: BackgroundTaskOptions): BackgroundTask {
  const runSerially = pLimit(1);
  let queuedRun: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  signal.addEventListener('abort', () => clearTimeout(timer));

  async function startRun(): Promise<void> {
    queuedRun = null;
    clearTimeout(timer);
    try {
      await runOnce();
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch (error) {
      scheduleRun(retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      throw error;
    }
  }

  function runNow(): Promise<void> {
    queuedRun ??= runSerially(startRun);
    return queuedRun;
  }

  function scheduleRun(delayMs = 0): void {
    clearTimeout(timer);
    if (!signal.aborted) {
      timer = setTimeout(() => {
        if (canRun()) {
          runNow().catch(() => undefined);
        }
      }, delayMs);
    }
  }

  return { runNow, scheduleRun };
}
