import { hasUndecodedBytes } from './decode-text';
import { getHeightUnitM, normalizeHeading } from './header-roles';
import { IMPORT_LIMITS, type PointDetails } from './imported-shape';
import { parseFileNumber } from './number-format';
import { getCellText, isNumericCell, type CoordinateColumns } from './point-cells';
import { EXPORT_HEADINGS, isExportTable, listColumnIndexes, type PointTable } from './point-table';
import type { TableRow } from './read-table';

/** The columns that describe a point. An index is -1 where there is no such column. */
export interface DetailColumns {
  /** Best first. */
  nameIndexes: number[];
  heightIndex: number;
  heightUnitM: number;
  codeIndex: number;
  accuracyIndex: number;
}

function listCoordinateIndexes({ eastIndex, northIndex, square }: CoordinateColumns): number[] {
  return square ? [eastIndex, northIndex, square.index] : [eastIndex, northIndex];
}

function listNameIndexes(table: PointTable, columns: CoordinateColumns, row: TableRow): number[] {
  const coordinateIndexes = listCoordinateIndexes(columns);
  const unnamedIndex = row.cells.findIndex(
    (cell, index) =>
      cell !== '' &&
      !coordinateIndexes.includes(index) &&
      (index < Math.min(...coordinateIndexes) || !isNumericCell(cell)),
  );
  const canUseUnnamed = [null, 'code'].includes(table.roles[unnamedIndex] ?? null);
  const parcelIdIndex = table.headings.map(normalizeHeading).indexOf('parcel id');
  return [
    ...listColumnIndexes(table, 'name'),
    ...listColumnIndexes(table, 'identifier'),
    ...(canUseUnnamed ? [unnamedIndex] : []),
  ].filter((index) => index >= 0 && index !== parcelIdIndex && !coordinateIndexes.includes(index));
}

/** Without a header, the height follows the coordinates and the code follows the height. */
export function findDetailColumns(
  table: PointTable,
  columns: CoordinateColumns,
  rows: readonly TableRow[],
): DetailColumns {
  const { headings, headerRowNumber, thousandsSeparator, roles } = table;
  const hasHeights = (index: number): boolean =>
    getHeightUnitM(headings[index] ?? '') !== null &&
    rows.some(({ cells }) => parseFileNumber(cells[index] ?? '', thousandsSeparator) !== null);
  const hasCodes = (index: number): boolean => {
    const codes = rows.flatMap(({ cells }) => (cells[index] ? [cells[index]] : []));
    const isStorable = (code: string): boolean =>
      code.length <= IMPORT_LIMITS.pointNameLength && !hasUndecodedBytes(code);
    return codes.length > 0 && codes.every(isStorable);
  };

  const nameIndexes = listNameIndexes(table, columns, rows[0]);
  if (headerRowNumber === null) {
    const nextIndex = Math.max(...listCoordinateIndexes(columns)) + 1;
    const heightIndex = hasHeights(nextIndex) ? nextIndex : -1;
    const lastIndex = Math.max(nextIndex, heightIndex + 1);
    const codeIndex = hasCodes(lastIndex) && !nameIndexes.includes(lastIndex) ? lastIndex : -1;
    return { nameIndexes, heightIndex, heightUnitM: 1, codeIndex, accuracyIndex: -1 };
  }
  const heightIndex = listColumnIndexes(table, 'height').find(hasHeights) ?? -1;
  return {
    nameIndexes,
    heightIndex,
    heightUnitM: getHeightUnitM(headings[heightIndex] ?? '') ?? 1,
    codeIndex: listColumnIndexes(table, 'code').find(hasCodes) ?? -1,
    accuracyIndex: roles.indexOf('accuracy'),
  };
}

export function readPointDetails(
  { thousandsSeparator }: PointTable,
  { nameIndexes, heightIndex, heightUnitM, codeIndex, accuracyIndex }: DetailColumns,
  { cells }: TableRow,
): PointDetails {
  const readText = (index: number): string =>
    cells[index] ? getCellText(cells, index).replace(/\s+/g, ' ') : '';
  const readNumber = (index: number): number | null =>
    cells[index] ? parseFileNumber(getCellText(cells, index), thousandsSeparator) : null;
  const name = readText(nameIndexes.find((index) => cells[index]) ?? -1);
  const code = readText(codeIndex);
  const height = readNumber(heightIndex);
  const accuracyM = readNumber(accuracyIndex);
  return {
    ...(name && { name }),
    ...(code && { code }),
    ...(height !== null && { heightM: height * heightUnitM }),
    ...(accuracyM !== null && accuracyM >= 0 && { accuracyM }),
  };
}

/** The headings of the columns that have values and contribute nothing to the import. */
export function listSkippedHeadings(
  { headings, roles }: PointTable,
  columns: CoordinateColumns,
  { nameIndexes, heightIndex, codeIndex, accuracyIndex }: DetailColumns,
  rows: readonly TableRow[],
): string[] {
  const hasValues = (index: number): boolean => rows.some(({ cells }) => cells[index]);
  const usedIndexes = [
    ...listCoordinateIndexes(columns),
    nameIndexes.find(hasValues),
    heightIndex,
    codeIndex,
    accuracyIndex,
  ];
  const shapeHeadings = isExportTable(headings) ? [...EXPORT_HEADINGS, 'parcel name'] : [];
  const isUsed = (heading: string, index: number): boolean =>
    usedIndexes.includes(index) ||
    ['epsg', 'zone', 'lat', 'lon'].includes(roles[index] ?? '') ||
    shapeHeadings.includes(normalizeHeading(heading));
  return headings.filter(
    (heading, index) => heading && !isUsed(heading, index) && hasValues(index),
  );
}
