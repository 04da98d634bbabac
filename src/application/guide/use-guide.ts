import type { Guide } from '@/domain/guide/guide';
import { loadGuide } from '@/i18n/load-guide';
import { usePreferences } from '../core/use-preferences';

export function useGuide(): Guide {
  return loadGuide(usePreferences().language);
}
