import { getAccountDirectory, getAccountKeyPrefix } from '@/application/core/account-namespace';
import type { PackRepository } from '@/application/offline/pack-repository';
import { offlinePackSchema, type OfflinePack } from '@/domain/offline/offline-pack';
import { parcelSchema } from '@/domain/parcel/parcel';
import { correctScottishSnapshot } from '@/domain/parcel/scottish-correction';
import type { StorageContext } from './records/storage-context';
import { serializeValue } from './serialize-value';
import { parseStoredJson } from './stored-json';

function getKeyPrefix(uid: string): string {
  return `${getAccountKeyPrefix(uid)}offline-packs/`;
}

function getParcelPath(uid: string, packId: string): string {
  return `${getAccountDirectory(uid)}/offline/parcels/${packId}.json`;
}

export function createPackRepository({
  keyValueStore,
  documentFiles,
  crashReporter,
  readGridFile,
}: StorageContext): PackRepository {
  function parsePack(json: string | null, key: string): OfflinePack[] {
    try {
      return [parseStoredJson(offlinePackSchema, json ?? '', key)];
    } catch (error) {
      crashReporter.reportError(error);
      return [];
    }
  }

  return {
    async loadPacks(uid) {
      const keys = await keyValueStore.listKeys(getKeyPrefix(uid));
      const values = await keyValueStore.getItems(keys);
      return values.flatMap((json, index) => parsePack(json, keys[index]));
    },
    savePack: (uid, pack) =>
      keyValueStore.setItem(getKeyPrefix(uid) + pack.id, serializeValue(pack)),
    async removePack(uid, packId) {
      await documentFiles.deleteFile(getParcelPath(uid, packId));
      await keyValueStore.removeItems([getKeyPrefix(uid) + packId]);
    },
    async loadParcel(uid, packId) {
      const path = getParcelPath(uid, packId);
      const parcel = parseStoredJson(parcelSchema, await documentFiles.readText(path), path);
      return correctScottishSnapshot(parcel, readGridFile);
    },
    saveParcel: (uid, packId, parcel) =>
      documentFiles.writeFile(getParcelPath(uid, packId), JSON.stringify(parcel)),
  };
}
