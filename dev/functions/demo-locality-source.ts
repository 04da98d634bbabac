import type { CountryCode } from '@/domain/country/country-code';
import { createGazetteer, readGazetteerEntries } from '../../functions/src/search/gazetteer';
import type { GazetteerEntry } from '../../functions/src/search/gazetteer-file';
import type { LocalitySource } from '../../functions/src/search/locality-source';
import type { ServerContext } from '../../functions/src/server-context';
import { DEMO_VILLAGES } from '../demo/demo-locations';

function listDemoEntries(countryCode: CountryCode): GazetteerEntry[] {
  return DEMO_VILLAGES.filter((village) => village.countryCode === countryCode).map(
    ({ name, region, center }) => ({
      name,
      region,
      ...center,
      alternateNames: [],
      population: 400,
    }),
  );
}

/** The bundled gazetteer with the demo villages added. */
export function createDemoLocalitySource({ assetDirectory }: ServerContext): LocalitySource {
  return createGazetteer(async (countryCode) => [
    ...(await readGazetteerEntries(assetDirectory, countryCode)),
    ...listDemoEntries(countryCode),
  ]);
}
