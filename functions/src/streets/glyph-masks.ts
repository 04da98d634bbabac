import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { LRUCache } from 'lru-cache';
import { ALPHA_OFFSET, CHANNEL_COUNT } from '../raster/tile-pixels';
import { formatFont, type LabelFont } from './label-fonts';

/** An upright letter. Lengths are in samples, from the centre of the letter's line of text. */
export interface GlyphMask {
  left: number;
  top: number;
  width: number;
  height: number;
  /** Row by row, the alpha level of a pixel whose centre lies on that sample. */
  levels: Uint8Array;
}

export type Glyph = Record<'fill' | 'halo', GlyphMask>;

/** Along each axis. The nearest sample is then as smooth as an interpolated one. */
export const SAMPLES_PER_PX = 4;
/** How far a mask extends beyond the letter's outline, in points. */
const FILL_SPREAD = 0.06;
const HALO_SPREAD = 1.3;
/** From the middle of a capital letter down to the baseline. */
const BASELINE_OFFSET_EM = 0.33;
/** For each of about 20 fonts and scales. A glyph takes 5 to 40 KB. */
const MAX_CACHED_GLYPH_COUNT = 150;

function createTextContext(width: number, height: number, font: LabelFont): SKRSContext2D {
  const context = createCanvas(width, height).getContext('2d');
  context.font = formatFont(font);
  return context;
}

/** For each sample, the mean alpha level of the pixel-sized square that starts there. */
function readPixelMeans(context: SKRSContext2D, width: number, height: number): Uint8Array {
  const stride = context.canvas.width;
  const { data } = context.getImageData(0, 0, stride, context.canvas.height);
  return new Uint8Array(width * height).map((_level, index) => {
    const [firstColumn, firstRow] = [index % width, Math.floor(index / width)];
    let sum = 0;
    for (let row = firstRow; row < firstRow + SAMPLES_PER_PX; row++) {
      for (let column = firstColumn; column < firstColumn + SAMPLES_PER_PX; column++) {
        sum += data[(row * stride + column) * CHANNEL_COUNT + ALPHA_OFFSET];
      }
    }
    return sum / SAMPLES_PER_PX ** 2;
  });
}

/** `font.size` and `spread` are in samples. */
function createMask(letter: string, font: LabelFont, spread: number): GlyphMask {
  const metrics = createTextContext(1, 1, font).measureText(letter);
  const margin = spread + SAMPLES_PER_PX / 2;
  const originX = Math.ceil(metrics.actualBoundingBoxLeft + margin);
  const originY = Math.ceil(metrics.actualBoundingBoxAscent + margin);
  const width = originX + Math.ceil(metrics.actualBoundingBoxRight + margin);
  const height = originY + Math.ceil(metrics.actualBoundingBoxDescent + margin);
  const context = createTextContext(width + SAMPLES_PER_PX, height + SAMPLES_PER_PX, font);
  context.translate(SAMPLES_PER_PX / 2, SAMPLES_PER_PX / 2);
  context.lineJoin = 'round';
  context.lineWidth = 2 * spread;
  context.strokeText(letter, originX, originY);
  context.fillText(letter, originX, originY);
  return {
    left: -originX - metrics.width / 2,
    top: -originY + font.size * BASELINE_OFFSET_EM,
    width,
    height,
    levels: readPixelMeans(context, width, height),
  };
}

function createGlyphCache(font: LabelFont, scale: number): LRUCache<string, Glyph> {
  const samplesPerPoint = scale * SAMPLES_PER_PX;
  const sampledFont = { ...font, size: font.size * samplesPerPoint };
  return new LRUCache({
    max: MAX_CACHED_GLYPH_COUNT,
    memoMethod: (letter) => ({
      fill: createMask(letter, sampledFont, FILL_SPREAD * samplesPerPoint),
      halo: createMask(letter, sampledFont, HALO_SPREAD * samplesPerPoint),
    }),
  });
}

const glyphCaches = new Map<string, LRUCache<string, Glyph>>();

/** Returns a function that gives the glyph of a letter. `scale` is in pixels for each point. */
export function getGlyphLookup(font: LabelFont, scale: number): (letter: string) => Glyph {
  const key = `${formatFont(font)}/${scale}`;
  const glyphs = glyphCaches.get(key) ?? createGlyphCache(font, scale);
  glyphCaches.set(key, glyphs);
  return (letter) => glyphs.memo(letter);
}
