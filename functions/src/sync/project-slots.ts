import { canUseFeature, type Entitlement } from '@/domain/billing/entitlement';
import { LIMITS } from '@/domain/limits';
import { wasDeletedAfterLapse } from '@/domain/project/lapsed-project';
import type { RefusalReason } from '@/domain/records/record-entry';
import { isActive, type SyncRecord } from '@/domain/records/records';
import type { AccountRecords } from './read-account-records';
import { PROJECT_LIMIT_GROUP, type RecordHeader } from './record-documents';

// A project that was active when the plan lapsed keeps its slot until it is erased. It can therefore
// always be restored, and deleting it makes no room for a further project.

function hasReservedSlot(header: RecordHeader | undefined, entitlement: Entitlement): boolean {
  if (!header?.record || header.record.type !== 'project' || header.record.isErasureRequested) {
    return false;
  }
  const { record, activatedAt = record.createdAt } = header;
  return wasDeletedAfterLapse({ activatedAt, deletedAt: record.deletedAt }, entitlement);
}

/** The server keeps this time itself, because a device can write any `createdAt`. */
export function getActivationTime(
  { headers, entitlement, now }: AccountRecords,
  record: SyncRecord,
): number {
  const stored = headers.get(record.id);
  if (!stored?.record) {
    return now;
  }
  const takesNewSlot =
    isActive(record) && !isActive(stored.record) && !hasReservedSlot(stored, entitlement);
  return takesNewSlot ? now : (stored.activatedAt ?? stored.record.createdAt);
}

/** Checks a project that is being created or restored. */
export function findSlotRefusal(
  { headers, groupCounts, entitlement, now }: AccountRecords,
  projectId: string,
): RefusalReason | null {
  if (
    canUseFeature(entitlement, 'unlimited-projects', now) ||
    hasReservedSlot(headers.get(projectId), entitlement)
  ) {
    return null;
  }
  const activeCount = groupCounts.get(PROJECT_LIMIT_GROUP) ?? 0;
  if (activeCount >= LIMITS.freeProjectCount) {
    return 'project-limit';
  }
  const reservedCount = [...headers.values()].filter((header) =>
    hasReservedSlot(header, entitlement),
  ).length;
  return activeCount + reservedCount >= LIMITS.freeProjectCount ? 'project-slot-reserved' : null;
}
