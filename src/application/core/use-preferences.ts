import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { createFormatters, type Formatters } from '@/domain/format/formatters';
import type { Preferences } from '@/domain/preferences';
import { useServices } from './use-services';

type PreferenceChanges = Partial<Omit<Preferences, 'updatedAt'>>;

export function usePreferences(): Preferences {
  return useStore(useServices().preferences);
}

export function useUpdatePreferences(): (changes: PreferenceChanges) => void {
  const { preferences, clock } = useServices();
  return useMutation({
    mutationFn: (changes: PreferenceChanges) =>
      preferences.updateState((state) => ({
        ...state,
        ...changes,
        updatedAt: Math.max(clock.now(), state.updatedAt + 1),
      })),
  }).mutate;
}

export function useFormatters(): Formatters {
  const { language, lengthUnit, areaUnit } = usePreferences();
  return createFormatters({ language, lengthUnit, areaUnit });
}
