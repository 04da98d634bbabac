// First, because it installs the mocks of the native modules that the routes import.
import 'expo-router/testing-library';
import { render, screen } from '@testing-library/react-native';
import { AppRoot } from '@/composition/app-root';
import { createTestAccountAdapters } from '../../support/adapters/account-adapters';
import { createTestDevice } from '../../support/screens/test-device';
import { pressButton } from '../../support/screens/user-actions';

jest.mock('@/composition/route-context', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./src/app'),
}));

let shutdown;
beforeEach(() => {
  shutdown = new AbortController();
});
afterEach(() => {
  shutdown.abort();
  jest.restoreAllMocks();
});

async function renderAppRoot(device) {
  device.network.activate();
  const adapters = { ...device, ...(await createTestAccountAdapters(device, shutdown.signal)) };
  render(<AppRoot loadAdapters={async () => adapters} crashReporter={device.crashReporter} />);
}

describe('a start-up failure', () => {
  async function startWithFullDisk() {
    const device = createTestDevice();
    device.disk.availableBytes = 0;
    await renderAppRoot(device);
    await screen.findByRole('button', { name: 'Try again' });
    return device;
  }

  test('names its cause', async () => {
    await startWithFullDisk();

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  test('is reported', async () => {
    const { crashReporter } = await startWithFullDisk();

    expect(crashReporter.errors).toMatchObject([{ code: 'storage-full' }]);
  });

  test('ends with a retry once its cause is gone', async () => {
    const { disk } = await startWithFullDisk();

    disk.availableBytes = Infinity;
    await pressButton('Try again');

    expect(await screen.findByText('Continue without an account')).toBeOnTheScreen();
  });

  test('has a message when no language can be loaded', async () => {
    const loadLanguagePack = () => Promise.reject(new Error('injected fault'));

    await renderAppRoot(createTestDevice({ loadLanguagePack }));

    expect(await screen.findByText('Merestone could not start.')).toBeOnTheScreen();
  });
});

describe('a screen that throws', () => {
  const renderError = new Error('injected fault');

  async function crashMapScreen() {
    // React logs each error that a boundary catches.
    const logError = console.error;
    jest.spyOn(console, 'error').mockImplementation((...values) => {
      if (!values.includes(renderError)) {
        logError(...values);
      }
    });
    const MapView = jest.fn(() => {
      throw renderError;
    });
    const device = createTestDevice({ MapView });
    await renderAppRoot(device);
    await pressButton('Continue without an account');
    await screen.findByText(/Something went wrong/);
    return device;
  }

  test('is reported', async () => {
    const { crashReporter } = await crashMapScreen();

    expect(crashReporter.errors).toContain(renderError);
  });

  test('renders again on a retry', async () => {
    const { MapView } = await crashMapScreen();

    MapView.mockImplementation(() => null);
    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });
});
