import type { KeyValueStore } from '@/application/core/key-value-store';
import { recordEntrySchema, type RecordEntry } from '@/domain/records/record-entry';
import { parseStoredJson } from '../stored-json';
import type { ReportCorruption } from './storage-context';

/** One stored key. `entry` is undefined until it is read, and null when the value is corrupt. */
interface Row {
  id: string;
  projectId: string;
  entry?: RecordEntry | null;
}

/**
 * The records of one type, each under the key `<keyPrefix><projectId>/<id>`. The keys alone locate a
 * record, so a value is read only when a query needs it, and then only once.
 */
export class RecordTable {
  private readonly rowsById = new Map<string, Row>();
  private readonly rowsByProject = new Map<string, Set<Row>>();
  private keyLoad: Promise<void> | null = null;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly keyPrefix: string,
    private readonly reportCorruption: ReportCorruption,
  ) {}

  getKey({ id, projectId }: Pick<Row, 'id' | 'projectId'>): string {
    return `${this.keyPrefix}${projectId}/${id}`;
  }

  /** False for every id until `loadKeys` has finished. */
  hasKey(id: string): boolean {
    return this.rowsById.has(id);
  }

  /** Lists the stored keys once. Afterwards the table learns of records only through `setEntry`. */
  loadKeys(): Promise<void> {
    this.keyLoad ??= this.keyValueStore.listKeys(this.keyPrefix).then(
      (keys) => {
        for (const key of keys) {
          const [projectId, id] = key.slice(this.keyPrefix.length).split('/');
          this.addRow({ id, projectId });
        }
      },
      (error: unknown) => {
        this.keyLoad = null;
        throw error;
      },
    );
    return this.keyLoad;
  }

  async listProjectIds(): Promise<string[]> {
    await this.loadKeys();
    return [...this.rowsByProject.keys()];
  }

  /** Resolves to null when the table has no key for `id`. Works for a corrupt record too. */
  async findProjectId(id: string): Promise<string | null> {
    await this.loadKeys();
    return this.rowsById.get(id)?.projectId ?? null;
  }

  getEntry(id: string): Promise<RecordEntry | null> {
    const cachedEntry = this.rowsById.get(id)?.entry;
    return cachedEntry ? Promise.resolve(cachedEntry) : this.readEntry(id);
  }

  async listEntries(projectId?: string): Promise<RecordEntry[]> {
    await this.loadKeys();
    const rows =
      projectId === undefined ? this.rowsById.values() : this.rowsByProject.get(projectId);
    return this.readRows([...(rows ?? [])]);
  }

  /** Makes an entry that is on disk visible to queries. */
  setEntry(entry: RecordEntry): void {
    const { id, projectId } = entry.record;
    const row = this.rowsById.get(id) ?? this.addRow({ id, projectId });
    row.entry = entry;
  }

  async removeEntry(id: string): Promise<void> {
    const row = this.rowsById.get(id);
    if (row) {
      await this.keyValueStore.removeItems([this.getKey(row)]);
      this.rowsById.delete(id);
      this.rowsByProject.get(row.projectId)?.delete(row);
    }
  }

  private addRow(row: Row): Row {
    const projectRows = this.rowsByProject.get(row.projectId) ?? new Set();
    this.rowsByProject.set(row.projectId, projectRows.add(row));
    this.rowsById.set(row.id, row);
    return row;
  }

  private async readEntry(id: string): Promise<RecordEntry | null> {
    await this.loadKeys();
    const row = this.rowsById.get(id);
    return row ? ((await this.readRows([row]))[0] ?? null) : null;
  }

  private async readRows(rows: Row[]): Promise<RecordEntry[]> {
    const unreadRows = rows.filter(({ entry }) => entry === undefined);
    if (unreadRows.length > 0) {
      const values = await this.keyValueStore.getItems(unreadRows.map((row) => this.getKey(row)));
      unreadRows.forEach((row, index) => {
        // A write that finished during the read has stored a newer entry.
        row.entry ??= this.parseEntry(row, values[index]);
      });
    }
    return rows.flatMap(({ entry }) => entry ?? []);
  }

  private parseEntry({ id }: Row, json: string | null): RecordEntry | null {
    try {
      return json === null ? null : parseStoredJson(recordEntrySchema, json, id);
    } catch (error) {
      this.reportCorruption(id, error);
      return null;
    }
  }
}
