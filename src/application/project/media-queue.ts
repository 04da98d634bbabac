import { hasErrorCode } from '@/domain/errors/app-error';
import type { TransferFailure } from '@/domain/project/attachment-status';
import type { CoreServices } from '../core/core-services';
import {
  startBackgroundTask,
  type BackgroundTask,
  type TaskContext,
} from '../core/background-task';
import type { MediaStore } from './media-store';

export type Transfer = { attachmentId: string; remoteKey: string } & (
  { kind: 'upload' | 'download'; path: string; mime: string } | { kind: 'delete' }
);

/** The queue has no storage of its own: its transfers follow from one account's records and files. */
export interface TransferRepository {
  listTransfers(): Promise<Transfer[]>;
  /** Every key under which the account may have a file. */
  listRemoteKeys(): Promise<string[]>;
  completeUpload(attachmentId: string, remoteKey: string): Promise<void>;
  completeDeletion(attachmentId: string): Promise<void>;
}

export interface MediaQueueState {
  /** By attachment id. */
  failures: ReadonlyMap<string, TransferFailure>;
  /** The transfers of the running pass that have not finished. */
  waitingCount: number;
}

interface MediaQueueContext extends TaskContext, Pick<CoreServices, 'documentFiles'> {
  mediaStore: MediaStore;
  repository: TransferRepository;
  /** Aborted when the account signs out. */
  signal: AbortSignal;
  publishState(state: MediaQueueState): void;
}

async function runTransfer(context: MediaQueueContext, transfer: Transfer): Promise<void> {
  const { mediaStore, documentFiles, repository, signal } = context;
  const { attachmentId, remoteKey } = transfer;
  switch (transfer.kind) {
    case 'upload':
      await mediaStore.put(remoteKey, await documentFiles.readBytes(transfer.path), transfer.mime);
      if (!signal.aborted) {
        await repository.completeUpload(attachmentId, remoteKey);
      }
      break;
    case 'download': {
      const bytes = await mediaStore.get(remoteKey);
      if (!signal.aborted) {
        await documentFiles.writeFile(transfer.path, bytes);
      }
      break;
    }
    case 'delete':
      await mediaStore.delete(remoteKey);
      await repository.completeDeletion(attachmentId);
  }
}

/** Transfers one file at a time, and publishes its state after each. A failure blocks no other file. */
export function createMediaQueue(context: MediaQueueContext): BackgroundTask {
  const { repository, signal, publishState } = context;
  let failures = new Map<string, TransferFailure>();

  async function runOnce(): Promise<void> {
    const retryableErrors: unknown[] = [];
    const transfers = await repository.listTransfers();
    // The failure of an attachment ends with its deletion.
    const attachmentIds = new Set(transfers.map(({ attachmentId }) => attachmentId));
    failures = new Map([...failures].filter(([id]) => attachmentIds.has(id)));
    for (const [index, transfer] of transfers.entries()) {
      if (signal.aborted || failures.get(transfer.attachmentId) === 'refused') {
        continue;
      }
      publishState({ failures: new Map(failures), waitingCount: transfers.length - index });
      try {
        await runTransfer(context, transfer);
        failures.delete(transfer.attachmentId);
      } catch (error) {
        const isRefused = hasErrorCode(error, 'media-refused');
        failures.set(transfer.attachmentId, isRefused ? 'refused' : 'failed');
        if (!isRefused) {
          retryableErrors.push(error);
        }
      }
    }
    publishState({ failures: new Map(failures), waitingCount: 0 });
    if (retryableErrors.length > 0) {
      throw retryableErrors[0];
    }
  }

  return startBackgroundTask(context, { runOnce, signal });
}
