import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { ServiceException, type FeaturePage } from '../../../../src/domain/formats/feature';
import { parseFeatures } from '../../formats/parse-features';
import type { FeatureRequest } from '../../protocols/feature-query';
import { GET_FEATURE_QUERY } from '../../protocols/wfs';
import { joinValues, parseArea, parseDate } from '../attribute-values';
import {
  defineCadastreSource,
  type CadastreSource,
  type CadastreSourceDefinition,
} from '../cadastre-source';

const NO_MATCH_PATTERN = /^No records founded|^No se ha encontrado/;

const propertySchema = z.object({
  dt: z.object({ nm: z.string() }),
  debi: z.object({ luso: z.string().optional() }).optional(),
});
const detailsSchema = z.object({
  consulta_dnprcResult: z.object({ bico: z.object({ bi: propertySchema }).optional() }),
});

/** An empty result is sent as an exception report, which only its text tells from a failure. */
function parsePage(body: string): FeaturePage {
  try {
    return parseFeatures(body);
  } catch (error) {
    if (error instanceof ServiceException && NO_MATCH_PATTERN.test(error.message)) {
      return { features: [], isPartial: false };
    }
    throw error;
  }
}

const details: CadastreSourceDefinition['details'] = {
  source: {
    id: 'es-catastro-details',
    defaultUrl:
      'https://ovc.catastro.meh.es/OVCServWeb/OVCWcfCallejero/COVCCallejero.svc/json/Consulta_DNPRC',
    cacheTtlMs: millisecondsInDay,
  },
  createRequest: ({ nationalReference = '' }) => ({
    query: { Provincia: '', Municipio: '', RefCat: nationalReference },
  }),
  parseResponse(body) {
    // A parcel that is divided into several properties has no `bico`.
    const property = detailsSchema.parse(JSON.parse(body)).consulta_dnprcResult.bico?.bi;
    return { locality: property?.dt.nm, landUse: property?.debi?.luso };
  },
};

function defineZoneSource(
  epsgCode: number,
  definition: Pick<CadastreSourceDefinition, 'id' | 'coverage' | 'checkPoint'>,
): CadastreSource {
  const srsname = `EPSG::${epsgCode}`;
  // The service spells the parameter name this way.
  const createStoredRequest = (STOREDQUERIE_ID: string, refcat = ''): FeatureRequest => ({
    query: { service: 'wfs', version: 2, request: 'getfeature', STOREDQUERIE_ID, refcat, srsname },
  });
  return defineCadastreSource({
    ...definition,
    countryCode: 'ES',
    defaultUrl: 'https://ovc.catastro.meh.es/INSPIRE/wfsCP.aspx',
    cacheTtlMs: millisecondsInDay,
    layer: {
      boxEpsgCode: epsgCode,
      createBoxRequest: (box) => ({
        query: {
          ...GET_FEATURE_QUERY,
          typenames: 'cp:CadastralParcel',
          srsname,
          bbox: [...box, srsname].join(','),
        },
      }),
    },
    createIdRequest: (identifier) => createStoredRequest('GetParcel', identifier),
    createNeighbourRequest: ({ nationalReference }) =>
      createStoredRequest('GetNeighbourParcel', nationalReference),
    details,
    parsePage,
    readAttributes: (properties) => ({
      inspireId: joinValues([properties.namespace, properties.localId], '.'),
      nationalReference: properties.nationalCadastralReference,
      registeredAreaM2: parseArea(properties.areaValue),
      dataDate: parseDate(properties.beginLifespanVersion),
    }),
  });
}

/** One service. The Canary Islands are too far west for the mainland's nationwide UTM zone. */
export const spanishSources = [
  defineZoneSource(25830, {
    id: 'es-catastro',
    coverage: [[-9.5, 35.1, 4.5, 44]],
    checkPoint: { lat: 40.4655, lon: -3.7166 },
  }),
  defineZoneSource(32628, {
    id: 'es-catastro-canarias',
    coverage: [[-18.3, 27.5, -13.2, 29.5]],
    checkPoint: { lat: 28.1006, lon: -15.4147 },
  }),
];
