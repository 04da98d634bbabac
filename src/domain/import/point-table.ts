import type { CountryCode } from '../country/country-code';
import { AppError } from '../errors/app-error';
import { isGeographicCrs } from '../geodesy/create-outline';
import { listGrids, listGridsByEpsgCode, type Grid } from '../geodesy/grids';
import { findColumnRole, type ColumnRole } from './header-roles';
import { abbreviateValue } from './imported-shape';
import {
  listPointCells,
  readCoordinateCells,
  type CellReading,
  type CoordinateColumns,
} from './point-cells';
import { readTable, SAMPLE_ROW_COUNT, type TableRow } from './read-table';

export interface PointTable {
  countryCode: CountryCode;
  /** Null when no row names the coordinate columns. */
  headerRowNumber: number | null;
  headings: string[];
  /** The role of each heading. */
  roles: (ColumnRole | null)[];
  /** Every row other than the header and its repeats, including titles. */
  rows: TableRow[];
}

/** Such as "X2000", which would otherwise be read as a labelled value. */
const NUMBERED_HEADING = /^[a-z]+ ?\d{1,4}$/i;
const AXIS_ROLE_PAIRS: [ColumnRole, ColumnRole][] = [
  ['easting', 'northing'],
  ['x', 'y'],
  ['lon', 'lat'],
  ['grid-reference', 'grid-reference'],
];

function listRoles({ cells }: TableRow): (ColumnRole | null)[] {
  return cells.map(findColumnRole);
}

function hasCoordinateHeadings(row: TableRow): boolean {
  const roles = listRoles(row);
  return AXIS_ROLE_PAIRS.some((pair) => pair.every((role) => roles.includes(role)));
}

/** A title can have compass words too, so the header is the last candidate above the first point. */
function findHeader(rows: TableRow[]): TableRow | undefined {
  let header: TableRow | undefined;
  for (const row of rows.slice(0, SAMPLE_ROW_COUNT)) {
    const isPoint =
      listPointCells(row.cells.filter((cell) => !NUMBERED_HEADING.test(cell))).length > 0;
    if (isPoint && header) {
      break;
    }
    if (!isPoint && hasCoordinateHeadings(row)) {
      header = row;
    }
  }
  return header;
}

export function readPointTable(text: string, countryCode: CountryCode): PointTable {
  const rows = readTable(text);
  const header = findHeader(rows);
  if (!header) {
    return { countryCode, headerRowNumber: null, headings: [], roles: [], rows };
  }
  return {
    countryCode,
    headerRowNumber: header.rowNumber,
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
