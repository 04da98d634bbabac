import type { CountryCode } from '../country/country-code';
import { parseDecimal, parseGroupedDecimal } from '../geodesy/parse-decimal';

type Separator = '.' | ',';

/** Such as `500.000`, which is 500 or 500,000 depending on the file's number format. */
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
const DECIMAL_POINT_COUNTRIES: readonly CountryCode[] = ['GB', 'IE'];

/** The thousands separator that an unambiguous number implies; null for any other cell. */
function findImpliedSeparator(cell: string): Separator | null {
  const separators = cell.match(/[.,]/g);
  if (!separators || AMBIGUOUS_NUMBER.test(cell) || parseDecimal(cell) === null) {
    return null;
  }
  const isLastPoint = separators.at(-1) === '.';
  const isLastRepeated = separators.at(-1) === separators.at(-2);
  return isLastPoint === isLastRepeated ? '.' : ',';
}

/**
 * One number format holds for a whole file, so `500.000` has a thousands separator only where the
 * other numbers in `cells` show that. Null means that a single point or comma is always decimal.
 */
export function findThousandsSeparator(
  cells: readonly string[],
  delimiter: string,
  countryCode: CountryCode,
): Separator | null {
  const separators = new Set(cells.flatMap((cell) => findImpliedSeparator(cell) ?? []));
  if (separators.size > 0) {
    return separators.size === 1 ? [...separators][0] : null;
  }
  // A British spreadsheet quotes "530,000", and never writes a decimal comma.
  return delimiter === ',' && DECIMAL_POINT_COUNTRIES.includes(countryCode) ? ',' : null;
}

export function parseFileNumber(text: string, thousandsSeparator: string | null): number | null {
  return AMBIGUOUS_NUMBER.exec(text)?.[1] === thousandsSeparator
    ? parseGroupedDecimal(text)
    : parseDecimal(text);
}

/** Whether neither `text` nor the rest of its file shows what its separator means. */
export function isAmbiguousNumber(text: string, thousandsSeparator: string | null): boolean {
  return thousandsSeparator === null && AMBIGUOUS_NUMBER.test(text);
}
