import { PACK_ZOOMS } from '@/domain/offline/plan-offline-pack';
import { containsIndex, listTileRanges, type TileRange } from '@/domain/offline/tile-ranges';
import { PACK_LAYERS } from '@/domain/tiles/tile-layers';
import type { FileStore } from '../core/file-store';
import { yieldToEventLoop } from '../core/yield-to-event-loop';
import { getPlainMarkerDirectory, getTileDirectory } from './pack-paths';
import type { PackStore } from './pack-store';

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

/** Deletes every stored tile that no remaining pack needs. Does nothing after a sign-out. */
export async function deleteUnusedTiles(files: FileStore, store: PackStore): Promise<void> {
  const { uid, packs: allPacks } = store.getState();
  if (uid === null) {
    return;
  }
  const packs = allPacks.filter(({ state }) => state !== 'deleting');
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
