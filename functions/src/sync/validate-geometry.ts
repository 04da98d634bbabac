import type { PushedChange } from '@/domain/api/sync-endpoints';
import { AppError } from '@/domain/errors/app-error';
import { MAX_COMPRESSED_BYTES } from '@/domain/sync/compressed-json';
import { decodeDrawingGeometry, decodeSnapshot } from '@/domain/sync/geometry-codec';
import { hasGeometry } from '@/domain/sync/records';

const GEOMETRY_DECODERS = { parcel: decodeSnapshot, drawing: decodeDrawingGeometry };
const MAX_BASE64_LENGTH = Math.ceil(MAX_COMPRESSED_BYTES / 3) * 4;

/** True when the change has exactly the geometry that its record needs, and that geometry decodes. */
export function hasValidGeometry({ record, geometry }: PushedChange): boolean {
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
    if (error instanceof AppError) {
      return false;
    }
    throw error;
  }
}
