import { consumeRateLimits } from '../http/rate-limit';
import type { ServerContext } from '../server-context';
import type { UpstreamClient } from '../upstream/upstream-client';
import type { CadastreSource } from './cadastre-source';

const CLIENT_SHARE = 0.25;
/** Tile requests identify no client, so together they have one client's share. */
const ANONYMOUS_CLIENT_KEY = 'anonymous';

/**
 * Returns a client that charges each uncached request to the source's budget. It rejects with
 * `rate-limited` when `clientKey` has spent its share, and `source-unavailable` when all is spent.
 */
export function applyRequestBudget(
  context: Pick<ServerContext, 'firestore' | 'clock'>,
  client: UpstreamClient,
  { requestBudget }: CadastreSource,
  clientKey = ANONYMOUS_CLIENT_KEY,
): UpstreamClient {
  if (!requestBudget) {
    return client;
  }
  const { name, maxCount, windowMs } = requestBudget;
  async function chargeBudget(): Promise<void> {
    await consumeRateLimits(context, [
      {
        key: clientKey,
        limit: { name: `${name}-share`, maxCount: Math.floor(maxCount * CLIENT_SHARE), windowMs },
      },
      { key: 'total', limit: { name, maxCount, windowMs, errorCode: 'source-unavailable' } },
    ]);
  }
  return {
    sendRequest: (source, request, parseResponse) =>
      client.sendRequest(source, { ...request, onCacheMiss: chargeBudget }, parseResponse),
  };
}
