import type { UpstreamClient, UpstreamRequest } from './upstream-client';
import type { UpstreamSource } from './upstream-source';

/** `sendRequest` for a UTF-8 body. */
export function fetchText<Result>(
  client: UpstreamClient,
  source: UpstreamSource,
  request: UpstreamRequest,
  parseBody: (body: string) => Result,
): Promise<Result> {
  return client.sendRequest(source, request, (bytes) => parseBody(bytes.toString()));
}
