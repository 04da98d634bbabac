import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { API_BASE_URL } from '../../../dev/backend-addresses';
import { FakeDisk } from '../../fakes/fake-disk';
import { MemoryFileStore } from '../../fakes/memory-file-store';
import { MemoryKeyValueStore } from '../../fakes/memory-key-value-store';
import { readGridFile } from '../grid-files';
import { readLanguagePack } from '../language-packs';

/** Fakes of every core port. Each records what the app did with it. Usable in Jest and Vitest. */
export function createTestCoreAdapters() {
  const disk = new FakeDisk();
  const documentFiles = new MemoryFileStore({
    rootUri: 'file:///container/Documents',
    disk,
    readUri,
  });
  const cacheFiles = new MemoryFileStore({ rootUri: 'file:///container/Caches', disk, readUri });

  function readUri(uri) {
    const fileStore = uri.startsWith(cacheFiles.rootUri) ? cacheFiles : documentFiles;
    return fileStore.readBytes(fileStore.getPath(uri));
  }

  const clock = { offsetMs: 0, now: () => Date.now() + clock.offsetMs };
  const clipboard = {
    text: '',
    async copyText(text) {
      clipboard.text = text;
    },
  };
  const linking = {
    openedUrls: [],
    openSettingsCount: 0,
    async openUrl(url) {
      linking.openedUrls.push(url);
    },
    async openSettings() {
      linking.openSettingsCount += 1;
    },
  };
  const shareSheet = {
    sharedFiles: [],
    sharedTexts: [],
    async shareFile(uri, mime) {
      shareSheet.sharedFiles.push({
        fileName: decodeURI(uri.split('/').at(-1)),
        mime,
        bytes: await readUri(uri),
      });
    },
    async shareText(text) {
      shareSheet.sharedTexts.push(text);
    },
  };
  const queuedFiles = [];
  const filePicker = {
    /** Makes the next `pickFile` return this file. Without one, the user cancels. */
    queueFile(fileName, content, mime = 'application/octet-stream') {
      const path = `DocumentPicker/${randomUUID()}`;
      const bytes = new Uint8Array(Buffer.from(content));
      cacheFiles.files.set(path, bytes);
      queuedFiles.push({ uri: cacheFiles.getUri(path), fileName, mime, sizeBytes: bytes.length });
    },
    pickFile: async () => queuedFiles.shift() ?? null,
  };
  const crashReporter = { errors: [], reportError: (error) => crashReporter.errors.push(error) };

  return {
    apiBaseUrl: API_BASE_URL,
    disk,
    readUri,
    clock,
    createUuid: () => randomUUID(),
    keyValueStore: new MemoryKeyValueStore(disk),
    documentFiles,
    cacheFiles,
    readGridFile,
    loadLanguagePack: async (language) => readLanguagePack(language),
    network: createStore(() => ({ isOnline: true })),
    appState: createStore(() => ({ isForeground: true })),
    deviceLocale: { languageTags: ['en-GB'], regionCode: 'GB' },
    clipboard,
    linking,
    shareSheet,
    filePicker,
    crashReporter,
  };
}
