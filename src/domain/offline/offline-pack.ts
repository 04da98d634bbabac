import { z } from 'zod';
import { ERROR_CODES } from '../errors/error-codes';
import { boundingBoxSchema } from '../geometry/geometry-types';
import { getParcelKey, parcelSummarySchema, type ParcelReference } from '../parcel/parcel';

/** Increment when packs gain a layer. Older packs become stale and stay usable. */
export const PACK_VERSION = 2;

export const packContentSchema = z.object({
  /** The buffered bounding boxes whose tiles the pack contains. */
  regions: z.array(boundingBoxSchema),
  /** The `PACK_VERSION` of the stored tiles. */
  version: z.int(),
  /** Over all layers. */
  tileCount: z.int(),
  storedTileCount: z.int(),
  bytes: z.int(),
  /** True when some imagery lacks its LIDAR shading, which an update adds. */
  hasPlainImagery: z.boolean().optional(),
  updatedAt: z.int(),
});

export const offlinePackSchema = packContentSchema.extend({
  id: z.uuid(),
  /** The project's name or the parcel's identifier when the download started. */
  name: z.string(),
  projectId: z.uuid().nullable(),
  /** Set for a pack of one parcel, whose snapshot is stored with the pack. */
  parcel: parcelSummarySchema.nullable(),
  state: z.enum(['queued', 'downloading', 'paused', 'ready', 'failed', 'deleting']),
  errorCode: z.enum(ERROR_CODES).nullable().catch('internal'),
  /** Set while a ready pack is being updated, so that cancelling returns to it. */
  contentBeforeUpdate: packContentSchema.optional(),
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
