import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '@/application/account/sign-in';
import { computeGeometryBoundingBox } from '@/domain/geometry/bounding-box';
import { DEMO_PARCELS } from '../../../dev/demo/demo-locations';
import {
  dragMarker,
  findReadyMap,
  getMapContent,
  panMap,
  tapMap,
  tapMarker,
} from '../../support/screens/map-actions';
import {
  closeParcelPanel,
  renderAppWithProject,
  tapDemoParcel,
} from '../../support/screens/parcel-actions';
import { renderApp } from '../../support/screens/render-app';
import { completeSignIn, signInTestUser } from '../../support/screens/sign-in';
import { enterText, pressButton, pressTab } from '../../support/screens/user-actions';
import {
  convertGridPositions,
  createRectangle,
  createTestDrawingDraft,
  createTestParcel,
  SQUARE_S,
} from '../../support/test-parcels';

const SQUARE_AREA = '2.4711 ac';

async function tapCorners(gridPositions) {
  for (const point of await act(() => convertGridPositions(gridPositions))) {
    await tapMap(point);
  }
  await screen.findByText(`${gridPositions.length} corners`);
}

async function drawSquare() {
  const app = await renderApp({ url: '/measure' });
  await tapCorners(SQUARE_S);
  await pressButton('Close shape');
  await screen.findByText('Perimeter');
  return app;
}

