import { screen, waitFor } from '@testing-library/react-native';
import { MAP_COLORS } from '@/ui/tokens';
import { DEMO_PARCELS } from '../../../dev/demo/demo-locations';
import { findReadyMap, getMapContent } from '../../support/screens/map-actions';
import { tapDemoParcel } from '../../support/screens/parcel-actions';
import { renderApp } from '../../support/screens/render-app';
import { pressControl } from '../../support/screens/user-actions';

function listLayerIds() {
  return getMapContent().tileLayers.map(
    ({ urlTemplate }) => urlTemplate.match(/tiles\/(.+?)\//)[1],
  );
}

function renderWithFloodZones() {
  return renderApp({
    prepare: ({ layerSettings }) =>
      layerSettings.updateState((settings) => ({ ...settings, overlays: ['flood-zones'] })),
  });
}

test('starts with Hybrid', async () => {
  await renderApp();

  await findReadyMap();

  expect(listLayerIds()).toEqual(['imagery', 'streets', 'outlines']);
});

test('credits OpenStreetMap first', async () => {
  await renderApp();

  expect(await screen.findByText(/^© OpenStreetMap contributors/)).toBeOnTheScreen();
});

test.each([
  ['Satellite', ['imagery', 'outlines']],
  ['Map', ['street-map', 'map-outlines']],
])('switches to %s in one tap and remembers it', async (name, expectedLayerIds) => {
  const { device } = await renderApp();
  await findReadyMap();
  await pressControl('radio', name);
  await waitFor(() => expect(listLayerIds()).toEqual(expectedLayerIds));

  await renderApp({ device });

  await findReadyMap();
  expect(listLayerIds()).toEqual(expectedLayerIds);
});

test('shows the legend of an overlay beside the open parcel', async () => {
  await renderWithFloodZones();

  await tapDemoParcel(DEMO_PARCELS.field);

  expect(screen.getByText('Higher risk')).toBeOnTheScreen();
});

test('says in the legend that an overlay needs a closer view', async () => {
  await renderWithFloodZones();

  expect(await screen.findByText('Zoom in to see this layer')).toBeOnTheScreen();
});

test('leaves the open parcel unfilled over an overlay', async () => {
  await renderWithFloodZones();

  await tapDemoParcel(DEMO_PARCELS.field);

  expect(getMapContent().polygons.map(({ fillColor }) => fillColor)).toEqual([MAP_COLORS.noFill]);
});
