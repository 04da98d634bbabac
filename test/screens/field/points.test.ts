import { act, screen, waitFor } from '@testing-library/react-native';
import { computePointsBoundingBox, expandBoundingBox } from '@/domain/geometry/bounding-box';
import { movePoint } from '@/domain/positioning/local-plane';
import {
  createTwoProjects,
  loadProject,
  renderOfflineProject,
} from '../../support/field/field-projects';
import { longPressMap, panMap, tapMap, tapMarker } from '../../support/screens/map-actions';
import { renderApp } from '../../support/screens/render-app';
import { completeSignIn } from '../../support/screens/sign-in';
import { enterText, pressButton, pressControl } from '../../support/screens/user-actions';
import {
  convertGridPositions,
  createTestDrawingDraft,
  createTestParcel,
} from '../../support/test-parcels';

const GATE_COORDINATES = 'E 530050.00, N 180000.00';
let gatePosition;

beforeAll(async () => {
  [gatePosition] = await convertGridPositions([[530_050, 180_000]]);
});

function panToGate() {
  return panMap(expandBoundingBox(computePointsBoundingBox([gatePosition]), 150));
}

async function savePoint() {
  await pressButton('Save');
  await screen.findByText('Point saved');
}

async function restartAndOpenPoint(device, name) {
  await renderApp({ device });
  await panToGate();
  await tapMarker(name);
  await screen.findByRole('heading', { name });
}

