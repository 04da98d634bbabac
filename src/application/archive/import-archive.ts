import { assertArchiveFileSize } from '@/domain/archive/archive-format';
import { readArchive, type Archive } from '@/domain/archive/read-archive';
import type { ReportProgress } from '@/domain/shape/load-shapes';
import type { Project } from '@/domain/project/entities';
import { readZipEntry, sumExpandedBytes, type ByteSource } from '@/domain/zip/read-zip';
import type { PickedFile } from '../core/core-services';
import { commitOrAbort } from '../core/write-stream';
import type { Services } from '../services';

type ImportContext = Pick<Services, 'cacheFiles' | 'crashReporter' | 'projects'>;

const STAGING_DIRECTORY = 'archive-import';
const STAGED_ARCHIVE_PATH = `${STAGING_DIRECTORY}/archive.zip`;

/** Named by the validated id, so no path from an archive reaches the file system. */
function getStagedFilePath(attachmentId: string): string {
  return `${STAGING_DIRECTORY}/${attachmentId}`;
}

/** Runs `operation` on a copy of the picked file, and removes everything that was staged. */
async function runWithStagedArchive<Result>(
  { cacheFiles, crashReporter }: ImportContext,
  file: PickedFile,
  operation: (source: ByteSource) => Promise<Result>,
): Promise<Result> {
  assertArchiveFileSize(file.sizeBytes);
  await cacheFiles.copyFromUri(file.uri, STAGED_ARCHIVE_PATH);
  const reader = cacheFiles.openReader(STAGED_ARCHIVE_PATH);
  try {
    return await operation(reader);
  } finally {
    reader.close();
    // A failed clean-up must not report a stored project as a failed import.
    await cacheFiles.deleteDirectory(STAGING_DIRECTORY).catch(crashReporter.reportError);
  }
}

async function extractFiles(
  { cacheFiles }: ImportContext,
  source: ByteSource,
  fileEntries: Archive['fileEntries'],
  reportProgress: ReportProgress,
): Promise<void> {
  const totalBytes = sumExpandedBytes([...fileEntries.values()]);
  let completedBytes = 0;
  for (const [attachmentId, entry] of fileEntries) {
    const writer = cacheFiles.openWriter(getStagedFilePath(attachmentId));
    await commitOrAbort(writer, async () => {
      for (const chunk of readZipEntry(source, entry)) {
        writer.writeChunk(chunk);
        completedBytes += chunk.length;
        await reportProgress(completedBytes / Math.max(totalBytes, 1));
      }
    });
  }
}

/** Validates the records of an archive, for the preview. */
export function inspectArchive(context: ImportContext, file: PickedFile): Promise<Archive> {
  return runWithStagedArchive(context, file, async (source) => readArchive(source));
}

/** Adds the archive as a new project. Nothing is stored until every entry has been verified. */
export function importArchive(
  context: ImportContext,
  file: PickedFile,
  reportProgress: ReportProgress,
): Promise<Project> {
  return runWithStagedArchive(context, file, async (source) => {
    const { content, fileEntries } = readArchive(source);
    await extractFiles(context, source, fileEntries, reportProgress);
    await reportProgress(1);
    return context.projects.importProject(content, ({ id }) =>
      fileEntries.has(id) ? context.cacheFiles.getUri(getStagedFilePath(id)) : null,
    );
  });
}
