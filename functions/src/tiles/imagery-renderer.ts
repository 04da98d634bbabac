import { isSourceInRegions } from '@/domain/tiles/map-sources';
import { findRegions, type Region } from '@/domain/tiles/regions';
import type { Tile } from '@/domain/tiles/tile-layers';
import type { ServerContext } from '../server-context';
import { addCircuitBreaker } from '../upstream/circuit-breaker';
import type { UpstreamClient } from '../upstream/upstream-client';
import { ENGLISH_LIDAR_SERVICE, SENTINEL_SERVICE } from './imagery-services';
import { blendHillshade, clearWhiteMargin, isUniform } from './pixel-filters';
import { loadRasterTile, type RasterService } from '../raster/raster-service';
import { isSourceEnabled, listEnabledOrthophotos, listLicensedImagery } from './tile-configuration';
import { getTileBoundingBox } from '../raster/tile-math';
import { isOpaque, type Pixels } from '../raster/tile-pixels';
import { settleTile, stackTiles, type RenderedTile, type TileRenderer } from './tile-rendering';
import type { TileRequest } from './tile-source';

/** Below this zoom Sentinel-2 is as sharp as an orthophoto, and has no seams at borders. */
const MIN_ORTHOPHOTO_ZOOM = 12;

/** Resolves to null for a blank image, and is transparent beyond the service's coverage. */
function loadOrthophoto(
  client: UpstreamClient,
  service: RasterService,
  tile: Tile,
): Promise<Pixels | null> {
  return loadRasterTile(client, service, tile, {
    filterImage: (pixels) => (isUniform(pixels) ? null : clearWhiteMargin(pixels)),
  });
}

export function createImageryRenderer(
  { environment, clock }: Pick<ServerContext, 'environment' | 'clock'>,
  client: UpstreamClient,
): TileRenderer {
  // Skipping a failing source helps only where a substitute is of use: not for a pack, and not for
  // Sentinel-2, which has none.
  const detailClients = { screen: addCircuitBreaker(client, clock), pack: client };
  const licensedServices = listLicensedImagery(environment);
  const openServices = listEnabledOrthophotos(environment);

  function listOrthophotos({ tile, purpose }: TileRequest, regions: Region[]): RasterService[] {
    if (tile.z < MIN_ORTHOPHOTO_ZOOM) {
      return [];
    }
    return [
      ...licensedServices.filter(({ countryCode }) => regions.includes(countryCode)),
      ...openServices
        .filter(({ isOnlineOnly }) => purpose === 'screen' || !isOnlineOnly)
        .filter(({ id, minZoom = 0 }) => tile.z >= minZoom && isSourceInRegions(id, regions)),
    ];
  }

  /** In England the LIDAR surface hillshade adds the hedges and buildings that 10 m pixels lack. */
  async function renderSatelliteTile(
    { tile, purpose }: TileRequest,
    regions: Region[],
  ): Promise<RenderedTile> {
    const hasHillshade =
      tile.z > SENTINEL_SERVICE.maxZoom &&
      isSourceInRegions(ENGLISH_LIDAR_SERVICE.id, regions) &&
      isSourceEnabled(environment, ENGLISH_LIDAR_SERVICE.id);
    const [satellite, hillshade] = await Promise.all([
      settleTile(loadRasterTile(client, SENTINEL_SERVICE, tile)),
      settleTile(
        hasHillshade
          ? loadOrthophoto(detailClients[purpose], ENGLISH_LIDAR_SERVICE, tile)
          : Promise.resolve(null),
      ),
    ]);
    return {
      pixels:
        satellite.pixels && hillshade.pixels
          ? blendHillshade(satellite.pixels, hillshade.pixels)
          : satellite.pixels,
      isFinal: satellite.isFinal && hillshade.isFinal,
    };
  }

  return async (request) => {
    const { tile, purpose } = request;
    const regions = findRegions(getTileBoundingBox(tile));
    const upperTiles: RenderedTile[] = [];
    for (const service of listOrthophotos(request, regions)) {
      const orthophoto = await settleTile(loadOrthophoto(detailClients[purpose], service, tile));
      upperTiles.unshift(orthophoto);
      if (orthophoto.pixels && isOpaque(orthophoto.pixels)) {
        return stackTiles(upperTiles);
      }
    }
    return stackTiles([await renderSatelliteTile(request, regions), ...upperTiles]);
  };
}
