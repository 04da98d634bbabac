import { loadGridConverter, type ReadGridFile } from '@/domain/geodesy/grid-converter';
import { buildBritishSite, buildFrenchSite, type LandCoverArea } from './demo-sites';

/** The land cover of both demo sites in paint order, as closed rings of longitude and latitude. */
export async function loadDemoLandCover(readGridFile: ReadGridFile): Promise<LandCoverArea[]> {
  const areas: LandCoverArea[] = [];
  for (const { countryCode, epsgCode, landCover } of [buildBritishSite(), buildFrenchSite()]) {
    const { unprojectPosition } = await loadGridConverter(countryCode, epsgCode, readGridFile);
    areas.push(...landCover.map(({ kind, ring }) => ({ kind, ring: ring.map(unprojectPosition) })));
  }
  return areas;
}
