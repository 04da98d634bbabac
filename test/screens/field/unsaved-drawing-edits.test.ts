import { screen, waitFor } from '@testing-library/react-native';
import { loadProject, renderOfflineProject } from '../../support/field/field-projects';
import { dragMarker, tapMap } from '../../support/screens/map-actions';
import { renderApp } from '../../support/screens/render-app';
import { signInTestUser } from '../../support/screens/sign-in';
import { enterText, pressButton } from '../../support/screens/user-actions';
import { convertGridPositions, createTestDrawingDraft } from '../../support/test-parcels';

const SAVED_AREA = '2.4711 ac';
const EDITED_AREA = '3.7066 ac';
const UNSAVED_MESSAGE = 'Your changes are not saved.';

async function openEditor(drawings) {
  const app = await renderOfflineProject({ drawings });
  await app.openUrl(`/measure?drawingId=${app.content.drawings[0].id}`);
  return app;
}

/** Enlarges Paddock from 10,000 to 15,000 m² without saving it. The project also has Orchard. */
async function editPaddock() {
  const app = await openEditor([
    await createTestDrawingDraft({ name: 'Paddock' }),
    await createTestDrawingDraft({ name: 'Orchard' }),
  ]);
  await dragMarker('Corner 3', (await convertGridPositions([[530_100, 180_200]]))[0]);
  await screen.findByText(EDITED_AREA);
  return app;
}

async function restartAndResume(device, prepare) {
  const app = await renderApp({ device, prepare });
  await pressButton(UNSAVED_MESSAGE);
  return app;
}

async function saveAndListDrawings(services) {
  await pressButton('Save');
  await screen.findByText('Drawing saved');
  return (await loadProject(services)).drawings;
}

test('saves edits that were made before a restart', async () => {
  const { device } = await editPaddock();

  const { services } = await restartAndResume(device);

  expect(await saveAndListDrawings(services)).toMatchObject([
    { name: 'Paddock', areaM2: expect.closeTo(15_000, 0) },
    { name: 'Orchard' },
  ]);
});

test('removes the stored edits once they are saved', async () => {
  const { services } = await editPaddock();

  await saveAndListDrawings(services);

  expect(services.drawingEdits.getState()).toEqual([]);
});

test.each([
  ['discarded', ['Back', 'Discard']],
  ['undone', ['Undo']],
])('removes the stored edits once they are %s', async (_outcome, buttonNames) => {
  const { services } = await editPaddock();

  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }

  await waitFor(() => expect(services.drawingEdits.getState()).toEqual([]));
});

test('keeps the edits while another drawing of the project is edited', async () => {
  const { device, content } = await editPaddock();
  const [paddockUrl, orchardUrl] = content.drawings.map(({ id }) => `/measure?drawingId=${id}`);
  await renderApp({ device, url: orchardUrl });
  await screen.findByText(SAVED_AREA);
  await pressButton('Open shape');
  await screen.findByText('When closed');

  await renderApp({ device, url: paddockUrl });

  expect(await screen.findByText(EDITED_AREA)).toBeOnTheScreen();
});

test('hides the edits from another account', async () => {
  const { device } = await editPaddock();

  await renderApp({
    device,
    async prepare(services) {
      device.network.setOnline(true);
      await signInTestUser(services);
    },
  });

  await screen.findByRole('tab', { name: 'Map' });
  expect(screen.queryByText(UNSAVED_MESSAGE)).not.toBeOnTheScreen();
});

test('keeps a name that was changed meanwhile', async () => {
  const { device, content } = await editPaddock();

  const { services } = await restartAndResume(device, ({ records }) =>
    records.updateLabels([content.drawings[0].id], { name: 'Top field' }),
  );

  expect(await saveAndListDrawings(services)).toMatchObject([
    { name: 'Top field', areaM2: expect.closeTo(15_000, 0) },
    { name: 'Orchard' },
  ]);
});

test('offers the edits under a name that was changed meanwhile', async () => {
  const { device, content } = await editPaddock();

  await renderApp({
    device,
    prepare: ({ records }) => records.updateLabels([content.drawings[0].id], { name: 'Top field' }),
  });

  const card = await screen.findByRole('button', { name: UNSAVED_MESSAGE });
  await waitFor(() => expect(card).toHaveTextContent(/^Top field/));
});

test('keeps both versions of a geometry that was changed meanwhile', async () => {
  const { device, content } = await editPaddock();

  const { services } = await restartAndResume(device, ({ drawings }) =>
    drawings.updateDrawing(content.drawings[0].id, { closed: false, areaM2: null }),
  );

  await screen.findByText(/will be saved as a copy/);
  expect(await saveAndListDrawings(services)).toMatchObject([
    { name: 'Paddock', closed: false },
    { name: 'Orchard' },
    { name: 'Paddock (2)', areaM2: expect.closeTo(15_000, 0) },
  ]);
});

test('saves a moved point that was deleted meanwhile, with its type', async () => {
  const point = { kind: 'point', ring: [[530_000, 180_000]], closed: false, connected: false };
  const [position] = await convertGridPositions([[530_010, 180_010]]);
  const app = await openEditor([{ ...(await createTestDrawingDraft(point)), pointType: 'gate' }]);
  await screen.findByText('Tap the map to move the point');
  await tapMap(position);
  await screen.findByRole('button', { name: 'Save', disabled: false });

  const { services } = await restartAndResume(app.device, ({ records }) =>
    records.deleteRecord(app.content.drawings[0].id),
  );

  expect(await saveAndListDrawings(services)).toMatchObject([
    { kind: 'point', pointType: 'gate', points: [position] },
  ]);
});

test('saves the edits to another project when theirs was deleted meanwhile', async () => {
  const { device, content } = await editPaddock();
  const { services } = await restartAndResume(device, ({ records }) =>
    records.deleteRecord(content.project.id),
  );

  await pressButton('Save');
  await pressButton('New project');
  await enterText('Project name', 'Farm South');
  await pressButton('Create project');

  await screen.findByText('Drawing saved');
  expect((await loadProject(services, 'Farm South')).drawings).toMatchObject([
    { name: 'Paddock', areaM2: expect.closeTo(15_000, 0) },
  ]);
});
