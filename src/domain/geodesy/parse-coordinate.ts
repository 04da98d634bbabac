import { isInEurope } from '../country/country-bounds';
import type { CountryCode } from '../country/country-code';
import type { GridPoint, LatLon } from '../geometry/geometry-types';
import { LIMITS } from '../limits';
import { rejectCoordinate, type InvalidCoordinate } from './coordinate-error';
import { getGridAxes } from './grid-axes';
import { listGrids } from './grids';
import { isLink } from './map-link';
import {
  extractPairText,
  listTextPairs,
  removeThousandsSeparator,
  removeTrailingHeight,
  type TextPair,
} from './pair-text';
import { findAngleRangeError, parseAngle } from './parse-angle';
import { parseGridReference } from './parse-grid-reference';
import { parseGridValue } from './parse-grid-value';
import { parseIrishGridReference } from './parse-irish-grid-reference';
import { parsePlusCode } from './parse-plus-code';
import { parseUtm } from './parse-utm';
import {
  arePlausibleGridValues,
  listGridsWithDistinctAxes,
  matchGridPoint,
} from './written-grid-values';

export type ValidCoordinate =
  | ({ kind: 'wgs84' } & LatLon)
  /** `epsgCodes` are the country's grids whose bounds contain the point. */
  | ({ kind: 'grid'; epsgCodes: number[] } & GridPoint);
export type ParsedCoordinate = ValidCoordinate | InvalidCoordinate;

export const MAX_LINK_LENGTH = 2000;
/** Text that could be divided into two angles, but usually means something else. */
const MISLEADING_PATTERNS = [
  // One number with a decimal comma.
  /^[+-]?\d{1,3},\d+$/,
  // A parcel number.
  /^\d{1,3}\/\d{1,3}$/,
  // A London postcode sector.
  /^[new]\d\d? \d$/,
  // An Irish grid reference, outside Ireland.
  /^[nsew] ?0*\d{1,3},? 0*\d{1,3}$/,
  // A dash that may be a separator or a minus sign.
  /[^,;:=] - /,
];
/** After whole degrees or minutes, a further number could be a part of the angle. */
const END_OF_VALUE = /(?:[.,]\d+|\d{3}|\D)$/;
const GRID_REFERENCE_PARSERS: Partial<Record<CountryCode, typeof parseGridReference>> = {
  GB: parseGridReference,
  IE: parseIrishGridReference,
};

function isUnrecognised(result: { kind: string; reason?: string }): boolean {
  return result.reason === 'unrecognised';
}

function parseAnglePair(pair: TextPair): ParsedCoordinate {
  const [first, second] = pair.map(parseAngle);
  if (isUnrecognised(first) || isUnrecognised(second)) {
    return rejectCoordinate('unrecognised');
  }
  if (first.kind === 'invalid') {
    return first;
  }
  if (second.kind === 'invalid') {
    return second;
  }
  const isDelimited = (first.axis && second.axis) || pair.every((text) => text.includes('°'));
  if (first.partCount !== second.partCount && !isDelimited) {
    return rejectCoordinate('unrecognised');
  }
  if (first.axis !== null && first.axis === second.axis) {
    return rejectCoordinate('conflicting-directions');
  }
  const isLongitudeFirst = first.axis === 'lon' || second.axis === 'lat';
  const lat = (isLongitudeFirst ? second : first).valueDeg;
  const lon = (isLongitudeFirst ? first : second).valueDeg;
  const rangeError = findAngleRangeError(lat, 'lat') ?? findAngleRangeError(lon, 'lon');
  return rangeError ?? { kind: 'wgs84', lat, lon };
}

function resolveGridPoint(point: GridPoint, countryCode: CountryCode): ParsedCoordinate {
  const swappedPoint = { easting: point.northing, northing: point.easting };
  const match =
    matchGridPoint(point, listGrids(countryCode)) ??
    matchGridPoint(swappedPoint, listGridsWithDistinctAxes(countryCode));
  return match
    ? { kind: 'grid', ...match.point, epsgCodes: match.grids.map((grid) => grid.epsgCode) }
    : rejectCoordinate('outside-grid');
}

function parseGridPair(pair: TextPair, countryCode: CountryCode): ParsedCoordinate {
  const [first, second] = pair.map((text) => parseGridValue(text, countryCode));
  if (!first || !second) {
    return rejectCoordinate('unrecognised');
  }
  const values = [first.value, second.value];
  if (!arePlausibleGridValues(values, countryCode)) {
    return rejectCoordinate('unrecognised');
  }
  if (first.coordinate !== null && first.coordinate === second.coordinate) {
    return rejectCoordinate('conflicting-directions');
  }
  const isNorthingFirst = second.coordinate
    ? second.coordinate === 'easting'
    : (first.coordinate ?? getGridAxes(countryCode)[0].coordinate) === 'northing';
  const [easting, northing] = isNorthingFirst ? values.reverse() : values;
  return resolveGridPoint({ easting, northing }, countryCode);
}

