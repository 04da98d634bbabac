import type { CountryCode } from '../country/country-code';
import { findColumnRole, normalizeHeading, type ColumnRole } from './header-roles';
import { findThousandsSeparator } from './number-format';
import { isWktPoint, splitPairCell } from './pair-cells';
import { listPointCells } from './point-cells';
import { readTable, SAMPLE_ROW_COUNT, type TableRow } from './read-table';

export interface ParsedTable {
  delimiter: string;
  /** Null when no row names the coordinate columns. */
  headerRowNumber: number | null;
  headings: string[];
  /** The role of each heading. */
  roles: (ColumnRole | null)[];
  /** Every row other than the header and its repeats, including titles. */
  rows: TableRow[];
  /** The first of two columns that the file has as one, in an order that it does not state. */
  pairIndex?: number;
}

export interface PointTable extends ParsedTable {
  countryCode: CountryCode;
  thousandsSeparator: string | null;
}

/** The columns that arrange the rows of a Merestone export into shapes. */
export const EXPORT_HEADINGS = ['parcel id', 'drawing', 'corner', 'ring', 'ring type'];
/** The columns of an export that describe the whole shape, or the record of a corner. */
const EXPORT_DETAIL_HEADING = /^(?:parcel name|point type|measured )/;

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

export function isExportTable(headings: readonly string[]): boolean {
  const words = headings.map(normalizeHeading);
  return EXPORT_HEADINGS.every((heading) => words.includes(heading));
}

function createTable(
  rows: TableRow[],
  header: TableRow | undefined,
  delimiter: string,
): ParsedTable {
  if (!header) {
    return { delimiter, headerRowNumber: null, headings: [], roles: [], rows };
  }
  const isExport = isExportTable(header.cells);
  return {
    delimiter,
    headerRowNumber: header.rowNumber,
    headings: header.cells,
    roles: header.cells.map((heading) =>
      isExport && EXPORT_DETAIL_HEADING.test(normalizeHeading(heading))
        ? null
        : findColumnRole(heading),
    ),
    rows: rows.filter(({ cells }) => cells.some((cell, index) => cell !== header.cells[index])),
  };
}

/** Makes two columns of the first one that holds both coordinates; null where there is none. */
function expandPairColumn(rows: TableRow[], delimiter: string): ParsedTable | null {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const pairIndexes = sampleRows.map(({ cells }) => cells.findIndex(splitPairCell));
  const firstRowIndex = pairIndexes.findIndex((index) => index >= 0);
  const pairIndex = pairIndexes[firstRowIndex];
  const pairRowCount = pairIndexes.filter((index) => index === pairIndex).length;
  const otherPointRows = sampleRows.filter(
    ({ cells }, rowIndex) =>
      pairIndexes[rowIndex] !== pairIndex && listPointCells(cells).length > 0,
  );
  if (pairRowCount <= otherPointRows.length) {
    return null;
  }

  const firstCell = rows[firstRowIndex].cells[pairIndex];
  const isDegreeRange = Math.abs(Number(splitPairCell(firstCell)?.[0])) <= 180;
  const wktHeadings = isDegreeRange ? ['Longitude', 'Latitude'] : ['Easting', 'Northing'];
  const hasAxisOrder = isWktPoint(firstCell) && firstRowIndex > 0;
  const expandedRows = rows.map(({ rowNumber, cells }, rowIndex) => {
    const cell = cells[pairIndex] ?? '';
    const headings = hasAxisOrder ? wktHeadings : ['', ''];
    const values =
      rowIndex === firstRowIndex - 1 ? headings : (splitPairCell(cell) ?? [cell, cell]);
    return {
      rowNumber,
      cells: [...cells.slice(0, pairIndex), ...values, ...cells.slice(pairIndex + 1)],
    };
  });
  const table = createTable(expandedRows, expandedRows[firstRowIndex - 1], delimiter);
  return hasAxisOrder ? table : { ...table, pairIndex };
}

export function parsePointTable(text: string): ParsedTable {
  const { rows, delimiter } = readTable(text);
  const header = findHeader(rows);
  const pairTable = header ? null : expandPairColumn(rows, delimiter);
  return pairTable ?? createTable(rows, header, delimiter);
}

/** The leading rows below the header. */
export function listSampleRows({ rows, headerRowNumber }: ParsedTable): TableRow[] {
  const startIndex = rows.findIndex(({ rowNumber }) => rowNumber > (headerRowNumber ?? 0));
  return startIndex < 0 ? [] : rows.slice(startIndex, startIndex + SAMPLE_ROW_COUNT);
}

export function createPointTable(table: ParsedTable, countryCode: CountryCode): PointTable {
  // A name such as 12.1 says nothing about the number format.
  const isValueColumn = (_cell: string, index: number): boolean =>
    !['name', 'identifier', 'code'].includes(table.roles[index] ?? '');
  const cells = listSampleRows(table).flatMap((row) =>
    listPointCells(row.cells.filter(isValueColumn)),
  );
  const thousandsSeparator = findThousandsSeparator(cells, table.delimiter, countryCode);
  return { ...table, countryCode, thousandsSeparator };
}

export function listColumnIndexes({ roles }: ParsedTable, role: ColumnRole): number[] {
  return roles.flatMap((columnRole, index) => (columnRole === role ? [index] : []));
}
