import { expandBoundingBox, mergeBoundingBoxes } from '../geometry/bounding-box';
import type { BoundingBox } from '../geometry/geometry-types';
import { MAX_TILE_ZOOM } from '../tiles/tile-layers';
import { countRangeTiles, listTileRanges } from './tile-ranges';

export interface PackPlan {
  /** The buffered bounding boxes. */
  regions: BoundingBox[];
  /** For one layer, over all of `PACK_ZOOMS`. */
  tileCount: number;
}

const MIN_PACK_ZOOM = 12;
const BUFFER_M = 200;
const MAX_SINGLE_REGION_TILE_COUNT = 5000;

export const PACK_ZOOMS = Array.from(
  { length: MAX_TILE_ZOOM - MIN_PACK_ZOOM + 1 },
  (_value, index) => MIN_PACK_ZOOM + index,
);

export function countTiles(regions: readonly BoundingBox[], zooms: number[] = PACK_ZOOMS): number {
  return countRangeTiles(zooms.flatMap((zoom) => listTileRanges(regions, zoom)));
}

export function addBuffer(boundingBox: BoundingBox): BoundingBox {
  return expandBoundingBox(boundingBox, BUFFER_M);
}

/** Covers the bounding box of all items, or each item separately when they are widely scattered. */
export function planOfflinePack(boundingBoxes: readonly BoundingBox[]): PackPlan {
  const singleRegion =
    boundingBoxes.length === 0 ? [] : [addBuffer(mergeBoundingBoxes(boundingBoxes))];
  const regions =
    countTiles(singleRegion) <= MAX_SINGLE_REGION_TILE_COUNT
      ? singleRegion
      : boundingBoxes.map(addBuffer);
  return { regions, tileCount: countTiles(regions) };
}
