import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/screens/render-app';
import { enterText, pressButton } from '../../support/screens/user-actions';

test('finds an article by a word in its text', async () => {
  await renderApp({ url: '/guide' });

  await enterText('Search the guide', 'rtk');

  expect(await screen.findByText('How accurate is a phone?')).toBeOnTheScreen();
  expect(screen.queryByText('Finding a parcel')).not.toBeOnTheScreen();
});

test('says when no article matches', async () => {
  await renderApp({ url: '/guide' });

  await enterText('Search the guide', 'xylophone');

  expect(await screen.findByText('No article matches')).toBeOnTheScreen();
});

test('opens the article of a screen while offline', async () => {
  await renderApp({ url: '/offline', prepare: ({ network }) => network.setOnline(false) });

  await pressButton('Help with this screen');

  expect(await screen.findByRole('heading', { name: 'Working offline' })).toBeOnTheScreen();
});
