import type { Position } from './geometry-types';

const MIN_SIDE_COUNT = 3;

/**
 * Radial-distance decimation: the indexes of the vertices that are `minSpacing` or more from the
 * previous retained one. Both ends are retained, and enough vertices for a ring.
 */
export function listDecimatedIndexes(path: readonly Position[], minSpacing: number): number[] {
  const lastIndex = path.length - 1;
  const maxIndexStep = Math.floor(lastIndex / MIN_SIDE_COUNT);
  const indexes = path.length > 0 ? [0] : [];
  for (let index = 1, previousIndex = 0; index <= lastIndex; index++) {
    const spacing =
      Math.abs(path[index][0] - path[previousIndex][0]) +
      Math.abs(path[index][1] - path[previousIndex][1]);
    if (spacing >= minSpacing || index - previousIndex >= maxIndexStep || index === lastIndex) {
      indexes.push(index);
      previousIndex = index;
    }
  }
  return indexes;
}

export function decimatePath(path: readonly Position[], minSpacing: number): Position[] {
  return listDecimatedIndexes(path, minSpacing).map((index) => path[index]);
}
