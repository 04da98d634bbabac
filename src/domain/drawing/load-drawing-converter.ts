import { findCountryAtPoint } from '../country/find-country';
import {
  loadGridConverter,
  type GridConverter,
  type ReadGridFile,
} from '../geodesy/grid-converter';
import { selectGrid, type GridReference } from '../geodesy/grids';
import type { LatLon } from '../geometry/geometry-types';

/** The national grid at the first point; null without points or outside the supported grids. */
export function selectDrawingGrid(points: readonly LatLon[]): GridReference | null {
  const countryCode = points.length > 0 ? findCountryAtPoint(points[0]) : null;
  const grid = countryCode && selectGrid(countryCode, points[0]);
  return grid && { countryCode: grid.countryCode, epsgCode: grid.epsgCode };
}

/** The converter for `measureDrawing`. Omit `grid` to select it from the first point. */
export async function loadDrawingConverter(
  {
    points,
    grid = selectDrawingGrid(points),
  }: { points: readonly LatLon[]; grid?: GridReference | null },
  readGridFile: ReadGridFile,
): Promise<GridConverter | null> {
  return grid && loadGridConverter(grid.countryCode, grid.epsgCode, readGridFile);
}
