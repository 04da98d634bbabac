import { describe, expect, it } from 'vitest';
import { parseAngleField } from '@/domain/geodesy/parse-coordinate-fields';
import { parseDecimal } from '@/domain/geodesy/parse-decimal';

describe('parseDecimal', () => {
  it.each([
    ['1.5', 1.5],
    [' -1,5 ', -1.5],
    ['1,234', 1.234],
    ['1,234.5', 1234.5],
    ['1.234.567,8', 1_234_567.8],
    ['1\u00a0234,5', 1234.5],
  ])('reads %j', (text, expectedValue) => {
    expect(parseDecimal(text)).toBe(expectedValue);
  });

  it.each(['', '-', '1e3', '0x10', '12abc', '1,23,4', '1.234.5', '9'.repeat(400)])(
    'rejects %j',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe('parseAngleField', () => {
  it('accepts a value whose fraction is still being typed', () => {
    expect(parseAngleField('51.', 'lat')).toEqual({ kind: 'valid', value: 51 });
  });

  it('applies the range of its axis', () => {
    expect(parseAngleField('120', 'lon').kind).toBe('valid');
    expect(parseAngleField('120', 'lat').reason).toBe('latitude-out-of-range');
  });

  it('rejects the hemisphere of the other axis', () => {
    expect(parseAngleField('0.12 W', 'lat').reason).toBe('conflicting-directions');
  });
});
