import { consumeRateLimits, type RateLimit, type RateLimitUse } from '../http/rate-limit';
import type { ServerContext } from '../server-context';
import type { RequestRate } from './hosts';
import type { Requester } from './requester';

/** A client has one share for its lookups and one for its tiles, so that panning costs no tap. */
const CLIENT_SHARE = 0.25;
const TILE_SHARE = 0.5;

/**
 * Counts one request in the budget of a host. Rejects with `rate-limited` when the requester has
 * spent its share, and with `source-unavailable` when all clients together have.
 */
export async function chargeHostBudget(
  context: Pick<ServerContext, 'firestore' | 'clock'>,
  hostName: string,
  { maxCount, windowMs }: RequestRate,
  { clientKey, purpose = 'lookup' }: Requester,
): Promise<void> {
  const createLimit = (name: string, share: number): RateLimit => ({
    name: `${hostName}-${name}`,
    maxCount: Math.floor(maxCount * share),
    windowMs,
  });
  const createTotalUse = (name: string, share: number): RateLimitUse => ({
    key: 'total',
    limit: { ...createLimit(name, share), errorCode: 'source-unavailable' },
  });
  const shareUses =
    purpose === 'lookup'
      ? [{ key: clientKey, limit: createLimit('client-lookups', CLIENT_SHARE) }]
      : [
          { key: clientKey, limit: createLimit('client-tiles', CLIENT_SHARE) },
          createTotalUse('tiles', TILE_SHARE),
        ];
  await consumeRateLimits(context, [...shareUses, createTotalUse('requests', 1)]);
}
