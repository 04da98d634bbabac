import { formatSqlFilter } from '../../protocols/feature-query';
import { defineWfsLayer, GET_FEATURE_QUERY } from '../../protocols/wfs';
import { parseDate } from '../attribute-values';
import { defineCadastreSource } from '../cadastre-source';

const TYPE_NAME = 'cp:CadastralParcel';

export const finnishSource = defineCadastreSource({
  id: 'fi-nls',
  countryCode: 'FI',
  defaultUrl: 'https://inspire-wfs.maanmittauslaitos.fi/inspire-wfs/cp/ows',
  checkPoint: { lat: 60.17132, lon: 24.93354 },
  layer: defineWfsLayer({ typeName: TYPE_NAME, boxEpsgCode: 3067 }),
  hasFeaturePerPart: true,
  createIdRequest: (identifier) => ({
    query: {
      ...GET_FEATURE_QUERY,
      typeNames: TYPE_NAME,
      cql_filter: formatSqlFilter({ nationalCadastralReference: identifier }),
    },
  }),
  readAttributes: (properties) => ({
    inspireId: properties.nationalCadastralReference,
    nationalReference: properties.label,
    dataDate: parseDate(properties.beginLifespanVersion),
  }),
});
