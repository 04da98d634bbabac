import { z } from 'zod';
import { defineAddressSource, REQUESTED_MATCH_COUNT, type AddressMatch } from '../address-source';

/** The Basque Country and Navarre have references of other lengths, from cadastres of their own. */
const CATASTRO_REFERENCE_LENGTH = 14;

const candidateSchema = z.object({
  type: z.string(),
  address: z.string(),
  poblacion: z.string().nullish(),
  muni: z.string().nullish(),
  muniCode: z.string().nullish(),
  province: z.string().nullish(),
  postalCode: z.string().nullish(),
  portalNumber: z.number().nullish(),
  extension: z.string().nullish(),
  refCatastral: z.string().nullish(),
  lat: z.number(),
  lng: z.number(),
});
type Candidate = z.infer<typeof candidateSchema>;
export const spanishCandidatesSchema = z.array(candidateSchema);

/** A bilingual name has the form "Alacant/Alicante". */
export function listMunicipalityNames({ muni }: Candidate): string[] {
  return muni?.split('/') ?? [];
}

function readCandidate(candidate: Candidate): AddressMatch {
  const { type, address, portalNumber, extension, refCatastral, lat, lng } = candidate;
  const hasNumber = type === 'portal' && Boolean(portalNumber);
  const hasParcel = refCatastral?.length === CATASTRO_REFERENCE_LENGTH;
  const [streetAndNumber] = address.split(',');
  return {
    label: address,
    street: hasNumber ? streetAndNumber.replace(/ \d+\D*$/, '') : streetAndNumber,
    houseNumber: hasNumber ? `${portalNumber}${extension ?? ''}` : undefined,
    postcode: candidate.postalCode,
    towns: [candidate.poblacion, ...listMunicipalityNames(candidate)],
    regions: candidate.province,
    inspireId: hasParcel ? `ES.SDGC.CP.${refCatastral}` : undefined,
    lat,
    lon: lng,
  };
}

export const spanishAddresses = defineAddressSource({
  id: 'es-addresses',
  countryCode: 'ES',
  defaultUrl: 'https://www.cartociudad.es/geocoder/api/geocoder/candidates',
  createRequests: (q) => [{ query: { q, limit: REQUESTED_MATCH_COUNT } }],
  responseSchema: spanishCandidatesSchema,
  // Streets and towns are sent at 0, 0. The street data and the gazetteer find those.
  readMatches: (candidates) => candidates.filter(({ lat }) => lat !== 0).map(readCandidate),
});
