import type { LatLon } from '@/domain/geometry/geometry-types';
import type { Tile } from '@/domain/tiles/tile-layers';
import { getTileAtPoint } from '../../../functions/src/raster/tile-math';

const COLUMN_COUNT = 5;
const ROW_COUNT = 8;

/** The 40 tiles of a phone's screen at `center`, or `viewOffset` screens east of it. */
export function listViewTiles(center: LatLon, zoom: number, viewOffset = 0): Tile[] {
  const { x, y } = getTileAtPoint(center, zoom);
  const left = x - Math.floor(COLUMN_COUNT / 2) + viewOffset * COLUMN_COUNT;
  return Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_value, index) => ({
    x: left + (index % COLUMN_COUNT),
    y: y - ROW_COUNT / 2 + Math.floor(index / COLUMN_COUNT),
    z: zoom,
  }));
}
