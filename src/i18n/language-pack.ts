import type { ResourceLanguage } from 'i18next';
import type { Guide } from '@/domain/guide/guide';
import type { Language } from '@/domain/language';

/** The content of `locales/<language>.json` and `guide/<language>.json`. */
export interface LanguagePack {
  language: Language;
  messages: ResourceLanguage;
  guide: Guide;
}
