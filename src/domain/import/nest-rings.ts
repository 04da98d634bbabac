import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { MIN_CLOSED_POINT_COUNT } from '../drawing/measure-drawing';
import { assertLimit } from '../errors/assert-limit';
import { computeBoundingBox, isInBoundingBox } from '../geometry/bounding-box';
import type { BoundingBox, Ring } from '../geometry/geometry-types';
import { computeSignedArea } from '../geometry/planar';
import { closeRing } from '../geometry/positions';
import type { GeometryPart, Vertex } from './source-layer';

interface MeasuredRing {
  vertices: Vertex[];
  positions: Ring;
  boundingBox: BoundingBox;
  area: number;
}

/** Nesting compares every pair of rings. */
const MAX_RING_COUNT = 2000;

function measureRing(vertices: Vertex[]): MeasuredRing {
  const positions = closeRing(vertices.map(({ position }) => position));
  const area = Math.abs(computeSignedArea(positions));
  return { vertices, positions, boundingBox: computeBoundingBox(positions), area };
}

/** Rings can touch, so the first vertex that is not on the outer ring decides. */
function containsRing(outer: MeasuredRing, inner: MeasuredRing): boolean {
  if (!inner.positions.every((position) => isInBoundingBox(position, outer.boundingBox))) {
    return false;
  }
  const polygon = { type: 'Polygon' as const, coordinates: [outer.positions] };
  for (const position of inner.positions) {
    if (booleanPointInPolygon(position, polygon, { ignoreBoundary: true })) {
      return true;
    }
    if (!booleanPointInPolygon(position, polygon)) {
      return false;
    }
  }
  return false;
}

/**
 * Sorts the rings of one Shapefile record or hatch into polygons with holes. It goes by
 * containment, because many programs ignore the winding rule.
 */
export function nestRings(rings: readonly Vertex[][]): GeometryPart[] {
  assertLimit('import-too-many-shapes', 'ringCount', rings.length, MAX_RING_COUNT);
  const closedRings = rings.filter((ring) => ring.length >= MIN_CLOSED_POINT_COUNT);
  const polygonsByExterior = new Map(closedRings.map((ring) => [ring, [ring]]));
  const largestFirst = closedRings
    .map(measureRing)
    .sort((first, second) => second.area - first.area);
  const smallestFirst: MeasuredRing[] = [];
  for (const ring of largestFirst) {
    const parent = smallestFirst.find((candidate) => containsRing(candidate, ring));
    // A ring directly inside a hole is an island, and so an exterior ring.
    const parentPolygon = parent && polygonsByExterior.get(parent.vertices);
    if (parentPolygon) {
      parentPolygon.push(ring.vertices);
      polygonsByExterior.delete(ring.vertices);
    }
    smallestFirst.unshift(ring);
  }
  return [...polygonsByExterior.values()].map((polygon) => ({
    geometryType: 'polygon',
    rings: polygon,
  }));
}
