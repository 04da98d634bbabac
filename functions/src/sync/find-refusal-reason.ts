import type { RefusalReason } from '@/domain/records/record-entry';
import type { PushedChange } from '@/domain/sync/sync-protocol';
import { LIMITS } from '@/domain/limits';
import { isActive, type SyncRecord } from '@/domain/records/records';
import { getLimitGroup, PROJECT_LIMIT_GROUP } from './record-documents';
import type { AccountRecords } from './read-account-records';

function findProjectRefusal(
  account: AccountRecords,
  { record, precedesProjectDeletion }: PushedChange,
): RefusalReason | null {
  if (record.type === 'project' || !isActive(record)) {
    return null;
  }
  const project = account.headers.get(record.projectId);
  const isProjectErased = project?.record === null;
  if (precedesProjectDeletion && !isProjectErased) {
    return null;
  }
  if (!project) {
    return 'project-not-synced';
  }
  return project.record?.type === 'project' && isActive(project.record) ? null : 'project-deleted';
}

function findLimitRefusal(account: AccountRecords, record: SyncRecord): RefusalReason | null {
  const storedRecord = account.headers.get(record.id)?.record;
  const limitGroup = getLimitGroup(record);
  if (limitGroup === null || (storedRecord && isActive(storedRecord))) {
    return null;
  }
  const recordCount = account.groupCounts.get(limitGroup) ?? 0;
  if (limitGroup === PROJECT_LIMIT_GROUP) {
    const isAllowed = account.hasUnlimitedProjects || recordCount < LIMITS.freeProjectCount;
    return isAllowed ? null : 'project-limit';
  }
  return recordCount < LIMITS.parcelsPerProject ? null : 'parcel-limit';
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
  if (storedRecord.type !== record.type || storedRecord.projectId !== record.projectId) {
    return 'record-invalid';
  }
  return findProjectRefusal(account, change) ?? findLimitRefusal(account, record);
}
