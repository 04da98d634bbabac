import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { COUNTRY_CODES } from '@/domain/country/country-code';
import { classifySearchText } from '@/domain/search/classify-search-text';
import { DEED_EXAMPLES } from '@/domain/search/search-capabilities';

function listKinds(text, countryCode) {
  return classifySearchText(text, countryCode).map(({ kind }) => kind);
}

function readDeedFields(text, countryCode) {
  const [{ kind, municipality, section, number }] = classifySearchText(text, countryCode);
  return kind === 'deed-reference' ? [municipality, section, number].join('|') : kind;
}

describe('deed references', () => {
  test.each([
    ['FR', 'Bornéville section ZA n° 16', 'Bornéville|ZA|16'],
    ['FR', 'section ZA n°16 à Bornéville.', 'Bornéville|ZA|16'],
    ['FR', 'parcelle cadastrée section ZA numéro 0016, commune de Bornéville', 'Bornéville|ZA|16'],
    ['FR', "la parcelle n° 16 de la section A sur la commune d'Orléans", 'Orléans|A|16'],
    ['FR', 'Commune : Le Mans ; Section : 000 AB ; Numéro : 123', 'Le Mans|AB|123'],
    ['FR', '41000 Blois section N no 7', 'Blois|N|7'],
    ['FR', 'Blois section N 7', 'Blois|N|7'],
    ['FR', 'Colmar section 12 n° 345', 'Colmar|12|345'],
    [
      'FR',
      'lieudit Les Vignes, section ZA16, Saint-Denis-sur-Loire',
      'Saint-Denis-sur-Loire|ZA|16',
    ],
    ['FR', 'section ZA n° 16', '|ZA|16'],
    ['FR', 'Bornéville ZA 16', 'Bornéville|ZA|16'],
    ['FR', 'parcelle ZA n° 16 à Bornéville', 'Bornéville|ZA|16'],
    ['FR', 'ZA n°16, commune de Bornéville (41)', 'Bornéville|ZA|16'],
    ['FR', 'za16', '|ZA|16'],
    ['ES', 'Baeza polígono 12 parcela 45', 'Baeza|12|45'],
    ['ES', 'parcela 45 del polígono 12 de Baeza', 'Baeza|12|45'],
    ['ES', 'Pol. 12, Parc. 45, término municipal de Baeza (Jaén)', 'Baeza|12|45'],
    ['ES', 'finca rústica sita en El Ejido, poligono nº 503 parcela n.º 51', 'El Ejido|503|51'],
    ['ES', 'pol 12 parc 45 A Coruña', 'A Coruña|12|45'],
    ['ES', 'Polígono 12 Parcela 45 EL CERRO. BAEZA (JAÉN)', 'BAEZA|12|45'],
    ['ES', 'Baeza 12/45', 'Baeza|12|45'],
    ['NL', 'gemeente Veere, sectie N, nummer 1411', 'Veere|N|1411'],
    ['NL', "kadastraal bekend gemeente 's-Gravenhage sectie AB nr. 12", "'s-Gravenhage|AB|12"],
    ['NL', 'De Bilt sectie N perceelnummer 1411', 'De Bilt|N|1411'],
    ['NL', 'Veere N 1411', 'Veere|N|1411'],
    ['PL', 'działka nr 12/3, obręb Lipki', 'Lipki||12/3'],
    ['PL', 'gmina Stoczek, obręb 0005 Lipki, dz. ew. nr 12/3', 'Lipki||12/3'],
    ['PL', 'dzialka 12/3 w obrebie Stare Lipki', 'Stare Lipki||12/3'],
    ['PL', 'działka o numerze ewidencyjnym 12/3 w miejscowości Lipki', 'Lipki||12/3'],
    ['PL', 'Lipki 12/3', 'Lipki||12/3'],
    ['PL', '12/3', '||12/3'],
    ['CZ', 'parc. č. 1960/1 v k.ú. Brušperk', 'Brušperk||1960/1'],
    ['CZ', 'pozemek p.č. 1960/1, katastrální území Ústí nad Labem', 'Ústí nad Labem||1960/1'],
    ['CZ', 'parcela č. st. 123, k. ú. Jičín', 'Jičín||st. 123'],
    ['CZ', 'st. p. č. 123 ku Jicin', 'Jicin||st. 123'],
    ['CZ', 'Brušperk 1960/1', 'Brušperk||1960/1'],
    ['CZ', 'Brušperk st. 12', 'Brušperk||st. 12'],
    ['DE', 'Gemarkung Engelsdorf, Flur 3, Flurstück 166/17', 'Engelsdorf|3|166/17'],
    ['IT', 'Comune di Roma, foglio 487, particella 1', 'Roma|487|1'],
    ['NO', 'gnr. 167 bnr. 714, Bergen kommune', 'Bergen|167|714'],
    ['SI', 'parc. št. 2468/4 k.o. Ajdovščina', 'Ajdovščina||2468/4'],
    ['HR', 'k.č.br. 2379 k.o. Centar', 'Centar||2379'],
    ['SK', 'parcela registra C č. 9179/3 k.ú. Nivy', 'Nivy||9179/3'],
    ['IE', 'Folio DN12345F', '||DN12345F'],
    ['CH', 'Parzelle Nr. 1260 in Moudon', 'Moudon||1260'],
  ])('reads %s %j', (countryCode, text, expectedFields) => {
    expect(readDeedFields(text, countryCode)).toBe(expectedFields);
  });

  test.each(Object.entries(DEED_EXAMPLES))('reads the example of %s', (countryCode, example) => {
    expect(listKinds(example, countryCode)).toEqual(['deed-reference']);
  });

  test('keeps the other place names as regions', () => {
    const [reading] = classifySearchText('działka 12/3, obręb Lipki, gm. Stoczek', 'PL');

    expect(reading.regions).toEqual(['Stoczek']);
  });

  test.each([
    ['FR', 'commune 41999 section ZA n° 16', '41999000ZA0016'],
    ['DE', 'Gemarkung 053441 Flur 21 Flurstück 139', '053441-21-139'],
  ])('reads a %s wording with a code as an identifier', (countryCode, text, identifier) => {
    expect(classifySearchText(text, countryCode)).toEqual([{ kind: 'parcel-id', identifier }]);
  });
});

