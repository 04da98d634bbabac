import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from '@/application/core/core-services';

export async function pickFile(): Promise<PickedFile | null> {
  const result = await getDocumentAsync({ copyToCacheDirectory: true });
  if (result.canceled) {
    return null;
  }
  const [{ uri, name, mimeType }] = result.assets;
  // The picker's own `size` is optional, so the copy is measured.
  return {
    uri,
    fileName: name,
    mime: mimeType ?? 'application/octet-stream',
    sizeBytes: new File(uri).size,
  };
}
