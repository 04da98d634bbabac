import type { DrawingRepository } from '@/application/project/repositories';
import { AppError } from '@/domain/errors/app-error';
import type { Drawing, ItemDraft } from '@/domain/project/entities';
import { convertToDrawing } from '@/domain/records/record-conversion';
import type { RecordEntry } from '@/domain/records/record-entry';
import { encodeDrawing } from '../records/encode-shapes';
import {
  createEntry,
  createIdentity,
  editEntry,
  putShape,
  runWrite,
} from '../records/record-edits';
import {
  findVisibleEntry,
  listShapesInBoundingBox,
  listVisibleRecords,
  requireVisibleEntry,
} from '../records/record-queries';
import type { GetRecordStore } from '../records/record-store';

export function createDrawingRepository(getStore: GetRecordStore): DrawingRepository {
  function addDrawings(projectId: string, drafts: ItemDraft<Drawing>[]): Promise<Drawing[]> {
    return runWrite(getStore, async (store) => {
      await requireVisibleEntry(store, 'project', projectId);
      const entries: RecordEntry<'drawing'>[] = [];
      for (const draft of drafts) {
        const { fields, geometry } = encodeDrawing(draft, store.context.createUuid());
        const entry = createEntry(store, 'drawing', createIdentity(store, projectId), fields);
        await store.context.documentFiles.writeFile(store.files.getPath(entry.record), geometry);
        entries.push(entry);
      }
      await store.insertEntries(entries);
      return drafts.map(({ points, holes }, index) =>
        convertToDrawing(entries[index].record, { points, holes }),
      );
    });
  }

  return {
    addDrawings,

    addDrawing: async (projectId, draft) => (await addDrawings(projectId, [draft]))[0],

    updateDrawing: (itemId, changes) =>
      runWrite(getStore, async (store) => {
        const entry = await requireVisibleEntry(store, 'drawing', itemId);
        const [drawing] = await store.files.loadDrawings([entry.record]);
        if (!drawing) {
          throw new AppError('storage-corrupt', `geometry of itemId=${itemId} is corrupt`);
        }
        const draft = { ...drawing, ...changes };
        const { fields, geometry } = encodeDrawing(draft, store.context.createUuid());
        await putShape(store, editEntry(store, entry, fields), geometry);
      }),

    async getDrawing(itemId) {
      const store = await getStore();
      const entry = await findVisibleEntry(store, 'drawing', itemId);
      return (await store.files.loadDrawings(entry ? [entry.record] : []))[0] ?? null;
    },

    async listInBoundingBox(boundingBox) {
      const store = await getStore();
      return store.files.loadDrawings(await listShapesInBoundingBox(store, 'drawing', boundingBox));
    },

    async listSummaries() {
      const records = await listVisibleRecords(await getStore(), 'drawing');
      return records.map(({ id, ...fields }) => ({ ...fields, itemId: id }));
    },
  };
}
