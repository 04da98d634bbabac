import fc from 'fast-check';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import {
  getPackTilePath,
  getTilePath,
  MAX_TILE_ZOOM,
  tileLayerSchema,
} from '@/domain/tiles/tile-layers';
import { DEMO_FARM_CENTER } from '../../../dev/demo/demo-locations';
import { createDemoCadastre } from '../../../dev/functions/demo-cadastre';
import { getTileAtPoint } from '../../../functions/src/raster/tile-math';
import { PACK_TILE_LIMIT, SCREEN_TILE_LIMIT } from '../../../functions/src/tiles/tile-router';
import { createFakeTileSource } from '../../fakes/fake-tile-source';
import { grantTestPlan } from '../../support/functions/grant-test-plan';
import { startSourceServer } from '../../support/functions/source-server';
import { startTestServer } from '../../support/functions/test-server';
import { createPhotoImage } from '../../support/functions/tile-images';
import { createTestTileSource } from '../../support/functions/tile-sources';

const TILE = getTileAtPoint(DEMO_FARM_CENTER, 17);

const tileSource = createFakeTileSource();
const server = await startTestServer({ createAdapters: () => ({ tileSource }) });

afterEach(() => {
  tileSource.setFailure(() => false);
  vi.restoreAllMocks();
});
afterAll(() => server.stop());

/** Lowers `limit` to three requests and sends them, because the real one takes thousands. */
async function exhaustLimit(limit, client, path) {
  vi.spyOn(limit, 'maxCount', 'get').mockReturnValue(3);
  for (let count = 0; count < limit.maxCount; count += 1) {
    expect((await client.sendRequest(path)).status).toBe(200);
  }
}

describe('on-screen tiles', () => {
  const path = getTilePath('imagery', TILE);

  test('serves a cacheable image to a guest', async () => {
    const { headers } = await server.createClient().sendRequest(path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'public, max-age=86400',
    });
  });

  test('forbids caching of a substitute', async () => {
    tileSource.setFailure(() => true);

    const { status, headers } = await server.createClient().sendRequest(path);

    expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
  });

  test.each([
    'roads/1/0/0',
    'imagery/20/0/0',
    'imagery/1/2/0',
    'imagery/1/0/-1',
    'imagery/1.5/0/0',
    'imagery/9/1e2/0',
  ])('refuses /tiles/%s', async (invalidPath) => {
    expect((await server.createClient().sendRequest(`/tiles/${invalidPath}`)).status).toBe(400);
  });

  test('limits the requests of one address without affecting another', async () => {
    const client = server.createClient();

    await exhaustLimit(SCREEN_TILE_LIMIT, client, path);

    expect((await client.sendRequest(path)).status).toBe(429);
    expect((await server.createClient().sendRequest(path)).status).toBe(200);
  });

  test('answers a limited overlay request with an uncached image, so that it is not blank', async () => {
    const client = server.createClient();
    await exhaustLimit(SCREEN_TILE_LIMIT, client, path);

    const { status, headers } = await client.sendRequest('/tiles/flood-zones/14/8186/5448');

    expect([status, headers.get('content-type'), headers.get('cache-control')]).toEqual([
      200,
      'image/png',
      'no-store',
    ]);
  });

  test('answers any valid tile of any layer with an image', async ({ onTestFinished }) => {
    const body = await createPhotoImage([128, 100, 0]);
    const sourceServer = await startSourceServer(() => ({ body }));
    const proxyServer = await startTestServer({
      environment: sourceServer.environment,
      createAdapters: (context) => ({
        tileSource: createTestTileSource(context, createDemoCadastre(context)),
      }),
    });
    onTestFinished(() => Promise.all([sourceServer.stop(), proxyServer.stop()]));
    const pointArbitrary = fc.oneof(
      fc.record({
        lat: fc.integer({ min: -85, max: 85 }),
        lon: fc.integer({ min: -180, max: 179 }),
      }),
      fc.record({ lat: fc.integer({ min: 42, max: 58 }), lon: fc.integer({ min: -5, max: 25 }) }),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...tileLayerSchema.options),
        pointArbitrary,
        fc.nat(MAX_TILE_ZOOM),
        async (layer, point, zoom) => {
          const { headers } = await proxyServer
            .createClient()
            .sendRequest(getTilePath(layer, getTileAtPoint(point, zoom)));
          expect(headers.get('content-type')).toMatch(/^image\//);
        },
      ),
    );
  });
});

describe('pack tiles', () => {
  const path = getPackTilePath('imagery', TILE);

  async function createPaidClient(options) {
    const client = await server.createSignedInClient();
    await grantTestPlan(server, client.account.uid, options);
    return client;
  }

  test('refuses a guest', async () => {
    expect((await server.createClient().sendRequest(path)).status).toBe(401);
  });

  test('refuses a free account', async () => {
    const client = await server.createSignedInClient();

    expect((await client.sendRequest(path)).status).toBe(402);
  });

  test('refuses a lapsed plan', async () => {
    const client = await createPaidClient({ dayCount: -30 });

    expect((await client.sendRequest(path)).status).toBe(402);
  });

  test('serves a paid account an image that shared caches must not store', async () => {
    const { headers } = await (await createPaidClient()).sendRequest(path);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'no-store',
    });
  });

  test('limits the requests of one account without affecting another', async () => {
    const client = await createPaidClient();

    await exhaustLimit(PACK_TILE_LIMIT, client, path);

    expect((await client.sendRequest(path)).status).toBe(429);
    expect((await (await createPaidClient()).sendRequest(path)).status).toBe(200);
  });

  test('reads Firestore only for the first tile of a download', async () => {
    const client = await createPaidClient();
    await client.sendRequest(path);
    const getAll = vi.spyOn(server.firestore, 'getAll');

    await client.sendRequest(path);

    expect(getAll).not.toHaveBeenCalled();
  });

  test('refuses a download within a minute of its plan lapsing', async ({ onTestFinished }) => {
    const client = await createPaidClient();
    await client.sendRequest(path);
    await grantTestPlan(server, client.account.uid, { dayCount: -30 });

    server.clock.offsetMs = 60_000;
    onTestFinished(() => void (server.clock.offsetMs = 0));

    expect((await client.sendRequest(path)).status).toBe(402);
  });

  test('answers source-unavailable in place of a substitute', async () => {
    tileSource.setFailure(() => true);

    const response = await (await createPaidClient()).sendRequest(path);

    expect((await response.json()).error.code).toBe('source-unavailable');
  });
});
