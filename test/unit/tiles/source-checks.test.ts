import { afterAll, expect, test } from 'vitest';
import { MAP_SOURCE_IDS } from '@/domain/tiles/map-sources';
import { listLandSourceChecks } from '../../../functions/src/land/land-source-checks';
import { listTileSourceChecks } from '../../../functions/src/tiles/tile-source-checks';
import { createUpstreamClient } from '../../../functions/src/upstream/upstream-client';
import { createSourceContext } from '../../support/functions/source-context';
import { startSourceServer } from '../../support/functions/source-server';
import { createTileImage } from '../../support/functions/tile-images';

const sourceServer = await startSourceServer();
afterAll(() => sourceServer.stop());

const context = createSourceContext(sourceServer, {
  SOURCE_URL_FI_ORTHOPHOTO: `${sourceServer.url}/fi?api-key=secret`,
});
const tileChecks = listTileSourceChecks(context.environment);
const landChecks = listLandSourceChecks(context.readGridFile);

async function listCheckStatuses(checks, body) {
  sourceServer.setHandler(() => ({ body }));
  const client = createUpstreamClient(context);
  const results = await Promise.allSettled(checks.map((check) => check.runCheck(client)));
  return [...new Set(results.map(({ status }) => status))];
}

test('has a check for every source that the app credits', () => {
  const checkedIds = [...tileChecks, ...landChecks].map(({ source }) => source.id);

  expect(checkedIds).toEqual(expect.arrayContaining(MAP_SOURCE_IDS));
});

test('passes every tile check on an image with detail', async () => {
  const image = await createTileImage((column, row) => [column, row, 0]);

  expect(await listCheckStatuses(tileChecks, image)).toEqual(['fulfilled']);
});

test('fails every tile check on a blank image', async () => {
  const image = await createTileImage(() => [255, 255, 255]);

  expect(await listCheckStatuses(tileChecks, image)).toEqual(['rejected']);
});

test('fails every land check on an empty result', async () => {
  const emptyResult = { type: 'FeatureCollection', features: [] };

  expect(await listCheckStatuses(landChecks, emptyResult)).toEqual(['rejected']);
});
