import { defineWfsLayer } from '../../protocols/wfs';
import { defineCadastreSource } from '../cadastre-source';

/** No ID query is known to work. */
export const italianSource = defineCadastreSource({
  id: 'it-entrate',
  countryCode: 'IT',
  defaultUrl: 'https://wfs.cartografia.agenziaentrate.gov.it/inspire/wfs/owfs01.php',
  checkPoint: { lat: 41.89946, lon: 12.48328 },
  layer: defineWfsLayer({ typeName: 'CP:CadastralParcel', boxEpsgCode: 6706 }),
  // A box of more than about 0.017° is always empty.
  maxBoxSizeDeg: 0.015,
  hasFalseEmptyResults: true,
  readAttributes: (properties) => ({
    inspireId: properties.INSPIREID_LOCALID,
    nationalReference: properties.NATIONALCADASTRALREFERENCE,
  }),
});
