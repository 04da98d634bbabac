import { EndType, inflatePathsD, JoinType, ramerDouglasPeuckerD } from 'clipper2-ts';
import { createBoxPolygon } from '@/domain/formats/polygon-geometry';
import { computeBoundingBox } from '@/domain/geometry/bounding-box';
import {
  intersectPolygons,
  subtractPolygons,
  unitePolygons,
} from '@/domain/geometry/clip-polygons';
import type { BoundingBox, MultiPolygon, Position, Ring } from '@/domain/geometry/geometry-types';
import { computeSignedArea } from '@/domain/geometry/planar';
import { mapRings } from '@/domain/geometry/positions';
import { createPositionPlane } from '@/domain/positioning/position-plane';
import { roundPosition } from '@/domain/round-decimal';

/** Designations follow parcel boundaries, and one that only adjoins the parcel must not match. */
const INSET_M = 0.5;
/** Each is tried in turn, until the outline fits. */
const SIMPLIFICATION_TOLERANCES_M = [0.25, 1, 4, 16, 64];
/** These keep a URL under 6 KB. */
const MAX_VERTEX_COUNT = 100;
const MAX_RING_COUNT = 6;
/** An outline is halved at most this many times. */
const MAX_SPLIT_DEPTH = 2;
const DEGREE_DECIMAL_COUNT = 7;

/** A polygon that is too small to shrink stays as it is. */
function shrinkPolygon(rings: Ring[], toleranceM: number): Ring[][] {
  const paths = rings.map((ring) =>
    ramerDouglasPeuckerD(
      ring.slice(1).map(([x, y]) => ({ x, y })),
      toleranceM,
    ),
  );
  const insetRings = inflatePathsD(paths, -INSET_M, JoinType.Miter, EndType.Polygon).map((path) =>
    path.map(({ x, y }): Position => [x, y]),
  );
  const polygons = subtractPolygons(
    insetRings.filter((ring) => computeSignedArea(ring) > 0).map((ring) => [ring]),
    insetRings.filter((ring) => computeSignedArea(ring) < 0).map((ring) => [ring]),
  );
  return polygons.length > 0 ? polygons : [rings];
}

function isShortEnough(polygons: Ring[][]): boolean {
  return polygons.flat().length <= MAX_RING_COUNT && polygons.flat(2).length <= MAX_VERTEX_COUNT;
}

function splitArea(polygons: Ring[][], remainingDepth: number): Ring[][][] {
  if (remainingDepth === 0 || isShortEnough(polygons)) {
    return [polygons];
  }
  const [west, south, east, north] = computeBoundingBox(polygons.flat(2));
  const [middleX, middleY] = [(west + east) / 2, (south + north) / 2];
  // prettier-ignore
  const halves: BoundingBox[] =
    east - west > north - south
      ? [[west, south, middleX, north], [middleX, south, east, north]]
      : [[west, south, east, middleY], [west, middleY, east, north]];
  return halves.flatMap((half) =>
    splitArea(
      intersectPolygons(polygons, [createBoxPolygon(half).coordinates]),
      remainingDepth - 1,
    ),
  );
}

function listPlanarAreas(polygons: Ring[][]): Ring[][][] {
  for (const toleranceM of SIMPLIFICATION_TOLERANCES_M) {
    const shrunk = unitePolygons(polygons.flatMap((rings) => shrinkPolygon(rings, toleranceM)));
    const areas = splitArea(shrunk, MAX_SPLIT_DEPTH);
    if (areas.every(isShortEnough)) {
      return areas;
    }
  }
  return [[createBoxPolygon(computeBoundingBox(polygons.flat(2))).coordinates]];
}

/** One to four areas in degrees, each short enough for a URL, that together stand for `geometry`. */
export function listQueryAreas(geometry: MultiPolygon): MultiPolygon[] {
  const { projectGeometry, unprojectPosition } = createPositionPlane(geometry.coordinates[0][0][0]);
  // The union gives each ring the winding that tells an exterior from a hole.
  const polygons = unitePolygons(projectGeometry(geometry).coordinates);
  if (polygons.length === 0) {
    throw new Error('geometry must have a positive area');
  }
  return listPlanarAreas(polygons).map((coordinates) =>
    mapRings({ type: 'MultiPolygon', coordinates }, (ring) =>
      ring.map((position) => roundPosition(unprojectPosition(position), DEGREE_DECIMAL_COUNT)),
    ),
  );
}
