import type { CountryCode } from '@/domain/country/country-code';
import { AppError } from '@/domain/errors/app-error';
import {
  computeBoundingBox,
  computePointsBoundingBox,
  doBoundingBoxesIntersect,
} from '@/domain/geometry/bounding-box';
import type { BoundingBox, LatLon } from '@/domain/geometry/geometry-types';
import { isPointInOutline } from '@/domain/geometry/point-in-outline';
import {
  matchesParcelIdentifier,
  normalizeParcelIdentifier,
} from '@/domain/parcel/parcel-identifiers';
import { isUnsentRequestError } from '../upstream/host-queue';
import type { Requester } from '../upstream/requester';
import type { BoundaryLines, Cadastre, CadastreParcel } from './cadastre';
import { isInCoverageGap } from './coverage-gaps';
import { findFirstMatch } from './find-first-match';
import type { ParcelProvider } from './parcel-provider';

async function findAtPoint(
  provider: ParcelProvider,
  point: LatLon,
  requester?: Requester,
): Promise<CadastreParcel[]> {
  const { countryCode, isCoverageReported } = provider;
  const candidates = await provider.findAtPoint(point, requester);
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

/** Coverage boxes overlap widely, so a source's failure counts only if no other has a line. */
async function findInBox(
  group: ParcelProvider[],
  box: BoundingBox,
  requester?: Requester,
): Promise<BoundaryLines[]> {
  const results = await Promise.allSettled(
    group.map(async (provider) => ({
      sourceIds: [provider.sourceId],
      lines: (await provider.findLinesInBox(box, requester)).filter((line) =>
        doBoundingBoxesIntersect(computeBoundingBox(line), box),
      ),
    })),
  );
  const matches = results
    .flatMap((result) => (result.status === 'fulfilled' ? result.value : []))
    .filter(({ lines }) => lines.length > 0);
  const errors = results.flatMap((result) => (result.status === 'rejected' ? result.reason : []));
  const error = matches.length === 0 ? errors[0] : errors.find(isUnsentRequestError);
  if (error) {
    throw error;
  }
  return matches;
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
    findParcelsAtPoint: (countryCode, point, requester) =>
      findFirstMatch(
        listCoveringProviders(countryCode, computePointsBoundingBox([point])),
        (provider) => findAtPoint(provider, point, requester),
        'region-not-covered',
      ),

    async findParcelsById(countryCode, text, requester) {
      const identifier = normalizeParcelIdentifier(text, countryCode);
      if (identifier === null) {
        return [];
      }
      return findFirstMatch(
        listProviders(countryCode),
        async (provider) => {
          const candidates = await provider.findById(identifier, requester);
          return (
            candidates && candidates.filter((parcel) => matchesParcelIdentifier(parcel, identifier))
          );
        },
        'id-search-unsupported',
      );
    },

    async findLinesInBox(countryCode, box, requester) {
      const matches = await findFirstMatch(
        groupProviders(listCoveringProviders(countryCode, box)),
        (group) => findInBox(group, box, requester),
        'region-not-covered',
      );
      return {
        lines: matches.flatMap(({ lines }) => lines),
        sourceIds: matches.flatMap(({ sourceIds }) => sourceIds),
      };
    },

    async findParcelsAround(parcel, requester) {
      const provider = providers.find(({ sourceId }) => sourceId === parcel.sourceId);
      return provider ? provider.findAround(parcel, requester) : null;
    },
  };
}
