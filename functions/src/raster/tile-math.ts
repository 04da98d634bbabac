import { pointToTileFraction, tileToBBOX } from '@mapbox/tilebelt';
import { getBoundingBoxCenter, getLongitudeScale } from '@/domain/geometry/bounding-box';
import type { BoundingBox, LatLon, Position } from '@/domain/geometry/geometry-types';
import type { Tile } from '@/domain/tiles/tile-layers';

const WEB_MERCATOR_WIDTH_M = 2 * Math.PI * 6_378_137;

/** Degrees. */
export function getTileBoundingBox({ x, y, z }: Tile): BoundingBox {
  const [west, south, east, north] = tileToBBOX([x, y, z]);
  return [west, south, east, north];
}

/** EPSG:3857 metres. */
export function getTileMercatorBox({ x, y, z }: Tile): BoundingBox {
  const widthM = WEB_MERCATOR_WIDTH_M / 2 ** z;
  const west = x * widthM - WEB_MERCATOR_WIDTH_M / 2;
  const north = WEB_MERCATOR_WIDTH_M / 2 - y * widthM;
  return [west, north - widthM, west + widthM, north];
}

/** On the ground, at the tile's centre. */
export function getTileWidthM(tile: Tile): number {
  const { lat } = getBoundingBoxCenter(getTileBoundingBox(tile));
  return (WEB_MERCATOR_WIDTH_M * getLongitudeScale(lat)) / 2 ** tile.z;
}

export function getTileAtPoint({ lat, lon }: LatLon, zoom: number): Tile {
  const [x, y] = pointToTileFraction(lon, lat, zoom);
  return { x: Math.floor(x), y: Math.floor(y), z: zoom };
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

/** Converts `[lon, lat]` to fractions of the tile's width, from its north-west corner. */
export function projectIntoTile([lon, lat]: Position, tile: Tile): Position {
  const [x, y] = pointToTileFraction(lon, lat, tile.z);
  return [x - tile.x, y - tile.y];
}

export function getTileKey({ x, y, z }: Tile): string {
  return `${z}/${x}/${y}`;
}
