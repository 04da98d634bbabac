import {
  composeLandDataSource,
  type LandProviders,
} from '../../functions/src/land/compose-land-data-source';
import { selectCoveringServices } from '../../functions/src/land/create-land-data-source';
import type { LandDataSource } from '../../functions/src/land/land-data-source';
import { planningSources } from '../../functions/src/land/planning-sources';
import { ZONE_SERVICES } from '../../functions/src/land/zone-services';
import type { ServerContext } from '../../functions/src/server-context';
import { loadDemoLandCover } from '../demo/demo-land-cover';
import { listDemoConstraints } from './demo-constraints';
import { createDemoZones, demoElevationSource } from './demo-landscape';

/** The real share and terrain computations, on generated zones and heights. */
export function createDemoLandDataSource(
  { readGridFile, logger }: Pick<ServerContext, 'readGridFile' | 'logger'>,
  streetSource: LandProviders['streetSource'],
): LandDataSource {
  let zones: Promise<ReturnType<typeof createDemoZones>> | undefined;
  const providers: LandProviders = {
    elevationSources: [demoElevationSource],
    streetSource,
    findConstraints: async (request) =>
      selectCoveringServices(planningSources, request).map((source) => ({
        source,
        constraints: listDemoConstraints(request.inspireId),
      })),
    async findZones(section, request) {
      zones ??= loadDemoLandCover(readGridFile).then(createDemoZones);
      const sourceIds = selectCoveringServices(ZONE_SERVICES, request)
        .filter((service) => service.section === section)
        .map(({ id }) => id);
      return { value: (await zones)[section], sourceIds };
    },
    // Neither demo country has a source of land values.
    findValuation: async () => ({ value: { priceGrid: [] }, sourceIds: [] }),
  };
  return composeLandDataSource(() => providers, logger);
}
