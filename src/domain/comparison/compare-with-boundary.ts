import { isDrawingClosed, type DrawingGeometry } from '../drawing/measure-drawing';
import { convertWithinGrid, loadGridConverter, type ReadGridFile } from '../geodesy/grid-converter';
import { hasCrossingSides } from '../geometry/crossing-sides';
import type { GridPoint, LatLon, MultiPolygon, Ring } from '../geometry/geometry-types';
import { createLocalConverter, type PlaneConverter } from '../geometry/local-converter';
import { computePolygonsArea } from '../geometry/planar';
import { mapRings, toGridPoint, toGridPosition, toLatLon } from '../geometry/positions';
import type { Parcel } from '../parcel/parcel';
import { createBoundaryLocator } from './boundary-locator';
import {
  findRegionsAlongLine,
  findRegionsAroundOutline,
  type RegionsBetween,
} from './regions-between';

export type Placement = 'inside' | 'outside';

export interface PointOffset {
  cornerNumber: number;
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
  largestOffset: PointOffset;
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
  const offsets = pointRings.flat().map(({ name, accuracyM }, index): PointOffset => {
    const { distance, isInside } = locations[index];
    return {
      cornerNumber: index + 1,
      name,
      offsetM: distance,
      placement: isInside ? 'inside' : 'outside',
      accuracyM,
      isWithinAccuracy: accuracyM !== undefined && distance <= accuracyM,
    };
  });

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
  return {
    offsets,
    largestOffset: offsets.reduce((first, second) =>
      second.offsetM > first.offsetM ? second : first,
    ),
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
