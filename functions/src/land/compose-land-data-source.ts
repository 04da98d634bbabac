import type { LandDataRequest } from '@/domain/api/land-endpoints';
import {
  UNAVAILABLE,
  type Terrain,
  type Valuation,
  type ZoneSection,
  type ZoneShare,
} from '@/domain/land/land-data';
import type { MapSourceId } from '@/domain/tiles/map-sources';
import type { Logger } from '../server-context';
import { applyTimeout } from '../upstream/deadline';
import { computeTerrain } from './compute-terrain';
import type { ElevationSource } from './elevation-sources';
import type { Zone } from './find-zones';
import type { LandDataSource } from './land-data-source';
import { computeZoneShares } from './zone-shares';

/** An empty `sourceIds` means that no source covers the parcel. */
export interface SourcedValue<Value> {
  value: Value;
  sourceIds: MapSourceId[];
}

export interface LandProviders {
  /** In order of preference. */
  elevationSources: ElevationSource[];
  findZones(section: ZoneSection, request: LandDataRequest): Promise<SourcedValue<Zone[]>>;
  findValuation(request: LandDataRequest): Promise<SourcedValue<Valuation>>;
}

/** A section may need several requests in sequence, and the app stops waiting after 20 s. */
const SECTION_TIMEOUT_MS = 15_000;

function omitUncovered<Value>({
  value,
  sourceIds,
}: SourcedValue<Value>): SourcedValue<Value | undefined> {
  return { value: sourceIds.length > 0 ? value : undefined, sourceIds };
}

/** Uses one source for the whole parcel, because the heights of two sources differ by metres. */
async function loadTerrain(
  [source, ...fallbackSources]: ElevationSource[],
  request: LandDataRequest,
): Promise<SourcedValue<Terrain>> {
  try {
    return { value: await computeTerrain(source, request.geometry), sourceIds: [source.id] };
  } catch (error) {
    if (fallbackSources.length === 0) {
      throw error;
    }
    return loadTerrain(fallbackSources, request);
  }
}

export function composeLandDataSource(providers: LandProviders, logger: Logger): LandDataSource {
  async function settleSection<Value>(
    loading: Promise<SourcedValue<Value>>,
  ): Promise<SourcedValue<Value | typeof UNAVAILABLE>> {
    try {
      return await applyTimeout(loading, SECTION_TIMEOUT_MS);
    } catch (error) {
      logger.warn(`land data section is unavailable: ${String(error)}`);
      return { value: UNAVAILABLE, sourceIds: [] };
    }
  }

  async function loadShares(
    section: ZoneSection,
    request: LandDataRequest,
  ): Promise<SourcedValue<ZoneShare[] | undefined>> {
    const { value: zones, sourceIds } = await providers.findZones(section, request);
    return omitUncovered({ value: computeZoneShares(request.geometry, zones), sourceIds });
  }

  return {
    async getLandData(request) {
      const sections = await Promise.all([
        settleSection(loadShares('floodZones', request)),
        settleSection(loadShares('protectedAreas', request)),
        settleSection(loadShares('woodland', request)),
        settleSection(loadTerrain(providers.elevationSources, request)),
        settleSection(providers.findValuation(request).then(omitUncovered)),
      ]);
      const [floodZones, protectedAreas, woodland, terrain, valuation] = sections;
      return {
        floodZones: floodZones.value,
        protectedAreas: protectedAreas.value,
        woodland: woodland.value,
        terrain: terrain.value,
        valuation: valuation.value,
        sourceIds: sections.flatMap(({ sourceIds }) => sourceIds),
      };
    },
  };
}
