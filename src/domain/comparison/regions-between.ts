import { findMinBy } from '../collections';
import { intersectPolygons, subtractPolygons, unitePolygons } from '../geometry/clip-polygons';
import type { Position, Ring } from '../geometry/geometry-types';
import { computePolygonsArea } from '../geometry/planar';
import { interpolatePosition } from '../geometry/segment-projection';
import type { BoundaryLocation, LocatePosition } from './boundary-locator';

/** The planar polygons between a drawing and a boundary, on either side of the boundary. */
export interface RegionsBetween {
  inside: Ring[][];
  outside: Ring[][];
}

/** A side that passes from one ring of the boundary to another is compared in this many pieces. */
const TRANSITION_PIECE_COUNT = 100;

/** Divides a line into the sections that are nearest to one ring each. */
function splitByNearestRing(
  locations: readonly BoundaryLocation[],
  locatePosition: LocatePosition,
): BoundaryLocation[][] {
  const sampledLocations = locations.flatMap((location, index) => {
    const next = locations.at(index + 1);
    if (!next || next.ring === location.ring) {
      return location;
    }
    return Array.from({ length: TRANSITION_PIECE_COUNT }, (_value, pieceIndex) =>
      locatePosition(
        interpolatePosition(location.position, next.position, pieceIndex / TRANSITION_PIECE_COUNT),
      ),
    );
  });
  const sections: BoundaryLocation[][] = [];
  for (const location of sampledLocations) {
    const section = sections.at(-1);
    if (section?.[0].ring === location.ring) {
      section.push(location);
    } else {
      sections.push([location]);
    }
  }
  return sections;
}

/**
 * The vertices that lead along `ring` from one side to another: forwards, backwards, and both with
 * a further cycle, for a line that goes all the way round and passes its start.
 */
function listRingPaths(ring: Ring, fromSideIndex: number, toSideIndex: number): Position[][] {
  const sideCount = ring.length - 1;
  const forwardCycle = [...ring.slice(fromSideIndex + 1, -1), ...ring.slice(0, fromSideIndex + 1)];
  const backwardCycle = [...forwardCycle].reverse();
  const forwardCount = (toSideIndex - fromSideIndex + sideCount) % sideCount;
  const forwardPath = forwardCycle.slice(0, forwardCount);
  const backwardPath = backwardCycle.slice(0, sideCount - forwardCount);
  return [
    forwardPath,
    backwardPath,
    [...forwardCycle, ...forwardPath],
    [...backwardCycle, ...backwardPath],
  ];
}

/** Joins both ends of `section` to their ring, and returns along it the way that encloses least. */
function encloseSection(section: readonly BoundaryLocation[]): Ring[][] {
  const start = section[0];
  const end = section[section.length - 1];
  const line = [
    start.nearestPosition,
    ...section.map(({ position }) => position),
    end.nearestPosition,
  ];
  const returnPaths = listRingPaths(start.ring, end.sideIndex, start.sideIndex);
  const enclosures = returnPaths.map((returnPath) => unitePolygons([[[...line, ...returnPath]]]));
  return findMinBy(enclosures, (polygons) => computePolygonsArea(polygons));
}

/** `locations` are those of the vertices of an open line. */
export function findRegionsAlongLine(
  locations: readonly BoundaryLocation[],
  parcelPolygons: Ring[][],
  locatePosition: LocatePosition,
): RegionsBetween {
  const regions = splitByNearestRing(locations, locatePosition).flatMap(encloseSection);
  return {
    inside: intersectPolygons(regions, parcelPolygons),
    outside: subtractPolygons(regions, parcelPolygons),
  };
}

/**
 * The land that only one of a closed drawing and the parcel covers, ignoring parts of the parcel
 * that the drawing does not reach. Null when they share no land.
 */
export function findRegionsAroundOutline(
  drawingRings: Position[][],
  parcelPolygons: Ring[][],
  locatePosition: LocatePosition,
): RegionsBetween | null {
  const outside = subtractPolygons([drawingRings], parcelPolygons);
  const followsHole =
    outside.length > 0 && drawingRings[0].every((vertex) => locatePosition(vertex).isHole);
  if (followsHole) {
    const locations = [...drawingRings[0], drawingRings[0][0]].map(locatePosition);
    return findRegionsAlongLine(locations, parcelPolygons, locatePosition);
  }
  const reachedParts = parcelPolygons.filter(
    (part) => intersectPolygons([part], [drawingRings]).length > 0,
  );
  return reachedParts.length > 0
    ? { inside: subtractPolygons(reachedParts, [drawingRings]), outside }
    : null;
}
