import type { DeedQuery, DeedResult } from '@/domain/api/search-endpoints';
import type { CountryCode } from '@/domain/country/country-code';
import { findCountriesNearPoint } from '@/domain/country/find-country';
import type { ParcelSummary } from '@/domain/parcel/parcel';
import { hasDeedSearch, type DeedCountryCode } from '@/domain/search/search-capabilities';
import type { Cadastre, CadastreParcel } from '../cadastre/cadastre';
import { summarizeParcel } from '../cadastre/summarize-parcel';
import type { LocalitySource } from '../search/locality-source';
import { containsName, preferMatches } from '../search/place-names';
import type { Requester } from '../upstream/requester';
import { bindRequester, type UpstreamClient } from '../upstream/upstream-client';
import { czechDeeds } from './czechia';
import type { DeedContext, DeedResolver, Municipality } from './deed-resolver';
import { frenchDeeds } from './france';
import { dutchDeeds } from './netherlands';
import { polishDeeds } from './poland';
import { spanishDeeds } from './spain';

export interface DeedRegister {
  /** No match is an empty list. Rejects with `source-unavailable`. */
  findParcels(query: DeedQuery, requester: Requester): Promise<DeedResult>;
}

interface DeedSources {
  client: UpstreamClient;
  cadastre: Pick<Cadastre, 'findParcelsById' | 'findParcelsAtPoint'>;
  localitySource: LocalitySource;
}

export const DEED_RESOLVERS: Record<DeedCountryCode, DeedResolver> = {
  CZ: czechDeeds,
  ES: spanishDeeds,
  FR: frenchDeeds,
  NL: dutchDeeds,
  PL: polishDeeds,
};

function createDeedContext(
  { client, cadastre, localitySource }: DeedSources,
  countryCode: CountryCode,
  requester: Requester,
): DeedContext {
  const summarizeParcels = (parcels: CadastreParcel[]): Promise<ParcelSummary[]> =>
    Promise.all(parcels.map((parcel) => summarizeParcel(localitySource, parcel)));
  return {
    client: bindRequester(client, requester),
    async findParcelsById(identifiers) {
      const parcelLists = await Promise.all(
        [...new Set(identifiers)].map((identifier) =>
          cadastre.findParcelsById(countryCode, identifier, requester),
        ),
      );
      return summarizeParcels(parcelLists.flat());
    },
    async findParcelAtPoint(point) {
      const parcels = await cadastre.findParcelsAtPoint(countryCode, point, requester);
      return (await summarizeParcels(parcels))[0];
    },
  };
}

async function listMunicipalities(
  resolver: DeedResolver,
  { municipality, countryCode, mapCenter }: DeedQuery,
  context: DeedContext,
): Promise<Municipality[]> {
  if (municipality !== undefined) {
    return resolver.findMunicipalities(municipality, context);
  }
  const isMapInCountry = findCountriesNearPoint(mapCenter).includes(countryCode);
  const match = isMapInCountry && (await resolver.findMunicipalityAtPoint(mapCenter, context));
  return match ? [match] : [];
}

function addRegion(parcel: ParcelSummary, { name, region }: Municipality): ParcelSummary {
  return region === undefined ? parcel : { ...parcel, locality: `${name}, ${region}` };
}

export function createDeedRegister(sources: DeedSources): DeedRegister {
  return {
    async findParcels(query, requester) {
      const { countryCode, regions, section = '', number } = query;
      const resolver = hasDeedSearch(countryCode) && DEED_RESOLVERS[countryCode];
      if (!resolver || !resolver.numberPattern.test(`${section} ${number}`)) {
        return { parcels: [] };
      }
      const context = createDeedContext(sources, countryCode, requester);
      const municipalities = await listMunicipalities(resolver, query, context);
      const parcelLists = await Promise.all(
        municipalities.map(async (municipality) => {
          const parcels = await resolver.findParcels(municipality, { section, number }, context);
          return parcels.map((parcel) => addRegion(parcel, municipality));
        }),
      );
      const parcelsById = new Map(parcelLists.flat().map((parcel) => [parcel.inspireId, parcel]));
      return {
        parcels: regions.reduce(
          (parcels, region) =>
            preferMatches(parcels, ({ locality = '' }) => containsName(locality, region)),
          [...parcelsById.values()],
        ),
        assumedMunicipality: query.municipality === undefined ? municipalities[0]?.name : undefined,
      };
    },
  };
}
