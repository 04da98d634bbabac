import { toByteArray } from 'base64-js';
import type { SvgView } from '@/application/export/export-services';
import { AppError } from '@/domain/errors/app-error';

const CAPTURE_TIMEOUT_MS = 10_000;

/** For a view that has not been drawn, `toDataURL` returns nothing or never calls back. */
export async function captureSvg(view: SvgView | null): Promise<Uint8Array> {
  const pngBase64 = await new Promise<string | undefined>((resolve) => {
    const timeout = setTimeout(() => resolve(undefined), CAPTURE_TIMEOUT_MS);
    view?.toDataURL((base64) => {
      clearTimeout(timeout);
      resolve(base64);
    });
  });
  if (!pngBase64) {
    throw new AppError(
      'export-image-failed',
      `toDataURL returned no image within timeoutMs=${CAPTURE_TIMEOUT_MS}`,
    );
  }
  // The native encoders can insert line breaks.
  return toByteArray(pngBase64.replace(/\s/g, ''));
}
