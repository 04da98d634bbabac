import { applyToPoint, compose, inverse, scale, type Matrix } from 'transformation-matrix';
import { doBoundingBoxesIntersect } from '../geometry/bounding-box';
import type { Position } from '../geometry/geometry-types';
import { computePlanarDistance } from '../geometry/planar';
import { interpolatePosition } from '../geometry/segment-projection';
import type { Tile } from '../tiles/tile-layers';
import { clipLines } from './clip-paths';
import { CONTEXT_TILE_EXTENT, type ContextTile, type ReadContextTile } from './context-tile';
import { getTileToPlan, listContextTiles, transformBox } from './frame-tiles';
import type { PlanSize } from './plan';
import type { PlanFrame } from './plan-frame';

/** The cells of a tile that a frame shows. */
export interface VisibleTile extends ContextTile {
  tileToPlan: Matrix;
}

export interface VisibleRoad {
  name: string;
  /** In plan units. */
  segments: Position[][];
}

export interface PlanContext {
  tiles: VisibleTile[];
  roads: VisibleRoad[];
  isComplete: boolean;
}

/** A road whose centre line is this far outside a frame still reaches into it. */
const OVERSCAN_M = 6;
/** Along a shorter segment, in plan units, a name would leave its road. */
const MIN_SEGMENT_LENGTH = 10;
const MAX_ROAD_COUNT = 30;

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

function groupSegmentsByName(tiles: readonly VisibleTile[]): Map<string, Position[][]> {
  const segmentsByName = new Map<string, Position[][]>();
  for (const { cells, tileToPlan } of tiles) {
    const minLength = MIN_SEGMENT_LENGTH / Math.hypot(tileToPlan.a, tileToPlan.b);
    for (const { name, from, to } of cells.flatMap((cell) => cell.roadSegments)) {
      if (computePlanarDistance(from, to) >= minLength) {
        const segments = segmentsByName.get(name) ?? [];
        segments.push([applyToPoint(tileToPlan, from), applyToPoint(tileToPlan, to)]);
        segmentsByName.set(name, segments);
      }
    }
  }
  return segmentsByName;
}

/** The named roads that a frame shows, nearest to its centre first. */
function listVisibleRoads(
  tiles: readonly VisibleTile[],
  { width, height }: PlanSize,
): VisibleRoad[] {
  const center: Position = [width / 2, height / 2];
  const measureDistance = (segment: Position[]): number =>
    computePlanarDistance(interpolatePosition(segment[0], segment[1], 0.5), center);
  return [...groupSegmentsByName(tiles)]
    .map(([name, segments]) => ({
      name,
      segments,
      distance: Math.min(...segments.map(measureDistance)),
    }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_ROAD_COUNT)
    .map(({ name, segments }) => ({ name, segments: clipLines(segments, [0, 0, width, height]) }))
    .filter(({ segments }) => segments.length > 0);
}

export async function loadPlanContext(
  frame: PlanFrame,
  readTile: ReadContextTile,
): Promise<PlanContext> {
  const tiles = listContextTiles(frame);
  const contents = await Promise.all(tiles.map(readTile));
  const visibleTiles = contents.flatMap((content, index) =>
    content ? selectVisibleCells(frame, tiles[index], content) : [],
  );
  return {
    tiles: visibleTiles,
    roads: listVisibleRoads(visibleTiles, frame),
    isComplete: contents.every((content) => content?.isComplete),
  };
}
