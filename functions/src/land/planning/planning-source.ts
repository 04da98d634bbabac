import type { CountryCode } from '@/domain/country/country-code';
import type { FeaturePage, FeatureProperties } from '@/domain/formats/feature';
import type { LatLon, MultiPolygon } from '@/domain/geometry/geometry-types';
import type { ConstraintKind } from '@/domain/land/planning-constraints';
import type { MapSourceId } from '@/domain/tiles/map-sources';
import { parseFeatures } from '../../formats/parse-features';
import type { FeatureRequest } from '../../protocols/feature-query';
import type { UpstreamClient } from '../../upstream/upstream-client';
import type { UpstreamSource } from '../../upstream/upstream-source';

export interface Constraint {
  kind: ConstraintKind;
  /** Empty where the publisher gives none. */
  name: string;
  /** Degrees. Present where the response has it, so that a zone that only adjoins can be left out. */
  geometry?: MultiPolygon;
}

export interface PlanningService extends UpstreamSource {
  id: MapSourceId;
  countryCode: CountryCode;
  /** The grid of a query's `area`. British servers convert degrees up to 5 m wrongly. */
  queryEpsgCode?: number;
  /** A location with a constraint. */
  checkPoint: LatLon;
}

export interface PlanningQuery {
  /** The parcel in `queryEpsgCode` or else degrees, with few enough vertices for a URL. */
  area: MultiPolygon;
  /** Inside the parcel. */
  point: LatLon;
}

interface PlanningSourceDefinition extends PlanningService {
  kinds: ConstraintKind[];
  /** The kinds whose data set the publisher calls incomplete. */
  partialKinds?: ConstraintKind[];
  /** Null means that there is nothing to find. */
  createRequest(
    query: PlanningQuery,
    client: UpstreamClient,
  ): FeatureRequest | Promise<FeatureRequest | null>;
  /** Defaults to `parseFeatures`. */
  parsePage?(body: string): FeaturePage;
  /** Returns null for a feature that is not a constraint. */
  readFeature(properties: FeatureProperties): { kind: ConstraintKind; name?: string } | null;
}

/** One request to a service. */
export interface PlanningSource extends PlanningSourceDefinition {
  parsePage(body: string): FeaturePage;
  readConstraints(features: FeaturePage['features']): Constraint[];
  /** Throws for a body that is not an answer, which must never read as "no constraints". */
  parseResponse(body: string): Constraint[];
}

/** `name (detail)`, or whichever of the two is given. */
export function appendDetail(
  name: string | undefined,
  detail: string | undefined,
): string | undefined {
  return name && detail ? `${name} (${detail})` : (name ?? detail);
}

/** Two authorities may publish one designation, in different letter case. */
function deduplicateConstraints(constraints: Constraint[]): Constraint[] {
  const constraintsByKey = new Map<unknown, Constraint>();
  for (const constraint of constraints) {
    const key = constraint.geometry ?? `${constraint.kind}/${constraint.name.toLowerCase()}`;
    constraintsByKey.set(key, constraintsByKey.get(key) ?? constraint);
  }
  return [...constraintsByKey.values()];
}

export function definePlanningSource(definition: PlanningSourceDefinition): PlanningSource {
  const { parsePage = parseFeatures, readFeature } = definition;
  const readConstraints: PlanningSource['readConstraints'] = (features) =>
    deduplicateConstraints(
      features.flatMap(({ properties, geometry }) => {
        const constraint = readFeature(properties);
        const name = constraint?.name?.trim() ?? '';
        return constraint ? { kind: constraint.kind, name, ...(geometry && { geometry }) } : [];
      }),
    );
  return {
    ...definition,
    parsePage,
    readConstraints,
    parseResponse: (body) => readConstraints(parsePage(body).features),
  };
}
