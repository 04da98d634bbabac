import { inflateRawSync } from 'node:zlib';
import type { PushedChange } from '@/domain/sync/sync-protocol';
import { assertAppError } from '@/domain/errors/app-error';
import { BYTES_PER_MB } from '@/domain/limits';
import { MAX_COMPRESSED_BYTES, MAX_EXPANDED_BYTES } from '@/domain/records/compressed-json';
import { decodeDrawingGeometry, decodeSnapshot } from '@/domain/records/geometry-codec';
import { hasGeometry } from '@/domain/records/records';

const GEOMETRY_DECODERS = { parcel: decodeSnapshot, drawing: decodeDrawingGeometry };
const MAX_BASE64_LENGTH = Math.ceil(MAX_COMPRESSED_BYTES / 3) * 4;
/** Ten times the compressed geometry of a full request. Surveyed outlines expand about 3 times. */
export const MAX_EXPANDED_BYTES_PER_REQUEST = 32 * BYTES_PER_MB;

/** Data that is invalid, or expands beyond `MAX_EXPANDED_BYTES`, counts as that limit. */
export function measureExpandedBytes(compressed: Uint8Array): number {
  try {
    return inflateRawSync(compressed, { maxOutputLength: MAX_EXPANDED_BYTES }).length;
  } catch {
    return MAX_EXPANDED_BYTES;
  }
}

/** True when the change has exactly the geometry that its record needs, and that geometry decodes. */
function hasValidGeometry({ record, geometry }: PushedChange): boolean {
  if (!hasGeometry(record)) {
    return geometry === undefined;
  }
  if (geometry === undefined || geometry.length > MAX_BASE64_LENGTH) {
    return false;
  }
  try {
    GEOMETRY_DECODERS[record.type](Buffer.from(geometry, 'base64'));
    return true;
  } catch (error) {
    assertAppError(error);
    return false;
  }
}

/**
 * Geometry after the first `MAX_EXPANDED_BYTES_PER_REQUEST` is not decoded and counts as invalid.
 * The device keeps such a record and pushes it again in a later pass.
 */
export function selectValidChanges(changes: PushedChange[]): Set<PushedChange> {
  const validChanges = new Set<PushedChange>();
  let expandedBytes = 0;
  for (const change of changes) {
    if (change.geometry !== undefined) {
      if (expandedBytes >= MAX_EXPANDED_BYTES_PER_REQUEST) {
        continue;
      }
      expandedBytes += measureExpandedBytes(Buffer.from(change.geometry, 'base64'));
    }
    if (hasValidGeometry(change)) {
      validChanges.add(change);
    }
  }
  return validChanges;
}
