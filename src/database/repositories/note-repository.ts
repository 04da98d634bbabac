import type { NoteRepository } from '@/application/project/repositories';
import { AppError } from '@/domain/errors/app-error';
import { convertToNote } from '@/domain/records/record-conversion';
import { createEntry, createIdentity, editEntry, runWrite } from '../records/record-edits';
import { findVisibleEntry, requireVisibleEntry } from '../records/record-queries';
import type { GetRecordStore } from '../records/record-store';

export function createNoteRepository(getStore: GetRecordStore): NoteRepository {
  return {
    addNote: (projectId, text) =>
      runWrite(getStore, async (store) => {
        await requireVisibleEntry(store, 'project', projectId);
        const entry = createEntry(store, 'note', createIdentity(store, projectId), { text });
        await store.putEntry(entry, 'local');
        return convertToNote(entry.record);
      }),

    updateNote: (noteId, { text, previousText }) =>
      runWrite(getStore, async (store) => {
        const entry = await store.getEntry('note', noteId);
        if (!entry) {
          throw new AppError('item-not-found', `no note has noteId=${noteId}`);
        }
        const { projectId, text: storedText } = entry.record;
        if (storedText !== previousText && storedText !== text) {
          const fields = { text: storedText, isConflictCopy: true };
          const copy = createEntry(store, 'note', createIdentity(store, projectId), fields);
          await store.putEntry(copy, 'local');
        }
        const changes = { text, deletedAt: null, isConflictCopy: false };
        await store.putEntry(editEntry(store, entry, changes), 'local');
      }),

    async getNote(noteId) {
      const entry = await findVisibleEntry(await getStore(), 'note', noteId);
      return entry && convertToNote(entry.record);
    },
  };
}
