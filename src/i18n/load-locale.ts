import type { ResourceLanguage } from 'i18next';
import type { Language } from '@/domain/language';
import { english } from './locales/en/english';

export function loadLocale(language: Language): ResourceLanguage {
  // esbuild bundles every file that the template matches, and evaluates each on first use.
  return language === 'en' ? english : require(`./locales/${language}.json`);
}
