import type { BoundingBox, LatLon, MultiPolygon, Position } from './geometry-types';
import { toLonLatPosition } from './positions';

/** The length of one degree of latitude on a sphere of the Earth's mean radius. */
const METRES_PER_DEGREE = 111_195;

/** `positions` must not be empty. The result has their unit. */
export function computeBoundingBox(positions: readonly Position[]): BoundingBox {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (const position of positions) {
    const x = position[0];
    const y = position[1];
    // Most positions are inside already, and on Hermes comparisons are much faster than calls.
    if (!(x >= west && x <= east && y >= south && y <= north)) {
      west = Math.min(west, x);
      south = Math.min(south, y);
      east = Math.max(east, x);
      north = Math.max(north, y);
    }
  }
  return [west, south, east, north];
}

export function computeGeometryBoundingBox(geometry: MultiPolygon): BoundingBox {
  return computeBoundingBox(geometry.coordinates.flatMap(([exteriorRing]) => exteriorRing));
}

export function computePointsBoundingBox(points: readonly LatLon[]): BoundingBox {
  return computeBoundingBox(points.map(toLonLatPosition));
}

/** `boundingBoxes` must not be empty. */
export function mergeBoundingBoxes(boundingBoxes: readonly BoundingBox[]): BoundingBox {
  return computeBoundingBox(
    boundingBoxes.flatMap(([west, south, east, north]): Position[] => [
      [west, south],
      [east, north],
    ]),
  );
}

/** Adds a margin in metres to a box in degrees, clamped to the valid coordinate range. */
export function expandBoundingBox(
  [west, south, east, north]: BoundingBox,
  marginM: number,
): BoundingBox {
  const latMarginDeg = marginM / METRES_PER_DEGREE;
  const lonMarginDeg = latMarginDeg / getLongitudeScale((south + north) / 2);
  return [
    Math.max(west - lonMarginDeg, -180),
    Math.max(south - latMarginDeg, -90),
    Math.min(east + lonMarginDeg, 180),
    Math.min(north + latMarginDeg, 90),
  ];
}

/** The length of a degree of longitude divided by that of a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** Boxes that only touch also intersect. */
export function doBoundingBoxesIntersect(first: BoundingBox, second: BoundingBox): boolean {
  return (
    first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3]
  );
}

/** The edges are inside. A position with NaN is outside. */
export function isInBoundingBox(position: Position, boundingBox: BoundingBox): boolean {
  return (
    position[0] >= boundingBox[0] &&
    position[1] >= boundingBox[1] &&
    position[0] <= boundingBox[2] &&
    position[1] <= boundingBox[3]
  );
}

export function getBoundingBoxCenter([west, south, east, north]: BoundingBox): LatLon {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}
