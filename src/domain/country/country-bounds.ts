import { isInBoundingBox } from '../geometry/bounding-box';
import type { BoundingBox, LatLon } from '../geometry/geometry-types';
import type { CountryCode } from './country-code';

/** From the Azores and the Canary Islands to Svalbard. */
const EUROPE_BOUNDING_BOX: BoundingBox = [-32, 27, 45, 81];

const COUNTRY_BOUNDING_BOXES: Record<CountryCode, BoundingBox> = {
  BE: [2.5, 49.45, 6.45, 51.55],
  CH: [5.9, 45.8, 10.5, 47.85],
  CZ: [12.05, 48.5, 18.9, 51.1],
  DE: [5.85, 47.25, 15.05, 55.1],
  EE: [21.7, 57.5, 28.25, 59.85],
  ES: [-9.35, 35.15, 4.35, 43.85],
  FI: [19.1, 59.7, 31.6, 70.1],
  FR: [-5.2, 41.3, 9.6, 51.1],
  GB: [-8.7, 49.85, 1.8, 60.9],
  HR: [13.45, 42.35, 19.45, 46.6],
  IE: [-10.7, 51.35, -5.95, 55.45],
  IT: [6.6, 35.45, 18.55, 47.1],
  LT: [20.9, 53.85, 26.85, 56.5],
  LU: [5.7, 49.4, 6.55, 50.2],
  LV: [20.9, 55.65, 28.25, 58.1],
  NL: [3.3, 50.7, 7.25, 53.6],
  NO: [4.45, 57.9, 31.2, 71.2],
  PL: [14.1, 49, 24.15, 54.85],
  PT: [-9.6, 36.9, -6.15, 42.2],
  RO: [20.25, 43.6, 29.8, 48.3],
  SI: [13.35, 45.4, 16.65, 46.9],
  SK: [16.8, 47.7, 22.6, 49.65],
};

/** The extent in degrees of the mainland and its nearby islands, without overseas territory. */
export function getCountryBoundingBox(countryCode: CountryCode): BoundingBox {
  return COUNTRY_BOUNDING_BOXES[countryCode];
}

export function isInEurope({ lat, lon }: LatLon): boolean {
  return isInBoundingBox([lon, lat], EUROPE_BOUNDING_BOX);
}
