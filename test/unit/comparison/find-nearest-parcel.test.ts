import { expect, test } from 'vitest';
import { findNearestParcel } from '@/domain/comparison/find-nearest-parcel';
import { computeGeometryBoundingBox } from '@/domain/geometry/bounding-box';
import {
  convertGridPositions,
  createRectangle,
  createTestParcel,
  SQUARE_S,
} from '../../support/test-parcels';

test.each([
  ['an estate that surrounds it', createRectangle(529_500, 179_500, 1000)],
  ['the neighbour that shares the side', createRectangle(530_000, 179_900, 100)],
])('prefers the parcel that a fence runs just inside to %s', async (_name, otherRing) => {
  const fence = await convertGridPositions([
    [530_010, 180_002],
    [530_090, 180_001],
  ]);
  const snapshots = await Promise.all(
    [otherRing, SQUARE_S].map((ring) => createTestParcel({ ring })),
  );
  const items = snapshots.map((snapshot) => ({
    snapshot,
    boundingBox: computeGeometryBoundingBox(snapshot.geometry),
  }));

  expect(await findNearestParcel(fence, items, async (item) => item)).toBe(items[1]);
});
