// Hermes has no Intl.PluralRules, without which i18next selects wrong plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { getLocale } from '@/domain/language';
import type { LanguagePack } from './language-pack';

type LanguageMessages = Pick<LanguagePack, 'language' | 'messages'>;

const NAMESPACE = 'translation';

export function createI18n({ language, messages }: LanguageMessages): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: getLocale(language),
    fallbackLng: false,
    initAsync: false,
    resources: { [getLocale(language)]: { [NAMESPACE]: messages } },
    // Messages are plain text. HTML renderers escape the translated result.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function activateLanguage(i18n: I18n, { language, messages }: LanguageMessages): void {
  i18n.addResourceBundle(getLocale(language), NAMESPACE, messages);
  void i18n.changeLanguage(getLocale(language));
}
