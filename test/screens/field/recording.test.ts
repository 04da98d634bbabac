import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { computeBoundary } from '@/domain/geometry/boundary';
import { EMPTY_WALK, MARK_DURATION_MS } from '@/domain/navigation/walk';
import { movePoint } from '@/domain/positioning/local-plane';
import { tapMarker } from '../../support/screens/map-actions';
import { renderApp } from '../../support/screens/render-app';
import { completeSignIn, signInTestUser } from '../../support/screens/sign-in';
import { createTestDevice } from '../../support/screens/test-device';
import { createTestProject } from '../../support/screens/test-projects';
import { enterText, pressButton, pressControl } from '../../support/screens/user-actions';
import {
  convertGridPositions,
  createTestParcel,
  densifyRing,
  SQUARE_S,
} from '../../support/test-parcels';

async function loadOnlyProject({ projects }) {
  const [{ id }] = await projects.listProjects();
  return projects.loadProjectContent(id);
}

describe('Walk Measure', () => {
  /** Presses "Mark corner", delivers `fix` if there is one, and skips the rest of the 5 s. */
  async function attemptMark({ location, clock }, fix) {
    await pressButton('Mark corner');
    await screen.findByRole('progressbar', { name: 'Mark corner' });
    if (fix) {
      location.emitFix(fix);
    }
    clock.offsetMs += MARK_DURATION_MS;
  }

  async function markCorners(device, points, firstNumber = 1) {
    for (const [index, point] of points.entries()) {
      await attemptMark(device, { ...point, accuracyM: 5 });
      await screen.findByText(`From corner ${firstNumber + index}`);
    }
  }

  /** The clock stands still, so that a slow test cannot miss the 5 s of a mark. */
  function createWalkDevice() {
    const device = createTestDevice();
    const startedAtMs = Date.now();
    device.clock.now = () => startedAtMs + device.clock.offsetMs;
    return device;
  }

  async function startWalk() {
    const app = await renderApp({ device: createWalkDevice(), url: '/walk' });
    await pressButton('Start');
    return app;
  }

  /** A free user who has a project finishes a stored walk. */
  async function reviewWalk() {
    const points = await convertGridPositions(SQUARE_S);
    const app = await renderApp({
      url: '/walk',
      async prepare(services) {
        await signInTestUser(services);
        await createTestProject(services);
        await services.walk.updateState(() => ({ ...EMPTY_WALK, points, name: 'Top field' }));
      },
    });
    await pressButton('Finish');
    return app;
  }

  test('acceptance 10: explains denied location access and offers Settings', async () => {
    const device = createTestDevice();
    device.location.access = 'denied';
    await renderApp({ device });

    await pressButton('Measure by walking');
    await screen.findByText('Location access is needed');
    await pressButton('Open Settings');

    await waitFor(() => expect(device.linking.openSettingsCount).toBe(1));
  });

  test("saves a guest's walk as a drawing, through a cancelled and a completed sign-in", async () => {
    const { device, services } = await renderApp({ device: createWalkDevice() });
    await pressButton('Measure by walking');
    await pressButton('Start');
    await markCorners(device, await convertGridPositions(SQUARE_S));
    await screen.findByText('2.4711 ac');
    expect(screen.getByText('± 0.17 ac')).toBeOnTheScreen();

    await pressButton('Finish');
    await enterText('Name', 'Top field');
    await pressButton('Save to project');
    await screen.findByRole('button', { name: 'Send code' });
    await pressButton('Close');
    await pressButton('Save to project');
    await completeSignIn();
    await enterText('Project name', 'Farm North');
    await pressButton('Create project');
    await screen.findByText('Measured by walking');

    expect((await loadOnlyProject(services)).drawings).toMatchObject([
      { kind: 'walk', name: 'Top field', areaM2: expect.closeTo(10_000, 0) },
    ]);
    expect(services.walk.getState().points).toEqual([]);
  });

  test('saves a walk to a second project, through a closed and a completed Paywall', async () => {
    const { services } = await reviewWalk();

    await pressButton('Save to project');
    await pressButton('New project');
    await screen.findByRole('button', { name: 'Subscribe' });
    await pressButton('Close');
    await pressButton('New project');
    await pressButton('Subscribe');
    await enterText('Project name', 'Farm South');
    await pressButton('Create project');
    await screen.findByText('Measured by walking');

    const projects = await services.projects.listProjects();
    const { id } = projects.find(({ name }) => name === 'Farm South');
    const { drawings } = await services.projects.loadProjectContent(id);
    expect(drawings).toMatchObject([{ name: 'Top field', areaM2: expect.closeTo(10_000, 0) }]);
  });

  test('returns from the review to the walk on the system back action', async () => {
    await reviewWalk();
    await screen.findByRole('button', { name: 'Save to project' });

    act(() => router.back());

    expect(await screen.findByRole('button', { name: 'Mark corner' })).toBeOnTheScreen();
  });

  test('discards a walk after a confirmation', async () => {
    const { services } = await reviewWalk();

    await pressButton('Discard walk');
    await pressButton('Discard');

    await screen.findByRole('tab', { name: 'Map' });
    expect(services.walk.getState().points).toEqual([]);
  });

  test('resumes with all 7 corners after the process is killed', async () => {
    const { device } = await startWalk();
    await markCorners(device, await convertGridPositions(densifyRing(SQUARE_S, 2).slice(0, 7)));

    await renderApp({ device, url: '/walk' });

    expect(await screen.findByText('7 corners')).toBeOnTheScreen();
  });

  test('keeps the walking order when an earlier corner is touched', async () => {
    const { device, services } = await startWalk();
    const points = await convertGridPositions(SQUARE_S);
    await markCorners(device, points.slice(0, 3));

    await tapMarker('Corner 2');
    await markCorners(device, points.slice(3), 4);

    expect(services.walk.getState().points).toMatchObject(
      points.map(({ lat, lon }) => ({ lat: expect.closeTo(lat, 8), lon: expect.closeTo(lon, 8) })),
    );
  });

  test('stores no corner, and says why, when the newest fix is 120 s old', async () => {
    const { device, services } = await startWalk();
    const [point] = await convertGridPositions(SQUARE_S);
    await screen.findByText('Waiting for GPS');
    device.location.emitFix({ ...point, timestampMs: device.clock.now() - 120_000 });

    await attemptMark(device, null);

    expect(await screen.findByText(/Corner not marked: no GPS position/)).toBeOnTheScreen();
    expect(services.walk.getState().points).toEqual([]);
  });

  test('shows no corner that the disk refused', async () => {
    const { device } = await startWalk();
    const [point] = await convertGridPositions(SQUARE_S);
    device.disk.availableBytes = 0;

    await attemptMark(device, point);

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.queryByText('From corner 1')).not.toBeOnTheScreen();
  });

  test('undoes the last corner after a confirmation', async () => {
    const { device } = await startWalk();
    await markCorners(device, await convertGridPositions(SQUARE_S.slice(0, 2)));

    await pressButton('Undo');
    await pressButton('Delete');

    expect(await screen.findByText('1 corner')).toBeOnTheScreen();
  });
});

