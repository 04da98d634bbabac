import { Inflate, strFromU8, ZipPassThrough } from 'fflate';
import { AppError } from '../errors/app-error';
import { createDataView } from '../formats/shapefile-layout';
import { runSteps, type Steps } from '../steps';

// fflate's streaming `Unzip` verifies no checksum, and ends an entry at the first ZIP signature in
// its data, which truncates a stored .docx. This module reads the central directory instead.

export interface ByteSource {
  readonly sizeBytes: number;
  /** Returns up to `byteCount` bytes from `offset`; fewer at the end of the source. */
  readChunk(offset: number, byteCount: number): Uint8Array;
}

export interface ZipEntry {
  path: string;
  compressionMethod: number;
  checksum: number;
  compressedBytes: number;
  expandedBytes: number;
  headerOffset: number;
}

const END_RECORD = { signature: 0x06054b50, sizeBytes: 22 };
const DIRECTORY_HEADER = { signature: 0x02014b50, sizeBytes: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, sizeBytes: 30 };
const MAX_COMMENT_BYTES = 0xffff;
/** Bounds the memory of the entry list at 64 MB. */
const MAX_PATH_BYTES = 1024;
const MACOS_METADATA_PATH = /^__MACOSX\/|(?:^|\/)\._/;
const STORED_METHOD = 0;
const STORED_CHUNK_BYTES = 256 * 1024;
/** Deflate expands data up to 1,032 times, so this bounds one output chunk at 17 MB. */
const DEFLATED_CHUNK_BYTES = 16 * 1024;

export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    sizeBytes: bytes.length,
    readChunk: (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
  };
}

function createDamageError(message: string, cause?: unknown): AppError {
  return new AppError('file-damaged', message, { cause });
}

function readBytes(source: ByteSource, offset: number, byteCount: number): Uint8Array {
  if (offset + byteCount > source.sizeBytes) {
    throw createDamageError(`byteCount=${byteCount} at offset=${offset} is beyond the end`);
  }
  return source.readChunk(offset, byteCount);
}

function readView(source: ByteSource, offset: number, byteCount: number): DataView {
  return createDataView(readBytes(source, offset, byteCount));
}

function readRecord(source: ByteSource, offset: number, format: typeof END_RECORD): DataView {
  const record = readView(source, offset, format.sizeBytes);
  if (record.getUint32(0, true) !== format.signature) {
    throw createDamageError(`no ZIP record starts at offset=${offset}`);
  }
  return record;
}

function readEndRecord(source: ByteSource): DataView {
  const tailOffset = Math.max(0, source.sizeBytes - END_RECORD.sizeBytes - MAX_COMMENT_BYTES);
  const tail = readView(source, tailOffset, source.sizeBytes - tailOffset);
  for (let index = tail.byteLength - END_RECORD.sizeBytes; index >= 0; index--) {
    if (tail.getUint32(index, true) === END_RECORD.signature) {
      return readRecord(source, tailOffset + index, END_RECORD);
    }
  }
  throw createDamageError('file has no ZIP end of central directory record');
}

/** Lists the at most 65,535 entries, without the metadata that macOS adds. Throws `file-damaged`. */
export function listZipEntries(source: ByteSource): ZipEntry[] {
  const endRecord = readEndRecord(source);
  const entryCount = endRecord.getUint16(10, true);
  let offset = endRecord.getUint32(16, true);
  const entries: ZipEntry[] = [];
  while (entries.length < entryCount) {
    const header = readRecord(source, offset, DIRECTORY_HEADER);
    const pathBytes = header.getUint16(28, true);
    const extraFieldBytes = header.getUint16(30, true);
    const commentBytes = header.getUint16(32, true);
    if (pathBytes > MAX_PATH_BYTES) {
      throw createDamageError(`pathBytes=${pathBytes} exceeds limit=${MAX_PATH_BYTES}`);
    }
    entries.push({
      path: strFromU8(readBytes(source, offset + DIRECTORY_HEADER.sizeBytes, pathBytes)),
      compressionMethod: header.getUint16(10, true),
      checksum: header.getInt32(16, true),
      compressedBytes: header.getUint32(20, true),
      expandedBytes: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    });
    offset += DIRECTORY_HEADER.sizeBytes + pathBytes + extraFieldBytes + commentBytes;
  }
  return entries.filter(({ path }) => !MACOS_METADATA_PATH.test(path));
}

