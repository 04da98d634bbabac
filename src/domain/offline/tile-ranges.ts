import type { BoundingBox } from '../geometry/geometry-types';
import { mergeIntervals, type Interval } from '../geometry/intervals';
import { projectToWorld } from '../geometry/web-mercator';

export interface TileRange {
  columns: Interval;
  rows: Interval;
}

function findTileIndexes(lon: number, lat: number, zoom: number): number[] {
  const { x, y } = projectToWorld({ lat, lon });
  return [Math.floor(x * 2 ** zoom), Math.floor(y * 2 ** zoom)];
}

function getTileRange([west, south, east, north]: BoundingBox, zoom: number): TileRange {
  const [minX, minY] = findTileIndexes(west, north, zoom);
  const [maxX, maxY] = findTileIndexes(east, south, zoom);
  return { columns: { start: minX, end: maxX + 1 }, rows: { start: minY, end: maxY + 1 } };
}

export function containsIndex({ start, end }: Interval, index: number): boolean {
  return start <= index && index < end;
}

/** Returns the union of the regions' tiles as disjoint ranges, without enumerating the tiles. */
export function listTileRanges(regions: readonly BoundingBox[], zoom: number): TileRange[] {
  const ranges = regions.map((region) => getTileRange(region, zoom));
  const columnEdges = [
    ...new Set(ranges.flatMap(({ columns }) => [columns.start, columns.end])),
  ].sort((first, second) => first - second);
  return columnEdges.slice(1).flatMap((end, stripIndex) => {
    const columns = { start: columnEdges[stripIndex], end };
    const stripRows = ranges
      .filter((range) => containsIndex(range.columns, columns.start))
      .map((range) => range.rows);
    return mergeIntervals(stripRows).map((rows) => ({ columns, rows }));
  });
}

export function countRangeTiles(ranges: TileRange[]): number {
  return ranges.reduce(
    (sum, { columns, rows }) => sum + (columns.end - columns.start) * (rows.end - rows.start),
    0,
  );
}
