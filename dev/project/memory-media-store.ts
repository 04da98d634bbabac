import type { MediaStore } from '@/application/project/media-store';
import { AppError } from '@/domain/errors/app-error';

export type MediaStoreMode = 'accept' | 'fail' | 'refuse';

/** Keeps files in memory. `fail` simulates an outage, and `refuse` a store that rejects uploads. */
export class MemoryMediaStore implements MediaStore {
  readonly files = new Map<string, Uint8Array>();
  private mode: MediaStoreMode = 'accept';

  getMode(): MediaStoreMode {
    return this.mode;
  }

  setMode(mode: MediaStoreMode): void {
    this.mode = mode;
  }

  async put(remoteKey: string, bytes: Uint8Array): Promise<void> {
    this.checkAvailability();
    if (this.mode === 'refuse') {
      throw new AppError('media-refused', `simulated refusal of remoteKey=${remoteKey}`);
    }
    this.files.set(remoteKey, bytes);
  }

  async get(remoteKey: string): Promise<Uint8Array> {
    this.checkAvailability();
    const bytes = this.files.get(remoteKey);
    if (!bytes) {
      throw new AppError('media-refused', `no file is stored under remoteKey=${remoteKey}`);
    }
    return bytes;
  }

  async delete(remoteKey: string): Promise<void> {
    this.checkAvailability();
    this.files.delete(remoteKey);
  }

  private checkAvailability(): void {
    if (this.mode === 'fail') {
      throw new AppError('network-unavailable', 'simulated outage of the media store');
    }
  }
}
