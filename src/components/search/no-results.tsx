import type { TFunction } from 'i18next';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchQuery } from '@/domain/api/search-endpoints';
import { parseCoordinate } from '@/domain/geodesy/parse-coordinate';
import { findReading, type SearchReading } from '@/domain/search/classify-search-text';
import { DEED_EXAMPLES, hasDeedSearch } from '@/domain/search/search-capabilities';
import { EmptyState } from '@/ui/empty-state';

interface NoResultsProps {
  query: SearchQuery;
  readings: SearchReading[];
}

function describeCause({ query, readings }: NoResultsProps, t: TFunction): string {
  const { text, countryCode } = query;
  if (findReading(readings, 'parcel-id')) {
    return t('search.noResultsHint');
  }
  if (findReading(readings, 'deed-reference') && hasDeedSearch(countryCode)) {
    return t('search.noDeedHint', { example: DEED_EXAMPLES[countryCode] });
  }
  const coordinate = parseCoordinate(text, countryCode);
  // A valid coordinate has no match when it is beyond the datum grid.
  const reason = coordinate.kind === 'invalid' ? coordinate.reason : 'outside-grid';
  const townHint = t(countryCode === 'GB' ? 'search.addTownOrPostcodeHint' : 'search.addTownHint');
  return reason === 'unrecognised'
    ? `${t('search.noResultsHint')} ${townHint} ${t('search.largeCityHint')}`
    : t(`coordinateErrors.${reason}`);
}

export function NoResults(props: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState glyph={SearchX} title={t('search.noResults')} message={describeCause(props, t)} />
  );
}
