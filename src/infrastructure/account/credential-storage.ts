import { fromByteArray, toByteArray } from 'base64-js';
import { strFromU8, strToU8 } from 'fflate';
import type { ReactNativeAsyncStorage } from 'firebase/auth';
import pLimit from 'p-limit';

/** The part of expo-secure-store that the credentials need. */
export interface SecureStore {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
  deleteItemAsync(key: string): Promise<void>;
}

/** Names the slot that holds the current value. Writing it commits a new value. */
interface Manifest {
  slot: (typeof SLOTS)[number];
  chunkCount: number;
}

const SLOTS = ['a', 'b'] as const;
/** Some iOS releases refuse a value above 2,048 bytes. */
const CHUNK_PATTERN = /.{1,2000}/g;

/** SecureStore allows only letters, digits, `.`, `-` and `_`; Firebase's keys contain `:` and `[`. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

function getChunkKey(key: string, slot: Manifest['slot'], chunkIndex: number): string {
  return `${encodeKey(key)}.${slot}.${chunkIndex}`;
}

async function readManifest(store: SecureStore, key: string): Promise<Manifest | null> {
  const json = await store.getItemAsync(encodeKey(key));
  return json === null ? null : JSON.parse(json);
}

/** Deletes from the last chunk to the first, so that an interruption leaves no gap in the indexes. */
async function clearSlot(store: SecureStore, key: string, slot: Manifest['slot']): Promise<void> {
  let chunkCount = 0;
  while ((await store.getItemAsync(getChunkKey(key, slot, chunkCount))) !== null) {
    chunkCount += 1;
  }
  for (let chunkIndex = chunkCount - 1; chunkIndex >= 0; chunkIndex -= 1) {
    await store.deleteItemAsync(getChunkKey(key, slot, chunkIndex));
  }
}

async function readValue(store: SecureStore, key: string): Promise<string | null> {
  const manifest = await readManifest(store, key);
  if (!manifest) {
    return null;
  }
  const chunks = await Promise.all(
    Array.from({ length: manifest.chunkCount }, (_, chunkIndex) =>
      store.getItemAsync(getChunkKey(key, manifest.slot, chunkIndex)),
    ),
  );
  return chunks.includes(null) ? null : strFromU8(toByteArray(chunks.join('')));
}

async function writeValue(store: SecureStore, key: string, value: string): Promise<void> {
  const previousSlot = (await readManifest(store, key))?.slot ?? 'b';
  const chunks = fromByteArray(strToU8(value)).match(CHUNK_PATTERN) ?? [];
  const manifest: Manifest = { slot: previousSlot === 'a' ? 'b' : 'a', chunkCount: chunks.length };
  for (const [chunkIndex, chunk] of chunks.entries()) {
    await store.setItemAsync(getChunkKey(key, manifest.slot, chunkIndex), chunk);
  }
  await store.setItemAsync(encodeKey(key), JSON.stringify(manifest));
  await clearSlot(store, key, previousSlot);
}

async function deleteValue(store: SecureStore, key: string): Promise<void> {
  await store.deleteItemAsync(encodeKey(key));
  for (const slot of SLOTS) {
    await clearSlot(store, key, slot);
  }
}

/** Storage for Firebase's credentials. An interrupted write leaves the previous value readable. */
export function createCredentialStorage(store: SecureStore): ReactNativeAsyncStorage {
  const runSerially = pLimit(1);
  return {
    getItem: (key) => runSerially(() => readValue(store, key)),
    setItem: (key, value) => runSerially(() => writeValue(store, key, value)),
    removeItem: (key) => runSerially(() => deleteValue(store, key)),
  };
}
