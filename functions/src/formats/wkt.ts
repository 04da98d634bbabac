import { wktToGeoJSON } from '@terraformer/wkt';
import type { Feature } from '../../../src/domain/formats/feature';
import { readPolygonGeometry } from '../../../src/domain/formats/polygon-geometry';

/** Parses WKT with a PostGIS prefix, such as `SRID=2180;POLYGON((...))`. */
export function parseExtendedWkt(text: string): Pick<Feature, 'geometry' | 'epsgCode'> {
  const match = /^SRID=(\d+);(.+)$/s.exec(text);
  if (!match) {
    throw new Error(`text must start with "SRID=<code>;", got text=${text.slice(0, 40)}`);
  }
  return { epsgCode: Number(match[1]), geometry: readPolygonGeometry(wktToGeoJSON(match[2])) };
}
