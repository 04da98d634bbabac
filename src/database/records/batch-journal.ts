import { z } from 'zod';
import type { KeyValueStore } from '@/application/core/key-value-store';
import { parseStoredJson } from '../stored-json';

// AsyncStorage has no transactions on iOS. A journal lists the keys of a batch while they are being
// written, and its removal commits the batch.

const journalSchema = z.array(z.string());

async function rollBackBatch(
  keyValueStore: KeyValueStore,
  journalKey: string,
  keys: string[],
): Promise<void> {
  await keyValueStore.removeItems(keys);
  await keyValueStore.removeItems([journalKey]);
}

/** Writes all of `valuesByKey` or none. Every key must be new. */
export async function insertBatch(
  keyValueStore: KeyValueStore,
  journalKey: string,
  valuesByKey: Map<string, string>,
): Promise<void> {
  const keys = [...valuesByKey.keys()];
  await keyValueStore.setItem(journalKey, JSON.stringify(keys));
  try {
    for (const [key, value] of valuesByKey) {
      await keyValueStore.setItem(key, value);
    }
    await keyValueStore.removeItems([journalKey]);
  } catch (error) {
    await rollBackBatch(keyValueStore, journalKey, keys);
    throw error;
  }
}

/** Removes the keys of every batch that was interrupted. Must run before those keys are listed. */
export async function rollBackInterruptedBatches(
  keyValueStore: KeyValueStore,
  journalKeyPrefix: string,
): Promise<void> {
  for (const journalKey of await keyValueStore.listKeys(journalKeyPrefix)) {
    const json = (await keyValueStore.getItem(journalKey)) ?? '[]';
    await rollBackBatch(
      keyValueStore,
      journalKey,
      parseStoredJson(journalSchema, json, journalKey),
    );
  }
}
