import pLimit from 'p-limit';
import type { TaskContext } from '../core/background-task';
import type { PackStore } from './pack-store';
import { processPacks, type PackContext } from './process-packs';

/** Stops the running download, applies `change`, and starts processing the packs again. */
export type ChangeQueue = (change: () => Promise<void> | void) => Promise<void>;

/** No change overlaps a download or another change, so neither has to guard against the other. */
export function createPackQueue(
  services: PackContext & TaskContext,
  store: PackStore,
): ChangeQueue {
  const { crashReporter, shutdownSignal } = services;
  const runSerially = pLimit(1);
  let controller = new AbortController();
  let processing = Promise.resolve();

  shutdownSignal.addEventListener('abort', () => controller.abort());

  function startProcessing(): void {
    if (!shutdownSignal.aborted) {
      controller = new AbortController();
      processing = processPacks(services, store, controller.signal).catch(
        crashReporter.reportError,
      );
    }
  }

  return (change) =>
    runSerially(async () => {
      controller.abort();
      await processing;
      try {
        await change();
      } finally {
        startProcessing();
      }
    });
}
