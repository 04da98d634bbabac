import { act, screen, waitFor } from '@testing-library/react-native';
import { getAccountKeyPrefix } from '@/application/core/account-namespace';
import { renderApp } from '../../support/screens/render-app';
import {
  completeSignIn,
  createTestEmail,
  requestCode,
  signInTestUser,
  signOutInSettings,
} from '../../support/screens/sign-in';
import { createTestDevice } from '../../support/screens/test-device';
import { createTestProject } from '../../support/screens/test-projects';
import { enterText, pressButton, pressControl, pressTab } from '../../support/screens/user-actions';

async function renderSettings({ email = createTestEmail(), plan } = {}) {
  const app = await renderApp({
    url: '/settings',
    prepare: (services) => signInTestUser(services, { email, plan }),
  });
  return { ...app, ...app.services.session.getState().account };
}

async function selectOption(rowName, optionName) {
  await pressButton(rowName);
  await pressControl('radio', optionName);
}

async function deleteAccount() {
  await pressButton('Delete account');
  await screen.findByText('What is deleted');
  await pressButton('Delete account');
  await pressButton('Delete permanently');
  await screen.findByRole('button', { name: 'Sign in' });
}

describe('onboarding', () => {
  test('opens the map without an account', async () => {
    await renderApp({ isOnboarded: false });

    await pressButton('Continue without an account');

    expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  });

  test('sets the units of the chosen country', async () => {
    await renderApp({ isOnboarded: false });

    await selectOption('Default country', 'Poland');
    await pressButton('Continue without an account');
    await pressTab('Settings');

    expect(await screen.findByText('Hectares')).toBeOnTheScreen();
  });

  test('signs in with the emailed code', async () => {
    const email = createTestEmail();
    await renderApp({ isOnboarded: false });

    await pressButton('Sign in with email');
    await completeSignIn(email);
    await pressTab('Settings');

    expect(await screen.findByText(email)).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  test('keeps an incomplete address and explains the error', async () => {
    await renderApp({ url: '/sign-in' });

    await enterText('Email address', 'farm@example');
    await pressButton('Send code');

    expect(await screen.findByText('Enter a complete email address.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('farm@example')).toBeOnTheScreen();
  });

  test('refuses a wrong code', async () => {
    await renderApp({ url: '/sign-in' });
    const code = await requestCode();

    await enterText('Sign-in code', code === '000000' ? '000001' : '000000');

    expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('signs in on a retry after only the Firebase step failed', async () => {
    const email = createTestEmail();
    const { device } = await renderApp({ url: '/settings' });
    await pressButton('Sign in');
    const code = await requestCode(email);
    const { intercept } = device.network;
    device.network.intercept = (request, send) =>
      request.url.includes('signInWithCustomToken')
        ? Promise.reject(new TypeError('Network request failed'))
        : send();
    await enterText('Sign-in code', code);
    await screen.findByText(/No connection/);

    device.network.intercept = intercept;
    await pressButton('Try again');

    expect(await screen.findByText(email)).toBeOnTheScreen();
  });

  test('offers to try again when the function is unreachable', async () => {
    const { device } = await renderApp({ url: '/sign-in' });
    device.network.setOnline(false);

    await enterText('Email address', createTestEmail());
    await pressButton('Send code');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('session', () => {
  test('starts with the cached account and plan on a stalled connection', async () => {
    const { device, email } = await renderSettings({ plan: 'pro' });
    device.network.intercept = () => new Promise(() => undefined);

    await renderApp({ device, url: '/settings' });

    expect(await screen.findByText(email)).toBeOnTheScreen();
    expect(screen.getByText(/Pro until/)).toBeOnTheScreen();
  });

  test('keeps the credentials through an offline restart', async () => {
    const { device, uid } = await renderSettings();
    device.network.setOnline(false);

    const { services } = await renderApp({ device, url: '/settings' });

    expect(await act(() => services.authenticator.getCredentials())).toMatchObject({ uid });
  });

  test('discards credentials that outlasted a reinstallation', async () => {
    const { secureStore } = (await renderSettings()).device;

    const { services } = await renderApp({
      device: createTestDevice({ secureStore }),
      url: '/settings',
    });

    expect(await act(() => services.authenticator.getCredentials())).toBeNull();
    expect(secureStore.items.size).toBe(0);
  });

  test('keeps the account and asks for a new sign-in when the credentials are lost', async () => {
    const { device, email } = await renderSettings();
    device.secureStore.items.clear();

    await renderApp({ device, url: '/settings' });

    expect(await screen.findByText(/Sign in again to keep syncing/)).toBeOnTheScreen();
    expect(screen.getByText(email)).toBeOnTheScreen();
  });

  test('shows unsynced work only to its owner after an account switch', async () => {
    const { device, email, services } = await renderSettings();
    device.network.setOnline(false);
    await act(() => createTestProject(services, { name: 'Farm North' }));
    await signOutInSettings();
    device.network.setOnline(true);

    await act(() => signInTestUser(services));
    await pressTab('Projects');
    expect(await screen.findByText('Create your first project')).toBeOnTheScreen();

    await act(() => signInTestUser(services, { email }));
    expect(await screen.findByText('Farm North')).toBeOnTheScreen();
  });

  test('brings a unit that was chosen offline to a second phone', async () => {
    const { device, email, services, uid } = await renderSettings();
    device.network.setOnline(false);
    await selectOption('Length unit', 'Feet');
    await screen.findByRole('button', { name: 'Feet' });
    device.network.setOnline(true);
    await waitFor(async () =>
      expect(await services.accountDocuments.readPreferences(uid)).toMatchObject({
        lengthUnit: 'ft',
      }),
    );

    await renderApp({ url: '/settings' });
    await pressButton('Sign in');
    await completeSignIn(email);

    expect(await screen.findByText('Feet')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  test('removes the data and the credentials from the phone', async () => {
    const { device, services, uid } = await renderSettings();
    await act(() => createTestProject(services, { notes: ['Gate code 4711'], photoCount: 1 }));

    await deleteAccount();

    const storedNames = [
      ...device.keyValueStore.items.keys(),
      ...device.documentFiles.files.keys(),
    ];
    expect(storedNames.filter((name) => name.includes(uid))).toEqual([]);
    expect(device.secureStore.items.size).toBe(0);
  });

  /** Deletes the account on another phone, and then restarts the app on `device`. */
  async function deleteAccountElsewhere({ device, email }) {
    await renderSettings({ email });
    await deleteAccount();
    await renderApp({ device, url: '/settings' });
  }

  function waitForErasure({ device, uid }) {
    return waitFor(async () =>
      expect(await device.keyValueStore.listKeys(getAccountKeyPrefix(uid))).toEqual([]),
    );
  }

  test('removes the data from a second phone at its next start', async () => {
    const app = await renderSettings();
    await act(() => createTestProject(app.services));

    await deleteAccountElsewhere(app);

    await waitForErasure(app);
  });

  test('removes the data from a phone that had signed out', async () => {
    const app = await renderSettings();
    await act(() => createTestProject(app.services));
    await signOutInSettings();

    await deleteAccountElsewhere(app);

    await waitForErasure(app);
  });

  test('tells the user of a second phone', async () => {
    await deleteAccountElsewhere(await renderSettings());

    await screen.findByText(/were removed from this phone/);
    await pressButton('Continue');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });
});
