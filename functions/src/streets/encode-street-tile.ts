import { bufferSize, compressSync, FORMAT_RGBA, SAMP_420 } from '@julusian/jpeg-turbo';
import { STREET_TILE_SIZE_PX } from '@/domain/tiles/tile-layers';
import {
  getPixelWords,
  getSizePx,
  MAX_LEVEL,
  type EncodedImage,
  type PremultipliedPixels,
} from '../raster/tile-pixels';
import { encodePng } from './encode-png';

/** Tiles have two pixels for each point, so the artefacts around text are too small to see. */
export const STREET_JPEG_QUALITY = 88;
const JPEG_OPTIONS = { format: FORMAT_RGBA, subsampling: SAMP_420, quality: STREET_JPEG_QUALITY };
const HIGH_NIBBLE_MASK = 0xf0f0f0f0;

const jpegBuffer = Buffer.alloc(
  bufferSize({ width: STREET_TILE_SIZE_PX, height: STREET_TILE_SIZE_PX, subsampling: SAMP_420 }),
);

/** Also removes the premultiplication. The alpha level is the highest byte. */
function posterizeWord(word: number): number {
  const alphaLevel = word >>> 24;
  const inverseOpacity = MAX_LEVEL / alphaLevel;
  const red = (word & MAX_LEVEL) * inverseOpacity;
  const green = ((word >> 8) & MAX_LEVEL) * inverseOpacity;
  const blue = ((word >> 16) & MAX_LEVEL) * inverseOpacity;
  const highNibbles = (red | (green << 8) | (blue << 16) | (alphaLevel << 24)) & HIGH_NIBBLE_MASK;
  return highNibbles | (highNibbles >>> 4);
}

/** Reduces each channel to 16 levels, which halves the PNG and is alike in every tile. */
function posterizePixels(pixels: PremultipliedPixels): void {
  const words = getPixelWords(pixels);
  let previousWord = 0;
  let outputWord = 0;
  for (let index = 0; index < words.length; index++) {
    // Most pixels repeat the one before.
    if (words[index] !== previousWord) {
      previousWord = words[index];
      outputWord = posterizeWord(previousWord);
    }
    words[index] = outputWord;
  }
}

/** libjpeg-turbo reads RGBA directly, and takes a quarter of the time of sharp. */
export function encodeOpaqueStreets(pixels: PremultipliedPixels): EncodedImage {
  const sizePx = getSizePx(pixels);
  const jpeg = compressSync(pixels, jpegBuffer, { ...JPEG_OPTIONS, width: sizePx, height: sizePx });
  return { contentType: 'image/jpeg', bytes: Buffer.from(jpeg) };
}

/** Overwrites `pixels`. */
export function encodeTransparentStreets(pixels: PremultipliedPixels): EncodedImage {
  posterizePixels(pixels);
  return { contentType: 'image/png', bytes: encodePng(pixels) };
}
