import type { LandDataRequest } from '@/domain/api/land-endpoints';
import { computeGeometryBoundingBox } from '@/domain/geometry/bounding-box';
import { findInteriorPoint } from '@/domain/geometry/interior-point';
import { isSourceInRegions, type MapSourceId } from '@/domain/tiles/map-sources';
import { findCountryRegions } from '@/domain/tiles/regions';
import type { ServerContext } from '../server-context';
import type { StreetSource } from '../streets/street-source';
import {
  bindRequester,
  createUpstreamClient,
  type UpstreamClient,
  type UpstreamContext,
} from '../upstream/upstream-client';
import { composeLandDataSource, type LandProviders } from './compose-land-data-source';
import { createElevationSource, ELEVATION_SERVICES } from './elevation-sources';
import { findServiceZones } from './find-zones';
import type { LandDataSource } from './land-data-source';
import { planningSources } from './planning-sources';
import { queryPlanningSources } from './planning/query-planning-sources';
import { mergeValuations } from './valuation-parsers';
import { VALUATION_SERVICES } from './valuation-services';
import { ZONE_SERVICES } from './zone-services';

/** Uses the parcel's own country, which near a border is more exact than the country polygons. */
export function selectCoveringServices<Service extends { id: MapSourceId }>(
  services: Service[],
  { countryCode, geometry }: LandDataRequest,
): Service[] {
  const regions = findCountryRegions(countryCode, computeGeometryBoundingBox(geometry));
  return services.filter(({ id }) => isSourceInRegions(id, regions));
}

function createProviders(
  client: UpstreamClient,
  readGridFile: ServerContext['readGridFile'],
  streetSource: Pick<StreetSource, 'findFeatures'>,
): LandProviders {
  return {
    elevationSources: ELEVATION_SERVICES.map((service) => createElevationSource(client, service)),
    streetSource,

    findConstraints: (request) =>
      queryPlanningSources(
        { client, readGridFile },
        selectCoveringServices(planningSources, request),
        request.geometry,
      ),

    async findZones(section, request) {
      const box = computeGeometryBoundingBox(request.geometry);
      const services = selectCoveringServices(ZONE_SERVICES, request).filter(
        (service) => service.section === section,
      );
      const zoneLists = await Promise.all(
        services.map((service) => findServiceZones(client, service, box, readGridFile)),
      );
      return { value: zoneLists.flat(), sourceIds: services.map(({ id }) => id) };
    },

    async findValuation(request) {
      const { inspireId, geometry } = request;
      const services = selectCoveringServices(VALUATION_SERVICES, request);
      const valuations = await Promise.all(
        services.map((service) =>
          service.findValuation({
            client,
            readGridFile,
            inspireId,
            point: findInteriorPoint(geometry),
          }),
        ),
      );
      return { value: mergeValuations(valuations), sourceIds: services.map(({ id }) => id) };
    },
  };
}

export function createLandDataSource(
  context: UpstreamContext & Pick<ServerContext, 'readGridFile'>,
  streetSource: Pick<StreetSource, 'findFeatures'>,
): LandDataSource {
  const client = createUpstreamClient(context);
  return composeLandDataSource(
    (requester) =>
      createProviders(bindRequester(client, requester), context.readGridFile, streetSource),
    context.logger,
  );
}
