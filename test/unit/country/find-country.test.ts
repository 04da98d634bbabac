import { describe, expect, it } from 'vitest';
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
