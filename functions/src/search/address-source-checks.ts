import { getCountryBoundingBox } from '@/domain/country/country-bounds';
import type { ReadGridFile } from '@/domain/geodesy/grid-converter';
import { getBoundingBoxCenter } from '@/domain/geometry/bounding-box';
import { ADDRESS_EXAMPLES } from '@/domain/search/search-capabilities';
import type { SourceCheck } from '../upstream/source-check';
import { createAddressRegister } from './address-register';
import { addressSources } from './address-sources';
import { searchAddresses } from './search-addresses';

/** Each register must find the example that the app shows for its country. */
export function listAddressSourceChecks(readGridFile: ReadGridFile): SourceCheck[] {
  return addressSources.map((source) => ({
    source,
    async runCheck(client) {
      const { countryCode } = source;
      const text = ADDRESS_EXAMPLES[countryCode];
      const mapCenter = getBoundingBoxCenter(getCountryBoundingBox(countryCode));
      const addressRegister = createAddressRegister(client, readGridFile);
      const [address] = await searchAddresses(addressRegister, { text, countryCode, mapCenter });
      if (address?.kind !== 'address') {
        throw new Error(`no exact match for text=${text}, got label=${address?.label}`);
      }
      return `${address.label} at ${address.lat}, ${address.lon}`;
    },
  }));
}
