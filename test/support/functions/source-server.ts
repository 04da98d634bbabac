import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { LIMITS } from '@/domain/limits';

const FAULT_WRITERS = {
  /** Never answers. Set `SOURCE_TIMEOUT_MS` to shorten the wait. */
  slow: () => undefined,
  truncated: (response) => {
    response.writeHead(200, { 'content-length': 1000 });
    response.write('{"type":"FeatureCollection","features":[', () => response.destroy());
  },
  oversized: (response) => response.end(Buffer.alloc(LIMITS.sourceResponseBytes + 1, ' ')),
  wrong: (response) => response.end('<html><body>Down for maintenance</body></html>'),
  error: (response) => response.writeHead(500).end(),
};

export const SOURCE_FAULTS = Object.keys(FAULT_WRITERS);

/**
 * A loopback stand-in for every public source. Pass its `environment` to `startTestServer` or to
 * `createUpstreamClient`.
 *
 * `handleRequest({ sourceId, path, query, method, headers, body })` returns or resolves to
 * `{ body, status?, headers?, delayMs? }`, to `{ fault }` with one of `SOURCE_FAULTS`, or to
 * undefined for HTTP 503. A `body` that is neither text nor bytes is sent as JSON.
 */
export async function startSourceServer(handleRequest = (_request) => undefined) {
  const requests = [];
  const httpServer = createServer(async (incoming, response) => {
    const { pathname, searchParams } = new URL(incoming.url, 'http://127.0.0.1');
    const [, sourceId, path] = pathname.match(/^\/([^/]*)(.*)$/);
    const request = {
      sourceId,
      path,
      query: Object.fromEntries(searchParams),
      method: incoming.method,
      headers: incoming.headers,
      body: await text(incoming),
    };
    requests.push(request);

    const reply = (await handleRequest(request)) ?? { status: 503 };
    const { fault, status = 200, headers, body = '', delayMs = 0 } = reply;
    await delay(delayMs);
    response.setHeader('connection', 'close');
    if (fault) {
      FAULT_WRITERS[fault](response);
      return;
    }
    const isEncoded = typeof body === 'string' || body instanceof Uint8Array;
    response.writeHead(status, headers).end(isEncoded ? body : JSON.stringify(body));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;

  return {
    url,
    environment: { SOURCE_MIRROR_URL: url },
    requests,
    /** Replaces the handler and forgets the recorded requests. */
    setHandler(nextHandler) {
      handleRequest = nextHandler;
      requests.length = 0;
    },
    stop() {
      httpServer.close().closeAllConnections();
    },
  };
}
