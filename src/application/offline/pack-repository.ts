import type { OfflinePack } from '@/domain/offline/offline-pack';
import type { Parcel } from '@/domain/parcel/parcel';

export interface PackRepository {
  /** A corrupt record is reported and omitted. */
  loadPacks(uid: string): Promise<OfflinePack[]>;
  savePack(uid: string, pack: OfflinePack): Promise<void>;
  /** Removes the record and its parcel, but no tile. */
  removePack(uid: string, packId: string): Promise<void>;
  loadParcel(uid: string, packId: string): Promise<Parcel>;
  saveParcel(uid: string, packId: string, parcel: Parcel): Promise<void>;
}
