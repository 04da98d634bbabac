import { expect, it } from 'vitest';
import { findPositionWarning } from '@/domain/import/find-position-warning';

const LONDON_BOX = [-0.12, 51.5, -0.119, 51.501];
const SWAPPED_LONDON_BOX = [51.5, -0.12, 51.501, -0.119];
const LONDON_PARCEL_BOX = [-0.13, 51.51, -0.129, 51.511];

it('accepts points near the land of the project', () => {
  expect(findPositionWarning([LONDON_BOX], [LONDON_PARCEL_BOX])).toBeNull();
});

it('warns when any point is far from the land of the project', () => {
  expect(findPositionWarning([[-0.12, 51.5, -0.12, 52.5]], [LONDON_PARCEL_BOX])).toBe(
    'far-from-project',
  );
});

it('accepts points in a covered country for an empty project', () => {
  expect(findPositionWarning([LONDON_BOX], [])).toBeNull();
});

it('warns about points outside the covered countries for an empty project', () => {
  expect(findPositionWarning([SWAPPED_LONDON_BOX], [])).toBe('outside-countries');
});
