import type { CountryCode } from '../country/country-code';
import { AppError } from '../errors/app-error';
import { listGrids, selectGrid, type Grid } from '../geodesy/grids';
import { matchGridPoint } from '../geodesy/written-grid-values';
import { computeBoundingBox, getBoundingBoxCenter } from '../geometry/bounding-box';
import type { Position } from '../geometry/geometry-types';
import { toGridPoint } from '../geometry/positions';
import { roundDecimal } from '../round-decimal';
import { DEGREES_CRS, type FileCrs } from './file-crs';
import { classifyMisfit, isLocalPosition } from './grid-misfit';
import type { GeometryPart } from './source-layer';

/** A site plan in metres spans more units than this, and a farm in degrees fewer. */
const MAX_EXTENT_DEG = 1;

function areDegreesInCountry(parts: readonly GeometryPart[], countryCode: CountryCode): boolean {
  const boundingBox = computeBoundingBox(
    parts.flatMap(({ rings }) => rings[0].map(({ position }) => position)),
  );
  const [west, south, east, north] = boundingBox;
  return (
    Math.max(east - west, north - south) < MAX_EXTENT_DEG &&
    selectGrid(countryCode, getBoundingBoxCenter(boundingBox)) !== null
  );
}

function isInGrid(position: Position, grid: Grid): boolean {
  return (
    !isLocalPosition(position, grid.countryCode) &&
    matchGridPoint(toGridPoint(position), [grid]) !== null
  );
}

/** For parts without a declared CRS: degrees, or the country's grids that contain most of them. */
export function inferCrs(parts: readonly GeometryPart[], countryCode: CountryCode): FileCrs {
  if (parts.length === 0 || areDegreesInCountry(parts, countryCode)) {
    return DEGREES_CRS;
  }
  const positions = parts.map(({ rings }) => rings[0][0].position);
  const fits = listGrids(countryCode)
    .map((grid) => ({ grid, misfits: positions.filter((position) => !isInGrid(position, grid)) }))
    .sort((first, second) => first.misfits.length - second.misfits.length);
  const [{ grid: bestGrid, misfits }] = fits;
  if (misfits.length > positions.length / 2) {
    const value = misfits[0].map((coordinate) => roundDecimal(coordinate, 3)).join('; ');
    throw new AppError(
      classifyMisfit(misfits[0], countryCode),
      `value="${value}" is in no grid of countryCode=${countryCode}`,
      { details: { value } },
    );
  }
  const bestFits = fits.filter((fit) => fit.misfits.length === misfits.length);
  return { name: bestGrid.name, grids: bestFits.map(({ grid }) => grid) };
}
