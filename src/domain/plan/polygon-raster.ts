import type { Position } from '../geometry/geometry-types';
import type { PlanSize } from './plan';
import type { ProjectedShape } from './project-shape';

/** The smallest polygon that contains a position, if any. */
export type FindPolygon = (position: Position) => ProjectedShape | undefined;

/** In plan units. Every label is larger, so the result is exact for one that touches no line. */
const CELL_SIZE = 4;

/** For each row of cells, the columns at which the rings of `polygon` cross its centre line. */
function listCrossings(polygon: ProjectedShape, rowCount: number): number[][] {
  const crossings: number[][] = [];
  for (const ring of polygon.parts.flat()) {
    for (let index = 1; index < ring.length; index++) {
      const from = ring[index - 1];
      const to = ring[index];
      const firstRow = Math.max(Math.round(Math.min(from[1], to[1]) / CELL_SIZE), 0);
      const endRow = Math.min(Math.round(Math.max(from[1], to[1]) / CELL_SIZE), rowCount);
      for (let row = firstRow; row < endRow; row++) {
        const fraction = ((row + 0.5) * CELL_SIZE - from[1]) / (to[1] - from[1]);
        crossings[row] ??= [];
        crossings[row].push(Math.round((from[0] + fraction * (to[0] - from[0])) / CELL_SIZE));
      }
    }
  }
  return crossings;
}

/** Fills the polygons by scan lines, so that a lookup costs the same however many there are. */
export function rasterizePolygons(
  polygons: readonly ProjectedShape[],
  { width, height }: PlanSize,
): FindPolygon {
  const columnCount = Math.ceil(width / CELL_SIZE);
  const rowCount = Math.ceil(height / CELL_SIZE);
  const largestFirst = [...polygons].sort((first, second) => second.area - first.area);
  const polygonIndexes = new Int32Array(columnCount * rowCount).fill(polygons.length);
  largestFirst.forEach((polygon, polygonIndex) => {
    listCrossings(polygon, rowCount).forEach((columns, row) => {
      columns.sort((first, second) => first - second);
      for (let index = 1; index < columns.length; index += 2) {
        const startColumn = Math.max(columns[index - 1], 0);
        const endColumn = Math.min(Math.max(columns[index], 0), columnCount);
        polygonIndexes.fill(
          polygonIndex,
          row * columnCount + startColumn,
          row * columnCount + endColumn,
        );
      }
    });
  });
  return (position) =>
    largestFirst[
      polygonIndexes[
        Math.floor(position[1] / CELL_SIZE) * columnCount + Math.floor(position[0] / CELL_SIZE)
      ]
    ];
}
