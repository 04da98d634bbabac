import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createFormatters } from '@/domain/format/formatters';
import { computeBoundary } from '@/domain/geometry/boundary';
import { LANGUAGES } from '@/domain/language';
import { listMainSides } from '@/domain/split/list-main-sides';
import {
  formatDefaultAmount,
  getSplitTargetRange,
  parseSplitTarget,
  SPLIT_UNITS,
} from '@/domain/split/split-target';
import { createTestParcel, densifyRing, SQUARE_S } from '../../support/test-parcels';

it.each([
  ['25', 'percent', 2500],
  ['2,500', 'm2', 2500],
  ['0,25', 'ha', 2500],
  ['1', 'ac', 4046.8564224],
])('reads %s %s', (amount, unit, expectedAreaM2) => {
  expect(parseSplitTarget({ amount, unit }, 10_000)).toBe(expectedAreaM2);
});

it.each(['', 'half', '0', '-5', '100'])('rejects the share %j', (amount) => {
  expect(parseSplitTarget({ amount, unit: 'percent' }, 10_000)).toBeNull();
});

it.each(LANGUAGES)('reads the default amount of every unit as half the area in %s', (language) => {
  const totalAreaM2 = 30_000_000;
  const formatters = createFormatters({ language, lengthUnit: 'm', areaUnit: 'ha' });

  for (const unit of SPLIT_UNITS) {
    const amount = formatDefaultAmount(unit, totalAreaM2, formatters);
    expect(parseSplitTarget({ amount, unit }, totalAreaM2)).toBeCloseTo(totalAreaM2 / 2, 0);
  }
});

it('accepts both limits of the range that it states', () => {
  const areaArbitrary = fc.double({ min: 10, max: 1e8, noNaN: true });
  fc.assert(
    fc.property(fc.constantFrom(...SPLIT_UNITS), areaArbitrary, (unit, totalAreaM2) => {
      const { min, max } = getSplitTargetRange(unit, totalAreaM2);
      return [min, max].every((limit) =>
        parseSplitTarget({ amount: String(limit), unit }, totalAreaM2),
      );
    }),
  );
});

it('offers one side for each straight stretch of a densified square', async () => {
  const boundary = computeBoundary(await createTestParcel({ ring: densifyRing(SQUARE_S, 100) }));
  expect(listMainSides(boundary).map((side) => side.bearingDeg)).toEqual([90, 180, 270, 0]);
});
