import { fireEvent, screen } from '@testing-library/react-native';
import { renderOfflineProject } from '../../support/field/field-projects';
import { renderApp } from '../../support/screens/render-app';
import { pressButton, pressControl } from '../../support/screens/user-actions';
import {
  convertGridPositions,
  createRectangle,
  createTestDrawingDraft,
  createTestParcel,
} from '../../support/test-parcels';

const FENCE = [
  [530_010, 180_002],
  [530_090, 179_999],
];

/** The project has a distant parcel and square S, unless `parcels` replaces them. */
async function compareFence({ accuracyM, parcels } = {}) {
  const points = (await convertGridPositions(FENCE)).map((point) => ({ ...point, accuracyM }));
  const distantRing = createRectangle(530_000, 180_500, 100);
  const { device, content, openUrl } = await renderOfflineProject({
    drawings: [await createTestDrawingDraft({ name: 'Fence', points, closed: false })],
    parcels: parcels ?? [
      await createTestParcel({ inspireId: '10000002', ring: distantRing }),
      await createTestParcel(),
    ],
  });
  const url = `/drawing?itemId=${content.drawings[0].id}`;
  await openUrl(url);
  await pressButton('Compare with boundary');
  return { device, url };
}

test('shows the offsets and areas between the fence and the nearest parcel', async () => {
  await compareFence();

  for (const text of ['2.00 m inside', '1.00 m outside', '53.3 m²', '13.3 m²']) {
    expect(await screen.findAllByText(text)).not.toHaveLength(0);
  }
});

test("names no side for an offset within the point's accuracy", async () => {
  await compareFence({ accuracyM: 1.5 });

  expect(await screen.findByText('1.00 m, within measuring accuracy')).toBeOnTheScreen();
});

test('says that the registered line may not be the legal boundary', async () => {
  await compareFence();

  expect(await screen.findByText(/may not be the legal boundary/)).toBeOnTheScreen();
});

test('zooms the plan to the corner with the largest offset', async () => {
  await compareFence();

  await pressControl('switch', 'Zoom in on the offset');

  expect(await screen.findByRole('button', { name: /2\.00 m inside/ })).toBeSelected();
});

test('compares with another parcel that the user chooses', async () => {
  await compareFence();

  await pressButton(/10000001/);
  await pressControl('radio', '10000002');

  expect(await screen.findByText('498.00 m outside')).toBeOnTheScreen();
});

test('keeps the comparison in the report after a restart', async () => {
  const launchOptions = await compareFence();
  const name = 'Include in the report';

  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', true);
  await screen.findByRole('switch', { name, checked: true });
  await renderApp(launchOptions);
  await pressButton('Compare with boundary');

  expect(await screen.findByRole('switch', { name })).toBeChecked();
});

test('says what to do in a project without a parcel', async () => {
  await compareFence({ parcels: [] });

  expect(await screen.findByText(/Add the parcel to this project/)).toBeOnTheScreen();
});
