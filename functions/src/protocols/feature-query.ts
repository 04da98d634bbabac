import { AppError } from '../../../src/domain/errors/app-error';
import type { BoundingBox } from '../../../src/domain/geometry/geometry-types';
import type { Feature, FeaturePage } from '../../../src/domain/formats/feature';
import type { UpstreamRequest } from '../upstream/upstream-client';

export interface FeatureRequest extends UpstreamRequest {
  /** For a service whose responses may have no `next` link. */
  paging?: { offsetParameter: string; pageSize?: number };
}

/** Attribute names and the values that they must all equal. */
export type AttributeFilter = Record<string, string | number>;

/** Builds the requests for one layer of a feature service. */
export interface FeatureLayer {
  /** The CRS of the `box` that `createBoxRequest` takes. */
  boxEpsgCode: number;
  createBoxRequest(box: BoundingBox): FeatureRequest;
  createFilterRequest(filter: AttributeFilter): FeatureRequest;
}

export const PAGE_SIZE = 500;
const MAX_PAGE_COUNT = 10;

/** The syntax that CQL, CQL2 text and the ArcGIS `where` clause share. */
export function formatSqlFilter(filter: AttributeFilter): string {
  return Object.entries(filter)
    .map(([name, value]) =>
      typeof value === 'number' ? `${name}=${value}` : `${name}='${value.replaceAll("'", "''")}'`,
    )
    .join(' AND ');
}

export function isLastPage(
  { paging }: FeatureRequest,
  { features, isPartial }: FeaturePage,
): boolean {
  return !isPartial && features.length < (paging?.pageSize ?? Infinity);
}

function createNextRequest(
  request: FeatureRequest,
  { nextUrl }: FeaturePage,
  offset: number,
): FeatureRequest {
  const { query, paging } = request;
  if (paging) {
    return { ...request, query: { ...query, [paging.offsetParameter]: offset } };
  }
  // A `next` link may name another host, even localhost, so only its query is used.
  const nextQuery = new URLSearchParams(nextUrl?.split('?')[1]);
  return { ...request, query: { ...query, ...Object.fromEntries(nextQuery) } };
}

/** Rejects with `source-unavailable` rather than resolving to an incomplete result. */
export async function fetchAllFeatures(
  firstRequest: FeatureRequest,
  fetchPage: (request: FeatureRequest) => Promise<FeaturePage>,
): Promise<Feature[]> {
  let features: Feature[] = [];
  let request: FeatureRequest | null = firstRequest;
  for (let pageCount = 0; request; pageCount += 1) {
    if (pageCount === MAX_PAGE_COUNT) {
      throw new AppError('source-unavailable', `result exceeds maxPageCount=${MAX_PAGE_COUNT}`);
    }
    const page = await fetchPage(request);
    features = features.concat(page.features);
    request = isLastPage(request, page) ? null : createNextRequest(request, page, features.length);
  }
  return features;
}
