import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import type { CoreAdapters } from '@/application/core/core-services';
import { AppError } from '@/domain/errors/app-error';
import { translateError } from '@/i18n/translate-error';
import { showToast } from '@/ui/toast';

/** A failed mutation shows a toast unless it defines its own `onError`. */
export function createQueryClient({ crashReporter }: CoreAdapters, i18n: I18n): QueryClient {
  function reportUntypedError(error: unknown): void {
    if (!(error instanceof AppError)) {
      crashReporter.reportError(error);
    }
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: reportUntypedError }),
    mutationCache: new MutationCache({ onError: reportUntypedError }),
    // Most queries and mutations use local storage, so none may pause while offline.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: {
        networkMode: 'always',
        onError: (error) => showToast('danger', translateError(i18n.t, error)),
      },
    },
  });
}
