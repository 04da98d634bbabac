import { z } from 'zod';
import type { Corner } from '@/domain/geometry/boundary';
import type { ShapeItem } from '@/domain/shape/shape';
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

/**
 * Returns the function that saves a finding of `visit`. It stores the photo first, so that a record
 * never lacks its photo, and reuses that photo when it is called again after a failure.
 */
export function createCornerRecordSaver(
  { attachments, cornerRecords, clock }: Pick<Services, 'attachments' | 'cornerRecords' | 'clock'>,
  { item, corner, measurement }: CornerVisit,
): (finding: CornerFinding) => Promise<CornerRecord> {
  let storedPhoto: { uri: string; id: string } | null = null;

  async function storePhoto(uri: string): Promise<string> {
    if (storedPhoto?.uri !== uri) {
      const { id } = await attachments.addAttachment(item.projectId, {
        type: 'photo',
        fileName: `corner-${corner.number}.jpg`,
        mime: 'image/jpeg',
        uri,
      });
      storedPhoto = { uri, id };
    }
    return storedPhoto.id;
  }

  return async ({ photoUri, ...finding }) =>
    cornerRecords.addCornerRecord(item.projectId, {
      ...finding,
      itemId: item.id,
      cornerNumber: corner.number,
      cornerPosition: { lat: corner.lat, lon: corner.lon },
      photoId: photoUri === null ? null : await storePhoto(photoUri),
      recordedAt: clock.now(),
      measurement,
    });
}
