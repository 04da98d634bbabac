import { AppError } from '@/domain/errors/app-error';
import { createFileName } from '@/domain/export/file-name';
import type { Attachment } from '@/domain/project/entities';
import { getAccountDirectory } from '../core/account-namespace';
import type { Services } from '../services';

const FILE_NAME_PATTERN = /^(.*)\.([a-z0-9]{1,10})$/i;

/** Shares a copy under the attachment's own name, because iOS infers the type from the extension. */
export async function shareAttachment(
  {
    attachments,
    documentFiles,
    cacheFiles,
    shareSheet,
    session,
  }: Pick<Services, 'attachments' | 'documentFiles' | 'cacheFiles' | 'shareSheet' | 'session'>,
  { id, fileName, mime }: Pick<Attachment, 'id' | 'fileName' | 'mime'>,
): Promise<void> {
  const { account } = session.getState();
  const storedPath = await attachments.getLocalPath(id);
  if (!account || storedPath === null) {
    throw new AppError('item-not-found', `file of attachmentId=${id} is not on this device`);
  }
  const [, stem = fileName, extension = 'bin'] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  const sharedDirectory = `${getAccountDirectory(account.uid)}/shared-attachment`;
  const sharedPath = `${sharedDirectory}/${createFileName(stem, extension)}`;
  await cacheFiles.deleteDirectory(sharedDirectory);
  await cacheFiles.copyFromUri(documentFiles.getUri(storedPath), sharedPath);
  await shareSheet.shareFile(cacheFiles.getUri(sharedPath), mime);
}
