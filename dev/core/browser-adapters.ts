import { getDocumentAsync } from 'expo-document-picker';
import type { CoreAdapters, PickedFile } from '@/application/core/core-services';
import { createAssetReaders } from '@/infrastructure/core/bundled-assets';
import { fetchBytes, loadBrowserFileStore } from './browser-file-store';
import { browserNetwork } from './browser-network';

async function pickBrowserFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync();
  if (!assets) {
    return null;
  }
  const [{ uri, name, mimeType, size }] = assets;
  return {
    uri,
    fileName: name,
    mime: mimeType || 'application/octet-stream',
    sizeBytes: size ?? 0,
  };
}

/** Replaces the core adapters whose Expo module has no browser implementation. */
export async function loadBrowserAdapters(): Promise<Partial<CoreAdapters>> {
  const documentFiles = await loadBrowserFileStore('documents');
  const cacheFiles = await loadBrowserFileStore('cache');

  async function downloadFile(uri: string): Promise<void> {
    const path = [...cacheFiles.files.keys()].find(
      (cachePath) => cacheFiles.getUri(cachePath) === uri,
    );
    const link = document.createElement('a');
    link.href = uri;
    link.download = path?.split('/').at(-1) ?? '';
    link.click();
  }

  return {
    documentFiles,
    cacheFiles,
    network: browserNetwork,
    ...createAssetReaders(async (uri) => (await fetchBytes(uri)).buffer),
    filePicker: { pickFile: pickBrowserFile },
    shareSheet: {
      shareFile: downloadFile,
      shareText: (text) => navigator.clipboard.writeText(text),
    },
  };
}
