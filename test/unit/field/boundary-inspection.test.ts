import { describe, expect, test } from 'vitest';
import { computeBoundary } from '@/domain/geometry/boundary';
import {
  createCornerMeasurement,
  summarizeInspection,
} from '@/domain/navigation/boundary-inspection';
import { movePoint } from '@/domain/positioning/local-plane';
import {
  createRectangle,
  createTestParcel,
  densifyRing,
  SQUARE_S,
} from '../../support/test-parcels';

const createBoundary = async (ring) => computeBoundary(await createTestParcel({ ring }));
const square = await createBoundary(SQUARE_S);

function createRecord({ number, lat, lon }, fields = {}) {
  return {
    cornerNumber: number,
    cornerPosition: { lat, lon },
    status: 'found',
    recordedAt: 0,
    ...fields,
  };
}

test('counts only found corners, and lists those without any record', () => {
  const records = [
    createRecord(square.corners[0]),
    createRecord(square.corners[2], { status: 'disturbed' }),
  ];

  expect(summarizeInspection(square, records)).toMatchObject({
    foundCount: 1,
    totalCount: 4,
    unvisitedCorners: [{ number: 2 }, { number: 4 }],
  });
});

test('keeps the newest record of a corner', () => {
  const newRecord = createRecord(square.corners[0], { status: 'not-found', recordedAt: 2 });
  const oldRecord = createRecord(square.corners[0], { recordedAt: 1 });

  const { entries } = summarizeInspection(square, [newRecord, oldRecord]);

  expect(entries).toEqual([{ record: newRecord, corner: square.corners[0] }]);
});

test('totals the major corners and the minor ones that have a record', async () => {
  const boundary = await createBoundary(densifyRing(SQUARE_S, 100));
  const minorCorner = boundary.corners.find((corner) => !corner.isMajor);

  expect(summarizeInspection(boundary, [createRecord(minorCorner)]).totalCount).toBe(5);
});

describe('after the snapshot is refreshed', () => {
  test('a record follows its corner to a new number', async () => {
    const record = createRecord(square.corners[0]);
    const boundary = await createBoundary(SQUARE_S.toSpliced(3, 0, [530_050, 180_120]));

    const { recordsByCorner } = summarizeInspection(boundary, [record]);

    expect([...recordsByCorner]).toEqual([[5, record]]);
  });

  test('the record of a corner that moved by 2 m is kept without a corner', async () => {
    const record = createRecord(square.corners[0]);
    const boundary = await createBoundary(createRectangle(530_000, 180_000, 100, 102));

    expect(summarizeInspection(boundary, [record])).toMatchObject({
      entries: [{ record, corner: null }],
      foundCount: 0,
    });
  });
});

describe('measurement', () => {
  const [corner] = square.corners;
  const measureFrom = (northM) =>
    createCornerMeasurement(corner, { ...movePoint(corner, { eastM: 0, northM }), accuracyM: 3 });

  test('has the offset from the corner and the accuracy', () => {
    expect(measureFrom(1.5)).toMatchObject({ offsetM: expect.closeTo(1.5, 2), accuracyM: 3 });
  });

  test('is omitted far from the corner', () => {
    expect(measureFrom(5000)).toBeNull();
  });
});
