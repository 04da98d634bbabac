import { z } from 'zod';
import { ERROR_CODES } from '../errors/error-codes';
import { boundingBoxSchema } from '../geometry/geometry-types';
import { getParcelKey, parcelSummarySchema, type ParcelReference } from '../parcel/parcel';

/** Increment when the content of pack tiles changes. Older packs become stale and stay usable. */
export const PACK_VERSION = 1;

export const offlinePackSchema = z.object({
  id: z.uuid(),
  /** The project's name or the parcel's identifier when the download started. */
  name: z.string(),
  projectId: z.uuid().nullable(),
  /** Set for a pack of one parcel, whose snapshot is stored with the pack. */
  parcel: parcelSummarySchema.nullable(),
  /** The buffered bounding boxes whose tiles the pack contains. */
  regions: z.array(boundingBoxSchema),
  /** The `PACK_VERSION` of the stored tiles. */
  version: z.int(),
  /** Over all layers. */
  tileCount: z.int(),
  storedTileCount: z.int(),
  bytes: z.int(),
  state: z.enum(['queued', 'downloading', 'paused', 'ready', 'failed', 'deleting']),
  errorCode: z.enum(ERROR_CODES).nullable().catch('internal'),
  updatedAt: z.int(),
});
export type OfflinePack = z.infer<typeof offlinePackSchema>;

export type PackSubject = { projectId: string } | { parcel: ParcelReference };

export function findPack(
  packs: readonly OfflinePack[],
  subject: PackSubject,
): OfflinePack | undefined {
  return packs.find((pack) =>
    'projectId' in subject
      ? pack.projectId === subject.projectId
      : pack.parcel !== null && getParcelKey(pack.parcel) === getParcelKey(subject.parcel),
  );
}
