import type { CountryCode } from '../country/country-code';
import { findCountryAtPoint } from '../country/find-country';
import { doBoundingBoxesIntersect, getBoundingBoxCenter } from '../geometry/bounding-box';
import type { BoundingBox } from '../geometry/geometry-types';

/**
 * Boxes that together contain each part of a country that has its own services. They overlap near
 * borders, where the services of both sides are therefore consulted.
 */
const SUBDIVISION_BOXES = {
  'BE-VLG': [[2.5, 50.67, 5.93, 51.52]],
  'BE-WAL': [[2.83, 49.48, 6.42, 50.83]],
  'DE-BB': [[11.25, 51.34, 14.78, 53.57]],
  'DE-BE': [[13.07, 52.32, 13.78, 52.69]],
  'DE-BW': [[7.5, 47.52, 10.51, 49.8]],
  'DE-BY': [[8.96, 47.26, 13.85, 50.58]],
  'DE-HB': [[8.47, 53, 9, 53.62]],
  'DE-HE': [[7.76, 49.38, 10.25, 51.67]],
  'DE-HH': [[9.72, 53.38, 10.34, 53.75]],
  'DE-MV': [[10.58, 53.1, 14.43, 54.7]],
  'DE-NI': [[6.6, 51.28, 11.61, 53.9]],
  'DE-NW': [[5.85, 50.31, 9.47, 52.54]],
  'DE-RP': [[6.1, 48.95, 8.52, 50.95]],
  'DE-SH': [[7.85, 53.35, 11.33, 55.07]],
  'DE-SL': [[6.34, 49.1, 7.42, 49.65]],
  'DE-SN': [[11.86, 50.16, 15.05, 51.7]],
  'DE-ST': [[10.55, 50.92, 13.2, 53.05]],
  'DE-TH': [[9.86, 50.19, 12.67, 51.66]],
  'GB-ENG': [
    [-6.5, 49.8, 1.8, 51.35],
    [-3.25, 51.35, 1.8, 53.6],
    [-3.7, 53.6, 0.3, 55.2],
    [-2.72, 55.2, -1.4, 55.82],
  ],
  'GB-SCT': [
    [-5.3, 54.6, -3.5, 54.94],
    [-8.7, 54.94, -2.02, 56],
    [-8.7, 56, -0.7, 61],
  ],
  'GB-WLS': [[-5.7, 51.36, -2.64, 53.46]],
} satisfies Record<`${CountryCode}-${string}`, BoundingBox[]>;

type Subdivision = keyof typeof SUBDIVISION_BOXES;
const SUBDIVISIONS = Object.keys(SUBDIVISION_BOXES) as Subdivision[];

/** The area that a source covers. Subdivisions have ISO 3166-2 codes. */
export type Region = 'world' | CountryCode | Subdivision;

/** The country, and those of its subdivisions that `box` may touch. */
export function findCountryRegions(countryCode: CountryCode, box: BoundingBox): Region[] {
  const subdivisions = SUBDIVISIONS.filter(
    (subdivision) =>
      subdivision.startsWith(countryCode) &&
      SUBDIVISION_BOXES[subdivision].some((otherBox) => doBoundingBoxesIntersect(otherBox, box)),
  );
  return [countryCode, ...subdivisions];
}

/** The regions at the centre and the corners of a tile's or a parcel's bounding box. */
export function findRegions(box: BoundingBox): Region[] {
  const [west, south, east, north] = box;
  const points = [
    getBoundingBoxCenter(box),
    ...[west, east].flatMap((lon) => [south, north].map((lat) => ({ lon, lat }))),
  ];
  const countryCodes = [...new Set(points.map(findCountryAtPoint))].filter((code) => code !== null);
  return ['world', ...countryCodes.flatMap((countryCode) => findCountryRegions(countryCode, box))];
}

export function hasCommonRegion(first: readonly Region[], second: readonly Region[]): boolean {
  return first.some((region) => second.includes(region));
}
