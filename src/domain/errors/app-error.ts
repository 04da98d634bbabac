import type { ErrorCode } from './error-codes';

/** Values that the translated message `errors.<code>` interpolates. */
export type ErrorDetails = Record<string, string | number>;

interface AppErrorOptions {
  details?: ErrorDetails;
  cause?: unknown;
}

const RETRYABLE_CODES: readonly ErrorCode[] = [
  'network-unavailable',
  'request-timeout',
  'rate-limited',
  'source-unavailable',
  'server-unavailable',
  'internal',
];

/** A failure with a typed code. `message` is for developers; users see the code's translation. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, { details = {}, cause }: AppErrorOptions = {}) {
    super(message, { cause });
    this.code = code;
    this.details = details;
  }

  get isRetryable(): boolean {
    return RETRYABLE_CODES.includes(this.code);
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'internal';
}

/** For a `catch` that tolerates an expected failure. Any other error is a defect, and is rethrown. */
export function assertAppError(error: unknown): asserts error is AppError {
  if (!(error instanceof AppError)) {
    throw error;
  }
}

/** Resolves to `fallback` when `work` rejects with an `AppError`. */
export function applyFallback<Result>(work: Promise<Result>, fallback: Result): Promise<Result> {
  return work.catch((error: unknown) => {
    assertAppError(error);
    return fallback;
  });
}

export function catchAppError<Result>(operation: () => Result): Result | AppError {
  try {
    return operation();
  } catch (error) {
    assertAppError(error);
    return error;
  }
}
