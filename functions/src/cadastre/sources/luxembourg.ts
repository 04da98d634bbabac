import { defineWfsLayer } from '../../protocols/wfs';
import { parseArea } from '../attribute-values';
import { defineCadastreSource } from '../cadastre-source';

// Output has 5 decimals, which in degrees is about 1 m, so the layer's own EPSG:3035 is kept.
const layer = defineWfsLayer({ typeName: 'cp:CP.CadastralParcel', dialect: 'geoserver' });

export const luxembourgishSource = defineCadastreSource({
  id: 'lu-act',
  countryCode: 'LU',
  defaultUrl: 'https://wms.inspire.geoportail.lu/geoserver/wfs',
  checkPoint: { lat: 49.61185, lon: 6.1292 },
  layer,
  createIdRequest: (identifier) =>
    layer.createFilterRequest({ national_cadastral_reference: identifier }),
  readAttributes: (properties) => ({
    inspireId: properties.national_cadastral_reference,
    registeredAreaM2: parseArea(properties.area),
  }),
});
