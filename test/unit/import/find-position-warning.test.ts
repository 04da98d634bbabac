import { expect, it } from 'vitest';
import { findPositionWarning } from '@/domain/import/find-position-warning';

const LONDON = { lat: 51.5, lon: -0.12 };
const SWAPPED_LONDON = { lat: -0.12, lon: 51.5 };
const LONDON_PARCEL_BOX = [-0.13, 51.51, -0.129, 51.511];

it('accepts points near the land of the project', () => {
  expect(findPositionWarning([{ points: [LONDON] }], [LONDON_PARCEL_BOX])).toBeNull();
});

it('warns when any point is far from the land of the project', () => {
  const drafts = [{ points: [LONDON, { lat: 52.5, lon: -0.12 }] }];
  expect(findPositionWarning(drafts, [LONDON_PARCEL_BOX])).toBe('far-from-project');
});

it('accepts points in a covered country for an empty project', () => {
  expect(findPositionWarning([{ points: [LONDON] }], [])).toBeNull();
});

it('warns about points outside the covered countries for an empty project', () => {
  expect(findPositionWarning([{ points: [SWAPPED_LONDON] }], [])).toBe('outside-countries');
});
