import { degreesToRadians } from '@turf/helpers';
import { clamp } from '../clamp';
import type { ScreenPoint, Size } from '../map/viewport';
import { ELEVATION_GRID_SIZE } from './land-data';
import { SHADE_COUNT, type ModelPoint, type ReliefModel } from './relief-model';

export interface ReliefCamera {
  /** The direction in which the camera looks, clockwise from north. */
  headingDeg: number;
  /** The camera's angle above the horizon. */
  pitchDeg: number;
}

/** Path data is in units of `1 / PATH_SCALE` points. Everything is listed in painting order. */
export interface ReliefFrame {
  surfaces: { key: number; shade: number; path: string }[];
  walls: { facingDeg: number; path: string }[];
  outlinePath: string;
  cornerLabels: (ScreenPoint & { number: number })[];
}

/** Paths have integer coordinates, which are the quickest to format and to parse. */
export const PATH_SCALE = 4;
export const INITIAL_RELIEF_CAMERA: ReliefCamera = { headingDeg: -20, pitchDeg: 32 };

const MIN_PITCH_DEG = 20;
const MAX_PITCH_DEG = 70;
const BASE_UP = -0.08;
/** The distance from the centre of the ground to its corners. */
const GROUND_RADIUS = Math.SQRT2;
/** Cells of one shade and depth band share a path, because each path is a native view. */
const DEPTH_BAND_COUNT = 4;

const LAST_INDEX = ELEVATION_GRID_SIZE - 1;
const WALLS = [
  { facingDeg: 0, firstNodeIndex: 0, nodeStride: 1 },
  { facingDeg: 90, firstNodeIndex: LAST_INDEX, nodeStride: ELEVATION_GRID_SIZE },
  { facingDeg: 180, firstNodeIndex: LAST_INDEX * ELEVATION_GRID_SIZE, nodeStride: 1 },
  { facingDeg: 270, firstNodeIndex: 0, nodeStride: ELEVATION_GRID_SIZE },
];

interface Projection {
  /** The horizontal distance beyond the centre of the ground, as the camera sees it. */
  getDepth(point: ModelPoint): number;
  projectPoint(point: ModelPoint): ScreenPoint;
}

export function rotateReliefCamera(
  { headingDeg, pitchDeg }: ReliefCamera,
  headingChangeDeg: number,
  pitchChangeDeg = 0,
): ReliefCamera {
  return {
    headingDeg: headingDeg + headingChangeDeg,
    pitchDeg: clamp(pitchDeg + pitchChangeDeg, MIN_PITCH_DEG, MAX_PITCH_DEG),
  };
}

/** An orthographic projection whose scale fits the model into `size` at every heading. */
function createProjection({ maxUp }: ReliefModel, camera: ReliefCamera, size: Size): Projection {
  const sinHeading = Math.sin(degreesToRadians(camera.headingDeg));
  const cosHeading = Math.cos(degreesToRadians(camera.headingDeg));
  const sinPitch = Math.sin(degreesToRadians(camera.pitchDeg));
  const cosPitch = Math.cos(degreesToRadians(camera.pitchDeg));
  const centerUp = (maxUp + BASE_UP) / 2;
  const scale = Math.min(
    size.width / (2 * GROUND_RADIUS),
    size.height / (2 * GROUND_RADIUS * sinPitch + (maxUp - BASE_UP) * cosPitch),
  );
  const getDepth = ({ east, north }: ModelPoint): number => east * sinHeading + north * cosHeading;
  return {
    getDepth,
    projectPoint: (point) => ({
      x: size.width / 2 + scale * (point.east * cosHeading - point.north * sinHeading),
      y: size.height / 2 - scale * (getDepth(point) * sinPitch + (point.up - centerUp) * cosPitch),
    }),
  };
}

function formatPathPoint({ x, y }: ScreenPoint): string {
  return `${Math.round(x * PATH_SCALE)} ${Math.round(y * PATH_SCALE)}`;
}

function createRingPath(points: ModelPoint[], { projectPoint }: Projection): string {
  return `M${points.map((point) => formatPathPoint(projectPoint(point))).join('L')}Z`;
}

function createSurfaces(
  { nodes, cells }: ReliefModel,
  { getDepth, projectPoint }: Projection,
): ReliefFrame['surfaces'] {
  const points = nodes.map((node) => formatPathPoint(projectPoint(node)));
  const cellPaths = Array.from({ length: DEPTH_BAND_COUNT * SHADE_COUNT }, (): string[] => []);
  cells.forEach(({ nodeIndex, shade }) => {
    const nearness = (1 - getDepth(nodes[nodeIndex]) / GROUND_RADIUS) / 2;
    const band = clamp(Math.floor(nearness * DEPTH_BAND_COUNT), 0, DEPTH_BAND_COUNT - 1);
    const southIndex = nodeIndex + ELEVATION_GRID_SIZE;
    cellPaths[band * SHADE_COUNT + shade].push(
      `M${points[nodeIndex]}L${points[nodeIndex + 1]}L${points[southIndex + 1]}L${points[southIndex]}Z`,
    );
  });
  return cellPaths
    .map((paths, key) => ({ key, shade: key % SHADE_COUNT, path: paths.join('') }))
    .filter(({ path }) => path !== '');
}

function createVisibleWalls(
  { nodes }: ReliefModel,
  { headingDeg }: ReliefCamera,
  projection: Projection,
): ReliefFrame['walls'] {
  return WALLS.filter(
    ({ facingDeg }) => Math.cos(degreesToRadians(facingDeg - headingDeg)) < 0,
  ).map(({ facingDeg, firstNodeIndex, nodeStride }) => {
    const topPoints = Array.from(
      { length: ELEVATION_GRID_SIZE },
      (_value, index) => nodes[firstNodeIndex + index * nodeStride],
    );
    const basePoints = [topPoints[LAST_INDEX], topPoints[0]].map((top) => ({
      ...top,
      up: BASE_UP,
    }));
    return { facingDeg, path: createRingPath([...topPoints, ...basePoints], projection) };
  });
}

export function computeReliefFrame(
  model: ReliefModel,
  camera: ReliefCamera,
  size: Size,
): ReliefFrame {
  const projection = createProjection(model, camera, size);
  return {
    surfaces: createSurfaces(model, projection),
    walls: createVisibleWalls(model, camera, projection),
    outlinePath: model.outlineRings.map((ring) => createRingPath(ring, projection)).join(''),
    cornerLabels: model.cornerLabels
      .map(({ number, point }) => ({ number, ...projection.projectPoint(point) }))
      .sort((first, second) => first.y - second.y),
  };
}
