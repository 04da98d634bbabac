import { computeBoundingBox } from '../geometry/bounding-box';
import type { Position } from '../geometry/geometry-types';

const PRECISION_M = 1e-7;

/** The integral of x dy along the parts of the sides that are below `lineY` (Green's theorem). */
function computeAreaBelow(rings: Position[][], lineY: number): number {
  let areaM2 = 0;
  for (const ring of rings) {
    let from = ring[ring.length - 1];
    for (const to of ring) {
      const startY = from[1] < lineY ? from[1] : lineY;
      const endY = to[1] < lineY ? to[1] : lineY;
      if (startY !== endY) {
        const xPerY = (to[0] - from[0]) / (to[1] - from[1]);
        const meanX = from[0] + ((startY + endY) / 2 - from[1]) * xPerY;
        areaM2 += meanX * (endY - startY);
      }
      from = to;
    }
  }
  return areaM2;
}

/**
 * The y below which `rings` enclose `targetAreaM2`, by bisection. The rings are unclosed and have
 * the interior on their left.
 */
export function findDividingLineY(rings: Position[][], targetAreaM2: number): number {
  let [, minY, , maxY] = computeBoundingBox(rings.flat());
  while (maxY - minY > PRECISION_M) {
    const middleY = (minY + maxY) / 2;
    if (computeAreaBelow(rings, middleY) < targetAreaM2) {
      minY = middleY;
    } else {
      maxY = middleY;
    }
  }
  return (minY + maxY) / 2;
}
