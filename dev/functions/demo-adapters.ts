import type { ServerAdapters } from '../../functions/src/dependencies';
import type { ServerContext } from '../../functions/src/server-context';
import { createStreetSource } from '../../functions/src/streets/create-street-source';
import { createDemoCadastre } from './demo-cadastre';
import { createDemoLandDataSource } from './demo-land-data-source';
import { createDemoSearchAdapters } from './demo-search-adapters';
import { createDemoStreetSource } from './demo-street-source';
import { createDemoTileSource } from './demo-tile-source';

/** Replaces every adapter that would request a public service. */
export async function createDemoAdapters(context: ServerContext): Promise<Partial<ServerAdapters>> {
  const cadastre = await createDemoCadastre(context);
  const streetSource = context.environment.SOURCE_URL_STREETS
    ? createStreetSource(context)
    : createDemoStreetSource(context);
  return {
    cadastre,
    streetSource,
    ...createDemoSearchAdapters(context, cadastre),
    tileSource: await createDemoTileSource(context, cadastre, streetSource),
    landDataSource: await createDemoLandDataSource(context, streetSource),
  };
}
