import proj4 from 'proj4';
import type { CountryCode } from '../country/country-code';
import { AppError, hasErrorCode } from '../errors/app-error';
import { isInBoundingBox } from '../geometry/bounding-box';
import type { Position } from '../geometry/geometry-types';
import { toGridPoint, toGridPosition, toLatLon, toLonLatPosition } from '../geometry/positions';
import { getGrid, type Grid } from './grids';
import type { PlaneConverter } from './local-converter';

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

const converterCache = new Map<Grid, Promise<GridConverter>>();

function createOutsideGridError(position: Position, grid: Grid): AppError {
  const message = `position=[${position.join(', ')}] is outside epsgCode=${grid.epsgCode}`;
  return new AppError('outside-grid', message);
}

/** proj4 returns NaN outside a datum grid, but throws on its edge and for non-finite input. */
function transformPosition(
  transform: (position: Position) => Position,
  position: Position,
): Position {
  try {
    return transform(position);
  } catch {
    return [NaN, NaN];
  }
}

async function createGridConverter(grid: Grid, readGridFile: ReadGridFile): Promise<GridConverter> {
  // proj4 resolves `+nadgrids` when it parses the definition, so the datum grid comes first.
  if (grid.datumGrid) {
    proj4.nadgrid(grid.datumGrid.key, await readGridFile(grid.datumGrid.fileName));
  }
  const { forward, inverse } = proj4(grid.definition);

  function projectPosition(position: Position): Position {
    const gridPosition = transformPosition(forward, position);
    if (!isInBoundingBox(gridPosition, grid.bounds)) {
      throw createOutsideGridError(position, grid);
    }
    return gridPosition;
  }

  function unprojectPosition(gridPosition: Position): Position {
    const position =
      isInBoundingBox(gridPosition, grid.bounds) && transformPosition(inverse, gridPosition);
    if (!position || !Number.isFinite(position[0] + position[1])) {
      throw createOutsideGridError(gridPosition, grid);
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
