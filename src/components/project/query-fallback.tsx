import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState } from '@/ui/error-state';
import { LoadingState } from '@/ui/loading-state';

/** Stands in for the content of a query that has no data yet. */
export function QueryFallback({ query }: { query: UseQueryResult }): ReactElement {
  return query.isError ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}
