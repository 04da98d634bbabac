import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showParcelOnMap } from '@/application/map/map-link';
import type { SearchResults } from '@/application/search/use-search';
import type { SearchQuery } from '@/domain/api/search-endpoints';
import { hasErrorCode } from '@/domain/errors/app-error';
import { findReading } from '@/domain/search/classify-search-text';
import { hasDeedSearch } from '@/domain/search/search-capabilities';
import { translateError } from '@/i18n/translate-error';
import { Badge } from '@/ui/badge';
import { LinkButton } from '@/ui/button';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { LoadingState } from '@/ui/loading-state';
import { Notice } from '@/ui/notice';
import { ParcelSummaryList } from '../parcel/parcel-summary-list';
import { ConversionAccuracyNotice } from '../shape/conversion-accuracy-notice';
import { LocalItemList } from './local-item-list';
import { NoResults } from './no-results';
import { listPositionGroups, type PositionGroup } from './position-groups';
import { DeedUnsupportedNotice, MissingParcelNotices, TitleNumberNotice } from './search-notices';

interface SearchResultListProps {
  query: SearchQuery;
  results: SearchResults;
  /** Called before a result is shown. `searchText` defaults to the typed text. */
  onSelect: (searchText?: string) => void;
}

function PositionList({
  title,
  footnote,
  rows,
  onSelect,
}: PositionGroup & Pick<SearchResultListProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={title} footnote={footnote}>
      {rows.map(({ isNearMiss, searchText, showOnMap, ...content }, rowIndex) => (
        <ListRow
          key={rowIndex}
          {...content}
          onPress={() => {
            onSelect(searchText);
            showOnMap();
          }}
        >
          {isNearMiss && <Badge tone="warning" label={t('search.nearMiss')} />}
        </ListRow>
      ))}
    </ListGroup>
  );
}

export function SearchResultList({
  query,
  results,
  onSelect,
}: SearchResultListProps): ReactElement {
  const { t } = useTranslation();
  const { readings, coordinates, localItems, parcels, isLoading, error } = results;
  const { assumedMunicipality: municipality } = results;
  const positionGroups = listPositionGroups(results, query, t);
  const titleNumber = findReading(readings, 'title-number')?.titleNumber;
  const isDeedUnsupported =
    findReading(readings, 'deed-reference') !== undefined && !hasDeedSearch(query.countryCode);
  const hasAnswer =
    [localItems, parcels, positionGroups].some(({ length }) => length > 0) ||
    titleNumber !== undefined ||
    isDeedUnsupported;
  // The usual message of this code names the parcel service.
  const isTextSourceError =
    hasErrorCode(error, 'source-unavailable') && findReading(readings, 'text') !== undefined;

  return (
    <>
      <LocalItemList key={query.text} items={localItems} onSelect={onSelect} />
      {municipality !== undefined && (
        <Notice message={t('search.assumedMunicipality', { municipality })} />
      )}
      <MissingParcelNotices results={results} countryCode={query.countryCode} />
      <ParcelSummaryList
        title={t('common.parcels')}
        parcels={parcels}
        onSelect={(parcel) => {
          onSelect();
          showParcelOnMap(parcel);
        }}
      />
      {positionGroups.map((group) => (
        <PositionList key={group.title} {...group} onSelect={onSelect} />
      ))}
      {coordinates.length > 0 && <ConversionAccuracyNotice grid={coordinates[0].grid} />}
      {titleNumber !== undefined && <TitleNumberNotice titleNumber={titleNumber} />}
      {isDeedUnsupported && <DeedUnsupportedNotice countryCode={query.countryCode} />}
      {error && (
        <Notice
          tone="danger"
          message={isTextSourceError ? t('search.sourceUnavailable') : translateError(t, error)}
        >
          <LinkButton label={t('common.tryAgain')} onPress={results.retrySearch} />
        </Notice>
      )}
      {isLoading && <LoadingState message={t('search.searching')} />}
      {!hasAnswer && !isLoading && !error && <NoResults query={query} readings={readings} />}
    </>
  );
}
