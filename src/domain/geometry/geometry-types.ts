import { z } from 'zod';
import { createListSchema } from '../list-schema';

/** ETRS89 degrees, labelled "WGS84" for users. */
export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type LatLon = z.infer<typeof latLonSchema>;

/** Metres in a projected national CRS. */
export interface GridPoint {
  easting: number;
  northing: number;
}

/** `[lon, lat]` or `[easting, northing]`, regardless of the EPSG axis order. */
export type Position = [number, number];

/** A closed ring: the last position repeats the first. */
export type Ring = Position[];

const MIN_RING_LENGTH = 4;

function isPosition(value: unknown): boolean {
  return Array.isArray(value) && value.length === 2 && value.every(Number.isFinite);
}

// A predicate is several times faster on Hermes than a schema for each position.
const ringSchema = z.custom<Ring>(
  (ring) => Array.isArray(ring) && ring.length >= MIN_RING_LENGTH && ring.every(isPosition),
);

/** A GeoJSON MultiPolygon. Each part is an exterior ring followed by its holes. */
export const multiPolygonSchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: createListSchema(createListSchema(ringSchema, 1), 1),
});
export type MultiPolygon = z.infer<typeof multiPolygonSchema>;

/**
 * One outline in both coordinate systems. The two geometries have the same vertices in the same
 * order. `epsgCode` and `nationalGeometry` are null where no national grid covers the outline.
 */
export const outlineSchema = z.object({
  geometry: multiPolygonSchema,
  nationalGeometry: multiPolygonSchema.nullable(),
  epsgCode: z.int().nullable(),
});
export type Outline = z.infer<typeof outlineSchema>;

/** `[west, south, east, north]`, in degrees or in grid metres. */
export const boundingBoxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
export type BoundingBox = z.infer<typeof boundingBoxSchema>;