describe('corner records', () => {
  test('records a corner of an unsaved parcel, and offers the next unvisited one', async () => {
    const parcel = await createTestParcel({ fetchedAt: Date.now() });
    const [corner] = computeBoundary(parcel).corners;
    const { device, services } = await renderApp({
      url: `/?countryCode=GB&inspireId=${parcel.inspireId}`,
      async prepare(appServices) {
        await signInTestUser(appServices);
        await createTestProject(appServices);
        await appServices.viewedParcels.storeParcel(parcel);
      },
    });
    device.location.setPosition({ ...movePoint(corner, { eastM: 0, northM: 0.4 }), accuracyM: 4 });
    device.photoPicker.queuePhoto();

    await pressButton('Navigate to corner');
    await screen.findByText('Arrived');
    await pressButton('Record corner');
    await pressButton(/Farm North/);
    await enterText('Note', 'Under the hawthorn');
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Remove photo' });
    await pressButton(/Marker/);
    await pressControl('radio', 'Stone');
    await pressButton('Save');
    await pressButton('Next unvisited: 2');

    expect(await screen.findByRole('heading', { name: 'Corner 2' })).toBeOnTheScreen();
    expect(screen.getByText('1 of 4 found')).toBeOnTheScreen();
    const { cornerRecords, attachments } = await loadOnlyProject(services);
    expect(cornerRecords).toMatchObject([
      {
        cornerNumber: 1,
        status: 'found',
        markerType: 'stone',
        note: 'Under the hawthorn',
        photoId: attachments[0].id,
        measurement: { accuracyM: 4, offsetM: expect.closeTo(0.4, 2) },
      },
    ]);
  });

  test('asks before discarding a typed note', async () => {
    const parcel = await createTestParcel();
    await renderApp({
      url: `/navigator?countryCode=GB&inspireId=${parcel.inspireId}`,
      async prepare(services) {
        await signInTestUser(services);
        await createTestProject(services, { parcels: [parcel] });
      },
    });
    await pressButton('Record corner');
    await enterText('Note', 'Ploughed out');

    await pressButton('Back');
    await screen.findByText('Discard this record?');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Record corner' })).toBeOnTheScreen();
  });
});
