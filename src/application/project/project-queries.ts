import type { QueryClient } from '@tanstack/react-query';

export const PROJECT_QUERY_KEY_ROOT = 'project-records';

export async function refetchProjectQueries(queryClient: QueryClient): Promise<void> {
  const filter = { queryKey: [PROJECT_QUERY_KEY_ROOT] };
  // Invalidation alone would keep the result of a first fetch that started before the change.
  await queryClient.cancelQueries(filter);
  await queryClient.invalidateQueries(filter);
}
