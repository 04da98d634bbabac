import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readProjectContent } from '../../../functions/src/sync/read-project-content';
import {
  createSyncedAccount,
  setUpSyncServer,
  syncInOrder,
} from '../../support/functions/sync-accounts';
import { startSyncingDevice, syncAndDropResponse } from '../../support/functions/test-projects';
import { createTestDrawingDraft } from '../../support/test-parcels';

const RUN_COUNT = 25;
const STEP_COUNT = 50;
const server = setUpSyncServer();
const drawingDraft = await createTestDrawingDraft();

// `expectedTexts` holds each saved note text and drawing name, until a user who sees it replaces or
// deletes it. Every text is unique.
const ACTIONS = {
  async addNote({ device, projectId, text, expectedTexts }) {
    await device.notes.addNote(projectId, text);
    expectedTexts.add(text);
  },
  async addDrawing({ device, projectId, text, expectedTexts }) {
    await device.drawings.addDrawing(projectId, { ...drawingDraft, name: text });
    expectedTexts.add(text);
  },
  async editNote({ device, note, text, expectedTexts }) {
    if (note) {
      await device.notes.updateNote(note.id, { text, previousText: note.text });
      expectedTexts.add(text).delete(note.text);
    }
  },
  async deleteNote({ device, note, expectedTexts }) {
    if (note) {
      await device.records.deleteRecord(note.id);
      expectedTexts.delete(note.text);
    }
  },
  async deleteDrawing({ device, drawing, expectedTexts }) {
    if (drawing) {
      await device.records.deleteRecord(drawing.id);
      expectedTexts.delete(drawing.name);
    }
  },
  async restoreRecord({ device }) {
    const [deleted] = await device.records.listDeletedRecords();
    if (deleted) {
      await device.records.restoreRecord(deleted.record.id);
    }
  },
  renameProject: ({ device, projectId, text }) => device.projects.renameProject(projectId, text),
  skewClock({ device, skewDays }) {
    device.clock.offsetMs = skewDays * millisecondsInDay;
  },
  sync: ({ device }) => device.sync.syncNow(),
  dropResponse: ({ device }) => syncAndDropResponse(device),
  restart: ({ device }) => device.restart(),
  async killDuringSync({ device, writeCount }) {
    device.disk.failAfterWrites(writeCount);
    await device.sync.syncNow().catch((error) => expect(error.code).toBe('storage-failed'));
    await device.restart();
  },
  saveProjectIndex({ device }) {
    device.appState.setState({ isForeground: false });
    device.appState.setState({ isForeground: true });
    return device.projects.listProjects();
  },
};

const stepArbitrary = fc.record({
  // The repeated names make concurrent edits of one note frequent.
  actionName: fc.constantFrom(
    ...Object.keys(ACTIONS),
    'editNote',
    'editNote',
    'editNote',
    'sync',
    'dropResponse',
  ),
  deviceIndex: fc.constantFrom(0, 1, 2),
  itemIndex: fc.constantFrom(0, 0, 1),
  writeCount: fc.nat(4),
  skewDays: fc.constantFrom(-400, -1, 0, 1, 400),
});

async function runSteps(steps) {
  const { client, uid, deviceA, deviceB, projectId } = await createSyncedAccount(server, {
    notes: ['first', 'second'],
  });
  const devices = [deviceA, deviceB, await startSyncingDevice(client)];
  await devices[2].sync.syncNow();
  const expectedTexts = new Set(['first', 'second']);

  for (const [
    stepIndex,
    { actionName, deviceIndex, itemIndex, ...parameters },
  ] of steps.entries()) {
    const device = devices[deviceIndex];
    const { notes, drawings } = await device.projects.loadProjectContent(projectId);
    await ACTIONS[actionName]({
      ...parameters,
      device,
      projectId,
      expectedTexts,
      note: notes[itemIndex],
      drawing: drawings[itemIndex],
      text: `step ${stepIndex}`,
    });
  }
  await syncInOrder(...devices, ...devices);
  devices.forEach((device) => device.stop());
  return {
    devices,
    projectId,
    expectedTexts,
    serverContent: await readProjectContent(server, uid, projectId),
  };
}

it('converges three devices and loses no saved edit except to a later write', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
      async (steps) => {
        const { devices, projectId, expectedTexts, serverContent } = await runSteps(steps);

        for (const device of devices) {
          expect(await device.projects.loadProjectContent(projectId)).toEqual(serverContent);
          expect(device.sync.getState()).toMatchObject({ waitingCount: 0, refusedCount: 0 });
        }
        const texts = [
          ...serverContent.notes.map(({ text }) => text),
          ...serverContent.drawings.map(({ name }) => name),
        ];
        expect(texts).toEqual(expect.arrayContaining([...expectedTexts]));
      },
    ),
    { numRuns: RUN_COUNT, endOnFailure: true },
  ));
