import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import {
  PROJECT_QUERY_KEY_ROOT,
  refetchProjectQueries,
} from '@/application/project/project-queries';

test('saving a note invalidates only the queries that read notes', async () => {
  const queryClient = new QueryClient();
  const noteKey = [PROJECT_QUERY_KEY_ROOT, 'notes'];
  const shapeKey = [PROJECT_QUERY_KEY_ROOT, 'shapes'];
  await queryClient.fetchQuery({
    queryKey: noteKey,
    queryFn: () => [],
    meta: { recordTypes: ['note'] },
  });
  await queryClient.fetchQuery({ queryKey: shapeKey, queryFn: () => [] });

  refetchProjectQueries(queryClient, ['note']);

  await expect.poll(() => queryClient.getQueryState(noteKey).isInvalidated).toBe(true);
  expect(queryClient.getQueryState(shapeKey).isInvalidated).toBe(false);
});
