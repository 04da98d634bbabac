import type { DrawingGeometry } from '../drawing/measure-drawing';
import { getLongitudeScale } from '../geometry/bounding-box';
import type { BoundingBox, MultiPolygon, Position } from '../geometry/geometry-types';
import { toLonLatPosition } from '../geometry/positions';
import type { Outline } from '../geometry/geometry-types';
import type { Drawing, DrawingPoint } from '../project/entities';

// Simplified shapes are for small plans only: their corners and measurements are not the saved ones.

const MIN_SIDE_COUNT = 3;

/** The length, in degrees of latitude, of one point of a plan whose longer side is `planSize`. */
export function computeToleranceDeg(
  [west, south, east, north]: BoundingBox,
  planSize: number,
): number {
  return Math.max((east - west) * getLongitudeScale(south), north - south) / planSize;
}

/** Radial-distance simplification that keeps both ends, and enough vertices for a ring. */
function listRetainedIndexes(path: readonly Position[], toleranceDeg: number): number[] {
  const lastIndex = path.length - 1;
  const maxIndexStep = Math.floor(lastIndex / MIN_SIDE_COUNT);
  const indexes = [0];
  for (let index = 1, previousIndex = 0; index <= lastIndex; index++) {
    const offsetDeg =
      Math.abs(path[index][0] - path[previousIndex][0]) +
      Math.abs(path[index][1] - path[previousIndex][1]);
    if (offsetDeg >= toleranceDeg || index - previousIndex >= maxIndexStep || index === lastIndex) {
      indexes.push(index);
      previousIndex = index;
    }
  }
  return indexes;
}

export function simplifyOutline(
  { geometry, nationalGeometry, epsgCode }: Outline,
  toleranceDeg: number,
): Outline {
  const indexes = geometry.coordinates.map((rings) =>
    rings.map((ring) => listRetainedIndexes(ring, toleranceDeg)),
  );
  const selectVertices = ({ type, coordinates }: MultiPolygon): MultiPolygon => ({
    type,
    coordinates: coordinates.map((rings, partIndex) =>
      rings.map((ring, ringIndex) => indexes[partIndex][ringIndex].map((index) => ring[index])),
    ),
  });
  return {
    geometry: selectVertices(geometry),
    nationalGeometry: nationalGeometry && selectVertices(nationalGeometry),
    epsgCode,
  };
}

export function simplifyDrawing(
  { points, holes, closed, connected }: Drawing,
  toleranceDeg: number,
): DrawingGeometry {
  const simplifyPath = (path: DrawingPoint[]): DrawingPoint[] =>
    listRetainedIndexes(path.map(toLonLatPosition), toleranceDeg).map((index) => path[index]);
  return { points: simplifyPath(points), holes: holes.map(simplifyPath), closed, connected };
}
