import { screen } from '@testing-library/react-native';
import { createParcelRow } from '../../support/project-fixtures';
import { renderApp } from '../../support/screens/render-app';
import { signInTestUser } from '../../support/screens/sign-in';
import { createTestDevice } from '../../support/screens/test-device';
import { createTestProject } from '../../support/screens/test-projects';
import { pressButton, pressControl } from '../../support/screens/user-actions';
import { createTestLandData } from '../../support/test-land-data';

test('applies a language that is chosen in Settings at once', async () => {
  await renderApp({ url: '/settings' });

  await pressButton('Language');
  await pressControl('radio', 'Polski');

  expect(await screen.findByRole('heading', { name: 'Ustawienia' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Projekty' })).toBeOnTheScreen();
});

test('uses the Polish plural form of each parcel count', async () => {
  await renderApp({
    device: createTestDevice({ deviceLocale: { languageTags: ['pl-PL'], regionCode: 'PL' } }),
    url: '/projects',
    prepare: async (services) => {
      await signInTestUser(services, { plan: 'pro' });
      for (const parcelCount of [1, 2, 5]) {
        const parcels = await createParcelRow(parcelCount, { landData: createTestLandData() });
        await createTestProject(services, { parcels });
      }
    },
  });

  expect(await screen.findByText(/^1 działka /)).toBeOnTheScreen();
  expect(await screen.findByText(/^2 działki /)).toBeOnTheScreen();
  expect(await screen.findByText(/^5 działek /)).toBeOnTheScreen();
});
