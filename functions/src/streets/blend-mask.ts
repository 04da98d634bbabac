import { SAMPLES_PER_PX, type GlyphMask } from './glyph-masks';

/** The position of a mask's origin in pixels, and the direction of its x axis. */
export interface Placement {
  x: number;
  y: number;
  cosine: number;
  sine: number;
}

const EVEN_BYTES = 0x00ff00ff;
const FULL_WEIGHT = 256;

/** Interpolates two channels with each multiplication. */
function mixWords(from: number, to: number, weight: number): number {
  const fromWeight = FULL_WEIGHT - weight;
  const evenSums = Math.imul(from & EVEN_BYTES, fromWeight) + Math.imul(to & EVEN_BYTES, weight);
  const oddSums =
    Math.imul((from >> 8) & EVEN_BYTES, fromWeight) + Math.imul((to >> 8) & EVEN_BYTES, weight);
  return ((evenSums >> 8) & EVEN_BYTES) | (oddSums & ~EVEN_BYTES);
}

/** Paints `color` through a rotated mask. `words` are the premultiplied pixels of a square image. */
export function blendMask(
  words: Int32Array,
  { left, top, width, height, levels }: GlyphMask,
  { x, y, cosine, sine }: Placement,
  color: number,
  opacity: number,
): void {
  const sizePx = Math.sqrt(words.length);
  // The pixels that the rotated mask can reach.
  const [offsetX, offsetY] = [left + width / 2, top + height / 2];
  const centerX = x + (offsetX * cosine - offsetY * sine) / SAMPLES_PER_PX;
  const centerY = y + (offsetX * sine + offsetY * cosine) / SAMPLES_PER_PX;
  const halfWidthPx = (width * Math.abs(cosine) + height * Math.abs(sine)) / (2 * SAMPLES_PER_PX);
  const halfHeightPx = (width * Math.abs(sine) + height * Math.abs(cosine)) / (2 * SAMPLES_PER_PX);
  const firstColumn = Math.max(0, Math.round(centerX - halfWidthPx));
  const endColumn = Math.min(sizePx, Math.round(centerX + halfWidthPx));
  const firstRow = Math.max(0, Math.round(centerY - halfHeightPx));
  const endRow = Math.min(sizePx, Math.round(centerY + halfHeightPx));

  // One pixel to the right, in the mask's samples.
  const [stepX, stepY] = [cosine * SAMPLES_PER_PX, -sine * SAMPLES_PER_PX];
  const deltaX = firstColumn + 0.5 - x;
  for (let row = firstRow; row < endRow; row++) {
    const deltaY = row + 0.5 - y;
    let maskX = deltaX * stepX - deltaY * stepY - left;
    let maskY = deltaX * stepY + deltaY * stepX - top;
    const endIndex = row * sizePx + endColumn;
    for (let index = row * sizePx + firstColumn; index < endIndex; index++) {
      if (maskX >= 0 && maskX < width && maskY >= 0 && maskY < height) {
        const level = levels[Math.floor(maskY) * width + Math.floor(maskX)];
        words[index] = mixWords(words[index], color, Math.floor(level * opacity));
      }
      maskX += stepX;
      maskY += stepY;
    }
  }
}
