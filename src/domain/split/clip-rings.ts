import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Position } from '../geometry/geometry-types';
import { computeSignedArea } from '../geometry/planar';
import { closeRing } from '../geometry/positions';

// Rings in this module are unclosed and have the interior on their left. A retained vertex is the
// same array as in the input, so callers can look up what they know about it. Clipper2 is not used
// here: it drops the vertex at which a hole touches the line, so that the part's sides cross.

/** Where a ring meets the line. */
interface Crossing {
  position: Position;
  /** The change of x per metre into the retained side, which orders crossings at one position. */
  slope: number;
}

/** A run of vertices on the retained side, from one crossing to the next. */
interface Chain {
  entry: Crossing;
  vertices: Position[];
  exit: Crossing;
}

export interface HalfPlane {
  lineY: number;
  /** 1 retains the side above the line, -1 the side below. */
  direction: 1 | -1;
  /** A vertex this close to the line is on it, which avoids slivers. */
  toleranceM: number;
  /** These count as lying on the other side of the line. */
  reflectedVertices: ReadonlySet<Position>;
}

/** Positive on the retained side, 0 on the line. */
function getDepth(vertex: Position, halfPlane: HalfPlane): number {
  const depthM = halfPlane.direction * (vertex[1] - halfPlane.lineY);
  if (Math.abs(depthM) <= halfPlane.toleranceM) {
    return 0;
  }
  return halfPlane.reflectedVertices.has(vertex) ? -depthM : depthM;
}

function createCrossing(from: Position, to: Position, halfPlane: HalfPlane): Crossing {
  const { lineY, direction } = halfPlane;
  const xPerY = (to[0] - from[0]) / (to[1] - from[1]);
  const vertexOnLine = [from, to].find((vertex) => getDepth(vertex, halfPlane) === 0);
  return {
    position: vertexOnLine ?? [from[0] + (lineY - from[1]) * xPerY, lineY],
    slope: direction * xPerY,
  };
}

/** `ring` must have a vertex that is not retained. */
function listChains(ring: Position[], halfPlane: HalfPlane): Chain[] {
  const startIndex = ring.findIndex((vertex) => getDepth(vertex, halfPlane) <= 0);
  const path = ring.slice(startIndex).concat(ring.slice(0, startIndex + 1));
  const chains: Chain[] = [];
  let outsideIndex = 0;
  for (let index = 1; index < path.length; index++) {
    if (getDepth(path[index], halfPlane) > 0) {
      continue;
    }
    if (index > outsideIndex + 1) {
      chains.push({
        entry: createCrossing(path[outsideIndex], path[outsideIndex + 1], halfPlane),
        vertices: path.slice(outsideIndex + 1, index),
        exit: createCrossing(path[index - 1], path[index], halfPlane),
      });
    }
    outsideIndex = index;
  }
  return chains;
}

function sortChains(chains: Chain[], end: 'entry' | 'exit'): Chain[] {
  return [...chains].sort(
    (first, second) =>
      first[end].position[0] - second[end].position[0] || first[end].slope - second[end].slope,
  );
}

/** Entries and exits alternate along the line, so the nth exit continues at the nth entry. */
function joinChains(chains: Chain[]): Position[][] {
  const chainsByEntry = sortChains(chains, 'entry');
  const nextChains = new Map(
    sortChains(chains, 'exit').map((chain, rank) => [chain, chainsByEntry[rank]]),
  );
  const unvisitedChains = new Set(chains);
  return chains.map((firstChain) => {
    const sections: Position[][] = [];
    let chain: Chain | undefined = firstChain;
    while (chain && unvisitedChains.delete(chain)) {
      sections.push([chain.entry.position], chain.vertices, [chain.exit.position]);
      chain = nextChains.get(chain);
    }
    return sections.flat();
  });
}

/** Divides a ring at each vertex that it visits twice, as where a hole touches the line or the exterior. */
function separateLoops(ring: Position[]): Position[][] {
  const loops: Position[][] = [];
  const path: Position[] = [];
  const pathIndexes = new Map<Position, number>();
  for (const vertex of ring) {
    const earlierIndex = pathIndexes.get(vertex);
    if (earlierIndex !== undefined) {
      loops.push(path.splice(earlierIndex));
    }
    pathIndexes.set(vertex, path.length);
    path.push(vertex);
  }
  return [...loops, path].filter((loop) => loop.length >= 3);
}

/** Tests the middle of a side, because a vertex of the hole can be on the exterior ring. */
function containsHole(exteriorRing: Position[], [from, to]: Position[]): boolean {
  const midpoint = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
  return booleanPointInPolygon(midpoint, {
    type: 'Polygon',
    coordinates: [closeRing(exteriorRing)],
  });
}

/** Gives each hole to the smallest exterior ring that contains it. */
function groupRings(rings: Position[][]): Position[][][] {
  const polygons = rings.filter((ring) => computeSignedArea(ring) > 0).map((ring) => [ring]);
  const polygonsByArea = [...polygons].sort(
    ([first], [second]) => computeSignedArea(first) - computeSignedArea(second),
  );
  for (const hole of rings.filter((ring) => computeSignedArea(ring) < 0)) {
    polygonsByArea.find(([exteriorRing]) => containsHole(exteriorRing, hole))?.push(hole);
  }
  return polygons;
}

/** The polygons, each an exterior ring and its holes, that remain of `rings` in `halfPlane`. */
export function clipRings(rings: Position[][], halfPlane: HalfPlane): Position[][][] {
  const isRetained = (ring: Position[]): boolean =>
    ring.every((vertex) => getDepth(vertex, halfPlane) > 0);
  const chains = rings.flatMap((ring) => (isRetained(ring) ? [] : listChains(ring, halfPlane)));
  return groupRings([...joinChains(chains).flatMap(separateLoops), ...rings.filter(isRetained)]);
}
