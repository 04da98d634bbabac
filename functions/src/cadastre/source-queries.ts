import { AppError } from '@/domain/errors/app-error';
import type { ReadGridFile } from '@/domain/geodesy/grid-converter';
import {
  computeBoundingBox,
  computePointsBoundingBox,
  expandBoundingBox,
  mergeBoundingBoxes,
} from '@/domain/geometry/bounding-box';
import type { BoundingBox, LatLon, Ring } from '@/domain/geometry/geometry-types';
import type { FeaturePage } from '../../../src/domain/formats/feature';
import { parseFeatures } from '../formats/parse-features';
import { fetchAllFeatures, type FeatureRequest } from '../protocols/feature-query';
import type { UpstreamClient } from '../upstream/upstream-client';
import type { UpstreamSource } from '../upstream/upstream-source';
import type { CadastreParcel, ParcelAttributes } from './cadastre';
import type { CadastreSource } from './cadastre-source';
import { projectBox } from './planar-box';
import { readParcels, type ParcelList } from './read-parcels';

export interface SourceConnection {
  source: CadastreSource;
  client: UpstreamClient;
  readGridFile: ReadGridFile;
}

const POINT_MARGIN_M = 10;
const PART_MARGIN_M = 1;
/** The parts of a parcel can be far apart. Up to this many are queried one by one. */
const MAX_PART_QUERY_COUNT = 8;

function fetchPage(
  { source, client }: SourceConnection,
  request: FeatureRequest,
  upstreamSource: UpstreamSource = source,
): Promise<FeaturePage> {
  return client.sendRequest(upstreamSource, request, (bytes) => {
    const page = source.parsePage(bytes.toString());
    // Throws for features that are not parcels, so that the client does not cache them.
    readParcels(source, page.features);
    return page;
  });
}

async function fetchParcels(
  connection: SourceConnection,
  request: FeatureRequest,
  upstreamSource?: UpstreamSource,
): Promise<ParcelList> {
  const { features } = await fetchPage(connection, request, upstreamSource);
  return readParcels(connection.source, features);
}

/** Resolves to null if the source has no box query, or `box` is outside its grid. */
async function createBoxRequest(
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

export async function queryBoxes(
  connection: SourceConnection,
  boxes: BoundingBox[],
): Promise<ParcelList> {
  const { source } = connection;
  const featureLists = await Promise.all(
    boxes.map(async (box) => {
      const firstRequest = await createBoxRequest(connection, box);
      return firstRequest
        ? fetchAllFeatures(firstRequest, (request) =>
            fetchPage(connection, request, source.layerSource),
          )
        : [];
    }),
  );
  return readParcels(source, featureLists.flat());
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
  const { source } = connection;
  const box = expandBoundingBox(computePointsBoundingBox([point]), POINT_MARGIN_M);
  const request = source.createPointRequest?.(point) ?? (await createBoxRequest(connection, box));
  if (!request) {
    throw new AppError('region-not-covered', `point is outside the grid of sourceId=${source.id}`);
  }
  return fetchParcels(connection, request);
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
  const { features } = await connection.client.sendRequest(
    geocoder.source,
    geocoder.createRequest(identifier),
    (bytes) => parseFeatures(bytes.toString()),
  );
  return queryAroundParts(
    connection,
    features.flatMap(({ geometry }) => geometry?.coordinates ?? []),
  );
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
  return client.sendRequest(details.source, details.createRequest(parcel), (bytes) =>
    details.parseResponse(bytes.toString()),
  );
}
