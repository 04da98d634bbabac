import type { LatLon } from '../geometry/geometry-types';
import { rejectCoordinate, type InvalidCoordinate } from './coordinate-error';
import { isCanonicalDecimal, normalizeMinusSigns } from './parse-decimal';

export interface Angle {
  kind: 'angle';
  valueDeg: number;
  /** Known when the text has a hemisphere letter or a label such as "lat". */
  axis: keyof LatLon | null;
  /** 1 for decimal degrees, 2 with minutes, 3 with seconds. */
  partCount: number;
}

/** Bounds the work of the regular expressions that read one value. */
export const MAX_VALUE_LENGTH = 60;
const DEGREES = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
const SIXTIETHS = String.raw`(\d{1,2}(?:[.,]\d+)?)`;
/** Captures: label, leading hemisphere, sign, degrees, minutes, seconds, trailing hemisphere. */
const ANGLE = new RegExp(
  String.raw`^(?:(lat|lon|lng)[a-z]*\.? ?[:=]? ?)?(?:([nsew]) ?[:=]? ?)?([+-])? ?${DEGREES}` +
    `(?:(?: ?[°:d] ?| )${SIXTIETHS}(?:(?: ?[':] ?| )${SIXTIETHS}(?: ?")?| ?')?| ?°)? ?([nsew])?$`,
);

/** Zero-width and text direction marks, which come with text copied from web pages. */
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Lower-cases `text` and replaces typographic signs, quotes and spaces with their ASCII forms. */
export function normalizeCoordinateText(text: string): string {
  if (isCanonicalDecimal(text)) {
    return text;
  }
  return normalizeMinusSigns(text)
    .toLowerCase()
    .replace(INVISIBLE_MARKS, '')
    .replace(/[º˚]/g, '°')
    .replace(/[′ʹ‘’´`]/g, "'")
    .replace(/[″ʺ“”]|''/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

function findAngleAxes(label?: string, hemisphere?: string): (keyof LatLon)[] {
  const names = [label, hemisphere].filter((name) => name !== undefined);
  return [...new Set(names.map((name) => (['lat', 'n', 's'].includes(name) ? 'lat' : 'lon')))];
}

/** Reads decimal degrees, degrees and minutes, or degrees, minutes and seconds, in any range. */
export function parseAngle(text: string): Angle | InvalidCoordinate {
  if (isCanonicalDecimal(text)) {
    // Adding 0 turns -0 into 0.
    return { kind: 'angle', valueDeg: Number(text) + 0, axis: null, partCount: 1 };
  }
  const match = text.length <= MAX_VALUE_LENGTH && ANGLE.exec(normalizeCoordinateText(text));
  if (!match) {
    return rejectCoordinate('unrecognised');
  }
  const [, label, prefix, sign, degreesText, minutesText, secondsText, suffix] = match;
  const partTexts = [degreesText, minutesText, secondsText].filter((part) => part !== undefined);
  const hasInnerFraction = partTexts.slice(0, -1).some((part) => /[.,]/.test(part));
  if (hasInnerFraction || (prefix && suffix)) {
    return rejectCoordinate('unrecognised');
  }

  const [degrees, minutes = 0, seconds = 0] = partTexts.map((part) =>
    Number(part.replace(',', '.')),
  );
  if (minutes >= 60 || seconds >= 60) {
    return rejectCoordinate('minutes-out-of-range');
  }
  const hemisphere = prefix ?? suffix;
  const axes = findAngleAxes(label, hemisphere);
  if (axes.length > 1 || (sign === '-' && (hemisphere === 'n' || hemisphere === 'e'))) {
    return rejectCoordinate('conflicting-directions');
  }

  // The sign is read from the text, because the degrees of "-0:07:39" are numerically zero.
  const isNegative = sign === '-' || hemisphere === 's' || hemisphere === 'w';
  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  return {
    kind: 'angle',
    valueDeg: isNegative && magnitudeDeg > 0 ? -magnitudeDeg : magnitudeDeg,
    axis: axes[0] ?? null,
    partCount: partTexts.length,
  };
}

/** Returns null when `valueDeg` is a valid latitude or longitude. */
export function findAngleRangeError(
  valueDeg: number,
  axis: keyof LatLon,
): InvalidCoordinate | null {
  if (axis === 'lat') {
    return Math.abs(valueDeg) <= 90 ? null : rejectCoordinate('latitude-out-of-range');
  }
  return Math.abs(valueDeg) <= 180 ? null : rejectCoordinate('longitude-out-of-range');
}
