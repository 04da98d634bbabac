import { isInBoundingBox } from '@/domain/geometry/bounding-box';
import { isPointInOutline } from '@/domain/geometry/point-in-outline';
import { toLonLatPosition } from '@/domain/geometry/positions';
import { findPack, type OfflinePack } from '@/domain/offline/offline-pack';
import type { Parcel } from '@/domain/parcel/parcel';
import type { CoreAdapters } from '../core/core-services';
import type { OfflinePacks } from './offline-services';
import { getTileFilePath } from './pack-paths';
import type { PackRepository } from './pack-repository';
import type { PackStore } from './pack-store';

type PackLookups = Pick<
  OfflinePacks,
  'readTile' | 'listParcels' | 'findParcel' | 'findParcelAtPoint'
>;

export function createPackLookups(
  { documentFiles, crashReporter }: Pick<CoreAdapters, 'documentFiles' | 'crashReporter'>,
  store: PackStore,
  repository: PackRepository,
): PackLookups {
  const listParcelPacks = (): OfflinePack[] =>
    store.getState().packs.filter(({ parcel, state }) => parcel !== null && state !== 'deleting');

  /** An unreadable snapshot counts as absent, so that the parcel can be requested again. */
  async function loadParcel(pack: OfflinePack | undefined): Promise<Parcel | null> {
    const { uid } = store.getState();
    try {
      return uid !== null && pack ? await repository.loadParcel(uid, pack.id) : null;
    } catch (error) {
      crashReporter.reportError(error);
      return null;
    }
  }

  return {
    async readTile(layer, tile) {
      const { uid } = store.getState();
      if (uid === null) {
        return null;
      }
      const path = getTileFilePath(uid, layer, tile);
      return (await documentFiles.getFileSize(path)) === null
        ? null
        : documentFiles.readBytes(path);
    },
    listParcels: () => listParcelPacks().flatMap(({ parcel }) => parcel ?? []),
    findParcel: (reference) => loadParcel(findPack(listParcelPacks(), { parcel: reference })),
    async findParcelAtPoint(point) {
      const nearbyPacks = listParcelPacks().filter(({ regions }) =>
        regions.some((region) => isInBoundingBox(toLonLatPosition(point), region)),
      );
      const parcels = await Promise.all(nearbyPacks.map(loadParcel));
      const matches = parcels
        .filter((parcel) => parcel !== null)
        .filter((parcel) => isPointInOutline(point, parcel));
      return matches.sort((first, second) => first.areaM2 - second.areaM2)[0] ?? null;
    },
  };
}
