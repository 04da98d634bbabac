import type { CountryCode } from '@/domain/country/country-code';
import type { BoundingBox, LatLon, Outline, Position } from '@/domain/geometry/geometry-types';
import type { Parcel } from '@/domain/parcel/parcel';
import type { Requester } from '../upstream/requester';

/** What a source records about a parcel, besides its outline. */
export type ParcelAttributes = Pick<
  Parcel,
  'inspireId' | 'nationalReference' | 'locality' | 'registeredAreaM2' | 'landUse' | 'dataDate'
>;

/** `geometry` and `boundingBox` are in longitude and latitude. */
export interface CadastreParcel extends ParcelAttributes, Outline {
  countryCode: CountryCode;
  sourceId: string;
  boundingBox: BoundingBox;
  /** False where the source can find this parcel again only by a point. */
  hasIdLookup: boolean;
}

/** Parcel boundaries without identifiers. */
export interface BoundaryLines {
  /** Open or closed paths in degrees. */
  lines: Position[][];
  /** The sources of `lines`, for their attribution. */
  sourceIds: string[];
}

/**
 * The parcels of every country. No match is an empty list. A failed source rejects with
 * `source-unavailable`, and a location that no source covers with `region-not-covered`.
 */
export interface Cadastre {
  /** Every parcel that contains `point`; titles can overlap. */
  findParcelsAtPoint(
    countryCode: CountryCode,
    point: LatLon,
    requester?: Requester,
  ): Promise<CadastreParcel[]>;
  /** `text` is an INSPIRE ID or a national reference. May reject with `id-search-unsupported`. */
  findParcelsById(
    countryCode: CountryCode,
    text: string,
    requester?: Requester,
  ): Promise<CadastreParcel[]>;
  /**
   * Every line whose bounding box intersects `box` (degrees, at most about 1 km across), unclipped.
   * There are none where no source has a box query.
   */
  findLinesInBox(
    countryCode: CountryCode,
    box: BoundingBox,
    requester?: Requester,
  ): Promise<BoundaryLines>;
  /**
   * Every parcel that touches or overlaps `parcel`, and possibly others and itself. Resolves to
   * null if its source has no such query.
   */
  findParcelsAround(
    parcel: CadastreParcel,
    requester?: Requester,
  ): Promise<CadastreParcel[] | null>;
}
