import { screen, waitFor } from '@testing-library/react-native';
import { MAP_COLORS } from '@/ui/tokens';
import { loadProject, renderOfflineProject } from '../../support/field/field-projects';
import {
  dragMarker,
  findReadyMap,
  getMapContent,
  tapMap,
  tapMarker,
} from '../../support/screens/map-actions';
import { renderApp } from '../../support/screens/render-app';
import { pressButton } from '../../support/screens/user-actions';
import {
  convertGridPositions,
  createTestDrawingDraft,
  createTestParcel,
  SQUARE_S,
} from '../../support/test-parcels';

const SQUARE_AREA = '2.4711 ac';

async function editDrawing(draftOptions, parcels) {
  const drawings = [await createTestDrawingDraft(draftOptions)];
  const { device, content, openUrl } = await renderOfflineProject({ drawings, parcels });
  const url = `/drawing?itemId=${content.drawings[0].id}`;
  await openUrl(url);
  await pressButton('Edit corners');
  await screen.findByText('Tap a corner to move or delete it');
  return { device, url };
}

async function saveAndRestart(launchOptions) {
  await pressButton('Save');
  await screen.findByText('Drawing saved');
  const app = await renderApp(launchOptions);
  await screen.findByRole('button', { name: 'Edit corners' });
  return app;
}

async function convertPosition(gridPosition) {
  return (await convertGridPositions([gridPosition]))[0];
}

test('moves a corner with two taps', async () => {
  const launchOptions = await editDrawing();

  await tapMarker('Corner 3');
  await tapMap(await convertPosition([530_100, 180_200]));
  await saveAndRestart(launchOptions);

  expect(screen.getByText('3.7066 ac')).toBeOnTheScreen();
});

test('selects a corner by a tap beside its marker', async () => {
  const nearbyPoint = await convertPosition([530_103, 180_103]);
  await editDrawing();

  await tapMap(nearbyPoint);

  expect(await screen.findByText('Tap the map to move corner 3')).toBeOnTheScreen();
});

test('inserts a corner', async () => {
  const launchOptions = await editDrawing();

  await tapMarker('Corner 1');
  await pressButton('Insert corner');
  await screen.findByText('Tap the map to move corner 2');
  await tapMap(await convertPosition([530_050, 179_900]));
  await screen.findByText('3.7066 ac');
  await saveAndRestart(launchOptions);

  expect(screen.getByText('3.7066 ac')).toBeOnTheScreen();
});

test('deletes a corner', async () => {
  const launchOptions = await editDrawing();

  await tapMarker('Corner 1');
  await pressButton('Delete corner');
  await pressButton('Done');
  await saveAndRestart(launchOptions);

  expect(screen.getByText('1.2355 ac')).toBeOnTheScreen();
});

test('undoes an edit', async () => {
  await editDrawing();
  await tapMarker('Corner 1');
  await pressButton('Delete corner');
  await screen.findByText('3 corners');

  await pressButton('Undo');

  expect(await screen.findByText('4 corners')).toBeOnTheScreen();
});

test('snaps a dragged corner to a saved parcel', async () => {
  const ring = [SQUARE_S[0], SQUARE_S[1], [530_080, 180_080], SQUARE_S[3]];
  await editDrawing({ ring }, [await createTestParcel()]);
  await findReadyMap();
  await waitFor(() => expect(getMapContent().polygons).toHaveLength(2));

  await dragMarker('Corner 3', await convertPosition([530_099, 180_099]));

  expect(await screen.findByText(SQUARE_AREA)).toBeOnTheScreen();
});

test('removes the accuracy of only the walked corner that is moved', async () => {
  const points = (await convertGridPositions(SQUARE_S)).map((point) => ({
    ...point,
    accuracyM: 5,
  }));
  const launchOptions = await editDrawing({ kind: 'walk', points });

  await dragMarker('Corner 3', await convertPosition([530_100, 180_110]));
  const { services } = await saveAndRestart(launchOptions);

  const [drawing] = (await loadProject(services)).drawings;
  expect(drawing.points.map(({ accuracyM }) => accuracyM)).toEqual([5, 5, undefined, 5]);
});

test('closes an imported track into an outline', async () => {
  const launchOptions = await editDrawing({ kind: 'import', closed: false });

  await pressButton('Close shape');
  await saveAndRestart(launchOptions);

  expect(screen.getByText(SQUARE_AREA)).toBeOnTheScreen();
});

test('closes a track that passes its start by removing the loop', async () => {
  const ring = [[529_997, 180_000], ...SQUARE_S.slice(1), [530_000, 179_996]];
  await editDrawing({ kind: 'import', closed: false, ring });

  await pressButton('Close shape');
  await pressButton('Remove small loops');

  expect(await screen.findByText(SQUARE_AREA)).toBeOnTheScreen();
});

test('highlights the two sides that cross', async () => {
  await editDrawing({ ring: [0, 1, 3, 2].map((index) => SQUARE_S[index]) });

  await findReadyMap();

  const { polylines } = getMapContent();
  expect(polylines.filter(({ strokeColor }) => strokeColor === MAP_COLORS.invalid)).toHaveLength(2);
});

test('asks before Back discards the edits', async () => {
  await editDrawing();
  await dragMarker('Corner 3', await convertPosition([530_100, 180_200]));
  await screen.findByText('3.7066 ac');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
