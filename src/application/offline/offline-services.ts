import type { BoundingBox, LatLon } from '@/domain/geometry/geometry-types';
import type { OfflinePack } from '@/domain/offline/offline-pack';
import type { Parcel, ParcelReference, ParcelSummary } from '@/domain/parcel/parcel';
import type { PackLayer, Tile } from '@/domain/tiles/tile-layers';
import type { ReadonlyStore } from '../core/persisted-store';

export interface PackRequest {
  name: string;
  subject: { projectId: string } | { parcel: Parcel };
  /** One for each parcel and drawing, without the buffer. */
  boundingBoxes: BoundingBox[];
}

/** The offline packs of the signed-in account. A guest has none, and every lookup is empty. */
export interface OfflinePacks extends ReadonlyStore<{ packs: OfflinePack[] }> {
  /** Creates or updates the subject's pack. Resolves once it is queued, not once it is ready. */
  queuePack(request: PackRequest): Promise<void>;
  pausePack(packId: string): Promise<void>;
  resumePack(packId: string): Promise<void>;
  /** Deletes an unfinished pack, or returns one that is being updated to its previous content. */
  cancelDownload(packId: string): Promise<void>;
  deletePack(packId: string): Promise<void>;
  /** Resolves to null when no pack has stored the tile. */
  readTile(layer: PackLayer, tile: Tile): Promise<Uint8Array | null>;
  /** Parcels that were downloaded on their own. It reads no file. */
  listParcels(): ParcelSummary[];
  findParcel(reference: ParcelReference): Promise<Parcel | null>;
  /** The smallest downloaded parcel that contains `point`. */
  findParcelAtPoint(point: LatLon): Promise<Parcel | null>;
}

export interface OfflineServices {
  offlinePacks: OfflinePacks;
}
