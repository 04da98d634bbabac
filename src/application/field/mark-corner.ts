import { averageFixes, MARK_DURATION_MS, type MarkedPoint } from '@/domain/navigation/walk';
import type { Fix } from '@/domain/positioning/sensor-samples';
import type { Services } from '../services';
import type { PositionTracker } from './position-tracker';

const PROGRESS_PERIOD_MS = 100;

/**
 * Averages the fixes of the next 5 s. `onProgress` receives the elapsed fraction. Rejects with
 * `no-recent-fix`. Resolves to null after `signal` aborts, because the average would be incomplete.
 */
export async function markCorner(
  { clock }: Pick<Services, 'clock'>,
  tracker: Pick<PositionTracker, 'subscribeToFixes'>,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<MarkedPoint | null> {
  const startedAtMs = clock.now();
  const fixes: Fix[] = [];
  const unsubscribe = tracker.subscribeToFixes((fix) => fixes.push(fix));
  for (let elapsedMs = 0; elapsedMs < MARK_DURATION_MS; elapsedMs = clock.now() - startedAtMs) {
    onProgress(elapsedMs / MARK_DURATION_MS);
    await new Promise((resolve) => setTimeout(resolve, PROGRESS_PERIOD_MS));
  }
  unsubscribe();
  return signal.aborted ? null : averageFixes(fixes, startedAtMs);
}
