import type { PushedChange, SyncResponse } from '@/domain/sync/sync-protocol';
import type { PendingEntry } from '@/domain/records/record-entry';
import type { GeometryRecord } from '@/domain/records/records';

/** The sync state of one account on this device. */
export interface SyncRepository {
  readCursor(): Promise<number>;
  readLastSyncTime(): Promise<number | null>;
  saveLastSyncTime(time: number): Promise<void>;
  listPendingEntries(): Promise<PendingEntry[]>;
  /** Resolves to null when the file is missing. */
  readEncodedGeometry(record: GeometryRecord): Promise<Uint8Array | null>;
  /** Stores the cursor last, so an interrupted call is completed by the next request. */
  applyResponse(pushedChanges: PushedChange[], response: SyncResponse): Promise<void>;
  /** Also resets the cursor, so that the server's copies are pulled. */
  quarantineCorruptRecords(): Promise<void>;
  deleteOrphanFiles(): Promise<void>;
}
