import { createCanvas, ImageData } from '@napi-rs/canvas';
import { TILE_SIZE_PX, type Tile } from '@/domain/tiles/tile-layers';
import { locateInAncestor } from './tile-math';
import { CHANNEL_COUNT, getSizePx, type Pixels } from './tile-pixels';

/** A range of rows or columns. */
interface PixelRange {
  start: number;
  length: number;
}

/** The reach of cubic interpolation. Without this margin, enlarged tiles show seams. */
const INTERPOLATION_MARGIN_PX = 2;

function copyRectangle(pixels: Pixels, columns: PixelRange, rows: PixelRange): Buffer {
  const sizePx = getSizePx(pixels);
  return Buffer.concat(
    Array.from({ length: rows.length }, (_value, index) => {
      const offset = ((rows.start + index) * sizePx + columns.start) * CHANNEL_COUNT;
      return pixels.subarray(offset, offset + columns.length * CHANNEL_COUNT);
    }),
  );
}

/**
 * Cuts `tile` out of the image of `sourceTile`, which contains it, and scales it to tile size.
 * Skia enlarges in a third of the time that sharp takes.
 */
export function cropToTile(pixels: Pixels, sourceTile: Tile, tile: Tile): Pixels {
  const sizePx = getSizePx(pixels);
  const { left, top, width } = locateInAncestor(tile, sourceTile);
  const scale = TILE_SIZE_PX / (width * sizePx);
  const marginPx = scale === 1 ? 0 : INTERPOLATION_MARGIN_PX;
  const [columns, rows] = [left, top].map((fraction): PixelRange => {
    const start = Math.max(0, Math.floor(fraction * sizePx) - marginPx);
    const end = Math.min(sizePx, Math.ceil((fraction + width) * sizePx) + marginPx);
    return { start, length: end - start };
  });
  const rectangle = copyRectangle(pixels, columns, rows);
  if (scale === 1) {
    return rectangle;
  }

  const source = createCanvas(columns.length, rows.length);
  const imageData = new ImageData(new Uint8ClampedArray(rectangle), columns.length, rows.length);
  source.getContext('2d').putImageData(imageData, 0, 0);
  const context = createCanvas(TILE_SIZE_PX, TILE_SIZE_PX).getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.scale(scale, scale);
  context.drawImage(source, columns.start - left * sizePx, rows.start - top * sizePx);
  return Buffer.from(context.getImageData(0, 0, TILE_SIZE_PX, TILE_SIZE_PX).data);
}
