import type { Query, Transaction } from 'firebase-admin/firestore';
import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/billing/entitlement';
import { AppError } from '@/domain/errors/app-error';
import { listParentIds, type SyncRecord } from '@/domain/records/records';
import { getTombstoneCollection } from '../identity/deletion-tombstones';
import { readEntitlement } from '../billing/entitlements';
import type { ServerContext } from '../server-context';
import {
  DELETED_PROJECT_GROUP,
  getLimitGroup,
  getRecordCollection,
  getSequenceDocument,
  HEADER_FIELDS,
  PROJECT_LIMIT_GROUP,
  type RecordHeader,
} from './record-documents';

/** What a push needs to know of an account. */
export interface AccountRecords {
  lastSequenceNumber: number;
  /** The stored versions of the pushed records and their parents, and with a project, all deleted ones. */
  headers: Map<string, RecordHeader>;
  /** The number of records in each limit group of the pushed records. */
  groupCounts: Map<string, number>;
  /** Read only when an active project is pushed. */
  entitlement: Entitlement;
  now: number;
}

/**
 * Runs outside the transaction, so that it locks no index range. The counts stay valid because the
 * transaction has already read the sequence document, which every write of a record updates.
 */
async function countGroupRecords(
  collection: Query,
  pushedRecords: SyncRecord[],
): Promise<Map<string, number>> {
  const groups = new Set(pushedRecords.flatMap((record) => getLimitGroup(record) ?? []));
  const entries = [...groups].map(async (group) => {
    const result = await collection.where('limitGroup', '==', group).count().get();
    return [group, result.data().count] as const;
  });
  return new Map(await Promise.all(entries));
}

export async function readAccountRecords(
  context: ServerContext,
  transaction: Transaction,
  uid: string,
  pushedRecords: SyncRecord[],
): Promise<AccountRecords> {
  const { firestore, clock } = context;
  const collection = getRecordCollection(firestore, uid);
  const sequence = await transaction.get(getSequenceDocument(firestore, uid));
  // A push that commits after the account's deletion would leave records behind.
  if ((await transaction.get(getTombstoneCollection(firestore).doc(uid))).exists) {
    throw new AppError('unauthenticated', 'the account was deleted during the request');
  }

  const ids = new Set(pushedRecords.flatMap((record) => [record.id, ...listParentIds(record)]));
  const documents = await transaction.getAll(...[...ids].map((id) => collection.doc(id)), {
    fieldMask: HEADER_FIELDS,
  });

  const groupCounts = await countGroupRecords(collection, pushedRecords);

  let entitlement = FREE_ENTITLEMENT;
  if (groupCounts.has(PROJECT_LIMIT_GROUP)) {
    entitlement = await readEntitlement(context, uid, transaction);
    const deletedProjects = collection.where('limitGroup', '==', DELETED_PROJECT_GROUP);
    documents.push(...(await deletedProjects.get()).docs);
  }

  return {
    lastSequenceNumber: sequence.data()?.lastSequenceNumber ?? 0,
    headers: new Map(
      documents.filter((doc) => doc.exists).map((doc) => [doc.id, doc.data() as RecordHeader]),
    ),
    groupCounts,
    entitlement,
    now: clock.now(),
  };
}
