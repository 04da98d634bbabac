import { geojsonToWKT } from '@terraformer/wkt';
import { z } from 'zod';
import type { FeaturePage, FeatureProperties } from '@/domain/formats/feature';
import type { LatLon } from '@/domain/geometry/geometry-types';
import type { ConstraintKind } from '@/domain/land/planning-constraints';
import { jsonPropertiesSchema } from '../../formats/json-properties';
import { PAGE_SIZE } from '../../protocols/feature-query';
import { fetchText } from '../../upstream/fetch-text';
import type { UpstreamClient } from '../../upstream/upstream-client';
import { appendDetail, definePlanningSource, type PlanningService } from './planning-source';

const ENGLISH_SERVICE: PlanningService = {
  id: 'gb-eng-planning',
  countryCode: 'GB',
  defaultUrl: 'https://www.planning.data.gov.uk/entity.json',
  checkPoint: { lat: 51.508, lon: -0.128 },
};

/** By data set, as the publisher classifies their coverage. */
const COMPLETE_DATASET_KINDS: Record<string, ConstraintKind> = {
  'green-belt': 'green-belt',
  'scheduled-monument': 'scheduled-monument',
  'national-park': 'national-park',
  'area-of-outstanding-natural-beauty': 'area-of-outstanding-natural-beauty',
  'agricultural-land-classification': 'agricultural-grade',
};
const PARTIAL_DATASET_KINDS: Record<string, ConstraintKind> = {
  'conservation-area': 'conservation-area',
  'listed-building': 'listed-building',
  // A listed terrace has one point, which lies in only one of its titles.
  'listed-building-outline': 'listed-building',
  'article-4-direction-area': 'article-4-direction',
  'tree-preservation-zone': 'tree-preservation-zone',
  tree: 'tree-preservation-zone',
  'ancient-woodland': 'ancient-woodland',
};
const DATASET_KINDS = new Map(
  Object.entries({ ...COMPLETE_DATASET_KINDS, ...PARTIAL_DATASET_KINDS }),
);

const entityPageSchema = z.object({ entities: z.array(jsonPropertiesSchema) });

function parseEntityPage(body: string): FeaturePage {
  const { entities } = entityPageSchema.parse(JSON.parse(body));
  const features = entities.map((properties) => ({ properties, geometry: null, epsgCode: null }));
  return { features, isPartial: false };
}

function readEntityName(entity: FeatureProperties): string | undefined {
  const listingGrade = entity['listed-building-grade'];
  return (
    entity['agricultural-land-classification-grade'] ??
    entity['green-belt-core'] ??
    appendDetail(entity.name, listingGrade && `Grade ${listingGrade}`) ??
    entity['tree-preservation-order']
  );
}

export const englishPlanningSource = definePlanningSource({
  ...ENGLISH_SERVICE,
  kinds: [...new Set(DATASET_KINDS.values())],
  partialKinds: Object.values(PARTIAL_DATASET_KINDS),
  createRequest: ({ area }) => ({
    query: {
      dataset: [...DATASET_KINDS.keys()],
      geometry: geojsonToWKT(area),
      geometry_relation: 'intersects',
      period: 'current',
      exclude_field: 'geometry,point',
      limit: PAGE_SIZE,
    },
    paging: { offsetParameter: 'offset', pageSize: PAGE_SIZE },
  }),
  parsePage: parseEntityPage,
  readFeature(entity) {
    const kind = DATASET_KINDS.get(entity.dataset ?? '');
    return kind ? { kind, name: readEntityName(entity) } : null;
  },
});

/** Rejects with `source-unavailable`. */
export async function isInEngland(client: UpstreamClient, { lat, lon }: LatLon): Promise<boolean> {
  const query = {
    dataset: 'border',
    latitude: lat,
    longitude: lon,
    exclude_field: 'geometry,point',
  };
  const { features } = await fetchText(client, ENGLISH_SERVICE, { query }, parseEntityPage);
  return features.some(({ properties }) => properties.name === 'England');
}
