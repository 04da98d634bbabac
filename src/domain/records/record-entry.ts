import { z } from 'zod';
import { recordSchema, type RecordOf, type RecordType } from './records';

/** A branch is one device's edits of one record, from its first edit until the server has them all. */
export const branchSchema = z.object({
  branchId: z.uuid(),
  /** The version from which the branch started; null for a new record. */
  baseMutationId: z.uuid().nullable(),
});

export const refusalReasonSchema = z.enum([
  'project-limit',
  'project-slot-reserved',
  'parcel-limit',
  'project-deleted',
  'project-not-synced',
  'item-deleted',
  'record-erased',
  'record-invalid',
]);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;

const pendingStateSchema = branchSchema.extend({ refusalReason: refusalReasonSchema.nullable() });
type PendingState = z.infer<typeof pendingStateSchema>;

export const recordEntrySchema = z.object({
  record: recordSchema,
  sequenceNumber: z.number().nullable(),
  pending: pendingStateSchema.nullable(),
});

/** A record and its sync state on this device. One write stores both, so they always agree. */
export interface RecordEntry<Type extends RecordType = RecordType> {
  record: RecordOf<Type>;
  /** Null until the record is first pulled. */
  sequenceNumber: number | null;
  /** Null when the server has processed every local edit. */
  pending: PendingState | null;
}

export type PendingEntry = RecordEntry & { pending: PendingState };

export function isPending(entry: RecordEntry): entry is PendingEntry {
  return entry.pending !== null;
}
