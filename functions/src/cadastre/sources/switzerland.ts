import { z } from 'zod';
import { readEsriJson } from '../../formats/esri-json';
import type { FeaturePage } from '../../../../src/domain/formats/feature';
import { readGeoJson } from '../../formats/geojson';
import { defineWfsLayer } from '../../protocols/wfs';
import { joinValues, parseArea } from '../attribute-values';
import { defineCadastreSource } from '../cadastre-source';

const EPSG_CODE = 2056;
const CHECK_POINT = { lat: 46.94708, lon: 7.445 };
const cantonalLayer = defineWfsLayer({
  typeName: 'ms:RESF',
  outputEpsgCode: EPSG_CODE,
  boxEpsgCode: EPSG_CODE,
});

/** Millimetre coordinates and the official area, except in JU, LU, NE, NW, OW and VD. */
export const swissCantonalSource = defineCadastreSource({
  id: 'ch-geodienste',
  countryCode: 'CH',
  defaultUrl: 'https://geodienste.ch/db/av_0/deu',
  checkPoint: CHECK_POINT,
  layer: cantonalLayer,
  createIdRequest: (identifier) => cantonalLayer.createFilterRequest({ EGRIS_EGRID: identifier }),
  readAttributes: (properties) => ({
    inspireId: properties.EGRIS_EGRID ?? joinValues([properties.NBIdent, properties.Nummer], '-'),
    registeredAreaM2: parseArea(properties.Flaeche),
  }),
});

const FEDERAL_LAYER_NAME = 'ch.swisstopo-vd.amtliche-vermessung';
const FEDERAL_QUERY = { sr: EPSG_CODE, returnGeometry: true, geometryFormat: 'geojson' };
const FEDERAL_RESULT_LIMIT = 200;

const resultsSchema = z.object({ results: z.array(z.looseObject({})) });

/** A result is Esri JSON where the service does not apply `geometryFormat`. */
function parseFederalResults(body: string): FeaturePage {
  const features = resultsSchema.parse(JSON.parse(body)).results;
  return features.some((feature) => 'attributes' in feature)
    ? readEsriJson({ features })
    : readGeoJson({ features });
}

/** Covers the other cantons too, but rounds coordinates to 0.1 m and has no area. */
export const swissFederalSource = defineCadastreSource({
  id: 'ch-swisstopo',
  countryCode: 'CH',
  defaultUrl: 'https://api3.geo.admin.ch/rest/services/api/MapServer',
  checkPoint: CHECK_POINT,
  gridEpsgCode: EPSG_CODE,
  layer: {
    boxEpsgCode: EPSG_CODE,
    createBoxRequest: (box) => ({
      path: '/identify',
      query: {
        ...FEDERAL_QUERY,
        geometry: box.join(','),
        geometryType: 'esriGeometryEnvelope',
        layers: `all:${FEDERAL_LAYER_NAME}`,
        tolerance: 0,
        limit: FEDERAL_RESULT_LIMIT,
      },
      paging: { offsetParameter: 'offset', pageSize: FEDERAL_RESULT_LIMIT },
    }),
  },
  createIdRequest: (identifier) => ({
    path: '/find',
    query: {
      ...FEDERAL_QUERY,
      layer: FEDERAL_LAYER_NAME,
      searchField: 'egris_egrid',
      searchText: identifier,
      contains: false,
    },
  }),
  parsePage: parseFederalResults,
  readAttributes: (properties) => ({
    inspireId: properties.egris_egrid ?? joinValues([properties.identnd, properties.number], '-'),
  }),
});
