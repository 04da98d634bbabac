import { AppError } from '@/domain/errors/app-error';
import type { CoreAdapters } from '../core/core-services';

/** For work that a later trigger repeats: an `AppError` is dropped and any other error is reported. */
export function runInBackground(
  { crashReporter }: Pick<CoreAdapters, 'crashReporter'>,
  task: Promise<void>,
): void {
  task.catch((error: unknown) => {
    if (!(error instanceof AppError)) {
      crashReporter.reportError(error);
    }
  });
}
