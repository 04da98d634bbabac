import type { ParcelQuery } from '@/domain/api/parcel-endpoints';
import { deduplicateBy } from '@/domain/collections';
import type { CountryCode } from '@/domain/country/country-code';
import { findCountriesNearPoint } from '@/domain/country/find-country';
import { AppError, applyFallback } from '@/domain/errors/app-error';
import { assertLimit } from '@/domain/errors/assert-limit';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { measureOutline } from '@/domain/geometry/measure-outline';
import { countVertices } from '@/domain/geometry/positions';
import { LIMITS } from '@/domain/limits';
import type { Parcel, ParcelSummary } from '@/domain/parcel/parcel';
import type { Dependencies } from '../dependencies';
import { applyTimeout, runWithDeadline } from '../upstream/deadline';
import type { Requester } from '../upstream/requester';
import { findNeighbours } from './adjacency';
import type { Cadastre, CadastreParcel } from './cadastre';
import { findFirstMatch } from './find-first-match';
import { findOverlappingParcels } from './overlaps';
import { summarizeParcel } from './summarize-parcel';

/** A lookup can query several sources in sequence, and must end before the app's 20 s timeout. */
const LOOKUP_TIMEOUT_MS = 17_000;

type LookupContext = Pick<Dependencies, 'cadastre' | 'localitySource' | 'clock'>;

interface NearbyResult {
  neighbourStatus: Parcel['neighbourStatus'];
  nearbyParcels: CadastreParcel[];
}

interface LookupResult extends NearbyResult {
  parcel: CadastreParcel;
  /** The other titles that contain the point of the query. */
  parcelsAtPoint: CadastreParcel[];
}

function sortByArea(parcels: CadastreParcel[]): CadastreParcel[] {
  return parcels
    .map((parcel) => ({ parcel, areaM2: measureOutline(parcel).areaM2 }))
    .sort(
      (first, second) =>
        first.areaM2 - second.areaM2 ||
        first.parcel.inspireId.localeCompare(second.parcel.inspireId),
    )
    .map(({ parcel }) => parcel);
}

function listDistinctParcels(parcels: CadastreParcel[]): CadastreParcel[] {
  return deduplicateBy(parcels, ({ inspireId }) => inspireId);
}

/** Smallest first. Country polygons are generalised, so each nearby country is a candidate. */
async function findParcelsAtPoint(
  cadastre: Cadastre,
  point: LatLon,
  requester: Requester,
): Promise<CadastreParcel[]> {
  const parcels = await findFirstMatch(
    findCountriesNearPoint(point),
    (countryCode) => cadastre.findParcelsAtPoint(countryCode, point, requester),
    'region-not-covered',
  );
  if (parcels.length === 0) {
    throw new AppError('parcel-not-found', 'no parcel contains point');
  }
  return sortByArea(parcels);
}

/** The parcel, followed by the other titles at `lookupPoint`. */
async function findParcelsById(
  cadastre: Cadastre,
  { countryCode, inspireId, lookupPoint }: Extract<ParcelQuery, { kind: 'id' }>,
  requester: Requester,
): Promise<CadastreParcel[]> {
  const parcels = lookupPoint
    ? await cadastre.findParcelsAtPoint(countryCode, lookupPoint, requester)
    : await cadastre.findParcelsById(countryCode, inspireId, requester);
  // A national reference opens a parcel only if it is unambiguous.
  const isOnlyMatch = !lookupPoint && parcels.length === 1;
  const parcel = isOnlyMatch ? parcels[0] : parcels.find((match) => match.inspireId === inspireId);
  if (!parcel) {
    throw new AppError('parcel-id-not-found', `inspireId is unknown in countryCode=${countryCode}`);
  }
  return [parcel, ...(lookupPoint ? parcels.filter((other) => other !== parcel) : [])];
}

/** A failed neighbour query does not withhold the parcel itself. */
function loadNearbyParcels(query: Promise<CadastreParcel[] | null>): Promise<NearbyResult> {
  const loading = query.then((nearbyParcels): NearbyResult => ({
    neighbourStatus: nearbyParcels ? 'complete' : 'unsupported',
    nearbyParcels: nearbyParcels ?? [],
  }));
  return applyFallback(loading, { neighbourStatus: 'unavailable', nearbyParcels: [] });
}

function findParcelWithNeighbours(
  cadastre: Cadastre,
  query: ParcelQuery,
  requester: Requester,
): Promise<LookupResult> {
  return runWithDeadline(LOOKUP_TIMEOUT_MS, async (deadline) => {
    const matches =
      query.kind === 'point'
        ? findParcelsAtPoint(cadastre, query.point, requester)
        : findParcelsById(cadastre, query, requester);
    const [parcel, ...parcelsAtPoint] = await Promise.race([matches, deadline]);
    if (query.kind === 'point' && parcel.inspireId === query.knownId) {
      throw new AppError('parcel-unchanged', 'the parcel at point has knownId');
    }
    const vertexCount = countVertices(parcel.geometry);
    assertLimit('parcel-too-large', 'vertexCount', vertexCount, LIMITS.parcelVertexCount);
    const nearbyQuery = Promise.race([cadastre.findParcelsAround(parcel, requester), deadline]);
    return { parcel, parcelsAtPoint, ...(await loadNearbyParcels(nearbyQuery)) };
  });
}

export async function lookUpParcel(
  { cadastre, localitySource, clock }: LookupContext,
  query: ParcelQuery,
  requester: Requester,
): Promise<Parcel> {
  const { parcel, parcelsAtPoint, neighbourStatus, nearbyParcels } = await findParcelWithNeighbours(
    cadastre,
    query,
    requester,
  );
  const overlappingParcels = sortByArea(
    listDistinctParcels([...findOverlappingParcels(parcel, nearbyParcels), ...parcelsAtPoint]),
  );
  const neighbours = findNeighbours(parcel, nearbyParcels);
  const sharedBoundaries = new Map(
    neighbours.map((neighbour) => [neighbour.parcel.inspireId, neighbour.sharedBoundary]),
  );
  const relatedParcels = listDistinctParcels([
    ...overlappingParcels,
    ...neighbours.map((neighbour) => neighbour.parcel),
  ]);
  const { hasIdLookup, boundingBox, ...sourceFields } = parcel;
  return {
    ...sourceFields,
    ...(await summarizeParcel(localitySource, parcel)),
    perimeterM: measureOutline(parcel).perimeterM,
    neighbourStatus,
    neighbourIds: [...sharedBoundaries.keys()].sort(),
    overlappingIds: overlappingParcels.map(({ inspireId }) => inspireId),
    hasAllOverlaps: neighbourStatus === 'complete',
    relatedParcels: await Promise.all(
      relatedParcels.map(async (related) => ({
        ...(await summarizeParcel(localitySource, related)),
        sharedBoundary: sharedBoundaries.get(related.inspireId),
      })),
    ),
    fetchedAt: clock.now(),
  };
}

export async function searchParcels(
  { cadastre, localitySource }: LookupContext,
  { countryCode, text }: { countryCode: CountryCode; text: string },
  requester: Requester,
): Promise<ParcelSummary[]> {
  const matches = await applyTimeout(
    cadastre.findParcelsById(countryCode, text, requester),
    LOOKUP_TIMEOUT_MS,
  );
  return Promise.all(matches.map((match) => summarizeParcel(localitySource, match)));
}
