import { expect, test } from 'vitest';
import { createFormatters } from '@/domain/format/formatters';
import { areaUnitSchema, lengthUnitSchema } from '@/domain/preferences';
import { insertNoBreakSpaces } from '@/ui/no-break-spaces';

const OPTIONS = { language: 'de', lengthUnit: 'm', areaUnit: 'ha' };

test.each(areaUnitSchema.options)('keeps an area with its unit %s', (areaUnit) => {
  const text = createFormatters({ ...OPTIONS, areaUnit }).formatArea(127_339);

  expect(insertNoBreakSpaces(text)).toBe(text.replace(' ', '\u00A0'));
});

test.each(lengthUnitSchema.options)('keeps a length with its unit %s', (lengthUnit) => {
  const text = createFormatters({ ...OPTIONS, lengthUnit }).formatLength(12.5);

  expect(insertNoBreakSpaces(text)).toBe(text.replace(' ', '\u00A0'));
});

test.each([
  ['12 KB · 3.5 MB · 1.2 GB', '12\u00A0KB · 3.5\u00A0MB · 1.2\u00A0GB'],
  ['до 20 МБ, 5 м.', 'до 20\u00A0МБ, 5\u00A0м.'],
  ['E 530000.00, N 180000.00', 'E\u00A0530000.00, N\u00A0180000.00'],
])('keeps each figure of "%s" on one line', (text, expectedText) => {
  expect(insertNoBreakSpaces(text)).toBe(expectedText);
});

test.each(['3 minutes', '2 accounts', '5 метров', 'PLAN 3'])('lets "%s" wrap', (text) => {
  expect(insertNoBreakSpaces(text)).toBe(text);
});
