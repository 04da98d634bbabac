import { iso1A2Code } from '@rapideditor/country-coder';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getCountryBoundingBox } from '@/domain/country/country-bounds';
import { COUNTRY_CODES } from '@/domain/country/country-code';
import { findCountriesNearPoint, findCountryAtPoint } from '@/domain/country/find-country';
import { readCsvRecords } from '../../support/read-csv';

describe('findCountryAtPoint', () => {
  it.each([
    ['London', 51.5, -0.12, 'GB'],
    ['Paris', 48.86, 2.35, 'FR'],
    ['Réunion', -21.1, 55.5, 'FR'],
    ['Gran Canaria', 28, -15.5, 'ES'],
    ['Åland', 60.1, 19.9, 'FI'],
    ['the Isle of Man', 54.2, -4.5, null],
    ['Vienna', 48.2, 16.37, null],
    ['the Atlantic', 45, -30, null],
  ])('resolves %s', (_name, lat, lon, expectedCountryCode) => {
    expect(findCountryAtPoint({ lat, lon })).toBe(expectedCountryCode);
  });

  it.each(COUNTRY_CODES)('agrees with country-coder within the bounds of %s', (countryCode) => {
    const [west, south, east, north] = getCountryBoundingBox(countryCode);
    const fractions = fc.nat(10_000).map((step) => step / 10_000);
    // Metropolitan France, Åland, Ceuta and Melilla have their own codes.
    const territoryCodes = { FR: ['FR', 'FX'], FI: ['FI', 'AX'], ES: ['ES', 'EA'] }[
      countryCode
    ] ?? [countryCode];
    fc.assert(
      fc.property(fractions, fractions, (x, y) => {
        const [lon, lat] = [west + x * (east - west), south + y * (north - south)];
        const isExpected = territoryCodes.includes(iso1A2Code([lon, lat], { level: 'territory' }));
        expect(findCountryAtPoint({ lat, lon }) === countryCode).toBe(isExpected);
      }),
    );
  });
});

describe('findCountriesNearPoint', () => {
  it('returns one country away from borders', () => {
    expect(findCountriesNearPoint({ lat: 48.86, lon: 2.35 })).toEqual(['FR']);
  });

  it('returns all three countries at the Vaals tripoint', () => {
    expect(findCountriesNearPoint({ lat: 50.7544, lon: 6.0209 }).sort()).toEqual([
      'BE',
      'DE',
      'NL',
    ]);
  });

  it('includes the country of every reference point', () => {
    const missedPoints = readCsvRecords('test/fixtures/grids/reference-points.csv').filter(
      ({ etrs89_lat: lat, etrs89_lon: lon, country }) =>
        !findCountriesNearPoint({ lat, lon }).includes(country),
    );
    expect(missedPoints).toEqual([]);
  });
});
