import { z } from 'zod';
import { defineAddressSource, REQUESTED_MATCH_COUNT } from '../address-source';

const MAX_WORD_COUNT = 10;
/** Captures: street, house number, postcode, post town without its canton. */
const LABEL_PATTERN = /^(.*?)(?: (\d\S*)| #)? *<b>(\d+) (.*?)(?: [A-Z]{2})?<\/b>/;
/** Captures: municipality. `detail` ends with its number and name, `ch` and the canton. */
const DETAIL_PATTERN = /\d (\D+) ch \w\w$/;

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
      const [, street, houseNumber, postcode, postTown] = LABEL_PATTERN.exec(label) ?? [];
      return {
        label: label.replace(/(?: #)? *<b>/, ', ').replace(/<\/?\w+>/g, ''),
        street,
        houseNumber,
        postcode,
        towns: [postTown, DETAIL_PATTERN.exec(detail)?.[1]],
        lat,
        lon,
      };
    }),
});
