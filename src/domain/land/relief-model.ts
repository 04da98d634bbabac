import { clamp } from '../clamp';
import { sampleEvenly } from '../collections';
import type { Boundary, Corner } from '../geometry/boundary';
import type { LatLon } from '../geometry/geometry-types';
import { computeOffset } from '../positioning/local-plane';
import { interpolateGrid } from './interpolate-grid';
import { ELEVATION_GRID_SIZE, type ElevationGrid } from './land-data';

/** The ground runs from -1 to 1 in `east` and `north`. Its lowest node has `up` 0. */
export interface ModelPoint {
  east: number;
  north: number;
  up: number;
}

export interface ReliefCell {
  /** The index in `nodes` of the cell's north-west node. */
  nodeIndex: number;
  /** From 0, the darkest, to `SHADE_COUNT - 1`. */
  shade: number;
}

/** Everything about the 3D view that does not depend on the camera. */
export interface ReliefModel {
  nodes: ModelPoint[];
  cells: ReliefCell[];
  outlineRings: ModelPoint[][];
  cornerLabels: { number: number; point: ModelPoint }[];
  maxUp: number;
  verticalExaggeration: number;
}

export const SHADE_COUNT = 24;

const CELLS_PER_SIDE = ELEVATION_GRID_SIZE - 1;
const CELL_WIDTH = 2 / CELLS_PER_SIDE;
const EXAGGERATIONS = [10, 5, 3, 2];
const MAX_EXAGGERATED_UP = 0.6;
const MAX_OUTLINE_CORNER_COUNT = 300;
const MAX_LABEL_COUNT = 12;
const MIN_LABEL_DISTANCE = 0.3;
const SLOPE_SHADE_WEIGHT = 0.6;
const HEIGHT_SHADE_WEIGHT = 0.45;

type DrapePoint = (east: number, north: number) => ModelPoint;

function measureGroundDistance(first: ModelPoint, second: ModelPoint): number {
  return Math.hypot(second.east - first.east, second.north - first.north);
}

/** Higher cells, and cells that face the light in the north-west, are brighter. */
function createCells(nodes: ModelPoint[], maxUp: number): ReliefCell[] {
  return Array.from({ length: CELLS_PER_SIDE ** 2 }, (_value, cellIndex) => {
    const nodeIndex = cellIndex + Math.floor(cellIndex / CELLS_PER_SIDE);
    const northWestUp = nodes[nodeIndex].up;
    const southEastUp = nodes[nodeIndex + ELEVATION_GRID_SIZE + 1].up;
    const slope = (southEastUp - northWestUp) / (CELL_WIDTH * Math.SQRT2);
    const relativeHeight = maxUp > 0 ? (northWestUp + southEastUp) / (2 * maxUp) - 0.5 : 0;
    const brightness = 0.5 + SLOPE_SHADE_WEIGHT * slope + HEIGHT_SHADE_WEIGHT * relativeHeight;
    return { nodeIndex, shade: Math.round(clamp(brightness, 0, 1) * (SHADE_COUNT - 1)) };
  });
}

/** Divides each side into steps of at most one cell, so that it follows the ground. */
function drapeRing(points: ModelPoint[], drapePoint: DrapePoint): ModelPoint[] {
  return points.flatMap((from, index) => {
    const to = points[(index + 1) % points.length];
    const stepCount = Math.ceil(measureGroundDistance(from, to) / CELL_WIDTH);
    return Array.from({ length: stepCount }, (_value, step) =>
      drapePoint(
        from.east + ((to.east - from.east) * step) / stepCount,
        from.north + ((to.north - from.north) * step) / stepCount,
      ),
    );
  });
}

/** Thins a detailed boundary evenly, and keeps its major corners unless they are also too many. */
function listOutlineCorners({ corners, rings }: Boundary): Corner[][] {
  const stride = Math.ceil(corners.length / MAX_OUTLINE_CORNER_COUNT);
  const keepsMajor = corners.filter(({ isMajor }) => isMajor).length <= MAX_OUTLINE_CORNER_COUNT;
  return rings
    .map((ring) =>
      ring.corners.filter(
        ({ number, isMajor }) => number % stride === 0 || (keepsMajor && isMajor),
      ),
    )
    .filter((ringCorners) => ringCorners.length > 2);
}

function selectCornerLabels(
  { corners }: Boundary,
  locatePoint: (point: LatLon) => ModelPoint,
): ReliefModel['cornerLabels'] {
  const labels: ReliefModel['cornerLabels'] = [];
  for (const corner of corners.filter(({ isMajor }) => isMajor)) {
    const point = locatePoint(corner);
    if (labels.every((label) => measureGroundDistance(label.point, point) >= MIN_LABEL_DISTANCE)) {
      labels.push({ number: corner.number, point });
    }
  }
  return sampleEvenly(labels, MAX_LABEL_COUNT);
}

export function createReliefModel(
  { boundingBox: [west, south, east, north], heightsM }: ElevationGrid,
  boundary: Boundary,
): ReliefModel {
  const unitM = computeOffset({ lat: south, lon: west }, { lat: north, lon: west }).northM / 2;
  const minHeightM = Math.min(...heightsM);
  const trueMaxUp = (Math.max(...heightsM) - minHeightM) / unitM;
  const verticalExaggeration =
    EXAGGERATIONS.find((factor) => trueMaxUp * factor <= MAX_EXAGGERATED_UP) ?? 1;
  const maxUp = trueMaxUp * verticalExaggeration;
  const ups = heightsM.map((heightM) => ((heightM - minHeightM) / unitM) * verticalExaggeration);

  const drapePoint: DrapePoint = (pointEast, pointNorth) => ({
    east: pointEast,
    north: pointNorth,
    up: interpolateGrid(
      ups,
      ELEVATION_GRID_SIZE,
      (pointEast + 1) / CELL_WIDTH,
      (1 - pointNorth) / CELL_WIDTH,
    ),
  });
  const locatePoint = ({ lat, lon }: LatLon): ModelPoint =>
    drapePoint((2 * (lon - west)) / (east - west) - 1, (2 * (lat - south)) / (north - south) - 1);

  const nodes = ups.map((up, nodeIndex) => ({
    east: (nodeIndex % ELEVATION_GRID_SIZE) * CELL_WIDTH - 1,
    north: 1 - Math.floor(nodeIndex / ELEVATION_GRID_SIZE) * CELL_WIDTH,
    up,
  }));
  return {
    nodes,
    cells: createCells(nodes, maxUp),
    outlineRings: listOutlineCorners(boundary).map((corners) =>
      drapeRing(corners.map(locatePoint), drapePoint),
    ),
    cornerLabels: selectCornerLabels(boundary, locatePoint),
    maxUp,
    verticalExaggeration,
  };
}
