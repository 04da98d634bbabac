import type { CountryCode } from '@/domain/country/country-code';
import { AppError } from '@/domain/errors/app-error';
import { computePointsBoundingBox, doBoundingBoxesIntersect } from '@/domain/geometry/bounding-box';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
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
    async findParcelsAtPoint(countryCode, point, clientKey) {
      const parcels = await findFirstMatch(
        listCoveringProviders(countryCode, computePointsBoundingBox([point])),
        async (provider) => {
          const candidates = await provider.findAtPoint(point, clientKey);
          return candidates.filter((parcel) => isPointInOutline(point, parcel));
        },
        'region-not-covered',
      );
      if (parcels.length === 0 && isInCoverageGap(countryCode, point)) {
        throw new AppError('region-not-covered', `point is in a gap of countryCode=${countryCode}`);
      }
      return parcels;
    },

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

    async findParcelsInBox(countryCode, box) {
      const coveringProviders = listCoveringProviders(countryCode, box);
      if (coveringProviders.length === 0) {
        return [];
      }
      return findFirstMatch(
        coveringProviders,
        async (provider) =>
          (await provider.findInBox(box)).filter(({ boundingBox }) =>
            doBoundingBoxesIntersect(boundingBox, box),
          ),
        'region-not-covered',
      );
    },

    async findNeighbours(parcel, clientKey) {
      const provider = providers.find(({ sourceId }) => sourceId === parcel.sourceId);
      const candidates = await provider?.findAround(parcel, clientKey);
      return candidates ? findAdjacentParcels(parcel, candidates) : null;
    },
  };
}
