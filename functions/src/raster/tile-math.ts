import { getBoundingBoxCenter, getLongitudeScale } from '@/domain/geometry/bounding-box';
import type { BoundingBox, LatLon, Position } from '@/domain/geometry/geometry-types';
import { toLatLon } from '@/domain/geometry/positions';
import {
  EQUATOR_LENGTH_M,
  projectToWorld,
  unprojectFromWorld,
} from '@/domain/geometry/web-mercator';
import type { Tile } from '@/domain/tiles/tile-layers';

/** Degrees. */
export function getTileBoundingBox({ x, y, z }: Tile): BoundingBox {
  const northWest = unprojectFromWorld({ x: x / 2 ** z, y: y / 2 ** z });
  const southEast = unprojectFromWorld({ x: (x + 1) / 2 ** z, y: (y + 1) / 2 ** z });
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

/** EPSG:3857 metres. */
export function getTileMercatorBox({ x, y, z }: Tile): BoundingBox {
  const widthM = EQUATOR_LENGTH_M / 2 ** z;
  const west = x * widthM - EQUATOR_LENGTH_M / 2;
  const north = EQUATOR_LENGTH_M / 2 - y * widthM;
  return [west, north - widthM, west + widthM, north];
}

/** On the ground, at the tile's centre. */
export function getTileWidthM(tile: Tile): number {
  const { lat } = getBoundingBoxCenter(getTileBoundingBox(tile));
  return (EQUATOR_LENGTH_M * getLongitudeScale(lat)) / 2 ** tile.z;
}

export function getTileAtPoint(point: LatLon, zoom: number): Tile {
  const { x, y } = projectToWorld(point);
  return { x: Math.floor(x * 2 ** zoom), y: Math.floor(y * 2 ** zoom), z: zoom };
}

/** The tile at `maxZoom` that contains `tile`, or `tile` itself when its zoom is not higher. */
export function getAncestorTile({ x, y, z }: Tile, maxZoom: number): Tile {
  const levelCount = Math.max(0, z - maxZoom);
  return { x: x >> levelCount, y: y >> levelCount, z: z - levelCount };
}

/** The square that `tile` occupies in `ancestor`, as fractions of the ancestor's width. */
export function locateInAncestor(
  tile: Tile,
  ancestor: Tile,
): { left: number; top: number; width: number } {
  const width = 2 ** (ancestor.z - tile.z);
  return { left: tile.x * width - ancestor.x, top: tile.y * width - ancestor.y, width };
}

/** Converts `[lon, lat]` to units of which the tile is `width` wide, from its north-west corner. */
export function projectIntoTile(position: Position, tile: Tile, width = 1): Position {
  const { x, y } = projectToWorld(toLatLon(position));
  const tileCount = 1 << tile.z;
  return [(x * tileCount - tile.x) * width, (y * tileCount - tile.y) * width];
}

export function getTileKey({ x, y, z }: Tile): string {
  return `${z}/${x}/${y}`;
}
