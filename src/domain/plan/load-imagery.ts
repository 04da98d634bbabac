import { fromByteArray } from 'base64-js';
import { applyFallback } from '../errors/app-error';
import { isCompleteImage } from '../offline/is-complete-image';
import type { Tile } from '../tiles/tile-layers';
import type { ImageAttributes } from './plan';
import { listImageryTiles } from './frame-tiles';
import type { PlanFrame } from './plan-frame';

/** Resolves to null, or rejects with an `AppError`, when the tile is unavailable. */
export type ReadImageryTile = (tile: Tile) => Promise<Uint8Array | null>;

const JPEG_FIRST_BYTE = 0xff;

async function readDataUrl(tile: Tile, readTile: ReadImageryTile): Promise<string | null> {
  const bytes = await applyFallback(readTile(tile), null);
  if (!bytes || !isCompleteImage(bytes)) {
    return null;
  }
  const mime = bytes[0] === JPEG_FIRST_BYTE ? 'image/jpeg' : 'image/png';
  return `data:${mime};base64,${fromByteArray(bytes)}`;
}

/** Embeds the available tiles of `frame`. Where one is missing, the plan's background shows. */
export async function loadImagery(
  frame: PlanFrame,
  readTile: ReadImageryTile,
): Promise<ImageAttributes[]> {
  const images = await Promise.all(
    listImageryTiles(frame).map(async ({ tile, ...rectangle }) => {
      const href = await readDataUrl(tile, readTile);
      return href ? [{ ...rectangle, href }] : [];
    }),
  );
  return images.flat();
}
