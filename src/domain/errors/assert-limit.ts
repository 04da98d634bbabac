import { BYTES_PER_MB } from '../limits';
import { AppError } from './app-error';
import type { ErrorCode } from './error-codes';

/** Throws `code` with `details.limit` when `value` exceeds `limit`. `valueName` is for the message. */
export function assertLimit(
  code: ErrorCode,
  valueName: string,
  value: number,
  limit: number,
): void {
  if (value > limit) {
    throw new AppError(code, `${valueName}=${value} exceeds limit=${limit}`, {
      details: { limit },
    });
  }
}

/** `details.limit` is in megabytes. */
export function assertSizeLimit(code: ErrorCode, sizeBytes: number, limitBytes: number): void {
  assertLimit(code, 'sizeMb', sizeBytes / BYTES_PER_MB, limitBytes / BYTES_PER_MB);
}