/** Reads a pair in which `groupedCount` values have a thousands separator, as in `135,400 25,300`. */
function parseGroupedGridPair(
  pair: TextPair,
  countryCode: CountryCode,
  groupedCount: number,
): ParsedCoordinate {
  const [first, second] = pair.map((text) => removeThousandsSeparator(text, countryCode));
  return Number(first !== pair[0]) + Number(second !== pair[1]) === groupedCount
    ? parseGridPair([first, second], countryCode)
    : rejectCoordinate('unrecognised');
}

/** The one valid reading; null when there is none. Text with two different readings is refused. */
function selectValidReading(readings: ParsedCoordinate[]): ParsedCoordinate | null {
  const validReadings = readings.filter((reading) => reading.kind !== 'invalid');
  const distinctCount = new Set(validReadings.map((reading) => JSON.stringify(reading))).size;
  return distinctCount > 1 ? rejectCoordinate('unrecognised') : (validReadings[0] ?? null);
}

/** Reads two values as degrees or as a grid point. `pairs` are alternative divisions of one text. */
export function parseValuePairs(pairs: TextPair[], countryCode: CountryCode): ParsedCoordinate {
  const angleReadings = pairs.map(parseAnglePair);
  const angleReading = selectValidReading(angleReadings);
  if (angleReading?.kind === 'wgs84' && isInEurope(angleReading)) {
    return angleReading;
  }
  const gridReadings = pairs.map((pair) => parseGridPair(pair, countryCode));
  return (
    selectValidReading(pairs.map((pair) => parseGroupedGridPair(pair, countryCode, 2))) ??
    angleReading ??
    selectValidReading(gridReadings) ??
    selectValidReading(pairs.map((pair) => parseGroupedGridPair(pair, countryCode, 1))) ??
    [...gridReadings, ...angleReadings].find((reading) => !isUnrecognised(reading)) ??
    rejectCoordinate('unrecognised')
  );
}

function convertToReading(result: LatLon | InvalidCoordinate): ParsedCoordinate {
  return 'reason' in result ? result : { kind: 'wgs84', ...result };
}

function parsePairText(pairText: string, countryCode: CountryCode): ParsedCoordinate {
  const gridReference = GRID_REFERENCE_PARSERS[countryCode]?.(pairText);
  if (gridReference) {
    return 'reason' in gridReference ? gridReference : resolveGridPoint(gridReference, countryCode);
  }
  const utmPoint = parseUtm(pairText);
  if (utmPoint) {
    return convertToReading(utmPoint);
  }
  return MISLEADING_PATTERNS.some((pattern) => pattern.test(pairText))
    ? rejectCoordinate('unrecognised')
    : parseValuePairs(listTextPairs(pairText), countryCode);
}

function parseWithOptionalHeight(pairText: string, countryCode: CountryCode): ParsedCoordinate {
  const reading = parsePairText(pairText, countryCode);
  // The last value of `TQ 3000 80` is an incomplete northing.
  if (reading.kind !== 'invalid' || reading.reason === 'grid-reference-digits') {
    return reading;
  }
  const planeText = removeTrailingHeight(pairText);
  const planeReading = parsePairText(planeText, countryCode);
  return planeReading.kind !== 'invalid' && END_OF_VALUE.test(planeText) ? planeReading : reading;
}

/**
 * Reads a coordinate as people type or paste it: degrees in any notation, a map link, a Plus Code,
 * UTM, a grid reference or a grid pair. An unlabelled pair is latitude first, or in the country's
 * axis order. A trailing height is ignored.
 */
export function parseCoordinate(text: string, countryCode: CountryCode): ParsedCoordinate {
  if (text.trim() === '') {
    return rejectCoordinate('empty');
  }
  if (text.length > MAX_LINK_LENGTH) {
    return rejectCoordinate('unrecognised');
  }
  const pairText = extractPairText(text, countryCode);
  const reading =
    pairText.length > LIMITS.searchTextLength
      ? rejectCoordinate('unrecognised')
      : parseWithOptionalHeight(pairText, countryCode);
  if (reading.kind !== 'invalid') {
    return reading;
  }
  const plusCodePoint = parsePlusCode(text);
  if (plusCodePoint) {
    return convertToReading(plusCodePoint);
  }
  return isLink(text) ? rejectCoordinate('link-without-position') : reading;
}
