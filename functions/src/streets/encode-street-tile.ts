import { bufferSize, compressSync, FORMAT_RGBA, SAMP_420 } from '@julusian/jpeg-turbo';
import { STREET_TILE_SIZE_PX } from '@/domain/tiles/tile-layers';
import {
  ALPHA_OFFSET,
  CHANNEL_COUNT,
  createTransparentPixels,
  getPixelWords,
  getSizePx,
  MAX_LEVEL,
  openPixels,
  type EncodedImage,
  type Pixels,
  type PremultipliedPixels,
} from '../raster/tile-pixels';

/** Tiles have two pixels for each point, so the artefacts around text are too small to see. */
export const STREET_JPEG_QUALITY = 88;
const JPEG_OPTIONS = { format: FORMAT_RGBA, subsampling: SAMP_420, quality: STREET_JPEG_QUALITY };
/** The default level takes twice as long. */
const PNG_OPTIONS = { compressionLevel: 3 };
/** The distance between 16 evenly spaced levels. */
const POSTERIZED_LEVEL_STEP = 17;

const jpegBuffer = Buffer.alloc(
  bufferSize({ width: STREET_TILE_SIZE_PX, height: STREET_TILE_SIZE_PX, subsampling: SAMP_420 }),
);

function posterizeLevel(level: number): number {
  return (level >> 4) * POSTERIZED_LEVEL_STEP;
}

/** Reduces each channel to 16 levels, which halves the PNG and is alike in every tile. */
function posterizePixels(pixels: PremultipliedPixels): Pixels {
  const posterized = createTransparentPixels(getSizePx(pixels));
  const words = getPixelWords(pixels);
  for (let index = 0; index < words.length; index++) {
    if (words[index] !== 0) {
      const offset = index * CHANNEL_COUNT;
      const alphaLevel = pixels[offset + ALPHA_OFFSET];
      const inverseOpacity = MAX_LEVEL / alphaLevel;
      posterized[offset] = posterizeLevel(pixels[offset] * inverseOpacity);
      posterized[offset + 1] = posterizeLevel(pixels[offset + 1] * inverseOpacity);
      posterized[offset + 2] = posterizeLevel(pixels[offset + 2] * inverseOpacity);
      posterized[offset + ALPHA_OFFSET] = posterizeLevel(alphaLevel);
    }
  }
  return posterized;
}

/** libjpeg-turbo reads RGBA directly, and takes a quarter of the time of sharp. */
export function encodeOpaqueStreets(pixels: PremultipliedPixels): EncodedImage {
  const sizePx = getSizePx(pixels);
  const jpeg = compressSync(pixels, jpegBuffer, { ...JPEG_OPTIONS, width: sizePx, height: sizePx });
  return { contentType: 'image/jpeg', bytes: Buffer.from(jpeg) };
}

/** Copies `pixels` before it returns its promise. */
export async function encodeTransparentStreets(pixels: PremultipliedPixels): Promise<EncodedImage> {
  const bytes = await openPixels(posterizePixels(pixels)).png(PNG_OPTIONS).toBuffer();
  return { contentType: 'image/png', bytes };
}
