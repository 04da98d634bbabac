import { WGS84_EPSG_CODE } from '../../../../src/domain/formats/crs-name';
import { defineWfsLayer } from '../../protocols/wfs';
import { parseArea, parseDate } from '../attribute-values';
import { defineCadastreSource } from '../cadastre-source';

const layer = defineWfsLayer({
  typeName: 'inspire:cadastralparcel',
  dialect: 'geoserver',
  outputEpsgCode: WGS84_EPSG_CODE,
});

export const portugueseSource = defineCadastreSource({
  id: 'pt-dgt',
  countryCode: 'PT',
  defaultUrl: 'https://snicws.dgterritorio.gov.pt/geoserver/inspire/ows',
  checkPoint: { lat: 38.7453, lon: -9.2217 },
  layer,
  createIdRequest: (identifier) =>
    layer.createFilterRequest({ nationalcadastralreference: identifier }),
  readAttributes: (properties) => ({
    inspireId: properties.inspireid,
    nationalReference: properties.label,
    registeredAreaM2: parseArea(properties.areavalue),
    dataDate: parseDate(properties.beginlifespanversion),
  }),
});
