import Papa from 'papaparse';
import { AppError } from '../errors/app-error';
import { assertImportPointLimit } from './imported-shape';
import { splitPairCell } from './pair-cells';
import { listPointCells } from './point-cells';

export interface TableRow {
  /** 1-based, counting empty rows, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

/** The number of leading rows from which the delimiter and the columns are determined. */
export const SAMPLE_ROW_COUNT = 100;
const SAMPLE_LENGTH = 50_000;
/** Coordinates and names are looked for in this many leading columns. */
const MAX_COLUMN_COUNT = 200;
/** Splitting at spaces also finds the numbers in names, so the best score alone is misleading. */
const MIN_SCORE_FRACTION = 2 / 3;

const SEPARATOR_LINE = /^"?sep=(.)"?[\t;,|]*$/im;
/** Cells of aligned columns, which can contain single spaces. */
const ALIGNED_CELL = /"[^"]*"|\S+(?: \S+)*/g;
const SPACED_CELL = /"[^"]*"|\S+(?: [([]\S*[)\]])?/g;

/** Calls `visitRow` for every row, so that empty and surplus rows are never held in memory. */
type RowSplitter = (
  text: string,
  visitRow: (cells: string[], hasQuoteError: boolean) => void,
) => void;

function createDelimiterSplitter(delimiter: string): RowSplitter {
  return (text, visitRow) => {
    // Papa Parse recognises an opening quote only directly after the delimiter.
    Papa.parse<string[]>(text.split(`${delimiter} "`).join(`${delimiter}"`), {
      delimiter,
      newline: '\n',
      step: ({ data, errors }) =>
        visitRow(
          data,
          errors.some(({ type }) => type === 'Quotes'),
        ),
    });
  };
}

function createWhitespaceSplitter(cellPattern: RegExp): RowSplitter {
  const splitLine = (line: string): string[] =>
    (line.match(cellPattern) ?? []).map((cell) => cell.replace(/^"(.*)"$/, '$1'));
  return (text, visitRow) => text.split('\n').forEach((line) => visitRow(splitLine(line), false));
}

/** In order of preference. Two spaces stand for aligned columns. */
const DELIMITERS = ['\t', ';', '|', ',', '  ', ' '];

function createRowSplitter(delimiter: string): RowSplitter {
  return delimiter.startsWith(' ')
    ? createWhitespaceSplitter(delimiter === ' ' ? SPACED_CELL : ALIGNED_CELL)
    : createDelimiterSplitter(delimiter);
}

/** The number of coordinate digits that each of `DELIMITERS` finds. */
function scoreDelimiters(sample: string, listValues: (cells: string[]) => string[]): number[] {
  return DELIMITERS.map((delimiter) => {
    let digitCount = 0;
    createRowSplitter(delimiter)(sample, (cells) => {
      digitCount += listValues(cells).join('').replace(/\D/g, '').length;
    });
    return digitCount;
  });
}

/** Papa Parse detects by cell counts, which title rows and decimal commas mislead. */
function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH).split(/\n+/, SAMPLE_ROW_COUNT).join('\n');
  const columnScores = scoreDelimiters(sample, listPointCells);
  const pairScores = scoreDelimiters(sample, (cells) =>
    cells.flatMap((cell) => splitPairCell(cell.trim()) ?? []),
  );
  // An undivided row of two columns is also a pair, so columns are preferred.
  const hasPairCells = Math.max(...pairScores) * MIN_SCORE_FRACTION > Math.max(...columnScores);
  const scores = hasPairCells ? pairScores : columnScores;
  const minScore = Math.max(...scores) * MIN_SCORE_FRACTION;
  return DELIMITERS[scores.findIndex((score) => score >= minScore)];
}

export function createRowError(rowNumber: number, problem: string): AppError {
  return new AppError('import-row-invalid', `rowNumber=${rowNumber} has ${problem}`, {
    details: { row: rowNumber },
  });
}

/** Splits delimited text into its non-empty rows of trimmed cells. */
export function readTable(fileText: string): { rows: TableRow[]; delimiter: string } {
  const unixText = fileText.replace(/^\ufeff/, '').replace(/\r+\n|\r/g, '\n');
  const declaredDelimiter = SEPARATOR_LINE.exec(unixText)?.[1];
  const text = unixText.replace(SEPARATOR_LINE, '').trimEnd();
  const delimiter = declaredDelimiter ?? detectDelimiter(text);

  const rows: TableRow[] = [];
  let rowNumber = 0;
  createRowSplitter(delimiter)(text, (rawCells, hasQuoteError) => {
    rowNumber += 1;
    if (hasQuoteError) {
      throw createRowError(rowNumber, 'an unbalanced quote');
    }
    const cells = rawCells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim());
    if (cells.some((cell) => cell !== '')) {
      rows.push({ rowNumber, cells });
      // Up to `SAMPLE_ROW_COUNT` rows can be titles.
      assertImportPointLimit(rows.length - SAMPLE_ROW_COUNT);
    }
  });
  return { rows, delimiter };
}
