import { z } from 'zod';
import { readEsriJson } from './esri-json';
import type { FeaturePage } from '../../../src/domain/formats/feature';
import { readGeoJson } from './geojson';
import { parseGml } from '../../../src/domain/formats/gml';

const geoJsonMarkerSchema = z.object({ type: z.literal('FeatureCollection') });

/**
 * Parses GML, GeoJSON or Esri JSON. The format is taken from the body, because servers answer a
 * JSON request with an XML error. Throws `ServiceException` for an error report, and another error
 * for any other body that is not a feature collection.
 */
export function parseFeatures(body: string): FeaturePage {
  // `trimStart` also removes a byte order mark.
  const text = body.trimStart();
  if (text.startsWith('<')) {
    return parseGml(text);
  }
  const json: unknown = JSON.parse(text);
  return geoJsonMarkerSchema.safeParse(json).success ? readGeoJson(json) : readEsriJson(json);
}
