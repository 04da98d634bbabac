import { z } from 'zod';
import { LIMITS } from '../limits';
import { branchSchema, refusalReasonSchema } from '../records/record-entry';
import { recordSchema } from '../records/records';

const sequenceNumberSchema = z.int().nonnegative();

const pushedChangeSchema = branchSchema.extend({
  record: recordSchema,
  /** The encoded geometry of a parcel or drawing, in base64. */
  geometry: z.string().optional(),
  /**
   * True for an item whose project the same device then deleted. The server stores the item
   * although the project is not active, so that restoring the project restores it too.
   */
  precedesProjectDeletion: z.boolean().optional(),
});
export type PushedChange = z.infer<typeof pushedChangeSchema>;

const pulledChangeSchema = z.object({
  id: z.uuid(),
  sequenceNumber: sequenceNumberSchema,
  /** Null for the tombstone of an erased record. */
  record: recordSchema.nullable(),
  /** Omitted when the request contained the same geometry. */
  geometry: z.string().optional(),
});
export type PulledChange = z.infer<typeof pulledChangeSchema>;

const refusalSchema = z.object({ id: z.uuid(), reason: refusalReasonSchema });
export type Refusal = z.infer<typeof refusalSchema>;

export const syncRequestSchema = z.object({
  cursor: sequenceNumberSchema,
  changes: z.array(pushedChangeSchema).max(LIMITS.syncRecordCount),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncResponseSchema = z.object({
  /** Every other pushed change was processed, and its outcome follows the request's cursor. */
  refusals: z.array(refusalSchema),
  changes: z.array(pulledChangeSchema),
  cursor: sequenceNumberSchema,
  hasMore: z.boolean(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
