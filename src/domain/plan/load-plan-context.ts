import { compose, inverse, scale, type Matrix } from 'transformation-matrix';
import { doBoundingBoxesIntersect } from '../geometry/bounding-box';
import type { Tile } from '../tiles/tile-layers';
import { CONTEXT_TILE_EXTENT, type ContextTile, type ReadContextTile } from './context-tile';
import { getTileToPlan, listContextTiles, transformBox } from './frame-tiles';
import type { PlanFrame } from './plan-frame';

/** The cells of a tile that a frame shows. */
export interface VisibleTile extends ContextTile {
  tileToPlan: Matrix;
}

export interface PlanContext {
  tiles: VisibleTile[];
  isComplete: boolean;
}

/** A road whose centre line is this far outside a frame still reaches into it. */
const OVERSCAN_M = 6;

function selectVisibleCells(frame: PlanFrame, tile: Tile, content: ContextTile): VisibleTile {
  const tileToPlan = compose(getTileToPlan(frame, tile), scale(1 / CONTEXT_TILE_EXTENT));
  const overscan = OVERSCAN_M / frame.metresPerUnit;
  const visibleBox = transformBox(inverse(tileToPlan), [
    -overscan,
    -overscan,
    frame.width + overscan,
    frame.height + overscan,
  ]);
  const cells = content.cells.filter((cell) => doBoundingBoxesIntersect(cell.box, visibleBox));
  return { ...content, cells, tileToPlan };
}

export async function loadPlanContext(
  frame: PlanFrame,
  readTile: ReadContextTile,
): Promise<PlanContext> {
  const tiles = listContextTiles(frame);
  const contents = await Promise.all(tiles.map(readTile));
  return {
    tiles: contents.flatMap((content, index) =>
      content ? selectVisibleCells(frame, tiles[index], content) : [],
    ),
    isComplete: contents.every((content) => content?.isComplete),
  };
}
