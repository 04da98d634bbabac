import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { EMPTY_WALK, MARK_DURATION_MS } from '@/domain/navigation/walk';
import { MAP_COLORS } from '@/ui/tokens';
import { createTwoProjects, loadProject } from '../../support/field/field-projects';
import { findReadyMap, getMapContent, tapMarker } from '../../support/screens/map-actions';
import { renderApp } from '../../support/screens/render-app';
import { completeSignIn, signInTestUser } from '../../support/screens/sign-in';
import { createTestDevice } from '../../support/screens/test-device';
import { createTestProject } from '../../support/screens/test-projects';
import {
  enterText,
  pressButton,
  pressButtonAsSecondTap,
  pressTab,
} from '../../support/screens/user-actions';
import { convertGridPositions, densifyRing, SQUARE_S } from '../../support/test-parcels';

function getWalkPoints({ walk }) {
  return walk.getState().at(-1)?.draft.points ?? [];
}

async function storeWalk({ walk }, gridPositions = SQUARE_S, projectId = null) {
  const points = (await convertGridPositions(gridPositions)).map((point) => ({
    ...point,
    accuracyM: 3,
  }));
  await walk.updateDraft(projectId, () => ({ ...EMPTY_WALK, points }));
}

// The first conversion reads the datum grid from disk, during which a running app would render.
beforeAll(() => convertGridPositions(SQUARE_S));

