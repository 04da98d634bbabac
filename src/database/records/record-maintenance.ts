import { groupBy } from '@/domain/collections';
import { hasFile } from './record-files';
import type { RecordStore } from './record-store';

function getQuarantineKey(store: RecordStore, recordId: string): string {
  return `${store.keyPrefix}quarantine/${recordId}`;
}

/** Moves the value of each corrupt record out of the store. Its files are kept. */
export async function quarantineCorruptRecords(store: RecordStore): Promise<void> {
  const { keyValueStore } = store.context;
  for (const id of [...store.corruptIds]) {
    const location = await store.locateRecord(id);
    if (location) {
      const json = await keyValueStore.getItem(store.getTable(location.type).getKey(location));
      await keyValueStore.setItem(getQuarantineKey(store, id), json ?? '');
      await store.removeEntry(location);
    }
    store.corruptIds.delete(id);
  }
}

async function selectOrphanPaths(
  store: RecordStore,
  recordId: string,
  paths: string[],
): Promise<string[]> {
  if (!(await store.locateRecord(recordId))) {
    const quarantined = await store.context.keyValueStore.getItem(
      getQuarantineKey(store, recordId),
    );
    return quarantined === null ? paths : [];
  }
  // A record's only file is its current one, so most records need not be read.
  const record = paths.length > 1 ? (await store.findEntry(recordId))?.record : undefined;
  return record && hasFile(record)
    ? paths.filter((path) => path !== store.files.getPath(record))
    : [];
}

/** Deletes replaced geometry, and the files of writes that were interrupted before their record. */
export async function deleteOrphanFiles(store: RecordStore): Promise<void> {
  const { documentFiles } = store.context;
  const { directoryPath } = store.files;
  const fileNames = await documentFiles.listDirectory(directoryPath);
  for (const [recordId, names] of groupBy(fileNames, (name) => name.split('.')[0])) {
    const paths = names.map((name) => `${directoryPath}/${name}`);
    for (const path of await selectOrphanPaths(store, recordId, paths)) {
      await documentFiles.deleteFile(path);
    }
  }
}
