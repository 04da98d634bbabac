import type { PushedChange } from './sync-protocol';
import { isActive, type RecordOf, type SyncRecord } from '../records/records';

const MAX_REMEMBERED_BRANCH_COUNT = 50;

/** The newest edit that the server has processed from one branch, by the device's own clock. */
export interface ProcessedEdit {
  branchId: string;
  updatedAt: number;
}

export interface ServerVersion {
  record: SyncRecord;
  /** The branch that wrote `record`. */
  branchId: string;
  processedEdits: ProcessedEdit[];
}

export interface Resolution {
  version: ServerVersion;
  /** False when the stored record stays. */
  isAccepted: boolean;
  /** The loser of two concurrent note edits, whose text must be kept as a copy. */
  losingNote: RecordOf<'note'> | null;
}

/** Timestamps alone cannot detect a retry: a future one is clamped to a later time on each attempt. */
function isRetry({ processedEdits }: ServerVersion, { branchId, record }: PushedChange): boolean {
  return processedEdits.some(
    (edit) => edit.branchId === branchId && edit.updatedAt >= record.updatedAt,
  );
}

function addProcessedEdit(edits: ProcessedEdit[], change: PushedChange): ProcessedEdit[] {
  return [
    { branchId: change.branchId, updatedAt: change.record.updatedAt },
    ...edits.filter(({ branchId }) => branchId !== change.branchId),
  ].slice(0, MAX_REMEMBERED_BRANCH_COUNT);
}

/** Clamps future timestamps, and starts the restore period when the deletion reaches the server. */
function applyServerClock(
  record: SyncRecord,
  storedRecord: SyncRecord | undefined,
  now: number,
): SyncRecord {
  const maxUpdatedAt = Math.max(now, (storedRecord?.updatedAt ?? 0) + 1);
  return {
    ...record,
    updatedAt: Math.min(record.updatedAt, maxUpdatedAt),
    deletedAt: isActive(record) ? null : (storedRecord?.deletedAt ?? now),
  };
}

/** A deletion wins a tie, so that a background update cannot restore a record. */
function isLaterWrite(record: SyncRecord, storedRecord: SyncRecord): boolean {
  return record.updatedAt === storedRecord.updatedAt
    ? !isActive(record)
    : record.updatedAt > storedRecord.updatedAt;
}

function findLosingNote(winner: SyncRecord, loser: SyncRecord): RecordOf<'note'> | null {
  const hasLostText =
    winner.type === 'note' &&
    loser.type === 'note' &&
    isActive(loser) &&
    loser.text !== winner.text;
  return hasLostText ? loser : null;
}

/** Decides between a pushed change and the stored version: the last write wins. */
export function resolveChange(
  stored: ServerVersion | undefined,
  change: PushedChange,
  now: number,
): Resolution {
  const { branchId, baseMutationId } = change;
  const record = applyServerClock(change.record, stored?.record, now);
  const processedEdits = addProcessedEdit(stored?.processedEdits ?? [], change);
  const pushed: ServerVersion = { record, branchId, processedEdits };
  if (!stored) {
    return { version: pushed, isAccepted: true, losingNote: null };
  }
  if (isRetry(stored, change)) {
    return { version: stored, isAccepted: false, losingNote: null };
  }

  const isAccepted = isLaterWrite(record, stored.record);
  const [winner, loser] = isAccepted ? [pushed, stored] : [stored, pushed];
  const isConcurrent = stored.branchId !== branchId && stored.record.mutationId !== baseMutationId;
  // A device that has not seen the stored version cannot have meant to remove its optional fields.
  const keptRecord = isConcurrent ? { ...stored.record, ...winner.record } : winner.record;
  return {
    version: { record: keptRecord, branchId: winner.branchId, processedEdits },
    isAccepted,
    losingNote: isConcurrent ? findLosingNote(winner.record, loser.record) : null,
  };
}
