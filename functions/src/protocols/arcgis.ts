import { WGS84_EPSG_CODE } from '../../../src/domain/formats/crs-name';
import { formatSqlFilter, type FeatureLayer } from './feature-query';

/** The source's URL is that of the layer, such as `.../MapServer/1`. */
export function defineArcgisLayer(outputEpsgCode = WGS84_EPSG_CODE): FeatureLayer {
  const path = '/query';
  const query = { f: 'json', outFields: '*', returnGeometry: true, outSR: outputEpsgCode };
  return {
    boxEpsgCode: WGS84_EPSG_CODE,
    createBoxRequest: (box) => ({
      path,
      query: {
        ...query,
        geometry: box.join(','),
        geometryType: 'esriGeometryEnvelope',
        inSR: WGS84_EPSG_CODE,
        spatialRel: 'esriSpatialRelIntersects',
      },
      paging: { offsetParameter: 'resultOffset' },
    }),
    createFilterRequest: (filter) => ({
      path,
      query: { ...query, where: formatSqlFilter(filter) },
    }),
  };
}
