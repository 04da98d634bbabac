import { geojsonToWKT } from '@terraformer/wkt';
import { WGS84_EPSG_CODE } from '../../../../src/domain/formats/crs-name';
import { createBoxPolygon } from '../../../../src/domain/formats/polygon-geometry';
import {
  convertToScottishDegrees,
  recoverScottishGrid,
} from '../../../../src/domain/parcel/scottish-correction';
import { PAGE_SIZE } from '../../protocols/feature-query';
import { parseDate } from '../attribute-values';
import { defineCadastreSource } from '../cadastre-source';

const TITLE_QUERY = { dataset: 'title-boundary', period: 'current', limit: PAGE_SIZE };

/** England's outlines are simplified, so imported Land Registry titles take precedence. */
export const englishSource = defineCadastreSource({
  id: 'gb-planning-data',
  countryCode: 'GB',
  defaultUrl: 'https://www.planning.data.gov.uk/entity.geojson',
  coverage: [
    [-6.5, 49.8, 1.8, 51.35],
    [-3.02, 51.35, 1.8, 51.9],
    [-3.25, 51.9, 1.8, 53.8],
    [-3.7, 53.8, 0.2, 55.2],
    [-2.7, 55.2, -1.4, 55.82],
  ],
  checkPoint: { lat: 51.448975, lon: -0.100254 },
  layer: {
    boxEpsgCode: WGS84_EPSG_CODE,
    createBoxRequest: (box) => ({
      query: {
        ...TITLE_QUERY,
        geometry: geojsonToWKT(createBoxPolygon(box)),
        geometry_relation: 'intersects',
      },
      paging: { offsetParameter: 'offset', pageSize: PAGE_SIZE },
    }),
  },
  createPointRequest: ({ lat, lon }) => ({
    query: { ...TITLE_QUERY, longitude: lon, latitude: lat },
  }),
  createIdRequest: (identifier) =>
    identifier.startsWith('SCT') ? null : { query: { ...TITLE_QUERY, reference: identifier } },
  readAttributes: (properties) =>
    properties.dataset === TITLE_QUERY.dataset
      ? { inspireId: properties.reference, dataDate: parseDate(properties['entry-date']) }
      : null,
});

const WINDOW_MARGIN_DEG = 0.0005;

/** A WMS whose feature information includes the outline. It has no ID or box query. */
export const scottishSource = defineCadastreSource({
  id: 'gb-ros',
  countryCode: 'GB',
  defaultUrl: 'https://ros-inspire.themapcloud.com/maps/wms',
  coverage: [
    [-5.25, 54.6, -2.6, 55.27],
    [-5.9, 55.27, -2.2, 55.35],
    [-8.7, 55.35, -0.7, 60.9],
  ],
  checkPoint: { lat: 55.953068, lon: -3.188091 },
  recoverGrid: recoverScottishGrid,
  convertPoint: convertToScottishDegrees,
  createPointRequest: ({ lat, lon }) => ({
    query: {
      service: 'WMS',
      version: '1.3.0',
      request: 'GetFeatureInfo',
      layers: 'CP.CadastralParcel',
      query_layers: 'CP.CadastralParcel',
      crs: 'EPSG:4326',
      bbox: [-WINDOW_MARGIN_DEG, WINDOW_MARGIN_DEG]
        .flatMap((offsetDeg) => [lat + offsetDeg, lon + offsetDeg])
        .join(','),
      width: 101,
      height: 101,
      i: 50,
      j: 50,
      info_format: 'application/json',
      feature_count: 20,
    },
  }),
  readAttributes: (properties) => ({
    inspireId: properties.inspireid,
    nationalReference: properties.nationalcadastralreference,
    dataDate: parseDate(properties.date_migrated),
  }),
});
