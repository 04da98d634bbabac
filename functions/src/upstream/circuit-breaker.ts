import type { Clock } from '@/domain/clock';
import { AppError, hasErrorCode } from '@/domain/errors/app-error';
import { isUnsentRequestError } from './host-queue';
import type { UpstreamClient } from './upstream-client';

const MAX_CONSECUTIVE_FAILURE_COUNT = 8;
const OPEN_DURATION_MS = 30_000;

/**
 * Returns a client that fails at once for a source that keeps failing, so that a fallback does not
 * wait for that source's timeout on every request.
 */
export function addCircuitBreaker(client: UpstreamClient, clock: Clock): UpstreamClient {
  const failures = new Map<string, { count: number; lastFailedAt: number }>();
  return {
    async sendRequest(source, request, parseResponse, shouldCache) {
      const { count = 0, lastFailedAt = 0 } = failures.get(source.id) ?? {};
      if (count >= MAX_CONSECUTIVE_FAILURE_COUNT && clock.now() - lastFailedAt < OPEN_DURATION_MS) {
        throw new AppError('source-unavailable', `circuit of sourceId=${source.id} is open`);
      }
      try {
        const result = await client.sendRequest(source, request, parseResponse, shouldCache);
        failures.delete(source.id);
        return result;
      } catch (error) {
        if (hasErrorCode(error, 'source-unavailable') && !isUnsentRequestError(error)) {
          const previousCount = failures.get(source.id)?.count ?? 0;
          failures.set(source.id, { count: previousCount + 1, lastFailedAt: clock.now() });
        }
        throw error;
      }
    },
  };
}
