import { AppError } from '@/domain/errors/app-error';
import type { LatLon, MultiPolygon } from '@/domain/geometry/geometry-types';
import { findInteriorPoint } from '@/domain/geometry/interior-point';
import { fetchAllFeatures } from '../../protocols/feature-query';
import { applyTimeout } from '../../upstream/deadline';
import type { UpstreamClient } from '../../upstream/upstream-client';
import { checkIsInEngland, englishPlanningSource } from './england';
import type { Constraint, PlanningQuery, PlanningSource } from './planning-source';
import { listQueryAreas } from './query-areas';
import type { SourceAnswer } from './summarize-constraints';

/** Shorter than a section's timeout, so that one slow source leaves the answers of the others. */
const SOURCE_TIMEOUT_MS = 13_000;

/** Rejects with `source-unavailable`. */
export async function findSourceConstraints(
  client: UpstreamClient,
  source: PlanningSource,
  query: PlanningQuery,
): Promise<Constraint[]> {
  const firstRequest = await source.createRequest(query, client);
  if (!firstRequest) {
    return [];
  }
  const features = await fetchAllFeatures(firstRequest, (request) =>
    client.sendRequest(source, request, (bytes) => source.parsePage(bytes.toString())),
  );
  return source.readConstraints(features);
}

/**
 * The regions of Britain's nations overlap, and the empty answer of another nation's service would
 * read as "none mapped".
 */
async function checkIsResponsible(
  client: UpstreamClient,
  source: PlanningSource,
  coveringSources: PlanningSource[],
  point: LatLon,
): Promise<boolean> {
  if (coveringSources.length === 1 || !coveringSources.includes(englishPlanningSource)) {
    return true;
  }
  const isEnglishSource = source === englishPlanningSource;
  return isEnglishSource === (await checkIsInEngland(client, point));
}

export async function queryPlanningSources(
  client: UpstreamClient,
  coveringSources: PlanningSource[],
  geometry: MultiPolygon,
): Promise<SourceAnswer[]> {
  if (coveringSources.length === 0) {
    return [];
  }
  const point = findInteriorPoint(geometry);
  const areas = listQueryAreas(geometry);

  async function querySource(source: PlanningSource): Promise<SourceAnswer[]> {
    if (!(await checkIsResponsible(client, source, coveringSources, point))) {
      return [];
    }
    const constraintLists = await Promise.all(
      areas.map((area) => findSourceConstraints(client, source, { area, point })),
    );
    return [{ source, constraints: constraintLists.flat() }];
  }

  const answerLists = await Promise.all(
    coveringSources.map((source) =>
      applyTimeout(querySource(source), SOURCE_TIMEOUT_MS).catch((error: unknown) => {
        if (error instanceof AppError) {
          return [{ source, constraints: null }];
        }
        throw error;
      }),
    ),
  );
  return answerLists.flat();
}
