import { AppError } from '@/domain/errors/app-error';
import {
  computeBoundingBox,
  computePointsBoundingBox,
  expandBoundingBox,
  mergeBoundingBoxes,
} from '@/domain/geometry/bounding-box';
import type { BoundingBox, LatLon, Ring } from '@/domain/geometry/geometry-types';
import { parseFeatures } from '../formats/parse-features';
import type { FeatureRequest } from '../protocols/feature-query';
import { fetchText } from '../upstream/fetch-text';
import { createBoxRequest, fetchBoxFeatures, retryEmptyResult } from './box-query';
import type { CadastreParcel, ParcelAttributes } from './cadastre';
import { readParcels, type ParcelList } from './read-parcels';
import { fetchPage, type SourceConnection } from './source-connection';

const POINT_MARGIN_M = 10;
const PART_MARGIN_M = 1;
/** The parts of a parcel can be far apart. Up to this many are queried one by one. */
const MAX_PART_QUERY_COUNT = 8;

async function fetchParcels(
  connection: SourceConnection,
  request: FeatureRequest,
): Promise<ParcelList> {
  const { features } = await fetchPage(connection, request);
  return readParcels(connection.source, features);
}

/** An empty result that may be false is a failure, so that it becomes no tile or neighbour list. */
export async function queryBoxes(
  connection: SourceConnection,
  boxes: BoundingBox[],
): Promise<ParcelList> {
  const { source } = connection;
  const features = (
    await Promise.all(boxes.map((box) => fetchBoxFeatures(connection, box)))
  ).flat();
  if (features.length === 0 && source.hasFalseEmptyResults) {
    throw new AppError('source-unavailable', `sourceId=${source.id} keeps sending empty results`);
  }
  return readParcels(source, features);
}

function queryAroundParts(connection: SourceConnection, parts: Ring[][]): Promise<ParcelList> {
  const boxes = parts.map(([ring]) => expandBoundingBox(computeBoundingBox(ring), PART_MARGIN_M));
  return queryBoxes(
    connection,
    boxes.length > MAX_PART_QUERY_COUNT ? [mergeBoundingBoxes(boxes)] : boxes,
  );
}

/** The result can include parcels near `point`. */
export async function queryPoint(connection: SourceConnection, point: LatLon): Promise<ParcelList> {
  const { source, readGridFile } = connection;
  if (source.createPointRequest) {
    const sourcePoint = (await source.convertPoint?.(point, readGridFile)) ?? point;
    return fetchParcels(connection, source.createPointRequest(sourcePoint));
  }
  const pointBox = expandBoundingBox(computePointsBoundingBox([point]), POINT_MARGIN_M);
  const features = await retryEmptyResult(connection, pointBox, async (box) => {
    const request = await createBoxRequest(connection, box);
    if (!request) {
      throw new AppError(
        'region-not-covered',
        `point is outside the grid of sourceId=${source.id}`,
      );
    }
    return (await fetchPage(connection, request)).features;
  });
  return readParcels(source, features);
}

/** Resolves to null if the source cannot search for `identifier`. */
export async function queryIdentifier(
  connection: SourceConnection,
  identifier: string,
): Promise<ParcelList | null> {
  const { createIdRequest, geocoder } = connection.source;
  const request = createIdRequest?.(identifier);
  if (request) {
    return fetchParcels(connection, request);
  }
  if (!geocoder) {
    return null;
  }
  const { features } = await fetchText(
    connection.client,
    geocoder.source,
    geocoder.createRequest(identifier),
    parseFeatures,
  );
  const parts = features.flatMap(({ geometry }) => geometry?.coordinates ?? []);
  return queryAroundParts(connection, parts);
}

/** Resolves to null if the source has neither a neighbour query nor a box query. */
export async function queryAroundParcel(
  connection: SourceConnection,
  parcel: CadastreParcel,
): Promise<ParcelList | null> {
  const { createNeighbourRequest, layer } = connection.source;
  if (createNeighbourRequest) {
    return fetchParcels(connection, createNeighbourRequest(parcel));
  }
  return layer ? queryAroundParts(connection, parcel.geometry.coordinates) : null;
}

export async function queryDetails(
  { source: { details }, client }: SourceConnection,
  parcel: ParcelAttributes,
): Promise<Partial<ParcelAttributes>> {
  if (!details) {
    return {};
  }
  return fetchText(client, details.source, details.createRequest(parcel), details.parseResponse);
}
