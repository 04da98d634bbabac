import { AppError } from '@/domain/errors/app-error';
import type { Cadastre } from '../../functions/src/cadastre/cadastre';
import { createDeedRegister, type DeedRegister } from '../../functions/src/deeds/deed-register';
import type { AddressRegister } from '../../functions/src/search/address-register';
import { addPostcodeSearch } from '../../functions/src/search/create-locality-source';
import type { LocalitySource } from '../../functions/src/search/locality-source';
import { containsName } from '../../functions/src/search/place-names';
import type { ServerContext } from '../../functions/src/server-context';
import type { UpstreamClient, UpstreamRequest } from '../../functions/src/upstream/upstream-client';
import { DEMO_VILLAGES } from '../demo/demo-locations';
import { loadDemoAddresses } from '../demo/demo-streets';
import { createDemoLocalitySource } from './demo-locality-source';

const [BRITISH_VILLAGE, FRENCH_VILLAGE] = DEMO_VILLAGES;
const BRITISH_POSTCODE = 'GL54 9ZZ';
const FRENCH_POSTCODE = '41990';
const COMMUNE_CODE = '41999';

/** The features with which each faked service answers, by source id. */
const DEMO_FEATURES: Partial<Record<string, (request: UpstreamRequest) => object[]>> = {
  'gb-postcodes': ({ query }) => {
    const { lat, lon } = BRITISH_VILLAGE.center;
    const attributes = { PCDS: BRITISH_POSTCODE, LAT: lat, LONG: lon };
    return String(query?.where).includes(BRITISH_POSTCODE) ? [{ attributes }] : [];
  },
  'fr-addresses': () => {
    const { name, region } = FRENCH_VILLAGE;
    return [{ properties: { name, citycode: COMMUNE_CODE, context: `41, ${region}` } }];
  },
  'fr-ign-sheets': () => {
    const commune = { nom_com: FRENCH_VILLAGE.name, code_insee: COMMUNE_CODE };
    return [{ properties: { ...commune, code_arr: '000', com_abs: '000', section: 'ZA' } }];
  },
};

const demoClient: UpstreamClient = {
  async sendRequest({ id }, request, parseResponse) {
    const features = DEMO_FEATURES[id]?.(request);
    if (!features) {
      throw new AppError('region-not-covered', `sourceId=${id} has no demo data`);
    }
    return parseResponse(Buffer.from(JSON.stringify({ features })), 200);
  },
};

/** Like a real register, it answers with the other houses of the street as well. */
function createDemoAddressRegister({ readGridFile }: ServerContext): AddressRegister {
  return {
    async findMatches({ text, countryCode }) {
      const addresses = countryCode === 'FR' ? await loadDemoAddresses(readGridFile) : [];
      return addresses
        .filter((address) => address.countryCode === 'FR' && containsName(text, address.street))
        .map(({ street, number, point }) => ({
          label: `${number} ${street} ${FRENCH_POSTCODE} ${FRENCH_VILLAGE.name}`,
          street,
          houseNumber: String(number),
          postcode: FRENCH_POSTCODE,
          towns: [FRENCH_VILLAGE.name],
          ...point,
        }));
    },
  };
}

export function createDemoSearchAdapters(
  context: ServerContext,
  cadastre: Cadastre,
): {
  localitySource: LocalitySource;
  addressRegister: AddressRegister;
  deedRegister: DeedRegister;
} {
  const localitySource = addPostcodeSearch(createDemoLocalitySource(context), demoClient);
  return {
    localitySource,
    addressRegister: createDemoAddressRegister(context),
    deedRegister: createDeedRegister({ client: demoClient, cadastre, localitySource }),
  };
}
