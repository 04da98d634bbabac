import { expect, test } from 'vitest';
import { computeBoundary } from '@/domain/geometry/boundary';
import { computeReliefFrame, PATH_SCALE, rotateReliefCamera } from '@/domain/land/relief-frame';
import { createReliefModel } from '@/domain/land/relief-model';
import { createTestLandData } from '../../support/test-land-data';
import { createTestParcel, densifyRing, SQUARE_S } from '../../support/test-parcels';

const SIZE = { width: 350, height: 200 };
const { grid } = createTestLandData().terrain;
const boundary = computeBoundary(await createTestParcel());

function createScaledModel(heightFactor) {
  return createReliefModel(
    { ...grid, heightsM: grid.heightsM.map((heightM) => heightM * heightFactor) },
    boundary,
  );
}

function getFirstCornerLabel(headingDeg) {
  const { cornerLabels } = computeReliefFrame(
    createScaledModel(0),
    { headingDeg, pitchDeg: 45 },
    SIZE,
  );
  return cornerLabels.find(({ number }) => number === 1);
}

test.each([
  [0, 10],
  [1, 5],
  [20, 1],
])('heights scaled by %d are exaggerated %d times', (heightFactor, expectedExaggeration) => {
  expect(createScaledModel(heightFactor).verticalExaggeration).toBe(expectedExaggeration);
});

test('applies the stated exaggeration to the heights', () => {
  const { maxUp, verticalExaggeration } = createScaledModel(1);
  const [heightRangeM, halfWidthM] = [6, 76.2];

  expect(maxUp).toBeCloseTo((verticalExaggeration * heightRangeM) / halfWidthM, 2);
});

test('drapes the outline on the sloping ground', () => {
  const { outlineRings, maxUp } = createScaledModel(1);

  const errors = outlineRings[0].map(({ north, up }) => Math.abs(up - (maxUp * (north + 1)) / 2));

  expect(errors.length).toBeGreaterThan(4);
  expect(Math.max(...errors)).toBeLessThan(1e-9);
});

test("labels the major corners of a detailed boundary with the panel's numbers", async () => {
  const parcel = await createTestParcel({ ring: densifyRing(SQUARE_S, 1000) });

  const { cornerLabels } = createReliefModel(grid, computeBoundary(parcel));

  expect(cornerLabels.map(({ number }) => number)).toEqual([1, 1001, 2001, 3001]);
});

test.each([
  [0, { isLeft: true, isFar: true }],
  [90, { isLeft: true, isFar: false }],
  [180, { isLeft: false, isFar: false }],
])('at heading %d the north-west corner is %o', (headingDeg, expectedPosition) => {
  const { x, y } = getFirstCornerLabel(headingDeg);

  expect({ isLeft: x < SIZE.width / 2, isFar: y < SIZE.height / 2 }).toEqual(expectedPosition);
});

test.each([0, 45, 135, 200])(
  'fits every cell of steep ground into the view at heading %d',
  (headingDeg) => {
    const { surfaces } = computeReliefFrame(
      createScaledModel(20),
      { headingDeg, pitchDeg: 30 },
      SIZE,
    );

    const points = surfaces.flatMap(({ path }) => [...path.matchAll(/(-?\d+) (-?\d+)/g)]);
    const visiblePoints = points.filter(
      ([, x, y]) =>
        x >= 0 && x <= SIZE.width * PATH_SCALE && y >= 0 && y <= SIZE.height * PATH_SCALE,
    );

    expect(visiblePoints).toHaveLength(24 * 24 * 4);
  },
);

test('keeps the camera above the ground', () => {
  expect(rotateReliefCamera({ headingDeg: 0, pitchDeg: 30 }, 10, -90)).toEqual({
    headingDeg: 10,
    pitchDeg: 20,
  });
});
