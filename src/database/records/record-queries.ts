import { AppError } from '@/domain/errors/app-error';
import { doBoundingBoxesIntersect } from '@/domain/geometry/bounding-box';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import { getParcelKey, type ParcelReference } from '@/domain/parcel/parcel';
import type { ProjectIndexRow } from '@/domain/records/project-summary';
import { isPending, type PendingEntry, type RecordEntry } from '@/domain/records/record-entry';
import {
  compareByCreation,
  isActive,
  type GeometryRecord,
  type RecordOf,
  type RecordType,
} from '@/domain/records/records';
import type { RecordStore } from './record-store';

// A record is visible when neither it nor its project is deleted.

/** Also finds a refused item of a deleted project, so that the user can export it. */
export async function findVisibleEntry<Type extends RecordType>(
  store: RecordStore,
  type: Type,
  id: string,
): Promise<RecordEntry<Type> | null> {
  const entry = await store.getEntry(type, id);
  if (!entry || !isActive(entry.record)) {
    return null;
  }
  const project = await store.getEntry('project', entry.record.projectId);
  return (project && isActive(project.record)) || entry.pending?.refusalReason ? entry : null;
}

export async function requireVisibleEntry<Type extends RecordType>(
  store: RecordStore,
  type: Type,
  id: string,
): Promise<RecordEntry<Type>> {
  const entry = await findVisibleEntry(store, type, id);
  if (!entry) {
    const code = type === 'project' ? 'project-not-found' : 'item-not-found';
    throw new AppError(code, `record of type=${type} and id=${id} is missing or deleted`);
  }
  return entry;
}

interface RecordFilter<Type extends RecordType> {
  projectId?: string;
  isMatch?: (record: RecordOf<Type>) => boolean;
}

/** In creation order. */
export async function listVisibleRecords<Type extends RecordType>(
  store: RecordStore,
  type: Type,
  { projectId, isMatch = () => true }: RecordFilter<Type> = {},
): Promise<RecordOf<Type>[]> {
  const projectIds = new Set((await listActiveProjects(store)).map(({ id }) => id));
  return (await store.listEntries(type, projectId))
    .map(({ record }) => record)
    .filter((record) => isActive(record) && projectIds.has(record.projectId) && isMatch(record))
    .sort(compareByCreation);
}

export async function listActiveProjects(store: RecordStore): Promise<RecordOf<'project'>[]> {
  return (await store.listEntries('project')).map(({ record }) => record).filter(isActive);
}

/** In creation order. Reads the records of only those projects that `isCandidate` selects. */
async function listRecordsOfProjects<Type extends RecordType>(
  store: RecordStore,
  type: Type,
  isCandidate: (row: ProjectIndexRow) => boolean,
): Promise<RecordOf<Type>[]> {
  const entries = await Promise.all(
    (await store.listIndexRows())
      .filter((row) => row.summary && isCandidate(row))
      .map(({ projectId }) => store.listEntries(type, projectId)),
  );
  return entries
    .flat()
    .map(({ record }) => record)
    .filter(isActive)
    .sort(compareByCreation);
}

/** The items that hold the parcel, in creation order. */
export async function listParcelItems(
  store: RecordStore,
  reference: ParcelReference,
): Promise<RecordOf<'parcel'>[]> {
  const parcelKey = getParcelKey(reference);
  const records = await listRecordsOfProjects(store, 'parcel', ({ parcelKeys }) =>
    parcelKeys.includes(parcelKey),
  );
  return records.filter(({ summary }) => getParcelKey(summary) === parcelKey);
}

/** In creation order. Reads the records of only those projects that intersect `boundingBox`. */
export async function listShapesInBoundingBox<Type extends GeometryRecord['type']>(
  store: RecordStore,
  type: Type,
  boundingBox: BoundingBox,
): Promise<RecordOf<Type>[]> {
  const isIntersecting = (box: BoundingBox | null): boolean =>
    box !== null && doBoundingBoxesIntersect(box, boundingBox);
  const records = await listRecordsOfProjects(store, type, ({ summary }) =>
    isIntersecting(summary?.boundingBox ?? null),
  );
  return records.filter((record) => isIntersecting((record as GeometryRecord).boundingBox));
}

/** Reads the records of only those projects that have pending ones. */
export async function listPendingEntries(store: RecordStore): Promise<PendingEntry[]> {
  const entries = await Promise.all(
    (await store.listIndexRows())
      .filter(({ hasPendingRecords }) => hasPendingRecords)
      .map(({ projectId }) => store.listAllEntries(projectId)),
  );
  return entries.flat().filter(isPending);
}
