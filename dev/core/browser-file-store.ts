import { createStore, del, entries, set, type UseStore } from 'idb-keyval';
import { MemoryFileStore } from '../../test/fakes/memory-file-store';

export async function fetchBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** Replaces expo-file-system in the browser preview. IndexedDB keeps the files across a reload. */
class BrowserFileStore extends MemoryFileStore {
  private readonly objectUrls = new WeakMap<Uint8Array, string>();

  constructor(private readonly database: UseStore) {
    super({ readUri: fetchBytes });
  }

  override getUri(path: string): string {
    const bytes = this.files.get(path);
    if (!bytes) {
      return super.getUri(path);
    }
    const objectUrl = this.objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    this.objectUrls.set(bytes, objectUrl);
    return objectUrl;
  }

  override async deleteFile(path: string): Promise<void> {
    await super.deleteFile(path);
    await del(path, this.database);
  }

  protected override async storeFile(path: string, bytes: Uint8Array): Promise<void> {
    await set(path, bytes, this.database);
    await super.storeFile(path, bytes);
  }
}

export async function loadBrowserFileStore(databaseName: string): Promise<MemoryFileStore> {
  const database = createStore(databaseName, 'files');
  const fileStore = new BrowserFileStore(database);
  for (const [path, bytes] of await entries<string, Uint8Array>(database)) {
    fileStore.files.set(path, bytes);
  }
  return fileStore;
}
