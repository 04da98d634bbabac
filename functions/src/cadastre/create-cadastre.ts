import type { ServerContext } from '../server-context';
import { createUpstreamClient } from '../upstream/upstream-client';
import type { Cadastre } from './cadastre';
import { combineProviders } from './combine-providers';
import { createLandRegistryProvider } from './land-registry/land-registry-provider';
import { createSourceProvider } from './source-provider';
import { cadastreSources } from './sources';

export function createCadastre(context: ServerContext): Cadastre {
  const client = createUpstreamClient(context);
  return combineProviders([
    createLandRegistryProvider(context),
    ...cadastreSources.map((source) => createSourceProvider(source, client, context.readGridFile)),
  ]);
}
