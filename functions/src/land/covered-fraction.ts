import {
  computeBoundingBox,
  computeGeometryBoundingBox,
  doBoundingBoxesIntersect,
} from '@/domain/geometry/bounding-box';
import type { MultiPolygon, Ring } from '@/domain/geometry/geometry-types';
import { mergeIntervals } from '@/domain/geometry/intervals';

type PolygonRole = 'outline' | 'cover';

interface Scanline {
  lat: number;
  /** The height of the strip that this line stands for. */
  heightDeg: number;
}

interface Edge {
  /** Shared by the edges of one polygon. `isInside` is the even-odd state along a scanline. */
  polygon: { role: PolygonRole; isInside: boolean };
  southLat: number;
  northLat: number;
  southLon: number;
  lonPerLat: number;
  /** Where the edge crosses the current scanline. */
  crossingLon: number;
}

/** Bounds the error at each east–west side of a zone to about 0.006 percentage points. */
const SCANLINE_COUNT = 8192;
/** Bounds the time that one measurement can take. */
const MAX_CROSSING_COUNT = 4_000_000;

/** In ascending latitude. No line is spent on the gaps between distant parts. */
function createScanlines({ coordinates }: MultiPolygon): Scanline[] {
  const bands = mergeIntervals(
    coordinates.map(([exteriorRing]) => {
      const [, south, , north] = computeBoundingBox(exteriorRing);
      return { start: south, end: north };
    }),
  );
  const totalHeightDeg = bands.reduce((sum, { start, end }) => sum + (end - start), 0);
  return bands.flatMap(({ start, end }) => {
    const lineCount = Math.ceil((SCANLINE_COUNT * (end - start)) / totalHeightDeg);
    const heightDeg = (end - start) / lineCount;
    return Array.from({ length: lineCount }, (_value, index) => ({
      lat: start + (index + 0.5) * heightDeg,
      heightDeg,
    }));
  });
}

function listEdges(rings: Ring[], role: PolygonRole): Edge[] {
  const polygon = { role, isInside: false };
  return rings.flatMap((ring) =>
    ring.map((from, index) => {
      const to = ring[(index + 1) % ring.length];
      const [[southLon, southLat], [northLon, northLat]] =
        from[1] < to[1] ? [from, to] : [to, from];
      const lonPerLat = (northLon - southLon) / (northLat - southLat);
      return { polygon, southLat, northLat, southLon, lonPerLat, crossingLon: southLon };
    }),
  );
}

/** The lengths of the parallel `lat` inside the outline, and inside both it and any cover. */
function measureScanline(
  crossedEdges: Edge[],
  lat: number,
): { outlineDeg: number; coveredDeg: number } {
  for (const edge of crossedEdges) {
    edge.crossingLon = edge.southLon + (lat - edge.southLat) * edge.lonPerLat;
  }
  crossedEdges.sort((first, second) => first.crossingLon - second.crossingLon);

  const lengths = { outlineDeg: 0, coveredDeg: 0 };
  const insideCounts = { outline: 0, cover: 0 };
  let previousLon = 0;
  for (const { polygon, crossingLon } of crossedEdges) {
    if (insideCounts.outline > 0) {
      lengths.outlineDeg += crossingLon - previousLon;
      lengths.coveredDeg += insideCounts.cover > 0 ? crossingLon - previousLon : 0;
    }
    polygon.isInside = !polygon.isInside;
    insideCounts[polygon.role] += polygon.isInside ? 1 : -1;
    previousLon = crossingLon;
  }
  return lengths;
}

function listNearbyEdges(outline: MultiPolygon, covers: MultiPolygon[]): Edge[] {
  const outlineBox = computeGeometryBoundingBox(outline);
  const isNearby = (ring: Ring): boolean =>
    doBoundingBoxesIntersect(computeBoundingBox(ring), outlineBox);
  return [
    ...outline.coordinates.flatMap((rings) => listEdges(rings, 'outline')),
    ...covers
      .flatMap(({ coordinates }) => coordinates)
      .flatMap((rings) => listEdges(rings.filter(isNearby), 'cover')),
  ];
}

/**
 * The fraction of the area of `outline` inside the union of `covers`. It is integrated along
 * parallels, because sources send unclipped, overlapping and sometimes invalid polygons, for which
 * polygon clipping is slow.
 */
export function computeCoveredFraction(outline: MultiPolygon, covers: MultiPolygon[]): number {
  const edges = listNearbyEdges(outline, covers).sort(
    (first, second) => first.southLat - second.southLat,
  );
  let nextEdgeIndex = 0;
  let crossedEdges: Edge[] = [];
  let crossingCount = 0;
  let outlineArea = 0;
  let coveredArea = 0;
  for (const { lat, heightDeg } of createScanlines(outline)) {
    while (nextEdgeIndex < edges.length && edges[nextEdgeIndex].southLat <= lat) {
      crossedEdges.push(edges[nextEdgeIndex]);
      nextEdgeIndex += 1;
    }
    crossedEdges = crossedEdges.filter(({ northLat }) => northLat > lat);
    crossingCount += crossedEdges.length;
    if (crossingCount > MAX_CROSSING_COUNT) {
      throw new Error(`polygons exceed maxCrossingCount=${MAX_CROSSING_COUNT}`);
    }
    const { outlineDeg, coveredDeg } = measureScanline(crossedEdges, lat);
    outlineArea += outlineDeg * heightDeg;
    coveredArea += coveredDeg * heightDeg;
  }
  if (outlineArea === 0) {
    throw new Error('outline must have a positive area');
  }
  return coveredArea / outlineArea;
}
