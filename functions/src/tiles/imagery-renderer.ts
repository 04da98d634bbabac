import { isSourceInRegions } from '@/domain/tiles/map-sources';
import { findRegions, type Region } from '@/domain/tiles/regions';
import type { Environment, ServerContext } from '../server-context';
import { addCircuitBreaker } from '../upstream/circuit-breaker';
import type { UpstreamClient } from '../upstream/upstream-client';
import { ENGLISH_LIDAR_SERVICE, SENTINEL_SERVICE } from './imagery-services';
import { blendHillshade, clearWhiteMargin, isUniform } from './pixel-filters';
import { createRasterLoader } from '../raster/raster-loader';
import type { RasterService } from '../raster/raster-service';
import { isSourceEnabled, listEnabledOrthophotos, listLicensedImagery } from './tile-configuration';
import { getTileBoundingBox } from '../raster/tile-math';
import { isOpaque, type Pixels } from '../raster/tile-pixels';
import {
  catchSourceFailure,
  stackTiles,
  type RenderedTile,
  type TileRenderer,
} from './tile-rendering';
import type { TileRequest } from './tile-source';

/** Below this zoom Sentinel-2 is as sharp as an orthophoto, and has no seams at borders. */
const MIN_ORTHOPHOTO_ZOOM = 12;

/** Discards a blank image, and makes one transparent beyond its service's coverage. */
function filterOrthophoto(pixels: Pixels): Pixels | null {
  return isUniform(pixels) ? null : clearWhiteMargin(pixels);
}

/** Returns a function that lists the orthophoto services of a tile, in order of preference. */
export function createOrthophotoLookup(
  environment: Environment,
): (request: TileRequest, regions?: Region[]) => RasterService[] {
  const licensedServices = listLicensedImagery(environment);
  const openServices = listEnabledOrthophotos(environment);
  return ({ tile, purpose }, regions = findRegions(getTileBoundingBox(tile))) => {
    if (tile.z < MIN_ORTHOPHOTO_ZOOM) {
      return [];
    }
    return [
      ...licensedServices.filter(({ countryCode }) => regions.includes(countryCode)),
      ...openServices
        .filter(({ isOnlineOnly }) => purpose === 'screen' || !isOnlineOnly)
        .filter(({ id, minZoom = 0 }) => tile.z >= minZoom && isSourceInRegions(id, regions)),
    ];
  };
}

export function createImageryRenderer(
  { environment, clock }: Pick<ServerContext, 'environment' | 'clock'>,
  client: UpstreamClient,
): TileRenderer {
  const listOrthophotos = createOrthophotoLookup(environment);
  const loadSatellite = createRasterLoader(client);
  // Skipping a failing source helps only where a substitute is of use, as it is not for the
  // orthophoto of a pack.
  const loadRequiredDetail = createRasterLoader(client, filterOrthophoto);
  const loadOptionalDetail = createRasterLoader(addCircuitBreaker(client, clock), filterOrthophoto);

  /** In England the LIDAR surface hillshade adds the hedges and buildings that 10 m pixels lack. */
  async function renderSatelliteTile(
    request: TileRequest,
    regions: Region[],
  ): Promise<RenderedTile> {
    const hasHillshade =
      request.tile.z > SENTINEL_SERVICE.maxZoom &&
      isSourceInRegions(ENGLISH_LIDAR_SERVICE.id, regions) &&
      isSourceEnabled(environment, ENGLISH_LIDAR_SERVICE.id);
    const [satellite, hillshade] = await Promise.all([
      catchSourceFailure(loadSatellite(SENTINEL_SERVICE, request)),
      hasHillshade ? catchSourceFailure(loadOptionalDetail(ENGLISH_LIDAR_SERVICE, request)) : null,
    ]);
    if (hillshade && !hillshade.isFinal) {
      return { ...satellite, isFinal: false, isPlainImagery: satellite.isFinal };
    }
    return satellite.pixels && hillshade?.pixels
      ? { ...satellite, pixels: blendHillshade(satellite.pixels, hillshade.pixels) }
      : satellite;
  }

  return async (request) => {
    const regions = findRegions(getTileBoundingBox(request.tile));
    const loadOrthophoto = request.purpose === 'pack' ? loadRequiredDetail : loadOptionalDetail;
    const upperTiles: RenderedTile[] = [];
    for (const service of listOrthophotos(request, regions)) {
      const orthophoto = await catchSourceFailure(loadOrthophoto(service, request));
      upperTiles.unshift(orthophoto);
      if (orthophoto.pixels && isOpaque(orthophoto.pixels)) {
        return stackTiles(upperTiles);
      }
    }
    return stackTiles([await renderSatelliteTile(request, regions), ...upperTiles]);
  };
}
