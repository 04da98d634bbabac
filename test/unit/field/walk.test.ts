import { describe, expect, test } from 'vitest';
import { LIMITS } from '@/domain/limits';
import {
  appendCorner,
  averageFixes,
  EMPTY_WALK,
  findRepeatedCorner,
} from '@/domain/navigation/walk';
import { computeAreaUncertaintyM2 } from '@/domain/positioning/area-uncertainty';
import { computeOffset } from '@/domain/positioning/local-plane';
import { createTestFix, ORIGIN } from '../../support/field/synthetic-walk';
import { convertGridPositions, densifyRing, SQUARE_S } from '../../support/test-parcels';

describe('averageFixes', () => {
  test('weights fixes by their accuracy', () => {
    const fixes = [createTestFix({ accuracyM: 2 }), createTestFix({ northM: 5, accuracyM: 4 })];

    expect(computeOffset(ORIGIN, averageFixes(fixes, 0)).northM).toBeCloseTo(1, 3);
  });

  test('does not reduce the accuracy by averaging', () => {
    const fixes = Array(5).fill(createTestFix({ accuracyM: 6 }));

    expect(averageFixes(fixes, 0).accuracyM).toBe(6);
  });

  test('uses only the fixes of the newest receiver', () => {
    const externalFix = createTestFix({ northM: 1, receiver: 'external' });

    expect(averageFixes([createTestFix(), externalFix], 0)).toMatchObject({
      lat: expect.closeTo(externalFix.lat, 9),
      receiver: 'external',
    });
  });

  test('ignores a fix that arrives after the app was suspended during the mark', () => {
    const fixes = [createTestFix(), createTestFix({ northM: 80, timestampMs: 60_000 })];

    expect(computeOffset(ORIGIN, averageFixes(fixes, 0)).northM).toBeCloseTo(0, 3);
  });

  test('refuses a cached fix that is 120 s old', () => {
    expect(() => averageFixes([createTestFix()], 120_000)).toThrow(
      expect.objectContaining({ code: 'no-recent-fix' }),
    );
  });
});

describe('appendCorner', () => {
  const createWalk = (pointCount) => ({ ...EMPTY_WALK, points: Array(pointCount).fill(ORIGIN) });

  test('accepts the last corner within the drawing limit', () => {
    const walk = appendCorner(createWalk(LIMITS.drawingVertexCount - 1), ORIGIN);

    expect(walk.points).toHaveLength(LIMITS.drawingVertexCount);
  });

  test('refuses a corner beyond the drawing limit', () => {
    expect(() => appendCorner(createWalk(LIMITS.drawingVertexCount), ORIGIN)).toThrow(
      expect.objectContaining({ code: 'walk-full' }),
    );
  });
});

describe('computeAreaUncertaintyM2', () => {
  test('is 707 m² for a hectare whose four corners are accurate to 5 m', async () => {
    const points = (await convertGridPositions(SQUARE_S)).map((point) => ({
      ...point,
      accuracyM: 5,
    }));

    expect(computeAreaUncertaintyM2(points)).toBeCloseTo(707, 0);
  });

  test('does not shrink when the same sides get more marks', async () => {
    const points = await convertGridPositions(densifyRing(SQUARE_S, 20));

    const uncertaintyM2 = computeAreaUncertaintyM2(
      points.map((point) => ({ ...point, accuracyM: 5 })),
    );

    expect(uncertaintyM2).toBeGreaterThan(707);
  });

  test('is null for a drawing that was not walked', async () => {
    expect(computeAreaUncertaintyM2(await convertGridPositions(SQUARE_S))).toBeNull();
  });
});

describe('findRepeatedCorner', () => {
  const corners = [0, 50, 100].map((northM) => createTestFix({ northM, accuracyM: 3 }));

  test.each([
    ['the first corner', 1.4, 0],
    ['the last corner', 99, 2],
    ['no corner beyond their joint accuracy', 105, undefined],
  ])('finds %s', (_name, northM, expectedIndex) => {
    const mark = createTestFix({ northM, accuracyM: 3 });

    expect(findRepeatedCorner(corners, mark)?.cornerIndex).toBe(expectedIndex);
  });

  test('tells apart two RTK marks 1 m from each other', () => {
    const [corner, mark] = [0, 1].map((northM) => createTestFix({ northM, accuracyM: 0.02 }));

    expect(findRepeatedCorner([corner], mark)).toBeUndefined();
  });
});

test('moving a walked corner by hand does not reduce the uncertainty of the area', async () => {
  const points = await convertGridPositions(SQUARE_S);
  const walkedPoints = points.map((point) => ({ ...point, accuracyM: 5 }));

  const uncertaintyM2 = computeAreaUncertaintyM2([points[0], ...walkedPoints.slice(1)]);

  expect(uncertaintyM2).toBe(computeAreaUncertaintyM2(walkedPoints));
});
