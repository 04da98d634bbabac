import type { ReadGridFile } from '@/domain/geodesy/grid-converter';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { isPointInOutline } from '@/domain/geometry/point-in-outline';
import { normalizeParcelIdentifier } from '@/domain/parcel/parcel-identifiers';
import type { UpstreamClient } from '../upstream/upstream-client';
import type { CadastreParcel } from './cadastre';
import type { CadastreSource } from './cadastre-source';
import type { ParcelProvider } from './parcel-provider';
import { requireSupportedParcels } from './read-parcels';
import { convertSourceParcel, type SourceParcel } from './source-parcel';
import {
  queryAroundParcel,
  queryBoxes,
  queryDetails,
  queryIdentifier,
  queryPoint,
  type SourceConnection,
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
  return (
    list && addDetails(connection, await convertParcels(connection, requireSupportedParcels(list)))
  );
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
    requireSupportedParcels(list);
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
  return list && convertParcels(connection, requireSupportedParcels(list));
}

/** Serves the parcels of a public service. */
export function createSourceProvider(
  source: CadastreSource,
  getClient: (clientKey?: string) => UpstreamClient,
  readGridFile: ReadGridFile,
): ParcelProvider {
  const createConnection = (clientKey?: string): SourceConnection => ({
    source,
    client: getClient(clientKey),
    readGridFile,
  });
  return {
    sourceId: source.id,
    countryCode: source.countryCode,
    coverage: source.coverage,
    findAtPoint: (point, clientKey) => findAtPoint(createConnection(clientKey), point),
    findById: (identifier, clientKey) => findById(createConnection(clientKey), identifier),
    findAround: (parcel, clientKey) => findAround(createConnection(clientKey), parcel),
    async findInBox(box) {
      const connection = createConnection();
      return convertParcels(connection, (await queryBoxes(connection, [box])).parcels);
    },
  };
}
