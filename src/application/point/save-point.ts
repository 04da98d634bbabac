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

function isDefaultName(name: string, defaultName: string): boolean {
  return name.replace(/ \d+$/, '') === defaultName;
}

/** The values with which the form opens. A default name is left empty, so it follows the type. */
export function createPointDetails(savedPoint: Drawing | undefined, t: TFunction): PointDetails {
  const { pointType = 'other', name = '', note = '', photoId } = savedPoint ?? {};
  return {
    pointType,
    name: isDefaultName(name, getDefaultPointName(pointType, t)) ? '' : name,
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

  /** "Gate", then "Gate 2", so that the points of a project can be told apart. */
  async function selectName(projectId: string, pointType: PointType): Promise<string> {
    const defaultName = getDefaultPointName(pointType, i18n.t);
    if (savedPoint && isDefaultName(savedPoint.name, defaultName)) {
      return savedPoint.name;
    }
    const summaries = await drawings.listSummaries();
    const usedNames = new Set(
      summaries.filter((summary) => summary.projectId === projectId).map(({ name }) => name),
    );
    let name = defaultName;
    for (let number = 2; usedNames.has(name); number++) {
      name = `${defaultName} ${number}`;
    }
    return name;
  }

  return async (projectId, position, { photo, name: typedName, ...details }) => {
    const name = typedName === '' ? await selectName(projectId, details.pointType) : typedName;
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
