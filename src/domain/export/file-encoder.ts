import { AppError } from '../errors/app-error';
import type { GridPoint } from '../geometry/geometry-types';
import { getShapeName, type Shape } from '../shape/shape';
import type { ExportShape, Location } from './corner-findings';

/** A text format that is produced in small chunks, so that a large export never blocks for long. */
export interface FileEncoder {
  header: string;
  /** `shapeIndex` is the position of `shape` in the file. */
  encodeShape(shape: ExportShape, shapeIndex: number): Iterable<string>;
  footer: string;
}

export const DEGREE_DECIMAL_COUNT = 8;
export const METRE_DECIMAL_COUNT = 3;
const BATCH_SIZE = 250;

export function splitIntoBatches<Item>(items: readonly Item[], batchSize = BATCH_SIZE): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_value, batchIndex) =>
    items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}

/** Throws `export-grid-missing` for a corner of a shape that no national grid covers. */
export function requireGridPoint({ gridPoint }: Location, shape: Shape): GridPoint {
  if (!gridPoint) {
    throw new AppError('export-grid-missing', 'location has no gridPoint', {
      details: { name: getShapeName(shape) },
    });
  }
  return gridPoint;
}

/** Encodes a whole file at once. */
export function encodeFile(encoder: FileEncoder, shapes: readonly ExportShape[]): string {
  const chunks = shapes.flatMap((shape, index) => Array.from(encoder.encodeShape(shape, index)));
  return encoder.header + chunks.join('') + encoder.footer;
}
