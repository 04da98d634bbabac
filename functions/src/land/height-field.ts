import type { BoundingBox, LatLon } from '@/domain/geometry/geometry-types';
import { toLonLatPosition } from '@/domain/geometry/positions';
import { clamp } from '@/domain/clamp';
import { getTileAtPoint, projectIntoTile } from '../raster/tile-math';
import { sampleHeightM, type ElevationSource } from './elevation-sources';

export interface HeightField {
  resolutionM: number;
  getHeightM(point: LatLon): number;
}

const MAX_ZOOM = 16;

/** Loads the tiles of the highest zoom at which a square `box` is at most two tiles wide. */
export async function loadHeightField(
  source: ElevationSource,
  [west, south, east, north]: BoundingBox,
): Promise<HeightField> {
  const zoom = Math.min(MAX_ZOOM, Math.floor(Math.log2((2 * 360) / (east - west))));
  const first = getTileAtPoint({ lat: north, lon: west }, zoom);
  const last = getTileAtPoint({ lat: south, lon: east }, zoom);
  const columnCount = last.x - first.x + 1;
  const rowCount = last.y - first.y + 1;
  const elevationTiles = await Promise.all(
    Array.from({ length: columnCount * rowCount }, (_value, index) =>
      source.loadElevationTile({
        x: first.x + (index % columnCount),
        y: first.y + Math.floor(index / columnCount),
        z: zoom,
      }),
    ),
  );
  return {
    resolutionM: Math.max(...elevationTiles.map(({ resolutionM }) => resolutionM)),
    getHeightM(point) {
      const { x, y } = getTileAtPoint(point, zoom);
      const column = clamp(x - first.x, 0, columnCount - 1);
      const row = clamp(y - first.y, 0, rowCount - 1);
      const elevationTile = elevationTiles[row * columnCount + column];
      return sampleHeightM(
        elevationTile,
        ...projectIntoTile(toLonLatPosition(point), elevationTile.tile),
      );
    },
  };
}
