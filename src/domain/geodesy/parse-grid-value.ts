import type { CountryCode } from '../country/country-code';
import type { GridPoint } from '../geometry/geometry-types';
import { getCartesianCoordinate } from './grid-axes';
import { MAX_VALUE_LENGTH, normalizeCoordinateText } from './parse-angle';
import { parseDecimal, parseGroupedDecimal } from './parse-decimal';
import { isPlausibleGridValue } from './written-grid-values';

export interface WrittenGridValue {
  value: number;
  /** Known when the text has an axis label. */
  coordinate: keyof GridPoint | null;
}

const EASTING_LABEL = /^(?:e|east|eastings?|este?|ost|rechtswert|m)$/;
const NORTHING_LABEL = /^(?:n|north|northings?|nord|norte|hochwert|p)$/;
/** Captures: leading label, number, trailing label. The unit "m" may follow the number. */
const LABELLED_NUMBER = /^(?:([a-z]+) ?[:=]? ?)?([+-]?\d(?:[\d.,' ]*\d)?)(?: ?m)? ?([enxy])?$/;
const ONE_SEPARATOR_IN_SIX_DIGITS = /^[+-]?\d{3}[.,]\d{3}$/;

function findLabelCoordinate(label: string, countryCode: CountryCode): keyof GridPoint | null {
  if (label === 'x' || label === 'y') {
    return getCartesianCoordinate(label, countryCode);
  }
  if (EASTING_LABEL.test(label)) {
    return 'easting';
  }
  return NORTHING_LABEL.test(label) ? 'northing' : null;
}

/** `530,000` is 530 km wherever 530 m is not on land. */
function parseGridNumber(text: string, countryCode: CountryCode): number | null {
  const value = parseDecimal(text);
  const isGrouped =
    value !== null &&
    !isPlausibleGridValue(value, countryCode) &&
    ONE_SEPARATOR_IN_SIX_DIGITS.test(text);
  return isGrouped ? parseGroupedDecimal(text) : value;
}

/** Reads one grid value such as `530000`, `E 530 000.00`, `X=486000,5` or `530000mE`. */
export function parseGridValue(
  text: string,
  countryCode: CountryCode,
  parseNumber = parseGridNumber,
): WrittenGridValue | null {
  const match =
    text.length <= MAX_VALUE_LENGTH && LABELLED_NUMBER.exec(normalizeCoordinateText(text));
  if (!match) {
    return null;
  }
  const [, prefix, numberText, suffix] = match;
  const label: string | undefined = prefix ?? suffix;
  const coordinate = label ? findLabelCoordinate(label, countryCode) : null;
  const value = parseNumber(numberText, countryCode);
  const hasInvalidLabel = (prefix && suffix) || (label && !coordinate);
  return value === null || hasInvalidLabel ? null : { value, coordinate };
}
