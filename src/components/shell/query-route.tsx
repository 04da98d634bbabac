import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState } from '@/ui/error-state';
import { LoadingState } from '@/ui/loading-state';
import { Screen } from '@/ui/screen';
import { NotFoundScreen } from './not-found-screen';

interface QueryRouteProps<Data> {
  /** The title of the loading and error states. */
  title: string;
  /** Null data means that the route's subject does not exist. */
  query: UseQueryResult<Data | null>;
  renderScreen: (data: Data) => ReactElement;
}

/** Shows the loading, error and not-found states of a screen that needs `query`. */
export function QueryRoute<Data>({
  title,
  query: { data, error, refetch },
  renderScreen,
}: QueryRouteProps<Data>): ReactElement {
  if (data === undefined) {
    return (
      <Screen title={title}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }
  return data === null ? <NotFoundScreen /> : renderScreen(data);
}
