import { strToU8, ZipDeflate, ZipPassThrough, type Zip } from 'fflate';
import {
  assertArchiveLimits,
  getAttachmentEntryPath,
  listRecordEntries,
} from '@/domain/archive/archive-format';
import { createFileName } from '@/domain/export/file-name';
import type { ReportProgress } from '@/domain/shape/load-shapes';
import type { Attachment, ProjectContent } from '@/domain/project/entities';
import { createByteSource, readChunks, sumExpandedBytes } from '@/domain/zip/read-zip';
import { getAccountDirectory } from '../core/account-namespace';
import type { FileReader } from '../core/file-store';
import { writeZip } from '../core/write-stream';
import type { Services } from '../services';

type ExportContext = Pick<Services, 'attachments' | 'cacheFiles' | 'documentFiles'>;

export interface StoredFile {
  attachment: Attachment;
  localPath: string;
  sizeBytes: number;
}

interface PendingEntry {
  path: string;
  expandedBytes: number;
  /** Photos and most documents are compressed already. */
  isCompressible: boolean;
  openReader(): FileReader;
}

interface ExportRequest {
  uid: string;
  content: ProjectContent;
  reportProgress: ReportProgress;
}

/** The attachments whose file is on this device. */
export async function listStoredFiles(
  { attachments, documentFiles }: ExportContext,
  content: ProjectContent,
): Promise<StoredFile[]> {
  const storedFiles: StoredFile[] = [];
  for (const attachment of content.attachments) {
    const localPath = await attachments.getLocalPath(attachment.id);
    const sizeBytes = localPath === null ? null : await documentFiles.getFileSize(localPath);
    if (localPath !== null && sizeBytes !== null) {
      storedFiles.push({ attachment, localPath, sizeBytes });
    }
  }
  return storedFiles;
}

async function listEntries(
  context: ExportContext,
  content: ProjectContent,
): Promise<PendingEntry[]> {
  const storedFiles = await listStoredFiles(context, content);
  const storedIds = storedFiles.map(({ attachment }) => attachment.id);
  const recordEntries = listRecordEntries(content, storedIds).map(({ path, value }) => {
    const source = createByteSource(strToU8(JSON.stringify(value)));
    return {
      path,
      expandedBytes: source.sizeBytes,
      isCompressible: true,
      openReader: () => ({ ...source, close: () => undefined }),
    };
  });
  const fileEntries = storedFiles.map(({ attachment, localPath, sizeBytes }) => ({
    path: getAttachmentEntryPath(attachment),
    expandedBytes: sizeBytes,
    isCompressible: false,
    openReader: () => context.documentFiles.openReader(localPath),
  }));
  return [...recordEntries, ...fileEntries];
}

async function addEntries(
  zip: Zip,
  entries: PendingEntry[],
  reportProgress: ReportProgress,
): Promise<void> {
  const totalBytes = sumExpandedBytes(entries);
  let completedBytes = 0;
  for (const { path, isCompressible, openReader } of entries) {
    const entryStream = isCompressible ? new ZipDeflate(path) : new ZipPassThrough(path);
    zip.add(entryStream);
    const reader = openReader();
    try {
      for (const chunk of readChunks(reader)) {
        entryStream.push(chunk);
        completedBytes += chunk.length;
        await reportProgress(completedBytes / totalBytes);
      }
    } finally {
      reader.close();
    }
    entryStream.push(new Uint8Array(), true);
  }
}

/** Writes the archive to the cache, replacing the previous one, and resolves to its URI. */
export async function exportArchive(
  context: ExportContext,
  { uid, content, reportProgress }: ExportRequest,
): Promise<string> {
  const entries = await listEntries(context, content);
  assertArchiveLimits(entries);

  const directory = `${getAccountDirectory(uid)}/archive`;
  const path = `${directory}/${createFileName(content.project.name, 'merestone.zip')}`;
  await context.cacheFiles.deleteDirectory(directory);
  await writeZip(context.cacheFiles.openWriter(path), (zip) =>
    addEntries(zip, entries, reportProgress),
  );
  return context.cacheFiles.getUri(path);
}
