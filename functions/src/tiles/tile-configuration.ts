import { COUNTRY_CODES, type CountryCode } from '@/domain/country/country-code';
import { MAX_TILE_ZOOM } from '@/domain/tiles/tile-layers';
import type { Environment } from '../server-context';
import { getUrlVariableName, readUrlVariable } from '../upstream/upstream-source';
import { ORTHOPHOTO_SERVICES, type ImageryService } from './imagery-services';
import { defineXyzRequest, fillTileTemplate, type RasterService } from '../raster/raster-service';

export interface LicensedImageryService extends RasterService {
  countryCode: CountryCode;
}

/** `DISABLED_TILE_SOURCES` lists the ids of sources that are out of service, with commas. */
export function isSourceEnabled(environment: Environment, sourceId: string): boolean {
  const disabledIds = environment.DISABLED_TILE_SOURCES?.split(',') ?? [];
  return !disabledIds.some((disabledId) => disabledId.trim() === sourceId);
}

export function listEnabledOrthophotos(environment: Environment): ImageryService[] {
  return ORTHOPHOTO_SERVICES.filter(
    (service) =>
      isSourceEnabled(environment, service.id) &&
      (!service.needsApiKey || Boolean(environment[getUrlVariableName(service)])),
  );
}

function defineLicensedImagery(countryCode: CountryCode, template: string): LicensedImageryService {
  if (![/{z}/, /{x}/, /{-?y}/].every((placeholder) => placeholder.test(template))) {
    throw new Error(`IMAGERY_URL_${countryCode} must contain {z}, {x} and {y} or {-y}`);
  }
  return {
    id: `${countryCode.toLowerCase()}-licensed-imagery`,
    countryCode,
    defaultUrl: new URL(template).origin,
    maxZoom: MAX_TILE_ZOOM,
    hostLimits: { maxConcurrency: 24 },
    createRequest(tile) {
      const { pathname, searchParams } = new URL(fillTileTemplate(template, tile));
      return defineXyzRequest(pathname, Object.fromEntries(searchParams))(tile);
    },
  };
}

/** `IMAGERY_URL_<COUNTRY>` is a tile URL template that takes precedence over the open imagery. */
export function listLicensedImagery(environment: Environment): LicensedImageryService[] {
  return COUNTRY_CODES.flatMap((countryCode) => {
    const template = readUrlVariable(environment, `IMAGERY_URL_${countryCode}`);
    return template ? [defineLicensedImagery(countryCode, template)] : [];
  });
}
