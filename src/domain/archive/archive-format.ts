import { z } from 'zod';
import { assertLimit, assertSizeLimit } from '../errors/assert-limit';
import { BYTES_PER_MB, LIMITS } from '../limits';
import {
  attachmentSchema,
  cornerRecordSchema,
  noteSchema,
  projectSchema,
  type Attachment,
  type ProjectContent,
} from '../project/entities';
import { sumExpandedBytes, type ZipEntry } from '../zip/read-zip';

const ARCHIVE_FORMAT = 'merestone-project';
/** Raised with `SYNC_FORMAT_VERSION`, so that an older app refuses fields that it would drop. */
export const ARCHIVE_VERSION = 2;
export const MANIFEST_PATH = 'manifest.json';

export const ARCHIVE_LIMITS = {
  entryCount: 5000,
  expandedBytes: 2000 * BYTES_PER_MB,
  /** The expanded size plus an allowance for ZIP headers. */
  fileBytes: 2010 * BYTES_PER_MB,
  entryBytes: LIMITS.documentBytes,
  /** All entries other than photos and documents, which are held in memory together. */
  recordBytes: 128 * BYTES_PER_MB,
} as const;

const FILE_DIRECTORY = 'files/';

/** The fields that every version of the manifest has. */
export const manifestHeaderSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  version: z.int().positive(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  project: projectSchema,
  parcelIds: z.array(z.uuid()),
  drawingIds: z.array(z.uuid()),
  notes: z.array(noteSchema),
  cornerRecords: z.array(cornerRecordSchema),
  attachments: z.array(attachmentSchema),
  /** The attachments whose file was on the exporting device. */
  storedAttachmentIds: z.array(z.uuid()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function getParcelPath(itemId: string): string {
  return `parcels/${itemId}.json`;
}

export function getDrawingPath(itemId: string): string {
  return `drawings/${itemId}.json`;
}

/** Keeps the extension, so that the file opens when the archive is unpacked on a computer. */
export function getAttachmentEntryPath({ id, fileName }: Attachment): string {
  return `${FILE_DIRECTORY}${id}${/\.[a-z\d]{1,8}$/i.exec(fileName)?.[0] ?? ''}`;
}

/** The path and value of each JSON entry. */
export function listRecordEntries(
  { project, parcels, drawings, notes, cornerRecords, attachments }: ProjectContent,
  storedAttachmentIds: string[],
): { path: string; value: unknown }[] {
  const manifest: Manifest = {
    format: ARCHIVE_FORMAT,
    version: ARCHIVE_VERSION,
    project,
    parcelIds: parcels.map(({ id }) => id),
    drawingIds: drawings.map(({ id }) => id),
    notes,
    cornerRecords,
    // A media store key belongs to the exporting account.
    attachments: attachments.map((attachment) => ({ ...attachment, remoteKey: null })),
    storedAttachmentIds,
  };
  return [
    { path: MANIFEST_PATH, value: manifest },
    ...parcels.map((parcel) => ({ path: getParcelPath(parcel.id), value: parcel })),
    ...drawings.map((drawing) => ({ path: getDrawingPath(drawing.id), value: drawing })),
  ];
}

type EntrySize = Pick<ZipEntry, 'path' | 'expandedBytes'>;

export function assertArchiveFileSize(sizeBytes: number): void {
  assertSizeLimit('archive-too-large', sizeBytes, ARCHIVE_LIMITS.fileBytes);
}

/** Export applies the same limits as import, so every exported archive can be imported. */
export function assertArchiveLimits(entries: readonly EntrySize[]): void {
  const { entryCount, expandedBytes, entryBytes, recordBytes } = ARCHIVE_LIMITS;
  assertLimit('archive-too-many-entries', 'entryCount', entries.length, entryCount);
  assertSizeLimit('archive-too-large', sumExpandedBytes(entries), expandedBytes);
  entries.forEach((entry) => assertSizeLimit('archive-too-large', entry.expandedBytes, entryBytes));
  const recordEntries = entries.filter(({ path }) => !path.startsWith(FILE_DIRECTORY));
  assertSizeLimit('archive-too-large', sumExpandedBytes(recordEntries), recordBytes);
}
