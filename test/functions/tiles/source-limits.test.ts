import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { expandBoundingBox } from '@/domain/geometry/bounding-box';
import { iteratePackTiles } from '@/domain/offline/pack-tiles';
import { PLAIN_IMAGERY_HEADER } from '@/domain/tiles/pack-tile-response';
import { getPackTilePath, getTilePath } from '@/domain/tiles/tile-layers';
import { getTileAtPoint } from '../../../functions/src/raster/tile-math';
import { createGml } from '../../support/cadastre-fixtures';
import { grantTestPlan } from '../../support/functions/grant-test-plan';
import { startSourceServer } from '../../support/functions/source-server';
import { startTestServer } from '../../support/functions/test-server';
import { createPhotoImage } from '../../support/functions/tile-images';
import { createTestTileSource } from '../../support/functions/tile-sources';
import { listViewTiles } from '../../support/functions/view-tiles';

const PHOTO = { body: await createPhotoImage([40, 160, 40]) };

/** A paying client of the API with the real tile source, whose sources answer by id. */
async function startTileServers(replies) {
  const sources = await startSourceServer(({ sourceId }) => replies[sourceId]);
  const server = await startTestServer({
    environment: sources.environment,
    createAdapters: (context) => ({ tileSource: createTestTileSource(context) }),
  });
  onTestFinished(() => Promise.all([sources.stop(), server.stop()]));
  const client = await server.createSignedInClient();
  await grantTestPlan(server, client.account.uid);
  return { sources, server, client };
}

describe('an English pack tile', () => {
  const path = getPackTilePath('imagery', getTileAtPoint({ lat: 51.75, lon: -1.26 }, 18));

  test.each([
    ['fails', { fault: 'error' }],
    ['refuses us', { status: 403 }],
    ['asks us to wait', { status: 429, headers: { 'retry-after': '600' } }],
  ])('is marked plain imagery when the LIDAR service %s', async (_description, reply) => {
    const { client } = await startTileServers({ 'sentinel-2': PHOTO, 'gb-eng-lidar': reply });

    const { status, headers } = await client.sendRequest(path);

    expect([status, headers.has(PLAIN_IMAGERY_HEADER)]).toEqual([200, true]);
  });

  test('is not marked when it has its hillshade', async () => {
    const { client } = await startTileServers({ 'sentinel-2': PHOTO, 'gb-eng-lidar': PHOTO });

    const { status, headers } = await client.sendRequest(path);

    expect([status, headers.has(PLAIN_IMAGERY_HEADER)]).toEqual([200, false]);
  });

  test('is unavailable when the imagery fails too', async () => {
    const { client } = await startTileServers({});

    expect((await client.sendRequest(path)).status).toBe(503);
  });

  test('tells the app how long to wait for a busy imagery source', async () => {
    const { client } = await startTileServers({
      'sentinel-2': { status: 429, headers: { 'retry-after': '90' } },
    });

    expect((await (await client.sendRequest(path)).json()).error).toMatchObject({
      code: 'rate-limited',
      details: { retryAfterSeconds: expect.closeTo(90, -1) },
    });
  });
});

describe('outlines in Vaud, which only the federal service has', () => {
  const CENTER = { lat: 46.64, lon: 6.63 };
  const REPLIES = {
    'ch-geodienste': { body: createGml([]) },
    'ch-swisstopo': { body: { results: [] } },
  };

  function requestView(client, viewOffset) {
    return Promise.all(
      listViewTiles(CENTER, 16, viewOffset).map((tile) =>
        client.sendRequest(getTilePath('outlines', tile)),
      ),
    );
  }

  test('complete a view', async () => {
    const { client } = await startTileServers(REPLIES);

    const responses = await requestView(client);

    expect(responses.map(({ headers }) => headers.get('cache-control'))).toEqual(
      Array(40).fill('public, max-age=86400'),
    );
  });

  test('complete the pack of a 2 × 2 km farm after a view elsewhere', async () => {
    const { client } = await startTileServers(REPLIES);
    await requestView(client, 3);
    const region = expandBoundingBox([CENTER.lon, CENTER.lat, CENTER.lon, CENTER.lat], 1200);
    // The higher zooms are drawn from the same queries.
    const tiles = [...iteratePackTiles([region])].filter(
      ({ layer, z }) => layer === 'outlines' && z <= 17,
    );

    const responses = await Promise.all(
      tiles.map((tile) => client.sendRequest(getPackTilePath('outlines', tile))),
    );

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  });
});

test("counts a Spanish outline image in the Catastro's budget", async () => {
  const { client, server } = await startTileServers({ 'es-outlines': PHOTO });

  await client.sendRequest(getTilePath('outlines', getTileAtPoint({ lat: 40.4, lon: -3.7 }, 18)));

  const { docs } = await server.firestore.collection('rateLimits').get();
  // The client's tiles, all tiles, and all requests.
  expect(docs.map((counter) => counter.get('count'))).toEqual([1, 1, 1]);
});

test('aborts the request of a tile when its client disconnects', async () => {
  const { client, server, sources } = await startTileServers({ 'sentinel-2': { fault: 'slow' } });
  const getTile = vi.spyOn(server.tileSource, 'getTile');
  const connection = new AbortController();
  const path = getTilePath('imagery', getTileAtPoint({ lat: 56.4, lon: -3.43 }, 14));
  const response = client.sendRequest(path, { signal: connection.signal });
  await expect.poll(() => sources.requests).not.toEqual([]);

  connection.abort();

  await expect(response).rejects.toThrow();
  await expect.poll(() => getTile.mock.calls[0][0].signal.aborted).toBe(true);
});
