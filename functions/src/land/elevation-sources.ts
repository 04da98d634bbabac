import type { CountryCode } from '@/domain/country/country-code';
import { findCountryAtPoint } from '@/domain/country/find-country';
import { AppError } from '@/domain/errors/app-error';
import { getBoundingBoxCenter } from '@/domain/geometry/bounding-box';
import { interpolateGrid } from '@/domain/land/interpolate-grid';
import type { MapSourceId } from '@/domain/tiles/map-sources';
import type { Tile } from '@/domain/tiles/tile-layers';
import { defineXyzRequest, parseTileResponse, type RasterService } from '../raster/raster-service';
import { getAncestorTile, getTileBoundingBox, getTileWidthM } from '../raster/tile-math';
import { CHANNEL_COUNT, getSizePx, type Pixels } from '../raster/tile-pixels';
import type { Requester } from '../upstream/requester';
import type { UpstreamClient } from '../upstream/upstream-client';

export interface ElevationTile {
  tile: Tile;
  sizePx: number;
  /** At the pixel centres, row by row from the north-west. */
  heightsM: Float32Array;
  /** The coarser of the pixel size and the resolution of the underlying survey. */
  resolutionM: number;
}

export interface ElevationSource {
  id: MapSourceId;
  /** Resolves to the heights of `tile`, or of the smallest larger tile that the source has. */
  loadElevationTile(tile: Tile, requester?: Requester): Promise<ElevationTile>;
}

export interface ElevationService extends RasterService {
  id: MapSourceId;
  /** Every tile of land exists up to this zoom. */
  globalZoom: number;
  getSurveyResolutionM(tile: Tile): number;
}

const GLOBAL_MODEL_RESOLUTION_M = 30;
// prettier-ignore
const NATIONAL_RESOLUTIONS_M: Partial<Record<CountryCode, number>> = {
  CZ: 5, FI: 2, HR: 30, IE: 30, IT: 10, LT: 30, NL: 5,
};

/** In order of preference. */
export const ELEVATION_SERVICES: ElevationService[] = [
  {
    id: 'mapterhorn',
    defaultUrl: 'https://tiles.mapterhorn.com',
    createRequest: defineXyzRequest('/{z}/{x}/{y}.webp'),
    maxZoom: 16,
    globalZoom: 12,
    getSurveyResolutionM(tile) {
      const countryCode = findCountryAtPoint(getBoundingBoxCenter(getTileBoundingBox(tile)));
      return countryCode && tile.z > this.globalZoom
        ? (NATIONAL_RESOLUTIONS_M[countryCode] ?? 1)
        : GLOBAL_MODEL_RESOLUTION_M;
    },
  },
  {
    id: 'terrain-tiles',
    defaultUrl: 'https://s3.amazonaws.com/elevation-tiles-prod/terrarium',
    createRequest: defineXyzRequest('/{z}/{x}/{y}.png'),
    maxZoom: 14,
    globalZoom: 14,
    getSurveyResolutionM: () => GLOBAL_MODEL_RESOLUTION_M,
  },
];

export function decodeTerrarium(pixels: Pixels): Float32Array {
  const heightsM = new Float32Array(pixels.length / CHANNEL_COUNT);
  for (let index = 0; index < heightsM.length; index += 1) {
    const offset = index * CHANNEL_COUNT;
    heightsM[index] = pixels[offset] * 256 + pixels[offset + 1] + pixels[offset + 2] / 256 - 32_768;
  }
  return heightsM;
}

/** `x` and `y` are fractions of the tile's width, from its north-west corner. */
export function sampleHeightM({ heightsM, sizePx }: ElevationTile, x: number, y: number): number {
  return interpolateGrid(heightsM, sizePx, x * sizePx - 0.5, y * sizePx - 0.5);
}

export function createElevationSource(
  client: UpstreamClient,
  service: ElevationService,
): ElevationSource {
  async function loadElevationTile(
    requestedTile: Tile,
    requester?: Requester,
  ): Promise<ElevationTile> {
    const tile = getAncestorTile(requestedTile, service.maxZoom);
    const pixels = await client.sendRequest(
      service,
      { ...service.createRequest(tile), requester },
      parseTileResponse,
    );
    if (pixels) {
      const sizePx = getSizePx(pixels);
      const resolutionM = Math.max(
        getTileWidthM(tile) / sizePx,
        service.getSurveyResolutionM(tile),
      );
      return { tile, sizePx, heightsM: decodeTerrarium(pixels), resolutionM };
    }
    if (tile.z <= service.globalZoom) {
      throw new AppError('source-unavailable', `sourceId=${service.id} has no tile at z=${tile.z}`);
    }
    return loadElevationTile(getAncestorTile(tile, tile.z - 1), requester);
  }
  return { id: service.id, loadElevationTile };
}
