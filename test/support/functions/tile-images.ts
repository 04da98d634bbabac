import sharp from 'sharp';
import { TILE_SIZE_PX } from '@/domain/tiles/tile-layers';
import { decodePixels, getSizePx } from '../../../functions/src/raster/tile-pixels';

/** A PNG whose pixels are `getColor(column, row)`, as `[red, green, blue, alpha = 255]`. */
export function createTileImage(getColor, sizePx = TILE_SIZE_PX) {
  const pixels = Buffer.alloc(sizePx ** 2 * 4, 255);
  for (let index = 0; index < sizePx ** 2; index += 1) {
    pixels.set(getColor(index % sizePx, Math.floor(index / sizePx)), index * 4);
  }
  return sharp(pixels, { raw: { width: sizePx, height: sizePx, channels: 4 } })
    .png()
    .toBuffer();
}

/** One colour with a black corner pixel, so that it does not count as blank. */
export function createPhotoImage(color, sizePx) {
  return createTileImage((column, row) => (column + row === 0 ? [0, 0, 0] : color), sizePx);
}

export function createTerrariumImage(getHeightM) {
  return createTileImage((column, row) => {
    const code = Math.round((getHeightM(column, row) + 32_768) * 256);
    return [code >> 16, (code >> 8) & 255, code & 255];
  });
}

export async function readPixel(bytes, column = 128, row = 128) {
  const pixels = await decodePixels(bytes);
  const offset = (row * getSizePx(pixels) + column) * 4;
  return [...pixels.subarray(offset, offset + 4)];
}

export async function readAlpha(bytes, column, row) {
  return (await readPixel(bytes, column, row))[3];
}

export async function countVisiblePixels(bytes) {
  return (await decodePixels(bytes)).filter((level, offset) => offset % 4 === 3 && level > 0)
    .length;
}
