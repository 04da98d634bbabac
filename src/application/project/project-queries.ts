import type { QueryClient } from '@tanstack/react-query';

export const PROJECT_QUERY_KEY_ROOT = 'project-records';

export interface ProjectQueries {
  refetchAll(): void;
  /** Defers `refetchAll` until the returned function is called. */
  pauseRefetching(): () => void;
}

export function createProjectQueries(queryClient: QueryClient): ProjectQueries {
  const filter = { queryKey: [PROJECT_QUERY_KEY_ROOT] };
  let isPaused = false;

  function refetchAll(): void {
    if (!isPaused) {
      // Invalidation alone would keep the result of a first fetch that started before the change.
      void queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter));
    }
  }

  return {
    refetchAll,
    pauseRefetching() {
      isPaused = true;
      return () => {
        isPaused = false;
        refetchAll();
      };
    },
  };
}
