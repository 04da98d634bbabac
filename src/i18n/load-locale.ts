import type { ResourceLanguage } from 'i18next';
import type { Language } from '@/domain/language';
import { english } from './locales/en/english';

export function loadLocale(_language: Language): ResourceLanguage {
  return english;
}
