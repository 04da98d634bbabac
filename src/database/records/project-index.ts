import { z } from 'zod';
import type { KeyValueStore } from '@/application/core/key-value-store';
import { projectDigestSchema, type ProjectDigest } from '@/domain/project/project-summary';
import { parseStoredJson } from '../stored-json';
import { serializeValue } from './serialize-value';

export interface DigestSource {
  listProjectIds(): Promise<string[]>;
  computeDigest(projectId: string): Promise<ProjectDigest>;
}

const indexSchema = z.array(projectDigestSchema);

function parseIndex(json: string | null): ProjectDigest[] | null {
  try {
    return json === null ? null : parseStoredJson(indexSchema, json, 'project-index');
  } catch {
    return null;
  }
}

/**
 * Caches the digest of every project under one key, so that start-up reads no records. The key is
 * removed before a record is written; a missing or corrupt value is computed again. Calls must not
 * overlap.
 */
export class ProjectIndex {
  /** By project id. A digest is null while it is out of date. */
  private digests: Map<string, ProjectDigest | null> | null = null;
  private isSaved = false;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly key: string,
    private readonly source: DigestSource,
  ) {}

  async listDigests(): Promise<ProjectDigest[]> {
    const digests = await this.loadDigests();
    const currentDigests: ProjectDigest[] = [];
    for (const projectId of digests.keys()) {
      const digest = digests.get(projectId) ?? (await this.source.computeDigest(projectId));
      digests.set(projectId, digest);
      currentDigests.push(digest);
    }
    return currentDigests;
  }

  async invalidateProject(projectId: string): Promise<void> {
    (await this.loadDigests()).set(projectId, null);
    if (this.isSaved) {
      await this.keyValueStore.removeItems([this.key]);
      this.isSaved = false;
    }
  }

  async saveDigests(): Promise<void> {
    const digests = await this.listDigests();
    if (!this.isSaved) {
      const neededDigests = digests.filter(
        ({ summary, hasPendingRecords }) => summary || hasPendingRecords,
      );
      // Set first, because on iOS a write that rejects can still take effect.
      this.isSaved = true;
      await this.keyValueStore.setItem(this.key, serializeValue(neededDigests));
    }
  }

  private async loadDigests(): Promise<Map<string, ProjectDigest | null>> {
    if (!this.digests) {
      const storedDigests = parseIndex(await this.keyValueStore.getItem(this.key));
      this.isSaved = storedDigests !== null;
      this.digests = storedDigests
        ? new Map(storedDigests.map((digest) => [digest.projectId, digest]))
        : new Map((await this.source.listProjectIds()).map((projectId) => [projectId, null]));
    }
    return this.digests;
  }
}
