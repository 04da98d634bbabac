import { arcgisToGeoJSON } from '@terraformer/arcgis';
import { z } from 'zod';
import { ServiceException, type FeaturePage } from '../../../src/domain/formats/feature';
import { jsonPropertiesSchema } from './json-properties';
import { readPolygonGeometry } from '../../../src/domain/formats/polygon-geometry';

// `wkid` may be an Esri code that the EPSG registry has replaced with `latestWkid`.
const spatialReferenceSchema = z
  .object({ wkid: z.int(), latestWkid: z.int().optional() })
  .transform(({ wkid, latestWkid }) => latestWkid ?? wkid);

const geometrySchema = z.object({
  rings: z.array(z.array(z.tuple([z.number(), z.number()])).min(1)).optional(),
  spatialReference: spatialReferenceSchema.optional(),
});

const featureSetSchema = z.object({
  features: z.array(
    z.object({ attributes: jsonPropertiesSchema, geometry: geometrySchema.nullish() }),
  ),
  spatialReference: spatialReferenceSchema.nullish(),
  exceededTransferLimit: z.boolean().default(false),
});

const errorSchema = z.object({ error: z.object({ code: z.number(), message: z.string() }) });

export function readEsriJson(json: unknown): FeaturePage {
  const error = errorSchema.safeParse(json).data?.error;
  if (error) {
    throw new ServiceException(`code=${error.code}: ${error.message}`);
  }
  const { features, spatialReference, exceededTransferLimit } = featureSetSchema.parse(json);
  return {
    features: features.map(({ attributes, geometry }) => ({
      properties: attributes,
      // Exterior rings and holes share one array; the library sorts them by winding.
      geometry: geometry?.rings
        ? readPolygonGeometry(arcgisToGeoJSON({ ...geometry, spatialReference: undefined }))
        : null,
      epsgCode: geometry?.spatialReference ?? spatialReference ?? null,
    })),
    isPartial: exceededTransferLimit,
  };
}
