import type { Clock } from '@/domain/clock';
import { AppError } from '@/domain/errors/app-error';
import type { ReportProgress } from '@/domain/shape/load-shapes';
import { yieldToEventLoop } from './yield-to-event-loop';

const TIME_SLICE_MS = 50;

/** Publishes the progress and lets the screen update after each time slice of work. */
export function createProgressReporter(
  clock: Clock,
  signal?: AbortSignal,
  onProgress?: (fraction: number) => void,
): ReportProgress {
  let sliceStartedAt = -Infinity;
  return async (fraction) => {
    if (clock.now() - sliceStartedAt >= TIME_SLICE_MS) {
      onProgress?.(fraction);
      await yieldToEventLoop();
      sliceStartedAt = clock.now();
    }
    if (signal?.aborted) {
      throw new AppError('export-cancelled', `signal was aborted at fraction=${fraction}`);
    }
  };
}

/** Maps the progress of one step onto its share of the whole. */
export function scaleProgress(
  reportProgress: ReportProgress,
  startFraction: number,
  endFraction: number,
): ReportProgress {
  return (fraction) => reportProgress(startFraction + fraction * (endFraction - startFraction));
}
