import { hash } from 'node:crypto';
import { millisecondsInSecond } from 'date-fns/constants';
import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import ipaddr from 'ipaddr.js';
import { LRUCache } from 'lru-cache';
import type { Clock } from '@/domain/clock';
import { AppError } from '@/domain/errors/app-error';
import type { ErrorCode } from '@/domain/errors/error-codes';
import type { ServerContext } from '../server-context';

/** At most `maxCount` uses for each key in a window that starts with the key's first use. */
export interface RateLimit {
  /** Unique among all limits. */
  name: string;
  maxCount: number;
  windowMs: number;
  /** Defaults to `rate-limited`. The error's details are `limit` and `retryAfterSeconds`. */
  errorCode?: ErrorCode;
}

export interface RateLimitUse {
  limit: RateLimit;
  /** A uid, or the result of `getIpAddressKey`. */
  key: string;
}

interface Counter {
  count: number;
  expiresAt: number;
}

const IPV6_PREFIX_BYTE_COUNT = 8;
const MAX_MEMORY_COUNTER_COUNT = 20_000;

/** Maps an IPv6 address to its /64 prefix, because one subscriber controls all of that prefix. */
export function getIpAddressKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) {
    return 'unknown';
  }
  return ipaddr.process(ipAddress).toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join('.');
}

function incrementCounter(counter: Counter | undefined, limit: RateLimit, now: number): Counter {
  const { name, maxCount, windowMs, errorCode = 'rate-limited' } = limit;
  if (!counter || counter.expiresAt <= now) {
    return { count: 1, expiresAt: now + windowMs };
  }
  if (counter.count >= maxCount) {
    const retryAfterSeconds = Math.ceil((counter.expiresAt - now) / millisecondsInSecond);
    throw new AppError(errorCode, `rate limit name=${name} reached maxCount=${maxCount}`, {
      details: { limit: maxCount, retryAfterSeconds },
    });
  }
  return { ...counter, count: counter.count + 1 };
}

function getCounterReference(
  firestore: Firestore,
  { limit, key }: RateLimitUse,
): DocumentReference {
  return firestore.collection('rateLimits').doc(hash('sha256', `${limit.name}/${key}`));
}

function readCounter(snapshot: DocumentSnapshot): Counter | undefined {
  const stored = snapshot.data();
  return stored && { count: stored.count, expiresAt: stored.expiresAt.toMillis() };
}

/**
 * Counts all of `uses` in Firestore counters that every instance shares, or none of them when one
 * limit is reached. `refund` takes the counts back, for work that then failed.
 */
export async function consumeRateLimits(
  { firestore, clock }: Pick<ServerContext, 'firestore' | 'clock'>,
  uses: readonly RateLimitUse[],
): Promise<{ refund(): Promise<void> }> {
  const references = uses.map((use) => getCounterReference(firestore, use));
  await firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...references);
    snapshots.forEach((snapshot, index) => {
      const counter = incrementCounter(readCounter(snapshot), uses[index].limit, clock.now());
      transaction.set(snapshot.ref, {
        count: counter.count,
        expiresAt: Timestamp.fromMillis(counter.expiresAt),
      });
    });
  });
  return {
    refund: async () => {
      await Promise.all(
        references.map((reference) => reference.update({ count: FieldValue.increment(-1) })),
      );
    },
  };
}

export async function resetRateLimit(
  { firestore }: Pick<ServerContext, 'firestore'>,
  use: RateLimitUse,
): Promise<void> {
  await getCounterReference(firestore, use).delete();
}

/**
 * Returns a function that counts one use of `key` and throws above the limit. Each instance counts
 * on its own, which suits frequent requests that must not cost a Firestore write.
 */
export function createMemoryRateLimiter(clock: Clock, limit: RateLimit): (key: string) => void {
  const counters = new LRUCache<string, Counter>({ max: MAX_MEMORY_COUNTER_COUNT });
  return (key) => {
    counters.set(key, incrementCounter(counters.get(key), limit, clock.now()));
  };
}
