import { fromByteArray } from 'base64-js';
import {
  SYNC_FORMAT_VERSION,
  type PulledChange,
  type PushedChange,
} from '@/domain/sync/sync-protocol';
import { syncEndpoint } from '@/domain/api/sync-endpoints';
import { LIMITS } from '@/domain/limits';
import { estimateChangeBytes, MAX_PAGE_BYTES } from '@/domain/sync/page-size';
import { orderChanges } from '@/domain/sync/pending-changes';
import { hasGeometry } from '@/domain/records/records';
import type { ApiClient } from '../core/api-client';
import type { SyncRepository } from './sync-repository';

export interface SyncPassContext {
  api: Pick<ApiClient, 'callEndpoint'>;
  repository: SyncRepository;
  uid: string;
  /** Aborted when the account signs out. */
  signal: AbortSignal;
}

/** Long enough for a full page on a slow connection, and the function's own timeout. */
const SYNC_TIMEOUT_MS = 60_000;

async function attachGeometry(
  repository: SyncRepository,
  change: PushedChange,
): Promise<PushedChange> {
  const bytes = hasGeometry(change.record) && (await repository.readEncodedGeometry(change.record));
  return bytes ? { ...change, geometry: fromByteArray(bytes) } : change;
}

async function buildPage(
  repository: SyncRepository,
  queuedChanges: PushedChange[],
): Promise<PushedChange[]> {
  const page: PushedChange[] = [];
  let pageBytes = 0;
  for (const queuedChange of queuedChanges.slice(0, LIMITS.syncRecordCount)) {
    const change = await attachGeometry(repository, queuedChange);
    pageBytes += estimateChangeBytes(change);
    if (pageBytes > MAX_PAGE_BYTES) {
      break;
    }
    page.push(change);
  }
  return page;
}

/** Deleting a project gives its refused items a new key, because the server then accepts them. */
function getChangeKey({ record, precedesParentDeletion }: PushedChange): string {
  return `${record.mutationId}/${precedesParentDeletion}`;
}

function canResolveRefusal({ record }: PulledChange): boolean {
  return record === null || record.type === 'project' || hasGeometry(record);
}

/**
 * Exchanges pages until nothing is left to push or pull. A change in `refusedChangeKeys` is not
 * pushed again until a pulled record may have removed the cause; the pass updates that set.
 * A further edit of an accepted record is left to the pass that the edit schedules: otherwise
 * typing would keep this pass sending one request after another.
 */
export async function runSyncPass(
  { api, repository, uid, signal }: SyncPassContext,
  refusedChangeKeys: Set<string>,
): Promise<void> {
  async function listQueuedChanges(): Promise<PushedChange[]> {
    return orderChanges(await repository.listPendingEntries()).filter(
      (change) => !refusedChangeKeys.has(getChangeKey(change)),
    );
  }

  let queuedChanges = await listQueuedChanges();
  let hasMore = true;
  const acceptedIds = new Set<string>();
  while (hasMore || queuedChanges.some(({ record }) => !acceptedIds.has(record.id))) {
    const changes = await buildPage(repository, queuedChanges);
    const response = await api.callEndpoint(
      syncEndpoint,
      { formatVersion: SYNC_FORMAT_VERSION, cursor: await repository.readCursor(), changes },
      { uid, signal, timeoutMs: SYNC_TIMEOUT_MS },
    );
    if (signal.aborted) {
      return;
    }
    await repository.applyResponse(changes, response);

    const refusedIds = new Set(response.refusals.map(({ id }) => id));
    for (const change of changes) {
      if (refusedIds.has(change.record.id)) {
        refusedChangeKeys.add(getChangeKey(change));
      } else {
        acceptedIds.add(change.record.id);
      }
    }
    if (response.changes.some(canResolveRefusal)) {
      refusedChangeKeys.clear();
    }
    hasMore = response.hasMore;
    queuedChanges = await listQueuedChanges();
  }
}
