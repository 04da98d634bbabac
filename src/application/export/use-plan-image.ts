import type { UseQueryResult } from '@tanstack/react-query';
import { createPlanImage, type PlanImage } from '@/domain/report/plan-image';
import { getTilePath, type Tile } from '@/domain/tiles/tile-layers';
import { createProgressReporter } from '../core/progress';
import { useIsOnline } from '../core/use-is-online';
import { useServices } from '../core/use-services';
import type { ExportSubject } from './export-subject';
import { useReportQuery } from './use-report-query';

/** On a weak signal, a plain background is better than a long wait. */
const TILE_TIMEOUT_MS = 8000;

/** The plan of the PNG export, over downloaded or online imagery if `hasImagery`. */
export function usePlanImage(
  subject: ExportSubject,
  { isEnabled, hasImagery }: { isEnabled: boolean; hasImagery: boolean },
): UseQueryResult<PlanImage> {
  const { api, clock, offlinePacks, planContext } = useServices();
  const isOnline = useIsOnline();

  async function readTile(tile: Tile, signal: AbortSignal): Promise<Uint8Array | null> {
    const downloadedTile = await offlinePacks.readTile('imagery', tile);
    if (downloadedTile || !isOnline) {
      return downloadedTile;
    }
    return api.getBytes(getTilePath('imagery', tile), 'public', {
      signal,
      timeoutMs: TILE_TIMEOUT_MS,
    });
  }

  return useReportQuery(
    ['plan-image', hasImagery, isOnline],
    subject,
    (report, context, signal) =>
      createPlanImage(
        report,
        { ...context, readContextTile: planContext.createReader() },
        async (tile) => (hasImagery ? readTile(tile, signal) : null),
        createProgressReporter(clock, signal),
      ),
    isEnabled,
  );
}
