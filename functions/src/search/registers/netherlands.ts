import { wktToGeoJSON } from '@terraformer/wkt';
import { z } from 'zod';
import { defineAddressSource, listPlainWords, REQUESTED_MATCH_COUNT } from '../address-source';

const documentSchema = z.object({
  weergavenaam: z.string(),
  centroide_ll: z
    .string()
    .transform((wkt): unknown => wktToGeoJSON(wkt))
    .pipe(z.object({ coordinates: z.tuple([z.number(), z.number()]) })),
  straatnaam: z.string().optional(),
  huis_nlt: z.string().optional(),
  postcode: z.string().optional(),
  gemeentenaam: z.string().default(''),
  woonplaatsnaam: z.string().optional(),
  provincienaam: z.string().optional(),
});

/** The register has only the official names of these two cities. */
const COMMON_NAMES: Partial<Record<string, string>> = {
  "'s-Gravenhage": 'Den Haag',
  "'s-Hertogenbosch": 'Den Bosch',
};

export function getOfficialDutchName(name: string): string {
  const isCommonName = (officialName: string): boolean =>
    COMMON_NAMES[officialName]?.toLowerCase() === name.toLowerCase();
  return Object.keys(COMMON_NAMES).find(isCommonName) ?? name;
}

export const dutchAddresses = defineAddressSource({
  id: 'nl-addresses',
  countryCode: 'NL',
  defaultUrl: 'https://api.pdok.nl/bzk/locatieserver/search/v3_1/free',
  createRequests: (text) => [
    {
      query: {
        q: listPlainWords(text)
          .join(' ')
          .replace(/\b(\d{4}) ([a-z]{2})\b/, '$1$2'),
        fq: 'type:(adres OR weg)',
        fl: '*',
        rows: REQUESTED_MATCH_COUNT,
      },
    },
  ],
  responseSchema: z.object({ response: z.object({ docs: z.array(documentSchema) }) }),
  // An address point is inside its building, so it selects the parcel better than the linked ones do.
  readMatches: ({ response }) =>
    response.docs.map((document) => ({
      label: document.weergavenaam,
      street: document.straatnaam,
      houseNumber: document.huis_nlt,
      postcode: document.postcode,
      towns: [document.woonplaatsnaam, document.gemeentenaam, COMMON_NAMES[document.gemeentenaam]],
      regions: document.provincienaam,
      lat: document.centroide_ll.coordinates[1],
      lon: document.centroide_ll.coordinates[0],
    })),
});
