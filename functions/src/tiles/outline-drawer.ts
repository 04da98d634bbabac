import { millisecondsInHour } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import type { CountryCode } from '@/domain/country/country-code';
import { hasErrorCode } from '@/domain/errors/app-error';
import type { Position } from '@/domain/geometry/geometry-types';
import { MIN_TILE_ZOOMS } from '@/domain/tiles/tile-layers';
import type { Cadastre } from '../cadastre/cadastre';
import { getAncestorTile, getTileBoundingBox, getTileKey } from '../raster/tile-math';
import type { Pixels } from '../raster/tile-pixels';
import { drawOutlines } from './draw-outlines';
import type { TileRequest } from './tile-source';

/** Resolves to null for a tile without outlines. */
export type OutlineDrawer = (
  countryCode: CountryCode,
  request: TileRequest,
) => Promise<Pixels | null>;

type LineQuery = TileRequest & { countryCode: CountryCode };

const CACHED_VERTEX_COUNT = 500_000;
/** The federal Swiss service allows few requests, so each covers four times the usual area. */
const QUERY_ZOOMS: Partial<Record<CountryCode, number>> = { CH: MIN_TILE_ZOOMS.outlines - 1 };

/** One cadastre query for a tile of the layer's lowest zoom serves all the tiles inside it. */
export function createOutlineDrawer(cadastre: Pick<Cadastre, 'findLinesInBox'>): OutlineDrawer {
  async function findLines({ countryCode, ...request }: LineQuery): Promise<Position[][]> {
    try {
      const box = getTileBoundingBox(request.tile);
      return (await cadastre.findLinesInBox(countryCode, box, request)).lines;
    } catch (error) {
      if (hasErrorCode(error, 'region-not-covered', 'outside-grid')) {
        return [];
      }
      throw error;
    }
  }

  const cache = new LRUCache<string, Position[][], LineQuery>({
    max: 2000,
    maxSize: CACHED_VERTEX_COUNT,
    sizeCalculation: (lines) => lines.reduce((sum, line) => sum + line.length, 1),
    ttl: millisecondsInHour,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleLines, { context }) => findLines(context),
  });

  return async (countryCode, request) => {
    const tile = getAncestorTile(request.tile, QUERY_ZOOMS[countryCode] ?? MIN_TILE_ZOOMS.outlines);
    const lines = await cache.forceFetch(`${countryCode}/${getTileKey(tile)}`, {
      context: { ...request, countryCode, tile },
    });
    return drawOutlines(lines, request.tile);
  };
}
