import { millisecondsInHour } from 'date-fns/constants';
import type { CountryCode } from '@/domain/country/country-code';
import { hasErrorCode } from '@/domain/errors/app-error';
import type { MultiPolygon } from '@/domain/geometry/geometry-types';
import { countVertices } from '@/domain/geometry/positions';
import { MIN_TILE_ZOOMS, type Tile } from '@/domain/tiles/tile-layers';
import type { Cadastre } from '../cadastre/cadastre';
import { createLoadingCache } from '../upstream/create-loading-cache';
import { formatTilePath, rasterizeTileSvg } from './draw-polygons';
import { getAncestorTile, getTileBoundingBox, getTileKey } from '../raster/tile-math';
import type { Pixels } from '../raster/tile-pixels';

/** Resolves to null for a tile without outlines. */
export type OutlineDrawer = (countryCode: CountryCode, tile: Tile) => Promise<Pixels | null>;

const CACHED_VERTEX_COUNT = 500_000;
const OUTLINE_STROKES = [
  'stroke="#11142B" stroke-opacity="0.35" stroke-width="2.6"',
  'stroke="#FFF3D6" stroke-opacity="0.85" stroke-width="1.1"',
];

export async function drawOutlines(geometries: MultiPolygon[], tile: Tile): Promise<Pixels | null> {
  const path = geometries.map((geometry) => formatTilePath(geometry, tile)).join('');
  if (path === '') {
    return null;
  }
  return rasterizeTileSvg(
    OUTLINE_STROKES.map(
      (stroke) => `<path d="${path}" fill="none" stroke-linejoin="round" ${stroke}/>`,
    ).join(''),
  );
}

/** One cadastre query for a tile of the layer's lowest zoom serves all the tiles inside it. */
export function createOutlineDrawer(cadastre: Pick<Cadastre, 'findParcelsInBox'>): OutlineDrawer {
  const loadCached = createLoadingCache<MultiPolygon[]>({
    maxSize: CACHED_VERTEX_COUNT,
    max: 2000,
    sizeCalculation: (geometries) =>
      geometries.reduce((sum, geometry) => sum + countVertices(geometry), 1),
    ttl: millisecondsInHour,
  });

  async function findGeometries(countryCode: CountryCode, tile: Tile): Promise<MultiPolygon[]> {
    try {
      const parcels = await cadastre.findParcelsInBox(countryCode, getTileBoundingBox(tile));
      return parcels.map(({ geometry }) => geometry);
    } catch (error) {
      if (hasErrorCode(error, 'region-not-covered', 'outside-grid')) {
        return [];
      }
      throw error;
    }
  }

  return async (countryCode, tile) => {
    const queryTile = getAncestorTile(tile, MIN_TILE_ZOOMS.outlines);
    const geometries = await loadCached(`${countryCode}/${getTileKey(queryTile)}`, () =>
      findGeometries(countryCode, queryTile),
    );
    return drawOutlines(geometries, tile);
  };
}
