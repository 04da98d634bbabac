import { normalizeHeading } from './header-roles';
import { parseFileNumber } from './number-format';
import {
  findSquareOrigin,
  getCellText,
  isNumericCell,
  SQUARE_SIZE_M,
  type CoordinateColumns,
} from './point-cells';
import { listSampleRows, type PointTable } from './point-table';
import type { TableRow } from './read-table';

/** Such a column holds the squares even if they are misspelt, which then refuses the file. */
const CERTAIN_HEADING = /\b(?:square|sq|bng)\b/;
const POSSIBLE_HEADING = /\b(?:zone|sheet|tile|letters?|prefix|grid|ngr|os|km)\b/;

function isTrueOfMost(rows: readonly TableRow[], isTrue: (cells: string[]) => boolean): boolean {
  return rows.filter(({ cells }) => isTrue(cells)).length >= rows.length / 2;
}

/** Feature codes such as TP are valid letters too, so position or heading must agree. */
function findSquareIndex(table: PointTable, rows: readonly TableRow[], eastIndex: number): number {
  const isBritish = table.countryCode === 'GB';
  const canFollowLetters =
    isBritish && isTrueOfMost(rows, (cells) => /^\d+$|^\d{5}/.test(cells[eastIndex]));
  return rows[0].cells.findIndex((_cell, index) => {
    const words = normalizeHeading(table.headings[index] ?? '');
    if (isBritish && CERTAIN_HEADING.test(words)) {
      return isTrueOfMost(rows, (cells) => Boolean(cells[index]) && !isNumericCell(cells[index]));
    }
    const isPossible =
      POSSIBLE_HEADING.test(words) ||
      (canFollowLetters && index === eastIndex - 1 && !table.roles[index]);
    return (
      isPossible && isTrueOfMost(rows, (cells) => findSquareOrigin(cells[index] ?? '') !== null)
    );
  });
}

/** Values that all have 2, 3 or 4 digits are the digits of a grid reference, and others metres. */
function findUnitM(values: readonly string[]): number {
  const areReferenceDigits = values.every(
    (value) => /^\d{2,4}$/.test(value) && value.length === values[0].length,
  );
  return areReferenceDigits ? SQUARE_SIZE_M / 10 ** values[0].length : 1;
}

/** Finds the letters of a British grid reference that is written in three columns. */
export function findSquareColumn(
  table: PointTable,
  { notation, eastIndex, northIndex }: CoordinateColumns,
): CoordinateColumns['square'] {
  const listValues = (cells: string[]): string[] =>
    [eastIndex, northIndex].map((index) => getCellText(cells, index));
  const isWithinSquare = (value: string): boolean =>
    (parseFileNumber(value, table.thousandsSeparator) ?? Infinity) < SQUARE_SIZE_M;
  const rows =
    notation === 'grid'
      ? listSampleRows(table).filter(({ cells }) => listValues(cells).every(isWithinSquare))
      : [];
  const index = rows.length > 0 ? findSquareIndex(table, rows, eastIndex) : -1;
  return index < 0
    ? undefined
    : { index, unitM: findUnitM(rows.flatMap(({ cells }) => listValues(cells))) };
}
