import type { Outline, Position, Ring } from './geometry-types';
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
  const vertexCount = ring.length - 1;
  let northernmostIndex = 0;
  let maxNorth = ring[0][1];
  for (let index = 1; index < vertexCount; index++) {
    const vertex = ring[index];
    if (vertex[1] >= maxNorth && comparePositions(vertex, ring[northernmostIndex]) < 0) {
      northernmostIndex = index;
      maxNorth = vertex[1];
    }
  }
  return northernmostIndex;
}

function reorderVertices(ring: Ring, startIndex: number, step: 1 | -1): Position[] {
  const vertexCount = ring.length - 1;
  const vertices = new Array<Position>(vertexCount);
  let index = startIndex;
  for (let count = 0; count < vertexCount; count++) {
    vertices[count] = ring[index];
    index += step;
    if (index === vertexCount || index === -1) {
      index -= step * vertexCount;
    }
  }
  return vertices;
}

function createClockwisePath(ring: Ring, gridRing: Ring | null, isHole: boolean): VertexPath {
  const startIndex = findNorthernmostIndex(gridRing ?? ring);
  const step = computeSignedArea(gridRing ?? ring) <= 0 ? 1 : -1;
  return {
    isHole,
    vertices: reorderVertices(ring, startIndex, step),
    gridVertices: gridRing && reorderVertices(gridRing, startIndex, step),
  };
}

/** The exterior ring followed by the holes. */
function listPartPaths(rings: Ring[], gridRings: Ring[] | null): VertexPath[] {
  const paths = rings.map((ring, index) =>
    createClockwisePath(ring, gridRings && gridRings[index], index > 0),
  );
  return [paths[0], ...paths.slice(1).sort(comparePaths)];
}

/** The rings in numbering order, which does not depend on the order in the source's data. */
export function listNumberedPaths({ geometry, nationalGeometry }: Outline): VertexPath[] {
  const firstPart = geometry.coordinates[0];
  // Nearly every parcel is one ring, which needs no ordering.
  if (geometry.coordinates.length === 1 && firstPart.length === 1) {
    const gridRing = nationalGeometry && nationalGeometry.coordinates[0][0];
    return [createClockwisePath(firstPart[0], gridRing, false)];
  }
  const parts = geometry.coordinates.map((rings, partIndex) =>
    listPartPaths(rings, nationalGeometry && nationalGeometry.coordinates[partIndex]),
  );
  return parts.sort((first, second) => comparePaths(first[0], second[0])).flat();
}
