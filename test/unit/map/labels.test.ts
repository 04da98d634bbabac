import { describe, expect, test } from 'vitest';
import { computeBoundary } from '@/domain/geometry/boundary';
import { listMajorSides } from '@/domain/geometry/major-sides';
import { selectBoundaryLabels } from '@/domain/map/boundary-labels';
import { cullLabels } from '@/domain/map/cull-labels';
import { unprojectFromScreen } from '@/domain/map/viewport';
import { createTestParcel, densifyRing, SQUARE_S } from '../../support/test-parcels';

const VIEWPORT = { center: { lat: 51.50443, lon: -0.12762 }, zoom: 18, width: 400, height: 800 };

describe('cullLabels', () => {
  function listKeptIndexes(screenPoints) {
    const labels = screenPoints.map(([x, y], index) => ({
      index,
      point: unprojectFromScreen(VIEWPORT, { x, y }),
    }));
    return cullLabels(labels, VIEWPORT, () => ({ width: 10, height: 10 })).map(
      ({ index }) => index,
    );
  }

  test('keeps the earlier of two overlapping labels', () => {
    expect(
      listKeptIndexes([
        [50, 50],
        [55, 55],
        [70, 50],
      ]),
    ).toEqual([0, 2]);
  });

  test('drops a label outside the viewport', () => {
    expect(
      listKeptIndexes([
        [-50, 50],
        [50, 50],
      ]),
    ).toEqual([1]);
  });

  test('keeps at most 40 labels', () => {
    expect(
      listKeptIndexes(Array.from({ length: 50 }, (_value, index) => [50, index * 15])),
    ).toHaveLength(40);
  });
});

describe('selectBoundaryLabels', () => {
  function listCornersAndSides(parcel) {
    const boundary = computeBoundary(parcel);
    return { corners: boundary.corners, sides: listMajorSides(boundary) };
  }

  test('omits the lengths of sides that are too short on screen', async () => {
    const boundary = listCornersAndSides(await createTestParcel());

    const sideCounts = [18, 15].map(
      (zoom) => selectBoundaryLabels(boundary, { ...VIEWPORT, zoom }).sides.length,
    );

    expect(sideCounts).toEqual([4, 0]);
  });

  test('labels only the major corners of a dense outline', async () => {
    const boundary = listCornersAndSides(
      await createTestParcel({ ring: densifyRing(SQUARE_S, 100) }),
    );

    const { majorCorners, minorCorners } = selectBoundaryLabels(boundary, VIEWPORT);

    expect([majorCorners.length, minorCorners.length]).toEqual([4, 0]);
  });
});
