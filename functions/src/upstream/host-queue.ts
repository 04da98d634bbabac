import { millisecondsInSecond } from 'date-fns/constants';
import type { Clock } from '@/domain/clock';
import { AppError } from '@/domain/errors/app-error';
import type { Host } from './hosts';
import {
  REQUEST_PURPOSES,
  RequestDroppedError,
  type Requester,
  type RequestPurpose,
} from './requester';

/** The host has not failed, but it cannot take the request now. */
export class HostBusyError extends AppError {
  readonly retryAfterSeconds: number;

  constructor({ name }: Host, delayMs: number) {
    const retryAfterSeconds = Math.max(1, Math.ceil(delayMs / millisecondsInSecond));
    super('source-unavailable', `host=${name} is busy for retryAfterSeconds=${retryAfterSeconds}`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** True for a request that the source did not get to answer, and that says nothing about it. */
export function isUnsentRequestError(error: unknown): boolean {
  return error instanceof HostBusyError || error instanceof RequestDroppedError;
}

export interface HostQueue {
  /** Calls `send` in its turn, or rejects with `HostBusyError` or `RequestDroppedError`. */
  scheduleRequest<Result>(requester: Requester, send: () => Promise<Result>): Promise<Result>;
  pauseRequests(durationMs: number): void;
}

interface QueuedRequest {
  purpose: RequestPurpose;
  signal?: AbortSignal;
  expiresAt: number;
  start(): void;
  reject(error: AppError): void;
}

/** Tiles stop at this share of a host's concurrency and pace, so that a lookup need not wait. */
const TILE_SHARE = 0.75;
/** The app waits 20 s for a lookup or a pack tile, of which the source may take 10. */
const MAX_WAIT_MS: Record<RequestPurpose, number> = { lookup: 7000, screen: 15_000, pack: 5000 };
const POLL_INTERVAL_MS = 50;

function getLimit(hostLimit: number, purpose: RequestPurpose): number {
  return purpose === 'lookup' ? hostLimit : Math.max(1, Math.floor(hostLimit * TILE_SHARE));
}

function comparePriorities(first: QueuedRequest, second: QueuedRequest): number {
  return REQUEST_PURPOSES.indexOf(first.purpose) - REQUEST_PURPOSES.indexOf(second.purpose);
}

export function createHostQueue(host: Host, clock: Clock): HostQueue {
  const { maxConcurrency, pace } = host;
  let queue: QueuedRequest[] = [];
  let recentStartTimes: number[] = [];
  let activeCount = 0;
  let pausedUntil = 0;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  /** The time until the pause and the pace allow another request. */
  function getDelayMs(purpose: RequestPurpose): number {
    const windowStart = pace && recentStartTimes.at(-getLimit(pace.maxCount, purpose));
    const pacedUntil = pace && windowStart !== undefined ? windowStart + pace.windowMs : 0;
    return Math.max(0, Math.max(pausedUntil, pacedUntil) - clock.now());
  }

  /** Starts or rejects `request`. Returns false if it has to keep waiting. */
  function dispatchRequest({ purpose, signal, expiresAt, start, reject }: QueuedRequest): boolean {
    const delayMs = getDelayMs(purpose);
    if (signal?.aborted) {
      reject(new RequestDroppedError());
    } else if (delayMs === 0 && activeCount < getLimit(maxConcurrency, purpose)) {
      activeCount += 1;
      recentStartTimes = pace ? [...recentStartTimes, clock.now()].slice(-pace.maxCount) : [];
      start();
    } else if (clock.now() + delayMs >= expiresAt) {
      reject(new HostBusyError(host, delayMs));
    } else {
      return false;
    }
    return true;
  }

  function dispatchQueue(): void {
    queue = queue.sort(comparePriorities).filter((request) => !dispatchRequest(request));
    clearTimeout(pollTimer);
    if (queue.length > 0) {
      pollTimer = setTimeout(dispatchQueue, POLL_INTERVAL_MS);
    }
  }

  return {
    async scheduleRequest({ purpose = 'lookup', signal }, send) {
      await new Promise<void>((start, reject) => {
        const expiresAt = clock.now() + MAX_WAIT_MS[purpose];
        const request = { purpose, signal, expiresAt, start, reject };
        // The newest view goes first: a proxy may not pass on that an older one was cancelled.
        queue = purpose === 'screen' ? [request, ...queue] : [...queue, request];
        dispatchQueue();
      });
      try {
        return await send();
      } finally {
        activeCount -= 1;
        dispatchQueue();
      }
    },

    pauseRequests(durationMs) {
      pausedUntil = Math.max(pausedUntil, clock.now() + durationMs);
    },
  };
}
