import { clamp } from '../clamp';

/**
 * Bilinear interpolation in a square grid that is stored row by row. `column` and `row` are
 * fractional node indexes; beyond the outer nodes the nearest cell is extrapolated.
 */
export function interpolateGrid(
  values: ArrayLike<number>,
  gridSize: number,
  column: number,
  row: number,
): number {
  const left = clamp(Math.floor(column), 0, gridSize - 2);
  const top = clamp(Math.floor(row), 0, gridSize - 2);
  const upperIndex = top * gridSize + left;
  const lowerIndex = upperIndex + gridSize;
  const upper =
    values[upperIndex] + (values[upperIndex + 1] - values[upperIndex]) * (column - left);
  const lower =
    values[lowerIndex] + (values[lowerIndex + 1] - values[lowerIndex]) * (column - left);
  return upper + (lower - upper) * (row - top);
}
