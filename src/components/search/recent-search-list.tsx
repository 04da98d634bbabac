import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecentSearch } from '@/application/search/search-services';
import { LinkButton } from '@/ui/button';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';

interface RecentSearchListProps {
  searches: RecentSearch[];
  /** The selected country, which its searches do not repeat. */
  countryCode: RecentSearch['countryCode'];
  onSelect: (search: RecentSearch) => void;
  onClear: () => void;
}

export function RecentSearchList({
  searches,
  countryCode,
  onSelect,
  onClear,
}: RecentSearchListProps): ReactElement | null {
  const { t } = useTranslation();
  if (searches.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t('search.recent')}>
      {searches.map((search) => (
        <ListRow
          key={`${search.countryCode} ${search.text}`}
          glyph={Clock}
          title={search.text}
          description={
            search.countryCode === countryCode ? undefined : t(`countries.${search.countryCode}`)
          }
          onPress={() => onSelect(search)}
        />
      ))}
      <LinkButton label={t('search.clearRecent')} onPress={onClear} />
    </ListGroup>
  );
}
