import type { Attachment } from '@/domain/project/entities';
import type { RecordType } from '@/domain/records/records';
import type { ReadonlyStore } from '../core/persisted-store';
import type { MediaQueueState } from './media-queue';
import type { MediaStore } from './media-store';
import type { PhotoPicker, PhotoSource } from './photo-picker';
import type { ProjectPrompt } from './project-prompt';
import type { Repositories } from './repositories';

export interface ProjectAdapters {
  /** Null declares the store unavailable: files then stay on the device that added them. */
  mediaStore: MediaStore | null;
  photoPicker: PhotoPicker;
}

export interface RecordChange {
  type: RecordType;
  id: string;
  /** Equals `id` for a project. */
  projectId: string;
  isDeleted: boolean;
  /** `local` is an edit on this device; `sync` is a pulled record or a changed sync state. */
  origin: 'local' | 'sync';
}

export interface ProjectServices extends Repositories {
  mediaQueue: ReadonlyStore<MediaQueueState>;
  projectPrompt: ProjectPrompt;
  /**
   * Opens the camera or the library and stores up to `maxCount` photos, 1 by default. Resolves to
   * an empty array when the user cancels.
   */
  addPhotos(projectId: string, source: PhotoSource, maxCount?: number): Promise<Attachment[]>;
  /**
   * Calls `listener` after records of the signed-in account were written. Returns the function that
   * unsubscribes. Components use `useProjectQuery` instead.
   */
  subscribeToProjectChanges(listener: (changes: RecordChange[]) => void): () => void;
}
