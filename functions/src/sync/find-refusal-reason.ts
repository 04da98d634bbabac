import type { RefusalReason } from '@/domain/records/record-entry';
import type { PushedChange } from '@/domain/sync/sync-protocol';
import { LIMITS } from '@/domain/limits';
import { isActive, type SyncRecord } from '@/domain/records/records';
import { findSlotRefusal } from './project-slots';
import { getLimitGroup } from './record-documents';
import type { AccountRecords } from './read-account-records';

function findProjectRefusal(
  account: AccountRecords,
  { record, precedesParentDeletion }: PushedChange,
): RefusalReason | null {
  if (record.type === 'project' || !isActive(record)) {
    return null;
  }
  const project = account.headers.get(record.projectId);
  const isProjectErased = project?.record === null;
  if (precedesParentDeletion && !isProjectErased) {
    return null;
  }
  if (!project) {
    return 'project-not-synced';
  }
  return project.record?.type === 'project' && isActive(project.record) ? null : 'project-deleted';
}

function findAdditionRefusal(account: AccountRecords, record: SyncRecord): RefusalReason | null {
  const storedRecord = account.headers.get(record.id)?.record;
  if (!isActive(record) || (storedRecord && isActive(storedRecord))) {
    return null;
  }
  if (record.type === 'project') {
    return findSlotRefusal(account, record.id);
  }
  const limitGroup = getLimitGroup(record);
  const parcelCount = limitGroup === null ? 0 : (account.groupCounts.get(limitGroup) ?? 0);
  return parcelCount < LIMITS.parcelsPerProject ? null : 'parcel-limit';
}

/** A new corner record of a deleted parcel or drawing would be on no screen. */
function findItemRefusal(
  { headers }: AccountRecords,
  { record, precedesParentDeletion }: PushedChange,
): RefusalReason | null {
  if (
    record.type !== 'corner-record' ||
    !isActive(record) ||
    precedesParentDeletion ||
    headers.has(record.id)
  ) {
    return null;
  }
  const item = headers.get(record.itemId);
  const isItemDeleted = item !== undefined && (item.record === null || !isActive(item.record));
  return isItemDeleted ? 'item-deleted' : null;
}

/**
 * Checks a change that would replace the stored record. Limits apply to a record that is created or
 * restored, so existing projects stay editable after a subscription lapses.
 */
export function findRefusalReason(
  account: AccountRecords,
  change: PushedChange,
): RefusalReason | null {
  const { record } = change;
  const storedRecord = account.headers.get(record.id)?.record ?? record;
  const isSameRecord =
    storedRecord.type === record.type && storedRecord.projectId === record.projectId;
  if (!isSameRecord || (isActive(record) && record.isErasureRequested)) {
    return 'record-invalid';
  }
  return (
    findProjectRefusal(account, change) ??
    findItemRefusal(account, change) ??
    findAdditionRefusal(account, record)
  );
}
