import { z } from 'zod';
import { defineAddressSource, REQUESTED_MATCH_COUNT } from '../address-source';

/** Captures: street, house number. In `8046/2` the building's register number comes first. */
const LABEL_PATTERN = /^(.*) (?:\d+\/)?(\d\w*)(?:,|$)/;

const itemSchema = z.object({
  text: z.string(),
  municipality: z.string(),
  description: z.string().optional(),
  location: z.object({ lat: z.number(), lon: z.number() }),
});

export const slovakAddresses = defineAddressSource({
  id: 'sk-addresses',
  countryCode: 'SK',
  defaultUrl: 'https://rageo.minv.sk/geocoder/api/v1/search',
  createRequests: (text) => [
    {
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ text, categories: ['adresa'], size: REQUESTED_MATCH_COUNT }),
    },
  ],
  responseSchema: z.object({ items: z.array(itemSchema) }),
  readMatches: ({ items }) =>
    items.map(({ text, municipality, description: regions, location }) => {
      const [, street, houseNumber] = LABEL_PATTERN.exec(text) ?? [];
      // A borough is a municipality of its own, such as Bratislava-Ružinov.
      const towns = [municipality, municipality.split('-')[0]];
      return { label: text, street, houseNumber, towns, regions, ...location };
    }),
});
