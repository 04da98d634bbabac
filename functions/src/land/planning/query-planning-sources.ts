import { applyFallback } from '@/domain/errors/app-error';
import { loadGridConverter, type ReadGridFile } from '@/domain/geodesy/grid-converter';
import type { LatLon, MultiPolygon } from '@/domain/geometry/geometry-types';
import { findInteriorPoint } from '@/domain/geometry/interior-point';
import { mapRings } from '@/domain/geometry/positions';
import { roundPosition } from '@/domain/round-decimal';
import { fetchAllFeatures } from '../../protocols/feature-query';
import { applyTimeout } from '../../upstream/deadline';
import { fetchText } from '../../upstream/fetch-text';
import type { UpstreamClient } from '../../upstream/upstream-client';
import { englishPlanningSource, isInEngland } from './england';
import type { Constraint, PlanningQuery, PlanningSource } from './planning-source';
import { listQueryAreas } from './query-areas';
import type { SourceAnswer } from './summarize-constraints';

interface PlanningContext {
  client: UpstreamClient;
  readGridFile: ReadGridFile;
}

/** Shorter than a section's timeout, so that one slow source leaves the answers of the others. */
const SOURCE_TIMEOUT_MS = 13_000;

async function projectArea(
  area: MultiPolygon,
  { countryCode, queryEpsgCode }: PlanningSource,
  readGridFile: ReadGridFile,
): Promise<MultiPolygon> {
  if (queryEpsgCode === undefined) {
    return area;
  }
  const { projectPosition } = await loadGridConverter(countryCode, queryEpsgCode, readGridFile);
  return mapRings(area, (ring) => ring.map((vertex) => roundPosition(projectPosition(vertex), 2)));
}

/** `area` is in degrees. Rejects with `source-unavailable`. */
export async function findSourceConstraints(
  { client, readGridFile }: PlanningContext,
  source: PlanningSource,
  { area, point }: PlanningQuery,
): Promise<Constraint[]> {
  const query = { area: await projectArea(area, source, readGridFile), point };
  const firstRequest = await source.createRequest(query, client);
  if (!firstRequest) {
    return [];
  }
  const features = await fetchAllFeatures(firstRequest, (request) =>
    fetchText(client, source, request, source.parsePage),
  );
  return source.readConstraints(features);
}

/**
 * The regions of Britain's nations overlap, and the empty answer of another nation's service would
 * read as "none mapped".
 */
async function isSourceResponsible(
  client: UpstreamClient,
  source: PlanningSource,
  coveringSources: PlanningSource[],
  point: LatLon,
): Promise<boolean> {
  if (coveringSources.length === 1 || !coveringSources.includes(englishPlanningSource)) {
    return true;
  }
  const isEnglishSource = source === englishPlanningSource;
  return isEnglishSource === (await isInEngland(client, point));
}

export async function queryPlanningSources(
  context: PlanningContext,
  coveringSources: PlanningSource[],
  geometry: MultiPolygon,
): Promise<SourceAnswer[]> {
  if (coveringSources.length === 0) {
    return [];
  }
  const point = findInteriorPoint(geometry);
  const areas = listQueryAreas(geometry);

  async function querySource(source: PlanningSource): Promise<SourceAnswer[]> {
    if (!(await isSourceResponsible(context.client, source, coveringSources, point))) {
      return [];
    }
    const constraintLists = await Promise.all(
      areas.map((area) => findSourceConstraints(context, source, { area, point })),
    );
    return [{ source, constraints: constraintLists.flat() }];
  }

  const answerLists = await Promise.all(
    coveringSources.map((source) => {
      const query = applyTimeout(querySource(source), SOURCE_TIMEOUT_MS);
      return applyFallback(query, [{ source, constraints: null }]);
    }),
  );
  return answerLists.flat();
}
