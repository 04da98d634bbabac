import { expect, it } from 'vitest';
import { measureGeodesic } from '@/domain/geometry/geodesic';
import {
  computeCentroid,
  findInteriorPoint,
  findLabelPosition,
} from '@/domain/geometry/interior-point';
import { isPointInOutline } from '@/domain/geometry/point-in-outline';
import {
  convertGridPositions,
  createRectangle,
  createTestParcel,
} from '../../support/test-parcels';

it('moves the centroid away from a hole', async () => {
  const { geometry } = await createTestParcel({
    holes: [createRectangle(530_010, 180_025, 40, 50)],
  });
  const [expectedCentroid] = await convertGridPositions([[530_055, 180_050]]);
  expect(measureGeodesic(computeCentroid(geometry), expectedCentroid).lengthM).toBeLessThan(0.01);
});

it('finds an interior point when the centroid is in a hole', async () => {
  const parcel = await createTestParcel({ holes: [createRectangle(530_020, 180_020, 60)] });
  expect(isPointInOutline(computeCentroid(parcel.geometry), parcel)).toBe(false);
  expect(isPointInOutline(findInteriorPoint(parcel.geometry), parcel)).toBe(true);
});

it('labels a sliver of three nearly collinear vertices', () => {
  const ring = [
    [0, 0],
    [1000, 1000],
    [500, 500.000001],
    [0, 0],
  ];
  const [x, y] = findLabelPosition({ type: 'MultiPolygon', coordinates: [[ring]] });
  expect(Math.abs(x - y)).toBeLessThan(1);
});
