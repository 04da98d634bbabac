import { z } from 'zod';
import { LIMITS } from '../limits';
import { branchSchema, refusalReasonSchema } from '../records/record-entry';
import { recordSchema } from '../records/records';

/**
 * Raise it in any release that adds a synced field, record type or enumeration value. An app drops
 * what it does not know, so only an app of the server's version may read or write records.
 */
export const SYNC_FORMAT_VERSION = 2;

const sequenceNumberSchema = z.int().nonnegative();

const pushedChangeSchema = branchSchema.extend({
  record: recordSchema,
  /** The encoded geometry of a parcel or drawing, in base64. */
  geometry: z.string().optional(),
  /**
   * True for an item whose project, parcel or drawing the same device then deleted. The server
   * stores the item although that parent is not active, so that restoring the parent restores it too.
   */
  precedesParentDeletion: z.boolean().optional(),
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
  formatVersion: z.literal(SYNC_FORMAT_VERSION),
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
