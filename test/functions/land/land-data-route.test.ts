import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { landDataEndpoint } from '@/domain/api/land-endpoints';
import { closeRing } from '@/domain/geometry/positions';
import { isLandDataComplete, landDataSchema } from '@/domain/land/land-data';
import { LIMITS } from '@/domain/limits';
import { LAND_DATA_LIMIT } from '../../../functions/src/land/land-data-routes';
import { startTestServer } from '../../support/functions/test-server';
import { createBoxGeometry } from '../../support/test-land-data';
import { densifyRing } from '../../support/test-parcels';

const VALLEY_GEOMETRY = createBoxGeometry([-1.8712, 51.8115, -1.8692, 51.8131]);

const server = await startTestServer();
afterAll(() => server.stop());

function requestLandData(geometry, client = server.createClient()) {
  return client.callEndpoint(landDataEndpoint, { countryCode: 'GB', inspireId: '1', geometry });
}

function createGeometry(vertices) {
  return { type: 'MultiPolygon', coordinates: [[closeRing(vertices)]] };
}

function createDenseGeometry(vertexCount) {
  return createGeometry(densifyRing(VALLEY_GEOMETRY.coordinates[0][0].slice(1), vertexCount / 4));
}

test('gives a guest the flood shares of an outline', async () => {
  const { body } = await requestLandData(VALLEY_GEOMETRY);

  expect(body.floodZones).toMatchObject([{ kind: 'flood-zone-3' }, { kind: 'flood-zone-2' }]);
});

test('refuses an invalid ID token', async () => {
  const client = server.createClient({ account: { idToken: 'invalid' } });

  expect((await requestLandData(VALLEY_GEOMETRY, client)).status).toBe(401);
});

test('accepts an outline at the vertex limit', async () => {
  const { body } = await requestLandData(createDenseGeometry(LIMITS.parcelVertexCount));

  expect(isLandDataComplete(landDataSchema.parse(body))).toBe(true);
});

test('refuses an outline above the vertex limit', async () => {
  const { body } = await requestLandData(createDenseGeometry(LIMITS.parcelVertexCount + 4));

  expect(body.error.code).toBe('request-too-large');
});

test('names the size limit for an outline that is too wide', async () => {
  const { body } = await requestLandData(createBoxGeometry([-5, 50, 1, 55]));

  expect(body.error).toMatchObject({ code: 'land-area-too-large', details: { limit: 30 } });
});

test('answers degenerate and misplaced outlines with valid land data or HTTP 400', async () => {
  const originArbitrary = fc.constantFrom(
    [-1.871, 51.812],
    [0, 0],
    [179.9999, 89.9999],
    [530_000, 180_000],
  );
  const offsetsArbitrary = fc.array(fc.tuple(fc.nat(2), fc.nat(2)), { minLength: 3, maxLength: 5 });

  await fc.assert(
    fc.asyncProperty(originArbitrary, offsetsArbitrary, async ([lon, lat], offsets) => {
      const { status, body } = await requestLandData(
        createGeometry(offsets.map(([x, y]) => [lon + x / 5000, lat + y / 5000])),
      );
      expect(status === 400 || landDataSchema.safeParse(body).success).toBe(true);
    }),
    { numRuns: 30 },
  );
});

test('limits the requests of one client', async () => {
  const client = server.createClient();
  const wideGeometry = createBoxGeometry([-5, 50, 1, 55]);
  await Promise.all(
    Array.from({ length: LAND_DATA_LIMIT.maxCount }, () => requestLandData(wideGeometry, client)),
  );

  expect((await requestLandData(VALLEY_GEOMETRY, client)).body.error.code).toBe('rate-limited');
});
