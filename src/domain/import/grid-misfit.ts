import { COUNTRY_CODES, type CountryCode } from '../country/country-code';
import { listGrids } from '../geodesy/grids';
import { matchGridPoint } from '../geodesy/written-grid-values';
import { isInBoundingBox } from '../geometry/bounding-box';
import type { BoundingBox, Position } from '../geometry/geometry-types';
import { toGridPoint } from '../geometry/positions';

/** Site grids start at round values such as 1,000 or 10,000, where no national grid has its land. */
const MAX_LOCAL_VALUE_M = 50_000;
/**
 * Portugal's grid has its origin on land, so only values that could be degrees are refused. The
 * preview asks about the others.
 */
const MAX_PORTUGUESE_LOCAL_VALUE_M = 360;

/** Older grids whose values are also valid in the current grid of another country. */
const OLDER_GRID_BOUNDS: Partial<Record<CountryCode, BoundingBox>> = {
  /** LV03 */
  CH: [480_000, 70_000, 840_000, 300_000],
  /** Gauss-Krüger */
  DE: [2_400_000, 5_200_000, 5_600_000, 6_150_000],
  /** NTF Lambert */
  FR: [0, 0, 1_250_000, 4_400_000],
  /** Gauss-Krüger */
  HR: [5_300_000, 4_650_000, 6_700_000, 5_200_000],
  /** Irish Grid */
  IE: [0, 0, 400_000, 470_000],
  /** Gauss-Boaga */
  IT: [1_300_000, 3_900_000, 2_850_000, 5_250_000],
};

export type MisfitCode = 'import-grid-local' | 'import-grid-unknown' | 'import-outside-country';

export function mayBeLocalPosition([x, y]: Position): boolean {
  return Math.max(Math.abs(x), Math.abs(y)) <= MAX_LOCAL_VALUE_M;
}

export function isLocalPosition(position: Position, countryCode: CountryCode): boolean {
  const maxValueM = countryCode === 'PT' ? MAX_PORTUGUESE_LOCAL_VALUE_M : MAX_LOCAL_VALUE_M;
  return Math.abs(position[0]) <= maxValueM && Math.abs(position[1]) <= maxValueM;
}

/** The likely reason why a position without a declared CRS is in no grid of the country. */
export function classifyMisfit(position: Position, countryCode: CountryCode): MisfitCode {
  if (isLocalPosition(position, countryCode)) {
    return 'import-grid-local';
  }
  const olderBounds = OLDER_GRID_BOUNDS[countryCode];
  const isInOlderGrid = olderBounds && isInBoundingBox(position, olderBounds);
  const isInAnyGrid = matchGridPoint(toGridPoint(position), COUNTRY_CODES.flatMap(listGrids));
  return isInAnyGrid && !isInOlderGrid ? 'import-outside-country' : 'import-grid-unknown';
}
