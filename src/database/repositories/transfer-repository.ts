import type { Transfer, TransferRepository } from '@/application/project/media-queue';
import type { RecordOf } from '@/domain/records/records';
import { editEntryInBackground, runWrite } from '../records/record-edits';
import { findVisibleEntry, listVisibleRecords } from '../records/record-queries';
import type { GetRecordStore, RecordStore } from '../records/record-store';

/** Derived from the ids, so a repeated upload replaces the file and any device can delete it. */
function getRemoteKey(store: RecordStore, attachmentId: string): string {
  return `${store.uid}/${attachmentId}`;
}

function getDeletionKeyPrefix(store: RecordStore): string {
  return `${store.keyPrefix}remote-deletions/`;
}

export function queueRemoteDeletion(store: RecordStore, attachmentId: string): Promise<void> {
  return store.context.keyValueStore.setItem(getDeletionKeyPrefix(store) + attachmentId, '{}');
}

async function listDeletions(store: RecordStore): Promise<Transfer[]> {
  const keyPrefix = getDeletionKeyPrefix(store);
  return (await store.context.keyValueStore.listKeys(keyPrefix)).map((key) => {
    const attachmentId = key.slice(keyPrefix.length);
    return { kind: 'delete', attachmentId, remoteKey: getRemoteKey(store, attachmentId) };
  });
}

async function findFileTransfer(
  store: RecordStore,
  record: RecordOf<'attachment'>,
): Promise<Transfer | null> {
  const { id: attachmentId, mime, remoteKey } = record;
  const file = { attachmentId, mime, path: store.files.getPath(record) };
  const isStored = await store.files.isStored(record);
  // A moved attachment starts with the key of its original, whose erasure deletes that file.
  const ownKey = getRemoteKey(store, attachmentId);
  if (isStored && remoteKey !== ownKey) {
    return { ...file, kind: 'upload', remoteKey: ownKey };
  }
  return !isStored && remoteKey !== null ? { ...file, kind: 'download', remoteKey } : null;
}

export function createTransferRepository(getStore: GetRecordStore): TransferRepository {
  return {
    async listTransfers() {
      const store = await getStore();
      const records = await listVisibleRecords(store, 'attachment');
      const transfers = await Promise.all(records.map((record) => findFileTransfer(store, record)));
      return [
        ...transfers.filter((transfer) => transfer !== null),
        ...(await listDeletions(store)),
      ];
    },

    async listRemoteKeys() {
      const store = await getStore();
      const entries = await store.listEntries('attachment');
      return [
        ...entries.map(({ record }) => getRemoteKey(store, record.id)),
        ...(await listDeletions(store)).map(({ remoteKey }) => remoteKey),
      ];
    },

    completeUpload: (attachmentId, remoteKey) =>
      runWrite(getStore, async (store) => {
        const entry = await findVisibleEntry(store, 'attachment', attachmentId);
        if (entry) {
          await store.putEntry(editEntryInBackground(store, entry, { remoteKey }), 'local');
        }
      }),

    async completeDeletion(attachmentId) {
      const store = await getStore();
      await store.context.keyValueStore.removeItems([getDeletionKeyPrefix(store) + attachmentId]);
    },
  };
}
