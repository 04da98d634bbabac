import { pointToTileFraction } from '@mapbox/tilebelt';
import { clamp } from '../clamp';
import { computePointsBoundingBox, getBoundingBoxCenter } from '../geometry/bounding-box';
import { measureGeodesic } from '../geometry/geodesic';
import type { LatLon, Position } from '../geometry/geometry-types';
import { computePlanarDistance } from '../geometry/planar';
import { MAX_TILE_ZOOM, type Tile } from '../tiles/tile-layers';
import type { PlanSize } from './plan';

/** A tile and its rectangle in plan units. */
export interface TileRectangle extends PlanSize {
  tile: Tile;
  x: number;
  y: number;
}

/** Web Mercator, scaled to true metres east and south at the centre of a set of points. */
interface MercatorPlane {
  projectPoint(point: LatLon): Position;
  listTiles(center: Position, metresPerUnit: number, size: PlanSize): TileRectangle[];
}

const MAX_LATITUDE_DEG = 85;
const SCALE_SAMPLE_DEG = 0.0001;
/** A 256 px tile spans at most this many plan units, unless the imagery has no higher zoom. */
const MAX_TILE_UNITS = 220;

/** The world is the unit square. */
function projectToWorld({ lat, lon }: LatLon): Position {
  const clampedLat = clamp(lat, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG);
  const fraction = pointToTileFraction(lon, clampedLat, 0);
  return [fraction[0], fraction[1]];
}

function computeWorldSizeM(from: LatLon, to: LatLon): number {
  const worldDistance = computePlanarDistance(projectToWorld(from), projectToWorld(to));
  return measureGeodesic(from, to).lengthM / worldDistance;
}

/** The tiles along one axis that overlap a plan of `planLength`, with their offsets in it. */
function listTileSpans(
  worldCenter: number,
  worldLength: number,
  planLength: number,
  tileCount: number,
): { index: number; offset: number; length: number }[] {
  const length = worldLength / tileCount;
  const planStart = worldCenter - planLength / 2;
  const firstIndex = Math.max(Math.floor(planStart / length), 0);
  const endIndex = Math.min(Math.ceil((planStart + planLength) / length), tileCount);
  return Array.from({ length: endIndex - firstIndex }, (_value, step) => {
    const index = firstIndex + step;
    return { index, offset: index * length - planStart, length };
  });
}

export function createMercatorPlane(points: readonly LatLon[]): MercatorPlane {
  const centerLat = getBoundingBoxCenter(computePointsBoundingBox(points)).lat;
  // Web Mercator's scale depends only on the latitude, and differs between the axes by up to 0.7%.
  const lat = Math.min(Math.abs(centerLat), MAX_LATITUDE_DEG - SCALE_SAMPLE_DEG);
  const worldWidthM = computeWorldSizeM({ lat, lon: 0 }, { lat, lon: SCALE_SAMPLE_DEG });
  const worldHeightM = computeWorldSizeM({ lat, lon: 0 }, { lat: lat + SCALE_SAMPLE_DEG, lon: 0 });

  return {
    projectPoint: (point) => {
      const position = projectToWorld(point);
      return [position[0] * worldWidthM, position[1] * worldHeightM];
    },
    listTiles: ([centerX, centerY], metresPerUnit, { width, height }) => {
      const worldWidth = worldWidthM / metresPerUnit;
      const worldHeight = worldHeightM / metresPerUnit;
      const sharpZoom = Math.ceil(Math.log2(worldWidth / MAX_TILE_UNITS));
      const z = clamp(sharpZoom, 0, MAX_TILE_ZOOM);
      const columns = listTileSpans(centerX / metresPerUnit, worldWidth, width, 2 ** z);
      const rows = listTileSpans(centerY / metresPerUnit, worldHeight, height, 2 ** z);
      return rows.flatMap((row) =>
        columns.map((column) => ({
          tile: { x: column.index, y: row.index, z },
          x: column.offset,
          y: row.offset,
          width: column.length,
          height: row.length,
        })),
      );
    },
  };
}
