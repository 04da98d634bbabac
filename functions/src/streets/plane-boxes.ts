// Boxes in a Web Mercator plane whose origin is the north-west corner of the world, with y downwards.
import { clamp } from '@/domain/clamp';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import type { Tile } from '@/domain/tiles/tile-layers';

export function padBox([left, top, right, bottom]: BoundingBox, padding: number): BoundingBox {
  return [left - padding, top - padding, right + padding, bottom + padding];
}

/** The tiles of zoom `z`, each `tileWidth` wide, that `box` touches, row by row. */
export function listCoveringTiles(box: BoundingBox, tileWidth: number, z: number): Tile[] {
  const [left, top, right, bottom] = box.map((coordinate) =>
    clamp(Math.floor(coordinate / tileWidth), 0, 2 ** z - 1),
  );
  const tiles: Tile[] = [];
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      tiles.push({ x, y, z });
    }
  }
  return tiles;
}

export function getTileBox({ x, y }: Tile, tileWidth: number): BoundingBox {
  return [x * tileWidth, y * tileWidth, (x + 1) * tileWidth, (y + 1) * tileWidth];
}
