import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../core/use-services';
import type { GuidanceSettings } from './guidance-settings';

interface GuidanceSetting {
  isEnabled: boolean;
  toggle(): void;
}

export function useGuidanceSetting(key: keyof GuidanceSettings): GuidanceSetting {
  const { guidanceSettings } = useServices();
  const isEnabled = useStore(guidanceSettings, (settings) => settings[key]);
  const { mutate } = useMutation({
    mutationFn: () =>
      guidanceSettings.updateState((settings) => ({ ...settings, [key]: !settings[key] })),
  });
  return { isEnabled, toggle: mutate };
}
