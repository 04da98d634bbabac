import { describe, expect, it } from 'vitest';
import { createOutline } from '@/domain/geodesy/create-outline';
import { findLabelPoint } from '@/domain/geometry/interior-point';
import { measureOutline } from '@/domain/geometry/measure-outline';
import { normalizeParcelIdentifier } from '@/domain/parcel/parcel-identifiers';
import { cadastreSources } from '../../../functions/src/cadastre/sources';
import { startCadastreServers } from '../../support/functions/cadastre-servers';
import {
  requestParcelAtPoint,
  requestParcelById,
  requestParcelSearch,
} from '../../support/functions/parcel-requests';
import { readGridFile } from '../../support/grid-files';
import { EMPTY_RECORDINGS, ERROR_RECORDINGS, PARCEL_RECORDINGS, readRecording } from './recordings';

function getSource(sourceId) {
  return cadastreSources.find(({ id }) => id === sourceId);
}

function parseRecording(filePath, sourceId) {
  return getSource(sourceId).parseResponse(readRecording(filePath));
}

function createFirstOutline(filePath, sourceId) {
  const [{ geometry, epsgCode }] = parseRecording(filePath, sourceId);
  return createOutline(
    { countryCode: getSource(sourceId).countryCode, geometry, sourceEpsgCode: epsgCode },
    readGridFile,
  );
}

/** Each source in `filePathsBySourceId` answers with its file and HTTP 200. All others fail. */
async function createReplayClient(filePathsBySourceId) {
  const { client } = await startCadastreServers(({ sourceId }) => {
    const filePath = filePathsBySourceId[sourceId];
    return filePath && { body: readRecording(filePath) };
  });
  return client;
}

describe.each(PARCEL_RECORDINGS)('%s', (filePath, sourceId, expectedCount, expectedFields) => {
  it('has the recorded number of parcels', () => {
    expect(parseRecording(filePath, sourceId)).toHaveLength(expectedCount);
  });

  it('has only identifiers that the search recognises', () => {
    const { countryCode } = getSource(sourceId);
    const identifiers = parseRecording(filePath, sourceId).flatMap(
      ({ inspireId, nationalReference = inspireId }) => [inspireId, nationalReference],
    );

    expect(identifiers.filter((text) => !normalizeParcelIdentifier(text, countryCode))).toEqual([]);
  });

  it('opens by a tap inside its first parcel', async () => {
    const client = await createReplayClient({ [sourceId]: filePath });
    const { geometry } = await createFirstOutline(filePath, sourceId);

    expect(await requestParcelAtPoint(client, findLabelPoint(geometry))).toMatchObject({
      parcel: { sourceId, ...expectedFields },
    });
  });
});

it.each(EMPTY_RECORDINGS)('%s is an empty result', (filePath, sourceId) => {
  expect(parseRecording(filePath, sourceId)).toEqual([]);
});

it.each(ERROR_RECORDINGS)('%s makes the source unavailable', async (filePath, sourceId) => {
  const client = await createReplayClient({ [sourceId]: filePath });

  const { error } = await requestParcelAtPoint(client, getSource(sourceId).checkPoint);

  expect(error).toMatchObject({
    code: 'source-unavailable',
    message: expect.stringContaining(sourceId),
  });
});

it.each([
  ['BE/federal-arcgis-brussels.json', 'be-finance', 108.38],
  ['CZ/ruian-arcgis-prague.json', 'cz-ruian', 308.38],
  ['ES/wfs-neighbours-rural-duplicates.gml', 'es-catastro', 75_743],
  ['IE/arcgis-bbox-dublin.json', 'ie-tailte', 459.6],
  ['LU/wfs-default-crs.geojson', 'lu-act', 3206.49],
  ['NO/wfs-bbox-bergen.gml', 'no-kartverket', 809.3],
])('%s has the area that its publisher computed', async (filePath, sourceId, expectedAreaM2) => {
  expect(measureOutline(await createFirstOutline(filePath, sourceId)).areaM2).toBeCloseTo(
    expectedAreaM2,
    0,
  );
});

