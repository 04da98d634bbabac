/**
 * Remote storage for the files of attachments. A method rejects with `media-refused` when a retry
 * cannot succeed; every other rejection is retried with backoff.
 */
export interface MediaStore {
  /** Replaces any file stored under `remoteKey`. */
  put(remoteKey: string, bytes: Uint8Array, mime: string): Promise<void>;
  get(remoteKey: string): Promise<Uint8Array>;
  /** Does nothing when no file is stored under `remoteKey`. */
  delete(remoteKey: string): Promise<void>;
}
