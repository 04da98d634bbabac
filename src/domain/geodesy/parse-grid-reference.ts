import type { GridPoint } from '../geometry/geometry-types';
import { rejectCoordinate, type InvalidCoordinate } from './coordinate-error';

/** A 5 × 5 block of squares in reading order. There is no I. */
const SQUARE_LETTERS = 'ABCDEFGHJKLMNOPQRSTUVWXYZ';
const BLOCK_SIZE = 5;
const SQUARE_SIZE_M = 100_000;
const COLUMN_COUNT = 7;
const ROW_COUNT = 13;
const METRE_DIGIT_COUNT = 5;
/** Fewer digits would also match postcode districts such as SE24. */
const MIN_DIGIT_COUNT = 4;
const GRID_REFERENCE =
  /^(?:(?:NGR|(?:OS )?GRID REF[A-Z]*)[.:\s]+)?([A-Z]{2})\s*(\d{1,12})(?:[\s,]+(\d{1,6}))?$/;

function locateLetter(letter: string): { column: number; row: number } {
  const index = SQUARE_LETTERS.indexOf(letter);
  return { column: index % BLOCK_SIZE, row: BLOCK_SIZE - 1 - Math.floor(index / BLOCK_SIZE) };
}

/** The south-west corner of a 100 km square; null when Great Britain has no such square. */
function findSquareOrigin(letters: string): GridPoint | null {
  const [block, square, originBlock] = [letters[0], letters[1], 'S'].map(locateLetter);
  const column = (block.column - originBlock.column) * BLOCK_SIZE + square.column;
  const row = (block.row - originBlock.row) * BLOCK_SIZE + square.row;
  const isInGrid = column >= 0 && column < COLUMN_COUNT && row >= 0 && row < ROW_COUNT;
  return isInGrid && !letters.includes('I')
    ? { easting: column * SQUARE_SIZE_M, northing: row * SQUARE_SIZE_M }
    : null;
}

/**
 * Reads an Ordnance Survey grid reference such as `TQ 300 800` as the south-west corner of the
 * square that it names. Returns null when `text` does not have that form.
 */
export function parseGridReference(text: string): GridPoint | InvalidCoordinate | null {
  const [, letters, firstDigits = '', secondDigits = ''] =
    GRID_REFERENCE.exec(text.trim().toUpperCase()) ?? [];
  const digits = firstDigits + secondDigits;
  if (digits.length < MIN_DIGIT_COUNT) {
    return null;
  }
  const origin = findSquareOrigin(letters);
  if (!origin) {
    return rejectCoordinate('grid-reference-letters');
  }
  const axisDigitCount = digits.length / 2;
  if (secondDigits ? secondDigits.length !== axisDigitCount : !Number.isInteger(axisDigitCount)) {
    return rejectCoordinate('grid-reference-digits');
  }
  const easting = Number(digits.slice(0, axisDigitCount));
  const northing = Number(digits.slice(axisDigitCount));
  if (axisDigitCount > METRE_DIGIT_COUNT) {
    // `TQ 530000 180000` has complete coordinates after the letters.
    const isInSquare = [easting - origin.easting, northing - origin.northing].every(
      (offsetM) => offsetM >= 0 && offsetM < SQUARE_SIZE_M,
    );
    return isInSquare ? { easting, northing } : null;
  }
  const resolutionM = 10 ** (METRE_DIGIT_COUNT - axisDigitCount);
  return {
    easting: origin.easting + easting * resolutionM,
    northing: origin.northing + northing * resolutionM,
  };
}
