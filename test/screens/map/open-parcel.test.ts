import { act, screen, waitFor } from '@testing-library/react-native';
import { lookupParcelEndpoint } from '@/domain/api/parcel-endpoints';
import { expandBoundingBox } from '@/domain/geometry/bounding-box';
import {
  DEMO_EMPTY_POINTS,
  DEMO_PARCELS,
  FRENCH_DEMO_PARCELS,
} from '../../../dev/demo/demo-locations';
import { panMap, tapMap, tapMapWithoutPanning } from '../../support/screens/map-actions';
import {
  closeParcelPanel,
  countParcelLookups,
  findParcelPanel,
  renderAppWithProject,
  tapDemoParcel,
} from '../../support/screens/parcel-actions';
import { renderApp } from '../../support/screens/render-app';
import { completeSignIn, signInTestUser } from '../../support/screens/sign-in';
import { pressButton } from '../../support/screens/user-actions';
import { convertGridPositions, createTestParcel } from '../../support/test-parcels';

const { field, pondField, farmyard, orchard, meadow, cottage, paddock, barn } = DEMO_PARCELS;

async function consumeViewQuota({ api }, viewCount) {
  for (const { point } of [farmyard, orchard, meadow, cottage, pondField].slice(0, viewCount)) {
    await api.callEndpoint(lookupParcelEndpoint, { kind: 'point', point });
  }
}

/** Routes only the next parcel lookup through `respond(send)`. */
function interceptNextLookup({ network }, respond) {
  const { intercept } = network;
  network.intercept = (request, send) => {
    if (!request.url.endsWith(lookupParcelEndpoint.path)) {
      return send();
    }
    network.intercept = intercept;
    return respond(send);
  };
}

function failNextLookup(device, code, status) {
  const error = { code, message: 'refused by the test', details: {} };
  interceptNextLookup(device, async () => Response.json({ error }, { status }));
}

describe('view quota', () => {
  test('acceptance 1: displays the fifth new parcel and shows the Paywall for the sixth', async () => {
    await renderApp({ prepare: (services) => consumeViewQuota(services, 4) });
    await screen.findByText('1 free view left today');

    await tapDemoParcel(pondField);
    expect(screen.getByText('0 free views left today')).toBeOnTheScreen();
    await closeParcelPanel();
    await tapMap(field.point);

    expect(await screen.findByRole('heading', { name: 'Merestone Pro' })).toBeOnTheScreen();
  });

  test('acceptance 2: displays a French parcel when the British quota is spent', async () => {
    await renderApp({ prepare: (services) => consumeViewQuota(services, 5) });
    await screen.findByText('0 free views left today');

    await tapMap(FRENCH_DEMO_PARCELS.field.point);

    expect(await screen.findAllByText(FRENCH_DEMO_PARCELS.field.inspireId)).not.toHaveLength(0);
    expect(await screen.findByText('4 free views left today')).toBeOnTheScreen();
  });

  test('asks a guest behind a busy address to sign in, and then opens the parcel', async () => {
    const { device } = await renderApp();
    failNextLookup(device, 'guest-limit-reached', 429);
    await tapMap(field.point);

    await completeSignIn();

    expect(await findParcelPanel(field)).toBeOnTheScreen();
  });

  test('opens the refused parcel after a purchase', async () => {
    await renderApp({
      prepare: async (services) => {
        await signInTestUser(services);
        await consumeViewQuota(services, 5);
      },
    });
    await tapMap(field.point);

    await pressButton('Subscribe');

    expect(await findParcelPanel(field)).toBeOnTheScreen();
  });
});

