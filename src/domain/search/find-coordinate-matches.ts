import type { CountryCode } from '../country/country-code';
import { formatGridPoint, formatLatLon } from '../geodesy/format-coordinate';
import { convertWithinGrid, loadGridConverter, type ReadGridFile } from '../geodesy/grid-converter';
import { selectGrid, type Grid } from '../geodesy/grids';
import { parseCoordinate } from '../geodesy/parse-coordinate';
import type { LatLon } from '../geometry/geometry-types';

export interface CoordinateMatch {
  point: LatLon;
  /** The coordinate as it was understood, in the copy format. */
  text: string;
  /** Null for degrees. */
  grid: Grid | null;
}

export interface SearchQuery {
  text: string;
  countryCode: CountryCode;
  mapCenter: LatLon;
}

/**
 * The points that `text` can mean. A grid pair does not identify its zone, so it has one match for
 * each zone that contains it, starting with the zone of `mapCenter`.
 */
export async function findCoordinateMatches(
  { text, countryCode, mapCenter }: SearchQuery,
  readGridFile: ReadGridFile,
): Promise<CoordinateMatch[]> {
  const coordinate = parseCoordinate(text, countryCode);
  if (coordinate.kind === 'invalid') {
    return [];
  }
  if (coordinate.kind === 'wgs84') {
    return [{ point: coordinate, text: formatLatLon(coordinate), grid: null }];
  }
  const converters = await Promise.all(
    coordinate.epsgCodes.map((epsgCode) => loadGridConverter(countryCode, epsgCode, readGridFile)),
  );
  const mapGrid = selectGrid(countryCode, mapCenter);
  return converters
    .flatMap(({ grid, convertToWgs84 }) => {
      const point = convertWithinGrid(() => convertToWgs84(coordinate));
      return point ? [{ point, text: formatGridPoint(coordinate, grid.epsgCode), grid }] : [];
    })
    .sort((first, second) => Number(second.grid === mapGrid) - Number(first.grid === mapGrid));
}
