import { expect, it } from 'vitest';
import {
  formatCorner,
  formatCorners,
  formatGridPoint,
  formatLatLon,
} from '@/domain/geodesy/format-coordinate';
import { computeBoundary } from '@/domain/geometry/boundary';
import { createTestParcel } from '../../support/test-parcels';

it('writes degrees with six decimals', () => {
  expect(formatLatLon({ lat: 51.5073514, lon: -0.1277583 })).toBe('51.507351, -0.127758');
});

it('writes no sign on a value that rounds to zero', () => {
  expect(formatLatLon({ lat: 51, lon: -1e-9 })).toBe('51.000000, 0.000000');
});

it('writes S-JTSK as positive Y and X', () => {
  const gridPoint = { easting: -742_905.53, northing: -1_043_051.94 };
  expect(formatGridPoint(gridPoint, 5514)).toBe('Y 742905.53, X 1043051.94');
});

it('writes one line per corner', async () => {
  const { corners, epsgCode } = computeBoundary(await createTestParcel());
  expect(formatCorners(corners, 'national', epsgCode).split('\n')).toEqual([
    'E 530000.00, N 180100.00',
    'E 530100.00, N 180100.00',
    'E 530100.00, N 180000.00',
    'E 530000.00, N 180000.00',
  ]);
});

it('writes degrees for a corner without a grid', () => {
  const corner = { lat: 37.74, lon: -25.67, gridPoint: null };
  expect(formatCorner(corner, 'national', null)).toBe('37.740000, -25.670000');
});
