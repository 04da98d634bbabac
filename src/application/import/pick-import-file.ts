import { assertImportFileSize } from '@/domain/import/parse-import-file';
import type { CoreAdapters } from '../core/core-services';

export interface ImportFile {
  /** Differs for every pick, even of the same file. */
  id: string;
  fileName: string;
  bytes: Uint8Array;
}

/** Resolves to null when the user cancels. A file over the size limit is refused unread. */
export async function pickImportFile({
  filePicker,
  cacheFiles,
  createUuid,
}: Pick<CoreAdapters, 'filePicker' | 'cacheFiles' | 'createUuid'>): Promise<ImportFile | null> {
  const file = await filePicker.pickFile();
  if (!file) {
    return null;
  }
  assertImportFileSize(file.sizeBytes);
  const id = createUuid();
  const path = `import/${id}`;
  await cacheFiles.copyFromUri(file.uri, path);
  try {
    return { id, fileName: file.fileName, bytes: await cacheFiles.readBytes(path) };
  } finally {
    await cacheFiles.deleteFile(path);
  }
}
