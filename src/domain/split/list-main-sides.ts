import type { Boundary, Side } from '../geometry/boundary';

const MAX_SIDE_COUNT = 30;

export function findLongestSide(sides: readonly Side[]): Side {
  return sides.reduce((longest, side) => (side.lengthM > longest.lengthM ? side : longest));
}

/**
 * The sides that a picker offers, in number order: all of a simple shape's, and otherwise the
 * longest side of each stretch between major corners.
 */
export function listMainSides({ sides }: Boundary): Side[] {
  if (sides.length <= MAX_SIDE_COUNT) {
    return sides;
  }
  const stretches: Side[][] = [];
  for (const side of sides) {
    if (side.from.isMajor || stretches.length === 0) {
      stretches.push([]);
    }
    stretches[stretches.length - 1].push(side);
  }
  return stretches
    .map(findLongestSide)
    .sort((first, second) => second.lengthM - first.lengthM)
    .slice(0, MAX_SIDE_COUNT)
    .sort((first, second) => first.number - second.number);
}
