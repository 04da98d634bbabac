import { WGS84_EPSG_CODE } from '../../../../src/domain/formats/crs-name';
import { defineWfsLayer } from '../../protocols/wfs';
import { parseArea, parseDate } from '../attribute-values';
import { defineCadastreSource } from '../cadastre-source';

const layer = defineWfsLayer({
  typeName: 'vraa:parcel',
  dialect: 'geoserver',
  outputEpsgCode: WGS84_EPSG_CODE,
});

export const latvianSource = defineCadastreSource({
  id: 'lv-vzd',
  countryCode: 'LV',
  defaultUrl: 'https://geolatvija.lv/geoserver/vraa/wfs',
  checkPoint: { lat: 56.94971, lon: 24.10425 },
  layer,
  createIdRequest: (identifier) => layer.createFilterRequest({ code: identifier }),
  readAttributes: (properties) => ({
    inspireId: properties.code,
    registeredAreaM2: parseArea(properties.area),
    landUse: properties.purpose_use,
    dataDate: parseDate(properties.geom_act_d),
  }),
});
