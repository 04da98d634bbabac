// A title is indexed in the square grid cells that its bounding box touches, at the smallest cell
// size that needs few of them. A query therefore reads its own cells at every size.
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { computeBoundingBox } from '@/domain/geometry/bounding-box';
import type { BoundingBox, MultiPolygon, Position, Ring } from '@/domain/geometry/geometry-types';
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

export function getCellBox(cellId: string): BoundingBox {
  const [sizeM, column, row] = cellId.split('-').map(Number);
  return [column * sizeM, row * sizeM, (column + 1) * sizeM, (row + 1) * sizeM];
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

/** A cell that no side crosses is wholly inside or outside, so one of its corners tells which. */
function listInteriorCellIds(rings: Ring[]): string[] {
  return listQueryCellIds(computeBoundingBox(rings[0])).filter((cellId) =>
    booleanPointInPolygon(getCellBox(cellId).slice(0, 2), { type: 'Polygon', coordinates: rings }),
  );
}

/** The query cells that a title touches, which for a long one are far fewer than its box's. */
export function listCoveredCellIds({ coordinates }: MultiPolygon, marginM: number): string[] {
  const boundaryCellIds = coordinates
    .flat()
    .flatMap((ring) =>
      ring.slice(1).flatMap((end, index) => listSideCellIds(ring[index], end, marginM)),
    );
  return [...new Set([...boundaryCellIds, ...coordinates.flatMap(listInteriorCellIds)])];
}
