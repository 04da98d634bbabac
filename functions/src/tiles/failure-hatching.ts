import { TILE_SIZE_PX } from '@/domain/tiles/tile-layers';
import { MAP_COLORS } from '@/domain/tokens';
import { CHANNEL_COUNT, createTransparentPixels, type Pixels } from '../raster/tile-pixels';
import { createPixelPainter } from './pixel-filters';

/** Divides the tile size, so that the stripes continue across tiles. */
const PERIOD_PX = 16;
const STRIPE_WIDTH_PX = 3;
/** A dark stripe beside a light one is visible on any base map. */
const STRIPE_COLORS = [MAP_COLORS.casing, MAP_COLORS.label];
const STRIPE_OPACITY = 0.5;

function drawHatching(): Pixels {
  const pixels = createTransparentPixels();
  const stripePainters = STRIPE_COLORS.map((color) =>
    createPixelPainter(pixels, { color, opacity: STRIPE_OPACITY }),
  );
  for (let row = 0; row < TILE_SIZE_PX; row++) {
    for (let column = 0; column < TILE_SIZE_PX; column++) {
      const stripeIndex = Math.floor(((row + column) % PERIOD_PX) / STRIPE_WIDTH_PX);
      stripePainters[stripeIndex]?.((row * TILE_SIZE_PX + column) * CHANNEL_COUNT, 1);
    }
  }
  return pixels;
}

/** Covers an overlay tile whose source failed, because a transparent one means "nothing here". */
export const FAILURE_HATCHING = drawHatching();
