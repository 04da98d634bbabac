import { projectToLocalPlane } from './local-converter';
import type { Outline, GridPoint, LatLon } from './geometry-types';
import { measureGeodesic } from './geodesic';
import { findMajorCornerIndexes } from './major-corners';
import { listNumberedPaths, type VertexPath } from './numbering-order';
import { computeVectorBearing, computeVectorLength } from './planar';

export interface Corner extends LatLon {
  /** 1-based and continuous through holes and parts: `corners[number - 1]` is this corner. */
  number: number;
  /** Null where no national grid covers the shape. */
  gridPoint: GridPoint | null;
  /** A boundary has at least one major corner: corner 1, if it is a smooth curve throughout. */
  isMajor: boolean;
  /** The name of an imported point. */
  name?: string;
}

export interface Side {
  /** Equal to `from.number`: `sides[number - 1]` is this side. */
  number: number;
  from: Corner;
  to: Corner;
  lengthM: number;
  /** Clockwise from grid north, or from true north without a grid. Not a compass bearing. */
  bearingDeg: number;
}

/** An exterior ring, a hole of the preceding exterior ring, or the path of an open drawing. */
export interface BoundaryRing {
  isHole: boolean;
  corners: Corner[];
  sides: Side[];
}

export interface Boundary {
  corners: Corner[];
  sides: Side[];
  /** The same corners and sides, grouped. */
  rings: BoundaryRing[];
  /** The grid of every `gridPoint`. */
  epsgCode: number | null;
}

// These loops run for every vertex, and on Hermes they are much faster than `map` and `flatMap`.

function createCorners(path: VertexPath, firstNumber: number, isClosed: boolean): Corner[] {
  const { vertices, gridVertices } = path;
  const planarVertices = gridVertices ?? projectToLocalPlane(vertices);
  const vertexCount = vertices.length;
  const corners = new Array<Corner>(vertexCount);
  const planarPoints = new Array<GridPoint>(vertexCount);
  for (let index = 0; index < vertexCount; index++) {
    const vertex = vertices[index];
    const planarVertex = planarVertices[index];
    const planarPoint = { easting: planarVertex[0], northing: planarVertex[1] };
    planarPoints[index] = planarPoint;
    corners[index] = {
      number: firstNumber + index,
      lat: vertex[1],
      lon: vertex[0],
      gridPoint: gridVertices && planarPoint,
      isMajor: false,
    };
  }
  for (const index of findMajorCornerIndexes(planarPoints, isClosed)) {
    corners[index].isMajor = true;
  }
  return corners;
}

function createSides(corners: Corner[], isClosed: boolean): Side[] {
  const cornerCount = corners.length;
  const sideCount = isClosed ? cornerCount : Math.max(0, cornerCount - 1);
  const sides = new Array<Side>(sideCount);
  let from = corners[0];
  for (let index = 0; index < sideCount; index++) {
    const to = corners[index + 1 < cornerCount ? index + 1 : 0];
    const { number, gridPoint: start } = from;
    const end = to.gridPoint;
    if (start && end) {
      const eastM = end.easting - start.easting;
      const northM = end.northing - start.northing;
      const lengthM = computeVectorLength(eastM, northM);
      sides[index] = { number, from, to, lengthM, bearingDeg: computeVectorBearing(eastM, northM) };
    } else {
      sides[index] = { number, from, to, ...measureGeodesic(from, to) };
    }
    from = to;
  }
  return sides;
}

function joinRings(rings: BoundaryRing[]): Pick<Boundary, 'corners' | 'sides'> {
  return {
    corners: rings.flatMap((ring) => ring.corners),
    sides: rings.flatMap((ring) => ring.sides),
  };
}

/** Numbers the vertices of `paths` in the given order. */
export function createBoundary(
  paths: readonly VertexPath[],
  { isClosed, epsgCode }: { isClosed: boolean; epsgCode: number | null },
): Boundary {
  let cornerCount = 0;
  const rings = paths.map((path) => {
    const corners = createCorners(path, cornerCount + 1, isClosed);
    cornerCount += corners.length;
    return { isHole: path.isHole, corners, sides: createSides(corners, isClosed) };
  });
  const { corners, sides } = rings.length === 1 ? rings[0] : joinRings(rings);
  if (corners.length > 0 && !corners.some((corner) => corner.isMajor)) {
    corners[0].isMajor = true;
  }
  return { corners, sides, rings, epsgCode };
}

/**
 * The numbered corners and sides of a parcel, for every screen and export. Numbering starts at the
 * northernmost vertex, runs clockwise and continues through holes and further parts.
 */
export function computeBoundary(outline: Outline): Boundary {
  return createBoundary(listNumberedPaths(outline), { isClosed: true, epsgCode: outline.epsgCode });
}
