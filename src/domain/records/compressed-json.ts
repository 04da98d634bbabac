import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { deflateSync, Inflate, inflateSync, strToU8 } from 'fflate';
import { AppError } from '../errors/app-error';
import { BYTES_PER_MB } from '../limits';

/** Reserves space for the record's other fields in a Firestore document of 1 MiB. */
export const MAX_COMPRESSED_BYTES = 1_000_000;
export const MAX_EXPANDED_BYTES = 4 * BYTES_PER_MB;

const MAX_DEFLATE_RATIO = 1032;
/** One chunk exceeds the limit by about 4 MB at most. */
const INFLATE_CHUNK_BYTES = 4096;

let chunkOutput: Uint8Array | undefined;

function assertSize(name: string, sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    throw new AppError('item-too-large', `${name}=${sizeBytes} exceeds maxBytes=${maxBytes}`);
  }
}

/** Throws `item-too-large` for a value that would not fit a Firestore document. */
export function compressJson(value: unknown): Uint8Array {
  const expanded = strToU8(JSON.stringify(value));
  assertSize('expandedBytes', expanded.length, MAX_EXPANDED_BYTES);
  // Higher levels search long match chains, which is slow on digits and saves few bytes.
  const compressed = deflateSync(expanded, { level: 1 });
  assertSize('compressedBytes', compressed.length, MAX_COMPRESSED_BYTES);
  return compressed;
}

/**
 * Without `out`, fflate allocates over 128 KB for each call, which takes longer than inflating a
 * usual parcel. The next call overwrites the result.
 */
function inflateSingleChunk(compressed: Uint8Array): Uint8Array {
  chunkOutput ??= new Uint8Array(INFLATE_CHUNK_BYTES * MAX_DEFLATE_RATIO);
  const expanded = inflateSync(compressed, { out: chunkOutput });
  assertSize('expandedBytes', expanded.length, MAX_EXPANDED_BYTES);
  return expanded;
}

function inflateInChunks(compressed: Uint8Array): Uint8Array {
  const chunks: { offset: number; bytes: Uint8Array }[] = [];
  let expandedBytes = 0;
  const inflater = new Inflate((bytes) => {
    chunks.push({ offset: expandedBytes, bytes });
    expandedBytes += bytes.length;
    assertSize('expandedBytes', expandedBytes, MAX_EXPANDED_BYTES);
  });
  for (let start = 0; start < compressed.length; start += INFLATE_CHUNK_BYTES) {
    const end = start + INFLATE_CHUNK_BYTES;
    inflater.push(compressed.subarray(start, end), end >= compressed.length);
  }

  const expanded = new Uint8Array(expandedBytes);
  for (const { offset, bytes } of chunks) {
    expanded.set(bytes, offset);
  }
  return expanded;
}

/** Throws `storage-corrupt` for invalid data, and as soon as the output exceeds its limit. */
export function decompressJson(compressed: Uint8Array): unknown {
  try {
    const inflateBytes =
      compressed.length <= INFLATE_CHUNK_BYTES ? inflateSingleChunk : inflateInChunks;
    return JSON.parse(utf8toStringLoose(inflateBytes(compressed)));
  } catch (cause) {
    throw new AppError(
      'storage-corrupt',
      `compressed is not deflated JSON within maxBytes=${MAX_EXPANDED_BYTES}`,
      { cause },
    );
  }
}
