import { millisecondsInHour } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import { AppError } from '@/domain/errors/app-error';
import { BYTES_PER_MB } from '@/domain/limits';
import type { ServerContext } from '../server-context';
import { createCoalescer } from './create-coalescer';
import type { Download, DownloadOptions } from './download';
import { retryDroppedLoad, type Requester } from './requester';
import { scheduleDownload, type SchedulingContext } from './schedule-download';
import { getSourceTimeoutMs, getSourceUrl, type UpstreamSource } from './upstream-source';

export interface UpstreamRequest extends DownloadOptions {
  /** Appended to the path of the source's URL. The caller escapes any value in it. */
  path?: string;
  /** Added to the query of the source's URL, and escaped here. A list repeats its parameter. */
  query?: Record<string, string | number | boolean | readonly string[]>;
  /** Defaults to a lookup that shares one client's budget with every other such request. */
  requester?: Requester;
}

/** Throws for a body that is not a valid answer, such as an error report with HTTP 200. */
export type ResponseParser<Result> = (
  bytes: Buffer,
  status: number,
  etag?: string,
) => Result | Promise<Result>;

export interface UpstreamClient {
  /**
   * Resolves to the parsed response. A body is cached only after `parseResponse` and `shouldCache`
   * accept it. An `AppError` of the parser or of the host's limits is passed on; every other
   * failure is `source-unavailable`.
   */
  sendRequest<Result>(
    source: UpstreamSource,
    request: UpstreamRequest,
    parseResponse: ResponseParser<Result>,
    shouldCache?: (result: Result) => boolean,
  ): Promise<Result>;
}

export type UpstreamContext = SchedulingContext & Pick<ServerContext, 'environment'>;

const CACHE_SIZE_BYTES = 32 * BYTES_PER_MB;
/** A small body retains the whole 8 KB pool buffer that it is a slice of. */
const MAX_CACHE_ENTRY_COUNT = 4000;
const ANONYMOUS_REQUESTER: Requester = { clientKey: 'anonymous' };

function buildRequestUrl(sourceUrl: string, request: UpstreamRequest): URL {
  const url = new URL(sourceUrl);
  if (request.path) {
    url.pathname = `${url.pathname.replace(/\/$/, '')}${request.path}`;
  }
  for (const [name, value] of Object.entries(request.query ?? {})) {
    url.searchParams.delete(name);
    for (const item of [value].flat()) {
      url.searchParams.append(name, String(item));
    }
  }
  // Every server decodes %20, but only form decoders read "+" as a space.
  url.search = url.search.replaceAll('+', '%20');
  return url;
}

/** Create one client for each adapter: its sources share one cache. */
export function createUpstreamClient(context: UpstreamContext): UpstreamClient {
  const { environment, logger } = context;
  const timeoutMs = getSourceTimeoutMs(environment);
  const coalesce = createCoalescer<Download>();
  const cache = new LRUCache<string, Download>({
    max: MAX_CACHE_ENTRY_COUNT,
    maxSize: CACHE_SIZE_BYTES,
    sizeCalculation: ({ bytes }, key) => bytes.length + key.length,
    ttl: millisecondsInHour,
  });

  return {
    async sendRequest(source, request, parseResponse, shouldCache = () => true) {
      const { body, byteRange, requester = ANONYMOUS_REQUESTER } = request;
      try {
        const url = buildRequestUrl(getSourceUrl(environment, source), request);
        const key = JSON.stringify([url.href, body, byteRange]);
        const cachedDownload = cache.get(key);
        if (cachedDownload) {
          const { bytes, status, etag } = cachedDownload;
          return await parseResponse(bytes, status, etag);
        }
        // The purpose is in the key, so that a lookup never waits in the queue as a tile.
        const download = await retryDroppedLoad(requester, () =>
          coalesce(`${requester.purpose} ${key}`, () =>
            scheduleDownload(context, { source, url, options: request, requester, timeoutMs }),
          ),
        );
        const result = await parseResponse(download.bytes, download.status, download.etag);
        if (shouldCache(result)) {
          cache.set(key, download, { ttl: source.cacheTtlMs });
        }
        return result;
      } catch (cause) {
        if (cause instanceof AppError) {
          throw cause;
        }
        logger.warn(`sourceId=${source.id} failed: ${String(cause)}`);
        throw new AppError('source-unavailable', `sourceId=${source.id} failed`, { cause });
      }
    },
  };
}

/** Returns a client that sends every request on behalf of `requester`. */
export function bindRequester(client: UpstreamClient, requester?: Requester): UpstreamClient {
  return {
    sendRequest: (source, request, parseResponse, shouldCache) =>
      client.sendRequest(source, { ...request, requester }, parseResponse, shouldCache),
  };
}
