import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readGazetteerEntries } from '../../../functions/src/search/gazetteer';
import { buildGazetteer } from '../../../scripts/gazetteer/build-gazetteer';

function createDumpRow(name, featureClass, featureCode) {
  return [
    1,
    name,
    name,
    'Upper Hamlet,UHT,uhamuretto',
    51.5,
    -1.5,
    featureClass,
    featureCode,
    'GB',
    '',
    'ENG',
    'K2',
    '',
    '',
    40,
  ].join('\t');
}

let directory;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'gazetteer-'));
  const rows = [
    createDumpRow('Hamlet', 'P', 'PPL'),
    createDumpRow('Abandoned', 'P', 'PPLQ'),
    createDumpRow('Brook', 'H', 'STM'),
    createDumpRow('Oxfordshire', 'A', 'ADM2'),
  ];
  await writeFile(path.join(directory, 'GB.txt'), rows.join('\n'));
  await buildGazetteer(directory, directory);
});

afterAll(() => rm(directory, { recursive: true }));

test('reads the inhabited settlements of a country dump with their region', async () => {
  expect(await readGazetteerEntries(directory, 'GB')).toEqual([
    {
      name: 'Hamlet',
      alternateNames: ['Upper Hamlet'],
      lat: 51.5,
      lon: -1.5,
      population: 40,
      region: 'Oxfordshire',
    },
  ]);
});

test('uses cities500 for a country without a dump', async () => {
  expect((await readGazetteerEntries(directory, 'FR')).map(({ name }) => name)).toContain('Paris');
});
