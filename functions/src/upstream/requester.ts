import { AppError } from '@/domain/errors/app-error';

/** In order of priority. A lookup is any request whose answer a user waits for, such as a tap. */
export const REQUEST_PURPOSES = ['lookup', 'screen', 'pack'] as const;
export type RequestPurpose = (typeof REQUEST_PURPOSES)[number];

/** The client on whose behalf a source is requested. */
export interface Requester {
  /** The key of the client's share of a host's budget. */
  clientKey: string;
  /** Defaults to `lookup`. */
  purpose?: RequestPurpose;
  /** Aborted when the client disconnects. */
  signal?: AbortSignal;
}

/** The request was not sent, because its client had disconnected. */
export class RequestDroppedError extends AppError {
  constructor() {
    super('source-unavailable', 'request was dropped, because its client disconnected');
  }
}

/**
 * Coalesced work is dropped when the client that started it disconnects. This starts `load` again
 * for a requester that shared the work and is still connected.
 */
export async function retryDroppedLoad<Result>(
  { signal }: Requester,
  load: () => Promise<Result>,
): Promise<Result> {
  while (!signal?.aborted) {
    try {
      return await load();
    } catch (error) {
      if (!(error instanceof RequestDroppedError)) {
        throw error;
      }
    }
  }
  throw new RequestDroppedError();
}
