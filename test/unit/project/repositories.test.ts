import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import { GUEST_SESSION } from '@/application/account/session';
import { createNoteWriter } from '@/application/project/note-writer';
import { startProjectDevice } from '../../support/project-device';
import {
  createCornerRecordDraft,
  createParcelRow,
  listNoteTexts,
} from '../../support/project-fixtures';
import { createTestProject } from '../../support/screens/test-projects';
import {
  convertGridPositions,
  createRectangle,
  createTestDrawingDraft,
  createTestParcel,
} from '../../support/test-parcels';

async function startWithProject(projectOptions, deviceOptions) {
  const device = await startProjectDevice(deviceOptions);
  return { device, ...(await createTestProject(device, projectOptions)) };
}

describe('projects', () => {
  it('counts the parcels that are not deleted', async () => {
    const { device, parcels } = await startWithProject({ parcels: await createParcelRow(3) });

    await device.records.deleteRecord(parcels[0].id);

    expect(await device.projects.listProjects()).toMatchObject([{ parcelCount: 2 }]);
  });

  it('lists the project with the most recently edited item first', async () => {
    const { device, project } = await startWithProject({ name: 'Older' });
    await createTestProject(device, { name: 'Newer' });

    device.clock.offsetMs = 60_000;
    await device.notes.addNote(project.id, 'Gate');

    expect((await device.projects.listProjects())[0].name).toBe('Older');
  });

  it('refuses a second project on the free plan, even when both are created at once', async () => {
    const { projects } = await startProjectDevice({ plan: 'free' });

    const [, second] = await Promise.allSettled([
      projects.createProject('A'),
      projects.createProject('B'),
    ]);

    expect(second.reason.code).toBe('project-limit-reached');
  });

  it('keeps unsynced work through a sign-out and hides it from another account', async () => {
    const { device, project } = await startWithProject({ notes: ['Private'] });
    const ownerSession = device.session.getState();

    device.session.setState({ account: { uid: 'user-2', email: 'other@example.test' } });
    expect(await device.projects.loadProjectContent(project.id)).toBeNull();
    device.session.setState(ownerSession);

    expect(await listNoteTexts(device, project.id)).toEqual(['Private']);
  });

  it('lets a guest create no project', async () => {
    const device = await startProjectDevice();

    device.session.setState(GUEST_SESSION);

    expect(await device.projects.canCreateProject()).toBe(false);
  });

  it('imports a project under new ids with its references intact', async () => {
    const { device, project, parcels, attachments } = await startWithProject({
      parcels: await createParcelRow(1),
      photoCount: 1,
    });
    const draft = createCornerRecordDraft(parcels[0].id, attachments[0].id);
    await device.cornerRecords.addCornerRecord(project.id, draft);
    const original = await device.projects.loadProjectContent(project.id);

    const { id } = await device.projects.importProject(original, () => null);

    const copy = await device.projects.loadProjectContent(id);
    expect(copy.parcels[0].id).not.toBe(parcels[0].id);
    expect(copy.cornerRecords).toMatchObject([
      { itemId: copy.parcels[0].id, photoId: copy.attachments[0].id },
    ]);
  });
});

describe('saved parcels', () => {
  it('refuses the same parcel twice in one project', async () => {
    const parcel = await createTestParcel();
    const { device, project } = await startWithProject({ parcels: [parcel] });

    await expect(device.savedParcels.addParcel(project.id, parcel)).rejects.toMatchObject({
      code: 'parcel-already-saved',
    });
  });

  it('lists overlapping titles at a point with the smallest first', async () => {
    const barn = await createTestParcel({
      inspireId: 'barn',
      ring: createRectangle(530_040, 180_040, 20),
    });
    const { device } = await startWithProject({ parcels: [await createTestParcel(), barn] });
    const [point] = await convertGridPositions([[530_050, 180_050]]);

    expect(await device.savedParcels.listAtPoint(point)).toMatchObject([
      { inspireId: 'barn' },
      { inspireId: '10000001' },
    ]);
  });

  it('finds no parcel of a deleted project', async () => {
    const { device, project, parcels } = await startWithProject({
      parcels: await createParcelRow(1),
    });

    await device.records.deleteRecord(project.id);

    expect(await device.savedParcels.findByReference(parcels[0])).toBeNull();
  });
});

describe('drawings', () => {
  it('keeps the points when a drawing is renamed', async () => {
    const draft = await createTestDrawingDraft();
    const { device, drawings } = await startWithProject({ drawings: [draft] });

    await device.drawings.updateDrawing(drawings[0].id, { name: 'Orchard' });

    expect(await device.drawings.getDrawing(drawings[0].id)).toMatchObject({
      ...draft,
      name: 'Orchard',
    });
  });
});

describe('notes', () => {
  it('creates one note for keystrokes that arrive during the first write', async () => {
    const { device, project } = await startWithProject();
    const writeText = createNoteWriter(device.notes, project.id, null);

    await Promise.all(['G', 'Ga', 'Gate'].map(writeText));

    expect(await listNoteTexts(device, project.id)).toEqual(['Gate']);
  });

  it('keeps a text that was stored while the editor was open', async () => {
    const { device, project, notes } = await startWithProject({ notes: ['Gate'] });
    const writeText = createNoteWriter(device.notes, project.id, notes[0]);
    await device.notes.updateNote(notes[0].id, { text: 'Gate is locked', previousText: 'Gate' });

    await writeText('Gate is open');

    expect(await listNoteTexts(device, project.id)).toEqual(['Gate is locked', 'Gate is open']);
  });
});

describe('deletion', () => {
  it.each([
    [29, 1],
    [30, 0],
  ])('after %i days lists %i restorable records', async (dayCount, expectedCount) => {
    const { device, notes } = await startWithProject({ notes: ['Gate'] });
    await device.records.deleteRecord(notes[0].id);

    device.clock.offsetMs = dayCount * millisecondsInDay;

    expect(await device.records.listDeletedRecords()).toHaveLength(expectedCount);
  });

  it('refuses to restore a parcel into a project that is full again', async () => {
    const [extraParcel, ...parcelRow] = await createParcelRow(51);
    const { device, project, parcels } = await startWithProject({ parcels: parcelRow });
    await device.records.deleteRecord(parcels[0].id);
    await device.savedParcels.addParcel(project.id, extraParcel);

    await expect(device.records.restoreRecord(parcels[0].id)).rejects.toMatchObject({
      code: 'parcel-limit-reached',
    });
  });

  it('hides the corner records of a deleted parcel', async () => {
    const { device, project, parcels } = await startWithProject({
      parcels: await createParcelRow(1),
    });
    await device.cornerRecords.addCornerRecord(project.id, createCornerRecordDraft(parcels[0].id));

    await device.records.deleteRecord(parcels[0].id);

    expect((await device.projects.loadProjectContent(project.id)).cornerRecords).toEqual([]);
  });
});

describe('moving', () => {
  it('moves a parcel with its corner record and that record’s photo', async () => {
    const { device, project, parcels, attachments } = await startWithProject({
      parcels: await createParcelRow(1),
      photoCount: 1,
    });
    const draft = createCornerRecordDraft(parcels[0].id, attachments[0].id);
    await device.cornerRecords.addCornerRecord(project.id, draft);
    const target = await device.projects.createProject('Farm South');

    await device.records.moveRecord(parcels[0].id, target.id);

    const moved = await device.projects.loadProjectContent(target.id);
    expect(moved.cornerRecords).toMatchObject([{ itemId: moved.parcels[0].id }]);
    expect(await device.attachments.getLocalPath(moved.cornerRecords[0].photoId)).not.toBeNull();
  });
});
