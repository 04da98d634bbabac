import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Polygon } from 'geojson';
import type { CountryCode } from '@/domain/country/country-code';
import type { LatLon, Ring } from '@/domain/geometry/geometry-types';
import { toLonLatPosition } from '@/domain/geometry/positions';
import { createBoxPolygon } from '../../../src/domain/formats/polygon-geometry';

// Each ring runs midway between the GeoNames towns on either side of the region's border, so it is
// accurate to a few kilometres. It extends beyond coasts and national borders.

// prettier-ignore
const BAVARIA: Ring = [
  [9.57, 47.58], [10.14, 47.71], [10.14, 48.11], [9.97, 48.35], [10.28, 48.5], [10.3, 48.72],
  [10.44, 48.69], [10.41, 48.99], [10.09, 49.25], [10.11, 49.48], [9.96, 49.44], [9.77, 49.71],
  [9.47, 49.77], [9.44, 49.66], [9.14, 49.57], [9.02, 50.11], [9.45, 50.18], [9.74, 50.45],
  [9.95, 50.41], [10.11, 50.54], [10.29, 50.54], [10.75, 50.21], [10.94, 50.38], [11.25, 50.28],
  [11.21, 50.48], [11.45, 50.51], [11.57, 50.37], [12, 50.42], [12.41, 50.11], [12.74, 50.16],
  [13.56, 49.85], [14.32, 49.79], [14.32, 47.06], [9.15, 47.06], [9.57, 47.58],
];

// prettier-ignore
const BASQUE_COUNTRY_AND_NAVARRE: Ring = [
  [-2.77, 42.65], [-2.93, 42.65], [-2.97, 42.8], [-3.16, 42.77], [-3.26, 42.87], [-3.27, 42.93],
  [-2.91, 42.85], [-2.94, 42.93], [-3.19, 43], [-3.16, 43.12], [-3.32, 43.18], [-3.42, 43.12],
  [-3.57, 43.18], [-3.31, 43.26], [-3.15, 43.37], [-3.1, 43.47], [-3.14, 43.78], [-0.4, 43.78],
  [-0.4, 43.57], [-0.59, 43.03], [-1.36, 42.44], [-1.36, 42.33], [-1.45, 42.25], [-1.28, 42.04],
  [-1.43, 41.95], [-1.39, 41.91], [-1.58, 41.9], [-1.66, 41.97], [-1.83, 41.97], [-1.94, 42.06],
  [-1.89, 42.15], [-1.73, 42.14], [-1.71, 42.19], [-2.11, 42.36], [-2.13, 42.45], [-2.2, 42.39],
  [-2.31, 42.49], [-2.6, 42.47], [-2.72, 42.53], [-2.71, 42.67], [-2.8, 42.57], [-2.77, 42.65],
];

// prettier-ignore
const WALES: Ring = [
  [-5.35, 51.1], [-5.79, 51.06], [-5.79, 53.3], [-5.19, 53.76], [-3.71, 53.76], [-3.39, 53.55],
  [-3.28, 53.38], [-2.95, 53.18], [-3, 53.13], [-2.91, 53.13], [-2.78, 52.95], [-2.78, 52.92],
  [-2.91, 52.94], [-3.21, 52.88], [-3.15, 52.8], [-2.99, 52.74], [-3.05, 52.69], [-3.02, 52.59],
  [-3.17, 52.5], [-3.19, 52.4], [-3.01, 52.38], [-2.96, 52.24], [-3.17, 52.23], [-3.19, 52.19],
  [-3.06, 52.06], [-3.13, 51.95], [-2.93, 51.85], [-2.89, 51.93], [-2.8, 51.95], [-2.87, 51.85],
  [-2.66, 51.81], [-2.59, 51.63], [-2.74, 51.53], [-3.03, 51.44], [-3.23, 51.28], [-3.96, 51.4],
  [-4.5, 51.4], [-5.35, 51.1],
];

// prettier-ignore
const TRENTO_AND_BOLZANO: Ring = [
  [10.48, 45.96], [10.63, 46.21], [10.53, 46.37], [10.61, 46.47], [10.3, 46.6], [10.18, 46.78],
  [9.94, 46.93], [9.94, 47.39], [12.89, 47.39], [12.89, 47.11], [12.65, 46.78], [12.38, 46.62],
  [12.07, 46.63], [11.87, 46.49], [11.88, 46.43], [11.77, 46.39], [11.75, 46.28], [12.03, 46.19],
  [11.86, 46.1], [11.7, 46.1], [11.71, 45.97], [11.44, 45.96], [11.34, 45.91], [11.22, 45.93],
  [11.18, 45.75], [10.96, 45.68], [10.86, 45.73], [10.82, 45.85], [10.53, 45.78], [10.48, 45.96],
];

const COVERAGE_GAPS: Partial<Record<CountryCode, Polygon[]>> = {
  DE: [{ type: 'Polygon', coordinates: [BAVARIA] }],
  ES: [{ type: 'Polygon', coordinates: [BASQUE_COUNTRY_AND_NAVARRE] }],
  // The box is Northern Ireland.
  GB: [{ type: 'Polygon', coordinates: [WALES] }, createBoxPolygon([-8.2, 54.02, -5.42, 55.26])],
  IT: [{ type: 'Polygon', coordinates: [TRENTO_AND_BOLZANO] }],
  // The cadastre exists for only part of the mainland, and not for the islands.
  PT: [createBoxPolygon([-31.5, 29.8, -6.1, 42.2])],
};

/** The gaps are approximate, so they only explain an empty result and never prevent a query. */
export function isInCoverageGap(countryCode: CountryCode, point: LatLon): boolean {
  const gaps = COVERAGE_GAPS[countryCode] ?? [];
  return gaps.some((gap) => booleanPointInPolygon(toLonLatPosition(point), gap));
}
