import { describe, expect, it } from 'vitest';
import { FORMAT_VERSION_KEY, upgradeStorageFormat } from '@/database/storage-format';
import { createTestCoreAdapters } from '../../support/adapters/core-adapters';
import { startProjectDevice } from '../../support/project-device';
import { interruptAtEveryWrite } from '../../support/project-fixtures';

function createRenameMigration(version, oldKey, newKey) {
  return {
    version,
    async migrate({ keyValueStore }) {
      const value = await keyValueStore.getItem(oldKey);
      if (value !== null) {
        await keyValueStore.setItem(newKey, value);
        await keyValueStore.removeItems([oldKey]);
      }
    },
  };
}

const MIGRATIONS = [createRenameMigration(2, 'a', 'b'), createRenameMigration(3, 'b', 'c')];

describe('upgradeStorageFormat', () => {
  it('marks a new installation as version 3', async () => {
    const adapters = createTestCoreAdapters();

    await upgradeStorageFormat(adapters);

    expect(await adapters.keyValueStore.getItem(FORMAT_VERSION_KEY)).toBe('3');
  });

  it('refuses a newer format without writing', async () => {
    const adapters = createTestCoreAdapters();
    adapters.keyValueStore.items.set(FORMAT_VERSION_KEY, '4');

    await expect(upgradeStorageFormat(adapters)).rejects.toMatchObject({
      code: 'storage-version-unsupported',
    });
    expect(adapters.disk.writeCount).toBe(0);
  });

  it('completes the migrations in order after an interruption at any write', () =>
    interruptAtEveryWrite({
      async setUp() {
        const device = await startProjectDevice();
        await upgradeStorageFormat(device, []);
        await device.keyValueStore.setItem('a', 'fieldwork');
        return { device };
      },
      operation: ({ device }) => upgradeStorageFormat(device, MIGRATIONS),
      async verify({ device }) {
        await upgradeStorageFormat(device, MIGRATIONS);
        expect(Object.fromEntries(device.keyValueStore.items)).toEqual({
          [FORMAT_VERSION_KEY]: '3',
          c: 'fieldwork',
        });
      },
    }));
});
