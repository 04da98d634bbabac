import type { LatLon } from '../geometry/geometry-types';
import { rejectCoordinate, type InvalidCoordinate } from './coordinate-error';
import { findAngleRangeError, parseAngle } from './parse-angle';

export type ParsedField = { kind: 'valid'; value: number } | InvalidCoordinate;

/** A field is validated on every keystroke, so "51." must not be an error. */
export function removeTrailingSeparator(text: string): string {
  return text.trim().replace(/[.,]$/, '');
}

/** Reads the latitude or longitude field of a form, in any notation of `parseCoordinate`. */
export function parseAngleField(text: string, axis: keyof LatLon): ParsedField {
  if (text.trim() === '') {
    return rejectCoordinate('empty');
  }
  const angle = parseAngle(removeTrailingSeparator(text));
  if (angle.kind === 'invalid') {
    return angle;
  }
  if (angle.axis !== null && angle.axis !== axis) {
    return rejectCoordinate('conflicting-directions');
  }
  return findAngleRangeError(angle.valueDeg, axis) ?? { kind: 'valid', value: angle.valueDeg };
}
