import { AppError } from '@/domain/errors/app-error';

/** SQLite on Android, POSIX, and Cocoa error 640 on iOS. */
const STORAGE_FULL_PATTERN =
  /SQLITE_FULL|disk is full|ENOSPC|no space left|out of space|enough space|Code=640/i;

export function createStorageError(operation: string, cause: unknown): AppError {
  const code = STORAGE_FULL_PATTERN.test(String(cause)) ? 'storage-full' : 'storage-failed';
  return new AppError(code, `storage operation=${operation} failed`, { cause });
}

export async function runStorageOperation<Result>(
  operation: string,
  execute: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await execute();
  } catch (cause) {
    throw createStorageError(operation, cause);
  }
}
