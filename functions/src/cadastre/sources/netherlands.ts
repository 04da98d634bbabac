import { WGS84_EPSG_CODE } from '../../../../src/domain/formats/crs-name';
import { defineOgcFeaturesLayer } from '../../protocols/ogc-features';
import { defineWfsLayer } from '../../protocols/wfs';
import { joinValues, parseArea, parseDate } from '../attribute-values';
import { defineCadastreSource } from '../cadastre-source';

const EPSG_CODE = 28992;
const layer = defineOgcFeaturesLayer(EPSG_CODE);
const wfsLayer = defineWfsLayer({
  typeName: 'kadastralekaart:Perceel',
  outputEpsgCode: WGS84_EPSG_CODE,
});

export const dutchSource = defineCadastreSource({
  id: 'nl-kadaster',
  countryCode: 'NL',
  defaultUrl: 'https://api.pdok.nl/kadaster/brk-kadastrale-kaart/ogc/v1/collections/perceel/items',
  checkPoint: { lat: 51.55582, lon: 4.10538 },
  gridEpsgCode: EPSG_CODE,
  layer,
  createIdRequest: (identifier) =>
    identifier.includes(' ')
      ? null
      : layer.createFilterRequest({ identificatie_lokaal_id: identifier }),
  // Only the WFS can search for the written reference.
  geocoder: {
    source: {
      id: 'nl-kadaster-references',
      defaultUrl: 'https://service.pdok.nl/kadaster/kadastralekaart/wfs/v5_0',
    },
    createRequest(identifier) {
      const [municipality, section, number] = identifier.split(' ');
      return wfsLayer.createFilterRequest({
        AKRKadastraleGemeenteCodeWaarde: municipality,
        sectie: section,
        perceelnummer: number,
      });
    },
  },
  readAttributes: (properties) => ({
    inspireId: properties.identificatie_lokaal_id,
    nationalReference: joinValues(
      [properties.akr_kadastrale_gemeente_code_waarde, properties.sectie, properties.perceelnummer],
      ' ',
    ),
    locality: properties.kadastrale_gemeente_waarde,
    registeredAreaM2: parseArea(properties.kadastrale_grootte_waarde),
    dataDate: parseDate(properties.begin_geldigheid),
  }),
});
