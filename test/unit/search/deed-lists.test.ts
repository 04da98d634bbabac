import { expect, test } from 'vitest';
import {
  classifySearchText,
  formatParcelReading,
  listParcelReadings,
} from '@/domain/search/classify-search-text';

function readParcels(text, countryCode) {
  return listParcelReadings(classifySearchText(text, countryCode), countryCode);
}

/** `<municipalities>: <numbers>`, with an ellipsis if the text names further parcels. */
function describeParcels(text, countryCode) {
  const readings = readParcels(text, countryCode);
  const municipalities = new Set(readings.map(({ municipality }) => municipality));
  const suffix = readings.some(({ isPartial }) => isPartial) ? ' …' : '';
  return `${[...municipalities].join()}: ${readings.map(formatParcelReading).join(', ')}${suffix}`;
}

test.each([
  ['FR', 'Blois section ZA n° 16, 17 et 18', 'Blois: ZA 16, ZA 17, ZA 18'],
  ['FR', 'les parcelles cadastrées section ZA n°s 16 et 0017 à Blois.', 'Blois: ZA 16, ZA 17'],
  ['FR', 'Blois section ZA n° 16, n° 17 et section B n° 3, 4', 'Blois: ZA 16, ZA 17, B 3, B 4'],
  ['FR', 'parcelles nos 16 et 17 de la section A, commune de Blois', 'Blois: A 16, A 17'],
  ['FR', 'Blois ZA 16, A 20, N 4 et ZB3', 'Blois: ZA 16, A 20, N 4, ZB 3'],
  ['FR', 'blois section za 16 17 16', 'blois: ZA 16, ZA 17'],
  ['ES', 'Baeza polígono 12 parcelas 45, 46 y 50', 'Baeza: 12 45, 12 46, 12 50'],
  ['ES', 'Baeza, Pol. 12, Parc. 12; Pol. 13, Parc. 7', 'Baeza: 12 12, 13 7'],
  [
    'ES',
    'parcelas 45 y 46 del polígono 12 y parcela 7 del polígono 13 de Baeza',
    'Baeza: 12 45, 12 46, 13 7',
  ],
  ['ES', 'Baeza polígono 12/45 y 46', 'Baeza: 12 45, 12 46'],
  ['ES', 'Baeza 12/45, 46', 'Baeza: 12 45, 12 46'],
  ['NL', 'gemeente Veere, sectie N, nummers 1411, 1412 en 1413', 'Veere: N 1411, N 1412, N 1413'],
  ['NL', 'Veere N 1411 en 1412', 'Veere: N 1411, N 1412'],
  ['PL', 'działki nr 12/3, 12/4 i 13, obręb Lipki', 'Lipki: 12/3, 12/4, 13'],
  ['PL', 'obręb Lipki, dz. nr 12/3 oraz dz. nr 14', 'Lipki: 12/3, 14'],
  ['PL', 'dz. 12/3 o pow. 0,5 ha i 14 o pow. 1 ha, obręb Lipki', 'Lipki: 12/3, 14'],
  ['NL', 'sectie N nummers 1411, 1412 De Bilt', 'De Bilt: N 1411, N 1412'],
  ['PL', 'Lipki 12/3,12/4', 'Lipki: 12/3, 12/4'],
  [
    'CZ',
    'pozemky parc. č. 1960/1, st. 12 a 1970 v k.ú. Brušperk',
    'Brušperk: 1960/1, st. 12, 1970',
  ],
  ['CZ', 'p.č. st. 12 a p.č. 1960/1, k.ú. Brušperk', 'Brušperk: st. 12, 1960/1'],
  ['DE', 'Gemarkung 053441 Flur 21 Flurstücke 139 und 140', ': 053441-21-139, 053441-21-140'],
])('reads each parcel of %s %j', (countryCode, text, expectedParcels) => {
  expect(describeParcels(text, countryCode)).toBe(expectedParcels);
});

