import { TILE_SIZE_PX, type Tile } from '@/domain/tiles/tile-layers';
import type { UpstreamRequest } from '../upstream/upstream-client';
import type { UpstreamSource } from '../upstream/upstream-source';
import { getTileMercatorBox } from './tile-math';
import { decodePixels, type Pixels } from './tile-pixels';

export type TileRequestBuilder = (tile: Tile) => UpstreamRequest;

export interface RasterService extends UpstreamSource {
  createRequest: TileRequestBuilder;
  /** Higher zooms enlarge the tile of this one. */
  maxZoom: number;
  /** Requests one large image for the tiles of this many zoom levels, such as 2 for 4 × 4 tiles. */
  metatileLevelCount?: number;
}

type Query = NonNullable<UpstreamRequest['query']>;

export const TRANSPARENT_WMS_QUERY = { FORMAT: 'image/png', TRANSPARENT: 'TRUE' };
const MISSING_TILE_STATUS = 404;

/** Fills `{z}`, `{x}`, `{y}` and the TMS row `{-y}`. */
export function fillTileTemplate(template: string, { x, y, z }: Tile): string {
  return template
    .replace('{z}', String(z))
    .replace('{x}', String(x))
    .replace('{y}', String(y))
    .replace('{-y}', String(2 ** z - 1 - y));
}

/** A tile cache, which answers HTTP 404 outside its coverage. */
export function defineXyzRequest(pathTemplate: string, query?: Query): TileRequestBuilder {
  return (tile) => ({
    path: fillTileTemplate(pathTemplate, tile),
    query,
    acceptedStatuses: [MISSING_TILE_STATUS],
  });
}

export function defineWmtsRequest(
  layer: string,
  matrixSet: string,
  query?: Query,
): TileRequestBuilder {
  return ({ x, y, z }) => ({
    query: {
      SERVICE: 'WMTS',
      VERSION: '1.0.0',
      REQUEST: 'GetTile',
      LAYER: layer,
      STYLE: 'default',
      FORMAT: 'image/jpeg',
      TILEMATRIXSET: matrixSet,
      TILEMATRIX: z,
      TILEROW: y,
      TILECOL: x,
      ...query,
    },
    acceptedStatuses: [MISSING_TILE_STATUS],
  });
}

export function defineWmsRequest(layer: string, query?: Query, path?: string): TileRequestBuilder {
  return (tile) => ({
    path,
    query: {
      SERVICE: 'WMS',
      VERSION: '1.3.0',
      REQUEST: 'GetMap',
      LAYERS: layer,
      STYLES: '',
      CRS: 'EPSG:3857',
      BBOX: getTileMercatorBox(tile).join(','),
      WIDTH: TILE_SIZE_PX,
      HEIGHT: TILE_SIZE_PX,
      FORMAT: 'image/jpeg',
      ...query,
    },
  });
}

/** An ArcGIS MapServer. With `layerIds` the image is a transparent overlay of those layers. */
export function defineExportRequest(layerIds?: readonly number[]): TileRequestBuilder {
  const formatQuery: Query = layerIds
    ? { format: 'png', transparent: true, layers: `show:${layerIds.join(',')}` }
    : { format: 'jpg' };
  return (tile) => ({
    path: '/export',
    query: {
      bbox: getTileMercatorBox(tile).join(','),
      bboxSR: 3857,
      imageSR: 3857,
      size: `${TILE_SIZE_PX},${TILE_SIZE_PX}`,
      f: 'image',
      ...formatQuery,
    },
  });
}

/** Resolves to null where the service has no tile. */
export async function parseTileResponse(bytes: Buffer, status: number): Promise<Pixels | null> {
  return status === MISSING_TILE_STATUS ? null : decodePixels(bytes);
}
