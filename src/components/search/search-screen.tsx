import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/application/core/use-is-online';
import { useDebouncedValue } from '@/application/core/use-debounced-value';
import { useMapOrigin } from '@/application/map/use-map-origin';
import { LIMITS } from '@/domain/limits';
import { getIdentifierExample, hasIdentifierSearch } from '@/domain/parcel/parcel-identifiers';
import { Column } from '@/ui/layout';
import { ListGroup } from '@/ui/list-group';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { GuideButton } from '../guide/guide-button';
import { CountryRow } from './country-row';
import { SearchHelp } from './search-help';
import { SearchResults } from './search-results';

const DEBOUNCE_MS = 350;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const origin = useMapOrigin();
  const [countryCode, setCountryCode] = useState(origin.countryCode);
  const [inputText, setInputText] = useState('');
  const limit = LIMITS.searchTextLength;
  const isTooLong = inputText.trim().length > limit;
  const text = useDebouncedValue(isTooLong ? '' : inputText.trim(), DEBOUNCE_MS);

  return (
    <Screen title={t('search.title')} headerActions={<GuideButton article="finding-a-parcel" />}>
      <Column>
        <TextField
          label={t('search.label')}
          isLabelHidden
          placeholder={
            hasIdentifierSearch(countryCode)
              ? t('search.placeholder', { example: getIdentifierExample(countryCode) })
              : t('search.placeHint')
          }
          value={inputText}
          onChangeText={setInputText}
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
      {text === '' ? (
        <SearchHelp countryCode={countryCode} />
      ) : (
        <SearchResults query={{ text, countryCode, mapCenter: origin.center }} />
      )}
    </Screen>
  );
}
