import type { Query, Transaction } from 'firebase-admin/firestore';
import { canUseFeature } from '@/domain/billing/entitlement';
import { AppError } from '@/domain/errors/app-error';
import type { SyncRecord } from '@/domain/records/records';
import { getTombstoneCollection } from '../identity/deletion-tombstones';
import { readEntitlement } from '../billing/entitlements';
import type { ServerContext } from '../server-context';
import {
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
  /** The stored versions of the pushed records and of their projects. */
  headers: Map<string, RecordHeader>;
  /** The number of records in each limit group of the pushed records. */
  groupCounts: Map<string, number>;
  hasUnlimitedProjects: boolean;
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

  const ids = new Set(pushedRecords.flatMap(({ id, projectId }) => [id, projectId]));
  const documents = await transaction.getAll(...[...ids].map((id) => collection.doc(id)), {
    fieldMask: HEADER_FIELDS,
  });

  const groupCounts = await countGroupRecords(collection, pushedRecords);

  const entitlement = groupCounts.has(PROJECT_LIMIT_GROUP)
    ? await readEntitlement(context, uid, transaction)
    : null;

  return {
    lastSequenceNumber: sequence.data()?.lastSequenceNumber ?? 0,
    headers: new Map(
      documents.filter((doc) => doc.exists).map((doc) => [doc.id, doc.data() as RecordHeader]),
    ),
    groupCounts,
    hasUnlimitedProjects:
      entitlement !== null && canUseFeature(entitlement, 'unlimited-projects', clock.now()),
  };
}
