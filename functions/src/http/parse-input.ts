import { z } from 'zod';
import { AppError } from '@/domain/errors/app-error';

/** Validates a request body, query or path parameters; throws `invalid-request`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new AppError('invalid-request', `field=${z.core.toDotPath(path) || 'body'}: ${message}`);
  }
  return result.data;
}
