import type { CountryCode } from '../country/country-code';
import { formatGridPoint, formatLatLon } from '../geodesy/format-coordinate';
import { convertWithinGrid, loadGridConverter, type ReadGridFile } from '../geodesy/grid-converter';
import { listGrids, selectGrid, type Grid } from '../geodesy/grids';
import type { ValidCoordinate } from '../geodesy/parse-coordinate';
import type { LatLon } from '../geometry/geometry-types';

export interface CoordinateMatch {
  point: LatLon;
  /** The coordinate as it was understood, in the copy format. */
  text: string;
  /** Null for degrees. */
  grid: Grid | null;
}

/** The zone of `mapCenter`, or the country's first zone when the map is elsewhere. */
export function getPresetGrid(countryCode: CountryCode, mapCenter: LatLon): Grid {
  return selectGrid(countryCode, mapCenter) ?? listGrids(countryCode)[0];
}

/**
 * The points that `coordinate` can mean; none for values beyond the datum grid. A grid pair does
 * not identify its zone, so it has one match for each zone that contains it, starting with
 * `preferredGrid`.
 */
export async function findCoordinateMatches(
  coordinate: ValidCoordinate,
  preferredGrid: Grid,
  readGridFile: ReadGridFile,
): Promise<CoordinateMatch[]> {
  if (coordinate.kind === 'wgs84') {
    return [{ point: coordinate, text: formatLatLon(coordinate), grid: null }];
  }
  const converters = await Promise.all(
    coordinate.epsgCodes.map((epsgCode) =>
      loadGridConverter(preferredGrid.countryCode, epsgCode, readGridFile),
    ),
  );
  return converters
    .flatMap(({ grid, convertToWgs84 }) => {
      const point = convertWithinGrid(() => convertToWgs84(coordinate));
      return point ? [{ point, text: formatGridPoint(coordinate, grid.epsgCode), grid }] : [];
    })
    .sort(
      (first, second) =>
        Number(second.grid === preferredGrid) - Number(first.grid === preferredGrid),
    );
}
