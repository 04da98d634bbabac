import { AppError, hasErrorCode } from '@/domain/errors/app-error';
import { LIMITS } from '@/domain/limits';
import { findPack, PACK_VERSION, type OfflinePack } from '@/domain/offline/offline-pack';
import { estimatePackSize } from '@/domain/offline/pack-tiles';
import { planOfflinePack } from '@/domain/offline/plan-offline-pack';
import { parcelSummarySchema } from '@/domain/parcel/parcel';
import type { CoreServices } from '../core/core-services';
import type { OfflinePacks, PackRequest } from './offline-services';
import type { ChangeQueue } from './pack-queue';
import type { PackRepository } from './pack-repository';
import type { PackStore } from './pack-store';

type PackCommands = Pick<OfflinePacks, 'queuePack' | 'pausePack' | 'resumePack' | 'deletePack'>;

function createQueuedPack(
  { clock, createUuid }: CoreServices,
  { name, subject, boundingBoxes }: PackRequest,
  previousPack: OfflinePack | undefined,
): OfflinePack {
  const { regions, tileCount } = planOfflinePack(boundingBoxes);
  if (tileCount > LIMITS.packTilesPerLayer) {
    throw new AppError(
      'pack-too-large',
      `tileCount=${tileCount} exceeds packTilesPerLayer=${LIMITS.packTilesPerLayer}`,
      { details: { limit: LIMITS.packTilesPerLayer } },
    );
  }
  return {
    id: previousPack?.id ?? createUuid(),
    name,
    projectId: 'projectId' in subject ? subject.projectId : null,
    parcel: 'parcel' in subject ? parcelSummarySchema.parse(subject.parcel) : null,
    regions,
    version: previousPack?.version ?? PACK_VERSION,
    tileCount: estimatePackSize(regions).tileCount,
    storedTileCount: 0,
    bytes: 0,
    state: 'queued',
    errorCode: null,
    updatedAt: clock.now(),
  };
}

export function createPackCommands(
  services: CoreServices,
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
    deletePack: (packId) =>
      changePack(packId, async (uid, pack) => {
        const deletedPack: OfflinePack = { ...pack, state: 'deleting' };
        try {
          await store.savePack(uid, deletedPack);
        } catch (error) {
          if (!hasErrorCode(error, 'storage-full')) {
            throw error;
          }
          // Deleting a pack is how the user frees a full disk, so it must not need a write.
          await repository.removePack(uid, packId);
          store.publishPack(uid, deletedPack);
        }
      }),
  };
}
