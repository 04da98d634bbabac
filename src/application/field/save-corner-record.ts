import type { z } from 'zod';
import type { Corner } from '@/domain/geometry/boundary';
import { cornerRecordSchema, type CornerRecord } from '@/domain/project/entities';
import type { ShapeItem } from '@/domain/shape/shape';
import type { Services } from '../services';
import { createPhotoSaver, formPhotoSchema } from './form-photo';

/** What the user enters about a corner. */
export const cornerFindingSchema = cornerRecordSchema
  .pick({ status: true, markerType: true, note: true })
  .extend({ photo: formPhotoSchema });
export type CornerFinding = z.infer<typeof cornerFindingSchema>;

/** Stores the photo first, so that a record never lacks its photo. */
export type SaveFinding = (finding: CornerFinding) => Promise<void>;

/** What the app knows about the visit. */
export interface CornerVisit extends Pick<CornerRecord, 'measurement'> {
  item: ShapeItem;
  corner: Corner;
}

/** The values with which a form opens: those of `record`, or the defaults for a first visit. */
export function createFinding(record: CornerRecord | undefined): CornerFinding {
  return {
    status: record?.status ?? 'found',
    markerType: record?.markerType ?? null,
    note: record?.note ?? '',
    photo: record?.photoId ? { id: record.photoId } : null,
  };
}

/** Saves a finding as a new record of `visit`. */
export function createCornerRecordSaver(
  services: Pick<Services, 'attachments' | 'cornerRecords' | 'clock'>,
  { item, corner, measurement }: CornerVisit,
): SaveFinding {
  const savePhoto = createPhotoSaver(services, `corner-${corner.number}.jpg`);
  return async ({ photo, ...finding }) => {
    await services.cornerRecords.addCornerRecord(item.projectId, {
      ...finding,
      itemId: item.id,
      cornerNumber: corner.number,
      cornerPosition: { lat: corner.lat, lon: corner.lon },
      photoId: await savePhoto(item.projectId, photo),
      recordedAt: services.clock.now(),
      measurement,
    });
  };
}

/** Saves a finding over that of `record`, which keeps its date and measurement. */
export function createCornerRecordUpdater(
  services: Pick<Services, 'attachments' | 'cornerRecords'>,
  record: CornerRecord,
): SaveFinding {
  const savePhoto = createPhotoSaver(services, `corner-${record.cornerNumber}.jpg`);
  return async ({ photo, ...finding }) =>
    services.cornerRecords.updateCornerRecord(record.id, {
      ...finding,
      photoId: await savePhoto(record.projectId, photo),
    });
}