it.each([
  ['GB/ros-getfeatureinfo-edinburgh.geojson', [325_902.3, 674_005.05]],
  ['GB/ros-getfeatureinfo-inverness.geojson', [266_681.79, 845_253.83]],
])('%s starts at its registered grid position', async (filePath, expectedPosition) => {
  const { nationalGeometry } = await createFirstOutline(filePath, 'gb-ros');

  expect(nationalGeometry.coordinates[0][0][0]).toEqual(
    expectedPosition.map((value) => expect.closeTo(value, 2)),
  );
});

// These cadastres record whole centimetres, which another datum transformation would not recover.
it.each([
  ['FR/apicarto-chaumont.geojson', 'fr-ign'],
  ['FR/apicarto-point-reunion.geojson', 'fr-ign'],
])('the degrees of %s convert back to whole centimetres', async (filePath, sourceId) => {
  const values = (await createFirstOutline(filePath, sourceId)).nationalGeometry.coordinates.flat(
    3,
  );

  const errorsM = values.map((value) => Math.abs(value - Math.round(value * 100) / 100));
  expect(Math.max(...errorsM)).toBeLessThan(0.0015);
});

it.each([
  ['CH 9599 8377 9505', 'ch-swisstopo', 'CH/geoadmin-find-egrid.json'],
  ['645834 844/7', 'cz-cuzk', 'CZ/wfs-getparcel.gml'],
  ['053441-21-139', 'de-nw', 'DE/nrw-wfs-bbox-essen.gml'],
  ['145511 166/17', 'de-sn', 'DE/saxony-wfs-by-number.gml'],
  ['78401:101:7194', 'ee-land-board', 'EE/wfs-by-id-kopli.geojson'],
  ['91-432-1-26', 'fi-nls', 'FI/wfs-bbox-helsinki.gml'],
  ['29158 AW 1', 'fr-ign', 'FR/apicarto-penmarch-aw1.geojson'],
  ['34330528', 'gb-planning-data', 'GB/planning-data-chadhurst-rural.geojson'],
  ['0101/0054:328', 'lt-registru-centras', 'LT/arcgis-by-id.json'],
  ['0100 007 0006', 'lv-vzd', 'LV/wfs-by-code.geojson'],
  ['146510_8.0309.24/35', 'pl-gugik', 'PL/uldk-warsaw-2180.txt'],
  ['657 1587', 'si-gurs', 'SI/wfs-by-number.geojson'],
  ['871541_503.E', 'sk-register-e', 'SK/wfs-register-e.geojson'],
])('a search for "%s" finds one parcel in %s', async (text, sourceId, filePath) => {
  const client = await createReplayClient({ [sourceId]: filePath });

  const { parcels } = await requestParcelSearch(client, getSource(sourceId).countryCode, text);

  expect(parcels).toHaveLength(1);
});

describe('Spain', () => {
  const REFERENCE = { countryCode: 'ES', inspireId: '9398516VK3799G' };

  it('keeps one part of each parcel whose ring is repeated', () => {
    const parcels = parseRecording('ES/wfs-neighbours-rural-duplicates.gml', 'es-catastro');

    expect(parcels.map(({ geometry }) => geometry.coordinates.length)).toEqual(Array(6).fill(1));
  });

  it('excludes the requested parcel from its neighbours', async () => {
    const client = await createReplayClient({ 'es-catastro': 'ES/wfs-neighbours-urban.gml' });

    expect((await requestParcelById(client, REFERENCE)).parcel.neighbourIds).toHaveLength(4);
  });

  it('adds the locality and land use from the second service', async () => {
    const client = await createReplayClient({
      'es-catastro': 'ES/wfs-getparcel.gml',
      'es-catastro-details': 'ES/ovc-land-data-rural.json',
    });

    expect((await requestParcelById(client, REFERENCE)).parcel).toMatchObject({
      locality: 'ALCAZAR DE SAN JUAN',
      landUse: 'Agrario',
    });
  });
});
