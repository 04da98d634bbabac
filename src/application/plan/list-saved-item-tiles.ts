import { LRUCache } from 'lru-cache';
import { mergeBoundingBoxes } from '@/domain/geometry/bounding-box';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import { getContextTileKey } from '@/domain/plan/context-tile';
import { groupIntoSites } from '@/domain/plan/group-sites';
import { listRequiredContextTiles } from '@/domain/report/required-context-tiles';
import type { Tile } from '@/domain/tiles/tile-layers';
import type { CoreServices } from '../core/core-services';
import { createProgressReporter } from '../core/progress';
import type { Repositories } from '../project/repositories';

/** Every edit lists the tiles again, and nearly all boxes are unchanged. */
const tilesByBox = new LRUCache<string, Tile[], BoundingBox>({
  max: 5000,
  memoMethod: (_key, _staleTiles, { context }) => listRequiredContextTiles(context),
});

/** The context tiles of every saved item and of every site that they form. Reads no geometry. */
export async function listSavedItemTiles({
  projects,
  clock,
  shutdownSignal,
}: Pick<Repositories, 'projects'> & Pick<CoreServices, 'clock' | 'shutdownSignal'>): Promise<
  Tile[]
> {
  const reportProgress = createProgressReporter(clock, shutdownSignal);
  const tilesByKey = new Map<string, Tile>();
  for (const { id } of await projects.listProjects()) {
    const itemBoxes = await projects.listItemBoundingBoxes(id);
    const sites = groupIntoSites(itemBoxes.map((boundingBox) => ({ boundingBox })));
    const boxes = [
      ...itemBoxes,
      ...sites.map((site) => mergeBoundingBoxes(site.map(({ boundingBox }) => boundingBox))),
    ];
    for (const [index, box] of boxes.entries()) {
      tilesByBox
        .memo(box.join(), { context: box })
        .forEach((tile) => tilesByKey.set(getContextTileKey(tile), tile));
      await reportProgress(index / boxes.length);
    }
  }
  return [...tilesByKey.values()];
}
