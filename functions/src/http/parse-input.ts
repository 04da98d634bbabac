import { z } from 'zod';
import { AppError } from '@/domain/errors/app-error';

/** Firestore rejects a string with a lone surrogate, which a truncated emoji leaves behind. */
function replaceLoneSurrogates(value: unknown): unknown {
  if (typeof value === 'string') {
    return value.toWellFormed();
  }
  if (Array.isArray(value)) {
    return value.map(replaceLoneSurrogates);
  }
  if (typeof value === 'object' && value !== null) {
    return Object.fromEntries(
      Object.entries(value).map(([key, child]) => [key, replaceLoneSurrogates(child)]),
    );
  }
  return value;
}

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
  return replaceLoneSurrogates(result.data) as z.output<Schema>;
}
