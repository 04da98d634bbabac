import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences, useUpdatePreferences } from '@/application/core/use-preferences';
import { COUNTRY_CODES, type CountryCode } from '@/domain/country/country-code';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/language';
import { SelectRow } from '@/ui/select-row';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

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

export function CountryRow({ onChange }: { onChange: (code: CountryCode) => void }): ReactElement {
  const { t } = useTranslation();
  const { defaultCountry, language } = usePreferences();
  const collator = new Intl.Collator(language);
  const options = COUNTRY_CODES.map((value) => ({ value, label: t(`countries.${value}`) })).sort(
    (first, second) => collator.compare(first.label, second.label),
  );
  return (
    <SelectRow
      glyph={Globe}
      title={t('settings.defaultCountry')}
      options={options}
      value={defaultCountry}
      onChange={onChange}
    />
  );
}
