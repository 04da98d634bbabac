import { z } from 'zod';
import { countryCodeSchema } from '../country/country-code';
import { latLonSchema } from '../geometry/geometry-types';
import { LIMITS } from '../limits';
import {
  parcelIdSchema,
  parcelReferenceSchema,
  parcelSchema,
  parcelSummarySchema,
} from '../parcel/parcel';
import { defineEndpoint } from './endpoint';

const viewQuotaSchema = z.object({
  countryCode: countryCodeSchema,
  /** The result of `getQuotaDay` on the server clock. */
  day: z.iso.date(),
  /** Null on a plan with unlimited views. */
  remainingViews: z.int().nonnegative().nullable(),
});
export type ViewQuota = z.infer<typeof viewQuotaSchema>;

const parcelQuerySchema = z.discriminatedUnion('kind', [
  /** The server resolves the country from the point. */
  z.object({
    kind: z.literal('point'),
    point: latLonSchema,
    /** The INSPIRE ID of a snapshot that the app has for `point`. */
    knownId: parcelIdSchema.optional(),
  }),
  /** A `ParcelSummary` can be spread into this query; pass its `lookupPoint` when it has one. */
  parcelReferenceSchema.extend({ kind: z.literal('id'), lookupPoint: latLonSchema.optional() }),
]);
export type ParcelQuery = z.infer<typeof parcelQuerySchema>;

/**
 * Returns a parcel with its neighbours and counts one view. A failure counts none:
 * `quota-exceeded` (with `details.countryCode`), `parcel-not-found` (point), `parcel-id-not-found`,
 * `region-not-covered`, `id-search-unsupported`, `parcel-geometry-unsupported`, `parcel-too-large`,
 * `source-unavailable`, `rate-limited`, or `parcel-unchanged` when the parcel has `knownId`.
 */
export const lookupParcelEndpoint = defineEndpoint({
  path: '/parcels/lookup',
  access: 'optional',
  requestSchema: parcelQuerySchema,
  responseSchema: z.object({ parcel: parcelSchema, quota: viewQuotaSchema }),
});

/**
 * Searches by INSPIRE ID or national reference and counts no view. No match is an empty list;
 * a source that has no such search gives `id-search-unsupported`.
 */
export const searchParcelsEndpoint = defineEndpoint({
  path: '/parcels/search',
  access: 'optional',
  requestSchema: z.object({
    text: z.string().trim().min(1).max(LIMITS.searchTextLength),
    countryCode: countryCodeSchema,
  }),
  responseSchema: z.object({ parcels: z.array(parcelSummarySchema) }),
});

export const getViewQuotaEndpoint = defineEndpoint({
  path: '/parcels/quota',
  access: 'optional',
  requestSchema: z.object({ countryCode: countryCodeSchema }),
  responseSchema: viewQuotaSchema,
});
