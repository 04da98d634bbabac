import { act, screen } from '@testing-library/react-native';
import { verifyPurchaseEndpoint } from '@/domain/api/billing-endpoints';
import { unavailableBilling } from '@/infrastructure/account/unavailable-billing';
import { BILLING_PERIOD_MS } from '../../../dev/account/fake-billing';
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

  act(() => appState.setState({ isForeground: false }));
  billing.lapseSubscription();
  act(() => appState.setState({ isForeground: true }));

  expect(await screen.findByText(/Pro ended on/)).toBeOnTheScreen();
});

test('shows the end of the plan while Settings stays open', async () => {
  const { device } = await renderApp({
    url: '/settings',
    prepare: (services) => signInTestUser(services, { plan: 'pro' }),
  });
  await screen.findByText(/Pro until/);

  device.clock.offsetMs = BILLING_PERIOD_MS;

  expect(await screen.findByText(/Pro ended on/)).toBeOnTheScreen();
});

describe('a purchase whose verification is cut off', () => {
  async function subscribeWithoutVerification() {
    const { network } = await openPaywall();
    const restoreEndpoint = network.cutOffEndpoint(verifyPurchaseEndpoint);
    await pressButton('Subscribe');
    await screen.findByText(/You do not need to pay again/);
    return restoreEndpoint;
  }

  test('is not offered again', async () => {
    await subscribeWithoutVerification();

    expect(screen.queryByRole('button', { name: 'Subscribe' })).not.toBeOnTheScreen();
  });

  test('is verified by a retry', async () => {
    const restoreEndpoint = await subscribeWithoutVerification();

    restoreEndpoint();

    expect(await screen.findByText('Your subscription is active')).toBeOnTheScreen();
  });
});

test('says that purchases are unavailable with the production billing', async () => {
  await renderApp({ device: createTestDevice({ billing: unavailableBilling }), url: '/paywall' });

  expect(await screen.findByText(/Purchases are unavailable/)).toBeOnTheScreen();
});
