import { AppError } from '@/domain/errors/app-error';

/**
 * Calls `operation` with a promise that rejects with `source-unavailable` after `timeoutMs`, for it
 * to race its steps against. The timer ends with the operation, so it retains no result.
 */
export async function runWithDeadline<Result>(
  timeoutMs: number,
  operation: (deadline: Promise<never>) => Promise<Result>,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new AppError('source-unavailable', `sources exceeded timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
  });
  try {
    return await operation(deadline);
  } finally {
    clearTimeout(timer);
  }
}

/** Rejects with `source-unavailable` unless `loading` settles within `timeoutMs`. */
export function applyTimeout<Result>(loading: Promise<Result>, timeoutMs: number): Promise<Result> {
  return runWithDeadline(timeoutMs, (deadline) => Promise.race([loading, deadline]));
}
