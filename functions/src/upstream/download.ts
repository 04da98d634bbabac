import { LIMITS } from '@/domain/limits';

export interface DownloadOptions {
  /** Sends a POST with this body instead of a GET. */
  body?: string;
  headers?: Record<string, string>;
  /** Statuses besides 2xx that are an answer, such as 404 for "no match". */
  acceptedStatuses?: readonly number[];
  /** Requests part of a file. Any answer but HTTP 206 is then a failure. */
  byteRange?: { offset: number; length: number };
}

export interface Download {
  status: number;
  bytes: Buffer;
  etag?: string;
}

interface TransferOptions extends DownloadOptions {
  timeoutMs: number;
  refusesRedirects?: boolean;
}

export class HttpStatusError extends Error {
  readonly status: number;
  /** The Retry-After header. */
  readonly retryAfter: string | null;

  constructor({ status, headers }: Response) {
    super(`unexpected status=${status}`);
    this.status = status;
    this.retryAfter = headers.get('retry-after');
  }
}

const PARTIAL_CONTENT_STATUS = 206;
const MAX_REDIRECT_COUNT = 3;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
// Some services answer 403 to a request without a product User-Agent.
const USER_AGENT = 'Merestone/1.0';

async function fetchWithinOrigin(firstUrl: URL, init: RequestInit): Promise<Response> {
  let url = firstUrl;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const response = await fetch(url.href, init);
    const location = response.headers.get('location');
    if (!REDIRECT_STATUSES.includes(response.status) || location === null) {
      return response;
    }
    await response.body?.cancel();
    url = new URL(location, url);
    if (url.origin !== firstUrl.origin) {
      throw new Error(`origin=${url.origin} differs from expectedOrigin=${firstUrl.origin}`);
    }
  }
  throw new Error(`redirects exceed maxRedirectCount=${MAX_REDIRECT_COUNT}`);
}

/** Counts decompressed bytes as they arrive, because Content-Length may be absent or compressed. */
async function readLimitedBody(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > LIMITS.sourceResponseBytes) {
      throw new Error(`body exceeds sourceResponseBytes=${LIMITS.sourceResponseBytes}`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export async function downloadUrl(
  url: URL,
  { body, headers, acceptedStatuses = [], byteRange, timeoutMs, refusesRedirects }: TransferOptions,
): Promise<Download> {
  const init: RequestInit = {
    method: body === undefined ? 'GET' : 'POST',
    headers: {
      'user-agent': USER_AGENT,
      ...(byteRange && {
        range: `bytes=${byteRange.offset}-${byteRange.offset + byteRange.length - 1}`,
      }),
      ...headers,
    },
    body,
    redirect: 'manual',
    signal: AbortSignal.timeout(timeoutMs),
  };
  const response = await (refusesRedirects ? fetch(url.href, init) : fetchWithinOrigin(url, init));
  const isSuccess = byteRange ? response.status === PARTIAL_CONTENT_STATUS : response.ok;
  if (!isSuccess && !acceptedStatuses.includes(response.status)) {
    await response.body?.cancel();
    throw new HttpStatusError(response);
  }
  return {
    status: response.status,
    bytes: await readLimitedBody(response),
    etag: response.headers.get('etag') ?? undefined,
  };
}
