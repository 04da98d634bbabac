import { z } from 'zod';
import { createListSchema } from '../list-schema';

// `z.tuple(items, rest)` drops `rest` on a Hermes whose `instanceof` ignores `Symbol.hasInstance`,
// and then rejects every position that has an altitude.
const positionSchema = z.tuple([z.number(), z.number()]).rest(z.unknown());
const pathSchema = createListSchema(positionSchema, 0);
export type Path = z.infer<typeof pathSchema>;
const pathListSchema = createListSchema(pathSchema, 0);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.enum(['MultiPoint', 'LineString']), coordinates: pathSchema }),
  z.object({ type: z.enum(['MultiLineString', 'Polygon']), coordinates: pathListSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: createListSchema(pathListSchema, 0) }),
]);
export type Geometry = z.infer<typeof geometrySchema>;

const geometryOrCollectionSchema = z.union([
  geometrySchema,
  z.object({
    type: z.literal('GeometryCollection'),
    geometries: createListSchema(geometrySchema, 0),
  }),
]);

const featureSchema = z.object({
  geometry: geometryOrCollectionSchema.nullable(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});
export type Feature = z.infer<typeof featureSchema>;

/** A feature collection, a feature or a bare geometry. */
export const featureListSchema = z.union([
  z.object({ features: createListSchema(featureSchema, 0) }).transform(({ features }) => features),
  featureSchema.transform((feature) => [feature]),
  geometryOrCollectionSchema.transform((geometry): Feature[] => [{ geometry }]),
]);

/** The `crs` member of the 2008 specification, which QGIS and GDAL write for a national grid. */
export const crsSchema = z.object({
  crs: z.object({ properties: z.object({ name: z.string() }) }),
});
