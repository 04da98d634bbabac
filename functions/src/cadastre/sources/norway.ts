import type { FeatureRequest } from '../../protocols/feature-query';
import { defineWfsLayer, GET_FEATURE_QUERY } from '../../protocols/wfs';
import { joinValues, parseArea, parseDate } from '../attribute-values';
import { defineCadastreSource } from '../cadastre-source';

const TYPE_NAME = 'app:Teig';
const PROPERTY_API_URL = 'https://api.kartverket.no/eiendom/v1';
const ETRS89_EPSG_CODE = 4258;

function createReferenceRequest(identifier: string): FeatureRequest {
  return { query: { matrikkelnummer: identifier, omrade: true, utkoordsys: ETRS89_EPSG_CODE } };
}

/** A parcel is one piece of land (teig). A written reference finds every piece of the property. */
export const norwegianSource = defineCadastreSource({
  id: 'no-kartverket',
  countryCode: 'NO',
  defaultUrl: 'https://wfs.geonorge.no/skwms1/wfs.matrikkelen-eiendomskart-teig',
  checkPoint: { lat: 60.40142, lon: 5.32411 },
  layer: defineWfsLayer({ typeName: TYPE_NAME }),
  createIdRequest: (identifier) =>
    identifier.includes('-')
      ? null
      : { query: { ...GET_FEATURE_QUERY, typeNames: TYPE_NAME, resourceId: `teig.${identifier}` } },
  geocoder: {
    source: {
      id: 'no-kartverket-references',
      defaultUrl: `${PROPERTY_API_URL}/geokoding`,
    },
    createRequest: createReferenceRequest,
  },
  // `lagretBeregnetAreal` is the area that the register stores, measured in the local UTM zone.
  readAttributes: (properties) => ({
    inspireId: properties.teigId,
    nationalReference: joinValues([properties.kommunenummer, properties.matrikkelnummerTekst], '-'),
    locality: properties.kommunenavn,
    registeredAreaM2: parseArea(properties.lagretBeregnetAreal),
    dataDate: parseDate(properties.oppdateringsdato),
  }),
});

/** The same parcels, without their area, for when the WFS fails. Only the WFS has a box query. */
export const norwegianFallbackSource = defineCadastreSource({
  id: 'no-kartverket-points',
  countryCode: 'NO',
  defaultUrl: PROPERTY_API_URL,
  checkPoint: norwegianSource.checkPoint,
  layer: norwegianSource.layer,
  layerSource: norwegianSource,
  createPointRequest: ({ lat, lon }) => ({
    path: '/punkt/omrader',
    query: {
      ost: lon,
      nord: lat,
      koordsys: ETRS89_EPSG_CODE,
      utkoordsys: ETRS89_EPSG_CODE,
      radius: 1,
    },
  }),
  createIdRequest: (identifier) =>
    identifier.includes('-') ? { ...createReferenceRequest(identifier), path: '/geokoding' } : null,
  readAttributes: (properties) =>
    properties.objekttype === 'Teig'
      ? {
          inspireId: properties.lokalid,
          nationalReference: joinValues(
            [properties.kommunenummer, properties.matrikkelnummertekst],
            '-',
          ),
          dataDate: parseDate(properties.oppdateringsdato),
        }
      : null,
});
