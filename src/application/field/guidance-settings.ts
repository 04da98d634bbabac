import { z } from 'zod';

/** The toggles of the field screens. */
export const guidanceSettingsSchema = z.object({
  isSoundEnabled: z.boolean(),
  isVibrationEnabled: z.boolean(),
  /** False shows the outline sketch instead of the satellite map. */
  isMapEnabled: z.boolean(),
});
export type GuidanceSettings = z.infer<typeof guidanceSettingsSchema>;

export const DEFAULT_GUIDANCE_SETTINGS: GuidanceSettings = {
  isSoundEnabled: true,
  isVibrationEnabled: true,
  isMapEnabled: true,
};
