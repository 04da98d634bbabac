export type PhotoSource = 'camera' | 'library';

export interface PickedPhotos {
  /** Each names a temporary JPEG that was re-encoded without EXIF data. */
  uris: string[];
  unreadableCount: number;
}

export interface PhotoPicker {
  /** Resolves to no photos when the user cancels. Rejects with `camera-permission-denied`. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedPhotos>;
  /** The `uris` of a pick during which Android destroyed the app's activity. */
  recoverPhotos(): Promise<string[]>;
}

/** Holds the target project while the picker is open, during which Android may end the app. */
export interface PhotoTarget {
  readProjectId(): Promise<string | null>;
  saveProjectId(projectId: string): Promise<void>;
  clearProjectId(): Promise<void>;
}
