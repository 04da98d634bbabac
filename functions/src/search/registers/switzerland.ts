import { z } from 'zod';
import { defineAddressSource, REQUESTED_MATCH_COUNT } from '../address-source';

const MAX_WORD_COUNT = 10;
/** Captures: street, house number. The postcode and town are in bold. */
const LABEL_PATTERN = /^(.*?)(?: (\d\S*)| #)? *<b>/;

const resultSchema = z.object({
  attrs: z.object({ label: z.string(), detail: z.string(), lat: z.number(), lon: z.number() }),
});

export const swissAddresses = defineAddressSource({
  id: 'ch-addresses',
  countryCode: 'CH',
  defaultUrl: 'https://api3.geo.admin.ch/rest/services/api/SearchServer',
  createRequests(searchText) {
    const query = { searchText, type: 'locations', origins: 'address', sr: 2056 };
    return searchText.split(/[\s,-]+/).length > MAX_WORD_COUNT
      ? []
      : [{ query: { ...query, limit: REQUESTED_MATCH_COUNT } }];
  },
  responseSchema: z.object({ results: z.array(resultSchema) }),
  readMatches: ({ results }) =>
    results.map(({ attrs: { label, detail, lat, lon } }) => {
      const [, street, houseNumber] = LABEL_PATTERN.exec(label) ?? [];
      return {
        label: label.replace(/(?: #)? *<b>/, ', ').replace(/<\/?\w+>/g, ''),
        street,
        houseNumber,
        // `detail` repeats the address, and then names the municipality and the canton.
        areas: [detail.replace(/^.*\d/, '')],
        lat,
        lon,
      };
    }),
});
