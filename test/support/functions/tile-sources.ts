import { expect, onTestFinished } from 'vitest';
import { createCadastre } from '../../../functions/src/cadastre/create-cadastre';
import { composeStreetSource } from '../../../functions/src/streets/create-street-source';
import { createTileSource } from '../../../functions/src/tiles/create-tile-source';
import { createSourceContext } from './source-context';
import { startSourceServer } from './source-server';

/** For British tiles in a test without Firestore, which has no imported titles. */
export const EMPTY_CADASTRE = { findLinesInBox: async () => ({ lines: [] }) };

/** The real tile source, with street data that is empty everywhere. */
export function createTestTileSource(context, cadastre = createCadastre(context)) {
  const streetSource = composeStreetSource(async () => new Uint8Array(), context.logger);
  return createTileSource({ assetDirectory: 'assets', ...context }, cadastre, streetSource);
}

/**
 * For one test, a tile source whose public sources are `replies`: for each source id, its reply or
 * a function of the request that returns it.
 */
export async function startTileSource(replies, { environment, cadastre } = {}) {
  const sourceServer = await startSourceServer((request) => {
    const reply = replies[request.sourceId];
    return typeof reply === 'function' ? reply(request) : reply;
  });
  onTestFinished(() => sourceServer.stop());
  const context = createSourceContext(sourceServer, environment);
  const tileSource = createTestTileSource(context, cadastre);
  return {
    clock: context.clock,
    requests: sourceServer.requests,
    listRequestedSources: () => sourceServer.requests.map(({ sourceId }) => sourceId),
    getTile: (layer, tile, options) =>
      tileSource.getTile({ layer, tile, purpose: 'screen', clientKey: 'client', ...options }),
  };
}

/** Allows for JPEG compression. */
export function matchColor([red, green, blue, alpha = 255]) {
  return [red, green, blue, alpha].map((level) => expect.closeTo(level, -1));
}
