// Each pixel is coloured by its distance from the nearest line. On a dense tile this takes a
// quarter of the time of stroking with Skia, and its few colours make a PNG a sixth of the size.
import { clamp } from '@/domain/clamp';
import type { Position } from '@/domain/geometry/geometry-types';
import { TILE_SIZE_PX, type Tile } from '@/domain/tiles/tile-layers';
import { MAP_COLORS } from '@/domain/tokens';
import { projectIntoTile } from '../raster/tile-math';
import {
  CHANNEL_COUNT,
  createTransparentPixels,
  MAX_LEVEL,
  parseColor,
  type Pixels,
} from '../raster/tile-pixels';

interface Stroke {
  color: Buffer;
  opacity: number;
  widthPx: number;
}

const LINE: Stroke = { color: parseColor(MAP_COLORS.parcelOutline), opacity: 0.85, widthPx: 1.1 };
const CASING: Stroke = { color: parseColor(MAP_COLORS.casing), opacity: 0.35, widthPx: 2.6 };
/** Pixels farther from every line are transparent. */
const MAX_DISTANCE_PX = 1.5;
const DISTANCE_STEP_COUNT = 6;
const DISTANCE_STEP_PX = MAX_DISTANCE_PX / DISTANCE_STEP_COUNT;
/** A side with a larger bounding box is halved, because most of that box is far from it. */
const MAX_SCANNED_PIXEL_COUNT = 144;

function getStrokeAlpha({ opacity, widthPx }: Stroke, distancePx: number): number {
  return opacity * clamp(widthPx / 2 + 0.5 - distancePx, 0, 1);
}

/** The RGBA value of the line over its casing, for each step of distance. */
const PALETTE = Array.from({ length: DISTANCE_STEP_COUNT }, (_value, step) => {
  const distancePx = (step + 0.5) * DISTANCE_STEP_PX;
  const lineAlpha = getStrokeAlpha(LINE, distancePx);
  const casingAlpha = getStrokeAlpha(CASING, distancePx) * (1 - lineAlpha);
  const alpha = lineAlpha + casingAlpha;
  const color = LINE.color.map(
    (level, channel) => (level * lineAlpha + CASING.color[channel] * casingAlpha) / alpha,
  );
  return Buffer.from([...color, alpha * MAX_LEVEL]).readUInt32BE();
});

/** Lowers `steps`, the distance step of each pixel, around one side. Coordinates are in pixels. */
function plotSide(steps: Uint8Array, fromX: number, fromY: number, toX: number, toY: number): void {
  const left = Math.max(0, Math.round(Math.min(fromX, toX) - MAX_DISTANCE_PX));
  const right = Math.min(TILE_SIZE_PX, Math.round(Math.max(fromX, toX) + MAX_DISTANCE_PX));
  const top = Math.max(0, Math.round(Math.min(fromY, toY) - MAX_DISTANCE_PX));
  const bottom = Math.min(TILE_SIZE_PX, Math.round(Math.max(fromY, toY) + MAX_DISTANCE_PX));
  if (left >= right || top >= bottom) {
    return;
  }
  const deltaX = toX - fromX;
  const deltaY = toY - fromY;
  if ((right - left) * (bottom - top) > MAX_SCANNED_PIXEL_COUNT) {
    plotSide(steps, fromX, fromY, fromX + deltaX / 2, fromY + deltaY / 2);
    plotSide(steps, fromX + deltaX / 2, fromY + deltaY / 2, toX, toY);
    return;
  }
  const squaredLength = Math.max(deltaX * deltaX + deltaY * deltaY, Number.EPSILON);
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) {
      const x = column + 0.5 - fromX;
      const y = row + 0.5 - fromY;
      const fraction = clamp((x * deltaX + y * deltaY) / squaredLength, 0, 1);
      const offsetX = x - fraction * deltaX;
      const offsetY = y - fraction * deltaY;
      const step = Math.sqrt(offsetX * offsetX + offsetY * offsetY) / DISTANCE_STEP_PX;
      const pixelIndex = row * TILE_SIZE_PX + column;
      steps[pixelIndex] = Math.min(steps[pixelIndex], step);
    }
  }
}

/** `lines` are in degrees. Returns null if none of them reaches the tile. */
export function drawOutlines(lines: readonly Position[][], tile: Tile): Pixels | null {
  const steps = new Uint8Array(TILE_SIZE_PX ** 2).fill(DISTANCE_STEP_COUNT);
  for (const line of lines) {
    let from = projectIntoTile(line[0], tile, TILE_SIZE_PX);
    for (let index = 1; index < line.length; index++) {
      const to = projectIntoTile(line[index], tile, TILE_SIZE_PX);
      plotSide(steps, from[0], from[1], to[0], to[1]);
      from = to;
    }
  }
  let pixels: Pixels | null = null;
  for (let pixelIndex = 0; pixelIndex < steps.length; pixelIndex++) {
    if (steps[pixelIndex] < DISTANCE_STEP_COUNT) {
      pixels ??= createTransparentPixels();
      pixels.writeUInt32BE(PALETTE[steps[pixelIndex]], pixelIndex * CHANNEL_COUNT);
    }
  }
  return pixels;
}
