import { describe, expect, it } from 'vitest';
import { closeRing } from '@/domain/geometry/positions';
import { mayHaveSmallerOverlap } from '@/domain/parcel/related-parcels';
import { findOverlappingParcels } from '../../../functions/src/cadastre/overlaps';
import { createPlaneParcel, createSquareRing } from '../../support/cadastre-fixtures';
import { createRectangle } from '../../support/test-parcels';

const SQUARE = createSquareRing([0, 0], 100);

function isOverlapping(parcelRings, candidateRing) {
  const candidates = [createPlaneParcel('b', [candidateRing])];
  return findOverlappingParcels(createPlaneParcel('a', parcelRings), candidates).length === 1;
}

describe('findOverlappingParcels', () => {
  it.each([
    ['lies inside', createSquareRing([40, 40], 10)],
    ['lies inside and is only 0.3 m wide', createSquareRing([40, 40], 0.3)],
    ['contains the parcel', createSquareRing([-50, -50], 200)],
    ['has the same outline', SQUARE],
    ['covers one square metre of a corner', createSquareRing([99, 99], 100)],
    ['crosses with no vertex inside', closeRing(createRectangle(-500, 10, 700, 2))],
  ])('includes a title that %s', (_description, ring) => {
    expect(isOverlapping([SQUARE], ring)).toBe(true);
  });

  it.each([
    ['shares a side', createSquareRing([100, 0], 100)],
    ['overlaps a side by 0.1 m', createSquareRing([99.9, 0], 100)],
  ])('excludes a title that %s', (_description, ring) => {
    expect(isOverlapping([SQUARE], ring)).toBe(false);
  });

  it.each([
    ['fills', createSquareRing([20, 20], 60)],
    ['lies inside', createSquareRing([40, 40], 10)],
  ])('excludes a title that %s a hole', (_description, ring) => {
    expect(isOverlapping([SQUARE, createSquareRing([20, 20], 60)], ring)).toBe(false);
  });
});

describe('mayHaveSmallerOverlap', () => {
  const SNAPSHOT = {
    areaM2: 500,
    hasAllOverlaps: true,
    overlappingIds: [],
    relatedParcels: [
      { inspireId: 'smaller', areaM2: 100 },
      { inspireId: 'larger', areaM2: 900 },
    ],
  };

  it.each([
    [true, 'a smaller title overlaps', { overlappingIds: ['smaller'] }],
    [true, 'the snapshot cannot tell', { hasAllOverlaps: undefined }],
    [false, 'only a larger title overlaps', { overlappingIds: ['larger'] }],
    [false, 'the smaller title is only a neighbour', {}],
  ])('is %s when %s', (expected, _description, fields) => {
    expect(mayHaveSmallerOverlap({ ...SNAPSHOT, ...fields })).toBe(expected);
  });
});
