import { AppError } from '../errors/app-error';

export function catchAppError<Result>(operation: () => Result): Result | AppError {
  try {
    return operation();
  } catch (error) {
    return requireAppError(error);
  }
}

/** Throws any other error again. */
export function requireAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  throw error;
}
