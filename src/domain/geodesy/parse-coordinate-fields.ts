import type { LatLon } from '../geometry/geometry-types';
import { rejectCoordinate, type InvalidCoordinate } from './coordinate-error';
import type { GridAxis } from './grid-axes';
import type { Grid } from './grids';
import { findAngleRangeError, parseAngle } from './parse-angle';
import { parseGridValue } from './parse-grid-value';
import { resolveGridValue } from './written-grid-values';

export type ParsedField = { kind: 'valid'; value: number } | InvalidCoordinate;

/** A field is validated on every keystroke, so "51." must not be an error. */
function removeTrailingSeparator(text: string): string {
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

/** Reads the field of one of `grid.axes`. `value` is the stored value of `axis.coordinate`. */
export function parseGridField(text: string, grid: Grid, axis: GridAxis): ParsedField {
  if (text.trim() === '') {
    return rejectCoordinate('empty');
  }
  const written = parseGridValue(removeTrailingSeparator(text), grid.countryCode);
  if (!written) {
    return rejectCoordinate('unrecognised');
  }
  if (written.coordinate !== null && written.coordinate !== axis.coordinate) {
    return rejectCoordinate('conflicting-directions');
  }
  const value = resolveGridValue(written.value, axis.coordinate, grid);
  return value === null ? rejectCoordinate('outside-grid') : { kind: 'valid', value };
}
