import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { signOut } from '@/application/account/sign-in';
import { expandBoundingBox } from '@/domain/geometry/bounding-box';
import { DEMO_FARM_CENTER, DEMO_PARCELS } from '../../../dev/demo/demo-locations';
import { findReadyMap, getMapContent, panMap, tapMarker } from '../../support/screens/map-actions';
import {
  closeParcelPanel,
  countParcelLookups,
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
  await act(() => services.sync.syncNow());
  await act(() => services.lastCamera.updateState(() => ({ center, zoom: 17 })));
  device.network.intercept = () => new Promise(() => undefined);
  device.documentFiles.readPaths.length = 0;

  await renderApp({ device });

  await findReadyMap();
  await waitFor(() => expect(getMapContent().polygons).toHaveLength(1));
  expect(new Set(device.documentFiles.readPaths).size).toBe(1);
});

test('shows the same view after another screen has covered the map', async () => {
  const { services } = await renderApp();
  const { lat, lon } = DEMO_FARM_CENTER;
  await panMap(expandBoundingBox([lon, lat, lon, lat], 200));

  await pressButton('Search');
  await pressButton('Back');

  await findReadyMap();
  // Only Android mounts a new map.
  const latitude = {
    android: getMapContent().map.initialRegion.latitude,
    ios: services.lastCamera.getState().center.lat,
  }[Platform.OS];
  expect(latitude).toBeCloseTo(lat, 5);
});

describe('first launch', () => {
  test('opens the parcel where the user is', async () => {
    const { device } = await renderApp();
    device.location.setPosition(field.point);

    await pressButton('Parcel where I am');

    expect(await findParcelPanel(field)).toBeOnTheScreen();
  });

  test('spends no view on an imprecise position', async () => {
    const { device } = await renderApp();
    device.location.setPosition({ ...field.point, accuracyM: 65 });

    await pressButton('Parcel where I am');

    await screen.findByText(/only known to ±65 m/);
    expect(countParcelLookups(device)).toBe(0);
  });

  test('drops its hints for good after the first parcel', async () => {
    const { device } = await renderApp();
    await tapDemoParcel(field);
    await closeParcelPanel();

    await renderApp({ device });

    await screen.findByText('4 free views left today');
    expect(screen.queryAllByText(/^(Tap a parcel|Parcel where I am)$/).length).toBe(0);
  });
});

describe('pin card', () => {
  test.each([
    ['national', /^E 530624\.9\d, N 178388\.4\d$/],
    ['wgs84', '51.489366, -0.119926'],
  ])('follows the %s coordinate display', async (coordDisplay, expectedText) => {
    await renderApp({
      url: '/?lat=51.4893656495&lon=-0.1199255718',
      prepare: ({ preferences }) =>
        preferences.updateState((state) => ({ ...state, coordDisplay })),
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('offers no parcel for an approximate position', async () => {
    await renderApp({ url: '/?lat=51.81&lon=-1.87&pointKind=approximate&label=Church%20Lane' });

    await screen.findByText('Church Lane');

    expect(screen.queryByText('Open the parcel here')).not.toBeOnTheScreen();
  });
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

  test('removes the pin', async () => {
    const { services, openUrl } = await renderApp({ prepare: (base) => signInTestUser(base) });
    await openUrl(`/?lat=${field.point.lat}&lon=${field.point.lon}`);
    await screen.findByText('Open the parcel here');

    await act(() => signOut(services));

    await findReadyMap();
    expect(screen.queryByText('Open the parcel here')).not.toBeOnTheScreen();
  });

  test('returns the map to the whole country', async () => {
    await viewParcelAndSignOut();

    await findReadyMap();

    expect(getMapContent().map.initialRegion.latitudeDelta).toBeGreaterThan(5);
  });

  test('does not start at the previous camera after a restart', async () => {
    const { device } = await viewParcelAndSignOut();

    await renderApp({ device });

    await findReadyMap();
    expect(getMapContent().map.initialRegion.latitudeDelta).toBeGreaterThan(5);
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
  expect(getMapContent().tileLayers).toHaveLength(3);

  act(() => device.network.setOnline(false));

  expect(await screen.findByText('Offline: saved parcels only')).toBeOnTheScreen();
  expect(getMapContent().tileLayers).toEqual([]);
});
