import { act, screen, waitFor } from '@testing-library/react-native';
import { DEMO_VILLAGES } from '../../../dev/demo/demo-locations';
import { countParcelLookups } from '../../support/screens/parcel-actions';
import { renderApp } from '../../support/screens/render-app';
import { renderAppWithMapAt, searchFor } from '../../support/screens/search-actions';
import { pressButton } from '../../support/screens/user-actions';

const [, FRENCH_VILLAGE] = DEMO_VILLAGES;
const OPEN_PARCEL_HERE = /Open the parcel here/;

describe('Addresses and streets', () => {
  test('offers the parcel of an exact address', async () => {
    const { device } = await renderAppWithMapAt(FRENCH_VILLAGE.center);
    await searchFor('1 rue de la Borne, Borneville');

    await pressButton(/^1 Rue de la Borne/);
    await screen.findByRole('button', { name: OPEN_PARCEL_HERE });
    expect(countParcelLookups(device)).toBe(0);
    await pressButton(OPEN_PARCEL_HERE);

    expect(await screen.findByRole('heading', { name: '41999 ZA 1' })).toBeOnTheScreen();
  });

  test('labels a near miss and offers no parcel for it', async () => {
    await renderAppWithMapAt(FRENCH_VILLAGE.center);
    await searchFor('2 rue de la Borne, Bornéville');

    await pressButton('Not an exact match');

    expect(await screen.findByText(/Tap your parcel/)).toBeOnTheScreen();
    expect(screen.queryByText(OPEN_PARCEL_HERE)).not.toBeOnTheScreen();
  });

  test('shows the street of a British address and asks for a tap', async () => {
    const { device } = await renderApp();
    await searchFor('42 Church Lane, GL54 9ZZ');

    await pressButton(/^Church Lane/);

    expect(await screen.findByText(/Tap your parcel/)).toBeOnTheScreen();
    expect(countParcelLookups(device)).toBe(0);
  });

  test('replaces the offline message with results after reconnecting', async () => {
    const { device } = await renderApp();
    await act(async () => device.network.setOnline(false));
    await searchFor('Mill Road, Merebrook');
    await screen.findByText(/Only items on this phone are searched/);

    await act(async () => device.network.setOnline(true));

    await screen.findByRole('button', { name: /^Mill Road/ });
    expect(screen.queryByText(/Only items on this phone|No connection/)).not.toBeOnTheScreen();
  });
});

describe('Deed references', () => {
  test('opens the parcel of a deed wording', async () => {
    await renderAppWithMapAt({ lat: 48.85, lon: 2.35 });
    await searchFor('Bornéville section ZA n° 16');

    await pressButton(/^41999 ZA 16/);

    expect(await screen.findByRole('heading', { name: '41999 ZA 16' })).toBeOnTheScreen();
  });

  test('lists each parcel of a wording with several numbers', async () => {
    await renderAppWithMapAt(FRENCH_VILLAGE.center);

    await searchFor('Bornéville section ZA n° 15 et 16');

    expect(await screen.findByRole('button', { name: /^41999 ZA 15/ })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^41999 ZA 16/ })).toBeOnTheScreen();
  });

  test('names the number of a list that has no parcel', async () => {
    await renderAppWithMapAt(FRENCH_VILLAGE.center);

    await searchFor('Bornéville section ZA n° 16 et 9999');

    expect(await screen.findByText('Not found: ZA 9999')).toBeOnTheScreen();
  });

  test('states the limit for a longer list', async () => {
    await renderAppWithMapAt(FRENCH_VILLAGE.center);

    await searchFor('Bornéville section ZA n° 1 à 11');

    expect(await screen.findByText(/ZA 9, ZA 10\. .* up to 10 numbers/)).toBeOnTheScreen();
  });

  test('says that it used the municipality at the map centre', async () => {
    await renderAppWithMapAt(FRENCH_VILLAGE.center);

    await searchFor('ZA 16');

    await screen.findByRole('button', { name: /^41999 ZA 16/ });
    expect(screen.getByText(/Searched in Bornéville, at the centre/)).toBeOnTheScreen();
  });

  test('shows the form that works in a country without such a search', async () => {
    await renderAppWithMapAt({ lat: 51.34, lon: 12.37 });

    await searchFor('Gemarkung Engelsdorf, Flurstück 166/17');

    expect(await screen.findByText(/parcel ID instead, such as 053441-21-139/)).toBeOnTheScreen();
  });
});

describe('Title numbers and links', () => {
  test('links a title number to the register', async () => {
    const { device } = await renderApp();
    await searchFor('TGL123456');

    await pressButton('HM Land Registry');

    await waitFor(() =>
      expect(device.linking.openedUrls).toEqual([
        'https://search-property-information.service.gov.uk/',
      ]),
    );
  });

  test('offers SY123456 as a grid reference and as a title number', async () => {
    await renderApp();

    await searchFor('SY123456');

    await screen.findByRole('button', { name: /E 312300\.00, N 45600\.00/ });
    expect(screen.getByText('Title number SY123456')).toBeOnTheScreen();
  });

  test('reads a link of 2,000 characters', async () => {
    await renderApp();

    await searchFor('https://www.bing.com/maps?cp=51.4485~-0.1006&ref='.padEnd(2000, 'x'));

    expect(await screen.findByText('51.448500, -0.100600')).toBeOnTheScreen();
  });
});
