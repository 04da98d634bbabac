import { expect, test } from 'vitest';
import { measureDrawing } from '@/domain/drawing/measure-drawing';
import { computeBoundary } from '@/domain/geometry/boundary';
import { createLineGuide } from '@/domain/navigation/boundary-line-guidance';
import {
  convertGridPositions,
  createRectangle,
  createTestParcel,
  SQUARE_S,
} from '../../support/test-parcels';

async function createPosition(gridPosition, { signal = 'good', accuracyM = 1 } = {}) {
  const [point] = await convertGridPositions([gridPosition]);
  return { ...point, accuracyM, signal };
}

async function computeGuidanceAt(gridPosition, { holes, sideNumber, ...quality } = {}) {
  const parcel = await createTestParcel({ holes });
  const boundary = computeBoundary(parcel);
  const chosenSide = boundary.sides.find((side) => side.number === sideNumber) ?? null;
  return createLineGuide(boundary, parcel)(await createPosition(gridPosition, quality), chosenSide);
}

test('is 3.00 m inside the south side, 40.00 m from the south-west corner', async () => {
  const { side, placement, distanceM, alongM } = await computeGuidanceAt([530_040, 180_003]);

  expect(side.to.gridPoint).toEqual({ easting: 530_000, northing: 180_000 });
  expect(placement).toBe('inside');
  expect(distanceM).toBeCloseTo(3, 2);
  expect(side.lengthM - alongM).toBeCloseTo(40, 2);
});

test('measures to the corner beyond the end of a side', async () => {
  expect(await computeGuidanceAt([529_997, 179_996])).toMatchObject({
    placement: 'outside',
    distanceM: expect.closeTo(5, 2),
  });
});

test('measures to a chosen side that is not the nearest', async () => {
  const { distanceM } = await computeGuidanceAt([530_040, 180_003], { sideNumber: 1 });

  expect(distanceM).toBeCloseTo(97, 1);
});

test('points at the nearest point of the side', async () => {
  const { bearingDeg } = await computeGuidanceAt([530_040, 180_003]);

  // In London, grid south is 1.5 degrees clockwise from true south.
  expect(bearingDeg).toBeCloseTo(181.5, 0);
});

test('is outside in a hole, whose edge is the nearest side', async () => {
  const holes = [createRectangle(530_040, 180_040, 20)];

  expect(await computeGuidanceAt([530_042, 180_050], { holes })).toMatchObject({
    placement: 'outside',
    distanceM: expect.closeTo(2, 2),
  });
});

test.each([
  ['good', true],
  ['weak', false],
  ['stale', false],
])('0.1 m from a side with a %s signal, isOnLine is %s', async (signal, expected) => {
  expect((await computeGuidanceAt([530_040, 180_000.1], { signal })).isOnLine).toBe(expected);
});

test.each([
  ['with the signal lost', [530_050, 180_050], { signal: 'stale' }],
  ['1.8 m from the line at ±22 m', [530_040, 180_001.8], { signal: 'weak', accuracyM: 22 }],
  ['beside another side than the chosen one', [530_040, 180_000.5], { sideNumber: 1 }],
])('cannot tell inside from outside %s', async (_name, gridPosition, options) => {
  expect((await computeGuidanceAt(gridPosition, options)).placement).toBe('uncertain');
});

test('continues the distance along a side past its end', async () => {
  const { alongM } = await computeGuidanceAt([530_165, 180_000], { sideNumber: 3 });

  expect(alongM).toBeCloseTo(-65, 2);
});

test('guides along an open drawing with a repeated point, which has no inside', async () => {
  const points = await convertGridPositions([SQUARE_S[0], SQUARE_S[0], SQUARE_S[1]]);
  const { boundary, outline } = measureDrawing({ points, closed: false }, null);

  const guidance = createLineGuide(boundary, outline)(
    await createPosition([530_040, 180_003]),
    null,
  );

  expect(guidance).toMatchObject({ placement: null, distanceM: expect.closeTo(3, 2) });
});
