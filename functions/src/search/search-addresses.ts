import type { Address, SearchQuery } from '@/domain/api/search-endpoints';
import type { Requester } from '../upstream/requester';
import type { AddressRegister } from './address-register';
import { removeCountryName } from './country-names';
import { rankAddresses } from './rank-addresses';

/** After the house number and before the town. The Slovak register has none to compare it with. */
const SLOVAK_POSTCODE = /(?<=\d\w?,? )\d{3} ?\d\d (?=\p{L})/u;

export async function searchAddresses(
  addressRegister: AddressRegister,
  query: SearchQuery,
  requester?: Requester,
): Promise<Address[]> {
  const nationalText = removeCountryName(query.text, query.countryCode);
  const text =
    query.countryCode === 'SK' ? nationalText.replace(SLOVAK_POSTCODE, '') : nationalText;
  return rankAddresses(text, await addressRegister.findMatches({ ...query, text }, requester));
}
