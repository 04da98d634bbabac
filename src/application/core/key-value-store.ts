/**
 * AsyncStorage. Android cannot read a value above about 2 MB, so geometry belongs in `FileStore`.
 * A failed operation rejects with `storage-full` or `storage-failed`.
 */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  /** Resolves to one value for each key, in the same order. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}
