import type { TFunction } from 'i18next';
import type { Language } from '@/domain/language';
import { createI18n } from './i18n-instance';
import { loadLocale } from './load-locale';

/** For link pages and emails, whose language is chosen for each request. */
export function createTranslator(language: Language): TFunction {
  return createI18n({ language, messages: loadLocale(language) }).getFixedT(null);
}
