import { z } from 'zod';
import { ERROR_CODES } from '../errors/error-codes';

/**
 * `public` ignores the ID token, `optional` verifies it when present, and `account` requires it.
 */
export type EndpointAccess = 'public' | 'optional' | 'account';

/** A JSON POST route. POST keeps coordinates and identifiers out of URLs and access logs. */
export interface Endpoint<
  RequestSchema extends z.ZodType = z.ZodType,
  ResponseSchema extends z.ZodType = z.ZodType,
  Access extends EndpointAccess = EndpointAccess,
> {
  path: `/${string}`;
  access: Access;
  /** When set, a request must state the same `formatVersion`. It is checked before the schema. */
  formatVersion?: number;
  requestSchema: RequestSchema;
  responseSchema: ResponseSchema;
  /** Defaults to `DEFAULT_MAX_BODY_BYTES`. */
  maxBodyBytes?: number;
}

export const DEFAULT_MAX_BODY_BYTES = 64 * 1024;
export const INSTALLATION_ID_HEADER = 'x-installation-id';

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(ERROR_CODES),
    message: z.string(),
    details: z.record(z.string(), z.union([z.string(), z.number()])),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export function defineEndpoint<
  RequestSchema extends z.ZodType,
  ResponseSchema extends z.ZodType,
  Access extends EndpointAccess,
>(
  endpoint: Endpoint<RequestSchema, ResponseSchema, Access>,
): Endpoint<RequestSchema, ResponseSchema, Access> {
  return endpoint;
}
