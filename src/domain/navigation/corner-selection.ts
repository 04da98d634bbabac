import { findMinBy } from '../collections';
import type { Corner } from '../geometry/boundary';
import type { LatLon } from '../geometry/geometry-types';
import { createLocalPlane, measureOffsetM } from '../positioning/local-plane';

// Every list in this module is in ascending order of `number` and is not empty.

interface Numbered {
  number: number;
}

/** The corner or side after `number`; the first one follows the last. */
export function findNext<Item extends Numbered>(items: readonly Item[], number: number): Item {
  return items.find((item) => item.number > number) ?? items[0];
}

export function findPrevious<Item extends Numbered>(items: readonly Item[], number: number): Item {
  return items.findLast((item) => item.number < number) ?? items[items.length - 1];
}

export function findNearestCorner(corners: readonly Corner[], point: LatLon): Corner {
  const { projectPoint } = createLocalPlane(point);
  return findMinBy(corners, (corner) => measureOffsetM(projectPoint(corner)));
}
