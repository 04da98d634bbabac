import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { landDataEndpoint } from '@/domain/api/land-endpoints';
import { DEMO_PARCELS } from '../../../dev/demo/demo-locations';
import { findReadyMap, getMapContent, panMap } from '../../support/screens/map-actions';
import {
  findParcelPanel,
  renderAppWithProject,
  tapDemoParcel,
  waitForLandData,
} from '../../support/screens/parcel-actions';
import { renderApp } from '../../support/screens/render-app';
import { pressButton, pressControl, pressTab } from '../../support/screens/user-actions';
import { createTestLandData } from '../../support/test-land-data';
import { createTestParcel } from '../../support/test-parcels';

function hasTileLayer(layer) {
  return getMapContent().tileLayers.some(({ urlTemplate }) => urlTemplate.includes(`/${layer}/`));
}

describe('Layers', () => {
  test('keeps an enabled layer on the map after a restart', async () => {
    const { device } = await renderApp();
    await findReadyMap();
    await pressButton('Map layers');
    fireEvent(await screen.findByLabelText('Flood zones'), 'valueChange', true);
    await waitFor(() => expect(hasTileLayer('flood-zones')).toBe(true));

    await renderApp({ device });
    await findReadyMap();

    expect(hasTileLayer('flood-zones')).toBe(true);
  });

  test("shows a layer's legend and its source for the visible area", async () => {
    await renderApp();
    await panMap([-3.44, 56.39, -3.42, 56.4]);

    await pressButton('Map layers');

    expect(await screen.findByText('Higher risk')).toBeOnTheScreen();
    expect(screen.getByText('© SEPA')).toBeOnTheScreen();
  });

  test('says which layers have no data in the visible area', async () => {
    await renderApp();
    await panMap([31.2, 30, 31.21, 30.01]);

    await pressButton('Map layers');

    expect(await screen.findAllByText('No data for this area')).toHaveLength(4);
  });

  test("shows the full notices of the visible sources from the map's attribution", async () => {
    await renderApp();
    await panMap([-1.27, 51.75, -1.26, 51.76]);

    await pressControl('link', 'Data sources and licences');

    expect(await screen.findByText(/Ordnance Survey 100026316/)).toBeOnTheScreen();
    expect(screen.getByText(/Contains modified Copernicus Sentinel data/)).toBeOnTheScreen();
  });

  test('shows the notices of an expanded group of sources', async () => {
    await renderApp({ url: '/licences' });

    await pressButton('Coordinate transformations');

    expect(screen.getByText(/Ordnance Survey Limited 2016/)).toBeOnTheScreen();
  });
});

describe('Land data', () => {
  test('names the listed building of a parcel', async () => {
    await renderApp();

    await tapDemoParcel(DEMO_PARCELS.farmyard);

    expect(await screen.findByText('Merebrook Farmhouse (Grade II)')).toBeOnTheScreen();
  });

  test('does not show the empty result of a partial data set as clear', async () => {
    await renderApp();

    await tapDemoParcel(DEMO_PARCELS.field);

    expect(await screen.findAllByText('None mapped (incomplete data)')).toHaveLength(5);
    expect(screen.getByText(/^An empty result does not prove/)).toBeOnTheScreen();
  });

  test("opens HM Land Registry's search with the INSPIRE ID on the clipboard", async () => {
    const { services } = await renderApp();
    await tapDemoParcel(DEMO_PARCELS.field);

    await pressButton('Official register');

    await waitFor(() =>
      expect(services.linking.openedUrls).toEqual([
        expect.stringContaining('search-property-information.service.gov.uk'),
      ]),
    );
    expect(services.clipboard.text).toBe(DEMO_PARCELS.field.inspireId);
  });

  test('shows a failed source as unavailable until a retry succeeds', async () => {
    const { device } = await renderApp();
    device.network.intercept = (request, send) =>
      request.url.endsWith(landDataEndpoint.path)
        ? Response.json(createTestLandData({ floodZones: 'unavailable' }))
        : send();
    await tapDemoParcel(DEMO_PARCELS.field);
    await screen.findByText('Unavailable');

    device.network.intercept = (_request, send) => send();
    await pressButton('Try again');

    expect(await screen.findByText('Flood zone 3')).toBeOnTheScreen();
  });

  test('shows the land data and 3D view of a saved parcel after an offline restart', async () => {
    const parcel = await createTestParcel();
    const { device, services, content } = await renderAppWithProject({ parcels: [parcel] });
    const itemId = content.parcels[0].id;
    await waitForLandData(services, content.parcels);
    device.network.setOnline(false);

    const { openUrl } = await renderApp({ device });
    await findReadyMap();
    await openUrl(`/?itemId=${itemId}`);
    await findParcelPanel(parcel);

    expect(screen.getByText('Mean slope')).toBeOnTheScreen();
    expect(screen.getByText('Conservation area')).toBeOnTheScreen();
    await pressTab('3D');
    expect(screen.getByText(/^Vertical exaggeration ×\d/)).toBeOnTheScreen();
  });

  test('rotates the 3D view when it is dragged', async () => {
    await renderApp();
    await tapDemoParcel(DEMO_PARCELS.field);
    await pressTab('3D');
    const view = await screen.findByLabelText(/^3D view of the parcel/);
    fireEvent(view, 'layout', { nativeEvent: { layout: { width: 350, height: 200 } } });
    const initialPath = screen.getByTestId('relief-outline').props.d;

    await act(async () =>
      fireGestureHandler(
        getByGestureTestId('relief-pan'),
        [0, 40, 80].map((translationX) => ({ translationX })),
      ),
    );

    expect(screen.getByTestId('relief-outline').props.d).not.toBe(initialPath);
  });
});
