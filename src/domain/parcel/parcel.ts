import { z } from 'zod';
import { countryCodeSchema } from '../country/country-code';
import { latLonSchema, outlineSchema } from '../geometry/geometry-types';
import { landDataSchema } from '../land/land-data';
import { LIMITS } from '../limits';
import { createListSchema } from '../list-schema';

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

/** `start` and `end` are vertex indexes with a fraction: 2.5 is the middle of the third side. */
const boundaryStretchSchema = z.object({
  /** Counts through the rings of all parts of `geometry`. */
  ringIndex: z.int().nonnegative(),
  start: z.number().nonnegative(),
  end: z.number().nonnegative(),
});
export type BoundaryStretch = z.infer<typeof boundaryStretchSchema>;

/** Refers to the open parcel's own outline only, and so reveals nothing of the neighbour's. */
const sharedBoundarySchema = z.object({
  lengthM: z.number().nonnegative(),
  /** The direction of the neighbour, clockwise from north. Null if one encloses the other. */
  bearingDeg: z.number().min(0).max(360).nullable(),
  stretches: createListSchema(boundaryStretchSchema, 1),
});
export type SharedBoundary = z.infer<typeof sharedBoundarySchema>;

const relatedParcelSchema = parcelSummarySchema.extend({
  /** Present for a neighbour, except in an older snapshot. */
  sharedBoundary: sharedBoundarySchema.optional(),
});
export type RelatedParcel = z.infer<typeof relatedParcelSchema>;

export const parcelSchema = parcelSummarySchema.extend({
  ...outlineSchema.shape,
  perimeterM: z.number().nonnegative(),
  registeredAreaM2: z.number().positive().optional(),
  landUse: z.string().optional(),
  landData: landDataSchema.optional(),
  /** `unsupported`: the source cannot list neighbours. `unavailable`: that query failed. */
  neighbourStatus: z.enum(['complete', 'unsupported', 'unavailable']),
  neighbourIds: z.array(parcelIdSchema).max(MAX_RELATED_PARCEL_COUNT),
  /** Other titles that cover some of the same ground. */
  overlappingIds: z.array(parcelIdSchema).max(MAX_RELATED_PARCEL_COUNT),
  /** Absent in an older snapshot, and false where only the requested point could be checked. */
  hasAllOverlaps: z.boolean().optional(),
  /** One summary for each identifier in `neighbourIds` and `overlappingIds`. */
  relatedParcels: z.array(relatedParcelSchema).max(MAX_RELATED_PARCEL_COUNT),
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
