import type { Request } from 'express';

/** Aborted when the client closes the connection before its response is complete. */
export function createDisconnectSignal({ res: response }: Request): AbortSignal {
  const controller = new AbortController();
  response?.once('close', () => {
    if (!response.writableFinished) {
      controller.abort();
    }
  });
  return controller.signal;
}
