import { z } from 'zod';
import { branchSchema, refusalReasonSchema } from '../api/sync-endpoints';
import { recordSchema, type RecordOf, type RecordType } from './records';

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
