import { z } from 'zod';
import { mergeDuplicateParcels } from '@/domain/report/merge-duplicate-parcels';
import type { PhotoReference, ReportContent } from '@/domain/report/report';
import { getShapeName, shapeReferenceSchema, type ShapeReference } from '@/domain/shape/shape';
import type { Attachment } from '@/domain/project/entities';
import { loadShape } from '../shape/load-shape';
import type { Services } from '../services';

type SubjectServices = Parameters<typeof loadShape>[0] &
  Pick<Services, 'attachments' | 'cornerRecords' | 'documentFiles' | 'projects'>;

export interface LocalPhoto extends PhotoReference {
  uri: string;
}

/** A project, or one parcel or drawing, with everything that an export of it can contain. */
export interface ExportSubject extends ReportContent<LocalPhoto> {
  /** Null for a single parcel or drawing. */
  projectId: string | null;
  /** Photos that were added on another device and have no file on this one. */
  missingPhotoCount: number;
}

export const subjectReferenceSchema = z.union([
  shapeReferenceSchema,
  z.object({ projectId: z.uuid() }),
]);

async function locatePhotos(
  { attachments, documentFiles }: SubjectServices,
  photos: Attachment[],
): Promise<Pick<ExportSubject, 'photos' | 'missingPhotoCount'>> {
  const paths = await Promise.all(photos.map((photo) => attachments.getLocalPath(photo.id)));
  const localPhotos = photos.flatMap(({ id, createdAt, caption }, index) => {
    const path = paths[index];
    return path ? [{ id, createdAt, caption, uri: documentFiles.getUri(path) }] : [];
  });
  return { photos: localPhotos, missingPhotoCount: photos.length - localPhotos.length };
}

async function loadProjectSubject(
  services: SubjectServices,
  projectId: string,
): Promise<ExportSubject | null> {
  const content = await services.projects.loadProjectContent(projectId);
  if (!content) {
    return null;
  }
  const { project, attachments, ...items } = mergeDuplicateParcels(content);
  const photos = attachments.filter((attachment) => attachment.type === 'photo');
  return { ...items, ...(await locatePhotos(services, photos)), title: project.name, projectId };
}

async function loadShapeSubject(
  services: SubjectServices,
  reference: ShapeReference,
): Promise<ExportSubject | null> {
  const shape = await loadShape(services, reference);
  if (!shape) {
    return null;
  }
  const { item, parcel, drawing } = shape;
  const cornerRecords = item ? await services.cornerRecords.listCornerRecords(item.id) : [];
  const attachedPhotos = await Promise.all(
    [drawing?.photoId, ...cornerRecords.map(({ photoId }) => photoId)].flatMap((photoId) =>
      photoId ? services.attachments.getAttachment(photoId) : [],
    ),
  );
  const photos = attachedPhotos.filter((photo) => photo !== null);
  return {
    title: getShapeName(shape),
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
  services: SubjectServices,
  reference: z.infer<typeof subjectReferenceSchema>,
): Promise<ExportSubject | null> {
  return 'projectId' in reference
    ? loadProjectSubject(services, reference.projectId)
    : loadShapeSubject(services, reference);
}
