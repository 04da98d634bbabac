import { findCountriesNearPoint } from '@/domain/country/find-country';
import { AppError, hasErrorCode } from '@/domain/errors/app-error';
import { createOutline } from '@/domain/geodesy/create-outline';
import type { ReadGridFile } from '@/domain/geodesy/grid-converter';
import { computeGeometryBoundingBox } from '@/domain/geometry/bounding-box';
import type { MultiPolygon } from '@/domain/geometry/geometry-types';
import { toLatLon } from '@/domain/geometry/positions';
import type { CadastreParcel, ParcelAttributes } from './cadastre';

/** A parcel in the CRS that its source serves, longitude or easting first. */
export interface SourceParcel extends ParcelAttributes {
  geometry: MultiPolygon;
  epsgCode: number;
}

export type ParcelOrigin = Pick<CadastreParcel, 'countryCode' | 'sourceId' | 'hasIdLookup'>;

function isInOwnCountry({ countryCode, geometry, nationalGeometry }: CadastreParcel): boolean {
  const firstVertex = toLatLon(geometry.coordinates[0][0][0]);
  return nationalGeometry !== null || findCountriesNearPoint(firstVertex).includes(countryCode);
}

/** Rejects with `source-unavailable` for an unknown CRS or coordinates outside the country. */
export async function convertSourceParcel(
  { geometry, epsgCode, ...attributes }: SourceParcel,
  origin: ParcelOrigin,
  readGridFile: ReadGridFile,
): Promise<CadastreParcel> {
  const { countryCode, sourceId } = origin;
  const createError = (cause?: unknown): AppError =>
    new AppError(
      'source-unavailable',
      `sourceId=${sourceId} sent coordinates that are invalid in epsgCode=${epsgCode}`,
      { cause },
    );
  const outline = await createOutline(
    { countryCode, geometry, sourceEpsgCode: epsgCode },
    readGridFile,
  ).catch((error: unknown) => {
    const isSourceFault = hasErrorCode(error, 'crs-unsupported', 'outline-invalid', 'outside-grid');
    throw isSourceFault ? createError(error) : error;
  });
  const boundingBox = computeGeometryBoundingBox(outline.geometry);
  // With a leading spread, V8 gives each parcel its own hidden class, which slows every scan.
  const parcel = { boundingBox, ...attributes, ...origin, ...outline };
  if (!isInOwnCountry(parcel)) {
    throw createError();
  }
  return parcel;
}
