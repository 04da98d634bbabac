import { expect, it } from 'vitest';
import { createOutline } from '@/domain/geodesy/create-outline';
import { closeRing } from '@/domain/geometry/positions';
import { readGridFile } from '../../support/grid-files';
import { createRectangle, SQUARE_S } from '../../support/test-parcels';

function createRingOutline(countryCode, sourceEpsgCode, ring) {
  const geometry = { type: 'MultiPolygon', coordinates: [[ring]] };
  return createOutline({ countryCode, sourceEpsgCode, geometry }, readGridFile);
}

it("keeps the cadastre's own grid coordinates", async () => {
  const ring = createRectangle(530_000.125, 180_000.375, 50);
  const { nationalGeometry } = await createRingOutline('GB', 27700, ring);
  expect(nationalGeometry.coordinates).toEqual([[closeRing(ring)]]);
});

it('computes grid coordinates from degrees to the millimetre', async () => {
  const { geometry } = await createRingOutline('GB', 27700, SQUARE_S);
  const { nationalGeometry } = await createRingOutline('GB', 4326, geometry.coordinates[0][0]);
  expect(nationalGeometry.coordinates).toEqual([[closeRing(SQUARE_S)]]);
});

it('removes consecutive repeated vertices', async () => {
  const ring = closeRing(SQUARE_S).flatMap((vertex) => [vertex, vertex]);
  const { nationalGeometry } = await createRingOutline('GB', 27700, ring);
  expect(nationalGeometry.coordinates).toEqual([[closeRing(SQUARE_S)]]);
});

it('moves a Bergen parcel from the nationwide zone 33 to zone 32', async () => {
  const outline = await createRingOutline('NO', 25833, createRectangle(-32_000, 6_734_000, 30));
  expect(outline.epsgCode).toBe(25832);
});

it("keeps a German state's zone across the zone boundary", async () => {
  const outline = await createRingOutline('DE', 25833, createRectangle(283_000, 5_595_000, 30));
  expect(outline.geometry.coordinates[0][0][0][0]).toBeLessThan(12);
  expect(outline.epsgCode).toBe(25833);
});

it('converts EPSG:3035 from its projection origin', async () => {
  const outline = await createRingOutline('DE', 3035, createRectangle(4_321_000, 3_210_000, 30));
  expect(outline.geometry.coordinates[0][0][0]).toEqual([10, 52]);
  expect(outline.epsgCode).toBe(25832);
});

it('has no national geometry where no grid applies', async () => {
  const outline = await createRingOutline('PT', 4326, createRectangle(-25.67, 37.74, 0.001));
  expect(outline).toMatchObject({ nationalGeometry: null, epsgCode: null });
});

it.each([
  ['an unknown CRS', 2154, SQUARE_S, 'crs-unsupported'],
  ['a ring of two vertices', 27700, SQUARE_S.slice(0, 2), 'outline-invalid'],
  ['metres that are declared as degrees', 4326, SQUARE_S, 'outline-invalid'],
  ['coordinates beyond the grid', 27700, createRectangle(900_000, 0, 10), 'outside-grid'],
])('rejects %s', async (_name, sourceEpsgCode, ring, code) => {
  await expect(createRingOutline('GB', sourceEpsgCode, ring)).rejects.toMatchObject({ code });
});
