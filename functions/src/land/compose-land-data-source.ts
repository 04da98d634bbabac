import type { LandDataRequest } from '@/domain/api/land-endpoints';
import {
  UNAVAILABLE,
  type LandData,
  type LandSection,
  type Terrain,
  type Valuation,
  type ZoneSection,
  type ZoneShare,
} from '@/domain/land/land-data';
import type { ConstraintResult } from '@/domain/land/planning-constraints';
import type { MapSourceId } from '@/domain/tiles/map-sources';
import type { Logger } from '../server-context';
import type { StreetSource } from '../streets/street-source';
import { applyTimeout } from '../upstream/deadline';
import type { Requester } from '../upstream/requester';
import { computeTerrain } from './compute-terrain';
import type { ElevationSource } from './elevation-sources';
import { findNearestStreetName } from './find-nearest-street';
import type { Zone } from './find-zones';
import type { LandDataSource } from './land-data-source';
import { summarizeConstraints, type SourceAnswer } from './planning/summarize-constraints';
import { computeZoneShares } from './zone-shares';

/** An empty `sourceIds` means that no source covers the parcel. */
export interface SourcedValue<Value> {
  value: Value;
  sourceIds: MapSourceId[];
}

export interface LandProviders {
  /** In order of preference. */
  elevationSources: ElevationSource[];
  streetSource: Pick<StreetSource, 'findFeatures'>;
  findConstraints(request: LandDataRequest): Promise<SourceAnswer[]>;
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

async function loadShares(
  providers: LandProviders,
  section: ZoneSection,
  request: LandDataRequest,
): Promise<SourcedValue<ZoneShare[] | undefined>> {
  const { value: zones, sourceIds } = await providers.findZones(section, request);
  return omitUncovered({ value: computeZoneShares(request.geometry, zones), sourceIds });
}

async function loadConstraints(
  providers: LandProviders,
  request: LandDataRequest,
): Promise<SourcedValue<ConstraintResult[]>> {
  const answers = await providers.findConstraints(request);
  const sourceIds = answers.flatMap(({ source, constraints }) => (constraints ? source.id : []));
  return {
    value: summarizeConstraints(answers, request.geometry),
    sourceIds: [...new Set(sourceIds)],
  };
}

async function loadNearestStreet(
  { streetSource }: LandProviders,
  { geometry }: LandDataRequest,
): Promise<SourcedValue<LandData['nearestStreet']>> {
  const name = await findNearestStreetName(streetSource, geometry);
  return { value: name === null ? null : { name }, sourceIds: [] };
}

export function composeLandDataSource(
  createProviders: (requester?: Requester) => LandProviders,
  logger: Logger,
): LandDataSource {
  return {
    async getLandData(request, requester) {
      async function loadSection<Value>(
        section: LandSection,
        loadValue: () => Promise<SourcedValue<Value>>,
      ): Promise<SourcedValue<Value | typeof UNAVAILABLE | undefined>> {
        if (request.sections && !request.sections.includes(section)) {
          return { value: undefined, sourceIds: [] };
        }
        try {
          return await applyTimeout(loadValue(), SECTION_TIMEOUT_MS);
        } catch (error) {
          logger.warn(`land data section=${section} is unavailable: ${String(error)}`);
          return { value: UNAVAILABLE, sourceIds: [] };
        }
      }

      const providers = createProviders(requester);
      const sections = await Promise.all([
        loadSection('floodZones', () => loadShares(providers, 'floodZones', request)),
        loadSection('protectedAreas', () => loadShares(providers, 'protectedAreas', request)),
        loadSection('woodland', () => loadShares(providers, 'woodland', request)),
        loadSection('terrain', () => loadTerrain(providers.elevationSources, request)),
        loadSection('valuation', () => providers.findValuation(request).then(omitUncovered)),
        loadSection('constraints', () => loadConstraints(providers, request)),
        loadSection('nearestStreet', () => loadNearestStreet(providers, request)),
      ]);
      const [floodZones, protectedAreas, woodland, terrain, valuation, constraints, nearestStreet] =
        sections;
      return {
        floodZones: floodZones.value,
        protectedAreas: protectedAreas.value,
        woodland: woodland.value,
        terrain: terrain.value ?? UNAVAILABLE,
        valuation: valuation.value,
        constraints: constraints.value,
        nearestStreet: nearestStreet.value,
        sourceIds: sections.flatMap(({ sourceIds }) => sourceIds),
      };
    },
  };
}
