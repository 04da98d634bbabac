import { keepPreviousData, useMutation, type UseQueryResult } from '@tanstack/react-query';
import {
  compareWithBoundary,
  type BoundaryComparison,
} from '@/domain/comparison/compare-with-boundary';
import { findNearestParcel } from '@/domain/comparison/find-nearest-parcel';
import { getParcelKey, type ParcelReference } from '@/domain/parcel/parcel';
import type { Drawing, ProjectParcel } from '@/domain/project/entities';
import { useServices } from '../core/use-services';
import type { SavedParcelSummary } from '../project/repositories';
import { useProjectQuery } from '../project/use-project-query';
import type { Services } from '../services';

export interface ParcelComparison {
  /** Every parcel of the drawing's project. */
  parcels: SavedParcelSummary[];
  item: ProjectParcel;
  comparison: BoundaryComparison;
}

export function isComparisonReported(drawing: Drawing, parcel: ParcelReference): boolean {
  return (drawing.comparedParcels ?? []).map(getParcelKey).includes(getParcelKey(parcel));
}

async function loadComparison(
  { savedParcels, readGridFile }: Pick<Services, 'savedParcels' | 'readGridFile'>,
  drawing: Drawing,
  parcelItemId: string | null,
): Promise<ParcelComparison | null> {
  const parcels = await savedParcels.listSummaries(drawing.projectId);
  const loadParcel = ({ itemId }: SavedParcelSummary): Promise<ProjectParcel | null> =>
    savedParcels.getParcel(itemId);
  const chosenParcel =
    parcels.find(({ itemId }) => itemId === parcelItemId) ??
    parcels.find((parcel) => isComparisonReported(drawing, parcel));
  const item = await (chosenParcel
    ? loadParcel(chosenParcel)
    : findNearestParcel(drawing.points, parcels, loadParcel));
  if (!item) {
    return null;
  }
  const comparison = await compareWithBoundary(drawing, item.snapshot, readGridFile);
  return { parcels, item, comparison };
}

/**
 * Compares `drawing` with the parcel `parcelItemId`, or else one whose comparison is in the report,
 * or else the nearest. `data` is null when the project has no parcel.
 */
export function useComparison(
  drawing: Drawing,
  parcelItemId: string | null,
): UseQueryResult<ParcelComparison | null> {
  const services = useServices();
  return useProjectQuery(
    ['comparison', drawing.id, drawing.updatedAt, parcelItemId],
    () => loadComparison(services, drawing, parcelItemId),
    { placeholderData: keepPreviousData },
  );
}

/** Returns the function that adds the comparison to the report or removes it. */
export function useSetComparisonReported(
  { id, comparedParcels = [] }: Drawing,
  { countryCode, inspireId }: ParcelReference,
): (isReported: boolean) => void {
  const { drawings } = useServices();
  const parcel = { countryCode, inspireId };
  const others = comparedParcels.filter((other) => getParcelKey(other) !== getParcelKey(parcel));
  return useMutation({
    mutationFn: (isReported: boolean) =>
      drawings.updateDrawing(id, { comparedParcels: isReported ? [...others, parcel] : others }),
  }).mutate;
}
