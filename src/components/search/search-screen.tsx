import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/application/core/use-is-online';
import { useMapOrigin } from '@/application/map/use-map-origin';
import { useRecentSearches } from '@/application/search/use-recent-searches';
import { useSearch } from '@/application/search/use-search';
import { isLink } from '@/domain/geodesy/map-link';
import { MAX_LINK_LENGTH } from '@/domain/geodesy/parse-coordinate';
import { LIMITS } from '@/domain/limits';
import { Column } from '@/ui/layout';
import { ListGroup } from '@/ui/list-group';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { GuideButton } from '../guide/guide-button';
import { CountryRow } from './country-row';
import { RecentSearchList } from './recent-search-list';
import { SearchHelp } from './search-help';
import { SearchResultList } from './search-result-list';

const TYPING_DEBOUNCE_MS = 350;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const origin = useMapOrigin();
  const { searches, addSearch, clearSearches } = useRecentSearches();
  const [countryCode, setCountryCode] = useState(origin.countryCode);
  const [inputText, setInputText] = useState('');
  const [isTyped, setIsTyped] = useState(true);
  const limit = isLink(inputText) ? MAX_LINK_LENGTH : LIMITS.searchTextLength;
  const isTooLong = inputText.trim().length > limit;
  const query = { text: isTooLong ? '' : inputText.trim(), countryCode, mapCenter: origin.center };
  const results = useSearch(query, isTyped ? TYPING_DEBOUNCE_MS : 0);

  /** Text that is pasted, or chosen from the recent searches, is complete. */
  function changeText(text: string): void {
    setIsTyped(text.length <= inputText.length + 1);
    setInputText(text);
  }

  return (
    <Screen title={t('search.title')} headerActions={<GuideButton article="finding-a-parcel" />}>
      <Column>
        <TextField
          label={t('search.label')}
          isLabelHidden
          placeholder={t('search.placeholder')}
          value={inputText}
          onChangeText={changeText}
          error={isTooLong ? t('search.tooLong', { limit }) : undefined}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
        />
        <ListGroup>
          <CountryRow value={countryCode} onChange={setCountryCode} />
        </ListGroup>
        {!isOnline && (
          <Notice tone="warning" title={t('common.offline')} message={t('search.offline')} />
        )}
      </Column>
      {query.text === '' ? (
        <>
          <RecentSearchList
            searches={searches}
            countryCode={countryCode}
            onSelect={(search) => {
              setCountryCode(search.countryCode);
              changeText(search.text);
            }}
            onClear={clearSearches}
          />
          <SearchHelp countryCode={countryCode} />
        </>
      ) : (
        <SearchResultList
          query={query}
          results={results}
          onSelect={(text) => addSearch({ text: text ?? query.text, countryCode })}
        />
      )}
    </Screen>
  );
}
