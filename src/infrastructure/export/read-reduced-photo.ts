import { z } from 'zod';
import { AppError } from '@/domain/errors/app-error';
import { saveReducedJpeg } from '../photo/save-reduced-jpeg';

const JPEG_QUALITY = 0.7;

export async function readReducedPhoto(uri: string, maxEdgePx: number): Promise<string> {
  try {
    const jpeg = await saveReducedJpeg(uri, maxEdgePx, { compress: JPEG_QUALITY, base64: true });
    return z.string().parse(jpeg.base64);
  } catch (cause) {
    throw new AppError('export-photo-unreadable', `reducing to maxEdgePx=${maxEdgePx} failed`, {
      cause,
    });
  }
}
