import { describe, expect, test } from 'vitest';
import { computeBoundary } from '@/domain/geometry/boundary';
import { listMajorSides, locateMidpoint } from '@/domain/geometry/major-sides';
import { createTestParcel, densifyRing, SQUARE_S } from '../../support/test-parcels';

async function listSidesOf(parcelOptions) {
  return listMajorSides(computeBoundary(await createTestParcel(parcelOptions)));
}

function createCircle(radiusM) {
  return Array.from({ length: 360 }, (_value, degrees) => [
    530_000 + radiusM * Math.cos((degrees * Math.PI) / 180),
    180_000 + radiusM * Math.sin((degrees * Math.PI) / 180),
  ]);
}

describe('listMajorSides', () => {
  test('joins the sides of a densified square into four', async () => {
    const sides = await listSidesOf({ ring: densifyRing(SQUARE_S, 4) });

    expect(sides.map(({ number, lengthM, bearingDeg }) => [number, lengthM, bearingDeg])).toEqual([
      [1, 100, 90],
      [5, 100, 180],
      [9, 100, 270],
      [13, 100, 0],
    ]);
  });

  test('continues through a corner 1 that is not major', async () => {
    const ring = SQUARE_S.toSpliced(3, 0, [530_050, 180_100.01]);

    const sides = await listSidesOf({ ring });

    expect(sides.map(({ from, to }) => `${from.number}-${to.number}`)).toEqual([
      '2-3',
      '3-4',
      '4-5',
      '5-2',
    ]);
  });

  test('gives a smooth ring one side without a bearing', async () => {
    expect(await listSidesOf({ ring: createCircle(2000) })).toMatchObject([
      { lengthM: expect.closeTo(2 * Math.PI * 2000, 0), bearingDeg: null },
    ]);
  });
});

test('locates the midpoint by length, not by vertex count', async () => {
  const [northSide] = await listSidesOf({ ring: SQUARE_S.toSpliced(3, 0, [530_020, 180_100]) });

  expect(locateMidpoint(northSide)).toMatchObject({ side: { number: 2 }, fraction: 30 / 80 });
});
