import { z } from 'zod';
import type { MultiPolygon, Ring } from '../geometry/geometry-types';
import { LIMITS } from '../limits';
import { parcelSchema, type Parcel } from '../parcel/parcel';
import { drawingSchema } from '../project/entities';
import { compressJson, decompressJson } from './compressed-json';
import { validateValue } from './validate-value';

/** Both resolutions are about 0.1 mm. */
const UNITS_PER_DEGREE = 1e9;
const UNITS_PER_METRE = 1e4;
const MIN_PACKED_RING_LENGTH = 8;

/** `[x, y, dx, dy, ...]` in whole units. Small differences compress far better than coordinates. */
type PackedRing = number[];

// One predicate for the whole ring is much faster on Hermes than a schema for each number.
const packedRingSchema = z.custom<PackedRing>(
  (ring) =>
    Array.isArray(ring) &&
    ring.length >= MIN_PACKED_RING_LENGTH &&
    ring.length % 2 === 0 &&
    ring.every(Number.isSafeInteger),
);
const packedPolygonsSchema = z
  .array(z.array(packedRingSchema).min(1))
  .min(1)
  .refine(
    (parts) =>
      parts.flat().reduce((count, ring) => count + ring.length / 2 - 1, 0) <=
      LIMITS.parcelVertexCount,
    `vertexCount exceeds parcelVertexCount=${LIMITS.parcelVertexCount}`,
  );
const packedSnapshotSchema = parcelSchema.extend({
  geometry: packedPolygonsSchema,
  nationalGeometry: packedPolygonsSchema.nullable(),
});

const drawingGeometrySchema = drawingSchema.pick({ points: true, holes: true });
export type DrawingGeometry = z.infer<typeof drawingGeometrySchema>;

function packRing(ring: Ring, scale: number): PackedRing {
  const packedRing: PackedRing = [];
  let previousX = 0;
  let previousY = 0;
  for (const position of ring) {
    const x = Math.round(position[0] * scale);
    const y = Math.round(position[1] * scale);
    packedRing.push(x - previousX, y - previousY);
    previousX = x;
    previousY = y;
  }
  return packedRing;
}

function unpackRing(packedRing: PackedRing, scale: number): Ring {
  const ring: Ring = [];
  let x = 0;
  let y = 0;
  for (let index = 0; index < packedRing.length; index += 2) {
    x += packedRing[index];
    y += packedRing[index + 1];
    ring.push([x / scale, y / scale]);
  }
  return ring;
}

function packPolygons({ coordinates }: MultiPolygon, scale: number): PackedRing[][] {
  return coordinates.map((rings) => rings.map((ring) => packRing(ring, scale)));
}

function unpackPolygons(parts: PackedRing[][], scale: number): MultiPolygon {
  return {
    type: 'MultiPolygon',
    coordinates: parts.map((rings) => rings.map((ring) => unpackRing(ring, scale))),
  };
}

/** Rounds coordinates to 9 decimals of a degree and 4 decimals of a metre. */
export function encodeSnapshot({ geometry, nationalGeometry, ...fields }: Parcel): Uint8Array {
  return compressJson(
    validateValue(packedSnapshotSchema, {
      ...fields,
      geometry: packPolygons(geometry, UNITS_PER_DEGREE),
      nationalGeometry: nationalGeometry && packPolygons(nationalGeometry, UNITS_PER_METRE),
    }),
  );
}

export function decodeSnapshot(bytes: Uint8Array): Parcel {
  const { geometry, nationalGeometry, ...fields } = validateValue(
    packedSnapshotSchema,
    decompressJson(bytes),
  );
  return {
    ...fields,
    geometry: unpackPolygons(geometry, UNITS_PER_DEGREE),
    nationalGeometry: nationalGeometry && unpackPolygons(nationalGeometry, UNITS_PER_METRE),
  };
}

/** Lossless. */
export function encodeDrawingGeometry(geometry: DrawingGeometry): Uint8Array {
  return compressJson(validateValue(drawingGeometrySchema, geometry));
}

export function decodeDrawingGeometry(bytes: Uint8Array): DrawingGeometry {
  return validateValue(drawingGeometrySchema, decompressJson(bytes));
}
