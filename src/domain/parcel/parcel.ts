import { z } from 'zod';
import { countryCodeSchema } from '../country/country-code';
import { latLonSchema, outlineSchema } from '../geometry/geometry-types';
import { landDataSchema } from '../land/land-data';
import { LIMITS } from '../limits';

const MAX_RELATED_PARCEL_COUNT = 10_000;

/** Bounded, because a summary shares a Firestore document of 1 MiB with the parcel's geometry. */
const attributeSchema = z.string().max(1000);

export const parcelIdSchema = z.string().min(1).max(LIMITS.searchTextLength);

/** Identifies a parcel: identifiers are unique only within a country. */
export const parcelReferenceSchema = z.object({
  countryCode: countryCodeSchema,
  inspireId: parcelIdSchema,
});
export type ParcelReference = z.infer<typeof parcelReferenceSchema>;

/** A search result, neighbour or overlapping title. It has no outline, so it uses no quota. */
export const parcelSummarySchema = parcelReferenceSchema.extend({
  /** The reference as people write it, where that differs from `inspireId`. */
  nationalReference: attributeSchema.optional(),
  locality: attributeSchema.optional(),
  /** Computed from the outline. */
  areaM2: z.number().nonnegative(),
  /** An interior point, present only where the source cannot look a parcel up by identifier. */
  lookupPoint: latLonSchema.optional(),
});
export type ParcelSummary = z.infer<typeof parcelSummarySchema>;

export const parcelSchema = parcelSummarySchema.extend({
  ...outlineSchema.shape,
  perimeterM: z.number().nonnegative(),
  registeredAreaM2: z.number().positive().optional(),
  landUse: z.string().optional(),
  landData: landDataSchema.optional(),
  /** `unsupported`: the source cannot list neighbours. `unavailable`: that query failed. */
  neighbourStatus: z.enum(['complete', 'unsupported', 'unavailable']),
  neighbourIds: z.array(parcelIdSchema).max(MAX_RELATED_PARCEL_COUNT),
  /** Other titles that contain the requested point. */
  overlappingIds: z.array(parcelIdSchema).max(MAX_RELATED_PARCEL_COUNT),
  /** One summary for each identifier in `neighbourIds` and `overlappingIds`. */
  relatedParcels: z.array(parcelSummarySchema).max(MAX_RELATED_PARCEL_COUNT),
  /** Key of the data source, which determines the attribution. */
  sourceId: z.string(),
  /** The date of the source's record. */
  dataDate: z.iso.date().optional(),
  /** Epoch milliseconds. */
  fetchedAt: z.int(),
});
export type Parcel = z.infer<typeof parcelSchema>;

export function getParcelKey({ countryCode, inspireId }: ParcelReference): string {
  return `${countryCode}:${inspireId}`;
}
