import {
  computeBoundingBox,
  computeGeometryBoundingBox,
  doBoundingBoxesIntersect,
} from '@/domain/geometry/bounding-box';
import type { MultiPolygon, Ring } from '@/domain/geometry/geometry-types';
import { mergeIntervals, type Interval } from '@/domain/geometry/intervals';

// Areas are integrated along parallels instead of by polygon clipping. Sources send unclipped,
// overlapping and sometimes invalid polygons, on which clipping libraries are slow or throw.

interface Scanline {
  lat: number;
  /** The height of the strip that this line stands for. */
  heightDeg: number;
}

/** Bounds the error at each east–west side of a zone to about 0.006 percentage points. */
const SCANLINE_COUNT = 8192;
/** These bound time and memory. The outline comes from the client, so its limit is lower. */
const MAX_OUTLINE_CROSSING_COUNT = 600_000;
const MAX_COVER_CROSSING_COUNT = 4_000_000;

/** In ascending latitude. No line is spent on the gaps between distant parts. */
function createScanlines({ coordinates }: MultiPolygon): Scanline[] {
  const bands = mergeIntervals(
    coordinates.map(([exteriorRing]) => {
      const [, south, , north] = computeBoundingBox(exteriorRing);
      return { start: south, end: north };
    }),
  );
  const totalHeightDeg = sumLengths(bands);
  return bands.flatMap(({ start, end }) => {
    const lineCount = Math.ceil((SCANLINE_COUNT * (end - start)) / totalHeightDeg);
    const heightDeg = (end - start) / lineCount;
    return Array.from({ length: lineCount }, (_value, index) => ({
      lat: start + (index + 0.5) * heightDeg,
      heightDeg,
    }));
  });
}

/** Binary search for the first line at or north of `lat`. */
function findScanlineIndex(scanlines: Scanline[], lat: number): number {
  let low = 0;
  let high = scanlines.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (scanlines[middle].lat < lat) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** The longitudes at which the sides of one polygon cross the lines, by line index. */
function findCrossings(
  rings: Ring[],
  scanlines: Scanline[],
  countCrossings: (count: number) => void,
): Map<number, number[]> {
  const crossings = new Map<number, number[]>();
  for (const ring of rings) {
    for (let vertexIndex = 1; vertexIndex < ring.length; vertexIndex += 1) {
      const [fromLon, fromLat] = ring[vertexIndex - 1];
      const [toLon, toLat] = ring[vertexIndex];
      const startIndex = findScanlineIndex(scanlines, Math.min(fromLat, toLat));
      const endIndex = findScanlineIndex(scanlines, Math.max(fromLat, toLat));
      countCrossings(endIndex - startIndex);
      for (let lineIndex = startIndex; lineIndex < endIndex; lineIndex += 1) {
        const fraction = (scanlines[lineIndex].lat - fromLat) / (toLat - fromLat);
        const lons = crossings.get(lineIndex) ?? [];
        lons.push(fromLon + fraction * (toLon - fromLon));
        crossings.set(lineIndex, lons);
      }
    }
  }
  return crossings;
}

/** For each line, the longitude intervals that lie inside any of `polygons`, by the even-odd rule. */
function findSpans(
  polygons: Ring[][],
  scanlines: Scanline[],
  maxCrossingCount: number,
): Interval[][] {
  let crossingCount = 0;
  function countCrossings(count: number): void {
    crossingCount += count;
    if (crossingCount > maxCrossingCount) {
      throw new Error(`polygons exceed maxCrossingCount=${maxCrossingCount}`);
    }
  }

  const spans = scanlines.map((): Interval[] => []);
  for (const rings of polygons) {
    for (const [lineIndex, lons] of findCrossings(rings, scanlines, countCrossings)) {
      lons.sort((first, second) => first - second);
      for (let index = 1; index < lons.length; index += 2) {
        spans[lineIndex].push({ start: lons[index - 1], end: lons[index] });
      }
    }
  }
  return spans.map(mergeIntervals);
}

function sumLengths(intervals: Interval[]): number {
  return intervals.reduce((sum, { start, end }) => sum + end - start, 0);
}

/** Both lists are disjoint and ascending. */
function measureOverlap(firstList: Interval[], secondList: Interval[]): number {
  let overlap = 0;
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < firstList.length && secondIndex < secondList.length) {
    const first = firstList[firstIndex];
    const second = secondList[secondIndex];
    overlap += Math.max(0, Math.min(first.end, second.end) - Math.max(first.start, second.start));
    if (first.end < second.end) {
      firstIndex += 1;
    } else {
      secondIndex += 1;
    }
  }
  return overlap;
}

/** Returns a function that gives the fraction of `geometry`'s area inside the union of `covers`. */
export function createCoverMeter(geometry: MultiPolygon): (covers: MultiPolygon[]) => number {
  const scanlines = createScanlines(geometry);
  const ownSpans = findSpans(geometry.coordinates, scanlines, MAX_OUTLINE_CROSSING_COUNT);
  const measureSharedArea = (spans: Interval[][]): number =>
    scanlines.reduce(
      (sum, { heightDeg }, index) =>
        sum + heightDeg * measureOverlap(ownSpans[index], spans[index]),
      0,
    );
  const ownArea = measureSharedArea(ownSpans);
  if (ownArea === 0) {
    throw new Error('geometry must have a positive area');
  }
  const ownBox = computeGeometryBoundingBox(geometry);
  return (covers) => {
    const polygons = covers
      .flatMap(({ coordinates }) => coordinates)
      .map((rings) =>
        rings.filter((ring) => doBoundingBoxesIntersect(computeBoundingBox(ring), ownBox)),
      );
    return measureSharedArea(findSpans(polygons, scanlines, MAX_COVER_CROSSING_COUNT)) / ownArea;
  };
}
