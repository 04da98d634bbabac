import { getAccountKeyPrefix } from '@/application/core/account-namespace';
import type { RecordChange } from '@/application/project/project-services';
import { computeProjectIndexRow, type ProjectIndexRow } from '@/domain/records/project-summary';
import type { RecordEntry } from '@/domain/records/record-entry';
import { isActive, RECORD_TYPES, type RecordType } from '@/domain/records/records';
import { insertBatch, rollBackBatch } from './batch-journal';
import { ProjectIndex } from './project-index';
import { RecordFiles } from './record-files';
import { RecordTable } from './record-table';
import { serializeValue } from '../serialize-value';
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
  /** Grows with every stored change, so that a cache of records can tell when it is outdated. */
  changeCount = 0;
  /** Resolves when the last queued operation has settled. */
  private queueTail: Promise<unknown> = Promise.resolve();
  private readonly unreportedChanges: RecordChange[] = [];
  private readonly tables = new Map<RecordType, RecordTable>();
  private readonly index: ProjectIndex;
  private readonly journalKey: string;

  private constructor(
    readonly context: StorageContext,
    readonly uid: string,
    private readonly listener: RecordStoreListener,
  ) {
    this.keyPrefix = getAccountKeyPrefix(uid);
    this.files = new RecordFiles(context.documentFiles, uid, (id, error) =>
      this.reportCorruption(id, error),
    );
    this.journalKey = `${this.keyPrefix}journal`;
    this.index = new ProjectIndex(context.keyValueStore, `${this.keyPrefix}project-index`, {
      listProjectIds: async () =>
        (
          await Promise.all(RECORD_TYPES.map((type) => this.getTable(type).listProjectIds()))
        ).flat(),
      computeRow: async (id) => computeProjectIndexRow(id, await this.listAllEntries(id)),
    });
  }

  static async open(
    context: StorageContext,
    uid: string,
    listener: RecordStoreListener,
  ): Promise<RecordStore> {
    const store = new RecordStore(context, uid, listener);
    await rollBackBatch(context.keyValueStore, store.journalKey);
    return store;
  }

  /** Runs one operation at a time and then reports its changes together. It is not reentrant. */
  runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(async () => {
      try {
        return await operation();
      } finally {
        if (this.unreportedChanges.length > 0) {
          this.listener.onChange(this.unreportedChanges.splice(0));
        }
      }
    });
    // The caller receives the rejection, and the next operation still runs.
    this.queueTail = result.catch(() => undefined);
    return result;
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

  /** The entries of every type, in the order of `RECORD_TYPES`; of one project, or of all. */
  async listAllEntries(projectId?: string): Promise<RecordEntry[]> {
    return (
      await Promise.all(RECORD_TYPES.map((type) => this.listEntries(type, projectId)))
    ).flat();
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
  listIndexRows(): Promise<ProjectIndexRow[]> {
    return this.runExclusively(() => this.index.listIndexRows());
  }

  /**
   * Must not be called within `runExclusively`. Saves nothing while a record is corrupt, so that the
   * next launch reads that record and reports it again.
   */
  saveIndex(): Promise<void> {
    return this.runExclusively(async () => {
      await this.index.listIndexRows();
      if (this.corruptIds.size === 0) {
        await this.index.saveIndex();
      }
    });
  }

  async putEntry(entry: RecordEntry, origin: RecordChange['origin']): Promise<void> {
    const table = this.getTable(entry.record.type);
    if (!table.hasKey(entry.record.id) || this.index.mayBeStored()) {
      await this.prepareWrite(table);
    }
    await this.context.keyValueStore.setItem(table.getKey(entry.record), serializeValue(entry));
    this.publishEntry(entry, origin);
  }

  /** Stores all of the new `entries` or none. */
  async insertEntries(entries: RecordEntry[]): Promise<void> {
    const valuesByKey = new Map<string, string>();
    for (const entry of entries) {
      const table = this.getTable(entry.record.type);
      await this.prepareWrite(table);
      valuesByKey.set(table.getKey(entry.record), serializeValue(entry));
    }
    await insertBatch(this.context.keyValueStore, this.journalKey, valuesByKey);
    entries.forEach((entry) => this.publishEntry(entry, 'local'));
  }

  async removeEntry({ type, id, projectId }: RecordLocation): Promise<void> {
    const table = this.getTable(type);
    await this.prepareWrite(table);
    await table.removeEntry(id);
    this.registerChange({ type, id, projectId, isDeleted: true, origin: 'sync' });
  }

  /** The keys are listed first, so no query sees a partial batch. */
  private async prepareWrite(table: RecordTable): Promise<void> {
    await table.loadKeys();
    await this.index.removeStoredIndex();
  }

  private publishEntry(entry: RecordEntry, origin: RecordChange['origin']): void {
    const { type, id, projectId } = entry.record;
    this.getTable(type).setEntry(entry);
    this.registerChange({ type, id, projectId, isDeleted: !isActive(entry.record), origin });
  }

  private registerChange(change: RecordChange): void {
    this.index.invalidateProject(change.projectId);
    this.corruptIds.delete(change.id);
    this.changeCount++;
    this.unreportedChanges.push(change);
  }

  private reportCorruption(id: string, error: unknown): void {
    if (!this.corruptIds.has(id)) {
      this.corruptIds.add(id);
      this.context.crashReporter.reportError(error);
      this.listener.onCorruption();
    }
  }
}
