import { defineWfsLayer } from '../../protocols/wfs';
import { parseArea, parseDate } from '../attribute-values';
import { defineCadastreSource } from '../cadastre-source';

const layer = defineWfsLayer({ typeName: 'kataster:ky_kehtiv', dialect: 'geoserver' });

export const estonianSource = defineCadastreSource({
  id: 'ee-land-board',
  countryCode: 'EE',
  defaultUrl: 'https://gsavalik.envir.ee/geoserver/kataster/ows',
  checkPoint: { lat: 59.43683, lon: 24.74532 },
  gridEpsgCode: 3301,
  layer,
  createIdRequest: (identifier) => layer.createFilterRequest({ tunnus: identifier }),
  readAttributes: (properties) => ({
    inspireId: properties.tunnus,
    locality: properties.ay_nimi ?? properties.ov_nimi,
    registeredAreaM2: parseArea(properties.pindala),
    landUse:
      [properties.siht1, properties.siht2, properties.siht3].filter(Boolean).join(', ') ||
      undefined,
    dataDate: parseDate(properties.muudet),
  }),
});
