import { z } from 'zod';
import type { KeyValueStore } from '@/application/core/key-value-store';
import { projectIndexRowSchema, type ProjectIndexRow } from '@/domain/records/project-summary';
import { parseStoredJson } from '../stored-json';
import { serializeValue } from '../serialize-value';

export interface IndexRowSource {
  listProjectIds(): Promise<string[]>;
  computeRow(projectId: string): Promise<ProjectIndexRow>;
}

const indexSchema = z.array(projectIndexRowSchema);

function parseIndex(json: string | null): ProjectIndexRow[] | null {
  try {
    return json === null ? null : parseStoredJson(indexSchema, json, 'project-index');
  } catch {
    return null;
  }
}

/**
 * Caches a row for every project under one key, so that start-up reads no records. The key is
 * removed before a record is written; a missing or corrupt value is computed again. Calls must not
 * overlap.
 */
export class ProjectIndex {
  /** By project id. A row is null while it is out of date. */
  private rows: Map<string, ProjectIndexRow | null> | null = null;
  private isSaved = false;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly key: string,
    private readonly source: IndexRowSource,
  ) {}

  async listIndexRows(): Promise<ProjectIndexRow[]> {
    const rows = (this.rows ??= await this.readRows());
    const currentRows: ProjectIndexRow[] = [];
    for (const projectId of rows.keys()) {
      const row = rows.get(projectId) ?? (await this.source.computeRow(projectId));
      rows.set(projectId, row);
      currentRows.push(row);
    }
    return currentRows;
  }

  /** False once `removeStoredIndex` has finished, until the next `saveIndex`. */
  mayBeStored(): boolean {
    return this.rows === null || this.isSaved;
  }

  /** Keeps the rows in memory. */
  async removeStoredIndex(): Promise<void> {
    this.rows ??= await this.readRows();
    if (this.isSaved) {
      await this.keyValueStore.removeItems([this.key]);
      this.isSaved = false;
    }
  }

  /** Must follow `removeStoredIndex`. */
  invalidateProject(projectId: string): void {
    this.rows?.set(projectId, null);
  }

  async saveIndex(): Promise<void> {
    const rows = await this.listIndexRows();
    if (!this.isSaved) {
      const neededRows = rows.filter(
        ({ summary, hasPendingRecords }) => summary || hasPendingRecords,
      );
      // Set first, because on iOS a write that rejects can still take effect.
      this.isSaved = true;
      await this.keyValueStore.setItem(this.key, serializeValue(neededRows));
    }
  }

  private async readRows(): Promise<Map<string, ProjectIndexRow | null>> {
    const storedRows = parseIndex(await this.keyValueStore.getItem(this.key));
    this.isSaved = storedRows !== null;
    return storedRows
      ? new Map(storedRows.map((row) => [row.projectId, row]))
      : new Map((await this.source.listProjectIds()).map((projectId) => [projectId, null]));
  }
}
