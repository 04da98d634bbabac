import { expect, test } from 'vitest';
import { createFormatters } from '@/domain/format/formatters';
import { formatDistanceParts } from '@/domain/navigation/format-distance';
import { formatAccuracy, formatAreaUncertainty } from '@/domain/positioning/format-uncertainty';

const DEFAULT_OPTIONS = { language: 'en', lengthUnit: 'm', areaUnit: 'ha' };
const formatters = createFormatters(DEFAULT_OPTIONS);

test.each([
  [4.96, 'm', '5.0 m'],
  [99.96, 'm', '100 m'],
  [999.6, 'm', '1.0 km'],
  [152_000, 'm', '152 km'],
  [3.048, 'ft', '10.0 ft'],
  [3218.7, 'ft', '2.0 mi'],
])('formats a distance of %f m in %s as %s', (distanceM, lengthUnit, expectedText) => {
  const { value, symbol } = formatDistanceParts(distanceM, {
    lengthUnit,
    maxDecimalCount: 1,
    formatters,
  });

  expect(`${value} ${symbol}`).toBe(expectedText);
});

test.each([
  [8, '±8 m'],
  [1.46, '±1.5 m'],
  [0.02, '±0.02 m'],
])('formats an accuracy of %f m as %s', (accuracyM, expectedText) => {
  expect(formatAccuracy(accuracyM, formatters)).toBe(expectedText);
});

test.each([
  [800, 'ha', '± 0.08 ha'],
  [3, 'ha', '± 0.0003 ha'],
  [800, 'm2', '± 800 m²'],
])('formats an uncertainty of %f m² in %s as %s', (uncertaintyM2, areaUnit, expectedText) => {
  const unitFormatters = createFormatters({ ...DEFAULT_OPTIONS, areaUnit });

  expect(formatAreaUncertainty(uncertaintyM2, areaUnit, unitFormatters)).toBe(expectedText);
});
