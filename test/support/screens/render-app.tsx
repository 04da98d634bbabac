import { setMaxListeners } from 'node:events';
import { getMockContext } from 'expo-router/testing-library';
import { act, render } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { AppProviders } from '@/components/shell/app-providers';
import { createServices } from '@/composition/create-services';
import { createTestAccountAdapters } from '../adapters/account-adapters';
import { createTestDevice } from './test-device';

let stopRunningApp = () => undefined;

afterEach(() => stopRunningApp());

/**
 * Launches the real routes on `device`, after stopping the app that is running.
 * `prepare(services)` runs before the first render, to sign in or to store records.
 * Pass the `device` of an earlier launch to restart the app.
 */
export async function renderApp({
  device = createTestDevice(),
  url = '/',
  isOnboarded = true,
  prepare,
} = {}) {
  stopRunningApp();
  device.network.activate();
  const shutdown = new AbortController();
  // Node warns above 10 listeners, and every background task adds some.
  setMaxListeners(Infinity, shutdown.signal);
  let view = null;
  stopRunningApp = () => {
    view?.unmount();
    view = null;
    shutdown.abort();
  };

  const adapters = { ...device, ...(await createTestAccountAdapters(device, shutdown.signal)) };
  const services = await createServices(adapters, shutdown.signal);
  if (isOnboarded && !services.deviceSettings.getState().hasCompletedOnboarding) {
    await services.deviceSettings.updateState((settings) => ({
      ...settings,
      hasCompletedOnboarding: true,
    }));
  }
  await prepare?.(services);

  // `renderRouter` would install fake timers, but the emulators answer in real time.
  view = render(
    <AppProviders services={services}>
      <ExpoRoot context={getMockContext('./src/app')} location={url} />
    </AppProviders>,
  );
  await act(async () => undefined);

  return { device, services, openUrl: (href) => act(() => router.push(href)) };
}
