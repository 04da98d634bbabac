import type { Environment } from '../server-context';
import type { SourceCheck } from '../upstream/source-check';
import { getCheckPoint } from '../raster/check-points';
import { ENGLISH_LIDAR_SERVICE, SENTINEL_SERVICE } from './imagery-services';
import { OUTLINE_SERVICES } from './outline-services';
import { OVERLAY_SERVICES } from './overlay-services';
import { isUniform } from './pixel-filters';
import { createRasterLoader } from '../raster/raster-loader';
import type { RasterService } from '../raster/raster-service';
import { isSourceEnabled, listEnabledOrthophotos, listLicensedImagery } from './tile-configuration';
import { getTileAtPoint, getTileKey } from '../raster/tile-math';

const DETAIL_ZOOM = 17;
const OVERLAY_ZOOM = 14;

function defineTileCheck(service: RasterService, zoom: number): SourceCheck {
  return {
    source: service,
    async runCheck(client) {
      const tile = getTileAtPoint(getCheckPoint(service.id), Math.min(zoom, service.maxZoom));
      const pixels = await createRasterLoader(client)(service, { tile, clientKey: 'operator' });
      if (!pixels || isUniform(pixels)) {
        throw new Error(`tile=${getTileKey(tile)} is blank`);
      }
      return `tile=${getTileKey(tile)}`;
    },
  };
}

/** One check for each raster source that `environment` enables. */
export function listTileSourceChecks(environment: Environment): SourceCheck[] {
  const detailServices = [
    ...listLicensedImagery(environment),
    ...listEnabledOrthophotos(environment),
    SENTINEL_SERVICE,
    ...[ENGLISH_LIDAR_SERVICE, ...OUTLINE_SERVICES].filter(({ id }) =>
      isSourceEnabled(environment, id),
    ),
  ];
  const overlayServices = Object.values(OVERLAY_SERVICES).flatMap(
    ({ rasterServices }) => rasterServices,
  );
  return [
    ...detailServices.map((service) => defineTileCheck(service, DETAIL_ZOOM)),
    ...overlayServices.map((service) => defineTileCheck(service, OVERLAY_ZOOM)),
  ];
}
