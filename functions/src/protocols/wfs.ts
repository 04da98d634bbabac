import escapeXml from 'escape-html';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import {
  formatCrsUrn,
  isNorthingFirst,
  WGS84_EPSG_CODE,
} from '../../../src/domain/formats/crs-name';
import {
  formatSqlFilter,
  PAGE_SIZE,
  type AttributeFilter,
  type FeatureLayer,
  type FeatureRequest,
} from './feature-query';

export interface WfsLayerOptions {
  typeName: string;
  /** `geoserver` requests GeoJSON and filters with CQL. The default is GML and FES filters. */
  dialect?: 'geoserver' | 'standard';
  /** The CRS of the response. Defaults to the layer's own. */
  outputEpsgCode?: number;
  /** Defaults to degrees. */
  boxEpsgCode?: number;
  /** Sends the box as a CQL filter on this attribute, for a type that has several geometries. */
  cqlGeometryName?: string;
}

interface PostFilterOptions {
  typeName: string;
  namespaceUri: string;
  outputEpsgCode: number;
}

export const GET_FEATURE_QUERY = { service: 'WFS', version: '2.0.0', request: 'GetFeature' };

/** A box in the wrong axis order gives an empty result, not an error. */
function formatBox([west, south, east, north]: BoundingBox, epsgCode: number): string {
  const values = isNorthingFirst(epsgCode)
    ? [south, west, north, east]
    : [west, south, east, north];
  return [...values, formatCrsUrn(epsgCode)].join(',');
}

function formatFesFilter(filter: AttributeFilter): string {
  const comparisons = Object.entries(filter).map(
    ([name, value]) =>
      `<fes:PropertyIsEqualTo><fes:ValueReference>${name}</fes:ValueReference>` +
      `<fes:Literal>${escapeXml(String(value))}</fes:Literal></fes:PropertyIsEqualTo>`,
  );
  const predicate =
    comparisons.length > 1 ? `<fes:And>${comparisons.join('')}</fes:And>` : comparisons[0];
  return `<fes:Filter xmlns:fes="http://www.opengis.net/fes/2.0">${predicate}</fes:Filter>`;
}

/** `namespaceUri` is bound to the prefix of `typeName`, which the filter's names may also have. */
export function createPostFilterRequest(
  { typeName, namespaceUri, outputEpsgCode }: PostFilterOptions,
  filter: AttributeFilter,
): FeatureRequest {
  const [prefix] = typeName.split(':');
  return {
    headers: { 'content-type': 'application/xml' },
    body:
      `<wfs:GetFeature xmlns:wfs="http://www.opengis.net/wfs/2.0" xmlns:${prefix}="${namespaceUri}"` +
      ` service="WFS" version="2.0.0" count="${PAGE_SIZE}">` +
      `<wfs:Query typeNames="${typeName}" srsName="${formatCrsUrn(outputEpsgCode)}">` +
      `${formatFesFilter(filter)}</wfs:Query></wfs:GetFeature>`,
  };
}

export function defineWfsLayer({
  typeName,
  dialect = 'standard',
  outputEpsgCode,
  boxEpsgCode = WGS84_EPSG_CODE,
  cqlGeometryName,
}: WfsLayerOptions): FeatureLayer {
  const query = {
    ...GET_FEATURE_QUERY,
    typeNames: typeName,
    count: PAGE_SIZE,
    ...(dialect === 'geoserver' && { outputFormat: 'application/json' }),
    ...(outputEpsgCode !== undefined && { srsName: formatCrsUrn(outputEpsgCode) }),
  };
  return {
    boxEpsgCode,
    createBoxRequest: (box) => ({
      query: cqlGeometryName
        ? { ...query, cql_filter: `BBOX(${cqlGeometryName},${box.join(',')})` }
        : { ...query, bbox: formatBox(box, boxEpsgCode) },
      paging: { offsetParameter: 'startIndex', pageSize: PAGE_SIZE },
    }),
    createFilterRequest: (filter) => ({
      query:
        dialect === 'geoserver'
          ? { ...query, cql_filter: formatSqlFilter(filter) }
          : { ...query, filter: formatFesFilter(filter) },
    }),
  };
}
