import { defineArcgisLayer } from '../../protocols/arcgis';
import { parseDate } from '../attribute-values';
import { defineCadastreSource } from '../cadastre-source';

const layer = defineArcgisLayer();

export const belgianSource = defineCadastreSource({
  id: 'be-finance',
  countryCode: 'BE',
  defaultUrl:
    'https://ccff02.minfin.fgov.be/geoservices/arcgis/rest/services/INSPIRE/CP/MapServer/1',
  checkPoint: { lat: 50.84865, lon: 4.35366 },
  layer,
  createIdRequest: (identifier) => layer.createFilterRequest({ nationalCadastralRef: identifier }),
  // `areaValue` is computed from the outline, so it is not a registered area.
  readAttributes: (properties) => ({
    inspireId: properties.nationalCadastralRef,
    dataDate: parseDate(properties.id_versionId),
  }),
});
