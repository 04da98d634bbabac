import { appendCorner, averageFixes, MARK_DURATION_MS } from '@/domain/navigation/walk';
import type { Fix } from '@/domain/positioning/sensor-samples';
import type { Services } from '../services';
import type { PositionTracker } from './position-tracker';

const PROGRESS_PERIOD_MS = 100;

/**
 * Averages the fixes of the next 5 s and stores them as the walk's next corner. `onProgress`
 * receives the elapsed fraction. Rejects with `no-recent-fix`, `walk-full` or a storage error.
 * After `signal` aborts it stores nothing, because the average would be incomplete.
 */
export async function markCorner(
  { clock, walk }: Pick<Services, 'clock' | 'walk'>,
  tracker: Pick<PositionTracker, 'subscribeToFixes'>,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<void> {
  const startedAtMs = clock.now();
  const fixes: Fix[] = [];
  const unsubscribe = tracker.subscribeToFixes((fix) => fixes.push(fix));
  for (let elapsedMs = 0; elapsedMs < MARK_DURATION_MS; elapsedMs = clock.now() - startedAtMs) {
    onProgress(elapsedMs / MARK_DURATION_MS);
    await new Promise((resolve) => setTimeout(resolve, PROGRESS_PERIOD_MS));
  }
  unsubscribe();
  if (signal.aborted) {
    return;
  }

  const point = averageFixes(fixes, startedAtMs);
  await walk.updateState((state) => appendCorner(state, point));
}
