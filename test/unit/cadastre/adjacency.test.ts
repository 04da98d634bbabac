import { describe, expect, it } from 'vitest';
import { createLocalConverter } from '@/domain/geometry/local-converter';
import { computeBoundingBox } from '@/domain/geometry/bounding-box';
import { toGridPoint, toLonLatPosition } from '@/domain/geometry/positions';
import { findAdjacentParcels } from '../../../functions/src/cadastre/adjacency';
import { createSquareRing } from '../../support/cadastre-fixtures';

const { convertToWgs84 } = createLocalConverter({ lat: 60, lon: 10 });
const SQUARE = createSquareRing([0, 0], 100);

function createParcel(inspireId, ringsInMetres) {
  const rings = ringsInMetres.map((ring) =>
    ring.map((position) => toLonLatPosition(convertToWgs84(toGridPoint(position)))),
  );
  return {
    inspireId,
    boundingBox: computeBoundingBox(rings[0]),
    geometry: { type: 'MultiPolygon', coordinates: [rings] },
  };
}

function isAdjacent(parcelRings, candidateRing) {
  return (
    findAdjacentParcels(createParcel('a', parcelRings), [createParcel('b', [candidateRing])])
      .length === 1
  );
}

describe('findAdjacentParcels', () => {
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
