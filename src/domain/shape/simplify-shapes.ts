import type { DrawingGeometry } from '../drawing/measure-drawing';
import { getLongitudeScale } from '../geometry/bounding-box';
import { listDecimatedIndexes } from '../geometry/decimate-path';
import type { BoundingBox, MultiPolygon, Outline } from '../geometry/geometry-types';
import { toLonLatPosition } from '../geometry/positions';
import type { DrawingPoint } from '../project/entities';

// Simplified shapes are for small plans only: their corners and measurements are not the saved ones.

/** The length, in degrees of latitude, of one point of a plan whose longer side is `planSize`. */
export function computeToleranceDeg(
  [west, south, east, north]: BoundingBox,
  planSize: number,
): number {
  return Math.max((east - west) * getLongitudeScale(south), north - south) / planSize;
}

export function simplifyOutline(
  { geometry, nationalGeometry, epsgCode }: Outline,
  toleranceDeg: number,
): Outline {
  const indexes = geometry.coordinates.map((rings) =>
    rings.map((ring) => listDecimatedIndexes(ring, toleranceDeg)),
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
  { points, holes, closed, connected }: Required<DrawingGeometry>,
  toleranceDeg: number,
): DrawingGeometry {
  const simplifyPath = (path: DrawingPoint[]): DrawingPoint[] =>
    listDecimatedIndexes(path.map(toLonLatPosition), toleranceDeg).map((index) => path[index]);
  return { points: simplifyPath(points), holes: holes.map(simplifyPath), closed, connected };
}