describe('Measure', () => {
  test('shows the area before the shape is closed', async () => {
    await renderApp({ url: '/measure' });

    await tapCorners(SQUARE_S.slice(0, 3));

    expect(await screen.findByText('1.2355 ac')).toBeOnTheScreen();
  });

  test('closes the shape on a tap at its first corner, and labels its sides', async () => {
    await renderApp({ url: '/measure' });
    await tapCorners(SQUARE_S);

    await tapMarker('Corner 1');

    expect(await screen.findByText('400.00 m')).toBeOnTheScreen();
    expect(screen.getAllByText('100.00 m')).toHaveLength(4);
  });

  test('keeps the points of crossing sides and shows no area', async () => {
    await renderApp({ url: '/measure' });
    await tapCorners([0, 1, 3, 2].map((index) => SQUARE_S[index]));

    await pressButton('Close shape');

    await screen.findByText('Perimeter');
    expect(screen.getByText('Sides cross')).toBeOnTheScreen();
    expect(screen.getByText('4 corners')).toBeOnTheScreen();
    expect(screen.queryByText(/ ac$/)).not.toBeOnTheScreen();
  });

  test('cannot close two points', async () => {
    await renderApp({ url: '/measure' });

    await tapCorners(SQUARE_S.slice(0, 2));

    expect(screen.getByRole('button', { name: 'Close shape' })).toBeDisabled();
  });

  test('undoes a dragged corner', async () => {
    await drawSquare();
    const [target] = await act(() => convertGridPositions([[530_100, 180_200]]));
    await dragMarker('Corner 3', target);
    await screen.findByText('3.7066 ac');

    await pressButton('Undo');

    expect(await screen.findByText(SQUARE_AREA)).toBeOnTheScreen();
  });

  test('snaps to the corners of a saved parcel', async () => {
    const parcel = await createTestParcel();
    await renderAppWithProject({ parcels: [parcel] });
    await pressButton('Measure');
    await screen.findByText('0 corners');
    await panMap(computeGeometryBoundingBox(parcel.geometry));
    await waitFor(() => expect(getMapContent().polygons).toHaveLength(1));

    await tapCorners(createRectangle(530_001, 180_001, 98));
    await pressButton('Close shape');

    expect(await screen.findByText(SQUARE_AREA)).toBeOnTheScreen();
  });

  test('snaps to a corner of the open parcel that is in no project', async () => {
    const { services } = await renderApp();
    await tapDemoParcel(DEMO_PARCELS.field);
    await closeParcelPanel();
    const { geometry } = await act(() => services.viewedParcels.findParcel(DEMO_PARCELS.field));
    const [lon, lat] = geometry.coordinates[0][0][0];
    await pressButton('Measure');
    await screen.findByText('0 corners');
    await findReadyMap();
    await waitFor(() => expect(getMapContent().polygons).toHaveLength(1));

    await tapMap({ lat: lat + 0.00002, lon });

    await screen.findByText('1 corner');
    expect(services.measureDraft.getState()[0].draft.points).toEqual([{ lat, lon }]);
  });

  test('asks before clearing the drawing', async () => {
    await drawSquare();

    await pressButton('Clear drawing');

    await screen.findByText('All the corners of this drawing will be deleted.');
    expect(screen.getByText('4 corners')).toBeOnTheScreen();
  });

  test("does not resume one project's drawing in another", async () => {
    const { services, content, openUrl } = await renderAppWithProject();
    const draft = { points: await act(() => convertGridPositions(SQUARE_S)), closed: true };
    await act(() => services.measureDraft.updateDraft(services.createUuid(), () => draft));

    await openUrl(`/measure?projectId=${content.project.id}`);

    await screen.findByText('Project: Farm North');
    expect(screen.getByText('0 corners')).toBeOnTheScreen();
  });

  test('restores a cleared drawing with Undo', async () => {
    await drawSquare();
    await pressButton('Clear drawing');
    await pressButton('Delete');
    await screen.findByText('0 corners');

    await pressButton('Undo');

    expect(await screen.findByText(SQUARE_AREA)).toBeOnTheScreen();
  });

  test('resumes the draft after a restart', async () => {
    const { device } = await drawSquare();

    await renderApp({ device, url: '/measure' });

    expect(await screen.findByText(SQUARE_AREA)).toBeOnTheScreen();
  });

  test("saves a guest's drawing through sign-in and a new project", async () => {
    await drawSquare();
    await pressButton('Save drawing');
    await enterText('Name', 'New paddock');
    await pressButton('Save');

    await completeSignIn();
    await enterText('Project name', 'Farm North');
    await pressButton('Create project');

    expect(await screen.findByRole('heading', { name: 'New paddock' })).toBeOnTheScreen();
    expect(screen.getByText(SQUARE_AREA)).toBeOnTheScreen();
  });

  test("resumes the account's earlier draft after a guest's drawing is saved to it", async () => {
    const { services, openUrl } = await renderAppWithProject();
    const { email } = services.session.getState().account;
    await openUrl('/measure');
    await tapCorners(SQUARE_S.slice(0, 3));
    await act(() => signOut(services));
    await screen.findByRole('tab', { name: 'Map' });
    await openUrl('/measure');
    await tapCorners(SQUARE_S.slice(0, 2));
    await act(() => signInTestUser(services, { email }));
    await pressButton('Save drawing');
    await pressButton('Save');
    await pressButton(/Farm North/);
    await screen.findByRole('heading', { name: 'Untitled drawing' });

    await openUrl('/measure');

    expect(await screen.findByText('3 corners')).toBeOnTheScreen();
  });

  test('keeps the shape when the guest leaves sign-in', async () => {
    await drawSquare();
    await pressButton('Save drawing');
    await pressButton('Save');
    await screen.findByLabelText('Email address');

    await pressButton(/^(Close|Back)$/);

    await screen.findByRole('button', { name: 'Save drawing', disabled: false });
    expect(screen.getByText(SQUARE_AREA)).toBeOnTheScreen();
  });
});

describe('Drawing', () => {
  async function openDrawing(draftOptions) {
    const app = await renderAppWithProject({
      drawings: [await createTestDrawingDraft(draftOptions)],
    });
    await findReadyMap();
    await app.openUrl(`/drawing?itemId=${app.content.drawings[0].id}`);
    return app;
  }

  test('shows the uncertainty of a walked area', async () => {
    const points = (await convertGridPositions(SQUARE_S)).map((point) => ({
      ...point,
      accuracyM: 5,
    }));

    await openDrawing({ kind: 'walk', points });

    expect(await screen.findByText('± 0.17 ac')).toBeOnTheScreen();
  });

  test('renames the drawing', async () => {
    await openDrawing();
    await pressButton('Name and lot');

    await enterText('Name', 'Lower paddock');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Lower paddock' })).toBeOnTheScreen();
  });

  test('navigates to the selected corner', async () => {
    await openDrawing();
    await pressTab('Corners');
    await pressButton(/E 530100\.00, N 180100\.00/);

    await pressButton('Navigate to corner 3');

    expect(await screen.findAllByText(/Corner 3/)).not.toHaveLength(0);
  });
});
