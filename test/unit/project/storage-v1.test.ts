import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createServices } from '@/composition/create-services';
import { getPackStatus } from '@/domain/offline/pack-status';
import expectedContent from '../../fixtures/storage-v1/expected-content.json';
import files from '../../fixtures/storage-v1/files.json';
import keyValues from '../../fixtures/storage-v1/key-values.json';
import { createTestCoreAdapters } from '../../support/adapters/core-adapters';
import { createTestProjectAdapters } from '../../support/adapters/project-adapters';
import { installStoredFixture } from '../../support/stored-fixture';

// The fixture is what release 1.0 wrote to a phone. Never edit it: when a test here fails, the change
// would lose users' data and needs a migration.

const UID = 'user-1';
let shutdown;
let services;

beforeEach(async () => {
  const core = createTestCoreAdapters();
  core.network.setState({ isOnline: false });
  core.clock.offsetMs = expectedContent.project.createdAt - Date.now();
  await installStoredFixture(core, keyValues, files);
  shutdown = new AbortController();
  services = await createServices({ ...core, ...createTestProjectAdapters(core) }, shutdown.signal);
});

afterEach(() => shutdown.abort());

describe('a store of format version 1', () => {
  it('opens a project with every type of record', async () => {
    const content = await services.projects.loadProjectContent(expectedContent.project.id);

    expect(content).toMatchObject(expectedContent);
  });

  it('lists its projects', async () => {
    expect(await services.projects.listProjects()).toMatchObject([
      { name: 'Farm North', parcelCount: 1 },
      { name: 'Farm South', parcelCount: 0 },
    ]);
  });

  it.each(expectedContent.attachments)('finds the file of a $type', async ({ id, sizeBytes }) => {
    const path = await services.attachments.getLocalPath(id);

    expect(await services.documentFiles.readBytes(path)).toHaveLength(sizeBytes);
  });

  it('can still restore a deleted record', async () => {
    expect(await services.records.listDeletedRecords()).toMatchObject([
      { record: { text: 'Deleted note' } },
    ]);
  });

  it('keeps the reason of a refused record', async () => {
    expect(await services.records.listRefusedRecords()).toMatchObject([
      { record: { name: 'Farm South' }, reason: 'project-limit' },
    ]);
  });

  it('pushes its unsynced edits from the stored cursor', async () => {
    const sendRequest = vi
      .spyOn(services.api, 'callEndpoint')
      .mockResolvedValue({ refusals: [], changes: [], cursor: 8, hasMore: false });

    await services.sync.syncNow();

    expect(sendRequest.mock.calls[0][1]).toMatchObject({
      cursor: 8,
      changes: [{ record: { name: 'Farm South' } }, { record: expectedContent.notes[0] }],
    });
  });

  it.each([
    ['session', { account: { uid: UID }, entitlement: { plan: 'pro' } }],
    ['preferences', { areaUnit: 'm2' }],
    ['deviceSettings', { appearance: 'dark', hasCompletedOnboarding: true }],
    ['guidanceSettings', { isSoundEnabled: false }],
    ['layerSettings', { overlays: ['forests'] }],
    ['lastCamera', { zoom: 17 }],
    ['measureDraft', [{ draft: { points: [{}, {}] } }]],
    ['walk', [{ draft: { name: 'Orchard', points: [{ accuracyM: 3.5 }, {}, {}] } }]],
  ])('restores %s', (storeName, expectedState) => {
    expect(services[storeName].getState()).toMatchObject(expectedState);
  });

  it('opens the parcel of an offline pack', async () => {
    expect(await services.offlinePacks.findParcel(expectedContent.parcels[0])).toMatchObject({
      areaM2: 9600,
    });
  });

  it('shows an offline pack as out of date, because it has no streets', () => {
    expect(getPackStatus(services.offlinePacks.getState().packs[0], [])).toBe('stale');
  });

  it('reads a tile of an offline pack', async () => {
    expect(
      await services.offlinePacks.readTile('imagery', { z: 12, x: 2046, y: 1362 }),
    ).not.toBeNull();
  });

  it('keeps a queued support message', async () => {
    expect(await services.chatRepository.listMessages(UID)).toMatchObject([
      { body: 'Corner 3 is in the river', state: 'queued' },
    ]);
  });

  it('keeps the draft of a support message', async () => {
    expect(await services.chatRepository.readDraft(UID)).toBe('Also');
  });
});
