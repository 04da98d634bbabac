import sharp from 'sharp';
import { AppError } from '@/domain/errors/app-error';
import { LIMITS } from '@/domain/limits';

const JPEG_SIGNATURE = Buffer.of(0xff, 0xd8, 0xff);
const MAX_INPUT_PIXEL_COUNT = 25_000_000;
const MAX_EDGE_PX = 1400;
const JPEG_QUALITY = 75;
const SHRINK_FACTOR = 0.7;

async function encodeWithinLimit(jpeg: Buffer, edgePx: number): Promise<Buffer> {
  const reduced = await sharp(jpeg, { limitInputPixels: MAX_INPUT_PIXEL_COUNT })
    .autoOrient()
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  return reduced.length <= LIMITS.linkPhotoBytes
    ? reduced
    : encodeWithinLimit(jpeg, Math.round(edgePx * SHRINK_FACTOR));
}

/** Re-encodes an uploaded JPEG within the size limit, without metadata such as its position. */
export async function reducePhoto(jpeg: Buffer): Promise<Buffer> {
  // sharp would otherwise also decode SVG and other formats.
  if (!jpeg.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new AppError(
      'export-photo-unreadable',
      'jpegBase64 does not start with a JPEG signature',
    );
  }
  try {
    return await encodeWithinLimit(jpeg, MAX_EDGE_PX);
  } catch (cause) {
    throw new AppError('export-photo-unreadable', 'jpegBase64 could not be decoded', { cause });
  }
}
