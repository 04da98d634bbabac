import { COUNTRY_CODES } from '@/domain/country/country-code';
import { hasPackOutlines } from '@/domain/tiles/pack-tile-response';
import { findRegions } from '@/domain/tiles/regions';
import { createRasterLoader } from '../raster/raster-loader';
import { getTileBoundingBox } from '../raster/tile-math';
import { encodeLineArt, type Pixels } from '../raster/tile-pixels';
import type { ServerContext } from '../server-context';
import type { UpstreamClient } from '../upstream/upstream-client';
import type { OutlineDrawer } from './outline-drawer';
import { OUTLINE_SERVICES, type OutlineService } from './outline-services';
import { alignScottishService } from './scottish-outlines';
import { isSourceEnabled } from './tile-configuration';
import { stackSourceImages, type TileRenderer } from './tile-rendering';
import type { TileRequest } from './tile-source';

export function createOutlineRenderer(
  { environment, readGridFile }: Pick<ServerContext, 'environment' | 'readGridFile'>,
  client: UpstreamClient,
  drawCountryOutlines: OutlineDrawer,
): TileRenderer {
  const loadRasterTile = createRasterLoader(client);
  const services = OUTLINE_SERVICES.filter(({ id }) => isSourceEnabled(environment, id));
  const drawnCountryCodes = COUNTRY_CODES.filter(
    (countryCode) =>
      !OUTLINE_SERVICES.some(({ region }) => region === countryCode) &&
      isSourceEnabled(environment, `${countryCode.toLowerCase()}-outlines`),
  );

  async function loadProviderImage(
    service: OutlineService,
    request: TileRequest,
  ): Promise<Pixels | null> {
    const alignedService =
      service.region === 'GB-SCT'
        ? await alignScottishService(service, request.tile, readGridFile)
        : service;
    return loadRasterTile(alignedService, request);
  }

  return async (request) => {
    const { tile, purpose } = request;
    const regions = findRegions(getTileBoundingBox(tile)).filter(
      (region) => purpose === 'screen' || hasPackOutlines(region),
    );
    const providerImages = services
      .filter(({ region, minZoom }) => tile.z >= minZoom && regions.includes(region))
      .map((service) => loadProviderImage(service, request));
    const drawnImages = drawnCountryCodes
      .filter((countryCode) => regions.includes(countryCode))
      .map((countryCode) => drawCountryOutlines(countryCode, request));
    const renderedTile = await stackSourceImages([...providerImages, ...drawnImages]);
    return providerImages.length > 0
      ? renderedTile
      : { ...renderedTile, encodePixels: encodeLineArt };
  };
}
