import { defineWfsLayer } from '../../protocols/wfs';
import { parseArea, parseDate } from '../attribute-values';
import {
  defineCadastreSource,
  type CadastreSource,
  type CadastreSourceDefinition,
} from '../cadastre-source';

function defineRegisterSource(
  register: 'C' | 'E',
  typeName: string,
  definition: Pick<CadastreSourceDefinition, 'id' | 'defaultUrl' | 'checkPoint'>,
): CadastreSource {
  const layer = defineWfsLayer({ typeName, dialect: 'geoserver', cqlGeometryName: 'geometry' });
  return defineCadastreSource({
    ...definition,
    countryCode: 'SK',
    layer,
    createIdRequest: (identifier) =>
      identifier.endsWith(register)
        ? layer.createFilterRequest({ nationalCadastralReference: identifier })
        : null,
    readAttributes: (properties) => ({
      inspireId: properties.nationalCadastralReference,
      registeredAreaM2: parseArea(properties['areaValue.value']),
      dataDate: parseDate(properties.validFrom),
    }),
  });
}

/** Register C has the boundaries on the ground, and register E older ownership parcels. */
export const slovakSources = [
  defineRegisterSource('C', 'cp:CP.CadastralParcel', {
    id: 'sk-register-c',
    defaultUrl: 'https://inspirews.skgeodesy.sk/geoserver/cp/ows',
    checkPoint: { lat: 48.1405, lon: 17.1183 },
  }),
  defineRegisterSource('E', 'cp_uo:CP.CadastralParcelUO', {
    id: 'sk-register-e',
    defaultUrl: 'https://inspirews.skgeodesy.sk/geoserver/cp_uo/ows',
    checkPoint: { lat: 49.1794, lon: 19.3161 },
  }),
];
