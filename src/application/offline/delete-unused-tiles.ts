import type { OfflinePack } from '@/domain/offline/offline-pack';
import { PACK_ZOOMS } from '@/domain/offline/plan-offline-pack';
import { containsIndex, listTileRanges, type TileRange } from '@/domain/offline/tile-ranges';
import { PACK_LAYERS } from '@/domain/tiles/tile-layers';
import type { FileStore } from '../core/file-store';
import { yieldToEventLoop } from '../core/yield-to-event-loop';
import { getPlainMarkerDirectory, getTileDirectory } from './pack-paths';

async function pruneColumn(
  files: FileStore,
  columnDirectory: string,
  usedRanges: TileRange[],
): Promise<void> {
  if (usedRanges.length === 0) {
    await files.deleteDirectory(columnDirectory);
    return;
  }
  for (const y of await files.listDirectory(columnDirectory)) {
    if (!usedRanges.some(({ rows }) => containsIndex(rows, Number(y)))) {
      await files.deleteFile(`${columnDirectory}/${y}`);
    }
  }
}

/** Deletes every stored tile of the account that none of `packs` needs. */
export async function deleteUnusedTiles(
  files: FileStore,
  uid: string,
  packs: OfflinePack[],
): Promise<void> {
  const usedRegions = packs.flatMap((pack) => [
    ...pack.regions,
    ...(pack.contentBeforeUpdate?.regions ?? []),
  ]);
  for (const zoom of PACK_ZOOMS) {
    const usedRanges = listTileRanges(usedRegions, zoom);
    for (const layer of PACK_LAYERS) {
      const zoomDirectory = `${getTileDirectory(uid, layer)}/${zoom}`;
      for (const x of await files.listDirectory(zoomDirectory)) {
        await pruneColumn(
          files,
          `${zoomDirectory}/${x}`,
          usedRanges.filter(({ columns }) => containsIndex(columns, Number(x))),
        );
        await yieldToEventLoop();
      }
    }
  }
  if (packs.length === 0) {
    await files.deleteDirectory(getPlainMarkerDirectory(uid));
  }
}
