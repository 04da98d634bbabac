// Hermes has no Intl.PluralRules, without which i18next selects wrong plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n, type TFunction } from 'i18next';
import type { Language } from '@/domain/language';
import { loadLocale } from './load-locale';

const NAMESPACE = 'translation';

/** Creates an instance that holds only the messages of `language`. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { [NAMESPACE]: loadLocale(language) } },
    // Messages are plain text. HTML renderers escape the translated result.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function activateLanguage(i18n: I18n, language: Language): void {
  if (i18n.language !== language) {
    i18n.addResourceBundle(language, NAMESPACE, loadLocale(language));
    void i18n.changeLanguage(language);
  }
}

/** For reports, link pages and emails, whose language can differ from the app's. */
export function createTranslator(language: Language): TFunction {
  return createI18n(language).getFixedT(language);
}