test.each([
  ['FR', 'section ZA n° 16 à 18 à Blois', 'Blois: ZA 16, ZA 17, ZA 18'],
  ['ES', 'Baeza polígono 12 parcelas 45 a 47', 'Baeza: 12 45, 12 46, 12 47'],
  ['FR', 'Blois ZA 16-18', 'Blois: ZA 16, ZA 17, ZA 18'],
  ['FR', 'section ZA n° 3, 16–17 à Blois', 'Blois: ZA 3, ZA 16, ZA 17'],
  ['ES', 'Baeza polígono 12 parcelas 45-47', 'Baeza: 12 45, 12 46, 12 47'],
  ['PL', 'działki 12/3-12/5, obręb Lipki', 'Lipki: 12/3, 12/4, 12/5'],
  ['NL', 'Veere N 1411 t/m 1413', 'Veere: N 1411, N 1412, N 1413'],
  ['CZ', 'parc. č. 1960/1 až 1960/3, k.ú. Brušperk', 'Brušperk: 1960/1, 1960/2, 1960/3'],
])('expands the range of %s %j', (countryCode, text, expectedParcels) => {
  expect(describeParcels(text, countryCode)).toBe(expectedParcels);
});

test.each([
  ['FR', 'section ZA n° 16 à 41000 Blois', 'Blois: ZA 16'],
  ['FR', 'Blois section ZA n° 16 (41)', 'Blois: ZA 16'],
  ['FR', 'Blois section ZA n° 16, 2 ha 30 a 15 ca', 'Blois: ZA 16'],
  ['ES', 'polígono 12 parcela 45, 23440 Baeza', 'Baeza: 12 45'],
  ['NL', 'Veere sectie N nummer 1411, 4351 AB', 'Veere: N 1411'],
  ['PL', 'działka nr 12/3, 0,25 ha, 07-104 Lipki', 'Lipki: 12/3'],
  ['PL', 'działka nr 12/3, 41-500 Lipki', 'Lipki: 12/3'],
  ['ES', 'Baeza polígono 12-45', 'Baeza: 12 45'],
  ['FR', 'BLOIS SECTION ZA N° 16, 2 HA 30 A 15 CA', 'BLOIS: ZA 16'],
  ['FR', 'Blois section ZA n° 16, 2ha30a15ca', 'Blois: ZA 16'],
  ['PL', 'obręb 5, działka 12', '5: 12'],
  ['PL', 'obręb 5 działki 12 i 13', '5: 12, 13'],
  ['PL', 'działka 12/3, 0005 Lipki', 'Lipki: 12/3'],
  ['ES', 'Calle Mayor 71 3 2', ': '],
  ['CZ', 'parc. č. 12, 613380', ': 613380-12'],
  ['CZ', 'parc. č. 1960/1, 1 250 m², Brušperk', 'Brušperk: 1960/1'],
  ['CZ', 'parc. č. 1960/1, 739 44 Brušperk', 'Brušperk: 1960/1'],
])(
  'reads no place code, house number or area as a parcel in %s %j',
  (countryCode, text, expectedParcels) => {
    expect(describeParcels(text, countryCode)).toBe(expectedParcels);
  },
);

test.each([
  ['Blois ZA 16 CA 5', 'Blois: ZA 16, CA 5'],
  ['blois za 16 ha 5', 'blois: ZA 16, HA 5'],
  ['Blois ZA 16 A 20 CA 5', 'Blois: ZA 16, A 20, CA 5'],
  ['Blois section 000 CA n° 12', 'Blois: CA 12'],
])('does not take the section of %j for an area unit', (text, expectedParcels) => {
  expect(describeParcels(text, 'FR')).toBe(expectedParcels);
});

test.each([
  ['NL', 'Veere sectie N nummer 1411 en Middelburg sectie A nummer 12'],
  ['FR', 'Blois section ZA n° 16 et Vineuil ZB 3'],
  ['FR', 'Blois section ZA n° 16 lieudit Les Vignes et n° 17'],
  ['ES', 'Baeza parcela 45, polígono 12, parcela 7, polígono 13'],
  ['ES', 'Baeza polígono 12 parcelas 45 (olivar) y 46'],
  ['PL', 'działki nr 12/3 do 14/1, obręb Lipki'],
])('reports that it read only a part of %s %j', (countryCode, text) => {
  expect(readParcels(text, countryCode)[0].isPartial).toBe(true);
});

test.each([
  [10, undefined],
  [11, true],
  [9999, true],
])('reads 10 of %i parcels, with isPartial=%s', (lastNumber, isPartial) => {
  const readings = readParcels(`Blois section ZA n° 1 à ${lastNumber}`, 'FR');

  expect(readings.map((reading) => reading.isPartial)).toEqual(Array(10).fill(isPartial));
});
