import { z } from 'zod';

/**
 * An array schema for nested input whose length `max` cannot bound. It stops at the first invalid
 * element, whereas `z.array` allocates an issue of about 600 bytes for each. Elements are returned
 * as they are, so `elementSchema` must not transform or strip anything.
 */
export function createListSchema<Element>(
  elementSchema: z.ZodType<Element, Element>,
  minLength: number,
): z.ZodType<Element[], Element[]> {
  return z.custom<Element[]>(
    (list) =>
      Array.isArray(list) &&
      list.length >= minLength &&
      list.every((element) => z.validate(elementSchema, element)),
    `expected an array of valid elements with minLength=${minLength}`,
  );
}
