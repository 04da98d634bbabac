import type { CountryCode } from '@/domain/country/country-code';
import { AppError } from '@/domain/errors/app-error';
import {
  computeBoundingBox,
  computePointsBoundingBox,
  doBoundingBoxesIntersect,
} from '@/domain/geometry/bounding-box';
import type { BoundingBox, LatLon, Position } from '@/domain/geometry/geometry-types';
import { isPointInOutline } from '@/domain/geometry/point-in-outline';
import { normalizeParcelIdentifier } from '@/domain/parcel/parcel-identifiers';
import { isUnsentRequestError } from '../upstream/host-queue';
import type { Requester } from '../upstream/requester';
import type { Cadastre, CadastreParcel } from './cadastre';
import { isInCoverageGap } from './coverage-gaps';
import { findFirstMatch } from './find-first-match';
import type { ParcelProvider } from './parcel-provider';

type ProviderQuery<Match> = (provider: ParcelProvider) => Promise<Match[]>;

function hasIdentifier(parcel: CadastreParcel, identifier: string): boolean {
  return [parcel.inspireId, parcel.nationalReference ?? ''].some(
    (text) => normalizeParcelIdentifier(text, parcel.countryCode) === identifier,
  );
}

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

async function findLines(
  provider: ParcelProvider,
  box: BoundingBox,
  requester?: Requester,
): Promise<Position[][]> {
  const lines = provider.findLinesInBox
    ? await provider.findLinesInBox(box)
    : (await provider.findInBox(box, requester)).flatMap(({ geometry }) =>
        geometry.coordinates.flat(),
      );
  return lines.filter((line) => doBoundingBoxesIntersect(computeBoundingBox(line), box));
}

/** Coverage boxes overlap widely, so a source's failure counts only if no other has a match. */
async function findInGroup<Match>(
  group: ParcelProvider[],
  findMatches: ProviderQuery<Match>,
): Promise<Match[]> {
  const results = await Promise.allSettled(group.map(findMatches));
  const matches = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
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

  function findInBox<Match>(
    countryCode: CountryCode,
    box: BoundingBox,
    findMatches: ProviderQuery<Match>,
  ): Promise<Match[]> {
    return findFirstMatch(
      groupProviders(listCoveringProviders(countryCode, box)),
      (group) => findInGroup(group, findMatches),
      'region-not-covered',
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
          return candidates && candidates.filter((parcel) => hasIdentifier(parcel, identifier));
        },
        'id-search-unsupported',
      );
    },

    findParcelsInBox: (countryCode, box, requester) =>
      findInBox(countryCode, box, async (provider) => {
        const parcels = await provider.findInBox(box, requester);
        return parcels.filter(({ boundingBox }) => doBoundingBoxesIntersect(boundingBox, box));
      }),

    async findLinesInBox(countryCode, box, requester) {
      const matches = await findInBox(countryCode, box, async (provider) => {
        const lines = await findLines(provider, box, requester);
        return lines.length > 0 ? [{ lines, sourceId: provider.sourceId }] : [];
      });
      return {
        lines: matches.flatMap(({ lines }) => lines),
        sourceIds: matches.map(({ sourceId }) => sourceId),
      };
    },

    async findParcelsAround(parcel, requester) {
      const provider = providers.find(({ sourceId }) => sourceId === parcel.sourceId);
      return provider ? provider.findAround(parcel, requester) : null;
    },
  };
}
