import { describe, expect, it } from 'vitest';
import { listSharedPaths } from '@/domain/parcel/related-parcels';
import { findNeighbours } from '../../../functions/src/cadastre/adjacency';
import { createPlaneParcel, createSquareRing, TEST_PLANE } from '../../support/cadastre-fixtures';

const SQUARE = createSquareRing([0, 0], 100);

function findSharedBoundary(parcelRings, candidateRing) {
  const candidates = [createPlaneParcel('b', [candidateRing])];
  return findNeighbours(createPlaneParcel('a', parcelRings), candidates)[0]?.sharedBoundary;
}

function isAdjacent(parcelRings, candidateRing) {
  return findSharedBoundary(parcelRings, candidateRing) !== undefined;
}

describe('findNeighbours', () => {
  it.each([
    ['a whole side', createSquareRing([100, 0], 100)],
    ['a side with no common vertex', createSquareRing([100, 30], 10)],
    ['one metre of a side', createSquareRing([100, 99], 10)],
    ['a side across a gap of 0.1 m', createSquareRing([100.1, 0], 100)],
    ['a side with an overlap of 0.1 m', createSquareRing([99.9, 0], 100)],
    ['a side, in the other winding order', createSquareRing([100, 0], 100).reverse()],
  ])('includes a parcel that shares %s', (_description, ring) => {
    expect(isAdjacent([SQUARE], ring)).toBe(true);
  });

  it.each([
    ['touches only at a corner', createSquareRing([100, 100], 100)],
    ['is across a path of 0.5 m', createSquareRing([100.5, 0], 100)],
    ['covers the same ground', SQUARE],
  ])('excludes a parcel that %s', (_description, ring) => {
    expect(isAdjacent([SQUARE], ring)).toBe(false);
  });

  it('includes a parcel that fills a hole', () => {
    const hole = createSquareRing([40, 40], 20);

    expect(isAdjacent([SQUARE, hole], hole)).toBe(true);
  });
});

describe('a shared boundary', () => {
  // prettier-ignore
  const NORTH_EAST_RING = [[100, 70], [110, 70], [110, 110], [70, 110], [70, 100], [100, 100], [100, 70]];

  it.each([
    ['the east', createSquareRing([100, 30], 10), 90, 10],
    ['the south', createSquareRing([80, -50], 50), 180, 20],
    ['the west', createSquareRing([-500, -400], 500), 270, 100],
    ['the north-east corner', NORTH_EAST_RING, 45, 60],
  ])('to %s has its direction and length', (_description, ring, bearingDeg, lengthM) => {
    expect(findSharedBoundary([SQUARE], ring)).toMatchObject({
      bearingDeg,
      lengthM: expect.closeTo(lengthM, 1),
    });
  });

  it('has the same direction when the parcel is wound clockwise', () => {
    const { bearingDeg } = findSharedBoundary(
      [SQUARE.toReversed()],
      createSquareRing([100, 30], 10),
    );

    expect(bearingDeg).toBe(90);
  });

  it('has no direction around an enclosed neighbour', () => {
    const hole = createSquareRing([40, 40], 20);

    expect(findSharedBoundary([SQUARE, hole], hole).bearingDeg).toBeNull();
  });

  it('is measured in the national grid where the parcel has one', () => {
    const parcel = {
      ...createPlaneParcel('a', [SQUARE]),
      nationalGeometry: { type: 'MultiPolygon', coordinates: [[createSquareRing([0, 0], 99.96)]] },
    };

    const [{ sharedBoundary }] = findNeighbours(parcel, [
      createPlaneParcel('b', [createSquareRing([100, 0], 100)]),
    ]);

    expect(sharedBoundary.lengthM).toBe(99.96);
  });

  it("is one path along the parcel's own sides, around their corner", () => {
    const paths = listSharedPaths(
      createPlaneParcel('a', [SQUARE]),
      findSharedBoundary([SQUARE], NORTH_EAST_RING),
    );

    const positions = paths.map((path) =>
      path
        .map(TEST_PLANE.convertToGrid)
        .map(({ easting, northing }) => [easting, northing].map(Math.round)),
    );
    // prettier-ignore
    expect(positions).toEqual([[[100, 70], [100, 100], [70, 100]]]);
  });

  it('has no path for a stretch that the outline lacks', () => {
    const stretches = [
      { ringIndex: 1, start: 0, end: 1 },
      { ringIndex: 0, start: 3, end: 4.5 },
    ];

    expect(listSharedPaths(createPlaneParcel('a', [SQUARE]), { stretches })).toEqual([]);
  });
});
