import type { KeepAwake } from '../field/field-ports';
import type { OfflinePacks } from './offline-services';

/** The automatic screen lock suspends the app, which would stop the download. */
export function keepAwakeWhileDownloading(offlinePacks: OfflinePacks, keepAwake: KeepAwake): void {
  let releaseLock: (() => void) | null = null;

  function updateLock(): void {
    if (offlinePacks.getState().packs.some(({ state }) => state === 'downloading')) {
      releaseLock ??= keepAwake.acquireLock();
    } else {
      releaseLock?.();
      releaseLock = null;
    }
  }

  updateLock();
  offlinePacks.subscribe(updateLock);
}
