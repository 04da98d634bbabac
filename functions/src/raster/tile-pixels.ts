import sharp, { type Sharp } from 'sharp';
import { TILE_SIZE_PX } from '@/domain/tiles/tile-layers';

export interface EncodedImage {
  bytes: Buffer;
  contentType: 'image/jpeg' | 'image/png';
}

/** A square RGBA image, row by row, without premultiplication. */
export type Pixels = Buffer;
/** As `Pixels`, with each colour level multiplied by the pixel's opacity. */
export type PremultipliedPixels = Buffer;

export const CHANNEL_COUNT = 4;
export const ALPHA_OFFSET = 3;
export const MAX_LEVEL = 255;

const MAX_SOURCE_PIXEL_COUNT = 2048 ** 2;
const SOURCE_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITY = 86;
const LINE_ART_COLOR_COUNT = 16;

/** The levels of `#RRGGBB`. */
export function parseColor(color: string): Buffer {
  return Buffer.from(color.slice(1), 'hex');
}

/** A view with one element for each pixel. */
export function getPixelWords(pixels: Buffer): Int32Array {
  return new Int32Array(pixels.buffer, pixels.byteOffset, pixels.length / CHANNEL_COUNT);
}

/** The pixel word of an opaque `#RRGGBB`. */
export function packColor(color: string): number {
  return parseColor(`${color}FF`).readInt32LE();
}

export function getSizePx(pixels: Pixels): number {
  return Math.sqrt(pixels.length / CHANNEL_COUNT);
}

export function createTransparentPixels(sizePx = TILE_SIZE_PX): Pixels {
  return Buffer.alloc(sizePx ** 2 * CHANNEL_COUNT);
}

export function openPixels(pixels: Pixels): Sharp {
  const sizePx = getSizePx(pixels);
  return sharp(pixels, { raw: { width: sizePx, height: sizePx, channels: CHANNEL_COUNT } });
}

/** Rejects anything but a complete square raster image, whatever Content-Type claimed. */
export async function decodePixels(bytes: Buffer): Promise<Pixels> {
  const image = sharp(bytes, { limitInputPixels: MAX_SOURCE_PIXEL_COUNT, ignoreIcc: true });
  const { format, width, height } = await image.metadata();
  if (!SOURCE_FORMATS.includes(format) || width !== height) {
    throw new Error(`expected a square raster, got format=${format} size=${width}x${height}`);
  }
  return image.toColourspace('srgb').ensureAlpha().raw().toBuffer();
}

export function isOpaque(pixels: Pixels): boolean {
  for (let offset = ALPHA_OFFSET; offset < pixels.length; offset += CHANNEL_COUNT) {
    if (pixels[offset] < MAX_LEVEL) {
      return false;
    }
  }
  return true;
}

/** Composites tile-sized images, lowest first. Null is a transparent image. */
export async function stackPixels(images: (Pixels | null)[]): Promise<Pixels | null> {
  const [lowest = null, ...others] = images.filter((pixels) => pixels !== null);
  if (!lowest || others.length === 0) {
    return lowest;
  }
  const raw = { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: CHANNEL_COUNT } as const;
  return openPixels(lowest)
    .composite(others.map((input) => ({ input, raw })))
    .raw()
    .toBuffer();
}

export async function encodePixels(pixels: Pixels): Promise<EncodedImage> {
  const image = openPixels(pixels);
  return isOpaque(pixels)
    ? { contentType: 'image/jpeg', bytes: await image.jpeg({ quality: JPEG_QUALITY }).toBuffer() }
    : { contentType: 'image/png', bytes: await image.png().toBuffer() };
}

/** A PNG with 4 bits a pixel, for lines of one or two colours. */
export async function encodeLineArt(pixels: Pixels): Promise<EncodedImage> {
  const options = { palette: true, colours: LINE_ART_COLOR_COUNT, effort: 1, dither: 0 };
  return { contentType: 'image/png', bytes: await openPixels(pixels).png(options).toBuffer() };
}
