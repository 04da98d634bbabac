import {
  applyToPoints,
  compose,
  inverse,
  scale,
  translate,
  type Matrix,
} from 'transformation-matrix';
import { clamp } from '../clamp';
import { computeBoundingBox, computePointsBoundingBox } from '../geometry/bounding-box';
import type { BoundingBox, Position } from '../geometry/geometry-types';
import { unprojectFromWorld } from '../geometry/web-mercator';
import { MAX_TILE_ZOOM, type Tile } from '../tiles/tile-layers';
import { CONTEXT_ZOOMS } from './context-tile';
import type { PlanSize } from './plan';
import type { PlanFrame } from './plan-frame';

/** A tile and its rectangle in plan units. */
interface TileRectangle extends PlanSize {
  tile: Tile;
  x: number;
  y: number;
}

/** A 256 px tile spans at most this many plan units, unless the imagery has no higher zoom. */
const MAX_IMAGERY_TILE_UNITS = 220;
/** Limits a plan to about 30 context tiles. */
const MIN_CONTEXT_TILE_UNITS = 110;

export function listBoxCorners([left, top, right, bottom]: BoundingBox): Position[] {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

export function transformBox(matrix: Matrix, box: BoundingBox): BoundingBox {
  return computeBoundingBox(applyToPoints(matrix, listBoxCorners(box)));
}

function getWorldBox({ worldToPlan, width, height }: PlanFrame): BoundingBox {
  return transformBox(inverse(worldToPlan), [0, 0, width, height]);
}

/** In degrees. */
export function getFrameBoundingBox(frame: PlanFrame): BoundingBox {
  return computePointsBoundingBox(
    listBoxCorners(getWorldBox(frame)).map(([x, y]) => unprojectFromWorld({ x, y })),
  );
}

/** Maps the unit square onto the position of a tile in the plan. */
export function getTileToPlan({ worldToPlan }: PlanFrame, { x, y, z }: Tile): Matrix {
  return compose(worldToPlan, scale(2 ** -z), translate(x, y));
}

function listFrameTiles(frame: PlanFrame, z: number): Tile[] {
  const [minX, minY, maxX, maxY] = getWorldBox(frame).map((value) =>
    clamp(Math.floor(value * 2 ** z), 0, 2 ** z - 1),
  );
  const tiles: Tile[] = [];
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) {
      tiles.push({ x, y, z });
    }
  }
  return tiles;
}

/** The zoom, with its fraction, at which a tile is `tileUnits` wide in the plan. */
function computeZoom({ worldToPlan }: PlanFrame, tileUnits: number): number {
  return Math.log2(Math.hypot(worldToPlan.a, worldToPlan.b) / tileUnits);
}

/** `frame` must have true north up. */
export function listImageryTiles(frame: PlanFrame): TileRectangle[] {
  const zoom = clamp(Math.ceil(computeZoom(frame, MAX_IMAGERY_TILE_UNITS)), 0, MAX_TILE_ZOOM);
  return listFrameTiles(frame, zoom).map((tile) => {
    const [x, y, right, bottom] = transformBox(getTileToPlan(frame, tile), [0, 0, 1, 1]);
    return { tile, x, y, width: right - x, height: bottom - y };
  });
}

/** Empty for a frame that is too wide for every zoom. */
export function listContextTiles(frame: PlanFrame): Tile[] {
  const maxZoom = computeZoom(frame, MIN_CONTEXT_TILE_UNITS);
  const zoom = CONTEXT_ZOOMS.find((candidate) => candidate <= maxZoom);
  return zoom === undefined ? [] : listFrameTiles(frame, zoom);
}
