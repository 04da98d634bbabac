import { lightFormat } from 'date-fns/lightFormat';
import { AppError } from '@/domain/errors/app-error';
import { BYTES_PER_MB, LIMITS } from '@/domain/limits';
import type { Attachment } from '@/domain/project/entities';
import type { CoreServices } from '../core/core-services';
import type { PhotoPicker, PhotoSource, PhotoTarget, PickedPhotos } from './photo-picker';
import type { AttachmentRepository } from './repositories';

interface AttachmentContext extends Pick<CoreServices, 'clock' | 'filePicker'> {
  photoPicker: PhotoPicker;
  photoTarget: PhotoTarget;
  attachments: AttachmentRepository;
}

async function storePhotos(
  { attachments, clock }: AttachmentContext,
  projectId: string,
  uris: string[],
): Promise<Attachment[]> {
  const timestamp = lightFormat(clock.now(), 'yyyyMMdd_HHmmss');
  const photos: Attachment[] = [];
  for (const uri of uris) {
    const fileName = `IMG_${timestamp}_${photos.length + 1}.jpg`;
    const source = { type: 'photo', mime: 'image/jpeg', fileName, uri } as const;
    photos.push(await attachments.addAttachment(projectId, source));
  }
  return photos;
}

function assertPhotosReadable({ uris, unreadableCount }: PickedPhotos): void {
  if (unreadableCount > 0) {
    const details = { savedCount: uris.length, totalCount: uris.length + unreadableCount };
    throw new AppError(
      details.totalCount === 1 ? 'photo-unreadable' : 'photos-skipped',
      `unreadableCount=${unreadableCount} of totalCount=${details.totalCount} photos`,
      { details },
    );
  }
}

/** Stores every readable photo, and then rejects if one was unreadable. */
export async function addPhotos(
  context: AttachmentContext,
  projectId: string,
  source: PhotoSource,
  maxCount = 1,
): Promise<Attachment[]> {
  const { photoTarget, photoPicker } = context;
  await photoTarget.saveProjectId(projectId);
  try {
    const pickedPhotos = await photoPicker.pickPhotos(source, maxCount);
    const photos = await storePhotos(context, projectId, pickedPhotos.uris);
    assertPhotosReadable(pickedPhotos);
    return photos;
  } finally {
    await photoTarget.clearProjectId();
  }
}

/** Stores the photos of a pick that the end of the app's activity interrupted. */
export async function recoverPhotos(context: AttachmentContext): Promise<void> {
  const { photoTarget, photoPicker } = context;
  const projectId = await photoTarget.readProjectId();
  if (projectId !== null) {
    await photoTarget.clearProjectId();
    await storePhotos(context, projectId, await photoPicker.recoverPhotos());
  }
}

/** Resolves to null when the user cancels. Rejects with `document-too-large`. */
export async function addDocument(
  { filePicker, attachments }: Pick<AttachmentContext, 'filePicker' | 'attachments'>,
  projectId: string,
): Promise<Attachment | null> {
  const file = await filePicker.pickFile();
  if (!file) {
    return null;
  }
  if (file.sizeBytes > LIMITS.documentBytes) {
    throw new AppError(
      'document-too-large',
      `sizeBytes=${file.sizeBytes} exceeds documentBytes=${LIMITS.documentBytes}`,
      { details: { limitMb: LIMITS.documentBytes / BYTES_PER_MB } },
    );
  }
  return attachments.addAttachment(projectId, { ...file, type: 'document' });
}
