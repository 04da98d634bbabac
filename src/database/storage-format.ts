import { z } from 'zod';
import { AppError } from '@/domain/errors/app-error';
import { migrateToVersion2 } from './migrations/migrate-to-version-2';
import { migrateToVersion3 } from './migrations/migrate-to-version-3';
import type { StorageContext } from './records/storage-context';
import { parseStoredJson } from './stored-json';

export interface Migration {
  /** The format that the migration produces. */
  version: number;
  /** Runs again from its start after an interruption, so it must be idempotent. */
  migrate(adapters: StorageContext): Promise<void>;
}

export const FORMAT_VERSION_KEY = 'device/format-version';
const FIRST_VERSION = 1;

/** In ascending order of `version`. */
const MIGRATIONS: readonly Migration[] = [
  { version: 2, migrate: migrateToVersion2 },
  { version: 3, migrate: migrateToVersion3 },
];

/** Rejects with `storage-version-unsupported`, and writes nothing, when the stored format is newer. */
export async function upgradeStorageFormat(
  adapters: StorageContext,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const { keyValueStore } = adapters;
  const currentVersion = migrations.at(-1)?.version ?? FIRST_VERSION;
  const json = await keyValueStore.getItem(FORMAT_VERSION_KEY);
  if (json === null) {
    await keyValueStore.setItem(FORMAT_VERSION_KEY, String(currentVersion));
    return;
  }

  const storedVersion = parseStoredJson(z.int().positive(), json, FORMAT_VERSION_KEY);
  if (storedVersion > currentVersion) {
    throw new AppError(
      'storage-version-unsupported',
      `storedVersion=${storedVersion} is newer than currentVersion=${currentVersion}`,
    );
  }
  for (const migration of migrations.filter(({ version }) => version > storedVersion)) {
    await migration.migrate(adapters);
    await keyValueStore.setItem(FORMAT_VERSION_KEY, String(migration.version));
  }
}
