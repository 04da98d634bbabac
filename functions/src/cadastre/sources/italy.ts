import { defineWfsLayer } from '../../protocols/wfs';
import { defineCadastreSource } from '../cadastre-source';

/** No ID query is known to work. */
export const italianSource = defineCadastreSource({
  id: 'it-entrate',
  countryCode: 'IT',
  defaultUrl: 'https://wfs.cartografia.agenziaentrate.gov.it/inspire/wfs/owfs01.php',
  checkPoint: { lat: 41.89946, lon: 12.48328 },
  layer: defineWfsLayer({ typeName: 'CP:CadastralParcel', boxEpsgCode: 6706 }),
  readAttributes: (properties) => ({
    inspireId: properties.INSPIREID_LOCALID,
    nationalReference: properties.NATIONALCADASTRALREFERENCE,
  }),
});
