import { defineWfsLayer } from '../../protocols/wfs';
import { joinValues, parseArea, parseDate } from '../attribute-values';
import { defineCadastreSource } from '../cadastre-source';

const layer = defineWfsLayer({ typeName: 'SI.GURS.KN:PARCELE', dialect: 'geoserver' });

export const slovenianSource = defineCadastreSource({
  id: 'si-gurs',
  countryCode: 'SI',
  defaultUrl: 'https://ipi.eprostor.gov.si/wfs-si-gurs-kn/wfs',
  checkPoint: { lat: 46.55811, lon: 15.643 },
  gridEpsgCode: 3794,
  layer,
  createIdRequest(identifier) {
    const [code, number] = identifier.split(' ');
    return layer.createFilterRequest(
      number ? { KO_ID: Number(code), ST_PARCELE: number } : { EID_PARCELA: code },
    );
  },
  readAttributes: (properties) => ({
    // `FEATUREID` has the same digits as a number, which exceeds the precision of a double.
    inspireId: properties.EID_PARCELA,
    nationalReference: joinValues([properties.KO_ID, properties.ST_PARCELE], ' '),
    locality: properties.NAZIV?.replace(/^\d+ /, ''),
    registeredAreaM2: parseArea(properties.POVRSINA),
    dataDate: parseDate(properties.DATUM_SYS),
  }),
});
