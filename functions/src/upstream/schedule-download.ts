import pRetry from 'p-retry';
import { AppError } from '@/domain/errors/app-error';
import type { ServerContext } from '../server-context';
import { downloadUrl, HttpStatusError, type Download, type DownloadOptions } from './download';
import { chargeHostBudget } from './host-budget';
import { createHostQueue, HostBusyError, type HostQueue } from './host-queue';
import { getHost, type Host } from './hosts';
import type { Requester } from './requester';
import { parseRetryAfterMs } from './retry-after';
import type { UpstreamSource } from './upstream-source';

/** Without `firestore`, as in an operator's check of the sources, no host budget is charged. */
export type SchedulingContext = Pick<ServerContext, 'clock' | 'logger' | 'hostQueues'> &
  Partial<Pick<ServerContext, 'firestore'>>;

interface DownloadJob {
  source: UpstreamSource;
  url: URL;
  options: DownloadOptions;
  requester: Requester;
  timeoutMs: number;
}

/** The host refused the request for its rate. */
class ThrottledError extends HostBusyError {}

const TOO_MANY_REQUESTS_STATUS = 429;

function getHostQueue({ hostQueues, clock }: SchedulingContext, host: Host): HostQueue {
  const queue = hostQueues.get(host.name) ?? createHostQueue(host, clock);
  hostQueues.set(host.name, queue);
  return queue;
}

function isThrottleResponse(error: unknown, host: Host): error is HttpStatusError {
  return (
    error instanceof HttpStatusError &&
    ([TOO_MANY_REQUESTS_STATUS, host.throttleStatus].includes(error.status) ||
      error.retryAfter !== null)
  );
}

/** A timeout is final, because another attempt would outlast the client's own timeout. */
function isRetryableFailure(error: Error): boolean {
  return !(error instanceof AppError) && error.name !== 'TimeoutError';
}

/**
 * Downloads within the limits of the source's host. The timeout starts when the request leaves the
 * queue. A throttled request pauses the whole host, and is sent once more if the pause is short.
 */
export function scheduleDownload(
  context: SchedulingContext,
  { source, url, options, requester, timeoutMs }: DownloadJob,
): Promise<Download> {
  const { clock, logger, firestore } = context;
  const { defaultUrl, hostLimits, refusesRedirects, retryCount = 0 } = source;
  const host = getHost(defaultUrl, hostLimits);
  const queue = getHostQueue(context, host);

  async function sendRequest(): Promise<Download> {
    if (host.budget && firestore) {
      await chargeHostBudget({ firestore, clock }, host.name, host.budget, requester);
    }
    try {
      return await downloadUrl(url, { ...options, refusesRedirects, timeoutMs });
    } catch (error) {
      if (!isThrottleResponse(error, host)) {
        throw error;
      }
      const pauseMs = parseRetryAfterMs(error.retryAfter, clock.now()) ?? host.pauseMs;
      logger.warn(`host=${host.name} sent status=${error.status}; pausing for pauseMs=${pauseMs}`);
      queue.pauseRequests(pauseMs);
      throw new ThrottledError(host, pauseMs);
    }
  }

  return pRetry(() => queue.scheduleRequest(requester, sendRequest), {
    retries: Math.max(1, retryCount),
    minTimeout: 0,
    shouldRetry: (error) =>
      error instanceof ThrottledError || (retryCount > 0 && isRetryableFailure(error)),
  });
}
