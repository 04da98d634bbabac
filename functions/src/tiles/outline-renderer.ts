import { millisecondsInHour } from 'date-fns/constants';
import { COUNTRY_CODES } from '@/domain/country/country-code';
import { findRegions } from '@/domain/tiles/regions';
import { createMemoryRateLimiter, type RateLimit } from '../http/rate-limit';
import type { ServerContext } from '../server-context';
import type { UpstreamClient } from '../upstream/upstream-client';
import type { OutlineDrawer } from './outline-drawer';
import { ONLINE_ONLY_OUTLINE_COUNTRIES, OUTLINE_SERVICES } from './outline-services';
import { loadRasterTile } from '../raster/raster-service';
import { isSourceEnabled } from './tile-configuration';
import { getTileBoundingBox } from '../raster/tile-math';
import { stackSourceImages, type TileRenderer } from './tile-rendering';

const CLIENT_LIMIT: RateLimit = {
  name: 'outline-images',
  maxCount: 120,
  windowMs: millisecondsInHour,
};

export function createOutlineRenderer(
  { environment, clock }: Pick<ServerContext, 'environment' | 'clock'>,
  client: UpstreamClient,
  drawCountryOutlines: OutlineDrawer,
): TileRenderer {
  const countClientRequest = createMemoryRateLimiter(clock, CLIENT_LIMIT);
  const services = OUTLINE_SERVICES.filter(({ id }) => isSourceEnabled(environment, id));
  const drawnCountryCodes = COUNTRY_CODES.filter(
    (countryCode) =>
      !OUTLINE_SERVICES.some(({ region }) => region === countryCode) &&
      isSourceEnabled(environment, `${countryCode.toLowerCase()}-outlines`),
  );

  return ({ tile, purpose, clientKey }) => {
    const regions = findRegions(getTileBoundingBox(tile)).filter(
      (region) => purpose === 'screen' || !ONLINE_ONLY_OUTLINE_COUNTRIES.includes(region),
    );
    const providerImages = services
      .filter(({ region, minZoom }) => tile.z >= minZoom && regions.includes(region))
      .map((service) =>
        loadRasterTile(client, service, tile, {
          onCacheMiss: service.isLimitedPerClient
            ? async () => countClientRequest(clientKey)
            : undefined,
        }),
      );
    const drawnImages = drawnCountryCodes
      .filter((countryCode) => regions.includes(countryCode))
      .map((countryCode) => drawCountryOutlines(countryCode, tile));
    return stackSourceImages([...providerImages, ...drawnImages]);
  };
}
