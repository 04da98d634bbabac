import type { CountryCode } from '@/domain/country/country-code';
import { AppError } from '@/domain/errors/app-error';
import { computePointsBoundingBox, doBoundingBoxesIntersect } from '@/domain/geometry/bounding-box';
import type { BoundingBox, LatLon } from '@/domain/geometry/geometry-types';
import { isPointInOutline } from '@/domain/geometry/point-in-outline';
import { normalizeParcelIdentifier } from '@/domain/parcel/parcel-identifiers';
import { findAdjacentParcels } from './adjacency';
import type { Cadastre, CadastreParcel } from './cadastre';
import { isInCoverageGap } from './coverage-gaps';
import { findFirstMatch } from './find-first-match';
import type { ParcelProvider } from './parcel-provider';

function hasIdentifier(parcel: CadastreParcel, identifier: string): boolean {
  return [parcel.inspireId, parcel.nationalReference ?? ''].some(
    (text) => normalizeParcelIdentifier(text, parcel.countryCode) === identifier,
  );
}

async function findAtPoint(
  provider: ParcelProvider,
  point: LatLon,
  clientKey?: string,
): Promise<CadastreParcel[]> {
  const { countryCode, isCoverageReported } = provider;
  const candidates = await provider.findAtPoint(point, clientKey);
  const parcels = candidates.filter((parcel) => isPointInOutline(point, parcel));
  if (parcels.length === 0 && !isCoverageReported && isInCoverageGap(countryCode, point)) {
    throw new AppError('region-not-covered', `point is in a gap of countryCode=${countryCode}`);
  }
  return parcels;
}

/** Nationwide providers are alternatives. Regional ones form one group, as a box can span several. */
function groupProviders(providers: ParcelProvider[]): ParcelProvider[][] {
  return [
    ...providers.filter(({ coverage }) => !coverage).map((provider) => [provider]),
    providers.filter(({ coverage }) => coverage),
  ];
}

/** Coverage boxes overlap widely, so a failure counts only if no provider has a parcel in `box`. */
async function findInBox(group: ParcelProvider[], box: BoundingBox): Promise<CadastreParcel[]> {
  const results = await Promise.allSettled(group.map((provider) => provider.findInBox(box)));
  const parcels = results
    .flatMap((result) => (result.status === 'fulfilled' ? result.value : []))
    .filter(({ boundingBox }) => doBoundingBoxesIntersect(boundingBox, box));
  const failure = results.find((result) => result.status === 'rejected');
  if (parcels.length === 0 && failure) {
    throw failure.reason;
  }
  return parcels;
}

/**
 * `providers` are in order of preference. Every result is checked against its query, because a
 * server that ignores a filter returns arbitrary parcels.
 */
export function combineProviders(providers: readonly ParcelProvider[]): Cadastre {
  function listProviders(countryCode: CountryCode): ParcelProvider[] {
    return providers.filter((provider) => provider.countryCode === countryCode);
  }

  function listCoveringProviders(countryCode: CountryCode, box: BoundingBox): ParcelProvider[] {
    return listProviders(countryCode).filter(
      ({ coverage }) => coverage?.some((area) => doBoundingBoxesIntersect(area, box)) ?? true,
    );
  }

  return {
    findParcelsAtPoint: (countryCode, point, clientKey) =>
      findFirstMatch(
        listCoveringProviders(countryCode, computePointsBoundingBox([point])),
        (provider) => findAtPoint(provider, point, clientKey),
        'region-not-covered',
      ),

    async findParcelsById(countryCode, text, clientKey) {
      const identifier = normalizeParcelIdentifier(text, countryCode);
      if (identifier === null) {
        return [];
      }
      return findFirstMatch(
        listProviders(countryCode),
        async (provider) => {
          const candidates = await provider.findById(identifier, clientKey);
          return candidates && candidates.filter((parcel) => hasIdentifier(parcel, identifier));
        },
        'id-search-unsupported',
      );
    },

    findParcelsInBox: (countryCode, box) =>
      findFirstMatch(
        groupProviders(listCoveringProviders(countryCode, box)),
        (group) => findInBox(group, box),
        'region-not-covered',
      ),

    async findNeighbours(parcel, clientKey) {
      const provider = providers.find(({ sourceId }) => sourceId === parcel.sourceId);
      const candidates = await provider?.findAround(parcel, clientKey);
      return candidates ? findAdjacentParcels(parcel, candidates) : null;
    },
  };
}
