import Flatbush from 'flatbush';
import { isInBoundingBox } from '@/domain/geometry/bounding-box';
import type { BoundingBox, Position } from '@/domain/geometry/geometry-types';
import { compareByCreation, isActive, type RecordOf } from '@/domain/records/records';
import type { RecordStore } from './record-store';

/** A spatial index of the parcels of the projects that have been tapped since the last change. */
interface ParcelLocator {
  changeCount: number;
  records: RecordOf<'parcel'>[];
  /** Of `records`; null when there are none. */
  index: Flatbush | null;
  unreadProjects: { projectId: string; boundingBox: BoundingBox }[];
}

const locators = new WeakMap<RecordStore, ParcelLocator>();

function createIndex(records: RecordOf<'parcel'>[]): Flatbush | null {
  if (records.length === 0) {
    return null;
  }
  const index = new Flatbush(records.length);
  for (const { boundingBox } of records) {
    index.add(...boundingBox);
  }
  index.finish();
  return index;
}

async function createEmptyLocator(store: RecordStore): Promise<ParcelLocator> {
  const { changeCount } = store;
  const unreadProjects = (await store.listIndexRows()).flatMap(({ projectId, summary }) =>
    summary?.boundingBox ? { projectId, boundingBox: summary.boundingBox } : [],
  );
  return { changeCount, records: [], index: null, unreadProjects };
}

async function addProjects(
  store: RecordStore,
  locator: ParcelLocator,
  projects: ParcelLocator['unreadProjects'],
): Promise<ParcelLocator> {
  const records = [...locator.records];
  for (const { projectId } of projects) {
    const entries = await store.listEntries('parcel', projectId);
    records.push(...entries.map(({ record }) => record).filter(isActive));
  }
  const unreadProjects = locator.unreadProjects.filter((project) => !projects.includes(project));
  return { ...locator, records, index: createIndex(records), unreadProjects };
}

/**
 * The parcels whose bounding box contains `position`, in creation order. Reads the records of only
 * those projects whose bounding box contains it.
 */
export async function listParcelsNearPosition(
  store: RecordStore,
  position: Position,
): Promise<RecordOf<'parcel'>[]> {
  let locator = locators.get(store);
  if (locator?.changeCount !== store.changeCount) {
    locator = await createEmptyLocator(store);
  }
  const projects = locator.unreadProjects.filter(({ boundingBox }) =>
    isInBoundingBox(position, boundingBox),
  );
  if (projects.length > 0) {
    locator = await addProjects(store, locator, projects);
  }
  locators.set(store, locator);

  const { records, index } = locator;
  const recordIndexes = index?.search(position[0], position[1], position[0], position[1]) ?? [];
  return recordIndexes.map((recordIndex) => records[recordIndex]).sort(compareByCreation);
}
