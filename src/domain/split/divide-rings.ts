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
/** A smaller part would be shown without an area. */
const MAX_SLIVER_AREA_M2 = 0.5;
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
function absorbSlivers(rings: Position[][], division: Division): Division {
  // Moving a vertex at which two rings touch would also deform the other ring.
  const isShared = (vertex: Position): boolean =>
    rings.filter((ring) => ring.includes(vertex)).length > 1;
  const slivers = [...division.cutPolygons, ...division.remainingPolygons].filter(
    (polygon) => computePolygonsArea([polygon]) < MAX_SLIVER_AREA_M2 && !polygon[0].some(isShared),
  );
  return slivers.length > 0 ? divideAt(rings, division.lineY, new Set(slivers.flat(2))) : division;
}

/** Cuts `targetAreaM2` off the bottom of `rings`, which are unclosed with the interior on their left. */
export function divideRings(rings: Position[][], targetAreaM2: number): Division {
  const exactDivision = divideAt(rings, findDividingLineY(rings, targetAreaM2));
  let division = absorbSlivers(rings, exactDivision);
  let areaBelowM2 = targetAreaM2;
  // An absorbed sliver changes sides, so the line moves until the areas are right again.
  for (let count = 0; count < MAX_CORRECTION_COUNT; count++) {
    const errorM2 = computePolygonsArea(division.cutPolygons) - targetAreaM2;
    if (Math.abs(errorM2) <= SNAP_AREA_M2) {
      return division;
    }
    areaBelowM2 -= errorM2;
    division = absorbSlivers(rings, divideAt(rings, findDividingLineY(rings, areaBelowM2)));
  }
  return exactDivision;
}
