import type { Outline } from './geometry-types';
import type { Position, Ring } from './geometry-types';
import { computeSignedArea } from './planar';

/** The vertices of a ring or an open path in both coordinate systems, without a closing vertex. */
export interface VertexPath {
  isHole: boolean;
  vertices: Position[];
  gridVertices: Position[] | null;
}

/** Orders positions from north to south, and from west to east where they are level. */
function comparePositions(first: Position, second: Position): number {
  return second[1] - first[1] || first[0] - second[0];
}

function comparePaths(first: VertexPath, second: VertexPath): number {
  return comparePositions(
    (first.gridVertices ?? first.vertices)[0],
    (second.gridVertices ?? second.vertices)[0],
  );
}

function findNorthernmostIndex(ring: Ring): number {
  let northernmostIndex = 0;
  for (let index = 1; index < ring.length - 1; index++) {
    if (comparePositions(ring[index], ring[northernmostIndex]) < 0) {
      northernmostIndex = index;
    }
  }
  return northernmostIndex;
}

function createClockwisePath(ring: Ring, gridRing: Ring | null, isHole: boolean): VertexPath {
  const startIndex = findNorthernmostIndex(gridRing ?? ring);
  const isClockwise = computeSignedArea(gridRing ?? ring) <= 0;

  function reorderVertices(closedRing: Ring): Position[] {
    const rotatedRing = closedRing
      .slice(startIndex, -1)
      .concat(closedRing.slice(0, startIndex + 1));
    return (isClockwise ? rotatedRing : rotatedRing.reverse()).slice(0, -1);
  }

  return {
    isHole,
    vertices: reorderVertices(ring),
    gridVertices: gridRing && reorderVertices(gridRing),
  };
}

/** The rings in numbering order, which does not depend on the order in the source's data. */
export function listNumberedPaths({ geometry, nationalGeometry }: Outline): VertexPath[] {
  const parts = geometry.coordinates.map((rings, partIndex) => {
    const [exterior, ...holes] = rings.map((ring, ringIndex) => {
      const gridRing = nationalGeometry && nationalGeometry.coordinates[partIndex][ringIndex];
      return createClockwisePath(ring, gridRing, ringIndex > 0);
    });
    return [exterior, ...holes.sort(comparePaths)];
  });
  return parts.sort((first, second) => comparePaths(first[0], second[0])).flat();
}
