import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { createFormatters, type Formatters } from '@/domain/format/formatters';
import {
  applyPreferenceChanges,
  type PreferenceChanges,
  type Preferences,
} from '@/domain/preferences';
import { useServices } from './use-services';

export function usePreferences(): Preferences {
  return useStore(useServices().preferences);
}

export function useUpdatePreferences(): (changes: PreferenceChanges) => void {
  const { preferences, clock } = useServices();
  return useMutation({
    mutationFn: (changes: PreferenceChanges) =>
      preferences.updateState((state) => applyPreferenceChanges(state, changes, clock.now())),
  }).mutate;
}

export function useFormatters(): Formatters {
  const { language, lengthUnit, areaUnit } = usePreferences();
  return createFormatters({ language, lengthUnit, areaUnit });
}
