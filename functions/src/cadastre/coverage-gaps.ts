import type { CountryCode } from '@/domain/country/country-code';
import { isInBoundingBox } from '@/domain/geometry/bounding-box';
import type { BoundingBox, LatLon } from '@/domain/geometry/geometry-types';
import { toLonLatPosition } from '@/domain/geometry/positions';

const COVERAGE_GAPS: Partial<Record<CountryCode, BoundingBox[]>> = {
  // Bavaria and Bremen.
  DE: [
    [8.97, 47.27, 13.84, 50.57],
    [8.48, 53.01, 8.99, 53.61],
  ],
  // The Basque Country and Navarre.
  ES: [
    [-3.45, 43.15, -3.15, 43.3],
    [-3.15, 42.8, -1.3, 43.46],
    [-2.92, 42.5, -1.1, 43.05],
    [-2.05, 42.33, -1.3, 42.5],
    [-1.72, 41.95, -1.3, 42.33],
    [-1.1, 42.65, -0.8, 43.05],
  ],
  // Northern Ireland.
  GB: [[-8.2, 54.02, -5.42, 55.26]],
  // Trento and Bolzano.
  IT: [[10.38, 45.67, 12.48, 47.1]],
  // The cadastre exists for only part of the mainland, and not for the islands.
  PT: [[-31.5, 29.8, -6.1, 42.2]],
};

/** The boxes are approximate, so they only explain an empty result and never prevent a query. */
export function isInCoverageGap(countryCode: CountryCode, point: LatLon): boolean {
  const gaps = COVERAGE_GAPS[countryCode] ?? [];
  return gaps.some((box) => isInBoundingBox(toLonLatPosition(point), box));
}
