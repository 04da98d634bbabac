import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/screens/render-app';
import { pressButton, pressTab } from '../../support/screens/user-actions';

test('selects the pressed tab', async () => {
  await renderApp();

  await pressTab('Projects');

  expect(await screen.findByRole('tab', { name: 'Projects', selected: true })).toBeOnTheScreen();
});

test('leads from an unknown link to the map', async () => {
  await renderApp({ url: '/unknown-route' });

  await pressButton('Go to the map');

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});
