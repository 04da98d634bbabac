import { expect, test } from 'vitest';
import { createFormatters } from '@/domain/format/formatters';

function createTestFormatters(options) {
  return createFormatters({ language: 'en', lengthUnit: 'm', areaUnit: 'ha', ...options });
}

test.each([
  ['m2', '10,000 m²'],
  ['ha', '1.0000 ha'],
  ['ac', '2.4711 ac'],
])('formats one hectare in %s as %s', (areaUnit, expectedText) => {
  expect(createTestFormatters({ areaUnit }).formatArea(10_000)).toBe(expectedText);
});

test.each([
  ['m', '100.00 m'],
  ['ft', '328.08 ft'],
])('formats 100 metres in %s as %s', (lengthUnit, expectedText) => {
  expect(createTestFormatters({ lengthUnit }).formatLength(100)).toBe(expectedText);
});

test('uses the separators of the language', () => {
  expect(createTestFormatters({ language: 'de' }).formatLength(1234.5)).toBe('1.234,50 m');
});

test('formats a calendar date without a time zone shift', () => {
  expect(createTestFormatters().formatDate('2026-03-01')).toBe('1 Mar 2026');
});
