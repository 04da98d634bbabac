import { clamp } from '@/domain/clamp';
import { TILE_SIZE_PX } from '@/domain/tiles/tile-layers';
import {
  ALPHA_OFFSET,
  CHANNEL_COUNT,
  MAX_LEVEL,
  type Pixels,
} from '../../../functions/src/raster/tile-pixels';
import { FIELD_COLORS, getLatticeValue, getNoise, type Color, type GroundWindow } from './ground';

const PATCHWORK_COLORS = [...FIELD_COLORS.pasture, ...Object.values(FIELD_COLORS).flat()];
const MEAN_COLOR: Color = [104, 122, 74];
const HEDGE_COLOR: Color = [44, 68, 44];
const FIELD_SIZE_M = 190;
const HEDGE_HALF_WIDTH_M = 2;

export function mixPixel(
  pixels: Pixels,
  offset: number,
  color: Color,
  weight: number,
  brightness = 1,
): void {
  for (let channel = 0; channel < ALPHA_OFFSET; channel += 1) {
    pixels[offset + channel] += (color[channel] * brightness - pixels[offset + channel]) * weight;
  }
}

/** Hedged fields in bent rows, each row with its own field width. */
function paintPatchwork(
  pixels: Pixels,
  offset: number,
  x: number,
  y: number,
  pixelSizeM: number,
): void {
  const weight = 1 - pixels[offset + ALPHA_OFFSET] / MAX_LEVEL;
  const v = (y + 0.3 * x + 330 * getNoise(x, y, 1100)) / FIELD_SIZE_M;
  const row = Math.floor(v);
  const widthM = FIELD_SIZE_M * (1.1 + 0.4 * getLatticeValue(0, row));
  const u = (x - 0.3 * y + 130 * getNoise(y, x, 520)) / widthM;
  const colorFraction = (getLatticeValue(Math.floor(u), row) + 1) / 2;
  mixPixel(
    pixels,
    offset,
    PATCHWORK_COLORS[Math.floor(colorFraction * PATCHWORK_COLORS.length)],
    weight,
  );

  const edgeDistanceM = Math.min(
    Math.abs(u - Math.round(u)) * widthM,
    Math.abs(v - Math.round(v)) * FIELD_SIZE_M,
  );
  if (edgeDistanceM < 2 * HEDGE_HALF_WIDTH_M + pixelSizeM) {
    const halfWidthM = HEDGE_HALF_WIDTH_M * (1 + 0.7 * getNoise(x, y, 6));
    const coverage = clamp((halfWidthM - edgeDistanceM) / pixelSizeM + 0.5, 0, 1);
    mixPixel(pixels, offset, HEDGE_COLOR, weight * coverage);
  }
  // Fields smaller than a pixel average out.
  mixPixel(pixels, offset, MEAN_COLOR, weight * Math.min(0.9, pixelSizeM / FIELD_SIZE_M));
}

/** Fills whatever is transparent with a patchwork of fields, then adds a photograph's mottling. */
export function paintGround(pixels: Pixels, { box: [left, top], pixelSizeM }: GroundWindow): void {
  for (let row = 0; row < TILE_SIZE_PX; row += 1) {
    for (let column = 0; column < TILE_SIZE_PX; column += 1) {
      const offset = (row * TILE_SIZE_PX + column) * CHANNEL_COUNT;
      const x = left + column * pixelSizeM;
      const y = top + row * pixelSizeM;
      if (pixels[offset + ALPHA_OFFSET] < MAX_LEVEL) {
        paintPatchwork(pixels, offset, x, y, pixelSizeM);
      }
      const dryness = 0.06 * getNoise(x, y, Math.max(55, 24 * pixelSizeM));
      const brightness = 1 + dryness + 0.035 * getNoise(x, y, 9) + 0.05 * getNoise(x, y, 1.1);
      pixels[offset] *= brightness + dryness / 2;
      pixels[offset + 1] *= brightness;
      pixels[offset + 2] *= brightness;
      pixels[offset + ALPHA_OFFSET] = MAX_LEVEL;
    }
  }
}
