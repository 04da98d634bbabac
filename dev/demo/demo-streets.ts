import type { CountryCode } from '@/domain/country/country-code';
import { loadGridConverter, type ReadGridFile } from '@/domain/geodesy/grid-converter';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { toLatLon } from '@/domain/geometry/positions';
import { buildBritishSite, buildFrenchSite } from './demo-sites';
import type { Street } from './site-layout';

export interface DemoAddress {
  countryCode: CountryCode;
  street: string;
  number: string;
  /** Inside the house. */
  point: LatLon;
}

/** The named lanes of both demo sites, with lines of longitude and latitude. */
export async function loadDemoStreets(readGridFile: ReadGridFile): Promise<Street[]> {
  const demoStreets: Street[] = [];
  for (const { countryCode, epsgCode, streets } of [buildBritishSite(), buildFrenchSite()]) {
    const { unprojectPosition } = await loadGridConverter(countryCode, epsgCode, readGridFile);
    demoStreets.push(
      ...streets.map((street) => ({ ...street, line: street.line.map(unprojectPosition) })),
    );
  }
  return demoStreets;
}

export async function loadDemoAddresses(readGridFile: ReadGridFile): Promise<DemoAddress[]> {
  const demoAddresses: DemoAddress[] = [];
  for (const { countryCode, epsgCode, addresses } of [buildBritishSite(), buildFrenchSite()]) {
    const { unprojectPosition } = await loadGridConverter(countryCode, epsgCode, readGridFile);
    for (const { street, number, position } of addresses) {
      demoAddresses.push({
        countryCode,
        street,
        number,
        point: toLatLon(unprojectPosition(position)),
      });
    }
  }
  return demoAddresses;
}
