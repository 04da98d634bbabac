import type { CountryCode } from '@/domain/country/country-code';
import type { BoundingBox, LatLon } from '@/domain/geometry/geometry-types';
import type { CadastreSourceId } from '@/domain/parcel/source-attributions';
import type { CadastreParcel } from './cadastre';

/** One source of a country's parcels. A query may return more parcels than it was asked for. */
export interface ParcelProvider {
  sourceId: CadastreSourceId;
  countryCode: CountryCode;
  /** Boxes that enclose the source's territory. Defaults to the whole country. */
  coverage?: BoundingBox[];
  /** `findAtPoint` itself rejects with `region-not-covered`, so the coverage gaps do not apply. */
  isCoverageReported?: boolean;
  findAtPoint(point: LatLon, clientKey?: string): Promise<CadastreParcel[]>;
  /** `identifier` is in canonical form. Resolves to null if the source cannot search for it. */
  findById(identifier: string, clientKey?: string): Promise<CadastreParcel[] | null>;
  findInBox(box: BoundingBox): Promise<CadastreParcel[]>;
  /** Candidates for the neighbours of `parcel`, or null if the source has no such query. */
  findAround(parcel: CadastreParcel, clientKey?: string): Promise<CadastreParcel[] | null>;
}
