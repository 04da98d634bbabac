import { z } from 'zod';
import { countryCodeSchema } from './country/country-code';
import { languageSchema } from './language';

export const lengthUnitSchema = z.enum(['m', 'ft']);
export type LengthUnit = z.infer<typeof lengthUnitSchema>;

export const areaUnitSchema = z.enum(['m2', 'ha', 'ac']);
export type AreaUnit = z.infer<typeof areaUnitSchema>;

export const coordinateSystemSchema = z.enum(['wgs84', 'national']);
export type CoordinateSystem = z.infer<typeof coordinateSystemSchema>;

/** The fields of the owner-written profile document `users/{uid}`. */
export const preferencesSchema = z.object({
  language: languageSchema,
  defaultCountry: countryCodeSchema,
  lengthUnit: lengthUnitSchema,
  areaUnit: areaUnitSchema,
  coordDisplay: coordinateSystemSchema,
  /** Epoch milliseconds; 0 until the user changes a preference. */
  updatedAt: z.int().nonnegative(),
});
export type Preferences = z.infer<typeof preferencesSchema>;
