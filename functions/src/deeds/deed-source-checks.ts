import { parseDeedReference } from '@/domain/search/parse-deed-reference';
import { DEED_EXAMPLES, type DeedCountryCode } from '@/domain/search/search-capabilities';
import { polishSource } from '../cadastre/sources/poland';
import { dutchAddresses } from '../search/registers/netherlands';
import type { SourceCheck } from '../upstream/source-check';
import type { UpstreamSource } from '../upstream/upstream-source';
import { CZECH_CADASTRAL_AREAS } from './czechia';
import { DEED_RESOLVERS } from './deed-register';
import type { DeedContext } from './deed-resolver';
import { FRENCH_SHEETS } from './france';
import { CATASTRO_DIRECTORY } from './spain';

/** Resolves the example that the app shows as far as its identifiers. The cadastre has its own check. */
function defineDeedCheck(countryCode: DeedCountryCode, source: UpstreamSource): SourceCheck {
  return {
    source,
    async runCheck(client) {
      const text = DEED_EXAMPLES[countryCode];
      const {
        municipality = '',
        section = '',
        number = '',
      } = parseDeedReference(text, countryCode)?.reference ?? {};
      const context: DeedContext = {
        client,
        findParcelsById: async (identifiers) =>
          identifiers.map((inspireId) => ({ countryCode, inspireId, areaM2: 0 })),
        findParcelAtPoint: async () => undefined,
      };
      const resolver = DEED_RESOLVERS[countryCode];
      const [match] = await resolver.findMunicipalities(municipality, context);
      const [parcel] = match ? await resolver.findParcels(match, { section, number }, context) : [];
      if (!parcel) {
        throw new Error(`no parcel matches text=${text}`);
      }
      return `${text} is ${parcel.inspireId}`;
    },
  };
}

export const deedSourceChecks: SourceCheck[] = [
  defineDeedCheck('CZ', CZECH_CADASTRAL_AREAS),
  defineDeedCheck('ES', CATASTRO_DIRECTORY),
  defineDeedCheck('FR', FRENCH_SHEETS),
  defineDeedCheck('NL', dutchAddresses),
  defineDeedCheck('PL', polishSource),
];
