import { execFile } from 'node:child_process';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createGeoJson, createSquareRing } from '../../support/cadastre-fixtures';
import { startSourceServer } from '../../support/functions/source-server';

const BODIES = {
  'ie-tailte': createGeoJson([[{ SP_ID: 1_000_001 }, createSquareRing([-8, 53], 0.001)]]),
  'lv-vzd': createGeoJson([]),
};

let sources;
beforeAll(async () => {
  sources = await startSourceServer(
    ({ sourceId }) => BODIES[sourceId] && { body: BODIES[sourceId] },
  );
});
afterAll(() => sources.stop());

/** The environment has no other source URL, so every request goes to the loopback server. */
function runCheckSources(...idPrefixes) {
  const env = { PATH: process.env.PATH, ...sources.environment };
  return new Promise((resolve) => {
    execFile('tsx', ['scripts/check-sources.ts', ...idPrefixes], { env }, (error, stdout) =>
      resolve({ exitCode: error?.code ?? 0, stdout }),
    );
  });
}

it('succeeds when every selected source answers', async () => {
  expect(await runCheckSources('ie-tailte')).toEqual({
    exitCode: 0,
    stdout: expect.stringMatching(
      /ie-tailte +ok .* parcel 1000001 in EPSG:2157\n1 of 1 sources passed/,
    ),
  });
});

it('fails with a row and a cause for each kind of source', async () => {
  const { exitCode, stdout } = await runCheckSources();

  expect(exitCode).toBe(1);
  expect(stdout).toMatch(/lv-vzd +FAILED .*parcelCount=0/);
  for (const sourceId of [
    'ro-ancpi',
    'pl-gugik-wfs',
    'fr-orthophoto',
    'ee-land-values',
    'gb-postcodes',
  ]) {
    expect(stdout).toMatch(new RegExp(`${sourceId} +FAILED .*status=503`));
  }
});