describe('requests', () => {
  test('shows the panel after one request, while every other request is unanswered', async () => {
    const { device } = await renderApp();
    device.network.intercept = (request, send) =>
      request.url.endsWith(lookupParcelEndpoint.path) ? send() : new Promise(() => undefined);

    await tapDemoParcel(field);

    expect(countParcelLookups(device)).toBe(1);
  });

  test('reopens a viewed parcel after a restart without a request', async () => {
    const { device } = await renderApp();
    await tapDemoParcel(field);

    await renderApp({ device });
    await tapDemoParcel(field);

    expect(countParcelLookups(device)).toBe(1);
  });

  test('opens a saved parcel without a request', async () => {
    const parcel = await createTestParcel({ hasAllOverlaps: true });
    const [center] = await convertGridPositions([[530_050, 180_050]]);
    const { device } = await renderAppWithProject({ parcels: [parcel] });

    await tapMap(center);

    await findParcelPanel(parcel);
    expect(countParcelLookups(device)).toBe(0);
  });

  test('keeps the parcel of the newer tap when an older response arrives later', async () => {
    const { device, services } = await renderApp();
    let releaseResponse;
    interceptNextLookup(device, (send) =>
      new Promise((resolve) => (releaseResponse = resolve)).then(send),
    );
    await tapMap(field.point);
    await waitFor(() => expect(releaseResponse).toBeDefined());
    await tapDemoParcel(orchard);

    releaseResponse();

    await waitFor(() => expect(services.viewedParcels.listParcels()).toHaveLength(2));
    await waitFor(() => expect(services.queryClient.isMutating()).toBe(0));
    expect(screen.getByRole('heading', { name: orchard.inspireId })).toBeOnTheScreen();
  });

  test('zooms in instead of spending a view on a tap at the scale of a country', async () => {
    const { device, services } = await renderApp();

    await tapMapWithoutPanning(field.point);

    await waitFor(() =>
      expect(services.lastCamera.getState().center.lat).toBeCloseTo(field.point.lat),
    );
    expect(countParcelLookups(device)).toBe(0);
  });

  test('zooms in to the outlines on a tap at the scale of a village', async () => {
    const { device, services } = await renderApp();
    const { lat, lon } = field.point;
    await panMap(expandBoundingBox([lon, lat, lon, lat], 2000));

    await tapMapWithoutPanning(field.point);

    await waitFor(() => expect(services.lastCamera.getState().zoom).toBe(17));
    expect(countParcelLookups(device)).toBe(0);
  });
});

describe('a title inside a local parcel', () => {
  async function viewPaddock() {
    const app = await renderApp();
    await tapDemoParcel(paddock);
    await closeParcelPanel();
    return app;
  }

  /** The snapshot comes from another installation, so this one has not viewed it today. */
  async function savePaddock(overrides) {
    const { services } = await renderApp();
    const { parcel } = await act(() =>
      services.api.callEndpoint(lookupParcelEndpoint, { kind: 'point', point: paddock.point }),
    );
    return renderAppWithProject({ parcels: [{ ...parcel, ...overrides }] });
  }

  test('opens the barn after the paddock has been viewed', async () => {
    await viewPaddock();

    await tapMap(barn.point);

    expect(await findParcelPanel(barn)).toBeOnTheScreen();
  });

  test('opens the barn inside a saved snapshot that lists no overlaps', async () => {
    await savePaddock({ hasAllOverlaps: undefined, overlappingIds: [] });

    await tapMap(barn.point);

    expect(await findParcelPanel(barn)).toBeOnTheScreen();
  });

  test('opens the saved paddock without spending a view', async () => {
    await savePaddock();

    await tapDemoParcel(paddock);

    expect(await screen.findByText('5 free views left today')).toBeOnTheScreen();
  });

  test('opens the paddock when the request fails', async () => {
    const { device } = await viewPaddock();
    failNextLookup(device, 'source-unavailable', 503);

    await tapMap(barn.point);

    expect(await findParcelPanel(paddock)).toBeOnTheScreen();
  });

  test('opens the paddock while offline', async () => {
    const { device } = await viewPaddock();
    act(() => device.network.setOnline(false));

    await tapMap(barn.point);

    expect(await findParcelPanel(paddock)).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('removes the offline message on reconnecting', async () => {
    const { device } = await renderApp();
    act(() => device.network.setOnline(false));
    await tapMap(field.point);
    await screen.findByText(/this parcel is not saved on your phone/);

    act(() => device.network.setOnline(true));

    await waitFor(() => expect(screen.queryAllByText(/is not saved on your phone/).length).toBe(0));
  });

  test('says that a lane has no parcel', async () => {
    await renderApp();

    await tapMap(DEMO_EMPTY_POINTS.lane);

    expect(await screen.findByText('No parcel at this point')).toBeOnTheScreen();
  });

  test('offers to try again when the parcel service is unavailable', async () => {
    const { device } = await renderApp();
    failNextLookup(device, 'source-unavailable', 503);
    await tapMap(field.point);
    await screen.findByText('Parcel service unavailable, try again');

    await pressButton('Try again');

    expect(await findParcelPanel(field)).toBeOnTheScreen();
  });

  test('reads only the local store while offline, and says so', async () => {
    const { device } = await renderApp();
    act(() => device.network.setOnline(false));

    await tapMap(field.point);

    expect(await screen.findByText(/this parcel is not saved on your phone/)).toBeOnTheScreen();
    expect(countParcelLookups(device)).toBe(0);
  });
});
