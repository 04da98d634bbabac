import { isDrawingClosed, type DrawingGeometry } from '../drawing/measure-drawing';
import { convertWithinGrid, loadGridConverter, type ReadGridFile } from '../geodesy/grid-converter';
import { hasCrossingSides } from '../geometry/crossing-sides';
import type { GridPoint, LatLon, MultiPolygon, Ring } from '../geometry/geometry-types';
import { createLocalConverter, type PlaneConverter } from '../geometry/local-converter';
import { computePolygonsArea } from '../geometry/planar';
import { mapRings, toGridPoint, toGridPosition, toLatLon } from '../geometry/positions';
import type { Parcel } from '../parcel/parcel';
import { createBoundaryLocator, type BoundaryLocation } from './boundary-locator';
import { findFarthestLocation } from './find-farthest-location';
import {
  findRegionsAlongLine,
  findRegionsAroundOutline,
  type RegionsBetween,
} from './regions-between';

/** A side has the largest offset only if it exceeds that of every corner by this much. */
const MIN_SIDE_EXCESS_M = 0.005;

export type Placement = 'inside' | 'outside';

export interface PointOffset {
  cornerNumber: number;
  /** Present when `point` is not a corner but lies on the side from `cornerNumber` to this one. */
  toCornerNumber?: number;
  point: LatLon;
  name?: string;
  /** To the nearest point of the boundary. */
  offsetM: number;
  placement: Placement;
  /** Undefined for a point that was not measured. */
  accuracyM?: number;
  /** True when `placement` could be a measuring error. */
  isWithinAccuracy: boolean;
}

export interface AreaBetween {
  placement: Placement;
  areaM2: number;
  /** Closed rings, to be filled by the even-odd rule. `gridPoint` is in the parcel's grid. */
  rings: (LatLon & { gridPoint: GridPoint | null })[][];
}

export interface BoundaryComparison {
  /** In corner order. */
  offsets: PointOffset[];
  /** Over the corners and the sides between them. */
  largestOffset: PointOffset;
  /** True when this holds for every one of `offsets` and for `largestOffset`. */
  isWithinAccuracy: boolean;
  /** Null for unconnected points, and for an outline that crosses itself or misses the parcel. */
  areas: Record<Placement, AreaBetween> | null;
}

/** A parcel in a plane whose unit is the metre. */
interface PlanarParcel {
  polygons: Ring[][];
  converter: PlaneConverter;
  isInGrid: boolean;
}

function projectParcelLocally(geometry: MultiPolygon): PlanarParcel {
  const converter = createLocalConverter(toLatLon(geometry.coordinates[0][0][0]));
  const { coordinates } = mapRings(geometry, (ring) =>
    ring.map((vertex) => toGridPosition(converter.convertToGrid(toLatLon(vertex)))),
  );
  return { polygons: coordinates, converter, isInGrid: false };
}

function measureOffset(
  { distance, isInside }: BoundaryLocation,
  accuracyM: number | undefined,
): Pick<PointOffset, 'offsetM' | 'placement' | 'accuracyM' | 'isWithinAccuracy'> {
  return {
    offsetM: distance,
    placement: isInside ? 'inside' : 'outside',
    accuracyM,
    isWithinAccuracy: accuracyM !== undefined && distance <= accuracyM,
  };
}

/** The indexes of the two corners of each side. */
function listSideEnds(drawing: DrawingGeometry): [number, number][] {
  const { points, holes = [], connected = true } = drawing;
  const sideEnds: [number, number][] = [];
  for (const ring of connected ? [points, ...holes] : []) {
    const firstIndex = sideEnds.length;
    ring.forEach((_point, index) =>
      sideEnds.push([firstIndex + index, firstIndex + ((index + 1) % ring.length)]),
    );
  }
  return isDrawingClosed(drawing) ? sideEnds : sideEnds.slice(0, -1);
}

function compareInPlane(
  drawing: DrawingGeometry,
  { polygons, converter, isInGrid }: PlanarParcel,
): BoundaryComparison {
  const { points, holes = [], connected = true } = drawing;
  const pointRings = [points, ...holes];
  const rings = pointRings.map((ring) =>
    ring.map((point) => toGridPosition(converter.convertToGrid(point))),
  );
  const locatePosition = createBoundaryLocator(polygons);
  const locations = rings.flat().map(locatePosition);
  const offsets = pointRings.flat().map(({ lat, lon, name, accuracyM }, index): PointOffset => ({
    cornerNumber: index + 1,
    point: { lat, lon },
    name,
    ...measureOffset(locations[index], accuracyM),
  }));

  /** A fence from hedge to hedge has both ends on the boundary, however far its middle is. */
  function findLargestOffset(): PointOffset {
    let largest = offsets.reduce((first, second) =>
      second.offsetM > first.offsetM ? second : first,
    );
    for (const [fromIndex, toIndex] of listSideEnds(drawing)) {
      const minDistanceM = largest.offsetM + MIN_SIDE_EXCESS_M;
      const location = findFarthestLocation(
        locations[fromIndex],
        locations[toIndex],
        minDistanceM,
        locatePosition,
      );
      if (location) {
        const accuraciesM = [fromIndex, toIndex].flatMap((index) => offsets[index].accuracyM ?? []);
        largest = {
          cornerNumber: fromIndex + 1,
          toCornerNumber: toIndex + 1,
          point: converter.convertToWgs84(toGridPoint(location.position)),
          ...measureOffset(location, accuraciesM.length > 0 ? Math.max(...accuraciesM) : undefined),
        };
      }
    }
    return largest;
  }

  function findRegions(): RegionsBetween | null {
    if (!connected || points.length < 2) {
      return null;
    }
    if (!isDrawingClosed(drawing)) {
      return findRegionsAlongLine(locations, polygons, locatePosition);
    }
    return hasCrossingSides(rings)
      ? null
      : findRegionsAroundOutline(rings, polygons, locatePosition);
  }

  function createArea(regions: RegionsBetween, placement: Placement): AreaBetween {
    return {
      placement,
      areaM2: computePolygonsArea(regions[placement]),
      rings: regions[placement].flat().map((ring) =>
        ring.map(toGridPoint).map((planePoint) => ({
          ...converter.convertToWgs84(planePoint),
          gridPoint: isInGrid ? planePoint : null,
        })),
      ),
    };
  }

  const regions = findRegions();
  const largestOffset = findLargestOffset();
  return {
    offsets,
    largestOffset,
    isWithinAccuracy: [...offsets, largestOffset].every((offset) => offset.isWithinAccuracy),
    areas: regions && {
      inside: createArea(regions, 'inside'),
      outside: createArea(regions, 'outside'),
    },
  };
}

/** Measures in the parcel's grid, or in a local plane if it has none or `drawing` leaves it. */
export async function compareWithBoundary(
  drawing: DrawingGeometry,
  { countryCode, epsgCode, geometry, nationalGeometry }: Parcel,
  readGridFile: ReadGridFile,
): Promise<BoundaryComparison> {
  const gridParcel =
    epsgCode === null || nationalGeometry === null
      ? null
      : {
          polygons: nationalGeometry.coordinates,
          converter: await loadGridConverter(countryCode, epsgCode, readGridFile),
          isInGrid: true,
        };
  const gridComparison = gridParcel && convertWithinGrid(() => compareInPlane(drawing, gridParcel));
  return gridComparison ?? compareInPlane(drawing, projectParcelLocally(geometry));
}
