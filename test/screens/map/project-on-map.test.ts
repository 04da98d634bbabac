import { act, screen, waitFor } from '@testing-library/react-native';
import { showItemOnMap, showParcelOnMap } from '@/application/map/map-link';
import { LOT_COLORS, MAP_COLORS } from '@/ui/tokens';
import { DEMO_PARCELS } from '../../../dev/demo/demo-locations';
import {
  findReadyMap,
  getMapContent,
  longPressMap,
  tapMap,
  tapMarker,
} from '../../support/screens/map-actions';
import { findParcelPanel, renderAppWithProject } from '../../support/screens/parcel-actions';
import { renderApp } from '../../support/screens/render-app';
import { signInTestUser } from '../../support/screens/sign-in';
import { createTestProject } from '../../support/screens/test-projects';
import { pressButton, pressTab } from '../../support/screens/user-actions';
import {
  convertGridPositions,
  createTestDrawingDraft,
  createTestParcel,
} from '../../support/test-parcels';

const { paddock, barn, field } = DEMO_PARCELS;

describe('Add parcels', () => {
  async function startAdding() {
    const app = await renderAppWithProject({ plan: 'pro' });
    await findReadyMap();
    await app.openUrl(`/?projectId=${app.content.project.id}&mode=add-parcels`);
    await screen.findByText(/^0 parcels/);
    return app;
  }

  test('adds the parcel of each tap, also while the previous one is pending', async () => {
    await startAdding();

    await tapMap(paddock.point);
    await tapMap(field.point);

    expect(await screen.findByText(/^2 parcels/)).toBeOnTheScreen();
  });

  test('counts overlapping land once in the running total', async () => {
    await startAdding();
    await tapMap(paddock.point);
    await screen.findByText(/^1 parcel/);

    await tapMap(barn.point);

    expect(await screen.findByText('2 parcels · 4.5343 ac')).toBeOnTheScreen();
  });

  test('adds a parcel that Search has found', async () => {
    await startAdding();
    await pressButton('Search');

    await act(async () => showParcelOnMap(field));

    expect(await screen.findByText(/^1 parcel/)).toBeOnTheScreen();
  });

  test('adds a parcel that Search has found in another project', async () => {
    const parcel = await createTestParcel();
    const { services } = await startAdding();
    const { parcels } = await act(() =>
      createTestProject(services, { name: 'Other', parcels: [parcel] }),
    );
    await pressButton('Search');

    await act(async () => showItemOnMap(parcels[0].id));

    expect(await screen.findByText(/^1 parcel/)).toBeOnTheScreen();
  });

  test('opens a parcel that is pressed in another project instead of adding it', async () => {
    const parcel = await createTestParcel();
    const { services, content } = await startAdding();
    await act(() => createTestProject(services, { name: 'Other', parcels: [parcel] }));
    await pressTab('Projects');
    await pressButton(/^Other/);

    await pressButton(parcel.inspireId);

    await findParcelPanel(parcel);
    const { parcels } = await act(() => services.projects.loadProjectContent(content.project.id));
    expect(parcels).toEqual([]);
  });

  test('starts again from Project Detail after Done', async () => {
    await startAdding();
    await pressButton('Done');

    await pressButton('Add parcels');
    await tapMap(field.point);

    expect(await screen.findByRole('button', { name: 'Undo', disabled: false })).toBeOnTheScreen();
  });

  test('says that a tapped parcel is already in the project', async () => {
    await startAdding();
    await tapMap(field.point);
    await screen.findByText(/^1 parcel/);

    await tapMap(field.point);

    expect(await screen.findByText(/already/)).toBeOnTheScreen();
  });

  test('undoes the last addition', async () => {
    await startAdding();
    await tapMap(paddock.point);
    await screen.findByText(/^1 parcel/);

    await pressButton('Undo');

    expect(await screen.findByText(/^0 parcels/)).toBeOnTheScreen();
  });

  test('returns to the project with Done', async () => {
    await startAdding();

    await pressButton('Done');

    expect(await screen.findByRole('heading', { name: 'Farm North' })).toBeOnTheScreen();
  });
});

describe('a project on the map', () => {
  async function showProject(projectOptions, label) {
    const app = await renderAppWithProject(projectOptions);
    const { project, parcels } = app.content;
    if (label) {
      await act(() => app.services.records.updateLabels([parcels[0].id], label));
    }
    await findReadyMap();
    await app.openUrl(`/?projectId=${project.id}`);
    return app;
  }

  async function showNamedParcel() {
    const label = { name: 'Long Acre', lot: { name: 'Lot 2', colorIndex: 1 } };
    return showProject({ parcels: [await createTestParcel()] }, label);
  }

  test("draws a parcel in its lot's colour", async () => {
    await showNamedParcel();

    await waitFor(() =>
      expect(getMapContent().polylines.map(({ strokeColor }) => strokeColor)).toEqual([
        LOT_COLORS[1],
      ]),
    );
  });

  test('opens a parcel under its name from its label', async () => {
    await showNamedParcel();

    await tapMarker('Long Acre · Lot 2');

    expect(await screen.findByRole('heading', { name: 'Long Acre' })).toBeOnTheScreen();
  });

  test('draws the open parcel above a saved drawing that covers it', async () => {
    const parcel = await createTestParcel();
    const { content, openUrl } = await showProject({
      parcels: [parcel],
      drawings: [await createTestDrawingDraft()],
    });

    await openUrl(`/?itemId=${content.parcels[0].id}`);
    await findParcelPanel(parcel);

    await waitFor(() =>
      expect(getMapContent().polylines.slice(-2)).toMatchObject([
        { strokeColor: MAP_COLORS.drawing },
        { strokeColor: MAP_COLORS.selection },
      ]),
    );
  });

  test('draws each point of an imported list', async () => {
    const draft = await createTestDrawingDraft({ kind: 'import', closed: false, connected: false });

    await showProject({ drawings: [draft] });

    await waitFor(() =>
      expect(getMapContent().markers.map(({ accessibilityLabel }) => accessibilityLabel)).toEqual([
        '1',
        '2',
        '3',
        '4',
      ]),
    );
  });
});

test('asks for the project of a parcel that is saved twice', async () => {
  const parcel = await createTestParcel({ hasAllOverlaps: true });
  const [center] = await convertGridPositions([[530_050, 180_050]]);
  await renderApp({
    prepare: async (services) => {
      await signInTestUser(services, { plan: 'pro' });
      await createTestProject(services, { name: 'Farm North', parcels: [parcel] });
      await createTestProject(services, { name: 'Farm South', parcels: [parcel] });
    },
  });
  await tapMap(center);

  await pressButton(/Choose a project/);
  await pressButton(/Farm North/);

  await findParcelPanel(parcel);
  expect(await screen.findByRole('button', { name: 'Farm North' })).toBeOnTheScreen();
});

test('starts a point with a long press', async () => {
  await renderAppWithProject();

  await longPressMap(field.point);

  expect(await screen.findByRole('heading', { name: 'Add point' })).toBeOnTheScreen();
});
