import type { ReadGridFile } from '@/domain/geodesy/grid-converter';
import { getIdentifierExample } from '@/domain/parcel/parcel-identifiers';
import type { SourceCheck } from '../upstream/source-check';
import type { UpstreamSource } from '../upstream/upstream-source';
import type { ParcelList } from './read-parcels';
import type { SourceConnection } from './source-connection';
import { convertSourceParcel } from './source-parcel';
import { queryDetails, queryIdentifier, queryPoint } from './source-queries';
import { cadastreSources } from './sources';

type Check = (connection: SourceConnection) => Promise<string>;

async function describeParcels(
  { source, readGridFile }: SourceConnection,
  list: ParcelList | null,
): Promise<string> {
  const parcel = list?.parcels[0];
  if (!parcel) {
    throw new Error('expected a parcel, got parcelCount=0');
  }
  const origin = { sourceId: source.id, countryCode: source.countryCode, hasIdLookup: false };
  const { inspireId, epsgCode } = await convertSourceParcel(parcel, origin, readGridFile);
  return `parcel ${inspireId} in EPSG:${epsgCode}`;
}

async function checkPointQuery(connection: SourceConnection): Promise<string> {
  return describeParcels(connection, await queryPoint(connection, connection.source.checkPoint));
}

async function checkGeocoder(connection: SourceConnection): Promise<string> {
  const identifier = getIdentifierExample(connection.source.countryCode);
  return describeParcels(connection, await queryIdentifier(connection, identifier));
}

async function checkDetails(connection: SourceConnection): Promise<string> {
  const identifier = getIdentifierExample(connection.source.countryCode);
  const details = await queryDetails(connection, {
    inspireId: identifier,
    nationalReference: identifier,
  });
  return `details ${JSON.stringify(details)}`;
}

/** One check for each service that a cadastre source uses. */
export function listCadastreSourceChecks(readGridFile: ReadGridFile): SourceCheck[] {
  return cadastreSources.flatMap((source) => {
    const createChecks = (service: UpstreamSource | undefined, check: Check): SourceCheck[] =>
      service
        ? [{ source: service, runCheck: (client) => check({ source, client, readGridFile }) }]
        : [];
    return [
      ...createChecks(source, checkPointQuery),
      ...createChecks(source.geocoder?.source, checkGeocoder),
      ...createChecks(source.details?.source, checkDetails),
    ];
  });
}
