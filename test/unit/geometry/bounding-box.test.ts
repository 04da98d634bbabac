import { expect, it } from 'vitest';
import {
  doBoundingBoxesIntersect,
  expandBoundingBox,
  mergeBoundingBoxes,
} from '@/domain/geometry/bounding-box';
import { measureGeodesic } from '@/domain/geometry/geodesic';

it('expands a box by the same distance on both axes', () => {
  const center = { lat: 60, lon: 10 };
  const [, , east, north] = expandBoundingBox([10, 60, 10, 60], 200);
  expect(measureGeodesic(center, { lat: 60, lon: east }).lengthM / 200).toBeCloseTo(1, 2);
  expect(measureGeodesic(center, { lat: north, lon: 10 }).lengthM / 200).toBeCloseTo(1, 2);
});

it('clamps an expanded box at the pole', () => {
  expect(expandBoundingBox([0, 90, 0, 90], 200)).toEqual([-180, expect.any(Number), 180, 90]);
});

it('merges boxes', () => {
  const boundingBoxes = [
    [0, 1, 2, 3],
    [-1, 2, 1, 5],
  ];
  expect(mergeBoundingBoxes(boundingBoxes)).toEqual([-1, 1, 2, 5]);
});

it('treats touching boxes as intersecting', () => {
  expect(doBoundingBoxesIntersect([0, 0, 1, 1], [1, 1, 2, 2])).toBe(true);
  expect(doBoundingBoxesIntersect([0, 0, 1, 1], [1.1, 0, 2, 1])).toBe(false);
});
