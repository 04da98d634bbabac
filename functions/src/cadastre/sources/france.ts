import { WGS84_EPSG_CODE } from '../../../../src/domain/formats/crs-name';
import { createBoxPolygon } from '../../../../src/domain/formats/polygon-geometry';
import { PAGE_SIZE } from '../../protocols/feature-query';
import { parseArea } from '../attribute-values';
import { defineCadastreSource } from '../cadastre-source';

/** In Paris, Lyon and Marseille an identifier starts with the arrondissement, not the commune. */
const CITY_CODES = [
  { arrondissementPrefix: '751', communeCode: '75056' },
  { arrondissementPrefix: '6938', communeCode: '69123' },
  { arrondissementPrefix: '132', communeCode: '13055' },
];
const DEFAULT_PREFIX = '000';

function splitIdentifier(
  identifier: string,
): Record<'commune' | 'prefix' | 'section' | 'number', string> {
  return {
    commune: identifier.slice(0, 5),
    prefix: identifier.slice(5, 8),
    section: identifier.slice(8, 10),
    number: identifier.slice(10),
  };
}

function formatReference(identifier: string): string {
  const { commune, prefix, section, number } = splitIdentifier(identifier);
  const district = prefix === DEFAULT_PREFIX ? commune : `${commune} ${prefix}`;
  return `${district} ${section.replace(/^0/, '')} ${Number(number)}`;
}

export const frenchSource = defineCadastreSource({
  id: 'fr-ign',
  countryCode: 'FR',
  defaultUrl: 'https://apicarto.ign.fr/api/cadastre/parcelle',
  checkPoint: { lat: 48.84857, lon: 2.35514 },
  layer: {
    boxEpsgCode: WGS84_EPSG_CODE,
    createBoxRequest: (box) => ({
      query: { geom: JSON.stringify(createBoxPolygon(box)), _limit: PAGE_SIZE },
      paging: { offsetParameter: '_start', pageSize: PAGE_SIZE },
    }),
  },
  createIdRequest(identifier) {
    const { commune, prefix, section, number } = splitIdentifier(identifier);
    const city = CITY_CODES.find(({ arrondissementPrefix }) =>
      commune.startsWith(arrondissementPrefix),
    );
    return {
      query: {
        code_insee: city?.communeCode ?? commune,
        ...(city ? { code_arr: commune.slice(2) } : { com_abs: prefix }),
        section,
        numero: number,
      },
    };
  },
  readAttributes: ({ idu, nom_com, contenance }) => ({
    inspireId: idu,
    nationalReference: idu && formatReference(idu),
    locality: nom_com,
    registeredAreaM2: parseArea(contenance),
  }),
});
