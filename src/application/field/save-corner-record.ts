import { z } from 'zod';
import type { Corner } from '@/domain/geometry/boundary';
import type { ShapeItem } from '@/domain/map/shape';
import { cornerRecordSchema, type CornerRecord } from '@/domain/project/entities';
import type { Services } from '../services';

/** What the user enters about a corner. */
export const cornerFindingSchema = cornerRecordSchema
  .pick({ status: true, markerType: true, note: true })
  .extend({
    /** A temporary JPEG from the photo picker. */
    photoUri: z.string().nullable(),
  });
export type CornerFinding = z.infer<typeof cornerFindingSchema>;

/** What the app knows about the visit. */
export interface CornerVisit extends Pick<CornerRecord, 'measurement'> {
  item: ShapeItem;
  corner: Corner;
}

/** Stores the photo first, so that a stored record never lacks its photo. */
export async function saveCornerRecord(
  { attachments, cornerRecords, clock }: Pick<Services, 'attachments' | 'cornerRecords' | 'clock'>,
  { item, corner, measurement }: CornerVisit,
  { photoUri, ...finding }: CornerFinding,
): Promise<CornerRecord> {
  const photo = photoUri
    ? await attachments.addAttachment(item.projectId, {
        type: 'photo',
        fileName: `corner-${corner.number}.jpg`,
        mime: 'image/jpeg',
        uri: photoUri,
      })
    : null;
  return cornerRecords.addCornerRecord(item.projectId, {
    ...finding,
    itemId: item.id,
    cornerNumber: corner.number,
    cornerPosition: { lat: corner.lat, lon: corner.lon },
    photoId: photo?.id ?? null,
    recordedAt: clock.now(),
    measurement,
  });
}
