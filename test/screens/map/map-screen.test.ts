import { act, screen, waitFor } from '@testing-library/react-native';
import { expandBoundingBox } from '@/domain/geometry/bounding-box';
import { DEMO_FARM_CENTER } from '../../../dev/demo/demo-locations';
import { findReadyMap, getMapContent, panMap } from '../../support/screens/map-actions';
import { renderAppWithProject } from '../../support/screens/parcel-actions';
import { renderApp } from '../../support/screens/render-app';
import { pressButton } from '../../support/screens/user-actions';
import {
  convertGridPositions,
  createRectangle,
  createTestParcel,
} from '../../support/test-parcels';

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
  const { device, services } = await renderAppWithProject({ parcels });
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

test('unmounts the online tile layers and says so while offline', async () => {
  const { device } = await renderApp();
  await findReadyMap();
  expect(getMapContent().tileLayers).toHaveLength(2);

  act(() => device.network.setOnline(false));

  expect(await screen.findByText('Offline: saved parcels only')).toBeOnTheScreen();
  expect(getMapContent().tileLayers).toEqual([]);
});
