import { z } from 'zod';
import { landDataSchema, landSectionSchema } from '../land/land-data';
import { BYTES_PER_MB } from '../limits';
import { parcelSchema } from '../parcel/parcel';
import { defineEndpoint } from './endpoint';

/** The app sends the outline, so land data matches a snapshot and costs no cadastre request. */
const landDataRequestSchema = parcelSchema
  .pick({
    countryCode: true,
    inspireId: true,
    geometry: true,
  })
  .extend({
    /** Defaults to all. The others are absent from the response, or unavailable if required. */
    sections: z.array(landSectionSchema).max(landSectionSchema.options.length).optional(),
  });
export type LandDataRequest = z.infer<typeof landDataRequestSchema>;

export const landDataEndpoint = defineEndpoint({
  path: '/land-data',
  access: 'optional',
  requestSchema: landDataRequestSchema,
  responseSchema: landDataSchema,
  maxBodyBytes: 2 * BYTES_PER_MB,
});
