import { formatCrsUri, WGS84_EPSG_CODE } from '../../../src/domain/formats/crs-name';
import { formatSqlFilter, PAGE_SIZE, type FeatureLayer } from './feature-query';

/** The source's URL is that of the collection's items, such as `.../collections/perceel/items`. */
export function defineOgcFeaturesLayer(outputEpsgCode?: number): FeatureLayer {
  const query = {
    f: 'json',
    limit: PAGE_SIZE,
    ...(outputEpsgCode !== undefined && { crs: formatCrsUri(outputEpsgCode) }),
  };
  return {
    boxEpsgCode: WGS84_EPSG_CODE,
    createBoxRequest: (box) => ({ query: { ...query, bbox: box.join(',') } }),
    createFilterRequest: (filter) => ({
      query: { ...query, 'filter-lang': 'cql2-text', filter: formatSqlFilter(filter) },
    }),
  };
}
