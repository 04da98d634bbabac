import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import type { RefusalReason } from '@/domain/records/record-entry';
import type { PushedChange, Refusal, SyncRequest } from '@/domain/sync/sync-protocol';
import { isActive, type RecordOf, type SyncRecord } from '@/domain/records/records';
import { resolveChange, type ServerVersion } from '@/domain/sync/resolve-change';
import type { ServerContext } from '../server-context';
import { findRefusalReason } from './find-refusal-reason';
import { PushTransaction } from './push-transaction';
import { selectValidChanges } from './validate-geometry';

interface PushResult {
  refusals: Refusal[];
  /** The pushed records that are now deleted, whether by this request or by an earlier attempt. */
  deletedRecords: SyncRecord[];
}

function createConflictCopy(note: RecordOf<'note'>, now: number): ServerVersion {
  const mutationId = randomUUID();
  return {
    record: { ...note, id: randomUUID(), mutationId, createdAt: now, isConflictCopy: true },
    branchId: mutationId,
    processedEdits: [],
  };
}

function applyChange(
  push: PushTransaction,
  change: PushedChange,
  now: number,
): RefusalReason | null {
  const { id } = change.record;
  const stored = push.account.headers.get(id);
  if (stored && (stored.record === null || stored.record.isErasureRequested)) {
    if (isActive(change.record)) {
      return 'record-erased';
    }
    push.resendRecord(id, stored);
    return null;
  }

  const { version, isAccepted, losingNote } = resolveChange(stored, change, now);
  if (isAccepted) {
    const reason = findRefusalReason(push.account, change);
    if (reason) {
      return reason;
    }
    push.writeRecord(version, change.geometry);
  } else if (stored) {
    push.resendRecord(id, { ...stored, ...version });
  }
  if (losingNote) {
    push.writeRecord(createConflictCopy(losingNote, now));
  }
  return null;
}

/** Applies the changes in order, in one transaction. A refused change does not affect the others. */
export async function pushChanges(
  context: ServerContext,
  uid: string,
  request: SyncRequest,
): Promise<PushResult> {
  const { changes } = request;
  if (changes.length === 0) {
    return { refusals: [], deletedRecords: [] };
  }
  const validChanges = selectValidChanges(changes);

  async function applyChanges(transaction: Transaction): Promise<PushResult> {
    const push = await PushTransaction.begin(context, transaction, uid, request);
    const now = context.clock.now();
    const refusals: Refusal[] = [];
    for (const change of changes) {
      const reason = validChanges.has(change) ? applyChange(push, change, now) : 'record-invalid';
      if (reason) {
        refusals.push({ id: change.record.id, reason });
      }
    }
    push.saveSequenceNumber();
    const deletedRecords = changes
      .flatMap(({ record }) => push.account.headers.get(record.id)?.record ?? [])
      .filter((record) => !isActive(record));
    return { refusals, deletedRecords };
  }

  return context.firestore.runTransaction(applyChanges);
}
