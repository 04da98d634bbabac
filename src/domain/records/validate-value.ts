import type { ZodType } from 'zod';
import { AppError } from '../errors/app-error';

/** Throws `invalid-request`, with a message that names the first invalid field and not its value. */
export function validateValue<Value>(schema: ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new AppError('invalid-request', `field=${path.join('.')}: ${message}`);
  }
  return result.data;
}
