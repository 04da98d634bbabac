import type { CountryCode } from '@/domain/country/country-code';
import type { BoundingBox, LatLon, Position } from '@/domain/geometry/geometry-types';
import type { CadastreSourceId } from '@/domain/parcel/source-attributions';
import type { Requester } from '../upstream/requester';
import type { CadastreParcel } from './cadastre';

/** One source of a country's parcels. A query may return more parcels than it was asked for. */
export interface ParcelProvider {
  sourceId: CadastreSourceId;
  countryCode: CountryCode;
  /** Boxes that enclose the source's territory. Defaults to the whole country. */
  coverage?: BoundingBox[];
  /** `findAtPoint` itself rejects with `region-not-covered`, so the coverage gaps do not apply. */
  isCoverageReported?: boolean;
  findAtPoint(point: LatLon, requester?: Requester): Promise<CadastreParcel[]>;
  /** `identifier` is in canonical form. Resolves to null if the source cannot search for it. */
  findById(identifier: string, requester?: Requester): Promise<CadastreParcel[] | null>;
  /** Boundary lines in degrees. */
  findLinesInBox(box: BoundingBox, requester?: Requester): Promise<Position[][]>;
  /** The parcels that may touch or overlap `parcel`, or null if the source has no such query. */
  findAround(parcel: CadastreParcel, requester?: Requester): Promise<CadastreParcel[] | null>;
}
