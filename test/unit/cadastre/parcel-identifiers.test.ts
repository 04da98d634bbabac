import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { COUNTRY_CODES } from '@/domain/country/country-code';
import {
  getIdentifierExample,
  isParcelIdentifier,
  normalizeParcelIdentifier,
} from '@/domain/parcel/parcel-identifiers';

describe('normalizeParcelIdentifier', () => {
  it.each([
    ['CH', 'ch 1234 5678 9012', 'CH123456789012'],
    ['CZ', '600001 st.12', '600001-st. 12'],
    ['DE', '05000100200003', '05000100200003______'],
    ['DE', '050001 002 00003/4', '050001-2-3/4'],
    ['ES', '1234567 AB1234C 0001 XY', '1234567AB1234C'],
    ['ES', 'ES.SDGC.CP.10001A00200003', '10001A00200003'],
    ['FI', '5-401-2-13', '00540100020013'],
    ['FR', '36001 a 75', '360010000A0075'],
    ['FR', '2A004 012 AB 0001', '2A004012AB0001'],
    ['FR', '67001 12 345', '67001000120345'],
    ['GB', ' 12345678 ', '12345678'],
    ['LT', '0101/0001:7', '0101/0001:0007'],
    ['NL', 'asd05g01933', 'ASD05 G 1933'],
    ['NO', '301/12/3', '0301-12/3'],
    ['SI', '657-12/4', '657 12/4'],
    ['SK', '800001 12/3', '800001_12/3.C'],
  ])('reads %s "%s" as %s', (countryCode, text, expectedIdentifier) => {
    expect(normalizeParcelIdentifier(text, countryCode)).toBe(expectedIdentifier);
  });

  it('returns null or a spelling that it leaves unchanged, for any edit of an example', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...COUNTRY_CODES),
        fc.nat(20),
        fc.stringMatching(/^[\dA-E ./_'-]{0,2}$/),
        (countryCode, index, insertion) => {
          const example = getIdentifierExample(countryCode);
          const text = example.slice(0, index) + insertion + example.slice(index + 1);
          const identifier = normalizeParcelIdentifier(text, countryCode);

          expect(identifier && normalizeParcelIdentifier(identifier, countryCode)).toBe(identifier);
        },
      ),
      { numRuns: 2000 },
    );
  });
});

describe.each(COUNTRY_CODES)('isParcelIdentifier in %s', (countryCode) => {
  it('accepts the example', () => {
    expect(isParcelIdentifier(getIdentifierExample(countryCode), countryCode)).toBe(true);
  });

  it('rejects localities, postcodes and coordinates', () => {
    const texts = ['', 'Saint-Denis', 'SW1A 1AA', '51.5, -0.12', '530000 180000'];

    expect(texts.filter((text) => isParcelIdentifier(text, countryCode))).toEqual([]);
  });
});
