import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { expandBoundingBox, isInBoundingBox } from '../geometry/bounding-box';
import type { BoundingBox, LatLon, Ring } from '../geometry/geometry-types';
import { toLonLatPosition } from '../geometry/positions';
import countryBorders from './country-borders.json';
import type { CountryCode } from './country-code';

interface CountryPolygon {
  countryCode: CountryCode;
  boundingBox: BoundingBox;
  rings: Ring[];
}

/** Written by `scripts/build/extract-country-borders.ts`. */
const COUNTRY_POLYGONS = countryBorders.polygons as CountryPolygon[];
const BORDER_SEARCH_DISTANCES_M = [0, 500, 1500, 4000];

/**
 * Returns null outside the supported countries. The country polygons include coastal water and
 * are generalised, so the result can be the adjacent country near a border.
 */
export function findCountryAtPoint(point: LatLon): CountryCode | null {
  const position = toLonLatPosition(point);
  const polygon = COUNTRY_POLYGONS.find(
    ({ boundingBox, rings }) =>
      isInBoundingBox(position, boundingBox) &&
      booleanPointInPolygon(position, { type: 'Polygon', coordinates: rings }),
  );
  return polygon?.countryCode ?? null;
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
