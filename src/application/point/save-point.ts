import type { TFunction } from 'i18next';
import type { z } from 'zod';
import { createDrawingDraft } from '@/domain/drawing/create-drawing-draft';
import {
  drawingSchema,
  type Drawing,
  type DrawingPoint,
  type PointType,
} from '@/domain/project/entities';
import { createPhotoSaver, formPhotoSchema } from '../field/form-photo';
import type { Services } from '../services';

/** What the user enters about a point. */
export const pointDetailsSchema = drawingSchema
  .pick({ pointType: true, name: true, note: true })
  .required()
  .extend({ photo: formPhotoSchema });
export type PointDetails = z.infer<typeof pointDetailsSchema>;

/** An unnamed point is stored under this name, so that every list and export can tell what it is. */
export function getDefaultPointName(pointType: PointType, t: TFunction): string {
  return t(pointType === 'other' ? 'point.untitled' : `point.types.${pointType}`);
}

/** The values with which the form opens. A default name is left empty, so it follows the type. */
export function createPointDetails(savedPoint: Drawing | undefined, t: TFunction): PointDetails {
  const { pointType = 'other', name = '', note = '', photoId } = savedPoint ?? {};
  return {
    pointType,
    name: name === getDefaultPointName(pointType, t) ? '' : name,
    note,
    photo: photoId ? { id: photoId } : null,
  };
}

type SavePoint = (
  projectId: string,
  position: DrawingPoint,
  details: PointDetails,
) => Promise<void>;

/** Returns the function that adds a point, or updates `savedPoint`. It stores the photo first. */
export function createPointSaver(
  services: Pick<Services, 'attachments' | 'drawings' | 'i18n' | 'readGridFile'>,
  savedPoint: Drawing | undefined,
): SavePoint {
  const { drawings, i18n, readGridFile } = services;
  const savePhoto = createPhotoSaver(services, 'point.jpg');
  return async (projectId, position, { photo, name: typedName, ...details }) => {
    const name = typedName === '' ? getDefaultPointName(details.pointType, i18n.t) : typedName;
    const geometry = { points: [position], closed: false, connected: false };
    const draft = {
      ...(await createDrawingDraft({ ...geometry, kind: 'point', name }, readGridFile)),
      ...details,
      photoId: await savePhoto(projectId, photo),
    };
    if (savedPoint) {
      await drawings.updateDrawing(savedPoint.id, draft);
    } else {
      await drawings.addDrawing(projectId, draft);
    }
  };
}