test.each([
  ['GB', 'TGL123456', ['title-number']],
  ['GB', 'Title No. tgl 123456', ['title-number']],
  ['GB', 'SY123456', ['coordinate', 'title-number']],
  ['GB', 'TQ 300 800', ['coordinate']],
  ['GB', 'INSPIRE ID 37380962', ['parcel-id']],
  ['GB', 'SE24', ['text']],
  ['GB', '42 Dulwich Road, SE24 0PA', ['text']],
  ['FR', '12 rue de la Paix Blois', ['text']],
  ['FR', '12 avenue du Parc 41000 Blois', ['text']],
  ['NL', '1012 RJ 147', ['text']],
  ['CZ', 'Brušperk č.p. 12', ['text']],
  ['PL', 'ul. Marszałkowska 1', ['text']],
  ['PL', 'Warszawa, Marszałkowska 1', ['text']],
  ['ES', 'Polígono Industrial Sur, parcela 12, Baeza', ['deed-reference', 'text']],
  ['PL', 'Lipki 12', ['deed-reference', 'text']],
  ['GB', 'https://maps.example/x8Yq2', []],
  ['GB', 'a'.repeat(201), []],
])('classifies %s %j as %j', (countryCode, text, expectedKinds) => {
  expect(listKinds(text, countryCode)).toEqual(expectedKinds);
});

test('returns a reading for any sequence of deed words', () => {
  const word = fc.constantFrom(
    ...'section ZA n° 16 12/3 , parc. č. st. obręb Lipki de ('.split(' '),
  );
  const words = fc.array(word, { minLength: 1, maxLength: 20 });
  fc.assert(
    fc.property(words, fc.constantFrom(...COUNTRY_CODES), (textWords, countryCode) => {
      expect(classifySearchText(textWords.join(' '), countryCode)).not.toEqual([]);
    }),
  );
});
