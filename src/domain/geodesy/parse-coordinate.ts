import type { CountryCode } from '../country/country-code';
import type { GridPoint, LatLon } from '../geometry/geometry-types';
import { LIMITS } from '../limits';
import { rejectCoordinate, type InvalidCoordinate } from './coordinate-error';
import { getGridAxes } from './grid-axes';
import { listGrids } from './grids';
import { findAngleRangeError, normalizeCoordinateText, parseAngle } from './parse-angle';
import { parseGridReference } from './parse-grid-reference';
import { parseGridValue } from './parse-grid-value';
import {
  arePlausibleGridValues,
  listGridsWithDistinctAxes,
  matchGridPoint,
} from './written-grid-values';

export type ParsedCoordinate =
  | ({ kind: 'wgs84' } & LatLon)
  /** `epsgCodes` are the country's grids whose bounds contain the point. */
  | ({ kind: 'grid'; epsgCodes: number[] } & GridPoint)
  | InvalidCoordinate;

type TextPair = [first: string, second: string];

/** The degrees in a `geo:` URI or a map link. */
const LINK_COORDINATES = /(?:^geo:|\/@|[?&](?:q|ll|query)=)(-?\d{1,2}\.\d+,-?\d{1,3}\.\d+)/;
const MAX_LINK_LENGTH = 2000;
const DECIMAL_COMMA_NUMBER = /^[+-]?\d{1,3},\d+$/;
/** A separator, or the position of a direction letter that is written without one. */
const PAIR_BOUNDARY = / ?[,;/|] ?| |(?=[nsewxy][\d-])/g;
const ATTACHED_SUFFIX = /([\d°'"][nsew])(?=[\d-].*[nsew]$)/;
/** Countries whose word for west starts with O. Elsewhere O is east, as in "Ost" and "Oost". */
const O_IS_WEST_COUNTRIES: readonly CountryCode[] = ['ES', 'FR', 'PT'];

function extractPairText(text: string, countryCode: CountryCode): string {
  const normalizedText = normalizeCoordinateText(text.replace(/[()[\]]/g, ' '));
  return (LINK_COORDINATES.exec(normalizedText)?.[1] ?? normalizedText)
    .replace(/^"(.*)"$/, '$1')
    .replace(/ ?[.,;]$/, '')
    .replace(/(^|[^a-z])o(?![a-z])/, O_IS_WEST_COUNTRIES.includes(countryCode) ? '$1w' : '$1e')
    .replace(ATTACHED_SUFFIX, '$1 ');
}

/** Commas and spaces also occur inside a value, so every possible division is tried. */
function listTextPairs(text: string): TextPair[] {
  return Array.from(text.matchAll(PAIR_BOUNDARY), (match) => [
    text.slice(0, match.index),
    text.slice(match.index + match[0].length),
  ]);
}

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

/** The one valid reading; null when there is none. Text with two different readings is refused. */
function selectValidReading(readings: ParsedCoordinate[]): ParsedCoordinate | null {
  const validReadings = readings.filter((reading) => reading.kind !== 'invalid');
  const distinctCount = new Set(validReadings.map((reading) => JSON.stringify(reading))).size;
  return distinctCount > 1 ? rejectCoordinate('unrecognised') : (validReadings[0] ?? null);
}

/**
 * Reads a coordinate as people type or paste it: degrees in any notation, a British grid reference
 * or a grid pair. An unlabelled pair is latitude first, or in the country's axis order.
 */
export function parseCoordinate(text: string, countryCode: CountryCode): ParsedCoordinate {
  if (text.trim() === '') {
    return rejectCoordinate('empty');
  }
  const pairText = text.length <= MAX_LINK_LENGTH ? extractPairText(text, countryCode) : text;
  if (pairText.length > LIMITS.searchTextLength || DECIMAL_COMMA_NUMBER.test(pairText)) {
    return rejectCoordinate('unrecognised');
  }
  const gridReference = countryCode === 'GB' ? parseGridReference(pairText) : null;
  if (gridReference) {
    return 'reason' in gridReference ? gridReference : resolveGridPoint(gridReference, countryCode);
  }

  const pairs = listTextPairs(pairText);
  const angleReadings = pairs.map(parseAnglePair);
  const gridReadings = pairs.map((pair) => parseGridPair(pair, countryCode));
  return (
    selectValidReading(angleReadings) ??
    selectValidReading(gridReadings) ??
    [...gridReadings, ...angleReadings].find((reading) => !isUnrecognised(reading)) ??
    rejectCoordinate('unrecognised')
  );
}
