import type { KeyValueStore } from '@/application/core/key-value-store';
import type { PhotoTarget } from '@/application/project/photo-picker';

const PHOTO_TARGET_KEY = 'device/photo-target';

export function createPhotoTarget(keyValueStore: KeyValueStore): PhotoTarget {
  return {
    readProjectId: () => keyValueStore.getItem(PHOTO_TARGET_KEY),
    saveProjectId: (projectId) => keyValueStore.setItem(PHOTO_TARGET_KEY, projectId),
    clearProjectId: () => keyValueStore.removeItems([PHOTO_TARGET_KEY]),
  };
}
