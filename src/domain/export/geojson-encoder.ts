import type { FileEncoder } from './file-encoder';
import { listShapeFeatures } from './shape-features';

/** An RFC 7946 FeatureCollection. GDAL and QGIS take `name` as the layer name. */
export function createGeoJsonEncoder(title: string): FileEncoder {
  return {
    header: `{"type":"FeatureCollection","name":${JSON.stringify(title)},"features":[\n`,
    *encodeShape(shape, shapeIndex) {
      const features = listShapeFeatures(shape).map((feature) => JSON.stringify(feature));
      yield (shapeIndex > 0 ? ',\n' : '') + features.join(',\n');
    },
    footer: '\n]}\n',
  };
}
