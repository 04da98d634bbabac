import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { COUNTRY_CODES, type CountryCode } from '@/domain/country/country-code';
import { SelectRow } from '@/ui/select-row';

interface CountryRowProps {
  title?: string;
  value: CountryCode;
  onChange: (countryCode: CountryCode) => void;
}

export function CountryRow(props: CountryRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const options = COUNTRY_CODES.map((value) => ({ value, label: t(`countries.${value}`) })).sort(
    (first, second) => first.label.localeCompare(second.label, i18n.language),
  );
  return <SelectRow glyph={Globe} title={t('common.country')} options={options} {...props} />;
}
