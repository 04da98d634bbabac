import type { Request } from 'express';
import { LRUCache } from 'lru-cache';
import { assertFeatureAllowed } from '../billing/entitlements';
import { identifyCaller } from '../http/caller';
import type { ServerContext } from '../server-context';

/** For this long, a lapsed or deleted account can still download tiles. */
const ACCESS_TTL_MS = 30_000;

/**
 * Returns a function that resolves to the uid of a caller who may download packs, and rejects for
 * any other. A success is cached by ID token, because the check reads Firestore and a pack has
 * thousands of tiles.
 */
export function createPackAuthorizer(
  context: ServerContext,
): (request: Request) => Promise<string> {
  const cache = new LRUCache<string, string, Request>({
    max: 1000,
    ttl: ACCESS_TTL_MS,
    ttlResolution: 0,
    perf: context.clock,
    ignoreFetchAbort: true,
    async fetchMethod(_authorization, _staleUid, { context: request }) {
      const { account } = await identifyCaller(context, request, 'account');
      await assertFeatureAllowed(context, account.uid, 'offline-maps');
      return account.uid;
    },
  });
  return (request) => cache.forceFetch(request.get('authorization') ?? '', { context: request });
}
