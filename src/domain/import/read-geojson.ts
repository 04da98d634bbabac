import { z } from 'zod';
import { AppError } from '../errors/app-error';
import { createListSchema } from '../list-schema';
import { mapInSteps, type Steps } from '../steps';
import { DEGREES_CRS, resolveCrsName, type FileCrs } from './file-crs';
import { IMPORT_LIMITS } from './imported-shape';
import {
  createFeature,
  createVertex,
  createVertexCounter,
  listLayerParts,
  type CountVertices,
  type GeometryPart,
  type SourceFeature,
  type SourceLayer,
} from './source-layer';

function isPosition(value: unknown): boolean {
  return Array.isArray(value) && typeof value[0] === 'number' && typeof value[1] === 'number';
}

// A predicate is several times faster on Hermes than a schema for each position.
const pathSchema = z.custom<number[][]>((path) => Array.isArray(path) && path.every(isPosition));
const pathListSchema = createListSchema(pathSchema, 0);
const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: z.custom<number[]>(isPosition) }),
  z.object({ type: z.enum(['MultiPoint', 'LineString']), coordinates: pathSchema }),
  z.object({ type: z.enum(['MultiLineString', 'Polygon']), coordinates: pathListSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: createListSchema(pathListSchema, 0) }),
]);
const arraySchema = z.custom<unknown[]>(Array.isArray);
const collectionSchema = z.object({ geometries: arraySchema });
/** Programs write an empty geometry as null, or with null, `[]` or `[null, null]` coordinates. */
const emptyGeometrySchema = z.object({ coordinates: z.array(z.null()).max(3).nullish() }).nullish();
const propertiesSchema = z.record(z.string(), z.unknown()).catch({});
const featureSchema = z.union([
  z.object({
    type: z.literal('Feature'),
    geometry: z.unknown().optional(),
    properties: propertiesSchema,
  }),
  z.object({ geometry: z.looseObject({}).nullable(), properties: propertiesSchema }),
]);

const documentSchema = z.object({
  type: z.string().optional(),
  features: arraySchema.optional(),
  /** The member of the 2008 specification, which QGIS and GDAL write for a national grid. */
  crs: z
    .object({ properties: z.object({ name: z.string().optional(), code: z.int().optional() }) })
    .nullish()
    .catch(null),
  /** Only Esri JSON has it. */
  spatialReference: z.undefined().optional(),
});
const GEOMETRY_TYPE = /^(?:(?:Multi)?(?:Point|LineString|Polygon)|GeometryCollection)$/;

interface WrittenPart {
  geometryType: GeometryPart['geometryType'];
  rings: number[][][];
}

function parseMember<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const { success, data, error } = schema.safeParse(value);
  if (!success) {
    throw new AppError('file-damaged', 'document is not valid GeoJSON', { cause: error });
  }
  return data;
}

function listWrittenParts(geometry: unknown): WrittenPart[] {
  if (z.validate(emptyGeometrySchema, geometry)) {
    return [];
  }
  const { type, coordinates } = parseMember(geometrySchema, geometry);
  switch (type) {
    case 'Point':
      return [{ geometryType: 'points', rings: [[coordinates]] }];
    case 'MultiPoint':
      return [{ geometryType: 'points', rings: [coordinates] }];
    case 'LineString':
      return [{ geometryType: 'line', rings: [coordinates] }];
    case 'MultiLineString':
      return coordinates.map((path) => ({ geometryType: 'line', rings: [path] }));
    case 'Polygon':
      return [{ geometryType: 'polygon', rings: coordinates }];
    case 'MultiPolygon':
      return coordinates.map((rings) => ({ geometryType: 'polygon', rings }));
  }
}

function readFeature(value: unknown, countVertices: CountVertices): SourceFeature {
  const { geometry, properties } = parseMember(featureSchema, value);
  const geometries = z.validate(collectionSchema, geometry) ? geometry.geometries : [geometry];
  const parts = geometries.flatMap(listWrittenParts).map(({ geometryType, rings }) => ({
    geometryType,
    rings: rings.map((ring) => {
      countVertices(geometryType === 'polygon' ? Math.max(0, ring.length - 1) : ring.length);
      return ring.map((position) => createVertex([position[0], position[1]], position[2]));
    }),
  }));
  const attributes = Object.entries(properties)
    .filter(([, property]) => typeof property === 'string' || typeof property === 'number')
    .map(([name, property]) => [name, String(property).trim()]);
  return createFeature(Object.fromEntries(attributes), parts);
}

/** RFC 7946 has only degrees, but programs also write grid coordinates without saying so. */
function selectUndeclaredCrs(features: SourceFeature[]): FileCrs | null {
  const firstPosition = listLayerParts({ features }).at(0)?.rings[0][0].position;
  return firstPosition && DEGREES_CRS.convertToDegrees(firstPosition) ? DEGREES_CRS : null;
}

/** Reads a parsed feature collection, feature or bare geometry. */
export function* readGeoJson(document: unknown): Steps<SourceLayer> {
  const { type = '', features: members, crs } = documentSchema.safeParse(document).data ?? {};
  const isGeometry = GEOMETRY_TYPE.test(type);
  if (!members && !isGeometry && !type.startsWith('Feature')) {
    throw new AppError('import-format-unsupported', 'document is JSON but not GeoJSON');
  }
  const countVertices = createVertexCounter(IMPORT_LIMITS.pointCount);
  const values = members ?? [isGeometry ? { geometry: document } : document];
  const features = yield* mapInSteps(values, (value) => readFeature(value, countVertices), 1);
  const { name, code } = crs?.properties ?? {};
  const crsName = code === undefined ? name : `EPSG:${code}`;
  return {
    name: '',
    crs: crsName ? resolveCrsName(crsName) : selectUndeclaredCrs(features),
    features,
  };
}
