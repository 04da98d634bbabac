import proj4 from 'proj4';
import type { CountryCode } from '../country/country-code';
import { AppError, hasErrorCode } from '../errors/app-error';
import { isInBoundingBox } from '../geometry/bounding-box';
import type { Position } from '../geometry/geometry-types';
import {
  isFinitePosition,
  toGridPoint,
  toGridPosition,
  toLatLon,
  toLonLatPosition,
} from '../geometry/positions';
import { parseDatumGrid } from './datum-grid';
import { getGrid, type Grid } from './grids';
import type { PlaneConverter } from '../geometry/local-converter';

/** Resolves to the content of a file in `assets/grids/`. */
export type ReadGridFile = (fileName: string) => Promise<ArrayBuffer>;

/** Every method throws `outside-grid` for a point beyond the grid's bounds or its datum grid. */
export interface GridConverter extends PlaneConverter {
  grid: Grid;
  /** `[lon, lat]` to `[easting, northing]`. */
  projectPosition(position: Position): Position;
  /** `[easting, northing]` to `[lon, lat]`. */
  unprojectPosition(position: Position): Position;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
const INVALID_POINT = { x: NaN, y: NaN };

const converterCache = new Map<Grid, GridConverter | Promise<GridConverter>>();

/** Names no position, because the message reaches logs and crash reports. */
function createOutsideGridError(grid: Grid): AppError {
  return new AppError('outside-grid', `position is outside epsgCode=${grid.epsgCode}`);
}

async function createGridConverter(grid: Grid, readGridFile: ReadGridFile): Promise<GridConverter> {
  const { definition, bounds, datumGridFileName } = grid;
  const datumGrid = datumGridFileName
    ? parseDatumGrid(await readGridFile(datumGridFileName))
    : null;
  const [west, south, east, north] = bounds;
  const { forward, inverse } = proj4(definition);
  // Without `+towgs84` a definition is only a projection. Calling that directly skips the datum,
  // axis and unit steps of proj4's converter, which take longer than the projection.
  const projection = definition.includes('+towgs84') ? null : new proj4.Proj(definition);
  // The datum grid and the projection overwrite their argument, so one object serves every call.
  const point = { x: 0, y: 0 };

  function projectPosition(position: Position): Position {
    point.x = position[0];
    point.y = position[1];
    datumGrid?.shiftFromEtrs89(point);
    let gridPoint;
    if (projection) {
      point.x *= RADIANS_PER_DEGREE;
      point.y *= RADIANS_PER_DEGREE;
      gridPoint = projection.forward(point);
    } else if (Number.isFinite(point.x + point.y)) {
      // The converter throws for a point that is not finite.
      gridPoint = forward(point);
    }
    const { x: easting, y: northing } = gridPoint ?? INVALID_POINT;
    if (!(easting >= west && easting <= east && northing >= south && northing <= north)) {
      throw createOutsideGridError(grid);
    }
    return [easting, northing];
  }

  function unprojectPosition(gridPosition: Position): Position {
    if (!isInBoundingBox(gridPosition, bounds)) {
      throw createOutsideGridError(grid);
    }
    const datumPoint = inverse({ x: gridPosition[0], y: gridPosition[1] });
    datumGrid?.shiftToEtrs89(datumPoint);
    const position: Position = [datumPoint.x, datumPoint.y];
    if (!isFinitePosition(position)) {
      throw createOutsideGridError(grid);
    }
    return position;
  }

  return {
    grid,
    projectPosition,
    unprojectPosition,
    convertToGrid: (point) => toGridPoint(projectPosition(toLonLatPosition(point))),
    convertToWgs84: (point) => toLatLon(unprojectPosition(toGridPosition(point))),
  };
}

/** Reads a datum grid once and caches the converter. A failed read is retried by the next call. */
export async function loadGridConverter(
  countryCode: CountryCode,
  epsgCode: number,
  readGridFile: ReadGridFile,
): Promise<GridConverter> {
  const grid = getGrid(countryCode, epsgCode);
  const cachedConverter = converterCache.get(grid);
  if (cachedConverter) {
    return cachedConverter;
  }
  const creation = createGridConverter(grid, readGridFile);
  converterCache.set(grid, creation);
  try {
    const converter = await creation;
    converterCache.set(grid, converter);
    return converter;
  } catch (error) {
    converterCache.delete(grid);
    throw error;
  }
}

/** Returns the result of `convert`, or null when it meets a point outside the grid. */
export function convertWithinGrid<Result>(convert: () => Result): Result | null {
  try {
    return convert();
  } catch (error) {
    if (hasErrorCode(error, 'outside-grid')) {
      return null;
    }
    throw error;
  }
}
