import type { PendingEntry, RefusalReason } from '../records/record-entry';
import { compareByCreation, isActive, listParentIds, type SyncRecord } from '../records/records';
import type { PushedChange } from './sync-protocol';

export interface RefusedRecord {
  record: SyncRecord;
  reason: RefusalReason;
}

/** Deletions come first because they lower a limited count, and a new project precedes its items. */
const PUSH_STAGES = ['item-of-deleted-parent', 'deletion', 'project', 'item'] as const;

function getPushStage({
  record,
  precedesParentDeletion,
}: PushedChange): (typeof PUSH_STAGES)[number] {
  if (precedesParentDeletion) {
    return 'item-of-deleted-parent';
  }
  if (!isActive(record)) {
    return 'deletion';
  }
  return record.type === 'project' ? 'project' : 'item';
}

function compareByPushOrder(first: PushedChange, second: PushedChange): number {
  return (
    PUSH_STAGES.indexOf(getPushStage(first)) - PUSH_STAGES.indexOf(getPushStage(second)) ||
    compareByCreation(first.record, second.record)
  );
}

function collectDeletedIds(entries: PendingEntry[]): Set<string> {
  return new Set(entries.filter(({ record }) => !isActive(record)).map(({ record }) => record.id));
}

/** Omits the items of a project whose deletion is pending: the user has discarded them. */
export function selectRefusedRecords(entries: PendingEntry[]): RefusedRecord[] {
  const deletedIds = collectDeletedIds(entries);
  return entries.flatMap(({ record, pending: { refusalReason } }) =>
    refusalReason && !deletedIds.has(record.projectId) ? { record, reason: refusalReason } : [],
  );
}

/** Converts all pending entries to changes without geometry, in the order in which to push them. */
export function orderChanges(entries: PendingEntry[]): PushedChange[] {
  const deletedIds = collectDeletedIds(entries);
  return entries
    .map(({ record, pending: { branchId, baseMutationId } }) => ({
      record,
      branchId,
      baseMutationId,
      precedesParentDeletion: listParentIds(record).some((id) => deletedIds.has(id)),
    }))
    .sort(compareByPushOrder);
}
