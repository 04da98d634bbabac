import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { loadShapes } from '@/domain/shape/load-shapes';
import { getParcelKey } from '@/domain/parcel/parcel';
import type { Plan } from '@/domain/plan/plan';
import { createPlanImage } from '@/domain/report/plan-image';
import { createReportContext } from '@/domain/report/report';
import { getTilePath, type Tile } from '@/domain/tiles/tile-layers';
import { useIsOnline } from '../core/use-is-online';
import { usePreferences } from '../core/use-preferences';
import { useServices } from '../core/use-services';
import type { ExportSubject } from './export-subject';
import { createProgressReporter } from '../core/progress';

/** On a weak signal, a plain background is better than a long wait. */
const TILE_TIMEOUT_MS = 8000;

/** The plan of the PNG export, over downloaded or online imagery. */
export function usePlanImage(subject: ExportSubject, isEnabled: boolean): UseQueryResult<Plan> {
  const { api, clock, offlinePacks, readGridFile } = useServices();
  const { t } = useTranslation();
  const preferences = usePreferences();
  const isOnline = useIsOnline();
  const shapeVersions = [
    ...subject.parcels.map(({ snapshot }) => [getParcelKey(snapshot), snapshot.fetchedAt]),
    ...subject.drawings.map(({ id, updatedAt }) => [id, updatedAt]),
  ];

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

  return useQuery({
    queryKey: ['plan-image', subject.title, shapeVersions, preferences, isOnline],
    queryFn: async ({ signal }) => {
      const shapes = await loadShapes(
        subject,
        t,
        readGridFile,
        createProgressReporter(clock, signal),
      );
      const context = createReportContext(preferences, t);
      return createPlanImage(subject.title, shapes, context, (tile) => readTile(tile, signal));
    },
    enabled: isEnabled,
    gcTime: 0,
  });
}
