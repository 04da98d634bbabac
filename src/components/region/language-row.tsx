import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/domain/language';
import { SelectRow } from '@/ui/select-row';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

interface LanguageRowProps {
  title?: string;
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguageRow(props: LanguageRowProps): ReactElement {
  const { t } = useTranslation();
  return <SelectRow glyph={Languages} title={t('common.language')} options={OPTIONS} {...props} />;
}
