import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences, useUpdatePreferences } from '@/application/core/use-preferences';
import type { CountryCode } from '@/domain/country/country-code';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/language';
import { SelectRow } from '@/ui/select-row';
import { CountryRow } from '../search/country-row';

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <SelectRow
      glyph={Languages}
      title={t('common.language')}
      options={LANGUAGE_OPTIONS}
      value={preferences.language}
      onChange={(language) => updatePreferences({ language })}
    />
  );
}

export function DefaultCountryRow({
  onChange,
}: {
  onChange: (countryCode: CountryCode) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { defaultCountry } = usePreferences();
  return (
    <CountryRow title={t('settings.defaultCountry')} value={defaultCountry} onChange={onChange} />
  );
}
