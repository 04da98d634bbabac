import { z } from 'zod';
import type { MultiPolygon, Ring } from '../geometry/geometry-types';
import { LIMITS } from '../limits';
import { createListSchema } from '../list-schema';
import { parcelSchema, type Parcel } from '../parcel/parcel';
import { drawingSchema, type DrawingPoint } from '../project/entities';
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
const packedPolygonsSchema = createListSchema(createListSchema(packedRingSchema, 1), 1).refine(
  (parts) =>
    parts.flat().reduce((count, ring) => count + ring.length / 2 - 1, 0) <=
    LIMITS.parcelVertexCount,
  `vertexCount exceeds parcelVertexCount=${LIMITS.parcelVertexCount}`,
);

function formatRingLengths(parts: PackedRing[][]): string {
  return JSON.stringify(parts.map((rings) => rings.map((ring) => ring.length)));
}

const packedSnapshotSchema = parcelSchema
  .extend({
    geometry: packedPolygonsSchema,
    nationalGeometry: packedPolygonsSchema.nullable(),
  })
  .refine(
    ({ geometry, nationalGeometry }) =>
      nationalGeometry === null ||
      formatRingLengths(geometry) === formatRingLengths(nationalGeometry),
    'geometry and nationalGeometry must have the same rings',
  );

function isWithinVertexLimit(list: unknown): boolean {
  return (
    Array.isArray(list) && Math.max(list.length, list.flat().length) <= LIMITS.drawingVertexCount
  );
}

const VERTEX_LIMIT_MESSAGE = `vertexCount exceeds drawingVertexCount=${LIMITS.drawingVertexCount}`;

// The sizes are checked first, because zod allocates an issue for each invalid point.
const drawingGeometrySchema = z
  .object({
    points: z
      .custom<DrawingPoint[]>(isWithinVertexLimit, VERTEX_LIMIT_MESSAGE)
      .pipe(drawingSchema.shape.points),
    holes: z
      .custom<DrawingPoint[][]>(isWithinVertexLimit, VERTEX_LIMIT_MESSAGE)
      .pipe(drawingSchema.shape.holes),
  })
  .refine(({ points, holes }) => isWithinVertexLimit([points, ...holes]), VERTEX_LIMIT_MESSAGE);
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
