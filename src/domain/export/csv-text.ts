import Papa from 'papaparse';
import { formatDecimal } from '../geodesy/format-coordinate';

/** Without it, Excel reads the file in the system's legacy code page. */
export const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';
/** A cell that a spreadsheet would evaluate. A negative decimal number is not one. */
const FORMULA_PATTERN = /^(?!-\d+[.,]\d+$)(?:[\t\r]|\s*[=+\-@])/;

/** `hasDecimalComma` writes `51,5;-0,12`, which spreadsheets expect in most of Europe. */
export function encodeCsvRows(rows: unknown[][], hasDecimalComma: boolean): string {
  const delimiter = hasDecimalComma ? ';' : ',';
  const config = { delimiter, newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN };
  return Papa.unparse(rows, config) + LINE_BREAK;
}

export function formatCsvNumber(
  value: number,
  decimalCount: number,
  hasDecimalComma: boolean,
): string {
  const text = formatDecimal(value, decimalCount);
  return hasDecimalComma ? text.replace('.', ',') : text;
}
