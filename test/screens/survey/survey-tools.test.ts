import { act, screen, waitFor } from '@testing-library/react-native';
import { zipSync } from 'fflate';
import { DEMO_PARCELS } from '../../../dev/demo/demo-locations';
import { createDxf, createDxfPolyline, createShapefile } from '../../support/import-files';
import { tapDemoParcel } from '../../support/screens/parcel-actions';
import { renderApp } from '../../support/screens/render-app';
import { completeSignIn, signInTestUser } from '../../support/screens/sign-in';
import { createTestProject } from '../../support/screens/test-projects';
import {
  enterText,
  pressButton,
  pressButtonAsSecondTap,
  pressControl,
  pressTab,
  selectMenuAction,
} from '../../support/screens/user-actions';
import {
  createRectangle,
  createTestDrawingDraft,
  createTestParcel,
  SQUARE_S,
} from '../../support/test-parcels';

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
    (await act(() => app.services.projects.loadProjectContent(content.project.id))).drawings;
  return { ...app, content, loadDrawings };
}

async function pressProjectAction(name) {
  await pressButton(/Farm North/);
  await screen.findByRole('heading', { name: 'Farm North' });
  await selectMenuAction(name);
}

async function previewImport(content, items, fileName = 'Pegs.csv') {
  const app = await renderProjects(items);
  await pressButton(/Farm North/);
  await pressTab(/Drawings/);
  await pressButton('Import');
  app.device.filePicker.queueFile(fileName, content);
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

  test('asks for the layers of a DXF file that exceeds the limits, and saves one', async () => {
    const hedges = Array.from({ length: 501 }, () =>
      createDxfPolyline(SQUARE_S, { layerName: 'Hedges' }),
    );
    const text = createDxf([createDxfPolyline(SQUARE_S, { layerName: 'Plot' }), ...hedges]);
    const { loadDrawings } = await previewImport(text, {}, 'Survey.dxf');
    await screen.findByText('Choose the layers to import.');

    await pressButton(/Layers/);
    await pressControl('checkbox', '1 outline');
    await pressButton('Close');
    await waitFor(() => expect(screen.queryByText('Hedges')).not.toBeOnTheScreen());
    await pressButton('Save to project');

    await screen.findByText('1 drawing imported');
    expect(await loadDrawings()).toMatchObject([
      { name: 'Plot', areaM2: expect.closeTo(10_000, 1) },
    ]);
  });

  test('names the shapes of a Shapefile by the chosen attribute', async () => {
    const { loadDrawings } = await previewImport(
      zipSync(createShapefile('fields')),
      {},
      'Fields.zip',
    );

    await pressButton(/Take names from/);
    await pressControl('radio', /CROP/);
    await waitFor(() => expect(screen.queryByText('Long Field')).not.toBeOnTheScreen());
    await pressButton('Save to project');

    await screen.findByText('1 drawing imported');
    expect(await loadDrawings()).toMatchObject([{ name: 'Wheat' }]);
  });

  test('returns to the choice of a file when reading is cancelled', async () => {
    await previewImport(`<gpx>${'<a/>'.repeat(1e6)}</gpx>`, {}, 'Track.gpx');
    await screen.findByRole('progressbar', { name: 'Reading the file…' });

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });

  test('stores the height and code of a point', async () => {
    const { loadDrawings } = await previewImport('Name,E,N,Height,Code\nP1,530000,180000,94.2,PEG');
    await pressButton('Save to project');

    await screen.findByText('1 drawing imported');
    expect((await loadDrawings())[0].points).toMatchObject([{ heightM: 94.2, code: 'PEG' }]);
  });

  test('warns when swapped columns move the points far from the project', async () => {
    await previewImport('E,N\n180000,530000', { parcels: [await createTestParcel()] });

    expect(await screen.findByText(/far from this project’s land/)).toBeOnTheScreen();
  });

  test('saves Portuguese values that could be a site grid only after a confirmation', async () => {
    await previewImport('E,N\n1000,2000');
    await pressButton(/Country/);
    await pressControl('radio', 'Portugal');
    await screen.findByText(/could be local site coordinates/);
    expect(screen.getByRole('button', { name: 'Save to project' })).toBeDisabled();

    await pressControl('checkbox', 'The file is in the national grid');
    await pressButton('Save to project');

    expect(await screen.findByText('1 drawing imported')).toBeOnTheScreen();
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

    await screen.findByRole('heading', { name: /^Corner \d+ · A$/ });
    expect((await loadDrawings()).slice(1)).toMatchObject([
      { kind: 'split', name: 'Paddock, part 1', areaM2: expect.closeTo(4046.86, 1) },
      { kind: 'split', name: 'Paddock, part 2', areaM2: expect.closeTo(5953.14, 1) },
    ]);
  });

  test('states the area of a part that is too small to see before saving', async () => {
    const parts = [[SQUARE_S], [createRectangle(530_110, 180_010, 0.5)]];
    const app = await renderProjects({ parcels: [await createTestParcel({ parts })] });

    await app.openUrl(`/split?itemId=${app.content.parcels[0].id}`);

    expect(await screen.findByText('Smallest area: 0.25 m²')).toBeOnTheScreen();
  });

  test('converts the default amount to the selected unit', async () => {
    await openSplit();

    expect(screen.getByLabelText('Area to cut off')).toHaveDisplayValue('1.2355');
  });

  test('keeps a typed amount when the unit changes', async () => {
    await openSplit();
    await enterText('Area to cut off', '50');

    await pressControl('radio', 'm²');

    expect(await screen.findByText('0.50 m')).toBeOnTheScreen();
    expect(screen.queryByText(/^Enter a value/)).not.toBeOnTheScreen();
  });

  test('shows the saved parts in the unit that was typed', async () => {
    await openSplit();
    await pressControl('radio', 'm²');
    await enterText('Area to cut off', '2500');
    await screen.findByText('25.00 m');
    await pressButton('Save parts');

    expect(await screen.findByRole('button', { name: '2,500 m²' })).toBeOnTheScreen();
  });

  test('keeps the result on screen after a double tap on Save', async () => {
    await openSplit();
    await enterText('Area to cut off', '1');
    await pressButton('Save parts');
    await pressButtonAsSecondTap('Done');

    expect(screen.getByRole('button', { name: /Stake out corner A/ })).toBeOnTheScreen();
  });

  test('continues the part numbers in a second split', async () => {
    const { loadDrawings } = await openSplit();
    await enterText('Area to cut off', '1');
    await pressButton('Save parts');
    await pressButton('Done');

    await pressButton('Split');
    await pressButton('Save parts');

    await screen.findByText('Paddock, part 4');
    expect(new Set((await loadDrawings()).map(({ name }) => name)).size).toBe(5);
  });

  test("saves a guest's own split after they sign in", async () => {
    const { services } = await renderApp();
    await tapDemoParcel(DEMO_PARCELS.pondField);
    await selectMenuAction('Split');
    await pressControl('radio', 'ac');
    await enterText('Area to cut off', '1');
    await pressButton('Next side');
    await pressButton('Save parts');

    await completeSignIn();
    await enterText('Project name', 'Farm North');
    await pressButton('Create project');

    await screen.findByRole('button', { name: /Stake out corner A/ });
    expect(await act(() => services.drawings.listSummaries())).toContainEqual(
      expect.objectContaining({ areaM2: expect.closeTo(4046.86, 0) }),
    );
  });

  test('asks for the project of a parcel that is in two', async () => {
    const parcels = [await createTestParcel()];
    let olderContent;
    const { services } = await renderApp({
      url: '/split?countryCode=GB&inspireId=10000001',
      prepare: async (preparedServices) => {
        await signInTestUser(preparedServices, { plan: 'pro' });
        olderContent = await createTestProject(preparedServices, { name: 'Client A', parcels });
        await createTestProject(preparedServices, { name: 'Client B', parcels });
      },
    });

    await pressButton('Save parts');
    await pressButton(/Client A/);

    await screen.findByRole('button', { name: /Stake out corner A/ });
    expect(
      (await act(() => services.projects.loadProjectContent(olderContent.project.id))).drawings,
    ).toHaveLength(2);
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
    await selectMenuAction(/Import archive/);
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
    const [{ id }] = await act(() => services.projects.listProjects());
    const { parcels, attachments } = await act(() => services.projects.loadProjectContent(id));
    expect(parcels).toMatchObject([{ inspireId: '10000001' }]);
    expect(await services.attachments.getLocalPath(attachments[0].id)).not.toBeNull();
  });

  test('says that a CSV file is not an archive', async () => {
    await pickArchive('Name,E,N');
    expect(
      await screen.findByText(/This file is not a Merestone project archive/),
    ).toBeOnTheScreen();
  });
});
