import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../account/use-account';
import { PROJECT_QUERY_KEY_ROOT } from './project-queries';

type ProjectQueryOptions<Data> = Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'>;

/**
 * A read from the repositories. It is cached for the signed-in account only, and runs again after
 * every change to that account's records.
 */
export function useProjectQuery<Data>(
  keyParts: readonly unknown[],
  queryFn: () => Promise<Data>,
  options: ProjectQueryOptions<Data> = {},
): UseQueryResult<Data> {
  const uid = useAccount()?.uid ?? null;
  // Without an observer a result is dropped, so that a screen never opens with an outdated record.
  return useQuery({
    queryKey: [PROJECT_QUERY_KEY_ROOT, uid, ...keyParts],
    queryFn,
    gcTime: 0,
    ...options,
  });
}
