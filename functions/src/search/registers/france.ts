import { z } from 'zod';
import { defineAddressSource, listPlainWords, REQUESTED_MATCH_COUNT } from '../address-source';

const MIN_QUERY_LENGTH = 3;

const featureSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
  properties: z.object({
    label: z.string(),
    context: z.string().optional(),
    housenumber: z.string().optional(),
    street: z.string().optional(),
    locality: z.string().optional(),
    postcode: z.string().optional(),
    city: z.string().optional(),
    oldcity: z.string().optional(),
    district: z.string().optional(),
  }),
});

/** Returns null for text that the geocoder would answer with HTTP 400. */
export function formatFrenchQuery(text: string): string | null {
  const query = listPlainWords(text).join(' ');
  return query.length < MIN_QUERY_LENGTH ? null : query;
}

export const frenchAddresses = defineAddressSource({
  id: 'fr-addresses',
  countryCode: 'FR',
  defaultUrl: 'https://data.geopf.fr/geocodage/search',
  createRequests(text, { lat, lon }) {
    const q = formatFrenchQuery(text);
    // The position only biases the ranking, so the service learns it to about 10 km.
    const bias = { lat: lat.toFixed(1), lon: lon.toFixed(1) };
    return q === null ? [] : [{ query: { q, limit: REQUESTED_MATCH_COUNT, ...bias } }];
  },
  responseSchema: z.object({ features: z.array(featureSchema) }),
  readMatches: ({ features }) =>
    features.map(({ geometry, properties }) => ({
      label: properties.label,
      street: properties.street ?? properties.locality,
      houseNumber: properties.housenumber,
      postcode: properties.postcode,
      towns: [properties.city, properties.oldcity, properties.district],
      regions: properties.context,
      lat: geometry.coordinates[1],
      lon: geometry.coordinates[0],
    })),
});
