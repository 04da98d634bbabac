import type { ZodType } from 'zod';
import { AppError } from '@/domain/errors/app-error';

/** Throws `storage-corrupt` when the value at `location` is not JSON or fails `schema`. */
export function parseStoredJson<Value>(
  schema: ZodType<Value>,
  json: string,
  location: string,
): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch (cause) {
    throw new AppError('storage-corrupt', `stored value at location=${location} is invalid`, {
      cause,
    });
  }
}
