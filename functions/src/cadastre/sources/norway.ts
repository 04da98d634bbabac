import { defineWfsLayer, GET_FEATURE_QUERY } from '../../protocols/wfs';
import { joinValues, parseArea, parseDate } from '../attribute-values';
import { defineCadastreSource } from '../cadastre-source';

const TYPE_NAME = 'app:Teig';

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
      defaultUrl: 'https://api.kartverket.no/eiendom/v1/geokoding',
    },
    createRequest: (identifier) => ({
      query: { matrikkelnummer: identifier, omrade: true, utkoordsys: 4258 },
    }),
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
