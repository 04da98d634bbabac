import { useQuery, type UseQueryResult } from '@tanstack/react-query';

/**
 * A result computed from a project's geometry. `version` must change whenever the result would, so
 * that other edits load no geometry. The project's previous result stays while the next one loads.
 */
export function useGeometryQuery<Data>(
  [name, projectId, version]: [name: string, projectId: string, version: unknown],
  loadData: (signal: AbortSignal) => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [name, projectId, version],
    queryFn: ({ signal }) => loadData(signal),
    staleTime: Infinity,
    structuralSharing: false,
    placeholderData: (data, query) => (query?.queryKey[1] === projectId ? data : undefined),
  });
}
