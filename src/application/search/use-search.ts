import { useQuery } from '@tanstack/react-query';
import type { InvalidCoordinate } from '@/domain/geodesy/coordinate-error';
import { parseCoordinate } from '@/domain/geodesy/parse-coordinate';
import {
  findCoordinateMatches,
  type CoordinateMatch,
  type SearchQuery,
} from '@/domain/search/find-coordinate-matches';
import { getParcelKey, type ParcelSummary } from '@/domain/parcel/parcel';
import { isParcelIdentifier } from '@/domain/parcel/parcel-identifiers';
import { useIsOnline } from '../core/use-is-online';
import { useServices } from '../core/use-services';
import { useProjectQuery } from '../project/use-project-query';
import { searchLocalParcels, searchRemoteSources, type RemoteResults } from './search';

const REMOTE_RESULTS_STALE_MS = 60_000;

export interface SearchResults extends RemoteResults {
  coordinates: CoordinateMatch[];
  /** These open without a request. `parcels` does not repeat them. */
  localParcels: ParcelSummary[];
  /** Why `coordinates` is empty. It is `unrecognised` for text that is not meant as a coordinate. */
  coordinateErrorReason: InvalidCoordinate['reason'];
  isLoading: boolean;
  error: Error | null;
  retrySearch(): void;
}

export function useSearch(query: SearchQuery): SearchResults {
  const services = useServices();
  const isOnline = useIsOnline();
  const coordinate = parseCoordinate(query.text, query.countryCode);
  const isIdentifier = isParcelIdentifier(query.text, query.countryCode);
  const isRemote = isOnline && (coordinate.kind === 'invalid' || isIdentifier);
  const coordinateErrorReason = coordinate.kind === 'invalid' ? coordinate.reason : 'outside-grid';

  const local = useProjectQuery(['local-search', query], async () => ({
    coordinates: await findCoordinateMatches(query, services.readGridFile),
    localParcels: await searchLocalParcels(services, query),
  }));
  const remote = useQuery({
    queryKey: ['remote-search', query],
    queryFn: ({ signal }) => searchRemoteSources(services.api, query, signal),
    enabled: isRemote,
    staleTime: REMOTE_RESULTS_STALE_MS,
  });

  const { coordinates = [], localParcels = [] } = local.data ?? {};
  const { parcels = [], localities = [] } = (isRemote ? remote.data : undefined) ?? {};
  const localKeys = new Set(localParcels.map(getParcelKey));
  return {
    coordinates,
    localParcels,
    parcels: parcels.filter((parcel) => !localKeys.has(getParcelKey(parcel))),
    localities,
    coordinateErrorReason: isIdentifier ? 'unrecognised' : coordinateErrorReason,
    isLoading: local.isPending || remote.isFetching,
    error: local.error ?? (isRemote ? remote.error : null),
    retrySearch: () => void (local.error ? local : remote).refetch(),
  };
}
