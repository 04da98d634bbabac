import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { lookupParcelEndpoint, getViewQuotaEndpoint } from '@/domain/api/parcel-endpoints';
import { planContextEndpoint } from '@/domain/api/plan-endpoints';
import { AppError } from '@/domain/errors/app-error';
import { CONTEXT_TILE_EXTENT } from '@/domain/plan/context-tile';
import { PLAN_CONTEXT_COLORS } from '@/domain/tokens';
import { DEMO_FARM_CENTER, DEMO_PARCELS } from '../../../dev/demo/demo-locations';
import { PLAN_CONTEXT_LIMIT } from '../../../functions/src/plan-context/plan-context-routes';
import { getTileAtPoint } from '../../../functions/src/raster/tile-math';
import { createLinkOwner, visitLink } from '../../support/functions/test-links';
import { startTestServer } from '../../support/functions/test-server';

const FARM_TILE = getTileAtPoint(DEMO_FARM_CENTER, 15);

const server = await startTestServer();
afterAll(() => server.stop());

async function requestTile(tile, { client = server.createClient(), isBackground = false } = {}) {
  return (await client.callEndpoint(planContextEndpoint, { tile, isBackground })).body;
}

function joinPathData({ cells }, layer) {
  return cells.map(({ pathData }) => pathData[layer]).join('');
}

test('has parcel lines, buildings and named roads', async () => {
  const tile = planContextEndpoint.responseSchema.parse(await requestTile(FARM_TILE));

  expect(['parcelLines', 'buildings'].filter((layer) => joinPathData(tile, layer) === '')).toEqual(
    [],
  );
  expect(tile.cells.flatMap((cell) => cell.roadSegments)).toContainEqual(
    expect.objectContaining({ name: 'Church Lane' }),
  );
});

test('counts no parcel view', async () => {
  const client = server.createClient();
  const readQuota = async () =>
    (await client.callEndpoint(getViewQuotaEndpoint, { countryCode: 'GB' })).body;
  const expectedQuota = await readQuota();

  await requestTile(FARM_TILE, { client });

  expect(await readQuota()).toEqual(expectedQuota);
});

test('names no parcel', async () => {
  expect(JSON.stringify((await requestTile(FARM_TILE)).cells)).not.toMatch(/\d{5}/);
});

test('rounds parcel lines to tile units', async () => {
  expect(joinPathData(await requestTile(FARM_TILE), 'parcelLines')).toMatch(/^[Ml\d -]+$/);
});

test('clips everything at the edge of the tile', async () => {
  const coordinates = (await requestTile(FARM_TILE)).cells.flatMap(({ box }) => box);

  expect(Math.min(...coordinates)).toBeGreaterThanOrEqual(-3);
  expect(Math.max(...coordinates)).toBeLessThanOrEqual(CONTEXT_TILE_EXTENT + 3);
});

test('has roads but no parcel lines at the zoom of a location map', async () => {
  const tile = await requestTile(getTileAtPoint(DEMO_FARM_CENTER, 12));

  expect(joinPathData(tile, 'minorRoads') + joinPathData(tile, 'majorRoads')).not.toBe('');
  expect(joinPathData(tile, 'parcelLines')).toBe('');
});

test.each([getTileAtPoint(DEMO_FARM_CENTER, 19), { x: 64, y: 0, z: 6 }])(
  'refuses the tile %j',
  async (tile) => {
    expect((await requestTile(tile)).error.code).toBe('invalid-request');
  },
);

test('completes a tile after the cadastre has recovered', async () => {
  const tile = { ...FARM_TILE, x: FARM_TILE.x + 1 };
  const findLines = vi.spyOn(server.cadastre, 'findLinesInBox');
  findLines.mockRejectedValueOnce(new AppError('source-unavailable', 'injected fault'));
  onTestFinished(() => findLines.mockRestore());
  expect(await requestTile(tile)).toMatchObject({ isComplete: false, sourceIds: [] });

  server.clock.offsetMs += 30_000;

  expect(await requestTile(tile)).toMatchObject({ isComplete: true });
});

test('limits background requests without blocking an export', async () => {
  const client = server.createClient();
  const tile = { x: 0, y: 0, z: 6 };
  for (let requestCount = 0; requestCount < PLAN_CONTEXT_LIMIT.maxCount; requestCount++) {
    await requestTile(tile, { client, isBackground: true });
  }

  expect((await requestTile(tile, { client, isBackground: true })).error.code).toBe('rate-limited');
  expect(await requestTile(tile, { client })).toMatchObject({ isComplete: true });
});

test('appears on a link page, with the credit of its streets', async () => {
  const { countryCode, inspireId } = DEMO_PARCELS.field;
  const { body } = await server
    .createClient()
    .callEndpoint(lookupParcelEndpoint, { kind: 'id', countryCode, inspireId });
  const owner = await createLinkOwner(server, { parcels: [body.parcel] });

  const { html } = await visitLink(server, (await owner.createLink()).id);

  expect(html).toContain(`stroke="${PLAN_CONTEXT_COLORS.parcelLines}"`);
  expect(html).toMatch(/>Church Lane<\/text>.*© OpenStreetMap contributors/s);
});
