import type { SavedParcelRepository, SavedParcelSummary } from '@/application/project/repositories';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import { isPointInOutline } from '@/domain/geometry/point-in-outline';
import { getParcelKey } from '@/domain/parcel/parcel';
import type { ProjectParcel } from '@/domain/project/entities';
import { convertToParcel } from '@/domain/records/record-conversion';
import type { RecordOf } from '@/domain/records/records';
import { encodeParcel } from '../records/encode-shapes';
import { listParcelsNearPosition } from '../records/parcel-locator';
import { reattachCornerRecords } from '../records/reattach-corner-records';
import {
  editEntryInBackground,
  createEntry,
  createIdentity,
  editEntry,
  putShape,
  runWrite,
} from '../records/record-edits';
import { assertCanAddParcels } from '../records/record-limits';
import {
  findVisibleEntry,
  listParcelItems,
  listShapesInBoundingBox,
  listVisibleRecords,
  requireVisibleEntry,
} from '../records/record-queries';
import type { GetRecordStore, RecordStore } from '../records/record-store';

type ParcelRecord = RecordOf<'parcel'>;

/** `records` must be in creation order. */
function selectNewestOfEachParcel(records: ParcelRecord[]): ParcelRecord[] {
  return [...new Map(records.map((record) => [getParcelKey(record.summary), record])).values()];
}

function convertToSummary({
  id,
  projectId,
  boundingBox,
  summary,
  name,
  lot,
}: ParcelRecord): SavedParcelSummary {
  return { ...summary, itemId: id, projectId, boundingBox, name, lot };
}

async function loadParcel(
  store: RecordStore,
  record: ParcelRecord | undefined,
): Promise<ProjectParcel | null> {
  return (await store.files.loadParcels(record ? [record] : []))[0] ?? null;
}

export function createSavedParcelRepository(getStore: GetRecordStore): SavedParcelRepository {
  async function listInBoundingBox(boundingBox: BoundingBox): Promise<ProjectParcel[]> {
    const store = await getStore();
    const records = await listShapesInBoundingBox(store, 'parcel', boundingBox);
    return store.files.loadParcels(selectNewestOfEachParcel(records));
  }

  return {
    addParcel: (projectId, parcel) =>
      runWrite(getStore, async (store) => {
        await requireVisibleEntry(store, 'project', projectId);
        await assertCanAddParcels(store, projectId, [parcel]);
        const { fields, geometry } = encodeParcel({ snapshot: parcel }, store.context.createUuid());
        const entry = createEntry(store, 'parcel', createIdentity(store, projectId), fields);
        await putShape(store, entry, geometry);
        await reattachCornerRecords(store, projectId);
        return convertToParcel(entry.record, parcel);
      }),

    replaceSnapshot: (itemId, snapshot) =>
      runWrite(getStore, async (store) => {
        const entry = await requireVisibleEntry(store, 'parcel', itemId);
        const { fields, geometry } = encodeParcel({ snapshot }, store.context.createUuid());
        await putShape(store, editEntry(store, entry, fields), geometry);
      }),

    updateSnapshot: (itemId, computeSnapshot) =>
      runWrite(getStore, async (store) => {
        const entry = await requireVisibleEntry(store, 'parcel', itemId);
        const parcel = await loadParcel(store, entry.record);
        if (parcel) {
          const snapshot = computeSnapshot(parcel.snapshot);
          const { fields, geometry } = encodeParcel({ snapshot }, store.context.createUuid());
          await putShape(store, editEntryInBackground(store, entry, fields), geometry);
        }
      }),

    async getParcel(itemId) {
      const store = await getStore();
      return loadParcel(store, (await findVisibleEntry(store, 'parcel', itemId))?.record);
    },

    async findByReference(reference) {
      const store = await getStore();
      return loadParcel(store, (await listParcelItems(store, reference)).at(-1));
    },

    async listByReference(reference) {
      return (await listParcelItems(await getStore(), reference)).map(convertToSummary);
    },

    async listAtPoint(point) {
      const store = await getStore();
      const records = await listParcelsNearPosition(store, [point.lon, point.lat]);
      const candidates = await store.files.loadParcels(selectNewestOfEachParcel(records));
      return candidates
        .filter(({ snapshot }) => isPointInOutline(point, snapshot))
        .sort((first, second) => first.snapshot.areaM2 - second.snapshot.areaM2);
    },

    listInBoundingBox,

    async listSummaries(projectId) {
      const records = await listVisibleRecords(await getStore(), 'parcel', { projectId });
      return records.map(convertToSummary);
    },
  };
}
