import { z } from 'zod';
import { LIMITS } from '../limits';
import { recordSchema } from '../sync/records';
import { defineEndpoint } from './endpoint';

const sequenceNumberSchema = z.int().nonnegative();

/** A branch is one device's edits of one record, from its first edit until the server has them all. */
export const branchSchema = z.object({
  branchId: z.uuid(),
  /** The version from which the branch started; null for a new record. */
  baseMutationId: z.uuid().nullable(),
});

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

export const refusalReasonSchema = z.enum([
  'project-limit',
  'parcel-limit',
  'project-deleted',
  'project-not-synced',
  'record-erased',
  'record-invalid',
]);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;

const refusalSchema = z.object({ id: z.uuid(), reason: refusalReasonSchema });
export type Refusal = z.infer<typeof refusalSchema>;

const syncRequestSchema = z.object({
  cursor: sequenceNumberSchema,
  changes: z.array(pushedChangeSchema).max(LIMITS.syncRecordCount),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const syncResponseSchema = z.object({
  /** Every other pushed change was processed, and its outcome follows the request's cursor. */
  refusals: z.array(refusalSchema),
  changes: z.array(pulledChangeSchema),
  cursor: sequenceNumberSchema,
  hasMore: z.boolean(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

/** Pushes one page of local changes, and pulls one page of the records after `cursor`. */
export const syncEndpoint = defineEndpoint({
  path: '/sync',
  access: 'account',
  requestSchema: syncRequestSchema,
  responseSchema: syncResponseSchema,
  maxBodyBytes: LIMITS.syncBodyBytes,
});
