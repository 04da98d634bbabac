import { readFileSync } from 'node:fs';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { importArchive } from '@/application/archive/import-archive';
import { createServices } from '@/composition/create-services';
import { upgradeStorageFormat } from '@/database/storage-format';
import expectedContent from '../../fixtures/storage-v2/expected-content.json';
import files from '../../fixtures/storage-v2/files.json';
import keyValues from '../../fixtures/storage-v2/key-values.json';
import { createTestCoreAdapters } from '../../support/adapters/core-adapters';
import { createTestProjectAdapters } from '../../support/adapters/project-adapters';
import { startProjectDevice } from '../../support/project-device';
import { interruptAtEveryWrite } from '../../support/project-fixtures';
import { omitIds } from '../../support/scottish-project-v1';
import { expectCorrectedSplit } from '../../support/storage-v2';
import { installStoredFixture } from '../../support/stored-fixture';

// Never edit the fixtures: when a test here fails, the change would lose users' data and needs a
// migration.

const UID = 'user-1';
const PROJECT_ID = expectedContent.project.id;

describe('a store of format version 2', () => {
  let shutdown;
  let services;

  beforeEach(async () => {
    const core = createTestCoreAdapters();
    core.network.setState({ isOnline: false });
    core.clock.offsetMs = expectedContent.project.createdAt - Date.now();
    await installStoredFixture(core, keyValues, files);
    shutdown = new AbortController();
    services = await createServices(
      { ...core, ...createTestProjectAdapters(core) },
      shutdown.signal,
    );
  });

  afterEach(() => shutdown.abort());

  it('opens a project with every type of record', async () => {
    expect(await services.projects.loadProjectContent(PROJECT_ID)).toMatchObject(expectedContent);
  });

  it('lists its projects', async () => {
    expect(await services.projects.listProjects()).toMatchObject([
      { name: 'Border Farm', parcelCount: 1 },
      { name: 'Farm North', parcelCount: 1 },
    ]);
  });

  it.each(expectedContent.attachments)('finds the file of a $type', async ({ id, sizeBytes }) => {
    const path = await services.attachments.getLocalPath(id);

    expect(await services.documentFiles.readBytes(path)).toHaveLength(sizeBytes);
  });

  it('pushes its unsynced erasure', async () => {
    const sendRequest = vi
      .spyOn(services.api, 'callEndpoint')
      .mockResolvedValue({ refusals: [], changes: [], cursor: 14, hasMore: false });

    await services.sync.syncNow();

    expect(sendRequest.mock.calls[0][1].changes[0].record).toMatchObject({
      text: 'Deleted note',
      isErasureRequested: true,
    });
  });

  it.each([
    ['session', { account: { uid: UID }, hasUnverifiedPurchase: true }],
    ['preferences', { areaUnit: 'm2' }],
    ['deviceSettings', { appearance: 'dark', hasOpenedParcel: true }],
    ['layerSettings', { baseMap: 'satellite', overlays: ['forests'] }],
    ['measureDraft', [{ projectId: PROJECT_ID, draft: { points: [{}, {}] } }]],
    ['walk', [{ projectId: PROJECT_ID, draft: { points: [{ accuracyM: 3.5 }, {}, {}] } }]],
    ['offlinePacks', { packs: [{ name: '10000001', state: 'paused' }] }],
  ])('restores %s', (storeName, expectedState) => {
    expect(services[storeName].getState()).toMatchObject(expectedState);
  });

  it('keeps the recent searches', async () => {
    expect(await services.recentSearches.listSearches(UID)).toEqual([
      { text: 'Church Lane', countryCode: 'GB' },
    ]);
  });

  it('keeps the name on plans', async () => {
    expect(await services.preparerNames.readName(UID)).toBe('Estate office');
  });
});

it('moves a Scottish split once although the migration is interrupted at any write', () =>
  interruptAtEveryWrite({
    async setUp() {
      const device = await startProjectDevice();
      await installStoredFixture(device, keyValues, files);
      return { device };
    },
    operation: ({ device }) => upgradeStorageFormat(device),
    async verify({ device }) {
      await upgradeStorageFormat(device);
      await device.restart();
      await expectCorrectedSplit(device);
    },
  }));

describe('an archive of format version 2', () => {
  async function openArchive() {
    const device = await startProjectDevice();
    const bytes = readFileSync('test/fixtures/storage-v2/archive.merestone.zip');
    device.filePicker.queueFile('Farm.zip', bytes);
    const file = await device.filePicker.pickFile();
    const { id } = await importArchive(device, file, async () => undefined);
    return device.projects.loadProjectContent(id);
  }

  it.each(['parcels', 'drawings', 'notes', 'attachments', 'cornerRecords'])(
    'keeps every field of its %s',
    async (listName) => {
      const content = await openArchive();

      expect(content[listName].map(omitIds)).toMatchObject(expectedContent[listName].map(omitIds));
    },
  );

  it('keeps the photo of a point', async () => {
    const { drawings, attachments } = await openArchive();

    expect(drawings[1].photoId).toBe(attachments[0].id);
  });
});
