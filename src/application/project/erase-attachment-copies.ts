import { hasErrorCode } from '@/domain/errors/app-error';
import type { CoreServices } from '../core/core-services';
import type { ProjectAdapters } from './project-services';

/** Where the Expo pickers and the photo encoder leave their copies. */
const PICKER_CACHE_DIRECTORIES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

/** Deletes the copies of a deleted account's attachments that are outside its directory. */
export async function eraseAttachmentCopies(
  { cacheFiles, mediaStore }: Pick<CoreServices, 'cacheFiles'> & ProjectAdapters,
  remoteKeys: string[],
): Promise<void> {
  for (const directory of PICKER_CACHE_DIRECTORIES) {
    await cacheFiles.deleteDirectory(directory);
  }
  for (const remoteKey of remoteKeys) {
    try {
      await mediaStore?.delete(remoteKey);
    } catch (error) {
      // A refusal is permanent, and would keep the account's data on the device for ever.
      if (!hasErrorCode(error, 'media-refused')) {
        throw error;
      }
    }
  }
}
