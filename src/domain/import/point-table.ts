import type { CountryCode } from '../country/country-code';
import { AppError } from '../errors/app-error';
import { isGeographicCrs } from '../geodesy/create-outline';
import { listGrids, listGridsByEpsgCode, type Grid } from '../geodesy/grids';
import { findColumnRole, type ColumnRole } from './header-roles';
import { abbreviateValue } from './imported-shape';
import {
  isNumericCell,
  readCoordinateCells,
  type CellReading,
  type CoordinateColumns,
} from './point-cells';
import { readTable, SAMPLE_ROW_COUNT, type TableRow } from './read-table';

export interface PointTable {
  countryCode: CountryCode;
  /** Empty when no row names the coordinate columns. */
  headings: string[];
  /** The role of each heading. */
  roles: (ColumnRole | null)[];
  /** Every row other than the header and its repeats, including titles. */
  rows: TableRow[];
}

const MAX_HEADING_COUNT = 500;
/** "X2000" is a heading, whereas "E 530000" and "N51.50" are values. */
const MAX_NUMBERED_HEADING_LENGTH = 5;
const AXIS_ROLE_PAIRS: [ColumnRole, ColumnRole][] = [
  ['easting', 'northing'],
  ['x', 'y'],
  ['lon', 'lat'],
  ['grid-reference', 'grid-reference'],
];

function listRoles({ cells }: TableRow): (ColumnRole | null)[] {
  return cells
    .slice(0, MAX_HEADING_COUNT)
    .map((cell) =>
      cell.length > MAX_NUMBERED_HEADING_LENGTH && isNumericCell(cell)
        ? null
        : findColumnRole(cell),
    );
}

function isHeader(row: TableRow): boolean {
  const roles = listRoles(row);
  return AXIS_ROLE_PAIRS.some((pair) => pair.every((role) => roles.includes(role)));
}

export function readPointTable(text: string, countryCode: CountryCode): PointTable {
  const rows = readTable(text);
  const header = rows.slice(0, SAMPLE_ROW_COUNT).find(isHeader);
  if (!header) {
    return { countryCode, headings: [], roles: [], rows };
  }
  return {
    countryCode,
    headings: header.cells,
    roles: listRoles(header),
    rows: rows.filter(({ cells }) => cells.some((cell, index) => cell !== header.cells[index])),
  };
}

export function listColumnIndexes({ roles }: PointTable, role: ColumnRole): number[] {
  return roles.flatMap((columnRole, index) => (columnRole === role ? [index] : []));
}

/** The grids that the row's EPSG cell names, and otherwise those of the table's country. */
function listRowGrids({ countryCode, roles }: PointTable, row: TableRow): readonly Grid[] {
  const epsgCell = row.cells[roles.indexOf('epsg')];
  const epsgCode = Number(epsgCell?.replace(/^epsg:/i, ''));
  if (!epsgCell || isGeographicCrs(epsgCode)) {
    return listGrids(countryCode);
  }
  const grids = listGridsByEpsgCode(epsgCode);
  if (grids.length === 0) {
    const message = `rowNumber=${row.rowNumber} has the unknown epsg=${abbreviateValue(epsgCell)}`;
    throw new AppError('crs-unsupported', message);
  }
  return grids;
}

export function readRow(table: PointTable, row: TableRow, columns: CoordinateColumns): CellReading {
  const grids = columns.notation === 'grid-reference' ? listGrids('GB') : listRowGrids(table, row);
  return readCoordinateCells(row.cells, columns, grids);
}
