import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DEMO_PARCELS, DEMO_VILLAGES } from '../../../dev/demo/demo-locations';
import {
  closeParcelPanel,
  countParcelLookups,
  findParcelPanel,
  renderAppWithProject,
} from '../../support/screens/parcel-actions';
import { renderApp } from '../../support/screens/render-app';
import { renderAppWithMapAt, searchFor } from '../../support/screens/search-actions';
import { enterText, pressButton, pressControl } from '../../support/screens/user-actions';
import { createTestParcel } from '../../support/test-parcels';

const { field } = DEMO_PARCELS;

async function openParcelBySearch(parcel) {
  await searchFor(parcel.inspireId);
  await pressButton(new RegExp(parcel.inspireId));
}

describe('Search', () => {
  test('lists a parcel with its ID, locality and area', async () => {
    await renderApp();

    await searchFor(field.inspireId);

    const row = await screen.findByRole('button', { name: new RegExp(field.inspireId) });
    expect(row).toHaveTextContent(/Merebrook · \d+\.\d{4} ac/);
  });

  test('opens a result again without a second lookup', async () => {
    const { device } = await renderApp();
    await openParcelBySearch(field);
    await findParcelPanel(field);
    await closeParcelPanel();

    await openParcelBySearch(field);

    await findParcelPanel(field);
    expect(countParcelLookups(device)).toBe(1);
  });

  test('centres the map on a chosen locality', async () => {
    const { services } = await renderApp();
    await searchFor('merebrook');

    await pressButton(/^Merebrook/);

    const expectedLon = DEMO_VILLAGES[0].center.lon;
    await waitFor(() =>
      expect(services.lastCamera.getState().center.lon).toBeCloseTo(expectedLon, 5),
    );
  });

  test.each([
    ['51,507351, -0,127758', /51\.507351/, 51.507351, -0.127758],
    ['51:30:26.46 -0:07:39.93', /51\.507350/, 51.50735, -0.127758],
    ['E 530624.974, N 178388.464', /E 530624\.97/, 51.489366, -0.119926],
  ])('drops a pin at the pasted coordinate %s', async (text, resultName, lat, lon) => {
    const { services } = await renderApp();
    await searchFor(text);

    await pressButton(resultName);

    await screen.findByRole('button', { name: /Open the parcel here/ });
    await waitFor(() =>
      expect(services.lastCamera.getState().center).toEqual({
        lat: expect.closeTo(lat, 5),
        lon: expect.closeTo(lon, 5),
      }),
    );
  });

  test('replaces a searched parcel with the pin of the next search', async () => {
    await renderApp();
    await openParcelBySearch(field);
    await findParcelPanel(field);
    await closeParcelPanel();
    await searchFor('51.507351, -0.127758');

    await pressButton(/51\.507351/);

    expect(await screen.findByText('Open the parcel here')).toBeOnTheScreen();
  });

  test('does not explain an unknown Croatian ID as an invalid grid pair', async () => {
    const { device } = await renderAppWithMapAt({ lat: 45.81, lon: 15.98 });
    await act(async () => device.network.setOnline(false));

    await searchFor('335240 2379');

    expect(await screen.findByText(/Check the spelling and the country/)).toBeOnTheScreen();
  });

  test('names the cause of an invalid grid reference', async () => {
    await renderApp();

    await searchFor('TQ 300 80');

    expect(await screen.findByText(/need the same number of digits/)).toBeOnTheScreen();
  });

  test('says when nothing is found', async () => {
    await renderApp();

    await searchFor('Qqqqzzzz');

    expect(await screen.findByText('No parcel or place found')).toBeOnTheScreen();
  });

  test('says what to do when a street is not near the centre of its town', async () => {
    await renderApp();

    await searchFor('Guernsey Grove, London');

    expect(await screen.findByText(/In a large city, move the map to the area/)).toBeOnTheScreen();
  });

  test('names the limit for text that is too long', async () => {
    await renderApp();

    await searchFor('a'.repeat(20_000));

    expect(await screen.findByText(/character limit is 200/)).toBeOnTheScreen();
  });

  test('finds a saved parcel offline without a request', async () => {
    const parcel = await createTestParcel();
    const { device } = await renderAppWithProject({ parcels: [parcel] });
    await act(async () => device.network.setOnline(false));

    await openParcelBySearch(parcel);

    expect(await findParcelPanel(parcel)).toBeOnTheScreen();
    expect(device.network.apiPaths).not.toContain('/parcels/search');
  });
});

describe('Coordinate Jump', () => {
  async function openCoordinateJump(mapCenter = field.point) {
    await renderAppWithMapAt(mapCenter);
    await pressButton('Go to coordinate');
  }

  test('reads a Polish X as the northing', async () => {
    await openCoordinateJump({ lat: 52.2, lon: 21 });
    await enterText('X (north)', '486000');
    await enterText('Y (east)', '637000');

    await pressButton('Go');

    expect(await screen.findByText('E 637000.00, N 486000.00')).toBeOnTheScreen();
  });

  test('reads thousands separators', async () => {
    await openCoordinateJump();
    await enterText('E (east)', '291,900');
    await enterText('N (north)', '92,500');

    await pressButton('Go');

    expect(await screen.findByText('E 291900.00, N 92500.00')).toBeOnTheScreen();
  });

  test('accepts a pair that is pasted into the first field', async () => {
    await openCoordinateJump();
    await enterText('N (north)', '180000');
    await enterText('E (east)', '291900 92500');

    await pressButton('Go');

    expect(await screen.findByText('E 291900.00, N 92500.00')).toBeOnTheScreen();
  });

  test('keeps Go disabled for values beyond the datum grid', async () => {
    await openCoordinateJump();

    await enterText('E (east)', '699000');
    await enterText('N (north)', '1000');

    expect(await screen.findByText(/outside this country/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Go' })).toBeDisabled();
  });

  test('accepts degrees in the grid fields only after WGS84 is chosen', async () => {
    await openCoordinateJump();
    await enterText('E (east)', '52.6309');
    await enterText('N (north)', '1.2974');
    await screen.findByText(/look like degrees/);

    await pressControl('radio', 'WGS84');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Go' })).toBeEnabled());
  });

  test('presets the zone from the map centre', async () => {
    await openCoordinateJump({ lat: 51.05, lon: 13.74 });

    expect(await screen.findByRole('button', { name: /^Zone/ })).toHaveTextContent(/33/);
  });

  test('keeps Go disabled for a latitude that is out of range, and says why', async () => {
    await openCoordinateJump();
    await pressControl('radio', 'WGS84');

    await enterText('Longitude', '-0.127758');
    await enterText('Latitude', '91');

    expect(await screen.findByText('Latitude must be between -90 and 90.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Go' })).toBeDisabled();
  });

  test('offers a keyboard with a minus key', async () => {
    await openCoordinateJump();

    await pressControl('radio', 'WGS84');

    const expectedKeyboard = { ios: 'numbers-and-punctuation', android: 'numeric' }[Platform.OS];
    expect(screen.getByLabelText('Longitude')).toHaveProp('keyboardType', expectedKeyboard);
  });
});
