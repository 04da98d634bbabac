import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import type { CoreAdapters } from '@/application/core/core-services';
import { reportUntypedError } from '@/application/core/report-untyped-error';
import { translateError } from '@/i18n/translate-error';

/** A failed mutation shows a toast unless it has `meta.showsOwnError` or its own `onError`. */
export function createQueryClient(
  adapters: Pick<CoreAdapters, 'crashReporter' | 'showErrorToast'>,
  i18n: I18n,
): QueryClient {
  const onError = (error: unknown): void => reportUntypedError(adapters, error);
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    // Most queries and mutations use local storage, so none may pause while offline.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: {
        networkMode: 'always',
        onError: (error, _variables, _result, { meta }) => {
          if (!meta?.showsOwnError) {
            adapters.showErrorToast(translateError(i18n.t, error));
          }
        },
      },
    },
  });
}
