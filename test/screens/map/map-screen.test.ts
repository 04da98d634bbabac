import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '@/application/account/sign-in';
import { expandBoundingBox } from '@/domain/geometry/bounding-box';
import { DEMO_FARM_CENTER, DEMO_PARCELS } from '../../../dev/demo/demo-locations';
import { findReadyMap, getMapContent, panMap, tapMarker } from '../../support/screens/map-actions';
import {
  closeParcelPanel,
  findParcelPanel,
  renderAppWithProject,
  tapDemoParcel,
  waitForLandData,
} from '../../support/screens/parcel-actions';
import { renderApp } from '../../support/screens/render-app';
import { signInTestUser } from '../../support/screens/sign-in';
import { enterText, pressButton } from '../../support/screens/user-actions';
import {
  convertGridPositions,
  createRectangle,
  createTestParcel,
} from '../../support/test-parcels';

const { field } = DEMO_PARCELS;

test('starts where the last session ended', async () => {
  const { device, services } = await renderApp();
  const { lat, lon } = DEMO_FARM_CENTER;
  await panMap(expandBoundingBox([lon, lat, lon, lat], 200));
  await waitFor(() => expect(services.lastCamera.getState()).not.toBeNull());

  await renderApp({ device });

  await findReadyMap();
  expect(getMapContent().map.initialRegion).toMatchObject({
    latitude: expect.closeTo(lat, 5),
    longitude: expect.closeTo(lon, 5),
  });
});

test('starts without a response and reads only the geometry in view', async () => {
  const distantRing = createRectangle(540_000, 190_000, 100);
  const parcels = [
    await createTestParcel(),
    await createTestParcel({ inspireId: '10000002', ring: distantRing }),
  ];
  const [center] = await convertGridPositions([[530_050, 180_050]]);
  const { device, services, content } = await renderAppWithProject({ parcels });
  // A pending land data request or sync would read its parcel after the restart.
  await waitForLandData(services, content.parcels);
  await services.sync.syncNow();
  await services.lastCamera.updateState(() => ({ center, zoom: 17 }));
  device.network.intercept = () => new Promise(() => undefined);
  device.documentFiles.readPaths.length = 0;

  await renderApp({ device });

  await findReadyMap();
  await waitFor(() => expect(getMapContent().polygons).toHaveLength(1));
  expect(new Set(device.documentFiles.readPaths).size).toBe(1);
});

test('moves to the position and marks it', async () => {
  const { device, services } = await renderApp();
  device.location.setPosition(DEMO_FARM_CENTER);
  await findReadyMap();

  await pressButton('Show my position');

  expect(await screen.findByLabelText('Your position')).toBeOnTheScreen();
  await waitFor(() =>
    expect(services.lastCamera.getState().center.lat).toBeCloseTo(DEMO_FARM_CENTER.lat, 4),
  );
});

test('opens the parcel under the position dot', async () => {
  const { device } = await renderApp();
  device.location.setPosition(field.point);
  await findReadyMap();
  await pressButton('Show my position');
  await screen.findByText('Tap a parcel');

  await tapMarker('Your position');

  expect(await findParcelPanel(field)).toBeOnTheScreen();
});

test('offers to continue an unsaved walk', async () => {
  const points = [{ ...field.point, accuracyM: 3 }];
  await renderApp({ prepare: ({ walk }) => walk.updateState((state) => ({ ...state, points })) });

  await pressButton(/Continue your walk/);

  expect(await screen.findByRole('heading', { name: 'Walk Measure' })).toBeOnTheScreen();
});

describe('signing out', () => {
  async function viewParcelAndSignOut() {
    const app = await renderApp({ prepare: (services) => signInTestUser(services) });
    await tapDemoParcel(field);
    await closeParcelPanel();
    await act(() => signOut(app.services));
    return app;
  }

  test('closes the open parcel', async () => {
    await viewParcelAndSignOut();

    expect(screen.queryByText(field.inspireId)).not.toBeOnTheScreen();
  });

  test('removes the viewed parcels from offline search', async () => {
    const { device } = await viewParcelAndSignOut();
    act(() => device.network.setOnline(false));

    await pressButton('Search');
    await enterText('Parcel ID, place or coordinate', field.inspireId);

    expect(await screen.findByText('No parcel or place found')).toBeOnTheScreen();
  });
});

test('unmounts the online tile layers and says so while offline', async () => {
  const { device } = await renderApp();
  await findReadyMap();
  expect(getMapContent().tileLayers).toHaveLength(2);

  act(() => device.network.setOnline(false));

  expect(await screen.findByText('Offline: saved parcels only')).toBeOnTheScreen();
  expect(getMapContent().tileLayers).toEqual([]);
});
