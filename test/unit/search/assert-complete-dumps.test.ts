import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { assertCompleteDumps } from '../../../scripts/gazetteer/assert-complete-dumps';
import { COUNTRIES_BY_GEONAMES_CODE } from '../../../scripts/gazetteer/read-geonames-dump';

let dumpDirectory;

beforeEach(async () => {
  dumpDirectory = await mkdtemp(path.join(tmpdir(), 'geonames-'));
  for (const geonamesCode of COUNTRIES_BY_GEONAMES_CODE.keys()) {
    await writeFile(path.join(dumpDirectory, `${geonamesCode}.txt`), 'row');
  }
});

afterEach(() => rm(dumpDirectory, { recursive: true }));

test('accepts a directory with every dump', () => {
  expect(() => assertCompleteDumps(dumpDirectory)).not.toThrow();
});

test('gives the download address when no directory is configured', () => {
  expect(() => assertCompleteDumps(undefined)).toThrow('https://download.geonames.org/');
});

test('names the dumps that are missing or empty', async () => {
  await rm(path.join(dumpDirectory, 'GB.txt'));
  await writeFile(path.join(dumpDirectory, 'RE.txt'), '');

  expect(() => assertCompleteDumps(dumpDirectory)).toThrow('download GB.zip RE.zip\n');
});
