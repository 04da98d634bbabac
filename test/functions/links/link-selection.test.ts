import { afterAll, expect, test } from 'vitest';
import { readLinkSnapshot } from '../../../functions/src/links/link-snapshot';
import { createLinkOwner, selectEverything, visitLink } from '../../support/functions/test-links';
import { startSyncingDevice } from '../../support/functions/test-projects';
import { startTestServer } from '../../support/functions/test-server';
import {
  convertGridPositions,
  createTestDrawingDraft,
  createTestParcel,
} from '../../support/test-parcels';
import { createTestCornerRecord, loadTestShapes } from '../../support/test-reports';

const PRIVATE_TEXTS = ['Asking price', 'Under ivy', 'Padlock 4711', 'Disputed gate'];

const server = await startTestServer();
afterAll(() => server.stop());

async function readSnapshot({ id }) {
  return (await readLinkSnapshot(server.firestore.doc(`links/${id}`))).snapshot;
}

/** A project with a note, a corner note, a point note and a photo caption. */
async function createOwnerWithPrivateTexts() {
  const points = await convertGridPositions([[530_050, 180_000]]);
  const point = await createTestDrawingDraft({
    kind: 'point',
    name: 'Gate',
    points,
    closed: false,
    connected: false,
  });
  const owner = await createLinkOwner(server, {
    notes: ['Asking price'],
    drawings: [{ ...point, pointType: 'gate', note: 'Padlock 4711' }],
    photoCount: 1,
  });
  const { device, projectId, parcels, photoIds } = owner;
  const [shape] = await loadTestShapes({ parcels: [parcels[0].snapshot] });
  const { id: _id, ...record } = createTestCornerRecord(shape, 1, {
    itemId: parcels[0].id,
    note: 'Under ivy',
  });
  await device.cornerRecords.addCornerRecord(projectId, record);
  await device.attachments.updateCaption(photoIds[0], 'Disputed gate');
  await device.sync.syncNow();
  const content = await device.projects.loadProjectContent(projectId);
  return { ...owner, selection: selectEverything({ ...content, photos: content.attachments }) };
}

async function editOnSecondPhone({ client }, editRecords) {
  const device = await startSyncingDevice(client);
  await device.sync.syncNow();
  await editRecords(device);
  await device.sync.syncNow();
}

test('shows each kind of private text when it is selected', async () => {
  const { createLink, selection, photoIds } = await createOwnerWithPrivateTexts();

  const { html } = await visitLink(server, (await createLink({ selection, photoIds })).id);

  expect(PRIVATE_TEXTS.filter((text) => html.includes(text))).toEqual(PRIVATE_TEXTS);
});

test('stores no private text that is not selected', async () => {
  const { createLink, selection, photoIds } = await createOwnerWithPrivateTexts();

  const link = await createLink({ selection: { ...selection, texts: {} }, photoIds });

  const json = JSON.stringify(await readSnapshot(link));
  expect(PRIVATE_TEXTS.filter((text) => json.includes(text))).toEqual([]);
});

test('publishes nothing that another phone added after the preview', async () => {
  const owner = await createLinkOwner(server, { notes: ['Hedge replanted'] });
  await editOnSecondPhone(owner, async ({ notes, drawings }) => {
    await notes.addNote(owner.projectId, 'Would accept less');
    await drawings.addDrawing(owner.projectId, await createTestDrawingDraft());
  });

  const snapshot = await readSnapshot(await owner.createLink());

  expect(snapshot).toMatchObject({ notes: [{ text: 'Hedge replanted' }], drawings: [] });
});

test('refuses a selected note that another phone edited after the preview', async () => {
  const owner = await createLinkOwner(server, { notes: ['Hedge'] });
  await editOnSecondPhone(owner, ({ notes }) =>
    notes.updateNote(owner.notes[0].id, { text: 'Would accept less', previousText: 'Hedge' }),
  );

  expect((await owner.createDraft()).body.error.code).toBe('selection-changed');
});

test('stores every field of a parcel and a drawing', async () => {
  const owner = await createLinkOwner(server, { drawings: [await createTestDrawingDraft()] });
  const { device, projectId } = owner;
  await device.records.updateLabels([owner.parcels[0].id, owner.drawings[0].id], {
    name: 'Top Field',
    lot: { name: 'Lot 1', colorIndex: 2 },
  });
  await device.sync.syncNow();
  const { parcels, drawings } = await device.projects.loadProjectContent(projectId);

  expect(await readSnapshot(await owner.createLink())).toMatchObject({ parcels, drawings });
});

test('lists a parcel that two phones added once', async () => {
  const owner = await createLinkOwner(server, { parcels: [] });
  const parcel = await createTestParcel();
  await owner.device.savedParcels.addParcel(owner.projectId, parcel);
  await editOnSecondPhone(owner, ({ savedParcels }) =>
    savedParcels.addParcel(owner.projectId, parcel),
  );
  await owner.device.sync.syncNow();

  const { html } = await visitLink(server, (await owner.createLink()).id);

  expect(html.match(/<h2>10000001/g)).toHaveLength(1);
  expect(html).not.toContain('20,000 m²');
});
