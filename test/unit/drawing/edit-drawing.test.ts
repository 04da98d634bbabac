import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  canDeleteDraftPoint,
  closeDraft,
  deleteDraftPoint,
  insertDraftPoint,
  moveDraftPoint,
} from '@/domain/drawing/measure-draft';
import { measureDrawing } from '@/domain/drawing/measure-drawing';
import { removeSmallLoops } from '@/domain/drawing/remove-small-loops';
import { movePoint } from '@/domain/positioning/local-plane';
import { createRectangle, densifyRing } from '../../support/test-parcels';

const SQUARE = createRectangle(0, 0, 100);

function createPoints(positions) {
  return positions.map(([eastM, northM]) =>
    movePoint({ lat: 51.5, lon: -0.12 }, { eastM, northM }),
  );
}

function createDraft(positions, holes = []) {
  return { points: createPoints(positions), holes: holes.map(createPoints), closed: true };
}

describe('editing', () => {
  const draftWithHole = createDraft(SQUARE.slice(0, 3), [
    [
      [70, 10],
      [90, 10],
      [90, 30],
    ],
  ]);

  test('keeps the name of a moved point and drops its measurements', () => {
    const point = { lat: 51, lon: 0, name: 'P7', heightM: 31, accuracyM: 2, receiver: 'phone' };

    const { points } = moveDraftPoint({ points: [point], closed: false }, 0, { lat: 52, lon: 0 });

    expect(points).toEqual([{ lat: 52, lon: 0, name: 'P7' }]);
  });

  test("inserts a corner in a hole's closing side", () => {
    const [hole] = insertDraftPoint(draftWithHole, 5).holes;

    expect(hole[3].lon).toBeCloseTo(createPoints([[80, 20]])[0].lon, 9);
  });

  test('removes a hole that is left with two corners', () => {
    expect(deleteDraftPoint(draftWithHole, 4).holes).toEqual([]);
  });

  test('keeps three corners of an outline that has a hole', () => {
    expect(canDeleteDraftPoint(draftWithHole, 0)).toBe(false);
  });

  test('opens a triangle that loses a corner', () => {
    expect(deleteDraftPoint(createDraft(SQUARE.slice(0, 3)), 0).closed).toBe(false);
  });

  test('closes a track without the last point that repeats its first', () => {
    const track = { points: createPoints([...SQUARE, SQUARE[0]]), closed: false };

    expect(closeDraft(track).points).toEqual(createPoints(SQUARE));
  });
});

describe('outlines without an area', () => {
  test.each([
    [
      'points A, B, B',
      [
        [0, 0],
        [100, 0],
        [100, 0],
      ],
    ],
    [
      'three points in a line',
      [
        [0, 0],
        [50, 0],
        [100, 0],
      ],
    ],
  ])('%s have no area', (_name, positions) => {
    expect(measureDrawing(createDraft(positions), null).areaM2).toBeNull();
  });

  test('the sides that cross keep their numbers after a repeated point', () => {
    const draft = createDraft([0, 0, 1, 3, 2].map((index) => SQUARE[index]));

    const { crossingSides } = measureDrawing(draft, null);

    expect(crossingSides.map(({ number }) => number)).toEqual([3, 5]);
  });
});

describe('removeSmallLoops', () => {
  test('leaves corners in the wrong order to the user', () => {
    const draft = createDraft([0, 1, 3, 2].map((index) => SQUARE[index]));

    expect(removeSmallLoops(draft)).toBe(draft);
  });

  test('gives a noisy track that passes its start the area that it surrounds', () => {
    const lap = densifyRing(SQUARE, 50);
    const route = [...lap, ...lap.slice(0, 5)];
    const errorsMm = fc.array(fc.noBias(fc.integer({ min: -1500, max: 1500 })), {
      minLength: 2 * route.length,
      maxLength: 2 * route.length,
    });
    fc.assert(
      fc.property(fc.noShrink(errorsMm), (errors) => {
        const track = route.map(([x, y], index) => [
          x + errors[2 * index] / 1000,
          y + errors[2 * index + 1] / 1000,
        ]);

        const { areaM2 } = measureDrawing(removeSmallLoops(createDraft(track)), null);

        expect(Math.abs(areaM2 - 10_000)).toBeLessThan(150);
      }),
    );
  });
});