describe('adding a point', () => {
  async function openFormAtGate(accuracyM = 4) {
    const app = await renderOfflineProject();
    app.device.location.setPosition({ ...gatePosition, accuracyM });
    await pressButton('Add point');
    await screen.findByText(GATE_COORDINATES);
    await screen.findByText('Project: Farm North');
    return app;
  }

  test('saves a gate at my position in three taps, with its accuracy', async () => {
    const { device } = await openFormAtGate();

    await pressControl('radio', 'Gate');
    await savePoint();
    await restartAndOpenPoint(device, 'Gate');

    expect(screen.getByText(GATE_COORDINATES)).toBeOnTheScreen();
    expect(screen.getByText('±4 m')).toBeOnTheScreen();
  });

  test('saves a long-pressed point with its name, note and photo', async () => {
    const { device } = await renderOfflineProject();
    device.location.access = 'denied';
    device.photoPicker.queuePhoto();

    await panToGate();
    await longPressMap(gatePosition);
    await enterText('Name', 'Old oak');
    await enterText('Note', 'Hollow trunk');
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Remove photo' });
    await savePoint();
    await restartAndOpenPoint(device, 'Old oak');

    expect(screen.getByText('Hollow trunk')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Photo' })).toBeOnTheScreen();
  });

  test('keeps the position of the first input when the user walks on', async () => {
    const { device, services } = await openFormAtGate();
    await pressControl('radio', 'Gate');
    await screen.findByRole('button', { name: 'Update position' });

    const laterPosition = movePoint(gatePosition, { eastM: 20, northM: 0 });
    device.location.setPosition(null);
    act(() => device.location.emitFix({ ...laterPosition, receiver: 'external' }));
    await savePoint();

    const [{ points }] = (await loadProject(services)).drawings;
    expect(points[0].lon).toBeCloseTo(gatePosition.lon, 7);
  });

  test('numbers a second unnamed gate', async () => {
    const { services } = await openFormAtGate();
    await pressControl('radio', 'Gate');
    await savePoint();

    await pressButton('Add point');
    await screen.findByText('Project: Farm North');
    await pressControl('radio', 'Gate');
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Add point' });
    expect((await loadProject(services)).drawings).toMatchObject([
      { name: 'Gate' },
      { name: 'Gate 2' },
    ]);
  });

  test('keeps the photo when the app is ended while the camera is open', async () => {
    const { device } = await openFormAtGate();
    device.photoPicker.queuePhoto();
    device.photoPicker.pickPhotos = jest.fn(() => new Promise(() => undefined));
    await pressButton('Take photo');
    await waitFor(() => expect(device.photoPicker.pickPhotos).toHaveBeenCalled());

    const { projects } = (await renderApp({ device })).services;

    await waitFor(async () => {
      const [{ id }] = await projects.listProjects();
      expect((await projects.loadProjectContent(id)).attachments).toHaveLength(1);
    });
  });

  test('asks before saving a position of ±65 m', async () => {
    await openFormAtGate(65);

    await pressButton('Save');

    expect(await screen.findByText(/only accurate to ±65 m/)).toBeOnTheScreen();
  });

  test('cannot be saved without a position', async () => {
    await renderApp({ url: '/point' });

    await screen.findByText('Waiting for GPS');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test("saves a guest's point through sign-in and a new project", async () => {
    const { services } = await renderApp({
      url: `/point?lat=${gatePosition.lat}&lon=${gatePosition.lon}`,
    });
    await pressControl('radio', 'Trough');

    await pressButton('Save');
    await completeSignIn();
    await enterText('Project name', 'Farm North');
    await pressButton('Create project');

    await screen.findByText('Point saved');
    expect((await loadProject(services)).drawings).toMatchObject([
      { kind: 'point', pointType: 'trough' },
    ]);
  });

  test('goes to the one project that has a parcel there', async () => {
    await renderApp({
      url: `/point?lat=${gatePosition.lat}&lon=${gatePosition.lon}`,
      async prepare(services) {
        const [north] = await createTwoProjects(services);
        await services.savedParcels.addParcel(north.project.id, await createTestParcel());
      },
    });

    expect(await screen.findByText('Project: Farm North')).toBeOnTheScreen();
  });

  test('asks for the project where two have a parcel', async () => {
    const parcels = [await createTestParcel()];
    await renderApp({
      url: `/point?lat=${gatePosition.lat}&lon=${gatePosition.lon}`,
      prepare: (services) => createTwoProjects(services, { parcels }),
    });

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Choose a project' })).toBeOnTheScreen();
  });
});

describe('a saved point', () => {
  async function openGate() {
    const draft = await createTestDrawingDraft({
      kind: 'point',
      name: 'Gate',
      points: [{ ...gatePosition, accuracyM: 4 }],
      connected: false,
    });
    const app = await renderOfflineProject({
      drawings: [{ ...draft, pointType: 'gate', note: 'Locked' }],
    });
    await app.openUrl(`/drawing?itemId=${app.content.drawings[0].id}`);
    return app;
  }

  test('can be navigated to', async () => {
    const { device } = await openGate();
    device.location.setPosition(movePoint(gatePosition, { eastM: 0, northM: -12 }));

    await pressButton('Navigate to point');

    expect(await screen.findByText('12.0 m')).toBeOnTheScreen();
  });

  test('keeps its accuracy when its type is changed', async () => {
    const { device } = await openGate();

    await pressButton('Edit point');
    await pressControl('radio', 'Trough');
    await savePoint();
    await restartAndOpenPoint(device, 'Trough');

    expect(screen.getByText('±4 m')).toBeOnTheScreen();
  });

  test('keeps its note and loses its accuracy when it is moved on the map', async () => {
    const { device } = await openGate();
    await pressButton('Move on the map');
    await screen.findByText('Tap the map to move the point');

    await tapMap(movePoint(gatePosition, { eastM: 30, northM: 0 }));
    await pressButton('Save');
    await screen.findByText('Drawing saved');
    await restartAndOpenPoint(device, 'Gate');

    expect(screen.getByText('Placed on the map')).toBeOnTheScreen();
    expect(screen.getByText('Locked')).toBeOnTheScreen();
  });
});

test('navigates to an imported point that is tapped on the map', async () => {
  const points = [
    { ...movePoint(gatePosition, { eastM: -60, northM: 0 }), name: 'Pylon' },
    { ...gatePosition, name: 'Stile' },
  ];
  const drawings = [await createTestDrawingDraft({ kind: 'import', points, connected: false })];
  const { device } = await renderOfflineProject({ drawings });
  device.location.setPosition(movePoint(gatePosition, { eastM: 0, northM: -12 }));
  await renderApp({ device });

  await panToGate();
  await tapMarker(/Stile/);
  await pressButton('Navigate to corner');

  expect(await screen.findByText('12.0 m')).toBeOnTheScreen();
});
