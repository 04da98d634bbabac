import { expect, onTestFinished, test } from 'vitest';
import { saveDraft } from '@/application/drawing/save-draft';
import { createCornerRecordSaver } from '@/application/field/save-corner-record';
import { createFieldServices } from '@/composition/create-field-services';
import { computeBoundary } from '@/domain/geometry/boundary';
import { EMPTY_WALK } from '@/domain/navigation/walk';
import { createPickedPhoto } from '../../support/adapters/project-adapters';
import { startProjectDevice } from '../../support/project-device';
import { convertGridPositions, createTestParcel, SQUARE_S } from '../../support/test-parcels';

/** The last count is more than either save needs. */
const WRITE_COUNTS = [0, 1, 2, 3, 4, 5, 6, 20];

async function startDevice() {
  const device = await startProjectDevice();
  onTestFinished(device.stop);
  Object.assign(device, await createFieldServices(device));
  const project = await device.projects.createProject('Farm North');
  return { device, projectId: project.id };
}

function saveWalk(device, projectId) {
  const [{ id, draft }] = device.walk.getState();
  return saveDraft(device, device.walk, {
    draftId: id,
    projectId,
    input: { ...draft, kind: 'walk' },
  });
}

async function interruptWalkSave(writeCount) {
  const { device, projectId } = await startDevice();
  const walk = { ...EMPTY_WALK, points: await convertGridPositions(SQUARE_S) };
  await device.walk.updateDraft(projectId, () => walk);

  device.disk.failAfterWrites(writeCount);
  await Promise.allSettled([saveWalk(device, projectId)]);
  await device.restart();
  Object.assign(device, await createFieldServices(device));
  return { device, projectId };
}

test.each(WRITE_COUNTS)('a walk survives a save that stops after %i writes', async (writeCount) => {
  const { device, projectId } = await interruptWalkSave(writeCount);

  const { drawings } = await device.projects.loadProjectContent(projectId);
  expect((drawings[0] ?? device.walk.getState()[0].draft).points).toHaveLength(4);
});

test.each(WRITE_COUNTS)(
  'saving the walk that remains after %i writes leaves one drawing',
  async (writeCount) => {
    const { device, projectId } = await interruptWalkSave(writeCount);

    if (device.walk.getState().length > 0) {
      await saveWalk(device, projectId);
    }

    const { drawings } = await device.projects.loadProjectContent(projectId);
    expect(drawings).toHaveLength(1);
  },
);

async function interruptRecordSave(writeCount) {
  const { device, projectId } = await startDevice();
  const item = await device.savedParcels.addParcel(projectId, await createTestParcel());
  const visit = { item, corner: computeBoundary(item.snapshot).corners[0], measurement: null };
  const photo = { uri: createPickedPhoto(device.cacheFiles) };
  const saveFinding = createCornerRecordSaver(device, visit);
  const saveRecord = () => saveFinding({ status: 'found', markerType: null, note: '', photo });

  device.disk.failAfterWrites(writeCount);
  const [{ status }] = await Promise.allSettled([saveRecord()]);
  return { device, item, saveRecord, isSaved: status === 'fulfilled' };
}

test.each(WRITE_COUNTS)(
  'a corner record exists, with its photo, only if a save of at most %i writes confirmed it',
  async (writeCount) => {
    const { device, item, isSaved } = await interruptRecordSave(writeCount);
    await device.restart();

    const records = await device.cornerRecords.listCornerRecords(item.id);
    const photoPaths = await Promise.all(
      records.map(({ photoId }) => device.attachments.getLocalPath(photoId)),
    );
    expect(photoPaths).toEqual(isSaved ? [expect.any(String)] : []);
  },
);

test.each(WRITE_COUNTS)(
  'retrying a corner record that failed after %i writes stores its photo once',
  async (writeCount) => {
    const { device, item, saveRecord, isSaved } = await interruptRecordSave(writeCount);
    device.disk.clearFault();

    if (!isSaved) {
      await saveRecord();
    }

    const { attachments } = await device.projects.loadProjectContent(item.projectId);
    expect(attachments).toHaveLength(1);
  },
);
