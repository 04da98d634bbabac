import { z } from 'zod';

const positionSchema = z.tuple([z.number(), z.number()], z.unknown());
const pathSchema = z.array(positionSchema);
export type Path = z.infer<typeof pathSchema>;

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.enum(['MultiPoint', 'LineString']), coordinates: pathSchema }),
  z.object({ type: z.enum(['MultiLineString', 'Polygon']), coordinates: z.array(pathSchema) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(pathSchema)) }),
]);
export type Geometry = z.infer<typeof geometrySchema>;

/** A geometry or a geometry collection. */
const geometryListSchema = z.union([
  geometrySchema.transform((geometry) => [geometry]),
  z.object({ geometries: z.array(geometrySchema) }).transform(({ geometries }) => geometries),
]);

const featureSchema = z.object({
  geometry: geometryListSchema.nullable(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});
export type Feature = z.infer<typeof featureSchema>;

/** A feature collection, a feature or a bare geometry. */
export const featureListSchema = z.union([
  z.object({ features: z.array(featureSchema) }).transform(({ features }) => features),
  featureSchema.transform((feature) => [feature]),
  geometryListSchema.transform((geometry): Feature[] => [{ geometry }]),
]);

/** The `crs` member of the 2008 specification, which QGIS and GDAL write for a national grid. */
export const crsSchema = z.object({
  crs: z.object({ properties: z.object({ name: z.string() }) }),
});
