import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../support/screens/render-app';
import { signInTestUser } from '../../support/screens/sign-in';
import { createTestProject } from '../../support/screens/test-projects';
import { enterText, pressButton, pressControl } from '../../support/screens/user-actions';
import { createTestDrawingDraft, createTestParcel } from '../../support/test-parcels';

/** Opens the Projects tab of a new free account, which has one project unless `items` is null. */
async function renderProjects(items = {}) {
  let content;
  const app = await renderApp({
    url: '/projects',
    prepare: async (services) => {
      await signInTestUser(services);
      content = items && (await createTestProject(services, items));
    },
  });
  const loadDrawings = async () =>
    (await app.services.projects.loadProjectContent(content.project.id)).drawings;
  return { ...app, content, loadDrawings };
}

async function pressProjectAction(name) {
  await pressButton(/Farm North/);
  await screen.findByRole('heading', { name: 'Farm North' });
  await pressButton('More actions');
  await pressButton(name);
}

async function previewImport(text, items) {
  const app = await renderProjects(items);
  await pressProjectAction('Import points or shapes');
  app.device.filePicker.queueFile('Pegs.csv', text);
  await pressButton('Choose a file');
  return app;
}

describe('Import', () => {
  test('asks about an ambiguous point list and saves it as an outline', async () => {
    const { loadDrawings } = await previewImport(
      'A,530000,180000\nB,530100,180000\nC,530100,180100',
    );
    await screen.findByText('Which is the first point?');
    expect(screen.getByRole('button', { name: 'Save to project' })).toBeDisabled();

    await pressControl('radio', 'E 530000.00, N 180000.00');
    await pressButton(/Import points as/);
    await pressControl('radio', 'A closed outline');
    await screen.findByText('3 points · 1.2355 ac');
    expect(await loadDrawings()).toEqual([]);
    await pressButton('Save to project');

    await screen.findByRole('heading', { name: 'Farm North' });
    expect(await loadDrawings()).toMatchObject([
      { kind: 'import', name: 'Pegs', areaM2: expect.closeTo(5000, 1) },
    ]);
  });

  test('warns when swapped columns move the points far from the project', async () => {
    await previewImport('E,N\n180000,530000', { parcels: [await createTestParcel()] });

    expect(await screen.findByText(/far from this project’s land/)).toBeOnTheScreen();
  });

  test('reads a point list in the chosen country and zone', async () => {
    const { loadDrawings } = await previewImport('X;Y\n430000;4582000');
    await screen.findByText(/Row 2: “430000; 4582000” is outside the selected country/);

    await pressButton(/Country/);
    await pressControl('radio', 'Spain');
    await pressButton(/Zone/);
    await pressControl('radio', /UTM 31N/);
    await screen.findByText(/Read as ETRS89 \/ UTM 31N/);
    await pressButton('Save to project');

    await screen.findByRole('heading', { name: 'Farm North' });
    expect((await loadDrawings())[0].points[0].lon).toBeCloseTo(2.163, 2);
  });
});

describe('Split', () => {
  async function openSplit() {
    const app = await renderProjects({ drawings: [await createTestDrawingDraft()] });
    await app.openUrl(`/drawing?itemId=${app.content.drawings[0].id}`);
    await pressButton('Split');
    await pressControl('radio', 'ac');
    return app;
  }

  test('saves both parts and opens a new corner in the navigator', async () => {
    const { loadDrawings } = await openSplit();
    await enterText('Area to cut off', '1');
    await screen.findByText('40.47 m');
    await pressButton('Save parts');
    await pressButton(/Stake out corner A/);

    await screen.findByRole('heading', { name: /Corner/ });
    expect((await loadDrawings()).slice(1)).toMatchObject([
      { kind: 'split', name: 'Paddock, part 1', areaM2: expect.closeTo(4046.86, 1) },
      { kind: 'split', name: 'Paddock, part 2', areaM2: expect.closeTo(5953.14, 1) },
    ]);
  });

  test('refuses an impossible target with the valid range', async () => {
    await openSplit();
    await enterText('Area to cut off', '3');

    expect(await screen.findByText('Enter a value from 0.0003 to 2.4708 ac.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save parts' })).toBeDisabled();
  });
});

describe('Project archive', () => {
  async function pickArchive(bytes) {
    const app = await renderProjects(null);
    await pressButton(/Import archive/);
    app.device.filePicker.queueFile('Farm North.merestone.zip', bytes);
    await pressButton('Choose a file');
    return app;
  }

  test('moves a project with its photo to another phone', async () => {
    const { device } = await renderProjects({ parcels: [await createTestParcel()], photoCount: 1 });
    await pressProjectAction('Export archive');
    await pressButton('Create archive');
    await waitFor(() => expect(device.shareSheet.sharedFiles).toHaveLength(1));

    const { services } = await pickArchive(device.shareSheet.sharedFiles[0].bytes);
    await pressButton('Import project');

    await screen.findByRole('tab', { name: /Photos/ });
    const [{ id }] = await services.projects.listProjects();
    const { parcels, attachments } = await services.projects.loadProjectContent(id);
    expect(parcels).toMatchObject([{ inspireId: '10000001' }]);
    expect(await services.attachments.getLocalPath(attachments[0].id)).not.toBeNull();
  });

  test('explains why a damaged file is refused', async () => {
    await pickArchive('not a ZIP file');
    expect(await screen.findByText(/This file is damaged or incomplete/)).toBeOnTheScreen();
  });
});
