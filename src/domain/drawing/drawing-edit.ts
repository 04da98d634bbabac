import { strToU8, ZipPassThrough } from 'fflate';
import { z } from 'zod';
import { toLonLatPosition } from '../geometry/positions';
import { drawingSchema, type Drawing } from '../project/entities';

const geometrySchema = drawingSchema.pick({
  points: true,
  holes: true,
  closed: true,
  connected: true,
});
type Geometry = z.infer<typeof geometrySchema>;

/** The unsaved geometry of a saved drawing. */
export const drawingEditSchema = geometrySchema.extend({
  /** The drawing before the first edit. With it, the edit can be saved after a deletion. */
  original: drawingSchema.pick({ kind: true, name: true, grid: true, pointType: true }),
  originalChecksum: z.int(),
});
export type DrawingEdit = z.infer<typeof drawingEditSchema>;

function computeChecksum({ points, holes, closed, connected }: Geometry): number {
  const rings = [points, ...holes].map((ring) => ring.map(toLonLatPosition));
  // fflate exposes its CRC-32 only as the `crc` of an entry stream.
  const stream = new ZipPassThrough('geometry');
  stream.ondata = () => undefined;
  stream.push(strToU8(JSON.stringify([rings, closed, connected])), true);
  return stream.crc;
}

export function createDrawingEdit(drawing: Drawing): DrawingEdit {
  const { points, holes, closed, connected, kind, name, grid, pointType } = drawing;
  return {
    points,
    holes,
    closed,
    connected,
    original: { kind, name, grid, pointType },
    originalChecksum: computeChecksum(drawing),
  };
}

/**
 * False when that would overwrite a change to the geometry, such as one from another device. After
 * an interrupted save, `drawing` already has the geometry of `edit`.
 */
export function canApplyDrawingEdit(drawing: Drawing, edit: DrawingEdit): boolean {
  const checksum = computeChecksum(drawing);
  return checksum === edit.originalChecksum || checksum === computeChecksum(edit);
}
