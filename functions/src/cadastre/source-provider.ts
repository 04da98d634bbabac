import type { ReadGridFile } from '@/domain/geodesy/grid-converter';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { isPointInOutline } from '@/domain/geometry/point-in-outline';
import { normalizeParcelIdentifier } from '@/domain/parcel/parcel-identifiers';
import type { Requester } from '../upstream/requester';
import { bindRequester, type UpstreamClient } from '../upstream/upstream-client';
import type { CadastreParcel } from './cadastre';
import type { CadastreSource } from './cadastre-source';
import type { ParcelProvider } from './parcel-provider';
import { assertAllSupported, type ParcelList } from './read-parcels';
import type { SourceConnection } from './source-connection';
import { convertSourceParcel, type SourceParcel } from './source-parcel';
import {
  queryAroundParcel,
  queryBoxes,
  queryDetails,
  queryIdentifier,
  queryPoint,
} from './source-queries';

function convertParcels(
  { source, readGridFile }: SourceConnection,
  parcels: SourceParcel[],
): Promise<CadastreParcel[]> {
  const { id: sourceId, countryCode, createIdRequest } = source;
  return Promise.all(
    parcels.map((parcel) => {
      const identifier = normalizeParcelIdentifier(parcel.inspireId, countryCode);
      const hasIdLookup = Boolean(identifier && createIdRequest?.(identifier));
      return convertSourceParcel(parcel, { sourceId, countryCode, hasIdLookup }, readGridFile);
    }),
  );
}

function convertWholeList(
  connection: SourceConnection,
  list: ParcelList,
): Promise<CadastreParcel[]> {
  assertAllSupported(list);
  return convertParcels(connection, list.parcels);
}

/** The details are optional, so a parcel is returned without them if their service fails. */
function addDetails(
  connection: SourceConnection,
  parcels: CadastreParcel[],
): Promise<CadastreParcel[]> {
  return Promise.all(
    parcels.map(async (parcel) => ({
      ...parcel,
      ...(await queryDetails(connection, parcel).catch(() => ({}))),
    })),
  );
}

async function findById(
  connection: SourceConnection,
  identifier: string,
): Promise<CadastreParcel[] | null> {
  const list = await queryIdentifier(connection, identifier);
  return list && addDetails(connection, await convertWholeList(connection, list));
}

async function loadAllParts(
  connection: SourceConnection,
  part: CadastreParcel,
): Promise<CadastreParcel> {
  const parcels = await findById(connection, part.inspireId);
  return parcels?.find(({ inspireId }) => inspireId === part.inspireId) ?? part;
}

async function findAtPoint(connection: SourceConnection, point: LatLon): Promise<CadastreParcel[]> {
  const list = await queryPoint(connection, point);
  const candidates = await convertParcels(connection, list.parcels);
  const parcels = candidates.filter((parcel) => isPointInOutline(point, parcel));
  if (parcels.length === 0) {
    // The point may be in a parcel whose outline could not be read.
    assertAllSupported(list);
  }
  return connection.source.hasFeaturePerPart
    ? Promise.all(parcels.map((parcel) => loadAllParts(connection, parcel)))
    : addDetails(connection, parcels);
}

async function findAround(
  connection: SourceConnection,
  parcel: CadastreParcel,
): Promise<CadastreParcel[] | null> {
  const list = await queryAroundParcel(connection, parcel);
  return list && convertWholeList(connection, list);
}

/** Serves the parcels of a public service. */
export function createSourceProvider(
  source: CadastreSource,
  client: UpstreamClient,
  readGridFile: ReadGridFile,
): ParcelProvider {
  const createConnection = (requester?: Requester): SourceConnection => ({
    source,
    client: bindRequester(client, requester),
    readGridFile,
  });
  return {
    sourceId: source.id,
    countryCode: source.countryCode,
    coverage: source.coverage,
    findAtPoint: (point, requester) => findAtPoint(createConnection(requester), point),
    findById: (identifier, requester) => findById(createConnection(requester), identifier),
    findAround: (parcel, requester) => findAround(createConnection(requester), parcel),
    async findLinesInBox(box, requester) {
      const connection = createConnection(requester);
      const list = await queryBoxes(connection, [box]);
      const parcels = await convertParcels(connection, list.parcels);
      return parcels.flatMap(({ geometry }) => geometry.coordinates.flat());
    },
  };
}
