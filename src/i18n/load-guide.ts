import type { Guide } from '@/domain/guide/guide';
import type { Language } from '@/domain/language';
import englishGuide from './guide/en.json';

export function loadGuide(_language: Language): Guide {
  return englishGuide;
}
