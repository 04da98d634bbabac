import { randomUUID } from 'node:crypto';
import { AppError } from '@/domain/errors/app-error';

/** A green 8 × 8 JPEG. */
export const TEST_PHOTO_BYTES = new Uint8Array(
  Buffer.from(
    '/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAwT/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCQBEF//9k=',
    'base64',
  ),
);

/** Stores a photo in the cache, as the picker does, and returns its URI. */
export function createPickedPhoto(cacheFiles, bytes = TEST_PHOTO_BYTES) {
  const path = `ImageManipulator/${randomUUID()}.jpg`;
  cacheFiles.files.set(path, bytes);
  return cacheFiles.getUri(path);
}

/** As in production, `mediaStore` is unavailable unless a test overrides it. */
export function createTestProjectAdapters({ cacheFiles }) {
  const queuedUris = [];
  function takeQueuedPhotos(maxCount = Infinity) {
    const entries = queuedUris.splice(0, maxCount);
    const uris = entries.filter((uri) => uri !== null);
    return { uris, unreadableCount: entries.length - uris.length };
  }
  const photoPicker = {
    isCameraAllowed: true,
    /** Adds a photo to the result of the next pick. Without one, the user cancels. */
    queuePhoto: (bytes) => queuedUris.push(createPickedPhoto(cacheFiles, bytes)),
    queueUnreadablePhoto: () => queuedUris.push(null),
    async pickPhotos(source, maxCount) {
      if (source === 'camera' && !photoPicker.isCameraAllowed) {
        throw new AppError('camera-permission-denied', 'isCameraAllowed=false');
      }
      return takeQueuedPhotos(maxCount);
    },
    recoverPhotos: async () => takeQueuedPhotos().uris,
  };
  return { mediaStore: null, photoPicker };
}
