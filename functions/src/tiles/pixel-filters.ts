import type { OverlayStyle } from '@/domain/tiles/overlay-styles';
import {
  ALPHA_OFFSET,
  CHANNEL_COUNT,
  getSizePx,
  MAX_LEVEL,
  parseColor,
  type Pixels,
} from '../raster/tile-pixels';

/** JPEG compression varies a flat colour by up to this many levels. */
const UNIFORM_TOLERANCE = 3;
/** A smaller white area is more likely a roof or snow than the edge of a source's coverage. */
const MIN_MARGIN_FRACTION = 0.1;
/** Thematic rasters paint "nothing here" in white or pale grey. */
const MIN_BACKGROUND_LEVEL = 235;
/** A service quantises its palette for each image, which varies a colour by this many levels. */
const PALETTE_TOLERANCE = 50;
/** The level of flat ground in a hillshade that is lit from 45° above the horizon. */
const FLAT_HILLSHADE_LEVEL = 180;
const HILLSHADE_STRENGTH = 0.75;

function hasColor(pixels: Pixels, offset: number, levels: Buffer): boolean {
  return levels.every(
    (level, channel) => Math.abs(pixels[offset + channel] - level) <= PALETTE_TOLERANCE,
  );
}

function getDarkestLevel(pixels: Pixels, offset: number): number {
  return Math.min(pixels[offset], pixels[offset + 1], pixels[offset + 2]);
}

/** Outside its coverage a service may answer HTTP 200 with an image of one colour. */
export function isUniform(pixels: Pixels): boolean {
  return pixels.every(
    (level, offset) => Math.abs(level - pixels[offset % CHANNEL_COUNT]) <= UNIFORM_TOLERANCE,
  );
}

/** Makes transparent the white part of an image that crosses the edge of its source's coverage. */
export function clearWhiteMargin(pixels: Pixels): Pixels {
  const isWhite = (pixelIndex: number): boolean =>
    getDarkestLevel(pixels, pixelIndex * CHANNEL_COUNT) >= MAX_LEVEL - UNIFORM_TOLERANCE;
  const sizePx = getSizePx(pixels);
  const pixelCount = sizePx ** 2;
  if (![0, sizePx - 1, pixelCount - sizePx, pixelCount - 1].some(isWhite)) {
    return pixels;
  }
  const whiteIndexes = [...Array(pixelCount).keys()].filter(isWhite);
  if (whiteIndexes.length < MIN_MARGIN_FRACTION * pixelCount) {
    return pixels;
  }
  const cleared = Buffer.from(pixels);
  for (const pixelIndex of whiteIndexes) {
    cleared[pixelIndex * CHANNEL_COUNT + ALPHA_OFFSET] = 0;
  }
  return cleared;
}

/** Returns a function that paints one pixel. `coverage` runs from 0 to 1. */
export function createPixelPainter(
  pixels: Pixels,
  { color, opacity }: OverlayStyle,
): (offset: number, coverage: number) => void {
  const [red, green, blue] = parseColor(color);
  return (offset, coverage) => {
    pixels[offset] = red;
    pixels[offset + 1] = green;
    pixels[offset + 2] = blue;
    pixels[offset + ALPHA_OFFSET] = Math.round(coverage * opacity * MAX_LEVEL);
  };
}

/** Repaints whatever a service drew in `style`, so that the app's legend describes it. */
export function tintPixels(pixels: Pixels, style: OverlayStyle, ignoredColor?: string): Pixels {
  const ignoredLevels = ignoredColor && parseColor(ignoredColor);
  const tinted = Buffer.alloc(pixels.length);
  const paintPixel = createPixelPainter(tinted, style);
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    const isDrawn =
      pixels[offset + ALPHA_OFFSET] > 0 && getDarkestLevel(pixels, offset) < MIN_BACKGROUND_LEVEL;
    if (isDrawn && !(ignoredLevels && hasColor(pixels, offset, ignoredLevels))) {
      paintPixel(offset, pixels[offset + ALPHA_OFFSET] / MAX_LEVEL);
    }
  }
  return tinted;
}

/** Brightens and darkens `imagery` by a grey hillshade. Flat ground keeps its colour. */
export function blendHillshade(imagery: Pixels, hillshade: Pixels): Pixels {
  const blended = Buffer.from(imagery);
  for (let offset = 0; offset < imagery.length; offset += CHANNEL_COUNT) {
    const weight = (HILLSHADE_STRENGTH * hillshade[offset + ALPHA_OFFSET]) / MAX_LEVEL;
    const factor = 1 + weight * (hillshade[offset] / FLAT_HILLSHADE_LEVEL - 1);
    blended[offset] = Math.min(MAX_LEVEL, imagery[offset] * factor);
    blended[offset + 1] = Math.min(MAX_LEVEL, imagery[offset + 1] * factor);
    blended[offset + 2] = Math.min(MAX_LEVEL, imagery[offset + 2] * factor);
  }
  return blended;
}
