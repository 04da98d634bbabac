// Ground coordinates are Web Mercator, east and south, scaled to metres at the demo farm.
import { getLongitudeScale } from '@/domain/geometry/bounding-box';
import type { BoundingBox, Position } from '@/domain/geometry/geometry-types';
import { TILE_SIZE_PX, type Tile } from '@/domain/tiles/tile-layers';
import { getTileWidthM, projectIntoTile } from '../../../functions/src/raster/tile-math';
import { DEMO_FARM_CENTER } from '../../demo/demo-locations';
import { createRandom } from '../../demo/site-layout';

export type Color = readonly [red: number, green: number, blue: number];

export interface GroundWindow {
  /** `[left, top, right, bottom]`. */
  box: BoundingBox;
  pixelSizeM: number;
}

const WORLD_TILE = { x: 0, y: 0, z: 0 };
const WORLD_WIDTH_M = getTileWidthM(WORLD_TILE) * getLongitudeScale(DEMO_FARM_CENTER.lat);

// prettier-ignore
export const FIELD_COLORS = {
  pasture: [[92, 120, 66], [102, 128, 70], [84, 112, 64], [112, 132, 76]],
  crop: [[118, 138, 72], [176, 164, 108], [190, 176, 126], [74, 106, 60], [146, 148, 88]],
  ploughed: [[138, 118, 92], [154, 134, 104], [124, 106, 84]],
  wood: [[34, 54, 38]],
} satisfies Record<string, Color[]>;

export function projectToGround(position: Position): Position {
  const [x, y] = projectIntoTile(position, WORLD_TILE);
  return [x * WORLD_WIDTH_M, y * WORLD_WIDTH_M];
}

export function getGroundWindow({ x, y, z }: Tile): GroundWindow {
  const widthM = WORLD_WIDTH_M / 2 ** z;
  return {
    box: [x * widthM, y * widthM, (x + 1) * widthM, (y + 1) * widthM],
    pixelSizeM: widthM / TILE_SIZE_PX,
  };
}

const LATTICE_SIZE = 256;
const random = createRandom(3857);
const LATTICE = Float32Array.from({ length: LATTICE_SIZE ** 2 }, () => random(-1, 1));

/** A repeatable number from -1 to 1 for a pair of integers. */
export function getLatticeValue(column: number, row: number): number {
  return LATTICE[(row & (LATTICE_SIZE - 1)) * LATTICE_SIZE + (column & (LATTICE_SIZE - 1))];
}

/** Value noise from -1 to 1. */
export function getNoise(x: number, y: number, wavelengthM: number): number {
  // The rotation keeps the lattice from lining up with the pixel rows.
  const u = (0.8 * x + 0.6 * y) / wavelengthM;
  const v = (0.8 * y - 0.6 * x) / wavelengthM;
  const column = Math.floor(u);
  const row = Math.floor(v);
  const across = u - column;
  const upper =
    getLatticeValue(column, row) * (1 - across) + getLatticeValue(column + 1, row) * across;
  const lower =
    getLatticeValue(column, row + 1) * (1 - across) + getLatticeValue(column + 1, row + 1) * across;
  return upper + (lower - upper) * (v - row);
}
