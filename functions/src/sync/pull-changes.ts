import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { PulledChange, SyncRequest, SyncResponse } from '@/domain/sync/sync-protocol';
import { LIMITS } from '@/domain/limits';
import { MAX_PAGE_BYTES } from '@/domain/sync/page-size';
import { hasGeometry } from '@/domain/records/records';
import type { ServerContext } from '../server-context';
import { getRecordCollection, HEADER_FIELDS, type RecordHeader } from './record-documents';

type PulledPage = Omit<SyncResponse, 'refusals'>;

function selectPage(headers: (RecordHeader & { id: string })[]): PulledChange[] {
  const changes: PulledChange[] = [];
  let pageBytes = 0;
  for (const header of headers.slice(0, LIMITS.syncRecordCount)) {
    pageBytes += header.record ? header.sizeBytes : 0;
    if (pageBytes > MAX_PAGE_BYTES) {
      break;
    }
    changes.push({ id: header.id, sequenceNumber: header.sequenceNumber, record: header.record });
  }
  return changes;
}

/** Resolves to the base64 geometry of each record, by its id. */
async function readGeometries(
  transaction: Transaction,
  references: DocumentReference[],
): Promise<Map<string, string>> {
  const snapshots =
    references.length > 0
      ? await transaction.getAll(...references, { fieldMask: ['geometry'] })
      : [];
  return new Map(
    snapshots.map((snapshot) => [snapshot.id, snapshot.get('geometry').toString('base64')]),
  );
}

/** Reads the page after `request.cursor`. Only geometry that goes into the response is loaded. */
export function pullChanges(
  { firestore }: ServerContext,
  uid: string,
  request: SyncRequest,
): Promise<PulledPage> {
  const collection = getRecordCollection(firestore, uid);
  const pushedMutationIds = new Set(request.changes.map(({ record }) => record.mutationId));
  const headerQuery = collection
    .where('sequenceNumber', '>', request.cursor)
    .orderBy('sequenceNumber')
    .limit(LIMITS.syncRecordCount + 1)
    .select(...HEADER_FIELDS);

  return firestore.runTransaction(
    async (transaction) => {
      const { docs } = await transaction.get(headerQuery);
      const page = selectPage(docs.map((doc) => ({ ...(doc.data() as RecordHeader), id: doc.id })));
      const geometryReferences = page
        .filter(
          ({ record }) =>
            record && hasGeometry(record) && !pushedMutationIds.has(record.mutationId),
        )
        .map(({ id }) => collection.doc(id));
      const geometryById = await readGeometries(transaction, geometryReferences);
      return {
        changes: page.map((change) => ({ ...change, geometry: geometryById.get(change.id) })),
        cursor: page.at(-1)?.sequenceNumber ?? request.cursor,
        hasMore: page.length < docs.length,
      };
    },
    { readOnly: true },
  );
}
