import { sumBy } from '../collections';
import type { BoundingBox } from '../geometry/geometry-types';
import { MIN_TILE_ZOOMS, PACK_LAYERS, type PackLayer, type Tile } from '../tiles/tile-layers';
import type { OfflinePack } from './offline-pack';
import { countTiles, PACK_ZOOMS } from './plan-offline-pack';
import { listTileRanges } from './tile-ranges';

export interface PackTile extends Tile {
  layer: PackLayer;
}

/** Assumed for the size that is shown before a download. */
const ESTIMATED_TILE_BYTES: Record<PackLayer, number> = {
  imagery: 22_000,
  streets: 12_000,
  outlines: 4000,
};

/** A layer's tiles below its minimum zoom are transparent, so a pack omits them. */
function listLayerZooms(layer: PackLayer): number[] {
  return PACK_ZOOMS.filter((zoom) => zoom >= MIN_TILE_ZOOMS[layer]);
}

function* iterateZoomTiles(
  regions: readonly BoundingBox[],
  layer: PackLayer,
  z: number,
): Generator<PackTile> {
  for (const { columns, rows } of listTileRanges(regions, z)) {
    for (let x = columns.start; x < columns.end; x++) {
      for (let y = rows.start; y < rows.end; y++) {
        yield { layer, x, y, z };
      }
    }
  }
}

/** Yields each tile of each layer once, without holding the list in memory. */
export function* iteratePackTiles(regions: readonly BoundingBox[]): Generator<PackTile> {
  // Streets come last, so that imagery and outlines are stored although the street data fails.
  for (const layer of [...PACK_LAYERS.filter((name) => name !== 'streets'), 'streets' as const]) {
    for (const zoom of listLayerZooms(layer)) {
      yield* iterateZoomTiles(regions, layer, zoom);
    }
  }
}

export function estimatePackSize(regions: readonly BoundingBox[]): {
  tileCount: number;
  sizeBytes: number;
} {
  let tileCount = 0;
  let sizeBytes = 0;
  for (const layer of PACK_LAYERS) {
    const layerTileCount = countTiles(regions, listLayerZooms(layer));
    tileCount += layerTileCount;
    sizeBytes += layerTileCount * ESTIMATED_TILE_BYTES[layer];
  }
  return { tileCount, sizeBytes };
}

/** The size of all `packs` on disk. A tile of several packs counts once, at the mean tile size. */
export function estimateStoredBytes(packs: readonly OfflinePack[]): number {
  const totalBytes = sumBy(packs, (pack) => pack.bytes);
  const storedTileCount = sumBy(packs, (pack) => pack.storedTileCount);
  const { tileCount: distinctTileCount } = estimatePackSize(packs.flatMap((pack) => pack.regions));
  return storedTileCount > distinctTileCount
    ? (totalBytes * distinctTileCount) / storedTileCount
    : totalBytes;
}

/** The tiles of `pack` that a download of `regions` will find on the device. */
export function countReusedTiles(pack: OfflinePack, regions: readonly BoundingBox[]): number {
  const countPackTiles = (boxes: readonly BoundingBox[]): number =>
    estimatePackSize(boxes).tileCount;
  const droppedTileCount = countPackTiles([...pack.regions, ...regions]) - countPackTiles(regions);
  return Math.max(pack.storedTileCount - droppedTileCount, 0);
}