export function sumExpandedBytes(entries: readonly Pick<ZipEntry, 'expandedBytes'>[]): number {
  return entries.reduce((totalBytes, entry) => totalBytes + entry.expandedBytes, 0);
}

function findDataOffset(source: ByteSource, { headerOffset }: ZipEntry): number {
  const header = readRecord(source, headerOffset, LOCAL_HEADER);
  const pathBytes = header.getUint16(26, true);
  const extraFieldBytes = header.getUint16(28, true);
  return headerOffset + LOCAL_HEADER.sizeBytes + pathBytes + extraFieldBytes;
}

export function* readChunks(
  source: ByteSource,
  { offset = 0, byteCount = source.sizeBytes, chunkBytes = STORED_CHUNK_BYTES } = {},
): Generator<Uint8Array> {
  for (let position = 0; position < byteCount; position += chunkBytes) {
    yield readBytes(source, offset + position, Math.min(chunkBytes, byteCount - position));
  }
}

function* inflateChunks(chunks: Iterable<Uint8Array>): Generator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  const inflater = new Inflate((outputChunk) => outputChunks.push(outputChunk));
  for (const chunk of chunks) {
    try {
      inflater.push(chunk);
    } catch (error) {
      throw createDamageError('entry is not valid deflate data', error);
    }
    yield* outputChunks.splice(0);
  }
}

/**
 * Yields the content of an entry, never more than its declared size. Throws `file-damaged`, for a
 * wrong checksum only after the last chunk.
 */
export function* readZipEntry(source: ByteSource, entry: ZipEntry): Generator<Uint8Array> {
  const range = { offset: findDataOffset(source, entry), byteCount: entry.compressedBytes };
  const chunks =
    entry.compressionMethod === STORED_METHOD
      ? readChunks(source, range)
      : inflateChunks(readChunks(source, { ...range, chunkBytes: DEFLATED_CHUNK_BYTES }));

  // fflate exposes its CRC-32 only as the `crc` of an entry stream.
  const digest = new ZipPassThrough(entry.path);
  digest.ondata = () => undefined;
  for (const chunk of chunks) {
    digest.push(chunk);
    if (digest.size > entry.expandedBytes) {
      throw createDamageError(`entry exceeds its expandedBytes=${entry.expandedBytes}`);
    }
    yield chunk;
  }
  digest.push(new Uint8Array(), true);
  if (digest.size !== entry.expandedBytes || digest.crc !== entry.checksum) {
    throw createDamageError(`entry does not match its checksum=${entry.checksum}`);
  }
}

/** The caller must have checked `entry.expandedBytes` against a limit. */
export function* readZipEntryBytes(source: ByteSource, entry: ZipEntry): Steps<Uint8Array> {
  const bytes = new Uint8Array(entry.expandedBytes);
  let offset = 0;
  for (const chunk of readZipEntry(source, entry)) {
    bytes.set(chunk, offset);
    offset += chunk.length;
    yield offset / Math.max(bytes.length, 1);
  }
  return bytes;
}

export function readZipEntryText(source: ByteSource, entry: ZipEntry): string {
  return strFromU8(runSteps(readZipEntryBytes(source, entry)));
}

/** Whether the file starts as a ZIP file does, even if its end is missing. */
export function hasZipSignature(source: ByteSource): boolean {
  const signature = source.sizeBytes >= 4 ? readView(source, 0, 4).getUint32(0, true) : null;
  return signature === LOCAL_HEADER.signature || signature === END_RECORD.signature;
}
