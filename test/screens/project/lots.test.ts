import { act, screen, waitFor } from '@testing-library/react-native';
import { createParcelRow } from '../../support/project-fixtures';
import { renderApp } from '../../support/screens/render-app';
import { renderProject } from '../../support/screens/render-project';
import {
  enterText,
  pressButton,
  pressControl,
  pressTab,
  selectMenuAction,
} from '../../support/screens/user-actions';
import { createTestLandData } from '../../support/test-land-data';
import {
  createRectangle,
  createTestDrawingDraft,
  createTestParcel,
} from '../../support/test-parcels';

const landData = createTestLandData();
const LOT_1 = { name: 'Lot 1', colorIndex: 0 };

/** Three adjacent parcels of 2.4711 ac. `lots` has the lot of each, from the first. */
async function renderFarm(lots = [], options = {}) {
  const app = await renderProject({ parcels: await createParcelRow(3, { landData }), ...options });
  for (const [index, lot] of lots.entries()) {
    await act(() => app.services.records.updateLabels([app.content.parcels[index].id], { lot }));
  }
  return app;
}

async function openLabelForm(itemName) {
  await pressButton(`Actions for ${itemName}`);
  await pressButton('Name and lot');
}

function expectSubtotal(lotName, expectedText) {
  return waitFor(() =>
    expect(screen.getByRole('heading', { name: lotName })).toHaveTextContent(expectedText),
  );
}

describe('an item', () => {
  test('keeps its name and new lot after a restart', async () => {
    const { device, content } = await renderFarm();
    await openLabelForm('20000001');
    await enterText('Name', 'Top Field');
    await pressControl('radio', 'New lot');
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Lot 1' });

    await renderApp({ device, url: `/project/${content.project.id}` });

    expect(await screen.findByRole('button', { name: 'Top Field' })).toHaveTextContent(/20000001/);
    await expectSubtotal('Lot 1', /2.4711 ac/);
  });

  test('joins an existing lot', async () => {
    await renderFarm([LOT_1]);
    await openLabelForm('20000002');

    await pressControl('radio', 'Lot 1');
    await pressButton('Save');

    await expectSubtotal('Lot 1', /4.9421 ac/);
  });

  test('asks before a typed name is discarded', async () => {
    await renderFarm();
    await openLabelForm('20000000');
    await enterText('Name', 'Top Field');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a lot', () => {
  test('is created from several parcels at once', async () => {
    await renderFarm();
    await selectMenuAction('New lot');

    await pressControl('checkbox', /20000000/);
    await pressControl('checkbox', /20000002/);
    await pressButton('Save');

    await expectSubtotal('Lot 1', /4.9421 ac/);
    await expectSubtotal('No lot', /2.4711 ac/);
  });

  test('is renamed on all of its items', async () => {
    await renderFarm([LOT_1, LOT_1]);
    await pressButton('Edit Lot 1');

    await enterText('Lot name', 'Farmhouse');
    await pressButton('Save');

    await expectSubtotal('Farmhouse', /4.9421 ac/);
  });

  test('loses an item that is deselected', async () => {
    await renderFarm([LOT_1, LOT_1]);
    await pressButton('Edit Lot 1');

    await pressControl('checkbox', /20000000/);
    await pressButton('Save');

    await expectSubtotal('Lot 1', /2.4711 ac/);
  });

  test('cannot take the name of another lot', async () => {
    await renderFarm([LOT_1, { name: 'Lot 2', colorIndex: 1 }]);
    await pressButton('Edit Lot 2');

    await enterText('Lot name', 'lot 1');
    await pressButton('Save');

    expect(await screen.findByText('Another lot has this name.')).toBeOnTheScreen();
  });

  test('counts a drawing inside one of its parcels once', async () => {
    const drawing = await createTestDrawingDraft({ ring: createRectangle(530_010, 180_010, 20) });
    const { services, content } = await renderFarm([LOT_1], { drawings: [drawing] });

    await act(() => services.records.updateLabels([content.drawings[0].id], { lot: LOT_1 }));

    await expectSubtotal('Lot 1', /2.4711 acOverlapping/);
  });
});

describe('a title inside another', () => {
  async function renderPaddockWithBarn() {
    const barn = await createTestParcel({
      landData,
      inspireId: '30000001',
      ring: createRectangle(530_010, 180_010, 20),
    });
    await renderProject({ parcels: [await createTestParcel({ landData }), barn] });
  }

  test('counts once on Project Detail', async () => {
    await renderPaddockWithBarn();

    await screen.findByText('Overlapping land is counted once.');

    expect(screen.root).toHaveTextContent(/Total area2.4711 ac/);
  });

  test('counts once in the project list', async () => {
    await renderPaddockWithBarn();

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: '2 parcels · 2.4711 ac' })).toHaveTextContent(
      /Overlapping land/,
    );
  });
});

test('shows the project on the map when its plan is tapped', async () => {
  await renderFarm();

  await pressButton('Show on the map');

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});

test('lists a point with its type', async () => {
  const outline = await createTestDrawingDraft();
  const point = {
    ...outline,
    kind: 'point',
    pointType: 'gate',
    name: 'Lane gate',
    points: outline.points.slice(0, 1),
    closed: false,
    connected: false,
    areaM2: null,
  };
  await renderProject({ drawings: [point] });

  await pressTab('Drawings');

  expect(await screen.findByRole('button', { name: 'Lane gate' })).toHaveTextContent(
    /Point · Gate/,
  );
});
