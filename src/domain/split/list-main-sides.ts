import type { Boundary, Side } from '../geometry/boundary';
import { listMajorSides } from '../geometry/major-sides';

const MAX_SIDE_COUNT = 30;

export function findLongestSide(sides: readonly Side[]): Side {
  return sides.reduce((longest, side) => (side.lengthM > longest.lengthM ? side : longest));
}

/**
 * The sides that a picker offers, in number order: all of a simple shape's, and otherwise the
 * longest side of each major side.
 */
export function listMainSides({ sides, rings }: Boundary): Side[] {
  if (sides.length <= MAX_SIDE_COUNT) {
    return sides;
  }
  return listMajorSides({ rings })
    .map((majorSide) => findLongestSide(majorSide.sides))
    .sort((first, second) => second.lengthM - first.lengthM)
    .slice(0, MAX_SIDE_COUNT)
    .sort((first, second) => first.number - second.number);
}
