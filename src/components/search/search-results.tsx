import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showParcelOnMap, showPointOnMap } from '@/application/map/map-link';
import { useSearch } from '@/application/search/use-search';
import type { Locality } from '@/domain/api/locality-endpoints';
import type { SearchQuery } from '@/domain/search/find-coordinate-matches';
import { EmptyState } from '@/ui/empty-state';
import { ErrorState } from '@/ui/error-state';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { LoadingState } from '@/ui/loading-state';
import { ParcelSummaryList } from '../parcel/parcel-summary-list';
import { ConversionAccuracyNotice } from '../shape/conversion-accuracy-notice';

function LocalityRow({ locality }: { locality: Locality }): ReactElement {
  const { t } = useTranslation();
  const { name, kind, region, nearbyTown } = locality;
  const details = [region, nearbyTown && t('search.nearTown', { town: nearbyTown })].filter(
    Boolean,
  );
  return (
    <ListRow
      glyph={MapPin}
      title={name}
      description={details.length > 0 ? details.join(' · ') : undefined}
      onPress={() => showPointOnMap(locality, kind)}
    />
  );
}

export function SearchResults({ query }: { query: SearchQuery }): ReactElement {
  const { t } = useTranslation();
  const results = useSearch(query);
  const { coordinates, localParcels, parcels, localities, isLoading, error } = results;
  const isEmpty = [coordinates, localParcels, parcels, localities].every(
    ({ length }) => length === 0,
  );

  if (isEmpty && !isLoading && !error) {
    const reason = results.coordinateErrorReason;
    return (
      <EmptyState
        glyph={SearchX}
        title={t('search.noResults')}
        message={
          reason === 'unrecognised' ? t('search.noResultsHint') : t(`coordinateErrors.${reason}`)
        }
      />
    );
  }
  return (
    <>
      {coordinates.length > 0 && (
        <ListGroup title={t('search.coordinate')}>
          {coordinates.map(({ point, text, grid }) => (
            <ListRow
              key={grid?.epsgCode ?? text}
              glyph={Crosshair}
              title={text}
              description={grid?.name ?? t('common.wgs84')}
              onPress={() => showPointOnMap(point, 'pin')}
            />
          ))}
        </ListGroup>
      )}
      {coordinates.length > 0 && <ConversionAccuracyNotice grid={coordinates[0].grid} />}
      <ParcelSummaryList title={t('common.parcels')} parcels={parcels} onSelect={showParcelOnMap} />
      {localities.length > 0 && (
        <ListGroup title={t('search.places')}>
          {localities.map((locality) => (
            <LocalityRow
              key={[locality.name, locality.lat, locality.lon].join()}
              locality={locality}
            />
          ))}
        </ListGroup>
      )}
      <ParcelSummaryList
        title={t('search.onThisPhone')}
        parcels={localParcels}
        onSelect={showParcelOnMap}
      />
      {isLoading && <LoadingState message={t('search.searching')} />}
      {error && !isLoading && <ErrorState error={error} onRetry={results.retrySearch} />}
    </>
  );
}
