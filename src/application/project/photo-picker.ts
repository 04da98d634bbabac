export type PhotoSource = 'camera' | 'library';

/** Each URI names a temporary JPEG that was re-encoded without EXIF data. */
export interface PhotoPicker {
  /**
   * Resolves to an empty array when the user cancels. Rejects with `camera-permission-denied` or
   * `photo-unreadable`.
   */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]>;
  /** The result of a pick during which Android destroyed the app's activity. */
  recoverPhotos(): Promise<string[]>;
}
