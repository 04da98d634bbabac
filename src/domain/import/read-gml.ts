import { findEpsgCode, isCrsNameNorthingFirst } from '../formats/crs-name';
import type { Feature } from '../formats/feature';
import { createGmlParser } from '../formats/gml';
import type { Steps } from '../steps';
import { assertSupportedCrs, resolveCrsName, resolveEpsgCode } from './file-crs';
import { feedXmlChunks, runXmlParser } from './parse-xml';
import {
  createFeature,
  createVertex,
  type GeometryPart,
  type SourceFeature,
  type SourceLayer,
} from './source-layer';

function convertFeature({ properties, geometry }: Feature, mustSwapAxes: boolean): SourceFeature {
  const parts = (geometry?.coordinates ?? []).map((rings): GeometryPart => ({
    geometryType: 'polygon',
    rings: rings.map((ring) => ring.map(([x, y]) => createVertex(mustSwapAxes ? [y, x] : [x, y]))),
  }));
  return createFeature(properties, parts);
}

/** Reads the polygons of a cadastral GML file, as one layer for each CRS. */
export function* readGml(xml: string): Steps<SourceLayer[]> {
  // A geometry without a CRS of its own has that of the collection's envelope.
  const firstCrsName = /\ssrsName=["']([^"']+)/.exec(xml)?.[1] ?? '';
  if (firstCrsName !== '') {
    assertSupportedCrs(resolveCrsName(firstCrsName));
  }
  const defaultCode = findEpsgCode(firstCrsName);
  const isDefaultNorthingFirst = isCrsNameNorthingFirst(firstCrsName);

  const parser = createGmlParser();
  const featuresByCode = new Map<number | null, SourceFeature[]>();
  yield* feedXmlChunks(xml, (chunk) => {
    for (const feature of parser.parseChunk(chunk)) {
      const epsgCode = feature.epsgCode ?? defaultCode;
      const features = featuresByCode.get(epsgCode) ?? [];
      features.push(convertFeature(feature, feature.epsgCode === null && isDefaultNorthingFirst));
      featuresByCode.set(epsgCode, features);
    }
  });
  runXmlParser(() => parser.finishDocument());
  return [...featuresByCode].map(([epsgCode, features]) => ({
    name: featuresByCode.size > 1 ? `EPSG:${epsgCode}` : '',
    crs: epsgCode === null ? null : resolveEpsgCode(epsgCode),
    features,
  }));
}
