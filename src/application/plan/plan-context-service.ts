import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import pLimit from 'p-limit';
import { planContextEndpoint } from '@/domain/api/plan-endpoints';
import { AppError } from '@/domain/errors/app-error';
import {
  getContextTileKey,
  type ContextTile,
  type ReadContextTile,
} from '@/domain/plan/context-tile';
import type { Tile } from '@/domain/tiles/tile-layers';
import { startBackgroundTask, type TaskContext } from '../core/background-task';
import type { CoreServices } from '../core/core-services';
import { reportUntypedError } from '../core/report-untyped-error';
import type { ProjectServices } from '../project/project-services';
import type { ContextTileStore } from './context-tile-store';
import { listSavedItemTiles } from './list-saved-item-tiles';

export type PlanContextDependencies = TaskContext &
  Pick<CoreServices, 'api' | 'clock'> &
  Pick<ProjectServices, 'projects' | 'subscribeToProjectChanges'>;

export interface PlanContextService {
  /** For one document. It reads each tile once, and requests the missing and old ones while online. */
  createReader(): ReadContextTile;
  /** Stores the tiles of the saved items and deletes all others. It also runs in the background. */
  updateStoredTiles(): Promise<void>;
  /** Resolves when no tile is being written. */
  waitUntilIdle(): Promise<void>;
}

const START_DELAY_MS = 30_000;
/** Parcels are often added in quick succession. */
const EDIT_DELAY_MS = 1000;
const MAX_COMPLETE_AGE_MS = 30 * millisecondsInDay;
const MAX_INCOMPLETE_AGE_MS = 2 * millisecondsInMinute;
const READER_CONCURRENCY = 4;

export function startPlanContextService(
  dependencies: PlanContextDependencies,
  store: ContextTileStore,
): PlanContextService {
  const { api, clock, network, session, shutdownSignal } = dependencies;
  const getUid = (): string | undefined => session.getState().account?.uid;
  const writeSerially = pLimit(1);

  function isCurrent(content: ContextTile | null): boolean {
    const maxAgeMs = content?.isComplete ? MAX_COMPLETE_AGE_MS : MAX_INCOMPLETE_AGE_MS;
    return content !== null && clock.now() - content.fetchedAt < maxAgeMs;
  }

  /** Nothing is written for an account that has signed out, whose files may have been erased. */
  function storeTile(uid: string, tile: Tile, content: ContextTile): Promise<void> {
    return writeSerially(async () => {
      if (uid === getUid()) {
        await store.writeTile(uid, tile, content);
      }
    });
  }

  function createReader(): ReadContextTile {
    const uid = getUid();
    const contentsByKey = new Map<string, Promise<ContextTile | null>>();
    const limitConcurrency = pLimit(READER_CONCURRENCY);
    // On a weak signal, a document waits for one timeout and not for one for each tile.
    let hasFailed = false;

    async function loadTile(tile: Tile): Promise<ContextTile | null> {
      const stored = uid === undefined ? null : await store.readTile(uid, tile);
      if ((stored?.isComplete && isCurrent(stored)) || hasFailed || !network.getState().isOnline) {
        return stored;
      }
      try {
        const content = await api.callEndpoint(planContextEndpoint, { tile, isBackground: false });
        if (uid !== undefined && stored && content.isComplete) {
          await storeTile(uid, tile, content);
        }
        return stored?.isComplete && !content.isComplete ? stored : content;
      } catch (error) {
        reportUntypedError(dependencies, error);
        hasFailed = true;
        return stored;
      }
    }

    return (tile) => {
      const key = getContextTileKey(tile);
      const content = contentsByKey.get(key) ?? limitConcurrency(loadTile, tile);
      contentsByKey.set(key, content);
      return content;
    };
  }

  async function runOnce(): Promise<void> {
    const uid = getUid();
    const tiles = await listSavedItemTiles(dependencies);
    if (uid === undefined || uid !== getUid()) {
      return;
    }
    await store.deleteOtherTiles(uid, tiles);
    for (const tile of await store.listMissingTiles(uid, tiles)) {
      if (!isCurrent(await store.readTile(uid, tile))) {
        const request = { tile, isBackground: true };
        await storeTile(
          uid,
          tile,
          await api.callEndpoint(planContextEndpoint, request, { uid, signal: shutdownSignal }),
        );
      }
    }
    const incompleteCount = (await store.listMissingTiles(uid, tiles)).length;
    if (incompleteCount > 0) {
      throw new AppError(
        'source-unavailable',
        `incompleteCount=${incompleteCount} context tiles need a retry`,
      );
    }
  }

  const task = startBackgroundTask(dependencies, { runOnce, startDelayMs: START_DELAY_MS });
  dependencies.subscribeToProjectChanges((changes) => {
    if (changes.some(({ type }) => type === 'project' || type === 'parcel' || type === 'drawing')) {
      task.scheduleRun(EDIT_DELAY_MS);
    }
  });
  return {
    createReader,
    updateStoredTiles: task.runNow,
    waitUntilIdle: () => writeSerially(() => undefined),
  };
}
