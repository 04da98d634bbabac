import { z } from 'zod';
import { countryCodeSchema } from './country/country-code';
import { languageSchema } from './language';

export const lengthUnitSchema = z.enum(['m', 'ft']);
export type LengthUnit = z.infer<typeof lengthUnitSchema>;

export const areaUnitSchema = z.enum(['m2', 'ha', 'ac']);
export type AreaUnit = z.infer<typeof areaUnitSchema>;

export const coordinateSystemSchema = z.enum(['wgs84', 'national']);
export type CoordinateSystem = z.infer<typeof coordinateSystemSchema>;

const preferenceValuesSchema = z.object({
  language: languageSchema,
  defaultCountry: countryCodeSchema,
  lengthUnit: lengthUnitSchema,
  areaUnit: areaUnitSchema,
  coordDisplay: coordinateSystemSchema,
});
export type PreferenceChanges = Partial<z.infer<typeof preferenceValuesSchema>>;

const preferenceFieldSchema = preferenceValuesSchema.keyof();

/** The owner-written document `users/{uid}`. */
export const profileSchema = preferenceValuesSchema.extend({
  /** Epoch milliseconds; 0 until the user changes a preference. */
  updatedAt: z.int().nonnegative(),
});
export type Profile = z.infer<typeof profileSchema>;

/** The device's copy of the profile. */
export const preferencesSchema = profileSchema.extend({
  /** The fields that were changed on this device and are not yet in the profile. */
  unsyncedFields: z.array(preferenceFieldSchema).optional(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export function applyPreferenceChanges(
  preferences: Preferences,
  changes: PreferenceChanges,
  now: number,
): Preferences {
  return {
    ...preferences,
    ...changes,
    updatedAt: Math.max(now, preferences.updatedAt + 1),
    unsyncedFields: preferenceFieldSchema.options.filter(
      (field) => field in changes || preferences.unsyncedFields?.includes(field),
    ),
  };
}

/** A copy that is newer than `profile` and names no fields was stored by version 1.0: all are sent. */
export function selectUnsyncedChanges(
  preferences: Preferences,
  profile: Profile,
): PreferenceChanges {
  const isNewer = preferences.updatedAt > profile.updatedAt;
  const fields = preferences.unsyncedFields ?? (isNewer ? preferenceFieldSchema.options : []);
  return Object.fromEntries(fields.map((field) => [field, preferences[field]]));
}
