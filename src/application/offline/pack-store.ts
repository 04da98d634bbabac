import { createStore } from 'zustand/vanilla';
import type { OfflinePack } from '@/domain/offline/offline-pack';
import type { ReadonlyStore } from '../core/persisted-store';
import type { PackRepository } from './pack-repository';

interface PackState {
  uid: string | null;
  /** In queue order, oldest first. */
  packs: OfflinePack[];
}

/** The packs of one account in memory. A change for another `uid` is stored but not published. */
export interface PackStore extends ReadonlyStore<PackState> {
  /** Hides the previous account's packs at once. */
  clearPacks(): void;
  loadPacks(uid: string): Promise<void>;
  /** Updates memory only, for a state that a restart discards. */
  publishPack(uid: string, pack: OfflinePack): void;
  savePack(uid: string, pack: OfflinePack): Promise<void>;
  removePack(uid: string, packId: string): Promise<void>;
}

function sortPacks(packs: OfflinePack[]): OfflinePack[] {
  return packs.sort((first, second) => first.updatedAt - second.updatedAt);
}

function requeueInterruptedPack(pack: OfflinePack): OfflinePack {
  return pack.state === 'downloading' ? { ...pack, state: 'queued' } : pack;
}

export function createPackStore(repository: PackRepository): PackStore {
  const { setState, ...store } = createStore<PackState>(() => ({ uid: null, packs: [] }));

  const listOtherPacks = (packId: string): OfflinePack[] =>
    store.getState().packs.filter(({ id }) => id !== packId);

  function publishPack(uid: string, pack: OfflinePack): void {
    if (store.getState().uid === uid) {
      setState({ packs: sortPacks([...listOtherPacks(pack.id), pack]) });
    }
  }

  return {
    ...store,
    publishPack,
    clearPacks: () => setState({ uid: null, packs: [] }),
    async loadPacks(uid) {
      const packs = await repository.loadPacks(uid);
      setState({ uid, packs: sortPacks(packs.map(requeueInterruptedPack)) });
    },
    async savePack(uid, pack) {
      await repository.savePack(uid, pack);
      publishPack(uid, pack);
    },
    async removePack(uid, packId) {
      await repository.removePack(uid, packId);
      setState({ packs: listOtherPacks(packId) });
    },
  };
}
