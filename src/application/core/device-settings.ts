import { z } from 'zod';

/** Settings that belong to this device and are never synced. */
export const deviceSettingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  /** Selects the fixes that receive the epoch shift. `automatic` exempts Android mock providers. */
  receiverMode: z.enum(['automatic', 'phone', 'external']),
  hasCompletedOnboarding: z.boolean(),
  /** Ends the map's hints for a new user. */
  hasOpenedParcel: z.boolean().default(false),
});
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  appearance: 'system',
  receiverMode: 'automatic',
  hasCompletedOnboarding: false,
  hasOpenedParcel: false,
};
