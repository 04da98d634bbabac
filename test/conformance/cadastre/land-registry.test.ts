import { spawn } from 'node:child_process';
import { createReadStream, readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { computeBoundary } from '@/domain/geometry/boundary';
import { getCompassPoint } from '@/domain/geometry/compass-point';
import { importTitles } from '../../../functions/src/cadastre/land-registry/import-titles';
import { readTitleFile } from '../../../functions/src/cadastre/land-registry/read-title-file';
import {
  requestParcelAtPoint,
  requestParcelById,
  requestParcelSearch,
} from '../../support/functions/parcel-requests';
import { startTestServer } from '../../support/functions/test-server';
import { createTitle, formatTitleFile, importTitleFile } from '../../support/functions/title-files';
import { getReferencePath } from '../../support/reference-data';

const EXPECTED_TITLE = {
  inspireId: '37380962',
  areaM2: expect.closeTo(87, 0),
  perimeterM: expect.closeTo(41.92, 2),
  neighbourIds: ['37380210', '37385881'],
};

let server;
let firstReport;
beforeAll(async () => {
  server = await startTestServer();
  firstReport = await importRecordedFile('hmlr-lambeth-brockwell-park.gml');
});
afterAll(() => server.stop());

function importRecordedFile(fileName) {
  const openFile = () => createReadStream(getReferencePath(`cadastre/GB/${fileName}`), 'utf8');
  return importTitles(server.firestore, { openFile });
}

async function requestTitle(inspireId) {
  return (await requestParcelById(server.createClient(), { countryCode: 'GB', inspireId })).parcel;
}

describe('Brockwell Park', () => {
  it('imports all 585 titles', () => {
    expect(firstReport).toMatchObject({ titleCount: 585, writtenCount: 585 });
  });

  it('writes nothing on a second import', async () => {
    expect(await importRecordedFile('hmlr-lambeth-brockwell-park.gml')).toMatchObject({
      writtenCount: 0,
      unchangedCount: 585,
      withdrawnCount: 0,
    });
  });

  it('opens title 37380962 by a tap', async () => {
    const { parcel } = await requestParcelAtPoint(server.createClient(), {
      lat: 51.448975,
      lon: -0.100254,
    });

    expect(parcel).toMatchObject(EXPECTED_TITLE);
  });

  it('opens title 37380962 by a search', async () => {
    const { parcels } = await requestParcelSearch(server.createClient(), 'GB', '37380962');

    expect(await requestTitle(parcels[0].inspireId)).toMatchObject(EXPECTED_TITLE);
  });

  it('has 37376235 north-east of 37375732, along 31.8 m', async () => {
    const { relatedParcels } = await requestTitle('37375732');

    const { sharedBoundary } = relatedParcels.find(({ inspireId }) => inspireId === '37376235');
    expect(getCompassPoint(sharedBoundary.bearingDeg)).toBe('ne');
    expect(sharedBoundary.lengthM).toBeCloseTo(31.8, 1);
  });

  it('gives title 37380962 seven corners', async () => {
    expect(computeBoundary(await requestTitle('37380962')).corners).toHaveLength(7);
  });
});

describe('two overlapping titles of Lambeth', () => {
  const INSPIRE_IDS = ['37312383', '37312381'];

  beforeAll(async () => {
    const { stdout } = spawn('xz', [
      '-dc',
      getReferencePath('cadastre/GB/hmlr-lambeth-full.gml.xz'),
    ]);
    const titles = await Readable.from(readTitleFile(stdout.setEncoding('utf8')))
      .filter(({ inspireId }) => INSPIRE_IDS.includes(inspireId))
      .toArray();
    await importTitleFile(server, formatTitleFile(titles), { authorityId: 'overlapping-titles' });
  });

  it.each([INSPIRE_IDS, INSPIRE_IDS.toReversed()])('%s lists %s', async (inspireId, otherId) => {
    expect((await requestTitle(inspireId)).overlappingIds).toContain(otherId);
  });
});

describe('Wales', () => {
  it('imports as another authority', async () => {
    expect(await importRecordedFile('hmlr-vale-of-glamorgan.gml')).toMatchObject({
      writtenCount: 10,
      withdrawnCount: 0,
    });
  });

  it('serves all 4,323 corners of the large Swansea title', async () => {
    const filePath = getReferencePath('cadastre/GB/hmlr-swansea-large-title.geojson');
    const { coordinates } = JSON.parse(readFileSync(filePath, 'utf8')).features[0].geometry;
    await importTitleFile(
      server,
      formatTitleFile([{ ...createTitle(15539075), geometry: { coordinates: [coordinates] } }]),
    );

    expect(computeBoundary(await requestTitle('15539075')).corners).toHaveLength(4323);
  });
});
