import { convertWithinGrid, type GridConverter } from '../geodesy/grid-converter';
import { createBoundary, type Boundary } from '../geometry/boundary';
import { hasCrossingSides } from '../geometry/crossing-sides';
import type { MultiPolygon, Position } from '../geometry/geometry-types';
import { measureOutline } from '../geometry/measure-outline';
import { closeRing, toLonLatPosition } from '../geometry/positions';
import type { Outline } from '../geometry/geometry-types';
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
  /** Null when the drawing is open or its sides cross. */
  areaM2: number | null;
  /** Null when `areaM2` is null. */
  outline: Outline | null;
}

export const MIN_CLOSED_POINT_COUNT = 3;

/** A point list, or a drawing of fewer than three points, is open whatever `closed` says. */
export function isDrawingClosed({ points, closed, connected = true }: DrawingGeometry): boolean {
  return closed && connected && points.length >= MIN_CLOSED_POINT_COUNT;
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

  const isCrossing = isClosed && hasCrossingSides(gridRings ?? rings);
  const outline =
    isClosed && !isCrossing
      ? {
          geometry: createPolygon(rings),
          nationalGeometry: gridRings && createPolygon(gridRings),
          epsgCode,
        }
      : null;

  return {
    boundary,
    lengthM: boundary.sides.reduce((totalM, side) => totalM + side.lengthM, 0),
    hasCrossingSides: isCrossing,
    areaM2: outline && Math.max(0, measureOutline(outline).areaM2),
    outline,
  };
}
