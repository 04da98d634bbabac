import { z } from 'zod';
import { parseEpsgCode } from '../../../src/domain/formats/crs-name';
import type { FeaturePage } from '../../../src/domain/formats/feature';
import { jsonPropertiesSchema } from './json-properties';
import { readPolygonGeometry } from '../../../src/domain/formats/polygon-geometry';

const featureCollectionSchema = z.object({
  features: z.array(
    z.object({ properties: jsonPropertiesSchema, geometry: z.unknown().optional() }),
  ),
  crs: z.object({ properties: z.object({ name: z.string() }) }).nullish(),
  // OGC API Features lists its links; planning.data.gov.uk keys them by relation.
  links: z
    .union([
      z.array(z.object({ rel: z.string().optional(), href: z.string() })),
      z.object({ next: z.string().optional() }),
    ])
    .optional(),
});

export function readGeoJson(json: unknown): FeaturePage {
  const { features, crs, links } = featureCollectionSchema.parse(json);
  const epsgCode = crs ? parseEpsgCode(crs.properties.name) : null;
  const nextUrl = Array.isArray(links)
    ? links.find(({ rel }) => rel === 'next')?.href
    : links?.next;
  return {
    features: features.map(({ properties, geometry }) => ({
      properties,
      geometry: readPolygonGeometry(geometry),
      epsgCode,
    })),
    isPartial: nextUrl !== undefined,
    nextUrl,
  };
}
