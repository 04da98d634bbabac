import Papa from 'papaparse';
import { AppError } from '../errors/app-error';
import { parseGridReference } from '../geodesy/parse-grid-reference';
import { listPointCells } from './point-cells';

export interface TableRow {
  /** 1-based, counting empty rows, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

/** The number of leading rows from which the delimiter and the columns are determined. */
export const SAMPLE_ROW_COUNT = 100;
const SAMPLE_LENGTH = 50_000;
/** Splitting at spaces also finds the numbers in names, so the best score alone is misleading. */
const MIN_SCORE_FRACTION = 2 / 3;

const SEPARATOR_LINE = /^"?sep=(.)"?[\t;,|]*$/im;
/** Cells of aligned columns, which can contain single spaces. */
const ALIGNED_CELL = /"[^"]*"|\S+(?: \S+)*/g;
const SPACED_CELL = /"[^"]*"|\S+(?: [([]\S*[)\]])?/g;

type RowSplitter = (text: string) => { rows: string[][]; unclosedQuoteRowIndex?: number };

function createDelimiterSplitter(delimiter: string): RowSplitter {
  return (text) => {
    const { data, errors } = Papa.parse<string[]>(
      text.split(`${delimiter} "`).join(`${delimiter}"`),
      {
        delimiter,
        newline: '\n',
      },
    );
    return { rows: data, unclosedQuoteRowIndex: errors.find(({ type }) => type === 'Quotes')?.row };
  };
}

function createWhitespaceSplitter(cellPattern: RegExp): RowSplitter {
  const splitLine = (line: string): string[] =>
    (line.match(cellPattern) ?? []).map((cell) => cell.replace(/^"(.*)"$/, '$1'));
  return (text) => ({ rows: text.split('\n').map(splitLine) });
}

/** In order of preference. */
const ROW_SPLITTERS = [
  ...['\t', ';', '|', ','].map(createDelimiterSplitter),
  ...[ALIGNED_CELL, SPACED_CELL].map(createWhitespaceSplitter),
];

function countPointDigits(cells: string[]): number {
  return listPointCells(cells).join('').replace(/\D/g, '').length;
}

/** Papa Parse detects by cell counts, which title rows and decimal commas mislead. */
function detectRowSplitter(text: string): RowSplitter {
  const sample = text.slice(0, SAMPLE_LENGTH).split(/\n+/, SAMPLE_ROW_COUNT).join('\n');
  const scores = ROW_SPLITTERS.map((splitRows) =>
    splitRows(sample).rows.reduce((score, cells) => score + countPointDigits(cells), 0),
  );
  const minScore = Math.max(...scores) * MIN_SCORE_FRACTION;
  return ROW_SPLITTERS[scores.findIndex((score) => score >= minScore)];
}

export function createRowError(rowNumber: number, problem: string): AppError {
  return new AppError('import-row-invalid', `rowNumber=${rowNumber} has ${problem}`, {
    details: { row: rowNumber },
  });
}

/** Splits delimited text into its non-empty rows of trimmed cells. */
export function readTable(fileText: string): TableRow[] {
  const unixText = fileText.replace(/^\ufeff/, '').replace(/\r+\n|\r/g, '\n');
  const declaredDelimiter = SEPARATOR_LINE.exec(unixText)?.[1];
  const text = unixText.replace(SEPARATOR_LINE, '').trimEnd();
  const splitRows = declaredDelimiter
    ? createDelimiterSplitter(declaredDelimiter)
    : detectRowSplitter(text);

  const { rows, unclosedQuoteRowIndex } = splitRows(text);
  if (unclosedQuoteRowIndex !== undefined) {
    throw createRowError(unclosedQuoteRowIndex + 1, 'an unbalanced quote');
  }
  return rows.flatMap((cells, index) =>
    cells.some((cell) => cell.trim() !== '')
      ? [{ rowNumber: index + 1, cells: cells.map((cell) => cell.trim()) }]
      : [],
  );
}
