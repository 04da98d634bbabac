import { convertWithinGrid, type GridConverter } from '../geodesy/grid-converter';
import { createBoundary, type Boundary, type Side } from '../geometry/boundary';
import { listCrossings } from '../geometry/crossing-sides';
import type { LatLon, MultiPolygon, Outline, Position } from '../geometry/geometry-types';
import { measureOutline } from '../geometry/measure-outline';
import { closeRing, toLonLatPosition } from '../geometry/positions';
import type { Drawing } from '../project/entities';

/** A saved drawing, or one in progress. By default it is connected and has no holes. */
export type DrawingGeometry = Pick<Drawing, 'points' | 'closed'> &
  Partial<Pick<Drawing, 'holes' | 'connected'>>;

export interface DrawingMeasurement {
  /** Corners in drawn order. A point list has no sides, and all its corners are major. */
  boundary: Boundary;
  /** The sum of all sides. */
  lengthM: number;
  hasCrossingSides: boolean;
  /** The sides of the first 20 crossings. */
  crossingSides: Side[];
  /** Null when the drawing is open or its sides cross. */
  areaM2: number | null;
  /** Null when `areaM2` is null. */
  outline: Outline | null;
}

export const MIN_CLOSED_POINT_COUNT = 3;
const MAX_CROSSING_COUNT = 20;
/** The corners of a narrower outline are in a straight line, so its sides overlap. */
const MIN_MEAN_WIDTH_M = 0.001;

export function isSamePoint(first: LatLon, second: LatLon): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

function hasThreeDistinctPoints(points: readonly LatLon[]): boolean {
  const otherPoints = points.filter((point) => !isSamePoint(point, points[0]));
  return otherPoints.some((point) => !isSamePoint(point, otherPoints[0]));
}

/** A point list, or a drawing of fewer than three distinct points, is open whatever `closed` says. */
export function isDrawingClosed({ points, closed, connected = true }: DrawingGeometry): boolean {
  return closed && connected && hasThreeDistinctPoints(points);
}

function createPolygon(rings: Position[][]): MultiPolygon {
  return { type: 'MultiPolygon', coordinates: [rings.map(closeRing)] };
}

function removeSides({ corners, epsgCode }: Boundary): Boundary {
  const ring = {
    isHole: false,
    corners: corners.map((corner) => ({ ...corner, isMajor: true })),
    sides: [],
  };
  return { corners: ring.corners, sides: [], rings: [ring], epsgCode };
}

/** Planar in the converter's grid; geodesic when it is null or a point is outside its grid. */
export function measureDrawing(
  drawing: DrawingGeometry,
  converter: GridConverter | null,
): DrawingMeasurement {
  const { points, holes = [], connected = true } = drawing;
  const isClosed = isDrawingClosed(drawing);
  const pointRings = isClosed ? [points, ...holes] : [points];
  const rings = pointRings.map((ring) => ring.map(toLonLatPosition));
  const gridRings =
    converter && convertWithinGrid(() => rings.map((ring) => ring.map(converter.projectPosition)));
  const epsgCode = converter && gridRings && converter.grid.epsgCode;

  const paths = rings.map((vertices, ringIndex) => ({
    isHole: ringIndex > 0,
    vertices,
    gridVertices: gridRings && gridRings[ringIndex],
  }));
  const joinedBoundary = createBoundary(paths, { isClosed, epsgCode });
  pointRings.flat().forEach(({ name }, index) => {
    joinedBoundary.corners[index].name = name;
  });
  const boundary = connected ? joinedBoundary : removeSides(joinedBoundary);

  const lengthM = boundary.sides.reduce((totalM, side) => totalM + side.lengthM, 0);
  const measureWithoutArea = (crossingSides: Side[]): DrawingMeasurement => ({
    boundary,
    lengthM,
    hasCrossingSides: crossingSides.length > 0,
    crossingSides,
    areaM2: null,
    outline: null,
  });
  if (!isClosed) {
    return measureWithoutArea([]);
  }
  const sideIndexes = new Set(listCrossings(gridRings ?? rings, MAX_CROSSING_COUNT).flat());
  if (sideIndexes.size > 0) {
    return measureWithoutArea([...sideIndexes].map((index) => boundary.sides[index]));
  }

  const outline = {
    geometry: createPolygon(rings),
    nationalGeometry: gridRings && createPolygon(gridRings),
    epsgCode,
  };
  const { areaM2 } = measureOutline(outline);
  return areaM2 < (MIN_MEAN_WIDTH_M * lengthM) / 2
    ? measureWithoutArea(boundary.sides.slice(0, MAX_CROSSING_COUNT))
    : { ...measureWithoutArea([]), areaM2, outline };
}
