// Sends inputs far above each limit to the function bundle, in a worker whose heap is capped.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { deflateRawSync, gzipSync, inflateRawSync } from 'node:zlib';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { sendChatMessageEndpoint } from '@/domain/api/chat-endpoints';
import { landDataEndpoint } from '@/domain/api/land-endpoints';
import { searchLocalitiesEndpoint } from '@/domain/api/locality-endpoints';
import { lookupParcelEndpoint, searchParcelsEndpoint } from '@/domain/api/parcel-endpoints';
import {
  createLinkDraftEndpoint,
  publishLinkEndpoint,
  sendEmailReportEndpoint,
  uploadLinkPhotoEndpoint,
} from '@/domain/api/sharing-endpoints';
import { syncEndpoint } from '@/domain/api/sync-endpoints';
import { BYTES_PER_MB, LIMITS } from '@/domain/limits';
import { createSelection } from '@/domain/report/content-selection';
import { SYNC_FORMAT_VERSION } from '@/domain/sync/sync-protocol';
import { FRENCH_DEMO_PARCELS } from '../../../dev/demo/demo-locations';
import { MAX_PROJECT_VERTEX_COUNT } from '../../../functions/src/sync/read-project-content';
import { MAX_EXPANDED_BYTES_PER_REQUEST } from '../../../functions/src/sync/validate-geometry';
import { createOperatorContext } from '../../../scripts/operator-context';
import { grantTestPlan } from '../../support/functions/grant-test-plan';
import {
  createDrawingChange,
  createParcelChange,
  createProjectChange,
} from '../../support/functions/pushed-changes';
import { startSourceServer } from '../../support/functions/source-server';
import { createAccount, createClient } from '../../support/functions/test-client';
import {
  createRectangle,
  createTestDrawingDraft,
  createTestParcel,
  densifyRing,
  SQUARE_S,
} from '../../support/test-parcels';
import { REPORT_SETTINGS } from '../../support/test-reports';

const MAX_HEAP_MB = 256;
const EMPTY_SELECTION = { records: {}, texts: {} };
const PARCEL = await createTestParcel();
const DRAWING = await createTestDrawingDraft();

const sources = await startSourceServer();
const worker = new Worker(path.resolve('test/support/functions/serve-function-bundle.js'), {
  workerData: path.join(process.env.FUNCTIONS_ASSET_DIRECTORY, '../index.js'),
  // The real source adapters, with every URL directed at `sources`.
  env: { ...process.env, ...sources.environment },
  resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
});
afterAll(() => Promise.all([worker.terminate(), sources.stop()]));

const [port] = await once(worker, 'message');
const account = await createAccount();
await grantTestPlan(createOperatorContext(), account.uid);
const client = createClient(`http://127.0.0.1:${port}`, { account });

async function requestBody(endpoint, body) {
  return (await client.callEndpoint(endpoint, body)).body;
}

function pushItems(projectId, changes) {
  return requestBody(syncEndpoint, {
    formatVersion: SYNC_FORMAT_VERSION,
    cursor: Number.MAX_SAFE_INTEGER,
    changes: [createProjectChange(projectId), ...changes],
  });
}

/** Pushes a project of adjoining parcels, and selects them all. */
async function pushSelectedParcels(parcelCount, verticesPerParcel) {
  const projectId = randomUUID();
  const snapshots = await Promise.all(
    Array.from({ length: parcelCount }, (_value, index) =>
      createTestParcel({
        inspireId: String(index),
        ring: densifyRing(
          createRectangle(530_000 + 20 * index, 180_000, 20),
          verticesPerParcel / 4,
        ),
      }),
    ),
  );
  const changes = snapshots.map((snapshot) => createParcelChange(projectId, snapshot));
  await pushItems(projectId, changes);
  const parcels = snapshots.map((snapshot, index) => ({ id: changes[index].record.id, snapshot }));
  return {
    projectId,
    selection: createSelection({ parcels, drawings: [], notes: [], cornerRecords: [], photos: [] }),
  };
}

/** Pushes a new project with `copyCount` copies of an item, whose geometry gets `geometryFields`. */
async function pushProject(createChange, item, { geometryFields, copyCount = 1 } = {}) {
  const projectId = randomUUID();
  const change = createChange(projectId, item);
  const validFields = JSON.parse(inflateRawSync(Buffer.from(change.geometry, 'base64')));
  const geometry = deflateRawSync(JSON.stringify({ ...validFields, ...geometryFields })).toString(
    'base64',
  );
  const copies = Array.from({ length: copyCount }, () => ({
    ...change,
    geometry,
    record: { ...change.record, id: randomUUID() },
  }));
  const { refusals } = await pushItems(projectId, copies);
  return { projectId, acceptedCount: copyCount - refusals.length };
}

async function pushFullProject(verticesPerParcel) {
  const parcel = await createTestParcel({ ring: densifyRing(SQUARE_S, verticesPerParcel / 4) });
  return pushProject(createParcelChange, parcel, { copyCount: LIMITS.parcelsPerProject });
}

function createLinkDraft({ projectId, photoIds = [], selection = EMPTY_SELECTION }) {
  return requestBody(createLinkDraftEndpoint, {
    projectId,
    photoIds,
    settings: REPORT_SETTINGS,
    selection,
  });
}

function sendEmailReport({ projectId }) {
  return requestBody(sendEmailReportEndpoint, {
    projectId,
    requestId: randomUUID(),
    recipient: 'client@example.test',
    selection: EMPTY_SELECTION,
    settings: REPORT_SETTINGS,
  });
}

