import { z } from 'zod';
import { defineAddressSource, listPlainWords, REQUESTED_MATCH_COUNT } from '../address-source';

const addressSchema = z.object({
  adressetekst: z.string(),
  adressenavn: z.string().nullish(),
  nummer: z.number().nullish(),
  bokstav: z.string().nullish(),
  postnummer: z.string(),
  poststed: z.string(),
  kommunenavn: z.string(),
  representasjonspunkt: z.object({ lat: z.number(), lon: z.number() }),
});

export const norwegianAddresses = defineAddressSource({
  id: 'no-addresses',
  countryCode: 'NO',
  defaultUrl: 'https://ws.geonorge.no/adresser/v1/sok',
  createRequests: (text) => [
    {
      query: {
        sok: listPlainWords(text).join(' '),
        treffPerSide: REQUESTED_MATCH_COUNT,
        utkoordsys: 4258,
      },
    },
  ],
  responseSchema: z.object({ adresser: z.array(addressSchema) }),
  readMatches: ({ adresser }) =>
    adresser.map((address) => ({
      label: `${address.adressetekst}, ${address.postnummer} ${address.poststed}`,
      street: address.adressenavn ?? address.adressetekst,
      houseNumber: address.nummer ? `${address.nummer}${address.bokstav ?? ''}` : undefined,
      postcode: address.postnummer,
      towns: [address.poststed, address.kommunenavn],
      ...address.representasjonspunkt,
    })),
});
