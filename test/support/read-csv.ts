import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

/** One object per row, keyed by the header, with numeric cells as numbers. */
export function readCsvRecords(filePath: string) {
  const options = { header: true, dynamicTyping: true, skipEmptyLines: true };
  return Papa.parse(readFileSync(filePath, 'utf8'), options).data;
}
