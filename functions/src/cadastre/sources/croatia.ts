import { defineWfsLayer } from '../../protocols/wfs';
import { joinValues } from '../attribute-values';
import { defineCadastreSource } from '../cadastre-source';

const layer = defineWfsLayer({ typeName: 'cp_wms:CP.CadastralParcel', dialect: 'geoserver' });

export const croatianSource = defineCadastreSource({
  id: 'hr-dgu',
  countryCode: 'HR',
  defaultUrl: 'https://api.uredjenazemlja.hr/services/inspire/cp_wms/wfs',
  checkPoint: { lat: 45.81302, lon: 15.97736 },
  layer,
  createIdRequest(identifier) {
    const [code, number] = identifier.split(' ');
    return layer.createFilterRequest(
      number ? { MATICNI_BROJ_KO: Number(code), BROJ_CESTICE: number } : { ID: Number(code) },
    );
  },
  readAttributes: (properties) => ({
    inspireId: properties.ID,
    nationalReference: joinValues([properties.MATICNI_BROJ_KO, properties.BROJ_CESTICE], ' '),
  }),
});
