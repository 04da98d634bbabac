import { defineArcgisLayer } from '../../protocols/arcgis';
import { parseArea, parseDate } from '../attribute-values';
import { defineCadastreSource } from '../cadastre-source';

const SQUARE_METRES_PER_HECTARE = 10_000;
const layer = defineArcgisLayer(3346);

/** The INSPIRE WFS is not used, because its terms allow only non-commercial use. */
export const lithuanianSource = defineCadastreSource({
  id: 'lt-registru-centras',
  countryCode: 'LT',
  defaultUrl: 'https://osp-sdg.stat.gov.lt/arcgis/rest/services/ntr_sklypai/FeatureServer/0',
  checkPoint: { lat: 54.68472, lon: 25.27213 },
  layer,
  createIdRequest: (identifier) =>
    layer.createFilterRequest(
      identifier.includes('/') ? { kadastro_nr: identifier } : { unikalus_nr: identifier },
    ),
  readAttributes: (properties) => ({
    inspireId: properties.unikalus_nr,
    nationalReference: properties.kadastro_nr,
    locality: properties.sav_pavad,
    registeredAreaM2: parseArea(properties.skl_plotas, SQUARE_METRES_PER_HECTARE),
    landUse: properties.pask_tipas_pavad,
    dataDate: parseDate(properties.ntr_duom_data),
  }),
});
