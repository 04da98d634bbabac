import { createFormatters, type Formatters } from '@/domain/format/formatters';
import type { SplitUnit } from '@/domain/split/split-target';
import { usePreferences } from '../core/use-preferences';

/** States areas in the unit in which the user typed the target. */
export function useSplitFormatters(unit: SplitUnit): Formatters {
  const preferences = usePreferences();
  return createFormatters(unit === 'percent' ? preferences : { ...preferences, areaUnit: unit });
}
