import type { Parcel, RelatedParcel } from '../parcel/parcel';

/** Sorts after every direction. */
const UNKNOWN_BEARING_DEG = 361;

function getBearingDeg({ sharedBoundary }: RelatedParcel): number {
  return sharedBoundary?.bearingDeg ?? UNKNOWN_BEARING_DEG;
}

/** The adjacent parcels that do not overlap `parcel`, clockwise from north. */
export function listNeighbours({
  neighbourIds,
  overlappingIds,
  relatedParcels,
}: Parcel): RelatedParcel[] {
  const ids = new Set(neighbourIds);
  overlappingIds.forEach((id) => ids.delete(id));
  return relatedParcels
    .filter(({ inspireId }) => ids.has(inspireId))
    .sort((first, second) => getBearingDeg(first) - getBearingDeg(second));
}
