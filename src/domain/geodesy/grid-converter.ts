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

const converterCache = new Map<Grid, Promise<GridConverter>>();

/** Names no position, because the message reaches logs and crash reports. */
function createOutsideGridError(grid: Grid): AppError {
  return new AppError('outside-grid', `position is outside epsgCode=${grid.epsgCode}`);
}

/**
 * Without `+towgs84` a definition is only a projection. Calling that directly skips the datum, axis
 * and unit steps of proj4's converter, which take longer than the projection.
 */
function createForwardProjection(definition: string): (position: Position) => Position {
  if (definition.includes('+towgs84')) {
    const { forward } = proj4(definition);
    // The converter throws for a position that is not finite.
    return (position) => (isFinitePosition(position) ? forward(position) : position);
  }
  const projection = new proj4.Proj(definition);
  // The projection overwrites its argument, so one object serves every call.
  const point = { x: 0, y: 0 };
  return (position) => {
    point.x = position[0] * RADIANS_PER_DEGREE;
    point.y = position[1] * RADIANS_PER_DEGREE;
    const gridPoint = projection.forward(point);
    return gridPoint ? [gridPoint.x, gridPoint.y] : [NaN, NaN];
  };
}

async function createGridConverter(grid: Grid, readGridFile: ReadGridFile): Promise<GridConverter> {
  const { definition, bounds, datumGridFileName } = grid;
  const datumGrid = datumGridFileName && parseDatumGrid(await readGridFile(datumGridFileName));
  const forward = createForwardProjection(definition);
  const [west, south, east, north] = bounds;
  const { inverse } = proj4(definition);

  function projectPosition(position: Position): Position {
    const datumPosition = datumGrid ? datumGrid.shiftFromEtrs89(position) : position;
    const gridPosition = forward(datumPosition);
    const easting = gridPosition[0];
    const northing = gridPosition[1];
    if (!(easting >= west && easting <= east && northing >= south && northing <= north)) {
      throw createOutsideGridError(grid);
    }
    return gridPosition;
  }

  function unprojectPosition(gridPosition: Position): Position {
    if (!isInBoundingBox(gridPosition, bounds)) {
      throw createOutsideGridError(grid);
    }
    const datumPosition = inverse(gridPosition);
    const position = datumGrid ? datumGrid.shiftToEtrs89(datumPosition) : datumPosition;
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
  const converter = converterCache.get(grid) ?? createGridConverter(grid, readGridFile);
  converterCache.set(grid, converter);
  try {
    return await converter;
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
