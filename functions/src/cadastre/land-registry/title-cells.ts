// The spatial index of imported titles. Each title lists the square grid cells that its bounding
// box touches, at the smallest cell size that needs few of them. A query asks for its own cells at
// every size, so it reads only nearby titles, however many are stored.
import { computeBoundingBox } from '@/domain/geometry/bounding-box';
import type { BoundingBox, MultiPolygon, Position } from '@/domain/geometry/geometry-types';
import { computePlanarDistance } from '@/domain/geometry/planar';

/** One cell of the last size contains the whole National Grid. */
const CELL_SIZES_M = [64, 512, 4096, 32_768, 2_097_152];
const MAX_CELLS_PER_SIDE = 8;
const REGION_CELL_SIZE_M = 4096;

function formatCellId(sizeM: number, column: number, row: number): string {
  return `${sizeM}/${column}/${row}`;
}

function listCellIds([west, south, east, north]: BoundingBox, sizeM: number): string[] {
  const cellIds: string[] = [];
  for (let column = Math.floor(west / sizeM); column * sizeM <= east; column++) {
    for (let row = Math.floor(south / sizeM); row * sizeM <= north; row++) {
      cellIds.push(formatCellId(sizeM, column, row));
    }
  }
  return cellIds;
}

/** The cells under which a title with the bounding box `gridBox` is stored. */
export function listTitleCellIds(gridBox: BoundingBox): string[] {
  const [west, south, east, north] = gridBox;
  const extentM = Math.max(east - west, north - south);
  const sizeM = Math.min(...CELL_SIZES_M.filter((size) => extentM <= size * MAX_CELLS_PER_SIDE));
  return listCellIds(gridBox, sizeM);
}

/** The cells of every title whose bounding box may intersect `gridBox`. */
export function listQueryCellIds(gridBox: BoundingBox): string[] {
  return CELL_SIZES_M.flatMap((sizeM) => listCellIds(gridBox, sizeM));
}

function listSideCellIds(start: Position, end: Position, marginM: number): string[] {
  if (computePlanarDistance(start, end) > CELL_SIZES_M[0]) {
    const middle: Position = [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
    return listSideCellIds(start, middle, marginM).concat(listSideCellIds(middle, end, marginM));
  }
  const [west, south, east, north] = computeBoundingBox([start, end]);
  return listQueryCellIds([west - marginM, south - marginM, east + marginM, north + marginM]);
}

/** The query cells along the boundary only, which for a large title are far fewer than its box's. */
export function listBoundaryCellIds({ coordinates }: MultiPolygon, marginM: number): string[] {
  const cellIds = coordinates
    .flat()
    .flatMap((ring) =>
      ring.slice(1).flatMap((end, index) => listSideCellIds(ring[index], end, marginM)),
    );
  return [...new Set(cellIds)];
}

/** A coarse cell, which tells whether anything has been imported around a position. */
export function getRegionCellId([easting, northing]: Position): string {
  const sizeM = REGION_CELL_SIZE_M;
  return formatCellId(sizeM, Math.floor(easting / sizeM), Math.floor(northing / sizeM));
}
