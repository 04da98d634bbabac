import Flatbush from 'flatbush';
import { computeBoundingBox } from '../geometry/bounding-box';
import type { Position, Ring } from '../geometry/geometry-types';
import { computeCrossProduct } from '../geometry/planar';
import { projectOntoSegment } from '../geometry/segment-projection';

/** The side from `ring[sideIndex]` to the next vertex. */
interface RingSide {
  ring: Ring;
  sideIndex: number;
  isHole: boolean;
}

/** Where `position` lies relative to a boundary, and the side that is nearest to it. */
export interface BoundaryLocation extends RingSide {
  position: Position;
  nearestPosition: Position;
  distance: number;
  isInside: boolean;
}

export type LocatePosition = (position: Position) => BoundaryLocation;

function isCrossedByEastwardRay({ ring, sideIndex }: RingSide, origin: Position): boolean {
  const from = ring[sideIndex];
  const to = ring[sideIndex + 1];
  const startsNorth = from[1] > origin[1];
  const endsNorth = to[1] > origin[1];
  const isOriginOnLeft = computeCrossProduct(from, to, origin) > 0;
  return startsNorth !== endsNorth && isOriginOnLeft === endsNorth;
}

/** Indexes the sides of planar `polygons`, whose rings are closed. */
export function createBoundaryLocator(polygons: readonly Ring[][]): LocatePosition {
  const sides = polygons.flatMap((rings) =>
    rings.flatMap((ring, ringIndex) =>
      ring.slice(1).map((_vertex, sideIndex) => ({ ring, sideIndex, isHole: ringIndex > 0 })),
    ),
  );
  const spatialIndex = new Flatbush(sides.length);
  for (const { ring, sideIndex } of sides) {
    spatialIndex.add(...computeBoundingBox([ring[sideIndex], ring[sideIndex + 1]]));
  }
  spatialIndex.finish();

  return (position) => {
    const [x, y] = position;
    const projectOntoSide = (index: number): Omit<BoundaryLocation, 'position' | 'isInside'> => {
      const { ring, sideIndex } = sides[index];
      return {
        ...sides[index],
        ...projectOntoSegment(position, ring[sideIndex], ring[sideIndex + 1]),
      };
    };
    // The side with the nearest box limits the distance at which a nearer side can lie.
    const candidate = projectOntoSide(spatialIndex.neighbors(x, y, 1)[0]);
    const nearest = spatialIndex
      .neighbors(x, y, Infinity, candidate.distance)
      .map(projectOntoSide)
      .reduce((first, second) => (second.distance < first.distance ? second : first), candidate);
    const crossingCount = spatialIndex
      .search(x, y, Infinity, y)
      .filter((index) => isCrossedByEastwardRay(sides[index], position)).length;
    return { ...nearest, position, isInside: crossingCount % 2 === 1 };
  };
}