test.each([
  [searchParcelsEndpoint.path, 'text'],
  [searchLocalitiesEndpoint.path, 'text'],
  [sendChatMessageEndpoint.path, 'body'],
  [uploadLinkPhotoEndpoint.path, 'jpegBase64'],
  [syncEndpoint.path, 'changes'],
])('%s refuses a %s field of 30 MB', async (endpointPath, fieldName) => {
  const { error } = await requestBody(
    { path: endpointPath },
    { [fieldName]: 'x'.repeat(30 * BYTES_PER_MB) },
  );

  expect(error.code).toBe('request-too-large');
});

test('refuses a sync request of a million changes and names the limit', async () => {
  const { error } = await requestBody(syncEndpoint, {
    formatVersion: SYNC_FORMAT_VERSION,
    cursor: 0,
    changes: Array(1e6).fill({}),
  });

  expect(error.message).toContain(String(LIMITS.syncRecordCount));
});

test.each([
  ['300,000 vertices', [[Array(300_000).fill([0, 0])]], 'request-too-large'],
  ['a million invalid positions', [[Array(1e6).fill(0)]], 'invalid-request'],
  ['600,000 empty parts', Array(600_000).fill([]), 'invalid-request'],
])('refuses land data for %s', async (_description, coordinates, expectedCode) => {
  const { error } = await requestBody(landDataEndpoint, {
    ...PARCEL,
    geometry: { type: 'MultiPolygon', coordinates },
  });

  expect(error.code).toBe(expectedCode);
});

test.each([
  ['a million vertices', { geometry: [[Array(2e6).fill(1)]] }],
  ['a million invalid parts', { geometry: Array(1e6).fill(0) }],
  ['a million neighbours', { relatedParcels: Array(1e6).fill({}) }],
  ['a million land data sources', { landData: { sourceIds: Array(1e6).fill(0) } }],
])('refuses a pushed parcel with %s', async (_description, geometryFields) => {
  expect((await pushProject(createParcelChange, PARCEL, { geometryFields })).acceptedCount).toBe(0);
});

test.each([
  ['200,000 vertices', { points: Array(200_000).fill({ lat: 0, lon: 0 }) }],
  [
    '200,000 vertices in its holes',
    { holes: Array(200).fill(Array(1000).fill({ lat: 0, lon: 0 })) },
  ],
  ['a million invalid vertices in a hole', { holes: [Array(1e6).fill({})] }],
])('refuses a pushed drawing with %s', async (_description, geometryFields) => {
  expect((await pushProject(createDrawingChange, DRAWING, { geometryFields })).acceptedCount).toBe(
    0,
  );
});

test('accepts a pushed drawing at the vertex limit', async () => {
  const drawing = await createTestDrawingDraft({
    ring: densifyRing(SQUARE_S, LIMITS.drawingVertexCount / 4),
  });

  expect((await pushProject(createDrawingChange, drawing)).acceptedCount).toBe(1);
});

test('stops decoding a sync request whose geometries expand to 400 MB', async () => {
  const landUse = 'x'.repeat(4e6);

  const { acceptedCount } = await pushProject(createParcelChange, PARCEL, {
    geometryFields: { landUse },
    copyCount: 99,
  });

  expect(acceptedCount).toBe(Math.ceil(MAX_EXPANDED_BYTES_PER_REQUEST / landUse.length));
});

test('refuses a source response that expands to 1 GB', async () => {
  const gzipMember = gzipSync(Buffer.alloc(BYTES_PER_MB, ' '));
  sources.setHandler(() => ({
    headers: { 'content-encoding': 'gzip' },
    body: Buffer.concat(Array(1024).fill(gzipMember)),
  }));

  const { error } = await requestBody(lookupParcelEndpoint, {
    kind: 'point',
    point: FRENCH_DEMO_PARCELS.field.point,
  });

  expect(error.code).toBe('source-unavailable');
});

test('refuses a link with 1,000 photos and names the limit', async () => {
  const photoIds = Array.from({ length: 1000 }, () => randomUUID());

  const { error } = await createLinkDraft({ projectId: randomUUID(), photoIds });

  expect(error.message).toContain(String(LIMITS.linkPhotoCount));
});

test('refuses a link photo of 36 megapixels', async () => {
  const { linkId } = await createLinkDraft(await pushSelectedParcels(1, 4));
  const jpeg = await sharp({
    create: { width: 6000, height: 6000, channels: 3, background: 'green' },
  })
    .jpeg()
    .toBuffer();

  const { error } = await requestBody(uploadLinkPhotoEndpoint, {
    linkId,
    photoId: randomUUID(),
    jpegBase64: jpeg.toString('base64'),
  });

  expect(error.code).toBe('export-photo-unreadable');
});

test('serves the link page of a project at the vertex limit', async () => {
  const draft = await createLinkDraft(
    await pushSelectedParcels(
      LIMITS.parcelsPerProject,
      MAX_PROJECT_VERTEX_COUNT / LIMITS.parcelsPerProject,
    ),
  );
  await requestBody(publishLinkEndpoint, draft);

  expect((await client.sendRequest(`/l/${draft.linkId}`)).status).toBe(200);
});

test.each([
  ['a link', createLinkDraft],
  ['an email report', sendEmailReport],
])(
  'refuses %s of a project of 2 million vertices and names the limit',
  async (_description, requestReport) => {
    const { error } = await requestReport(await pushFullProject(LIMITS.parcelVertexCount));

    expect(error).toMatchObject({
      code: 'report-too-large',
      details: { limit: MAX_PROJECT_VERTEX_COUNT },
    });
  },
);

test('refuses a link of a project whose attributes expand to 32 MB', async () => {
  const project = await pushProject(createParcelChange, PARCEL, {
    geometryFields: { landUse: 'x'.repeat(4e6) },
    copyCount: 8,
  });

  expect((await createLinkDraft(project)).error.code).toBe('report-too-large');
});
