import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import { clamp } from '@/domain/clamp';

/** One wrong header must not disable a host until the instance restarts. */
const MAX_DELAY_MS = millisecondsInHour;

/** A Retry-After header holds seconds or an HTTP date. Returns null for anything else. */
export function parseRetryAfterMs(header: string | null, now: number): number | null {
  if (header === null) {
    return null;
  }
  const delayMs = /^[\d.]+$/.test(header)
    ? Number(header) * millisecondsInSecond
    : Date.parse(header) - now;
  return Number.isNaN(delayMs) ? null : clamp(delayMs, 0, MAX_DELAY_MS);
}
