// sharp has no synchronous encoder, and passing a tile between its threads takes longer than
// compressing it.
import { crc32, deflateSync } from 'node:zlib';
import { STREET_TILE_SIZE_PX } from '@/domain/tiles/tile-layers';
import { CHANNEL_COUNT, getSizePx, type Pixels } from '../raster/tile-pixels';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** Bit depth 8, colour type RGBA, and the default compression, filter and interlace methods. */
const RGBA_FORMAT = Buffer.from([8, 6, 0, 0, 0]);
/** The default level is much slower. */
const DEFLATE_OPTIONS = { level: 2 };
const FILTER_NONE = 0;

/** Each row of pixels follows its filter type. */
const scanlines = Buffer.alloc(STREET_TILE_SIZE_PX * (1 + STREET_TILE_SIZE_PX * CHANNEL_COUNT));

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, ...fields: Buffer[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...fields]);
  return Buffer.concat([encodeUint32(body.length - type.length), body, encodeUint32(crc32(body))]);
}

/** `pixels` must be at most `STREET_TILE_SIZE_PX` wide. */
export function encodePng(pixels: Pixels): Buffer {
  const sizePx = getSizePx(pixels);
  const rowBytes = sizePx * CHANNEL_COUNT;
  let length = 0;
  for (let offset = 0; offset < pixels.length; offset += rowBytes) {
    length = scanlines.writeUInt8(FILTER_NONE, length);
    length += pixels.copy(scanlines, length, offset, offset + rowBytes);
  }
  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', encodeUint32(sizePx), encodeUint32(sizePx), RGBA_FORMAT),
    encodeChunk('IDAT', deflateSync(scanlines.subarray(0, length), DEFLATE_OPTIONS)),
    encodeChunk('IEND'),
  ]);
}
