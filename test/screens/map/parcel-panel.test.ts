import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { MAP_COLORS } from '@/ui/tokens';
import { DEMO_PARCELS } from '../../../dev/demo/demo-locations';
import { findReadyMap, getMapContent, tapMarker } from '../../support/screens/map-actions';
import {
  closeParcelPanel,
  findParcelPanel,
  renderAppWithProject,
  tapDemoParcel,
} from '../../support/screens/parcel-actions';
import { renderApp } from '../../support/screens/render-app';
import { signInTestUser } from '../../support/screens/sign-in';
import { pressButton, pressControl, pressTab } from '../../support/screens/user-actions';
import {
  createRectangle,
  createTestParcel,
  densifyRing,
  SQUARE_S,
} from '../../support/test-parcels';

const { field, orchard, barn, paddock, wood, cottage } = DEMO_PARCELS;

async function openDemoParcel(demoParcel) {
  const app = await renderApp();
  await tapDemoParcel(demoParcel);
  return app;
}

async function openSavedParcel(parcelOptions) {
  const parcel = await createTestParcel(parcelOptions);
  const app = await renderAppWithProject({ parcels: [parcel] });
  await findReadyMap();
  await app.openUrl(`/?itemId=${app.content.parcels[0].id}`);
  await findParcelPanel(parcel);
  return app;
}

function listCornerRowLabels() {
  return screen.getAllByLabelText(/^Copy corner/).map(({ props }) => props.accessibilityLabel);
}

