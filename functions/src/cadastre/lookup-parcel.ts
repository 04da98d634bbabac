import type { ParcelQuery } from '@/domain/api/parcel-endpoints';
import type { CountryCode } from '@/domain/country/country-code';
import { findCountriesNearPoint } from '@/domain/country/find-country';
import { AppError } from '@/domain/errors/app-error';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { measureOutline } from '@/domain/geometry/measure-outline';
import { countVertices } from '@/domain/geometry/positions';
import { LIMITS } from '@/domain/limits';
import type { Parcel, ParcelSummary } from '@/domain/parcel/parcel';
import type { Dependencies } from '../dependencies';
import { applyTimeout, runWithDeadline } from '../upstream/deadline';
import type { Cadastre, CadastreParcel } from './cadastre';
import { findFirstMatch } from './find-first-match';
import { summarizeParcel } from './summarize-parcel';

/** A lookup can query several sources in sequence, and must end before the app's 20 s timeout. */
const LOOKUP_TIMEOUT_MS = 17_000;

type LookupContext = Pick<Dependencies, 'cadastre' | 'localitySource' | 'clock'>;

interface NeighbourResult {
  neighbourStatus: Parcel['neighbourStatus'];
  neighbours: CadastreParcel[];
}

interface LookupResult extends NeighbourResult {
  parcel: CadastreParcel;
  overlappingParcels: CadastreParcel[];
}

/** Smallest first. Country polygons are generalised, so each nearby country is a candidate. */
async function findParcelsAtPoint(
  cadastre: Cadastre,
  point: LatLon,
  clientKey: string,
): Promise<CadastreParcel[]> {
  const parcels = await findFirstMatch(
    findCountriesNearPoint(point),
    (countryCode) => cadastre.findParcelsAtPoint(countryCode, point, clientKey),
    'region-not-covered',
  );
  if (parcels.length === 0) {
    throw new AppError('parcel-not-found', 'no parcel contains point');
  }
  return parcels.sort(
    (first, second) =>
      measureOutline(first).areaM2 - measureOutline(second).areaM2 ||
      first.inspireId.localeCompare(second.inspireId),
  );
}

async function findParcelById(
  cadastre: Cadastre,
  { countryCode, inspireId, lookupPoint }: Extract<ParcelQuery, { kind: 'id' }>,
  clientKey: string,
): Promise<CadastreParcel> {
  const parcels = lookupPoint
    ? await cadastre.findParcelsAtPoint(countryCode, lookupPoint, clientKey)
    : await cadastre.findParcelsById(countryCode, inspireId, clientKey);
  // A national reference opens a parcel only if it is unambiguous.
  const isOnlyMatch = !lookupPoint && parcels.length === 1;
  const parcel = isOnlyMatch ? parcels[0] : parcels.find((match) => match.inspireId === inspireId);
  if (!parcel) {
    throw new AppError('parcel-id-not-found', `inspireId is unknown in countryCode=${countryCode}`);
  }
  return parcel;
}

async function findQueryMatches(
  cadastre: Cadastre,
  query: ParcelQuery,
  clientKey: string,
): Promise<CadastreParcel[]> {
  return query.kind === 'point'
    ? findParcelsAtPoint(cadastre, query.point, clientKey)
    : [await findParcelById(cadastre, query, clientKey)];
}

function assertVertexCount({ geometry }: CadastreParcel): void {
  const vertexCount = countVertices(geometry);
  const limit = LIMITS.parcelVertexCount;
  if (vertexCount > limit) {
    throw new AppError('parcel-too-large', `vertexCount=${vertexCount} exceeds limit=${limit}`, {
      details: { limit },
    });
  }
}

/** A failed neighbour query does not withhold the parcel itself. */
async function settleNeighbours(query: Promise<CadastreParcel[] | null>): Promise<NeighbourResult> {
  try {
    const neighbours = await query;
    return {
      neighbourStatus: neighbours ? 'complete' : 'unsupported',
      neighbours: neighbours ?? [],
    };
  } catch (error) {
    if (error instanceof AppError) {
      return { neighbourStatus: 'unavailable', neighbours: [] };
    }
    throw error;
  }
}

function findParcelWithNeighbours(
  cadastre: Cadastre,
  query: ParcelQuery,
  clientKey: string,
): Promise<LookupResult> {
  return runWithDeadline(LOOKUP_TIMEOUT_MS, async (deadline) => {
    const [parcel, ...overlappingParcels] = await Promise.race([
      findQueryMatches(cadastre, query, clientKey),
      deadline,
    ]);
    assertVertexCount(parcel);
    const neighbourQuery = Promise.race([cadastre.findNeighbours(parcel, clientKey), deadline]);
    return { parcel, overlappingParcels, ...(await settleNeighbours(neighbourQuery)) };
  });
}

export async function lookUpParcel(
  { cadastre, localitySource, clock }: LookupContext,
  query: ParcelQuery,
  clientKey: string,
): Promise<Parcel> {
  const { parcel, overlappingParcels, neighbourStatus, neighbours } =
    await findParcelWithNeighbours(cadastre, query, clientKey);
  const relatedById = new Map(
    [...overlappingParcels, ...neighbours].map((related) => [related.inspireId, related]),
  );
  const { hasIdLookup, boundingBox, ...sourceFields } = parcel;
  return {
    ...sourceFields,
    ...(await summarizeParcel(localitySource, parcel)),
    perimeterM: measureOutline(parcel).perimeterM,
    neighbourStatus,
    neighbourIds: neighbours.map(({ inspireId }) => inspireId).sort(),
    overlappingIds: overlappingParcels.map(({ inspireId }) => inspireId),
    relatedParcels: await Promise.all(
      [...relatedById.values()].map((related) => summarizeParcel(localitySource, related)),
    ),
    fetchedAt: clock.now(),
  };
}

export async function searchParcels(
  { cadastre, localitySource }: LookupContext,
  { countryCode, text }: { countryCode: CountryCode; text: string },
  clientKey: string,
): Promise<ParcelSummary[]> {
  const matches = await applyTimeout(
    cadastre.findParcelsById(countryCode, text, clientKey),
    LOOKUP_TIMEOUT_MS,
  );
  return Promise.all(matches.map((match) => summarizeParcel(localitySource, match)));
}
