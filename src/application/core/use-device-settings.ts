import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { DeviceSettings } from './device-settings';
import { useServices } from './use-services';

export function useDeviceSettings(): DeviceSettings {
  return useStore(useServices().deviceSettings);
}

export function useUpdateDeviceSettings(): (changes: Partial<DeviceSettings>) => void {
  const { deviceSettings } = useServices();
  return useMutation({
    mutationFn: (changes: Partial<DeviceSettings>) =>
      deviceSettings.updateState((state) => ({ ...state, ...changes })),
  }).mutate;
}
