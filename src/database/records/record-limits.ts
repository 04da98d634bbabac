import { AppError } from '@/domain/errors/app-error';
import { assertLimit } from '@/domain/errors/assert-limit';
import { LIMITS } from '@/domain/limits';
import { getParcelKey, type ParcelReference } from '@/domain/parcel/parcel';
import { listActiveProjects, listVisibleRecords } from './record-queries';
import type { RecordStore } from './record-store';

/** The number of projects that the signed-in account may own now; 0 for a guest. */
export type GetProjectLimit = () => number;

export async function canAddProject(store: RecordStore, projectLimit: number): Promise<boolean> {
  return (await listActiveProjects(store)).length < projectLimit;
}

export async function assertProjectLimit(store: RecordStore, projectLimit: number): Promise<void> {
  if (!(await canAddProject(store, projectLimit))) {
    throw new AppError('project-limit-reached', `account has reached projectLimit=${projectLimit}`);
  }
}

export function assertParcelCount(parcelCount: number): void {
  assertLimit('parcel-limit-reached', 'parcelCount', parcelCount, LIMITS.parcelsPerProject);
}

export async function assertCanAddParcels(
  store: RecordStore,
  projectId: string,
  parcels: ParcelReference[],
): Promise<void> {
  const records = await listVisibleRecords(store, 'parcel', { projectId });
  const savedKeys = new Set(records.map(({ summary }) => getParcelKey(summary)));
  if (parcels.some((parcel) => savedKeys.has(getParcelKey(parcel)))) {
    throw new AppError('parcel-already-saved', `projectId=${projectId} already has the parcel`);
  }
  // Two devices can overfill a project, which must not block the addition of other items.
  if (parcels.length > 0) {
    assertParcelCount(records.length + parcels.length);
  }
}
