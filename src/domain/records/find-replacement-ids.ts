import { getParcelKey } from '../parcel/parcel';
import { compareByCreation, isActive, type RecordOf } from './records';

/**
 * Maps the id of each deleted parcel item to the active item of the same project that holds the
 * same parcel, where there is one. Every device computes the same result.
 */
export function findReplacementIds(projectParcels: RecordOf<'parcel'>[]): Map<string, string> {
  const activeParcels = projectParcels.filter(isActive).sort(compareByCreation);
  const replacementIds = new Map<string, string>();
  for (const { id, summary } of projectParcels.filter((parcel) => !isActive(parcel))) {
    const replacement = activeParcels.find(
      (parcel) => getParcelKey(parcel.summary) === getParcelKey(summary),
    );
    if (replacement) {
      replacementIds.set(id, replacement.id);
    }
  }
  return replacementIds;
}