describe('Walk Measure', () => {
  /** Presses "Mark corner", delivers `fix` if there is one, and skips the rest of the 5 s. */
  async function attemptMark({ location, clock }, fix, buttonName = 'Mark corner') {
    await pressButton(buttonName);
    await screen.findByRole('progressbar', { name: 'Mark corner' });
    if (fix) {
      act(() => location.emitFix(fix));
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

  function resumeWalk(gridPositions) {
    return renderApp({
      device: createWalkDevice(),
      url: '/walk',
      prepare: (services) => storeWalk(services, gridPositions),
    });
  }

  async function markGridPosition(device, gridPosition, { accuracyM = 3, buttonName } = {}) {
    const [point] = await convertGridPositions([gridPosition]);
    await attemptMark(device, { ...point, accuracyM }, buttonName);
  }

  /** A free user who has a project finishes a stored walk. */
  async function reviewWalk() {
    const app = await renderApp({
      url: '/walk',
      async prepare(services) {
        await signInTestUser(services);
        await createTestProject(services);
        await storeWalk(services);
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

  test('shows the area of four marked corners with its uncertainty', async () => {
    const { device } = await startWalk();

    await markCorners(device, await convertGridPositions(SQUARE_S));

    await screen.findByText('2.4711 ac');
    expect(screen.getByText('± 0.17 ac')).toBeOnTheScreen();
  });

  test('marks no corner on a double tap of Start', async () => {
    await startWalk();

    await pressButtonAsSecondTap('Mark corner');

    await expect(screen.findByText('Stand still…', {}, { timeout: 500 })).rejects.toThrow();
  });

  test("saves a guest's walk through sign-in and a new project", async () => {
    const { services } = await resumeWalk();
    await pressButton('Finish');
    await enterText('Name', 'Top field');

    await pressButton('Save to project');
    await completeSignIn();
    await enterText('Project name', 'Farm North');
    await pressButton('Create project');

    await screen.findByText('Measured by walking');
    expect((await loadProject(services)).drawings).toMatchObject([
      { kind: 'walk', name: 'Top field', areaM2: expect.closeTo(10_000, 0) },
    ]);
  });

  test('keeps the review when the guest leaves sign-in', async () => {
    await resumeWalk();
    await pressButton('Finish');
    await enterText('Name', 'Top field');
    await pressButton('Save to project');
    await screen.findByRole('button', { name: 'Send code' });

    await pressButton('Close');

    await screen.findByRole('button', { name: 'Save to project', disabled: false });
    expect(screen.getByDisplayValue('Top field')).toBeOnTheScreen();
  });

  test('removes the draft of a saved walk', async () => {
    const { services } = await reviewWalk();

    await pressButton('Save to project');
    await pressButton(/Farm North/);

    await screen.findByText('Measured by walking');
    expect(services.walk.getState()).toEqual([]);
  });

  test('returns to the project chooser when the Paywall is closed', async () => {
    await reviewWalk();
    await pressButton('Save to project');
    await pressButton('New project');
    await screen.findByRole('button', { name: 'Subscribe' });

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: /Farm North/ })).toBeOnTheScreen();
  });

  test('saves a walk to a second project after subscribing', async () => {
    const { services } = await reviewWalk();

    await pressButton('Save to project');
    await pressButton('New project');
    await pressButton('Subscribe');
    await enterText('Project name', 'Farm South');
    await pressButton('Create project');

    await screen.findByText('Measured by walking');
    expect((await loadProject(services, 'Farm South')).drawings).toHaveLength(1);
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
    expect(getWalkPoints(services)).toEqual([]);
  });

  test('continues a walk that has no project from the map', async () => {
    await renderApp({ prepare: (services) => storeWalk(services) });

    await pressButton(/Continue your walk/);

    expect(await screen.findByText('From corner 4')).toBeOnTheScreen();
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
    await pressButton('Close');
    await markCorners(device, points.slice(3), 4);

    expect(getWalkPoints(services)).toMatchObject(
      points.map(({ lat, lon }) => ({ lat: expect.closeTo(lat, 8), lon: expect.closeTo(lon, 8) })),
    );
  });

  test('stores no corner, and says why, when the newest fix is 120 s old', async () => {
    const { device, services } = await startWalk();
    const [point] = await convertGridPositions(SQUARE_S);
    await screen.findByText('Waiting for GPS');
    act(() => device.location.emitFix({ ...point, timestampMs: device.clock.now() - 120_000 }));

    await attemptMark(device, null);

    expect(await screen.findByText(/Corner not marked: no GPS position/)).toBeOnTheScreen();
    expect(getWalkPoints(services)).toEqual([]);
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

  test('offers to close the outline when the start is marked again, 1.4 m off', async () => {
    const { device } = await resumeWalk();

    await markGridPosition(device, [530_001, 179_999]);
    await pressButton('Close the outline');

    await screen.findByRole('heading', { name: 'Save walk' });
    expect(await screen.findByText('2.4711 ac')).toBeOnTheScreen();
  });

  test.each([
    ['Replace corner 2', [3, 2]],
    ['Add as a new corner', [3, 3, 2]],
  ])('offers "%s" for a repeated mark', async (answer, expectedAccuraciesM) => {
    const { device, services } = await resumeWalk(SQUARE_S.slice(0, 2));

    await markGridPosition(device, SQUARE_S[1], { accuracyM: 2 });
    await pressButton(answer);

    await waitFor(() =>
      expect(getWalkPoints(services).map(({ accuracyM }) => accuracyM)).toEqual(
        expectedAccuraciesM,
      ),
    );
  });

  test('asks before storing a mark of ±65 m', async () => {
    const { device, services } = await startWalk();

    await markGridPosition(device, SQUARE_S[0], { accuracyM: 65 });

    await screen.findByText(/only accurate to ±65 m/);
    expect(getWalkPoints(services)).toEqual([]);
  });

  test('stores a weak mark that the user keeps', async () => {
    const { device } = await startWalk();
    await markGridPosition(device, SQUARE_S[0], { accuracyM: 65 });

    await pressButton('Keep it anyway');

    expect(await screen.findByText('1 corner')).toBeOnTheScreen();
  });

  test('highlights the two sides that cross', async () => {
    await resumeWalk([0, 1, 3, 2].map((index) => SQUARE_S[index]));
    await screen.findByText('Sides cross');

    await findReadyMap();

    const { polylines } = getMapContent();
    expect(polylines.filter(({ strokeColor }) => strokeColor === MAP_COLORS.invalid)).toHaveLength(
      2,
    );
  });

  test('deletes an earlier corner, which stays deleted after a restart', async () => {
    const { device } = await resumeWalk([SQUARE_S[0], [530_050, 179_950], ...SQUARE_S.slice(1)]);
    await screen.findByText('5 corners');

    await tapMarker('Corner 2');
    await pressButton('Delete corner');
    await pressButton('Delete');
    await screen.findByText('4 corners');
    await renderApp({ device, url: '/walk' });

    expect(await screen.findByText('2.4711 ac')).toBeOnTheScreen();
  });

  test('marks an earlier corner again, which keeps its number after a restart', async () => {
    const { device } = await resumeWalk([
      SQUARE_S[0],
      SQUARE_S[1],
      [530_080, 180_080],
      SQUARE_S[3],
    ]);

    await pressButton('Edit corners');
    await pressButton('Previous corner');
    await markGridPosition(device, SQUARE_S[2], { buttonName: 'Mark again' });
    await screen.findByText('2.4711 ac');
    await renderApp({ device, url: '/walk' });

    expect(await screen.findByText('2.4711 ac')).toBeOnTheScreen();
  });
});

describe('an unfinished walk of one of two projects', () => {
  /** Restarts the app at `url` after a walk was started in Farm North. */
  async function restartWithWalk(url) {
    const { device } = await renderApp({
      async prepare(services) {
        const [north] = await createTwoProjects(services);
        await storeWalk(services, SQUARE_S, north.project.id);
      },
    });
    return renderApp({ device, url });
  }

  test("is not resumed by the other project's Walk button", async () => {
    await restartWithWalk('/projects');

    await pressButton(/Farm South/);
    await pressTab('Drawings');
    await pressButton('Walk');

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test("is not resumed by the map's Walk button", async () => {
    await restartWithWalk('/');

    await pressButton('Measure by walking');

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test('is saved to its own project when it is resumed from the map', async () => {
    const { services } = await restartWithWalk('/');

    await pressButton(/Continue your walk/);
    await pressButton('Finish');
    await screen.findByText('Project: Farm North');
    await pressButton('Save to project');

    await screen.findByText('Measured by walking');
    expect((await loadProject(services)).drawings).toHaveLength(1);
  });
});
