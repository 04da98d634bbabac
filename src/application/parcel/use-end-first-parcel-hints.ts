import { useDeviceSettings, useUpdateDeviceSettings } from '../core/use-device-settings';

/** Returns the function to call whenever a parcel has been opened or added. */
export function useEndFirstParcelHints(): () => void {
  const { hasOpenedParcel } = useDeviceSettings();
  const updateDeviceSettings = useUpdateDeviceSettings();
  return () => {
    if (!hasOpenedParcel) {
      updateDeviceSettings({ hasOpenedParcel: true });
    }
  };
}
