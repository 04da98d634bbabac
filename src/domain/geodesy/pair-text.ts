import type { CountryCode } from '../country/country-code';
import { extractLinkCoordinate } from './map-link';
import { normalizeCoordinateText } from './parse-angle';

export type TextPair = [first: string, second: string];

/** A separator, or the position of a direction letter that is written without one. */
const PAIR_BOUNDARY = / ?[,;/|] ?| |(?=[nsewxy][\d-])/g;
const ATTACHED_SUFFIX = /([\d°'"][nsew])(?=[\d-].*[nsew]$)/;
/** A dash before a value that has a label or a hemisphere, where it cannot be a minus sign. */
const SEPARATING_DASH = /([\d°'"nsew]) - (?=[a-z]|.*[nsew]$)/;
/** `513026N 0000739W` */
const COMPACT_DEGREES = /^(\d\d)(\d\d)(\d\d(?:\.\d+)?n) (0\d\d)(\d\d)(\d\d(?:\.\d+)?[ew])$/;
/** The letter in `X (Easting)`, after its brackets are removed. */
const REDUNDANT_AXIS_LETTER = /\b[xy] (?=easting|northing)/g;
/** A last value of at most four integer digits, with an optional label and unit. */
const TRAILING_HEIGHT =
  /[,; ]+(?:(?:[hz]|height|alt[a-z]*|elev[a-z]*)\.? ?[:=]? ?)?[+-]?\d{1,4}(?:[.,]\d+)? ?(?:m|ft)?$/;
/**
 * O is west in "Ouest" and "Oeste", and east in "Ost" and "Oost". In English it is neither, so it
 * stays unreadable.
 */
const O_DIRECTIONS: Partial<Record<CountryCode, string>> = {
  ES: 'w',
  FR: 'w',
  GB: 'o',
  IE: 'o',
  PT: 'w',
};

/** Reduces pasted text to the two values of a coordinate, in lower case. */
export function extractPairText(text: string, countryCode: CountryCode): string {
  const normalizedText = normalizeCoordinateText(text.replace(/[()[\]]/g, ' '));
  return (extractLinkCoordinate(normalizedText) ?? normalizedText)
    .replace(/^"(.*)"$/, '$1')
    .replace(/ ?[.,;]$/, '')
    .replace('ø', 'o')
    .replace(/(^|[^a-z])o(?![a-z])/, `$1${O_DIRECTIONS[countryCode] ?? 'e'}`)
    .replace(REDUNDANT_AXIS_LETTER, '')
    .replace(SEPARATING_DASH, '$1; ')
    .replace(ATTACHED_SUFFIX, '$1 ')
    .replace(COMPACT_DEGREES, '$1 $2 $3 $4 $5 $6');
}

/** Commas and spaces also occur inside a value, so every possible division is listed. */
export function listTextPairs(text: string): TextPair[] {
  return Array.from(text.matchAll(PAIR_BOUNDARY)).flatMap(({ 0: separator, index }): TextPair[] => {
    const first = text.slice(0, index);
    const second = text.slice(index + separator.length);
    // In `530030,180374,25` the last value is a height, not a decimal fraction.
    const hasThirdValue = separator === ',' && first.includes(',') !== second.includes(',');
    return hasThirdValue ? [] : [[first, second]];
  });
}

export function removeTrailingHeight(text: string): string {
  return text.replace(TRAILING_HEIGHT, '');
}

/** Reads `25,300` in English, and `25.300` elsewhere, as a whole number. */
export function removeThousandsSeparator(valueText: string, countryCode: CountryCode): string {
  const separator = countryCode === 'GB' || countryCode === 'IE' ? ',' : '.';
  const isGrouped = /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/.test(valueText);
  return isGrouped ? valueText.replace(separator, '') : valueText;
}
