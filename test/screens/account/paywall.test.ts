import { screen } from '@testing-library/react-native';
import { unavailableBilling } from '@/infrastructure/account/unavailable-billing';
import { renderApp } from '../../support/screens/render-app';
import { completeSignIn, signInTestUser } from '../../support/screens/sign-in';
import { createTestDevice } from '../../support/screens/test-device';
import { pressButton } from '../../support/screens/user-actions';

async function openPaywall({ isGuest = false } = {}) {
  const { device } = await renderApp({
    url: '/settings',
    prepare: isGuest ? undefined : signInTestUser,
  });
  await pressButton('Subscription');
  return device;
}

test('says why it opened', async () => {
  await renderApp({ url: '/paywall?feature=unlimited-views' });

  expect(await screen.findByText(/used today's 5 free parcel views/)).toBeOnTheScreen();
});

test('leads a guest through sign-in and then completes the purchase', async () => {
  await openPaywall({ isGuest: true });

  await pressButton('Subscribe');
  await completeSignIn();

  expect(await screen.findByRole('button', { name: /Pro until/ })).toBeOnTheScreen();
});

test('reports a store failure', async () => {
  const { billing } = await openPaywall();
  billing.setNextOutcome('failure');

  await pressButton('Subscribe');

  expect(await screen.findByText(/The store could not complete the purchase/)).toBeOnTheScreen();
});

test('restores a purchase from another phone', async () => {
  const { billing } = await openPaywall();
  billing.addRestorablePurchase();

  await pressButton('Restore purchase');

  expect(await screen.findByRole('button', { name: /Pro until/ })).toBeOnTheScreen();
});

test('notices a lapse when the app returns to the foreground', async () => {
  const { appState, billing } = await openPaywall();
  await pressButton('Subscribe');
  await screen.findByRole('button', { name: /Pro until/ });

  appState.setState({ isForeground: false });
  billing.lapseSubscription();
  appState.setState({ isForeground: true });

  expect(await screen.findByText(/Pro ended on/)).toBeOnTheScreen();
});

test('says that purchases are unavailable with the production billing', async () => {
  await renderApp({ device: createTestDevice({ billing: unavailableBilling }), url: '/paywall' });

  expect(await screen.findByText(/Purchases are unavailable/)).toBeOnTheScreen();
});
