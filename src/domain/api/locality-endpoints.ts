import { z } from 'zod';
import { countryCodeSchema } from '../country/country-code';
import { latLonSchema } from '../geometry/geometry-types';
import { LIMITS } from '../limits';
import { defineEndpoint } from './endpoint';

const localitySchema = latLonSchema.extend({
  kind: z.enum(['settlement', 'postcode']),
  name: z.string(),
  /** The administrative area, which tells same-named localities apart. */
  region: z.string().optional(),
  /** The nearest town, which tells same-named localities apart. */
  nearbyTown: z.string().optional(),
});
export type Locality = z.infer<typeof localitySchema>;

export const searchLocalitiesEndpoint = defineEndpoint({
  path: '/localities/search',
  access: 'optional',
  requestSchema: z.object({
    text: z.string().trim().min(1).max(LIMITS.searchTextLength),
    countryCode: countryCodeSchema,
  }),
  responseSchema: z.object({ localities: z.array(localitySchema) }),
});
