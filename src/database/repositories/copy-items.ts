import type { RecordEntry } from '@/domain/records/record-entry';
import { remapReferences } from '@/domain/records/record-references';
import { isActive, type SyncRecord } from '@/domain/records/records';
import { createEntry, createCopyIdentity } from '../records/record-edits';
import { hasFile } from '../records/record-files';
import type { RecordStore } from '../records/record-store';

/** The items that move with `entry`, each before any record that refers to it. */
export async function listMovedEntries(
  store: RecordStore,
  entry: RecordEntry,
): Promise<RecordEntry[]> {
  const { type, id, projectId } = entry.record;
  if (type === 'project') {
    return (await store.listAllEntries(id)).filter(
      ({ record }) => record.id !== id && isActive(record),
    );
  }
  const cornerRecords = (await store.listEntries('corner-record', projectId)).filter(
    ({ record }) => isActive(record) && record.itemId === id,
  );
  const photoIds = new Set(
    [entry, ...cornerRecords].map(({ record }) => ('photoId' in record ? record.photoId : null)),
  );
  const photos = (await store.listEntries('attachment', projectId)).filter(
    ({ record }) => isActive(record) && photoIds.has(record.id),
  );
  return [...photos, entry, ...cornerRecords];
}

/** Copies items and their files into a project under new ids, entirely or not at all. */
export async function copyItems(
  store: RecordStore,
  items: SyncRecord[],
  projectId: string,
): Promise<void> {
  const { files } = store;
  const { documentFiles } = store.context;
  const newIds = new Map<string, string>();
  const copies: RecordEntry[] = [];
  for (const record of items) {
    const identity = createCopyIdentity(store, record, projectId);
    const copy = createEntry(store, record.type, identity, remapReferences(record, newIds));
    if (hasFile(record) && hasFile(copy.record) && (await files.isStored(record))) {
      const sourceUri = documentFiles.getUri(files.getPath(record));
      await documentFiles.copyFromUri(sourceUri, files.getPath(copy.record));
    }
    newIds.set(record.id, identity.id);
    copies.push(copy);
  }
  await store.insertEntries(copies);
}
