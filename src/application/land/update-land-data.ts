import { landDataEndpoint } from '@/domain/api/land-endpoints';
import { AppError } from '@/domain/errors/app-error';
import {
  isLandDataComplete,
  listIncompleteSections,
  mergeLandData,
  type LandData,
} from '@/domain/land/land-data';
import type { ProjectParcel } from '@/domain/project/entities';
import type { CoreServices } from '../core/core-services';
import type { ProjectServices } from '../project/project-services';
import { createLandDataQuery } from './land-data-query';

export type LandDataContext = Pick<CoreServices, 'api' | 'queryClient'> &
  Pick<ProjectServices, 'savedParcels'>;

async function saveLandData(
  { savedParcels }: LandDataContext,
  { id, snapshot }: ProjectParcel,
  landData: LandData,
): Promise<void> {
  if (JSON.stringify(landData) !== JSON.stringify(snapshot.landData)) {
    // A snapshot that was replaced meanwhile may have another outline.
    await savedParcels.updateSnapshot(id, (current) =>
      current.fetchedAt === snapshot.fetchedAt ? { ...current, landData } : current,
    );
  }
}

/** Loads the missing sections. Resolves to true when a later attempt could add more. */
export async function completeLandData(context: LandDataContext, itemId: string): Promise<boolean> {
  const item = await context.savedParcels.getParcel(itemId);
  if (!item || isLandDataComplete(item.snapshot.landData)) {
    return false;
  }
  const query = createLandDataQuery(context.api, item.snapshot);
  const landData = mergeLandData(
    item.snapshot.landData,
    await context.queryClient.fetchQuery(query),
  );
  await saveLandData(context, item, landData);
  return !isLandDataComplete(landData);
}

/** Replaces the planning constraints. Rejects, and keeps the saved ones, if a source fails. */
export async function reloadConstraints(context: LandDataContext, itemId: string): Promise<void> {
  const item = await context.savedParcels.getParcel(itemId);
  if (!item?.snapshot.landData) {
    return;
  }
  const { countryCode, inspireId, geometry, landData } = item.snapshot;
  const loaded = await context.api.callEndpoint(landDataEndpoint, {
    countryCode,
    inspireId,
    geometry,
    sections: ['constraints'],
  });
  if (listIncompleteSections(loaded).includes('constraints')) {
    throw new AppError('source-unavailable', `the constraints of itemId=${itemId} are incomplete`);
  }
  await saveLandData(context, item, mergeLandData({ ...landData, constraints: undefined }, loaded));
}
