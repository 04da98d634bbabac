import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { COUNTRY_CODES } from '@/domain/country/country-code';
import {
  getIdentifierExample,
  matchesParcelIdentifier,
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

  it.each([
    ['GB', 'Land Registry-INSPIRE ID 37380962', '37380962'],
    ['GB', 'INSPIRE ID 37380962', '37380962'],
    ['GB', 'Land Registry INSPIRE ID: "37380962".', '37380962'],
    ['GB', '(37380962),', '37380962'],
    ['ES', 'Ref. catastral: 1234567AB1234C', '1234567AB1234C'],
    ['FR', 'Parcelle n° 36001 A 75.', '360010000A0075'],
    ['NL', 'perceel ASD05 G 1933;', 'ASD05 G 1933'],
    ['PL', 'Identyfikator działki 300901_1.0001.47/2.', '300901_1.0001.47/2'],
    ['EE', 'Katastritunnus: 78401:101:7194', '78401:101:7194'],
  ])('ignores the label and punctuation of %s %j', (countryCode, text, expectedIdentifier) => {
    expect(normalizeParcelIdentifier(text, countryCode)).toBe(expectedIdentifier);
  });

  it.each([
    ['DE', '145511-00166/0017', '145511-166/17'],
    ['DE', '145511-000-00166/0000', '145511-166'],
    ['CZ', '600001-0845/06', '600001-845/6'],
    ['NO', '0301-0012/0003/0/0', '0301-12/3'],
    ['PL', '300901_1.1.047/02', '300901_1.0001.47/2'],
    ['SI', '0657 0012/4', '657 12/4'],
  ])('removes the padding of %s %j', (countryCode, text, expectedIdentifier) => {
    expect(normalizeParcelIdentifier(text, countryCode)).toBe(expectedIdentifier);
  });

  it('does not take a street name for a label', () => {
    expect(normalizeParcelIdentifier('Main Street 12', 'IE')).toBeNull();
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

describe('matchesParcelIdentifier', () => {
  function isMatch(countryCode, text, inspireId, nationalReference) {
    const identifier = normalizeParcelIdentifier(text, countryCode);
    return matchesParcelIdentifier({ countryCode, inspireId, nationalReference }, identifier);
  }

  it.each([
    ['DE', '140415___00532000c01', '140415___00532000c01', '140415-532/c'],
    ['DE', '140415-532c', '140415___00532000c01', '140415-532/c'],
    ['DE', '145511000001660017', '145511___00166001702', '145511-166/17'],
    ['PL', '300901_1.0001.47/2', '300901_1.0001.AR_2.47/2', undefined],
  ])('matches %s %s with the parcel %s', (...testCase) => {
    expect(isMatch(...testCase)).toBe(true);
  });

  it.each([
    ['DE', '140415-532', '140415___00532000c01', '140415-532/c'],
    ['DE', '145511___00166001701', '145511___00166001702', '145511-166/17'],
    ['PL', '300901_1.0001.AR_1.47/2', '300901_1.0001.AR_2.47/2', undefined],
  ])('does not match %s %s with the parcel %s', (...testCase) => {
    expect(isMatch(...testCase)).toBe(false);
  });
});

describe.each(COUNTRY_CODES)('normalizeParcelIdentifier in %s', (countryCode) => {
  it('accepts the example', () => {
    expect(
      normalizeParcelIdentifier(getIdentifierExample(countryCode), countryCode),
    ).not.toBeNull();
  });

  it('rejects localities, postcodes and coordinates', () => {
    const texts = ['', 'Saint-Denis', 'SW1A 1AA', '51.5, -0.12', '530000 180000'];

    expect(texts.filter((text) => normalizeParcelIdentifier(text, countryCode))).toEqual([]);
  });
});
