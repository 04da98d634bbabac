import { CC_BY, type Credit } from '../licences';

export const ADDRESS_CREDITS: Credit[] = [
  { name: 'Base Adresse Nationale', licence: 'Licence Ouverte 2.0' },
  { name: 'CartoCiudad, IGN', licence: CC_BY },
  { name: 'Digitaal Vlaanderen', licence: 'Modellicentie gratis hergebruik' },
  { name: 'GUGiK', licence: null },
  { name: 'Kadaster, PDOK', licence: 'CC0' },
  { name: 'Kartverket', licence: CC_BY },
  { name: 'Maa- ja Ruumiamet', licence: null },
  { name: 'Register adries, Ministerstvo vnútra SR', licence: CC_BY },
  { name: 'swisstopo', licence: null },
];
