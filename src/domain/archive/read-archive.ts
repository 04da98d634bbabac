import { z } from 'zod';
import { assertDrawingPointLimit } from '../drawing/drawing-limits';
import { AppError } from '../errors/app-error';
import { findGrid } from '../geodesy/grids';
import type { MultiPolygon } from '../geometry/geometry-types';
import { parseJsonFile } from '../import/parse-json-file';
import {
  drawingSchema,
  projectParcelSchema,
  type ProjectContent,
  type ProjectParcel,
} from '../project/entities';
import {
  hasZipSignature,
  listZipEntries,
  readZipEntryText,
  type ByteSource,
  type ZipEntry,
} from '../zip/read-zip';
import {
  ARCHIVE_VERSION,
  assertArchiveLimits,
  getAttachmentEntryPath,
  getDrawingPath,
  getParcelPath,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  type Manifest,
} from './archive-format';

export interface Archive {
  content: ProjectContent;
  /** The entry of each attachment that has a file, by attachment id. These are not yet verified. */
  fileEntries: Map<string, ZipEntry>;
}

interface OpenZip {
  source: ByteSource;
  entriesByPath: Map<string, ZipEntry>;
}

/** An absolute path, a drive or scheme, a backslash, or a parent directory segment. */
const UNSAFE_PATH = /^\/|[:\\]|(?:^|\/)\.\.(?:\/|$)/;

function hasMatchingGeometries({ snapshot }: ProjectParcel): boolean {
  const getRingSizes = ({ coordinates }: MultiPolygon): string =>
    JSON.stringify(coordinates.map((rings) => rings.map((ring) => ring.length)));
  const { geometry, nationalGeometry } = snapshot;
  return !nationalGeometry || getRingSizes(nationalGeometry) === getRingSizes(geometry);
}

function hasUniqueIds(manifest: Manifest): boolean {
  const { project, notes, cornerRecords, attachments, parcelIds, drawingIds } = manifest;
  const entities = [project, ...notes, ...cornerRecords, ...attachments];
  const ids = [...entities.map(({ id }) => id), ...parcelIds, ...drawingIds];
  return new Set(ids).size === ids.length;
}

const consistentManifestSchema = manifestSchema.refine(hasUniqueIds);
const consistentParcelSchema = projectParcelSchema.refine(hasMatchingGeometries);
const consistentDrawingSchema = drawingSchema.refine(
  ({ grid }) => !grid || findGrid(grid.countryCode, grid.epsgCode),
);

/** An archive that was unpacked and zipped again has its entries inside a directory. */
function findRootDirectory(entries: readonly ZipEntry[]): string {
  const [shortestPath = MANIFEST_PATH] = entries
    .map(({ path }) => path)
    .filter((path) => `/${path}`.endsWith(`/${MANIFEST_PATH}`))
    .sort((first, second) => first.length - second.length);
  return shortestPath.slice(0, -MANIFEST_PATH.length);
}

function openZip(source: ByteSource): OpenZip {
  if (!hasZipSignature(source)) {
    throw new AppError('archive-unrecognised', 'file is not a ZIP file');
  }
  const entries = listZipEntries(source);
  const unsafeEntry = entries.find(({ path }) => UNSAFE_PATH.test(path));
  if (unsafeEntry) {
    throw new AppError('archive-unsafe', `entry path=${unsafeEntry.path} leaves the archive root`);
  }
  assertArchiveLimits(entries);
  const rootDirectory = findRootDirectory(entries);
  const entriesByPath = new Map(
    entries
      .filter(({ path }) => path.startsWith(rootDirectory))
      .map((entry) => [entry.path.slice(rootDirectory.length), entry]),
  );
  return { source, entriesByPath };
}

function getEntry({ entriesByPath }: OpenZip, path: string): ZipEntry {
  const entry = entriesByPath.get(path);
  if (!entry) {
    throw new AppError('file-damaged', `archive has no entry at path=${path}`);
  }
  return entry;
}

function readRecord<Value>(zip: OpenZip, path: string, schema: z.ZodType<Value>): Value {
  const text = readZipEntryText(zip.source, getEntry(zip, path));
  const value = parseJsonFile(text);
  // `validate` stops at the first issue, whereas `parse` allocates one for every invalid element.
  if (!z.validate(schema, value)) {
    throw new AppError('file-damaged', `entry at path=${path} does not match its schema`);
  }
  return schema.parse(value);
}

function readManifest(zip: OpenZip): Manifest {
  if (!zip.entriesByPath.has(MANIFEST_PATH)) {
    throw new AppError('archive-unrecognised', `ZIP file has no ${MANIFEST_PATH}`);
  }
  const { version } = readRecord(zip, MANIFEST_PATH, manifestHeaderSchema);
  if (version > ARCHIVE_VERSION) {
    throw new AppError(
      'archive-version-unsupported',
      `version=${version} is newer than supportedVersion=${ARCHIVE_VERSION}`,
    );
  }
  return readRecord(zip, MANIFEST_PATH, consistentManifestSchema);
}

/** Reads and validates every record of a project archive, but no photo or document. */
export function readArchive(source: ByteSource): Archive {
  const zip = openZip(source);
  const manifest = readManifest(zip);
  const { project, notes, cornerRecords, attachments } = manifest;
  const parcels = manifest.parcelIds.map((id) =>
    readRecord(zip, getParcelPath(id), consistentParcelSchema),
  );
  const drawings = manifest.drawingIds.map((id) =>
    readRecord(zip, getDrawingPath(id), consistentDrawingSchema),
  );
  drawings.forEach(assertDrawingPointLimit);
  const storedIds = new Set(manifest.storedAttachmentIds);
  const fileEntries = new Map(
    attachments
      .filter(({ id }) => storedIds.has(id))
      .map((attachment) => [attachment.id, getEntry(zip, getAttachmentEntryPath(attachment))]),
  );
  return {
    content: { project, parcels, drawings, notes, cornerRecords, attachments },
    fileEntries,
  };
}
