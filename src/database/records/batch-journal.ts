import type { KeyValueStore } from '@/application/core/key-value-store';

// AsyncStorage has no transactions on iOS. A journal lists the keys of a batch while they are being
// written, and its removal commits the batch.

const KEY_SEPARATOR = '\n';

/** Removes the keys of a batch that was not committed. Must run before those keys are listed. */
export async function rollBackBatch(
  keyValueStore: KeyValueStore,
  journalKey: string,
): Promise<void> {
  const journal = await keyValueStore.getItem(journalKey);
  if (journal !== null) {
    await keyValueStore.removeItems(journal.split(KEY_SEPARATOR));
    await keyValueStore.removeItems([journalKey]);
  }
}

/** Writes all of `valuesByKey` or none. Every key must be new, and calls must not overlap. */
export async function insertBatch(
  keyValueStore: KeyValueStore,
  journalKey: string,
  valuesByKey: Map<string, string>,
): Promise<void> {
  // The rollback of the previous batch may have failed too.
  await rollBackBatch(keyValueStore, journalKey);
  await keyValueStore.setItem(journalKey, [...valuesByKey.keys()].join(KEY_SEPARATOR));
  try {
    for (const [key, value] of valuesByKey) {
      await keyValueStore.setItem(key, value);
    }
    await keyValueStore.removeItems([journalKey]);
  } catch (error) {
    await rollBackBatch(keyValueStore, journalKey);
    throw error;
  }
}
