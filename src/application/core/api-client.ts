import type { z } from 'zod';
import type { Endpoint, EndpointAccess } from '@/domain/api/endpoint';

export interface RequestOptions {
  signal?: AbortSignal;
  /** Defaults to 20 s, which allows for a cold start of the function. */
  timeoutMs?: number;
  /**
   * The account that the request belongs to. When another account has signed in meanwhile, the
   * request is not sent and rejects with `unauthenticated`.
   */
  uid?: string;
  /** Receives the headers of a successful response, with lower-case names. */
  onHeaders?: (headers: Record<string, unknown>) => void;
}

/** The app's only route to the functions. Every failure rejects with an `AppError`. */
export interface ApiClient {
  readonly baseUrl: string;
  callEndpoint<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
    endpoint: Endpoint<RequestSchema, ResponseSchema>,
    body: z.input<RequestSchema>,
    options?: RequestOptions,
  ): Promise<z.output<ResponseSchema>>;
  getBytes(path: string, access: EndpointAccess, options?: RequestOptions): Promise<Uint8Array>;
}

export interface Credentials {
  uid: string;
  idToken: string;
}

/** Resolves to null for a guest. Rejects when a signed-in user's token cannot be refreshed. */
export type GetCredentials = () => Promise<Credentials | null>;
