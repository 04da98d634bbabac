import type { ServerAdapters } from '../../functions/src/dependencies';
import type { ServerContext } from '../../functions/src/server-context';
import { createDemoCadastre } from './demo-cadastre';
import { createDemoLandDataSource } from './demo-land-data-source';
import { createDemoLocalitySource } from './demo-locality-source';
import { createDemoTileSource } from './demo-tile-source';

/** Replaces every adapter that would request a public service. */
export async function createDemoAdapters(context: ServerContext): Promise<Partial<ServerAdapters>> {
  const cadastre = await createDemoCadastre(context);
  return {
    cadastre,
    localitySource: createDemoLocalitySource(context),
    tileSource: await createDemoTileSource(context, cadastre),
    landDataSource: await createDemoLandDataSource(context),
  };
}
