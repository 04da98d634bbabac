import { expect, test } from 'vitest';
import { decodePixels } from '../../../functions/src/raster/tile-pixels';
import { encodePng } from '../../../functions/src/streets/encode-png';
import { encodeTransparentStreets } from '../../../functions/src/streets/encode-street-tile';

function createPattern(sizePx) {
  return Buffer.alloc(sizePx * sizePx * 4).map((_level, index) => index % 251);
}

test.each([512, 256])(
  'writes a %i px PNG that sharp decodes to the same pixels',
  async (sizePx) => {
    const pixels = createPattern(sizePx);

    expect((await decodePixels(encodePng(pixels))).equals(pixels)).toBe(true);
  },
);

test('refuses an image that is larger than a street tile', () => {
  expect(() => encodePng(createPattern(513))).toThrow(RangeError);
});

test('removes the premultiplication of a transparent tile', async () => {
  const { bytes } = encodeTransparentStreets(Buffer.alloc(4, Buffer.from([136, 0, 0, 136])));

  expect([...(await decodePixels(bytes))]).toEqual([255, 0, 0, 136]);
});
