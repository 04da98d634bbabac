import { z } from 'zod';
import type { ShapeSources } from '@/domain/shape/load-shapes';
import { shapeReferenceSchema, type ShapeReference } from '@/domain/shape/shape';
import type { Attachment, CornerRecord, Note } from '@/domain/project/entities';
import { loadShape } from '../shape/load-shape';
import type { Services } from '../services';

export interface LocalPhoto extends Pick<Attachment, 'id' | 'createdAt'> {
  uri: string;
}

/** A project, or one parcel or drawing, with everything that an export of it can contain. */
export interface ExportSubject extends ShapeSources {
  title: string;
  /** Null for a single parcel or drawing. */
  projectId: string | null;
  notes: Note[];
  cornerRecords: CornerRecord[];
  photos: LocalPhoto[];
  /** Photos that were added on another device and have no file on this one. */
  missingPhotoCount: number;
}

export const subjectReferenceSchema = z.union([
  shapeReferenceSchema,
  z.object({ projectId: z.uuid() }),
]);

async function locatePhotos(
  { attachments, documentFiles }: Services,
  photos: Attachment[],
): Promise<Pick<ExportSubject, 'photos' | 'missingPhotoCount'>> {
  const paths = await Promise.all(photos.map((photo) => attachments.getLocalPath(photo.id)));
  const localPhotos = photos.flatMap(({ id, createdAt }, index) => {
    const path = paths[index];
    return path ? [{ id, createdAt, uri: documentFiles.getUri(path) }] : [];
  });
  return { photos: localPhotos, missingPhotoCount: photos.length - localPhotos.length };
}

async function loadProjectSubject(
  services: Services,
  projectId: string,
): Promise<ExportSubject | null> {
  const content = await services.projects.loadProjectContent(projectId);
  if (!content) {
    return null;
  }
  const { project, attachments, ...items } = content;
  const photos = attachments.filter((attachment) => attachment.type === 'photo');
  return { ...items, ...(await locatePhotos(services, photos)), title: project.name, projectId };
}

async function loadShapeSubject(
  services: Services,
  reference: ShapeReference,
): Promise<ExportSubject | null> {
  const shape = await loadShape(services, reference);
  if (!shape) {
    return null;
  }
  const { title, item, parcel, drawing } = shape;
  const cornerRecords = item ? await services.cornerRecords.listCornerRecords(item.id) : [];
  const cornerPhotos = await Promise.all(
    cornerRecords.flatMap(({ photoId }) =>
      photoId ? services.attachments.getAttachment(photoId) : [],
    ),
  );
  const photos = cornerPhotos.filter((photo) => photo !== null);
  return {
    title,
    projectId: null,
    parcels: parcel ? [{ ...item, snapshot: parcel }] : [],
    drawings: drawing ? [drawing] : [],
    notes: [],
    cornerRecords,
    ...(await locatePhotos(services, photos)),
  };
}

/** Reads local data only. Resolves to null when the subject is not on this device. */
export function loadExportSubject(
  services: Services,
  reference: z.infer<typeof subjectReferenceSchema>,
): Promise<ExportSubject | null> {
  return 'projectId' in reference
    ? loadProjectSubject(services, reference.projectId)
    : loadShapeSubject(services, reference);
}
