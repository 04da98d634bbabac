import pLimit from 'p-limit';
import { getAccountKeyPrefix } from '@/application/core/account-namespace';
import type { RecordChange } from '@/application/project/project-services';
import { computeItemStatistics, type ItemStatistics } from '@/domain/project/project-summary';
import type { RecordEntry } from '@/domain/sync/record-entry';
import { isActive, ITEM_TYPES, RECORD_TYPES, type RecordType } from '@/domain/sync/records';
import { insertBatch, rollBackInterruptedBatches } from './batch-journal';
import { RecordFiles } from './record-files';
import { RecordTable } from './record-table';
import { StatisticsCache } from './statistics-cache';
import type { StorageContext } from './storage-context';

export interface RecordStoreListener {
  onChange(changes: RecordChange[]): void;
  onCorruption(): void;
}

export type RecordLocation = Pick<RecordChange, 'type' | 'id' | 'projectId'>;

/** Resolves to the store of the account that is signed in at the time of the call. */
export type GetRecordStore = () => Promise<RecordStore>;

/** The records of one account. The methods that write must be called within `runExclusively`. */
export class RecordStore {
  readonly keyPrefix: string;
  readonly files: RecordFiles;
  readonly corruptIds = new Set<string>();
  /** Runs one operation at a time. It is not reentrant. */
  readonly runExclusively = pLimit(1);
  private readonly tables = new Map<RecordType, RecordTable>();
  private readonly statistics: StatisticsCache;

  private constructor(
    readonly context: StorageContext,
    readonly uid: string,
    private readonly listener: RecordStoreListener,
  ) {
    this.keyPrefix = getAccountKeyPrefix(uid);
    this.files = new RecordFiles(context.documentFiles, uid, (id, error) =>
      this.reportCorruption(id, error),
    );
    this.statistics = new StatisticsCache(
      context.keyValueStore,
      `${this.keyPrefix}statistics/`,
      async (projectId) => computeItemStatistics(await this.listItemEntries(projectId)),
    );
  }

  static async open(
    context: StorageContext,
    uid: string,
    listener: RecordStoreListener,
  ): Promise<RecordStore> {
    const store = new RecordStore(context, uid, listener);
    await rollBackInterruptedBatches(context.keyValueStore, store.getJournalKeyPrefix());
    return store;
  }

  getTable(type: RecordType): RecordTable {
    const table =
      this.tables.get(type) ??
      new RecordTable(
        this.context.keyValueStore,
        `${this.keyPrefix}records/${type}/`,
        (id, error) => this.reportCorruption(id, error),
      );
    this.tables.set(type, table);
    return table;
  }

  getEntry<Type extends RecordType>(type: Type, id: string): Promise<RecordEntry<Type> | null> {
    return this.getTable(type).getEntry(id) as Promise<RecordEntry<Type> | null>;
  }

  listEntries<Type extends RecordType>(
    type: Type,
    projectId?: string,
  ): Promise<RecordEntry<Type>[]> {
    return this.getTable(type).listEntries(projectId) as Promise<RecordEntry<Type>[]>;
  }

  async listItemEntries(projectId?: string): Promise<RecordEntry[]> {
    return (await Promise.all(ITEM_TYPES.map((type) => this.listEntries(type, projectId)))).flat();
  }

  /** Finds the key of a record of any type, without reading its value. */
  async locateRecord(id: string): Promise<RecordLocation | null> {
    for (const type of RECORD_TYPES) {
      const projectId = await this.getTable(type).findProjectId(id);
      if (projectId !== null) {
        return { type, id, projectId };
      }
    }
    return null;
  }

  async findEntry(id: string): Promise<RecordEntry | null> {
    const location = await this.locateRecord(id);
    return location && this.getEntry(location.type, id);
  }

  /** Must not be called within `runExclusively`. */
  loadStatistics(projectIds: string[]): Promise<ItemStatistics[]> {
    return this.runExclusively(() => this.statistics.load(projectIds));
  }

  /** Must not be called within `runExclusively`. */
  saveStatistics(): Promise<void> {
    return this.runExclusively(() => this.statistics.save());
  }

  async putEntry(entry: RecordEntry, origin: RecordChange['origin']): Promise<void> {
    const key = await this.prepareWrite(entry.record);
    await this.context.keyValueStore.setItem(key, JSON.stringify(entry));
    this.publishEntries([entry], origin);
  }

  /** Stores all of the new `entries` or none. */
  async insertEntries(entries: RecordEntry[]): Promise<void> {
    const valuesByKey = new Map<string, string>();
    for (const entry of entries) {
      valuesByKey.set(await this.prepareWrite(entry.record), JSON.stringify(entry));
    }
    const journalKey = this.getJournalKeyPrefix() + this.context.createUuid();
    await insertBatch(this.context.keyValueStore, journalKey, valuesByKey);
    this.publishEntries(entries, 'local');
  }

  async removeEntry({ type, id, projectId }: RecordLocation): Promise<void> {
    await this.prepareWrite({ type, id, projectId });
    await this.getTable(type).removeEntry(id);
    this.corruptIds.delete(id);
    this.listener.onChange([{ type, id, projectId, isDeleted: true, origin: 'sync' }]);
  }

  private getJournalKeyPrefix(): string {
    return `${this.keyPrefix}journals/`;
  }

  /** Resolves to the record's key. The keys are listed first, so no query sees a partial batch. */
  private async prepareWrite(location: RecordLocation): Promise<string> {
    const table = this.getTable(location.type);
    await table.loadKeys();
    await this.statistics.invalidate(location.projectId);
    return table.getKey(location);
  }

  private publishEntries(entries: RecordEntry[], origin: RecordChange['origin']): void {
    for (const entry of entries) {
      this.getTable(entry.record.type).setEntry(entry);
    }
    this.listener.onChange(
      entries.map(({ record }) => {
        const { type, id, projectId } = record;
        return { type, id, projectId, isDeleted: !isActive(record), origin };
      }),
    );
  }

  private reportCorruption(id: string, error: unknown): void {
    if (!this.corruptIds.has(id)) {
      this.corruptIds.add(id);
      this.context.crashReporter.reportError(error);
      this.listener.onCorruption();
    }
  }
}
