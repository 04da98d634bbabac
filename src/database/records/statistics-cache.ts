import type { KeyValueStore } from '@/application/core/key-value-store';
import { itemStatisticsSchema, type ItemStatistics } from '@/domain/project/project-summary';
import { parseStoredJson } from '../stored-json';

function parseStatistics(json: string | null, projectId: string): ItemStatistics | null {
  try {
    return json === null ? null : parseStoredJson(itemStatisticsSchema, json, projectId);
  } catch {
    return null;
  }
}

/**
 * Stores each project's `ItemStatistics`, so that start-up parses no item records. A value is removed
 * before an item is written; a missing or corrupt one is computed again. Calls must not overlap.
 */
export class StatisticsCache {
  private readonly values = new Map<string, ItemStatistics>();
  /** The projects that have no value on disk. */
  private readonly unsavedIds = new Set<string>();

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly keyPrefix: string,
    private readonly computeStatistics: (projectId: string) => Promise<ItemStatistics>,
  ) {}

  /** Resolves to one value for each id, in the same order. */
  async load(projectIds: string[]): Promise<ItemStatistics[]> {
    await this.readStoredValues(
      projectIds.filter((id) => !this.values.has(id) && !this.unsavedIds.has(id)),
    );
    const statistics: ItemStatistics[] = [];
    for (const projectId of projectIds) {
      const value = this.values.get(projectId) ?? (await this.computeStatistics(projectId));
      this.values.set(projectId, value);
      statistics.push(value);
    }
    return statistics;
  }

  async invalidate(projectId: string): Promise<void> {
    this.values.delete(projectId);
    if (!this.unsavedIds.has(projectId)) {
      await this.keyValueStore.removeItems([this.keyPrefix + projectId]);
      this.unsavedIds.add(projectId);
    }
  }

  async save(): Promise<void> {
    for (const projectId of this.unsavedIds) {
      const [value] = await this.load([projectId]);
      await this.keyValueStore.setItem(this.keyPrefix + projectId, JSON.stringify(value));
      this.unsavedIds.delete(projectId);
    }
  }

  private async readStoredValues(projectIds: string[]): Promise<void> {
    if (projectIds.length === 0) {
      return;
    }
    const values = await this.keyValueStore.getItems(projectIds.map((id) => this.keyPrefix + id));
    projectIds.forEach((projectId, index) => {
      const value = parseStatistics(values[index], projectId);
      if (value) {
        this.values.set(projectId, value);
      } else {
        this.unsavedIds.add(projectId);
      }
    });
  }
}
