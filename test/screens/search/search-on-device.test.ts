import { act, screen, waitFor } from '@testing-library/react-native';
import { renderAppWithProject } from '../../support/screens/parcel-actions';
import { renderApp } from '../../support/screens/render-app';
import { searchFor } from '../../support/screens/search-actions';
import { signInTestUser, signOutInSettings } from '../../support/screens/sign-in';
import { pressButton } from '../../support/screens/user-actions';
import { createTestDrawingDraft, createTestParcel } from '../../support/test-parcels';

describe('Saved items', () => {
  async function renderAppWithLot() {
    const lot = { name: 'Lot 2', colorIndex: 1 };
    const { services, content } = await renderAppWithProject({
      parcels: [await createTestParcel()],
      drawings: [{ ...(await createTestDrawingDraft()), name: 'New fence', lot }],
    });
    const [{ id, inspireId }] = content.parcels;
    await act(() => services.records.updateLabels([id], { name: 'Long Meadow', lot }));
    return { inspireId };
  }

  test('finds a parcel by its name, and shows its ID and lot', async () => {
    const { inspireId } = await renderAppWithLot();

    await searchFor('meadow');

    const row = await screen.findByRole('button', { name: /^Long Meadow/ });
    expect(row).toHaveTextContent(new RegExp(`${inspireId}.*Lot 2`));
  });

  test('opens a drawing that is found by its lot', async () => {
    await renderAppWithLot();
    await searchFor('lot 2');

    await pressButton(/^New fence/);

    expect(await screen.findByRole('heading', { name: 'New fence' })).toBeOnTheScreen();
  });
});

describe('Recent searches', () => {
  const TEXT = 'Mill Road, Merebrook';

  async function chooseStreet(text) {
    await searchFor(text);
    await screen.findByRole('heading', { name: 'Streets' });
    await pressButton(new RegExp(`^${text.split(',')[0]}`));
    await screen.findByText(/Tap your parcel/);
  }

  test('forgets at sign-out what was searched before the sign-in', async () => {
    const { services, openUrl } = await renderApp();
    await chooseStreet(TEXT);
    await act(() => signInTestUser(services));
    await openUrl('/settings');

    await signOutInSettings();

    await waitFor(async () => expect(await services.recentSearches.listSearches(null)).toEqual([]));
  });

  test('repeats a search after a restart', async () => {
    const { device } = await renderApp();
    await chooseStreet(TEXT);
    await renderApp({ device, url: '/search' });

    await pressButton(TEXT);

    expect(await screen.findByRole('heading', { name: 'Streets' })).toBeOnTheScreen();
  });

  test('clears the list', async () => {
    await renderApp();
    await chooseStreet(TEXT);
    await pressButton('Search');

    await pressButton('Clear recent searches');

    await waitFor(() => expect(screen.queryByText(TEXT)).not.toBeOnTheScreen());
  });

  test("hides an account's searches after sign-out", async () => {
    const { device, openUrl } = await renderAppWithProject();
    await chooseStreet(TEXT);
    await openUrl('/settings');
    await signOutInSettings();
    await renderApp({ device });
    await chooseStreet('Orchard Way, Merebrook');

    await pressButton('Search');

    await screen.findByText('Orchard Way, Merebrook');
    expect(screen.queryByText(TEXT)).not.toBeOnTheScreen();
  });
});
