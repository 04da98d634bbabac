import { onTestFinished } from 'vitest';
import { createCadastre } from '../../../functions/src/cadastre/create-cadastre';
import { startSourceServer } from './source-server';
import { startTestServer } from './test-server';

/** For one test, serves the API with the real cadastre adapters, whose sources are `handleRequest`. */
export async function startCadastreServers(handleRequest, environment = {}) {
  const sources = await startSourceServer(handleRequest);
  const server = await startTestServer({
    environment: { ...sources.environment, ...environment },
    createAdapters: (context) => ({ cadastre: createCadastre(context) }),
  });
  onTestFinished(async () => {
    sources.stop();
    await server.stop();
  });
  return { sources, server, client: server.createClient() };
}
