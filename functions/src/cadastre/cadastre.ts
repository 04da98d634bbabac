import type { CountryCode } from '@/domain/country/country-code';
import type { BoundingBox, LatLon } from '@/domain/geometry/geometry-types';
import type { Outline } from '@/domain/geometry/geometry-types';
import type { Parcel } from '@/domain/parcel/parcel';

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

/**
 * The parcels of every country. No match is an empty list. A failed source rejects with
 * `source-unavailable`, and a location that no source covers with `region-not-covered`.
 * `clientKey` names the client whose share of a source's request budget is charged.
 */
export interface Cadastre {
  /** Every parcel that contains `point`; titles can overlap. */
  findParcelsAtPoint(
    countryCode: CountryCode,
    point: LatLon,
    clientKey?: string,
  ): Promise<CadastreParcel[]>;
  /** `text` is an INSPIRE ID or a national reference. May reject with `id-search-unsupported`. */
  findParcelsById(
    countryCode: CountryCode,
    text: string,
    clientKey?: string,
  ): Promise<CadastreParcel[]>;
  /**
   * Every parcel whose bounding box intersects `box` (degrees, at most about 1 km across).
   * Resolves to an empty list where no source has a box query.
   */
  findParcelsInBox(countryCode: CountryCode, box: BoundingBox): Promise<CadastreParcel[]>;
  /** The parcels that share a length of boundary with `parcel`, or null if its source cannot tell. */
  findNeighbours(parcel: CadastreParcel, clientKey?: string): Promise<CadastreParcel[] | null>;
}
