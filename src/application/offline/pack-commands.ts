import { AppError, hasErrorCode } from '@/domain/errors/app-error';
import { assertLimit } from '@/domain/errors/assert-limit';
import { LIMITS } from '@/domain/limits';
import {
  findPack,
  PACK_VERSION,
  packContentSchema,
  type OfflinePack,
} from '@/domain/offline/offline-pack';
import { countReusedTiles, estimatePackSize } from '@/domain/offline/pack-tiles';
import { planOfflinePack } from '@/domain/offline/plan-offline-pack';
import { parcelSummarySchema } from '@/domain/parcel/parcel';
import type { CoreServices } from '../core/core-services';
import { deleteUnusedTiles } from './delete-unused-tiles';
import type { OfflinePacks, PackRequest } from './offline-services';
import type { ChangeQueue } from './pack-queue';
import type { PackRepository } from './pack-repository';
import type { PackStore } from './pack-store';

type PackCommands = Pick<
  OfflinePacks,
  'queuePack' | 'pausePack' | 'resumePack' | 'cancelDownload' | 'deletePack'
>;
type CommandContext = Pick<CoreServices, 'clock' | 'createUuid' | 'documentFiles'>;

function createQueuedPack(
  { clock, createUuid }: CommandContext,
  { name, subject, boundingBoxes }: PackRequest,
  previousPack: OfflinePack | undefined,
): OfflinePack {
  const { regions, tileCount } = planOfflinePack(boundingBoxes);
  assertLimit('pack-too-large', 'tileCount', tileCount, LIMITS.packTilesPerLayer);
  return {
    id: previousPack?.id ?? createUuid(),
    name,
    projectId: 'projectId' in subject ? subject.projectId : null,
    parcel: 'parcel' in subject ? parcelSummarySchema.parse(subject.parcel) : null,
    regions,
    version: previousPack?.version ?? PACK_VERSION,
    tileCount: estimatePackSize(regions).tileCount,
    storedTileCount: previousPack ? countReusedTiles(previousPack, regions) : 0,
    bytes: previousPack?.bytes ?? 0,
    contentBeforeUpdate:
      previousPack?.state === 'ready'
        ? packContentSchema.parse(previousPack)
        : previousPack?.contentBeforeUpdate,
    state: 'queued',
    errorCode: null,
    updatedAt: clock.now(),
  };
}

export function createPackCommands(
  services: CommandContext,
  store: PackStore,
  repository: PackRepository,
  changeQueue: ChangeQueue,
): PackCommands {
  function changePack(
    packId: string,
    change: (uid: string, pack: OfflinePack) => Promise<void>,
  ): Promise<void> {
    return changeQueue(async () => {
      const { uid, packs } = store.getState();
      const pack = packs.find(({ id }) => id === packId);
      if (uid !== null && pack) {
        await change(uid, pack);
      }
    });
  }

  async function markDeleted(uid: string, pack: OfflinePack): Promise<void> {
    const deletedPack: OfflinePack = { ...pack, state: 'deleting' };
    try {
      await store.savePack(uid, deletedPack);
    } catch (error) {
      if (!hasErrorCode(error, 'storage-full')) {
        throw error;
      }
      // Deleting a pack is how the user frees a full disk, so it must not need a write.
      await repository.removePack(uid, pack.id);
      store.publishPack(uid, deletedPack);
    }
  }

  async function cancelDownload(
    uid: string,
    { contentBeforeUpdate, ...pack }: OfflinePack,
  ): Promise<void> {
    if (contentBeforeUpdate) {
      await store.savePack(uid, {
        ...pack,
        ...contentBeforeUpdate,
        state: 'ready',
        errorCode: null,
      });
      await deleteUnusedTiles(services.documentFiles, store);
    } else if (pack.state !== 'ready') {
      await markDeleted(uid, pack);
    }
  }

  return {
    queuePack: (request) =>
      changeQueue(async () => {
        const { uid, packs } = store.getState();
        if (uid === null) {
          throw new AppError('unauthenticated', 'queuePack requires a signed-in account');
        }
        const pack = createQueuedPack(services, request, findPack(packs, request.subject));
        if ('parcel' in request.subject) {
          await repository.saveParcel(uid, pack.id, request.subject.parcel);
        }
        await store.savePack(uid, pack);
      }),
    pausePack: (packId) =>
      changePack(packId, async (uid, pack) => {
        if (pack.state === 'queued') {
          await store.savePack(uid, { ...pack, state: 'paused' });
        }
      }),
    resumePack: (packId) =>
      changePack(packId, (uid, pack) =>
        store.savePack(uid, { ...pack, state: 'queued', errorCode: null }),
      ),
    cancelDownload: (packId) => changePack(packId, cancelDownload),
    deletePack: (packId) => changePack(packId, markDeleted),
  };
}
