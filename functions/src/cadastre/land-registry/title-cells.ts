// A title is indexed in the square grid cells that its bounding box touches, at the smallest cell
// size that needs few of them. A query therefore reads its own cells at every size.
import { computeBoundingBox } from '@/domain/geometry/bounding-box';
import type { BoundingBox, MultiPolygon, Position } from '@/domain/geometry/geometry-types';
import { computePlanarDistance } from '@/domain/geometry/planar';
import { expandPlanarBox } from '../planar-box';

/** Eight cells of the last size span the whole National Grid. */
const CELL_SIZES_M = [256, 4096, 262_144];
const MAX_CELLS_PER_SIDE = 8;

function listCellIds([west, south, east, north]: BoundingBox, sizeM: number): string[] {
  const cellIds: string[] = [];
  for (let column = Math.floor(west / sizeM); column * sizeM <= east; column++) {
    for (let row = Math.floor(south / sizeM); row * sizeM <= north; row++) {
      cellIds.push(`${sizeM}-${column}-${row}`);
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

/** The cells of every title whose bounding box may intersect `gridBox`, smallest first. */
export function listQueryCellIds(gridBox: BoundingBox): string[] {
  return CELL_SIZES_M.flatMap((sizeM) => listCellIds(gridBox, sizeM));
}

function listSideCellIds(start: Position, end: Position, marginM: number): string[] {
  if (computePlanarDistance(start, end) > CELL_SIZES_M[0]) {
    const middle: Position = [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
    return listSideCellIds(start, middle, marginM).concat(listSideCellIds(middle, end, marginM));
  }
  return listQueryCellIds(expandPlanarBox(computeBoundingBox([start, end]), marginM));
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
