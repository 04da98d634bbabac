import { AppError } from '@/domain/errors/app-error';
import type { Feature } from '@/domain/formats/feature';
import { expandBoundingBox } from '@/domain/geometry/bounding-box';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import { fetchAllFeatures, isLastPage, type FeatureRequest } from '../protocols/feature-query';
import { projectBox } from './planar-box';
import { fetchPage, type SourceConnection } from './source-connection';

type BoxFetcher = (box: BoundingBox) => Promise<Feature[]>;

const EMPTY_RESULT_RETRY_COUNT = 2;
const MAX_RETRY_MARGIN_M = 3;
/** Bounds the requests of one query to 64 boxes. */
const MAX_SPLIT_DEPTH = 3;

/** Resolves to null if the source has no box query, or `box` is outside its grid. */
export async function createBoxRequest(
  { source: { layer, countryCode }, readGridFile }: SourceConnection,
  box: BoundingBox,
): Promise<FeatureRequest | null> {
  if (!layer) {
    return null;
  }
  const layerBox = await projectBox(
    box,
    { countryCode, epsgCode: layer.boxEpsgCode },
    readGridFile,
  );
  return layerBox && layer.createBoxRequest(layerBox);
}

/** A source repeats a false empty result for the same URL, so each retry has a random margin. */
export async function retryEmptyResult(
  { source }: SourceConnection,
  box: BoundingBox,
  fetchBox: BoxFetcher,
): Promise<Feature[]> {
  const retryCount = source.hasFalseEmptyResults ? EMPTY_RESULT_RETRY_COUNT : 0;
  let features = await fetchBox(box);
  for (let retryIndex = 0; retryIndex < retryCount && features.length === 0; retryIndex++) {
    features = await fetchBox(expandBoundingBox(box, Math.random() * MAX_RETRY_MARGIN_M));
  }
  return features;
}

function splitIntoQuarters([west, south, east, north]: BoundingBox): BoundingBox[] {
  const [lon, lat] = [(west + east) / 2, (south + north) / 2];
  return [
    [west, south, lon, lat],
    [lon, south, east, lat],
    [west, lat, lon, north],
    [lon, lat, east, north],
  ];
}

/** Every feature in `box` (degrees). One that spans several parts of a split box is repeated. */
export function fetchBoxFeatures(
  connection: SourceConnection,
  box: BoundingBox,
  splitDepth = 0,
): Promise<Feature[]> {
  const { id, layerSource, ignoresPageOffset, maxBoxSizeDeg = Infinity } = connection.source;

  async function fetchQuarters(): Promise<Feature[]> {
    if (splitDepth === MAX_SPLIT_DEPTH) {
      throw new AppError('source-unavailable', `sourceId=${id} exceeds splitDepth=${splitDepth}`);
    }
    const featureLists = await Promise.all(
      splitIntoQuarters(box).map((quarter) =>
        fetchBoxFeatures(connection, quarter, splitDepth + 1),
      ),
    );
    return featureLists.flat();
  }

  async function fetchPages(requestedBox: BoundingBox): Promise<Feature[]> {
    const firstRequest = await createBoxRequest(connection, requestedBox);
    if (!firstRequest) {
      return [];
    }
    if (!ignoresPageOffset) {
      return fetchAllFeatures(firstRequest, (request) =>
        fetchPage(connection, request, layerSource),
      );
    }
    const page = await fetchPage(connection, firstRequest, layerSource);
    return isLastPage(firstRequest, page) ? page.features : fetchQuarters();
  }

  const [west, south, east, north] = box;
  return Math.max(east - west, north - south) > maxBoxSizeDeg
    ? fetchQuarters()
    : retryEmptyResult(connection, box, fetchPages);
}
