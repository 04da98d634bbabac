import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { planningSources } from '../../../functions/src/land/planning-sources';
import { getReferencePath } from '../../support/reference-data';

function readRecording(relativePath) {
  return readFile(getReferencePath(`search-and-constraints/${relativePath}`), 'utf8');
}

/** Passes `body` through every layer of the service, of which only one may recognise it. */
function parseWithService(sourceId, body) {
  return planningSources
    .filter(({ id }) => id === sourceId)
    .flatMap((source) => source.parseResponse(body))
    .map(({ kind, name }) => `${kind}: ${name}`);
}

// prettier-ignore
test.each([
  ['constraints/GB/entity-empty.json', 'gb-eng-planning', []],
  ['constraints/GB/entity-point-farmland.json', 'gb-eng-planning', ['agricultural-grade: Grade 3']],
  ['constraints/GB/entity-point-duplicates-2022.json', 'gb-eng-planning', [
    'conservation-area: Canterbury City',
    'article-4-direction: BLACKFRIARS STREET 28,29,30, KING STREET 10 TO 15, MILL LANE 19,20',
    'article-4-direction: Canterbury and surrounding area',
  ]],
  ['constraints/GB/entity-point-westminster.json', 'gb-eng-planning', [
    'agricultural-grade: Urban',
    'conservation-area: Trafalgar Square',
    'article-4-direction: Article 4 Basement Development Permitted Rights Removed',
    'article-4-direction: Article 4 Direction Class E To C3 In Central Activities Zone',
  ]],
  ['constraints/FR/gpu-zone-urba-agricultural.geojson', 'fr-zoning', ['zoning: A : Zone agricole']],
  ['constraints/FR/gpu-secteur-cc.geojson', 'fr-zoning', ['zoning: Secteur ouvert à la construction (C / Ci)']],
  ['constraints/FR/gpu-municipality-rnu.geojson', 'fr-zoning', ["zoning: Règlement national d'urbanisme (RNU)"]],
  ['constraints/FR/gpu-assiette-sup-s.geojson', 'fr-zoning', ["public-easement: Site Inscrit - L'ensemble formé par le plan de Gordes (AC2)"]],
  ['constraints/FR/gpu-document-empty.geojson', 'fr-zoning', []],
  ['land-use/FR/rpg-v2-point.geojson', 'fr-crops', ['declared-crop: Blé tendre (BTH, 2024)']],
  ['land-use/ES/sigpac-recinfobypoint.json', 'es-sigpac', ['land-use: Tierras arables (TA)']],
  ['land-use/ES/sigpac-recinfoparc.json', 'es-sigpac', ['land-use: Tierras arables (TA)']],
])('reads %s', async (relativePath, sourceId, expectedConstraints) => {
  expect(parseWithService(sourceId, await readRecording(relativePath))).toEqual(expectedConstraints);
});

test('reads eight listed buildings with their grades', async () => {
  const body = await readRecording('constraints/GB/entity-polygon-listed-buildings.json');

  const buildings = parseWithService('gb-eng-planning', body).filter((text) =>
    text.startsWith('listed-building'),
  );

  expect(buildings).toHaveLength(8);
  expect(buildings[0]).toBe('listed-building: CHURCH OF ST MARY MAGDALENE (Grade II*)');
});

test('has a name for every SIGPAC land use code', async () => {
  const { codigos } = JSON.parse(await readRecording('land-use/ES/sigpac-use-codes.json'));
  const [enclosure] = JSON.parse(await readRecording('land-use/ES/sigpac-recinfoparc.json'));
  const body = JSON.stringify(codigos.map(({ codigo }) => ({ ...enclosure, uso_sigpac: codigo })));

  expect(parseWithService('es-sigpac', body)).toEqual(
    codigos.map(({ codigo }) => expect.stringContaining(` (${codigo})`)),
  );
});
