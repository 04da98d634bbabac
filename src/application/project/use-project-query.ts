import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { RecordType } from '@/domain/records/records';
import { PROJECT_QUERY_KEY_ROOT } from './project-queries';

interface ProjectQueryOptions<Data> extends Pick<
  UseQueryOptions<Data>,
  'enabled' | 'placeholderData'
> {
  /** The types of record that the query reads. The default is every type except `note`. */
  recordTypes?: RecordType[];
}

/**
 * A read from the repositories. It runs again after a change to the records and at sign-in, and
 * keeps its data meanwhile, so that the calling screen stays mounted. Sign-out discards it.
 */
export function useProjectQuery<Data>(
  keyParts: readonly unknown[],
  queryFn: () => Promise<Data>,
  { recordTypes, ...options }: ProjectQueryOptions<Data> = {},
): UseQueryResult<Data> {
  // Without an observer a result is dropped, so that a screen never opens with an outdated record.
  return useQuery({
    queryKey: [PROJECT_QUERY_KEY_ROOT, ...keyParts],
    queryFn,
    gcTime: 0,
    meta: { recordTypes },
    ...options,
  });
}
