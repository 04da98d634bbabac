import { parseAngle } from '../geodesy/parse-angle';
import { parseDecimal } from '../geodesy/parse-decimal';

const WKT_POINT = /^point ?[zm]{0,2} ?\( ?(\S+) ([^\s)]+)(?: [^)]*)?\)$/i;
/** Tried in order. A bare comma is last, because it can also be a decimal comma. */
const PAIR_SEPARATORS = [/ ?; ?/, ', ', ' ', ','];
const MAX_PAIR_LENGTH = 100;

export function isWktPoint(cell: string): boolean {
  return WKT_POINT.test(cell);
}

/** Excludes the short numbers of a code such as `10 2`. */
function isCoordinateValue(text: string): boolean {
  const hasEnoughDigits = /\d{5}|\d\D+\d/.test(text);
  return hasEnoughDigits && (parseDecimal(text) !== null || parseAngle(text).kind === 'angle');
}

/** The two values of a cell such as `51.81, -1.87` or `POINT (-1.87 51.81)`; null for any other. */
export function splitPairCell(cell: string): string[] | null {
  if (cell.length > MAX_PAIR_LENGTH || parseDecimal(cell) !== null) {
    return null;
  }
  const text = cell.replace(/^[([](.*)[)\]]$/, '$1');
  const splits = [
    WKT_POINT.exec(cell)?.slice(1) ?? [],
    ...PAIR_SEPARATORS.map((separator) => text.split(separator)),
  ];
  return splits.find((values) => values.length === 2 && values.every(isCoordinateValue)) ?? null;
}
