import { iso1A2Code } from '@rapideditor/country-coder';
import { expandBoundingBox } from '../geometry/bounding-box';
import type { LatLon } from '../geometry/geometry-types';
import { COUNTRY_CODES, type CountryCode } from './country-code';

/** Territories with their own ISO code that a supported country's cadastre covers. */
const COUNTRIES_BY_TERRITORY: Partial<Record<string, CountryCode>> = {
  AX: 'FI',
  BL: 'FR',
  EA: 'ES',
  FX: 'FR',
  GF: 'FR',
  GP: 'FR',
  IC: 'ES',
  MF: 'FR',
  MQ: 'FR',
  RE: 'FR',
  SJ: 'NO',
  YT: 'FR',
};

const BORDER_SEARCH_DISTANCES_M = [0, 500, 1500, 4000];

/**
 * Returns null outside the supported countries. The country polygons include coastal water and
 * are generalised, so the result can be the adjacent country near a border.
 */
export function findCountryAtPoint({ lat, lon }: LatLon): CountryCode | null {
  const territoryCode = iso1A2Code([lon, lat], { level: 'territory' }) ?? '';
  return (
    COUNTRIES_BY_TERRITORY[territoryCode] ??
    COUNTRY_CODES.find((countryCode) => countryCode === territoryCode) ??
    null
  );
}

/** The supported countries that may contain `point`, nearest first. One, away from borders. */
export function findCountriesNearPoint({ lat, lon }: LatLon): CountryCode[] {
  const samplePoints = BORDER_SEARCH_DISTANCES_M.flatMap((distanceM) => {
    const [west, south, east, north] = expandBoundingBox([lon, lat, lon, lat], distanceM);
    return [south, lat, north].flatMap((sampleLat) =>
      [west, lon, east].map((sampleLon) => ({ lat: sampleLat, lon: sampleLon })),
    );
  });
  const countryCodes = new Set(samplePoints.map(findCountryAtPoint));
  return [...countryCodes].filter((countryCode) => countryCode !== null);
}
