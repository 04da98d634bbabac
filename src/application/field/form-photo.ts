import { z } from 'zod';
import { AppError } from '@/domain/errors/app-error';
import type { PhotoSource } from '../project/photo-picker';
import type { Services } from '../services';

/** The photo of a form: a stored attachment, or a temporary JPEG from the photo picker. */
export const formPhotoSchema = z
  .union([z.object({ id: z.string() }), z.object({ uri: z.string() })])
  .nullable();
export type FormPhoto = z.infer<typeof formPhotoSchema>;

/**
 * Resolves to null when the user cancels. If Android ends the app while the picker is open, the form
 * is gone, and the next start adds the photo to `projectId`.
 */
export async function pickFormPhoto(
  { photoPicker, photoTarget }: Pick<Services, 'photoPicker' | 'photoTarget'>,
  source: PhotoSource,
  projectId: string | undefined,
): Promise<FormPhoto> {
  if (projectId !== undefined) {
    await photoTarget.saveProjectId(projectId);
  }
  const { uris, unreadableCount } = await photoPicker
    .pickPhotos(source, 1)
    .finally(photoTarget.clearProjectId);
  if (unreadableCount > 0) {
    throw new AppError('photo-unreadable', `cannot decode the photo from source=${source}`);
  }
  return uris.length > 0 ? { uri: uris[0] } : null;
}

/**
 * Returns the function that stores a photo and resolves to its id. When it is called again, after
 * the record that refers to the photo failed to save, it reuses the stored photo.
 */
export function createPhotoSaver(
  { attachments }: Pick<Services, 'attachments'>,
  fileName: string,
): (projectId: string, photo: FormPhoto) => Promise<string | null> {
  let stored: { projectId: string; uri: string; id: string } | null = null;
  return async (projectId, photo) => {
    if (photo === null || 'id' in photo) {
      return photo?.id ?? null;
    }
    const { uri } = photo;
    if (stored?.uri !== uri || stored.projectId !== projectId) {
      const source = { type: 'photo', mime: 'image/jpeg', fileName, uri } as const;
      const { id } = await attachments.addAttachment(projectId, source);
      stored = { projectId, uri, id };
    }
    return stored.id;
  };
}
