import { AppError } from '@/domain/errors/app-error';
import type { CoreAdapters } from './core-services';

/** An `AppError` is an expected failure with a message for the user. Any other error is a defect. */
export function reportUntypedError(
  { crashReporter }: Pick<CoreAdapters, 'crashReporter'>,
  error: unknown,
): void {
  if (!(error instanceof AppError)) {
    crashReporter.reportError(error);
  }
}
