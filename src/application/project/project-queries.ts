import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import { RECORD_TYPES, type RecordType } from '@/domain/records/records';

export const PROJECT_QUERY_KEY_ROOT = 'project-records';

/** Each keystroke in a note is a write, so a query depends on notes only when it says so. */
const DEFAULT_RECORD_TYPES = RECORD_TYPES.filter((type) => type !== 'note');

/** Refetches the queries whose `meta.recordTypes` include one of `changedTypes`. */
export function refetchProjectQueries(queryClient: QueryClient, changedTypes: RecordType[]): void {
  const filter: QueryFilters = {
    queryKey: [PROJECT_QUERY_KEY_ROOT],
    predicate: ({ meta }) => {
      const recordTypes = (meta?.recordTypes ?? DEFAULT_RECORD_TYPES) as RecordType[];
      return recordTypes.some((type) => changedTypes.includes(type));
    },
  };
  // Invalidation alone would keep the result of a first fetch that started before the change.
  void queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter));
}
