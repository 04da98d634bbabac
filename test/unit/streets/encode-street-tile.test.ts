import { expect, test } from 'vitest';
import { decodePixels } from '../../../functions/src/raster/tile-pixels';
import { encodeTransparentStreets } from '../../../functions/src/streets/encode-street-tile';

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const TRANSPARENT = [0, 0, 0, 0];

/** Encodes a tile of one premultiplied pixel value, and resolves to its last decoded pixel. */
async function encodeUniformTile(levels) {
  const { bytes } = await encodeTransparentStreets(
    Buffer.alloc(512 * 512 * 4, Buffer.from(levels)),
  );
  return [...(await decodePixels(bytes)).subarray(-4)];
}

test('removes the premultiplication', async () => {
  expect(await encodeUniformTile([136, 0, 0, 136])).toEqual([255, 0, 0, 136]);
});

test('keeps nothing of the previous tile', async () => {
  await encodeUniformTile(RED);

  expect(await encodeUniformTile(TRANSPARENT)).toEqual(TRANSPARENT);
});

test('gives concurrent tiles their own pixels', async () => {
  await encodeUniformTile(TRANSPARENT);

  expect(await Promise.all([RED, BLUE, RED].map(encodeUniformTile))).toEqual([RED, BLUE, RED]);
});
