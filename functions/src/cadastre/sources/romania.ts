import { defineArcgisLayer } from '../../protocols/arcgis';
import { defineCadastreSource } from '../cadastre-source';

const layer = defineArcgisLayer(3844);

/** Last reported offline in October 2026. `SOURCE_URL_RO_ANCPI` replaces the URL. */
export const romanianSource = defineCadastreSource({
  id: 'ro-ancpi',
  countryCode: 'RO',
  defaultUrl: 'https://geoportal.ancpi.ro/maps/rest/services/imobile/Imobile/MapServer/1',
  checkPoint: { lat: 46.7712, lon: 23.5897 },
  // HTTP 502 is frequent.
  retryCount: 1,
  layer,
  createIdRequest: (identifier) => layer.createFilterRequest({ INSPIRE_ID: identifier }),
  readAttributes: (properties) => ({ inspireId: properties.INSPIRE_ID }),
});
