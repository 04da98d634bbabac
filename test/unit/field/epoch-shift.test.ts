import path from 'node:path';
import { expect, test } from 'vitest';
import { applyEpochShift } from '@/domain/geodesy/epoch-shift';
import { computeOffset, measureOffsetM } from '@/domain/positioning/local-plane';
import { readNumericRows } from '../../../bench/positioning/replay-trace';

const referenceRows = readNumericRows(
  path.join(__dirname, '../../fixtures/grids/epoch-reference-points.csv'),
);

function convertDecimalYear(decimalYear) {
  const year = Math.floor(decimalYear);
  return Date.UTC(year, 0) + (decimalYear - year) * (Date.UTC(year + 1, 0) - Date.UTC(year, 0));
}

test('matches PROJ within 0.5 mm at 144 points in 24 countries', () => {
  const errorsM = referenceRows.map((row) => {
    const point = { lat: row.itrf2020_lat, lon: row.itrf2020_lon };
    const expectedPoint = { lat: row.etrf2000_lat, lon: row.etrf2000_lon };
    const shiftedPoint = applyEpochShift(point, convertDecimalYear(row.epoch));
    return measureOffsetM(computeOffset(expectedPoint, shiftedPoint));
  });

  expect(errorsM).toHaveLength(144);
  expect(Math.max(...errorsM)).toBeLessThan(0.0005);
});

test('uses the motion of the Nubian plate on the Canary Islands', () => {
  const tenerife = { lat: 28.3, lon: -16.5 };

  const shift = computeOffset(tenerife, applyEpochShift(tenerife, Date.UTC(2027, 0)));

  expect(shift).toEqual({ eastM: expect.closeTo(-0.527, 3), northM: expect.closeTo(-0.543, 3) });
});

test('leaves a position outside Europe unchanged', () => {
  const cayenne = { lat: 4.93, lon: -52.33 };

  expect(applyEpochShift(cayenne, Date.UTC(2027, 0))).toEqual(cayenne);
});
