import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { computeBoundingBox } from '@/domain/geometry/bounding-box';
import { createStreetSource } from '../../../functions/src/streets/create-street-source';
import { defineStreetSourceCheck } from '../../../functions/src/streets/street-source-check';
import { createUpstreamClient } from '../../../functions/src/upstream/upstream-client';
import { createSourceContext } from '../../support/functions/source-context';
import { SOURCE_FAULTS, startSourceServer } from '../../support/functions/source-server';
import {
  createArea,
  createPoint,
  createRoad,
  createStreetArchive,
  createTestStreetSource,
  listOriginTiles,
  locateBox,
} from '../../support/functions/street-fixtures';

const BOX = locateBox([-100, -100, 100, 100]);
// prettier-ignore
const LINE = [[20, 50], [90, 50]];

function createArchive(roadName) {
  return createStreetArchive({ roads: [createRoad(roadName, LINE)] }, [
    ...listOriginTiles(14),
    ...listOriginTiles(15),
  ]);
}

async function listRoadNames(source, zoom) {
  return (await source.findFeatures('roads', BOX, zoom)).map(({ name }) => name);
}

describe('features in a box', () => {
  test('omits a road of the same tile that lies outside the box', async () => {
    // prettier-ignore
    const farRoad = createRoad('Far Road', [[300, 300], [400, 300]]);
    const source = createTestStreetSource({ roads: [createRoad('High Street', LINE), farRoad] });

    expect(await listRoadNames(source)).toEqual(['High Street']);
  });

  test.each([
    ['a pavement', { kind: 'path', kind_detail: 'sidewalk' }],
    ['a tunnel', { is_tunnel: true }],
  ])('omits %s', async (_description, properties) => {
    const source = createTestStreetSource({ roads: [createRoad('High Street', LINE, properties)] });

    expect(await listRoadNames(source)).toEqual([]);
  });

  test('returns a building that lies in four tiles as one ring', async () => {
    const footprint = [-40, -30, 40, 30];
    const source = createTestStreetSource({ buildings: [createArea(footprint)] });

    const buildings = await source.findFeatures('buildings', BOX);

    expect(buildings.flatMap(({ paths }) => paths).map(computeBoundingBox)).toEqual([
      locateBox(footprint).map((degrees) => expect.closeTo(degrees, 5)),
    ]);
  });

  test('reads a house number', async () => {
    const address = createPoint([50, 50], { kind: 'address', addr_housenumber: '12A' });
    const source = createTestStreetSource({ buildings: [address] });

    expect(await source.findFeatures('houseNumbers', BOX)).toMatchObject([{ number: '12A' }]);
  });

  test.each([
    ['Łódź', 'Lodz', 'Łódź'],
    ['Львів', 'Lviv', 'Lviv'],
  ])('names %s (%s in English) %s', async (name, englishName, expectedName) => {
    const city = createPoint([50, 50], { kind_detail: 'city', name, 'name:en': englishName });
    const source = createTestStreetSource({ places: [city] });

    expect(await source.findFeatures('localities', BOX)).toMatchObject([{ name: expectedName }]);
  });

  test('refuses a box of more than 300 tiles without reading one', async () => {
    const source = createTestStreetSource();

    await expect(source.findFeatures('roads', [-10, 35, 30, 70])).rejects.toMatchObject({
      code: 'request-too-large',
    });
    expect(source.readTiles).toEqual([]);
  });
});

describe('the PMTiles file', async () => {
  const sourceServer = await startSourceServer();
  afterAll(() => sourceServer.stop());

  function serveArchive(archive, etag = '"1"') {
    sourceServer.setHandler(({ headers }) => {
      const [start, end] = headers.range.match(/\d+/g).map(Number);
      return { status: 206, headers: { etag }, body: archive.subarray(start, end + 1) };
    });
  }

  function createSource(environment) {
    return createStreetSource(createSourceContext(sourceServer, environment));
  }

  test('is read with range requests', async () => {
    serveArchive(createArchive('High Street'));

    expect(await listRoadNames(createSource())).toEqual(['High Street']);
  });

  test.each([
    ['path', (filePath) => filePath],
    ['file URL', (filePath) => pathToFileURL(filePath).href],
  ])('is read from a %s', async (_description, formatLocation) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'streets-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const filePath = path.join(directory, 'my town.pmtiles');
    await writeFile(filePath, createArchive('High Street'));

    const source = createSource({ SOURCE_URL_STREETS: formatLocation(filePath) });

    expect(await listRoadNames(source)).toEqual(['High Street']);
  });

  test('is unavailable when the local file does not exist', async () => {
    const source = createSource({ SOURCE_URL_STREETS: 'missing.pmtiles' });

    await expect(listRoadNames(source)).rejects.toMatchObject({ code: 'source-unavailable' });
  });

  test('is unavailable when the server ignores the range', async () => {
    sourceServer.setHandler(() => ({ body: createArchive('High Street') }));

    await expect(listRoadNames(createSource())).rejects.toMatchObject({
      code: 'source-unavailable',
    });
  });

  test.each(SOURCE_FAULTS)('is unavailable with the fault "%s"', async (fault) => {
    sourceServer.setHandler(() => ({ fault }));

    await expect(listRoadNames(createSource({ SOURCE_TIMEOUT_MS: '300' }))).rejects.toMatchObject({
      code: 'source-unavailable',
    });
  });

  test('is read again after its first request failed', async () => {
    const source = createSource();
    sourceServer.setHandler(() => ({ fault: 'error' }));
    await Promise.allSettled([listRoadNames(source)]);

    serveArchive(createArchive('High Street'));

    expect(await listRoadNames(source)).toEqual(['High Street']);
  });

  test('is read with its new directory after it is replaced', async () => {
    const source = createSource();
    serveArchive(createArchive('High Street'));
    await listRoadNames(source, 14);

    serveArchive(createArchive('A Street With A Longer Name'), '"2"');

    expect(await listRoadNames(source, 15)).toEqual(['A Street With A Longer Name']);
  });

  test('fails the source check when it lacks the known street', async () => {
    serveArchive(createArchive('High Street'));
    const context = createSourceContext(sourceServer);

    await expect(
      defineStreetSourceCheck(context).runCheck(createUpstreamClient(context)),
    ).rejects.toThrow('Guernsey Grove');
  });
});
