import { z } from 'zod';
import { defineAddressSource } from '../address-source';

const MAX_MATCH_COUNT = 5;

const resultSchema = z.object({
  FormattedAddress: z.string(),
  Thoroughfarename: z.string().nullish(),
  Housenumber: z.string().nullish(),
  Zipcode: z.string().nullish(),
  Municipality: z.string().nullish(),
  Location: z.object({ Lat_WGS84: z.number(), Lon_WGS84: z.number() }),
});

export const flemishAddresses = defineAddressSource({
  id: 'be-flanders-addresses',
  countryCode: 'BE',
  defaultUrl: 'https://geo.api.vlaanderen.be/geolocation/v4/Location',
  createRequests: (q) => [{ query: { q, c: MAX_MATCH_COUNT } }],
  responseSchema: z.object({ LocationResult: z.array(resultSchema) }),
  readMatches: ({ LocationResult }) =>
    LocationResult.map((result) => ({
      label: result.FormattedAddress,
      street: result.Thoroughfarename ?? undefined,
      houseNumber: result.Housenumber ?? undefined,
      postcode: result.Zipcode,
      towns: [result.Municipality],
      lat: result.Location.Lat_WGS84,
      lon: result.Location.Lon_WGS84,
    })),
});
