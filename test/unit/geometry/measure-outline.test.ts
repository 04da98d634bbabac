import { expect, it } from 'vitest';
import { createFormatters } from '@/domain/format/formatters';
import { measureOutline } from '@/domain/geometry/measure-outline';
import {
  createRectangle,
  createTestParcel,
  densifyRing,
  SQUARE_S,
} from '../../support/test-parcels';

async function measureParcel(options = {}) {
  return measureOutline(await createTestParcel(options));
}

it('measures a 100 m square in the grid', async () => {
  expect(await measureParcel()).toEqual({ areaM2: 10_000, perimeterM: 400 });
});

it.each([
  ['m2', '10,000 m²'],
  ['ha', '1.0000 ha'],
  ['ac', '2.4711 ac'],
])('states the area of the square in %s', async (areaUnit, expectedText) => {
  const { formatArea } = createFormatters({ language: 'en', lengthUnit: 'm', areaUnit });
  expect(formatArea((await measureParcel()).areaM2)).toBe(expectedText);
});

it('subtracts a hole in either winding order', async () => {
  const hole = createRectangle(530_040, 180_040, 20);
  expect((await measureParcel({ holes: [hole] })).areaM2).toBe(9600);
  expect((await measureParcel({ holes: [hole.toReversed()] })).areaM2).toBe(9600);
});

it('adds the parts of a multipolygon', async () => {
  const parts = [[SQUARE_S], [createRectangle(530_200, 180_000, 10)]];
  expect(await measureParcel({ parts })).toEqual({ areaM2: 10_100, perimeterM: 440 });
});

it('gives a densified square the same area', async () => {
  expect((await measureParcel({ ring: densifyRing(SQUARE_S, 100) })).areaM2).toBe(10_000);
});

it('uses geodesic formulas where there is no grid', async () => {
  // At the equator, 0.001° is 111.3195 m of longitude and 110.5743 m of latitude.
  const ring = createRectangle(0, 0, 0.001);
  const { areaM2, perimeterM } = await measureParcel({ ring, sourceEpsgCode: 4326 });
  expect(areaM2).toBeCloseTo(111.3195 * 110.5743, 1);
  expect(perimeterM).toBeCloseTo(2 * (111.3195 + 110.5743), 3);
});