describe('Data', () => {
  test('shows the computed and the registered area, each with its label', async () => {
    await openSavedParcel({ registeredAreaM2: 10_600 });

    expect(screen.root).toHaveTextContent(/Area2\.4711 ac1\.0000 haRegistered area2\.6193 ac/);
  });

  test('gives square metres as the second unit of a house plot', async () => {
    await openSavedParcel({ ring: createRectangle(530_000, 180_000, 5, 30) });

    expect(screen.root).toHaveTextContent(/Area0\.0371 ac150 m²/);
  });

  test('names the nearest street first, and the source last', async () => {
    await openDemoParcel(cottage);

    await screen.findByText(/^Near Church Lane/);

    expect(screen.root).toHaveTextContent(
      /Near Church Lane.*Area.*Flood.*Conservation area.*Source/,
    );
  });

  test('shows the ID and the area once each', async () => {
    await openSavedParcel();

    expect(screen.getAllByText(/10000001|2\.4711 ac/).length).toBe(2);
  });

  test("labels the record's date and the retrieval date", async () => {
    await openSavedParcel({ dataDate: '2003-01-09' });

    expect(screen.root).toHaveTextContent(/Date of the record9 Jan 2003Retrieved1 Jun 2026/);
  });

  test('does not offer "Add to project" for a saved parcel', async () => {
    await openSavedParcel();

    expect(screen.queryByRole('button', { name: 'Add to project' })).not.toBeOnTheScreen();
  });

  test('hides a missing registered area', async () => {
    await openSavedParcel();

    expect(screen.queryByText('Registered area')).not.toBeOnTheScreen();
  });

  test('states the source, date, disclaimer and general-boundaries caveat', async () => {
    await openSavedParcel({ dataDate: '2026-03-01' });

    for (const text of [
      'HM Land Registry',
      '1 Mar 2026',
      /Not an official/,
      /general boundaries/,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('states the accuracy of converted Romanian coordinates', async () => {
    const ring = createRectangle(587_000, 326_000, 100);
    await openSavedParcel({ countryCode: 'RO', sourceEpsgCode: 3844, ring });

    expect(screen.getByText(/can differ from the official ones by up to 1\.5 m/)).toBeOnTheScreen();
  });

  test("passes the centroid to the platform's navigation app", async () => {
    const { device } = await openSavedParcel();

    await pressButton('Open in navigation app');

    const expectedUrl = {
      ios: 'https://maps.apple.com/?daddr=51.504430,-0.127590',
      android: 'geo:51.504430,-0.127590?q=51.504430,-0.127590',
    }[Platform.OS];
    await waitFor(() => expect(device.linking.openedUrls).toEqual([expectedUrl]));
  });
});

test('adds the parcel to a project and marks it on the summary card', async () => {
  await renderAppWithProject();
  await tapDemoParcel(field);

  await pressButton('Add to project');
  await pressButton(/Farm North/);

  expect(await screen.findByText('In a project')).toBeOnTheScreen();
});

test.each([
  ['Export', 'Export'],
  ['Split', 'Split'],
  ['Download offline', 'Download offline'],
  ['Follow boundary', 'Boundary line'],
])('opens "%s" for a parcel that is in no project', async (action, expectedHeading) => {
  const { device } = await renderApp({
    prepare: (services) => signInTestUser(services, { plan: 'pro' }),
  });
  device.location.setPosition(field.point);
  await tapDemoParcel(field);

  await pressButton(action);

  await waitFor(() =>
    expect(screen.root).toHaveTextContent(new RegExp(expectedHeading + field.inspireId)),
  );
});

test.each(['Data', 'Corners', 'Sides'])(
  'labels a simplified outline on the %s tab',
  async (tab) => {
    await openSavedParcel({ sourceId: 'gb-planning-data' });

    await pressTab(tab);

    expect(screen.getByText(/^Simplified outline/)).toBeOnTheScreen();
  },
);

describe('Corners', () => {
  test('heads the outer boundary and a hole', async () => {
    await openSavedParcel({ holes: [createRectangle(530_040, 180_040, 20)] });

    await pressTab('Corners');

    expect(screen.root).toHaveTextContent(/Outer boundary1E.*Hole 15E/);
  });

  test('acceptance 3: copy-all in WGS84 writes one line of 6 decimals per corner', async () => {
    const { device } = await openDemoParcel(field);
    await pressTab('Corners');
    await pressControl('radio', 'WGS84');
    await screen.findByRole('radio', { name: 'WGS84', checked: true });

    await pressButton('Copy all');

    await screen.findByText('12 corners copied');
    expect(device.clipboard.text.split('\n')).toEqual(
      Array(12).fill(expect.stringMatching(/^51\.\d{6}, -1\.\d{6}$/)),
    );
  });

  test('copies one corner in the national grid', async () => {
    const { device } = await openSavedParcel();
    await pressTab('Corners');

    await pressButton('Copy corner 4');

    await waitFor(() => expect(device.clipboard.text).toBe('E 530000.00, N 180000.00'));
  });

  test('lists only the main corners without renumbering them', async () => {
    await openSavedParcel({ ring: densifyRing(SQUARE_S, 100) });
    await pressTab('Corners');

    await pressControl('switch', 'Main corners');

    expect(listCornerRowLabels()).toEqual(
      [1, 101, 201, 301].map((number) => `Copy corner ${number}`),
    );
  });

  test('mounts a few dozen rows and labels for a title of 4,323 corners', async () => {
    await openDemoParcel(wood);

    await pressTab('Corners');

    expect(screen.getByText(/of 4,323$/)).toBeOnTheScreen();
    expect(listCornerRowLabels().length).toBeLessThanOrEqual(40);
    expect(getMapContent().markers.length).toBeGreaterThan(3);
    expect(getMapContent().markers.length).toBeLessThanOrEqual(40);
  });
});

function listHighlightVertexCounts() {
  return getMapContent()
    .polylines.filter(({ strokeColor }) => strokeColor === MAP_COLORS.highlight)
    .map(({ coordinates }) => coordinates.length);
}

describe('Sides', () => {
  async function openDenseSquare() {
    await openSavedParcel({ ring: densifyRing(SQUARE_S, 4) });
    await pressTab('Sides');
  }

  test('lists the lengths between main corners', async () => {
    await openDenseSquare();

    expect(screen.getAllByRole('button', { name: /100\.00 m/ }).length).toBe(4);
  });

  test('labels the map with the same lengths', async () => {
    await openDenseSquare();

    expect(within(await findReadyMap()).getAllByText('100.00 m').length).toBe(4);
  });

  test('expands a side to its individual sides', async () => {
    await openDenseSquare();

    await pressButton('Individual sides of 1–5');

    expect(screen.getAllByText('25.00 m').length).toBe(4);
  });

  test('highlights the whole selected side on the map', async () => {
    await openDenseSquare();

    await pressButton(/^1–5/);

    expect(listHighlightVertexCounts()).toEqual([5]);
  });
});

describe('Neighbours', () => {
  test('gives the direction and the shared length', async () => {
    await openDemoParcel(field);

    await pressTab('Neighbours');

    expect(
      screen.getByRole('button', { name: new RegExp(`${orchard.inspireId} · `) }),
    ).toHaveTextContent(/West, \d+\.\d m/);
  });

  test('marks the boundary shared with one neighbour on the map', async () => {
    await openDemoParcel(field);
    await pressTab('Neighbours');
    expect(listHighlightVertexCounts().length).toBeGreaterThan(2);

    await pressControl('switch', `Show the boundary with ${orchard.inspireId}`);

    expect(listHighlightVertexCounts()).toHaveLength(1);
  });

  test('opens a neighbour', async () => {
    await openDemoParcel(field);
    await pressTab('Neighbours');

    await pressButton(new RegExp(orchard.inspireId));

    expect(await findParcelPanel(orchard)).toBeOnTheScreen();
  });

  test('opens the smallest of overlapping titles and lists the other', async () => {
    await openDemoParcel(barn);

    await pressButton('Show titles');

    expect(screen.getByRole('heading', { name: 'Overlapping titles' })).toBeOnTheScreen();
    expect(screen.getByText(paddock.inspireId)).toBeOnTheScreen();
  });

  test('says when the source does not list neighbours', async () => {
    await openSavedParcel({ neighbourStatus: 'unsupported' });

    await pressTab('Neighbours');

    expect(screen.getByText(/does not list neighbours/)).toBeOnTheScreen();
  });
});

describe('summary card', () => {
  test('replaces a panel whose header is swiped down', async () => {
    await openDemoParcel(field);

    await act(async () => fireGestureHandler(getByGestureTestId('sheet-swipe')));

    expect(await screen.findByRole('button', { name: 'Close parcel' })).toBeOnTheScreen();
  });

  test('reopens the dismissed panel', async () => {
    await openDemoParcel(field);
    await closeParcelPanel();

    await pressButton(new RegExp(field.inspireId));

    expect(await findParcelPanel(field)).toBeOnTheScreen();
  });

  test('reopens the Data tab after the panel was closed on its action list', async () => {
    await openDemoParcel(field);
    await pressButton('More actions');
    await closeParcelPanel();

    await pressButton(new RegExp(field.inspireId));

    expect(await screen.findByRole('tab', { name: 'Data' })).toBeSelected();
  });

  test('shows the coordinates of a corner that is tapped on the map', async () => {
    await openSavedParcel();
    await closeParcelPanel();

    await tapMarker('Corner 2');

    expect(await screen.findByText('E 530100.00, N 180100.00')).toBeOnTheScreen();
  });
});
