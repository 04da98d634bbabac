import { getBoundingBoxCenter } from '@/domain/geometry/bounding-box';
import { findInteriorPoint } from '@/domain/geometry/interior-point';
import { measureOutline } from '@/domain/geometry/measure-outline';
import type { ParcelSummary } from '@/domain/parcel/parcel';
import type { LocalitySource } from '../search/locality-source';
import type { CadastreParcel } from './cadastre';

async function findLocalityName(
  localitySource: LocalitySource,
  { boundingBox, countryCode }: CadastreParcel,
): Promise<string | undefined> {
  const center = getBoundingBoxCenter(boundingBox);
  return (await localitySource.findNearestLocality(center, countryCode))?.name;
}

export async function summarizeParcel(
  localitySource: LocalitySource,
  parcel: CadastreParcel,
): Promise<ParcelSummary> {
  return {
    countryCode: parcel.countryCode,
    inspireId: parcel.inspireId,
    nationalReference: parcel.nationalReference,
    locality: parcel.locality ?? (await findLocalityName(localitySource, parcel)),
    areaM2: Math.max(0, measureOutline(parcel).areaM2),
    lookupPoint: parcel.hasIdLookup ? undefined : findInteriorPoint(parcel.geometry),
  };
}
