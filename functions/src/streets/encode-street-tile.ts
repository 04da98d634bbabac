import { openPixels, type EncodedImage, type Pixels } from '../raster/tile-pixels';

/** Tiles have two pixels for each point, so the artefacts around text are too small to see. */
export const STREET_JPEG_QUALITY = 88;
const JPEG_OPTIONS = { quality: STREET_JPEG_QUALITY, optimiseCoding: false };
/** The default level takes twice as long. */
const PNG_OPTIONS = { compressionLevel: 3 };
const HIGH_NIBBLE_MASK = 0xf0f0f0f0;

/** Reduces each channel to 16 levels, which halves the PNG and is alike in every tile. */
function posterizePixels(pixels: Pixels): Pixels {
  const words = new Uint32Array(new Uint8Array(pixels).buffer);
  for (let index = 0; index < words.length; index++) {
    const highNibbles = words[index] & HIGH_NIBBLE_MASK;
    words[index] = highNibbles | (highNibbles >>> 4);
  }
  return Buffer.from(words.buffer);
}

export async function encodeOpaqueStreets(pixels: Pixels): Promise<EncodedImage> {
  const bytes = await openPixels(pixels).removeAlpha().jpeg(JPEG_OPTIONS).toBuffer();
  return { contentType: 'image/jpeg', bytes };
}

export async function encodeTransparentStreets(pixels: Pixels): Promise<EncodedImage> {
  const bytes = await openPixels(posterizePixels(pixels)).png(PNG_OPTIONS).toBuffer();
  return { contentType: 'image/png', bytes };
}
