import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState } from './error-state';
import { LoadingState } from './loading-state';

/** Stands in for the content of a query that has no data yet. */
export function QueryFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { error, refetch } = query;
  return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
}
