import { z } from 'zod';
import { defineAddressSource, REQUESTED_MATCH_COUNT, type AddressMatch } from '../address-source';

const PARCEL_OBJECT_TYPE = '4';
const CURRENT_STATE = 'K';

/** An address has one object for its parcel and one for each building. An absent value is `""`. */
const objectSchema = z.object({
  adr_id: z.string(),
  liik: z.string(),
  tunnus: z.string(),
  olek: z.string().default(CURRENT_STATE),
  ipikkaadress: z.string(),
  liikluspind: z.string(),
  aadress_nr: z.string(),
  nimi: z.string(),
  asustusyksus: z.string(),
  omavalitsus: z.string(),
  sihtnumber: z.string(),
  viitepunkt_b: z.string(),
  viitepunkt_l: z.string(),
});
type AddressObject = z.infer<typeof objectSchema>;

function isParcel({ liik }: AddressObject): boolean {
  return liik === PARCEL_OBJECT_TYPE;
}

function readObject(object: AddressObject): AddressMatch {
  // A farm has a name in place of a street and number.
  const houseNumber = [object.aadress_nr, object.nimi].find(Boolean);
  return {
    label: object.ipikkaadress,
    street: houseNumber === undefined && object.liikluspind === '' ? undefined : object.liikluspind,
    houseNumber,
    postcode: object.sihtnumber,
    towns: [object.asustusyksus, object.omavalitsus],
    inspireId: isParcel(object) ? object.tunnus : undefined,
    lat: Number(object.viitepunkt_b),
    lon: Number(object.viitepunkt_l),
  };
}

export const estonianAddresses = defineAddressSource({
  id: 'ee-addresses',
  countryCode: 'EE',
  defaultUrl: 'https://aks.geoportaal.ee/inaks/inaadress/gazetteer',
  createRequests: (address) => [{ query: { address, results: REQUESTED_MATCH_COUNT } }],
  // An answer without a match has no `addresses`, and neither has an error report.
  responseSchema: z.object({
    addresses: z.array(objectSchema).default([]),
    error: z.never().optional(),
  }),
  readMatches({ addresses }) {
    const objectsByAddress = new Map<string, AddressObject>();
    for (const object of addresses) {
      const isUsable = object.olek === CURRENT_STATE && object.viitepunkt_b !== '';
      if (isUsable && (isParcel(object) || !objectsByAddress.has(object.adr_id))) {
        objectsByAddress.set(object.adr_id, object);
      }
    }
    return [...objectsByAddress.values()].map(readObject);
  },
});
