// No search counts a view, and no result has an outline.
import { z } from 'zod';
import { countryCodeSchema } from '../country/country-code';
import { latLonSchema } from '../geometry/geometry-types';
import { LIMITS } from '../limits';
import { parcelIdSchema, parcelSummarySchema } from '../parcel/parcel';
import { defineEndpoint } from './endpoint';

const searchTextSchema = z.string().trim().min(1).max(LIMITS.searchTextLength);

const searchQuerySchema = z.object({
  text: searchTextSchema,
  countryCode: countryCodeSchema,
  mapCenter: latLonSchema,
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

const addressSchema = latLonSchema.extend({
  /** A `near-miss` differs from the text in its number, street or town. */
  kind: z.enum(['address', 'street', 'near-miss']),
  label: z.string(),
  /** The address's parcel, where the register names it. */
  inspireId: parcelIdSchema.optional(),
});
export type Address = z.infer<typeof addressSchema>;

/** Asks the country's address register. A country without one has no addresses. */
export const searchAddressesEndpoint = defineEndpoint({
  path: '/addresses/search',
  access: 'optional',
  requestSchema: searchQuerySchema,
  responseSchema: z.object({ addresses: z.array(addressSchema) }),
});

/** The position is on the street. `locality` is the nearest one. */
const streetSchema = latLonSchema.extend({ name: z.string(), locality: z.string().optional() });
export type Street = z.infer<typeof streetSchema>;

const streetResultSchema = z.object({
  streets: z.array(streetSchema),
  /** The text names no known postcode or locality near which the street was found. */
  isNearMapCenter: z.boolean(),
});
export type StreetResult = z.infer<typeof streetResultSchema>;

export const searchStreetsEndpoint = defineEndpoint({
  path: '/streets/search',
  access: 'optional',
  requestSchema: searchQuerySchema,
  responseSchema: streetResultSchema,
});

const deedQuerySchema = searchQuerySchema.omit({ text: true }).extend({
  municipality: searchTextSchema.optional(),
  regions: z.array(searchTextSchema).max(LIMITS.searchTextLength),
  section: searchTextSchema.optional(),
  number: searchTextSchema,
});
export type DeedQuery = z.infer<typeof deedQuerySchema>;

const deedResultSchema = z.object({
  parcels: z.array(parcelSummarySchema),
  /** The municipality at the map centre, if it was searched because the query names none. */
  assumedMunicipality: z.string().optional(),
});
export type DeedResult = z.infer<typeof deedResultSchema>;

export const searchDeedReferenceEndpoint = defineEndpoint({
  path: '/deed-references/search',
  access: 'optional',
  requestSchema: deedQuerySchema,
  responseSchema: deedResultSchema,
});
