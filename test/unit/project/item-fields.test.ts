import { describe, expect, it } from 'vitest';
import { startProjectDevice } from '../../support/project-device';
import { createCornerRecordDraft, createParcelRow } from '../../support/project-fixtures';
import { createTestProject } from '../../support/screens/test-projects';
import { createTestDrawingDraft } from '../../support/test-parcels';

const LABEL = { name: 'Long Meadow', lot: { name: 'Lot 1', colorIndex: 1 } };
const ONE_YEAR_MS = 365 * 24 * 3600 * 1000;

async function createLabelledProject() {
  const device = await startProjectDevice();
  const { project, parcels, attachments } = await createTestProject(device, {
    parcels: await createParcelRow(1),
    notes: ['Gate'],
    photoCount: 1,
  });
  await device.records.updateLabels([parcels[0].id], LABEL);
  const draft = { ...(await createTestDrawingDraft()), ...LABEL, photoId: attachments[0].id };
  await device.drawings.addDrawing(project.id, draft);
  device.clock.offsetMs = ONE_YEAR_MS;
  return { device, original: await device.projects.loadProjectContent(project.id) };
}

async function moveToNewProject({ projects, records }, content) {
  const { id } = await projects.createProject('Target');
  await records.moveRecord(content.project.id, id);
  return projects.loadProjectContent(id);
}

async function restoreAsArchive({ projects }, content) {
  const { id } = await projects.importProject(content, () => null);
  return projects.loadProjectContent(id);
}

describe.each([
  ['moving a project', moveToNewProject],
  ['restoring an archive', restoreAsArchive],
])('%s', (_description, copyContent) => {
  it('keeps names and lots', async () => {
    const { device, original } = await createLabelledProject();

    expect(await copyContent(device, original)).toMatchObject({
      parcels: [LABEL],
      drawings: [LABEL],
    });
  });

  it('keeps the date of a note', async () => {
    const { device, original } = await createLabelledProject();

    const { notes } = await copyContent(device, original);

    expect(notes[0].updatedAt).toBe(original.notes[0].updatedAt);
  });

  it('points a drawing at the copy of its photo', async () => {
    const { device, original } = await createLabelledProject();

    const { drawings, attachments } = await copyContent(device, original);

    expect(drawings[0].photoId).toBe(attachments[0].id);
  });
});

it('numbers a project that is restored beside its original', async () => {
  const { device, original } = await createLabelledProject();

  expect((await restoreAsArchive(device, original)).project.name).toBe('Farm North (2)');
});

it('keeps the name and lot when a snapshot is refreshed', async () => {
  const { device, original } = await createLabelledProject();
  const [{ id, snapshot }] = original.parcels;

  await device.savedParcels.replaceSnapshot(id, snapshot);

  expect(await device.savedParcels.getParcel(id)).toMatchObject(LABEL);
});

it('takes an item out of its lot for good', async () => {
  const { device, original } = await createLabelledProject();
  const [{ id }] = original.parcels;

  await device.records.updateLabels([id], { lot: undefined });
  await device.restart();

  expect((await device.savedParcels.getParcel(id)).lot).toBeUndefined();
});

it('gives a parcel that is removed and added again its corner records back', async () => {
  const { device, original } = await createLabelledProject();
  const [{ id, projectId, snapshot }] = original.parcels;
  await device.cornerRecords.addCornerRecord(projectId, createCornerRecordDraft(id));
  await device.records.deleteRecord(id);

  const item = await device.savedParcels.addParcel(projectId, snapshot);

  expect(await device.cornerRecords.listCornerRecords(item.id)).toHaveLength(1);
});
