import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
import pRetry from 'p-retry';
import { AppError } from '@/domain/errors/app-error';
import { BYTES_PER_MB } from '@/domain/limits';
import type { ServerContext } from '../server-context';
import { createCoalescer } from './create-coalescer';
import { assertSameOrigin, downloadUrl, type Download, type DownloadOptions } from './download';
import { getSourceTimeoutMs, getSourceUrl, type UpstreamSource } from './upstream-source';

export interface UpstreamRequest extends DownloadOptions {
  /** Appended to the path of the source's URL. The caller escapes any value in it. */
  path?: string;
  /** Added to the query of the source's URL, and escaped here. */
  query?: Record<string, string | number | boolean>;
  /** Replaces the source's URL, as for a `next` link. It must have the source's origin. */
  url?: string;
  /** Runs only when the source is about to be contacted. Its rejection cancels the request. */
  onCacheMiss?: () => Promise<void>;
}

/** Throws for a body that is not a valid answer, such as an error report with HTTP 200. */
export type ResponseParser<Result> = (bytes: Buffer, status: number) => Result | Promise<Result>;

export interface UpstreamClient {
  /**
   * Resolves to the parsed response. A body is cached only after `parseResponse` accepts it. An
   * `AppError` of the parser or of `onCacheMiss` is passed on; every other failure is
   * `source-unavailable`.
   */
  sendRequest<Result>(
    source: UpstreamSource,
    request: UpstreamRequest,
    parseResponse: ResponseParser<Result>,
  ): Promise<Result>;
}

const CACHE_SIZE_BYTES = 32 * BYTES_PER_MB;
/** A small body retains the whole 8 KB pool buffer that it is a slice of. */
const MAX_CACHE_ENTRY_COUNT = 4000;
const DEFAULT_CACHE_TTL_MS = 60 * 60 * 1000;
const DEFAULT_MAX_CONCURRENCY = 4;

function buildRequestUrl(sourceUrl: string, request: UpstreamRequest): URL {
  const url = new URL(request.url ?? sourceUrl);
  assertSameOrigin(url, new URL(sourceUrl).origin);
  if (request.path) {
    url.pathname = `${url.pathname.replace(/\/$/, '')}${request.path}`;
  }
  for (const [name, value] of Object.entries(request.query ?? {})) {
    url.searchParams.set(name, String(value));
  }
  // Every server decodes %20, but only form decoders read "+" as a space.
  url.search = url.search.replaceAll('+', '%20');
  return url;
}

/** Create one client for each adapter: its sources share one cache. */
export function createUpstreamClient({
  environment,
  logger,
}: Pick<ServerContext, 'environment' | 'logger'>): UpstreamClient {
  const timeoutMs = getSourceTimeoutMs(environment);
  const coalesce = createCoalescer<Download>();
  const limiters = new Map<string, LimitFunction>();
  const cache = new LRUCache<string, Download>({
    max: MAX_CACHE_ENTRY_COUNT,
    maxSize: CACHE_SIZE_BYTES,
    sizeCalculation: ({ bytes }, key) => bytes.length + key.length,
    ttl: DEFAULT_CACHE_TTL_MS,
  });

  function getLimiter({ id, maxConcurrency }: UpstreamSource): LimitFunction {
    const limiter = limiters.get(id) ?? pLimit(maxConcurrency ?? DEFAULT_MAX_CONCURRENCY);
    limiters.set(id, limiter);
    return limiter;
  }

  async function downloadFromSource(
    source: UpstreamSource,
    url: URL,
    request: UpstreamRequest,
  ): Promise<Download> {
    await request.onCacheMiss?.();
    const signal = AbortSignal.timeout(timeoutMs);
    return getLimiter(source)(() =>
      pRetry(() => downloadUrl(url, request, signal), {
        retries: source.retryCount ?? 0,
        minTimeout: 0,
      }),
    );
  }

  return {
    async sendRequest(source, request, parseResponse) {
      try {
        const url = buildRequestUrl(getSourceUrl(environment, source), request);
        const key = `${url.href} ${request.body ?? ''}`;
        const cachedDownload = cache.get(key);
        if (cachedDownload) {
          return await parseResponse(cachedDownload.bytes, cachedDownload.status);
        }
        const download = await coalesce(key, () => downloadFromSource(source, url, request));
        const result = await parseResponse(download.bytes, download.status);
        cache.set(key, download, { ttl: source.cacheTtlMs });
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
