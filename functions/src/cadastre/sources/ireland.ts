import { defineArcgisLayer } from '../../protocols/arcgis';
import { defineCadastreSource } from '../cadastre-source';

const layer = defineArcgisLayer(2157);

/** Freeholds only. The service has no folio numbers. */
export const irishSource = defineCadastreSource({
  id: 'ie-tailte',
  countryCode: 'IE',
  defaultUrl:
    'https://services-eu1.arcgis.com/FH5XCsx8rYXqnjF5/arcgis/rest/services/Cadastral_Parcels_Freehold/FeatureServer/12',
  checkPoint: { lat: 53.3415, lon: -6.25873 },
  layer,
  createIdRequest: (identifier) => layer.createFilterRequest({ SP_ID: Number(identifier) }),
  readAttributes: (properties) => ({ inspireId: properties.SP_ID }),
});
