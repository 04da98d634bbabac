import { screen, waitFor } from '@testing-library/react-native';
import { lookupParcelEndpoint } from '@/domain/api/parcel-endpoints';
import { tapMap } from './map-actions';
import { renderApp } from './render-app';
import { signInTestUser } from './sign-in';
import { createTestProject } from './test-projects';
import { pressButton } from './user-actions';

export function findParcelPanel({ inspireId }) {
  return screen.findByRole('heading', { name: inspireId });
}

export async function tapDemoParcel(demoParcel) {
  await tapMap(demoParcel.point);
  await findParcelPanel(demoParcel);
}

export async function closeParcelPanel() {
  await pressButton('Close');
  await waitFor(() => expect(screen.queryAllByRole('tab', { name: 'Data' }).length).toBe(0));
}

export function countParcelLookups(device) {
  return device.network.apiPaths.filter((path) => path === lookupParcelEndpoint.path).length;
}

/** Launches the app for a new account with one project, and adds its `content` to the result. */
export async function renderAppWithProject({ plan, ...projectOptions } = {}) {
  let content;
  const app = await renderApp({
    prepare: async (services) => {
      await signInTestUser(services, { plan });
      content = await createTestProject(services, projectOptions);
    },
  });
  return { ...app, content };
}

/** Waits until the backfill has stored land data in the snapshot of each project parcel. */
export async function waitForLandData({ savedParcels }, items) {
  for (const { id } of items) {
    await waitFor(async () =>
      expect((await savedParcels.getParcel(id)).snapshot.landData).toBeDefined(),
    );
  }
}
