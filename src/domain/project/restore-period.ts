import { millisecondsInDay } from 'date-fns/constants';
import { LIMITS } from '../limits';

/** The time, in epoch milliseconds, from which a deleted record can no longer be restored. */
export function getRestoreDeadline(deletedAt: number): number {
  return deletedAt + LIMITS.restoreDays * millisecondsInDay;
}

/** Counts a started day as a day; 0 when the period has ended. */
export function countRestoreDays(deletedAt: number, now: number): number {
  const dayCount = Math.ceil((getRestoreDeadline(deletedAt) - now) / millisecondsInDay);
  return Math.min(Math.max(dayCount, 0), LIMITS.restoreDays);
}
