import { computeBoundingBox } from '../geometry/bounding-box';
import type { Position } from '../geometry/geometry-types';
import { computePolygonsArea } from '../geometry/planar';
import { clipRings } from './clip-rings';
import { findDividingLineY } from './find-dividing-line';

/** The polygons below and above a horizontal line. */
export interface Division {
  lineY: number;
  cutPolygons: Position[][][];
  remainingPolygons: Position[][][];
}

/** The line moves to an existing corner when that changes the areas by less than this. */
const SNAP_AREA_M2 = 0.05;
/**
 * A part under the first limit would be shown without an area. Absorbing it moves the line, which
 * can enlarge it beyond that limit, so the next one is tried.
 */
const SLIVER_LIMITS_M2 = [0.5, 1, 2];
const MAX_CORRECTION_COUNT = 10;

function divideAt(
  rings: Position[][],
  lineY: number,
  reflectedVertices = new Set<Position>(),
): Division {
  const [minX, , maxX] = computeBoundingBox(rings.flat());
  const line = { lineY, reflectedVertices, toleranceM: SNAP_AREA_M2 / (maxX - minX) };
  return {
    lineY,
    cutPolygons: clipRings(rings, { ...line, direction: -1 }),
    remainingPolygons: clipRings(rings, { ...line, direction: 1 }),
  };
}

/** Leaves each tip that barely crosses the line attached to the land behind it. */
function absorbSlivers(rings: Position[][], division: Division, sliverLimitM2: number): Division {
  // Moving a vertex at which two rings touch would also deform the other ring.
  const isShared = (vertex: Position): boolean =>
    rings.filter((ring) => ring.includes(vertex)).length > 1;
  const slivers = [...division.cutPolygons, ...division.remainingPolygons].filter(
    (polygon) => computePolygonsArea([polygon]) < sliverLimitM2 && !polygon[0].some(isShared),
  );
  return slivers.length > 0 ? divideAt(rings, division.lineY, new Set(slivers.flat(2))) : division;
}

/** Null when the areas do not converge. */
function divideWithoutSlivers(
  rings: Position[][],
  targetAreaM2: number,
  sliverLimitM2: number,
): Division | null {
  let areaBelowM2 = targetAreaM2;
  // An absorbed sliver changes sides, so the line moves until the areas are right again.
  for (let count = 0; count < MAX_CORRECTION_COUNT; count++) {
    const exactDivision = divideAt(rings, findDividingLineY(rings, areaBelowM2));
    const division = absorbSlivers(rings, exactDivision, sliverLimitM2);
    const errorM2 = computePolygonsArea(division.cutPolygons) - targetAreaM2;
    if (Math.abs(errorM2) <= SNAP_AREA_M2) {
      return division;
    }
    areaBelowM2 -= errorM2;
  }
  return null;
}

/** Cuts `targetAreaM2` off the bottom of `rings`, which are unclosed with the interior on their left. */
export function divideRings(rings: Position[][], targetAreaM2: number): Division {
  for (const sliverLimitM2 of SLIVER_LIMITS_M2) {
    const division = divideWithoutSlivers(rings, targetAreaM2, sliverLimitM2);
    if (division) {
      return division;
    }
  }
  return divideAt(rings, findDividingLineY(rings, targetAreaM2));
}
